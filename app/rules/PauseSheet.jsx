import PropTypes from 'prop-types';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Segmented from '@/components/Segmented';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {pauseInput} from '@/domain/inputs/rules';
import {addDays} from '@/domain/time';
import {useAppForm} from '@/helpers/useAppForm';
import {useToday} from '@/stores/clock';
import {updateRuleGroup} from '@/stores/rules';
import RuleBadges from './RuleBadges';

export const pauseOf = ({active, resumeOn}) => ({active, resumeOn});

const PauseSheet = ({group, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [seen, setSeen] = useState(pauseOf(group));
    const form = useAppForm({
        defaults: {hasEnd: Boolean(group.resumeOn), resumeOn: group.resumeOn ?? addDays(today, 7)},
        schema: pauseInput,
        toInput: ({hasEnd, resumeOn}) => ({active: false, resumeOn: hasEnd ? resumeOn : null}),
        onSubmit: (input, submission) =>
            updateRuleGroup(group.id, {...input, expected: seen}, submission).catch((error) => {
                if (error.code === 'changed') setSeen(error.details);
                throw error;
            }),
        onDone: onClose,
    });
    const hasEnd = useWatch({control: form.control, name: 'hasEnd'});
    const lengths = [
        {value: false, label: t('rules.pauseOpen')},
        {value: true, label: t('rules.pauseUntil')},
    ];

    return (
        <Sheet
            title={t(group.active ? 'rules.pause' : 'rules.changePause')}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t(group.active ? 'rules.pause' : 'common.save')} />}
        >
            {Boolean(form.error) && <RuleBadges group={group} />}
            <FormField form={form} name="hasEnd" as={Segmented} label={t('rules.pauseFor')} options={lengths} />
            {hasEnd && <FormField form={form} name="resumeOn" as={PickerField} label={t('rules.resumeOn')} />}
            <AppText variant="small" tone="muted">
                {t('rules.pausedNote')}
            </AppText>
        </Sheet>
    );
};

PauseSheet.propTypes = {group: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default PauseSheet;
