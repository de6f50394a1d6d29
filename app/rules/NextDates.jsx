import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Section from '@/components/Section';
import {holidayOn} from '@/domain/holidays';
import {bringsTask} from '@/domain/recurrenceAhead';
import {useToday} from '@/stores/clock';
import {addException, removeExceptions} from '@/stores/rules';
import ActionButton from './ActionButton';
import ActionRow, {ActionRows} from './ActionRow';
import {describeRange, useEntriesText} from './describe';
import ExceptionSheet from './ExceptionSheet';
import UndoButton from './UndoButton';

/** The coming dates with whose they are. Each can be skipped or given to a substitute, and that can be undone. */
const NextDates = ({group}) => {
    const {t, i18n} = useTranslation();
    const today = useToday();
    const textOf = useEntriesText();
    // The sheet's day, or `{}` while its date is still to be picked.
    const [chosen, setChosen] = useState(null);
    if (!group.coming.length) return null;

    const drawDay = (day) => {
        const {date, to = date, entries} = day;
        const what = describeRange({from: date, to}, today);
        const hasException = group.marks.exceptions.some((exception) => exception.date === date);
        const note = [textOf(entries), !day.to && holidayOn(date, i18n.language)].filter(Boolean).join(' · ');
        return (
            <ActionRow key={date} title={what} note={note} isStruck={!bringsTask(day)}>
                {bringsTask(day) && (
                    <Button
                        variant="plain"
                        isCompact
                        label={t('rules.substitute')}
                        spokenLabel={t('rules.substituteNamed', {date: what})}
                        onPress={() => setChosen(day)}
                    />
                )}
                {hasException && (
                    <UndoButton what={what} action={(submission) => removeExceptions(group.id, date, submission)} />
                )}
                {!hasException && bringsTask(day) && (
                    <ActionButton
                        label={t('rules.skip')}
                        spokenLabel={t('rules.skipNamed', {date: what})}
                        action={(submission) => addException(group.id, {date}, submission)}
                    />
                )}
            </ActionRow>
        );
    };

    return (
        <Section
            title={t('editor.nextDates')}
            action={<Button variant="plain" isCompact label={t('rules.otherDate')} onPress={() => setChosen({})} />}
        >
            <ActionRows>{group.coming.map(drawDay)}</ActionRows>
            {chosen && <ExceptionSheet group={group} day={chosen} onClose={() => setChosen(null)} />}
        </Section>
    );
};

NextDates.propTypes = {group: PropTypes.object.isRequired};

export default NextDates;
