import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Section from '@/components/Section';
import {SPACE} from '@/constants/tokens';
import {runsOn} from '@/domain/recurrence';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {skipDate, unskipDate} from '@/stores/rules';
import ActionRow from './ActionRow';
import SkipSheet from './SkipSheet';

/** The coming dates, each of which can be skipped, and among them the skipped ones, which can be undone. */
const NextDates = ({rule}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [isPicking, setIsPicking] = useState(false);
    const dates = [...rule.nextDates, ...rule.skips.filter((date) => runsOn(rule, date))].sort();
    if (!dates.length) return null;

    const drawDate = (date) => {
        const day = formatDay(date, today);
        const offer = rule.skips.includes(date)
            ? {
                  isStruck: true,
                  note: t('rules.skipped'),
                  label: t('rules.undo'),
                  spokenLabel: t('rules.undoNamed', {what: day}),
                  action: (submission) => unskipDate(rule.id, date, submission),
              }
            : {
                  label: t('rules.skip'),
                  spokenLabel: t('rules.skipNamed', {date: day}),
                  action: (submission) => skipDate(rule.id, date, submission),
              };
        return <ActionRow key={date} title={day} {...offer} />;
    };

    return (
        <Section
            title={t('editor.nextDates')}
            action={
                <Button variant="plain" isCompact label={t('rules.skipOther')} onPress={() => setIsPicking(true)} />
            }
        >
            <Card style={styles.card}>{dates.map(drawDate)}</Card>
            {isPicking && <SkipSheet rule={rule} onClose={() => setIsPicking(false)} />}
        </Section>
    );
};

NextDates.propTypes = {rule: PropTypes.object.isRequired};

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: SPACE.tiny, paddingRight: SPACE.tiny}});

export default NextDates;
