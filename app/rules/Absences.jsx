import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import {addDays} from '@/domain/time';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {useNames} from '@/stores/members';
import {removeAbsence, useAbsences} from '@/stores/rules';
import AbsenceSheet from './AbsenceSheet';
import ActionRow, {ActionRows} from './ActionRow';
import {describeRange} from './describe';
import UndoButton from './UndoButton';

// Sick days are often entered afterwards.
const DAYS_BACK = 7;

const Absences = ({member}) => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const query = useAbsences(member.userId);
    const [isAdding, setIsAdding] = useState(false);
    const firstDate = addDays(today, -DAYS_BACK);

    const drawAbsence = (absence) => {
        const {id, from, substituteId} = absence;
        const what = describeRange(absence, today);
        const undo = async (submission) => {
            await removeAbsence(id, submission);
            showBanner({
                title: t('absences.undone'),
                message: substituteId && from <= today ? t('absences.undoneNote') : what,
            });
        };
        const note = substituteId ? t('absences.coveredBy', {name: nameOf(substituteId)}) : t('absences.uncovered');
        return (
            <ActionRow key={id} title={what} note={note}>
                <UndoButton what={what} action={undo} />
            </ActionRow>
        );
    };
    const drawAbsences = (absences) => {
        const shown = absences.filter(({to}) => to >= firstDate);
        if (!shown.length) return <AppText tone="muted">{t('absences.none')}</AppText>;
        return <ActionRows>{shown.map(drawAbsence)}</ActionRows>;
    };

    return (
        <Section
            title={t('absences.title')}
            action={
                <Button
                    variant="plain"
                    isCompact
                    icon="add"
                    label={t('absences.add')}
                    onPress={() => setIsAdding(true)}
                />
            }
        >
            <Loaded query={query}>{drawAbsences}</Loaded>
            {isAdding && <AbsenceSheet member={member} firstDate={firstDate} onClose={() => setIsAdding(false)} />}
        </Section>
    );
};

Absences.propTypes = {member: PropTypes.object.isRequired};

export default Absences;
