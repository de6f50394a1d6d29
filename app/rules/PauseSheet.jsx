import PropTypes from 'prop-types';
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
import {updateRule} from '@/stores/rules';

const PauseSheet = ({rule, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const form = useAppForm({
        defaults: {hasEnd: !rule.active, resumeOn: rule.resumeOn ?? addDays(today, 7)},
        schema: pauseInput,
        toInput: ({hasEnd, resumeOn}) => ({active: false, resumeOn: hasEnd ? resumeOn : null}),
        onSubmit: (input, submission) => updateRule(rule.id, input, submission),
        onDone: onClose,
    });
    const hasEnd = useWatch({control: form.control, name: 'hasEnd'});
    const lengths = [
        {value: false, label: t('rules.pauseOpen')},
        {value: true, label: t('rules.pauseUntil')},
    ];

    return (
        <Sheet
            title={t(rule.active ? 'rules.pause' : 'rules.changePause')}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t(rule.active ? 'rules.pause' : 'common.save')} />}
        >
            <FormField form={form} name="hasEnd" as={Segmented} label={t('rules.pauseFor')} options={lengths} />
            {hasEnd && <FormField form={form} name="resumeOn" as={PickerField} label={t('rules.resumeOn')} />}
            <AppText variant="small" tone="muted">
                {t('rules.pausedNote')}
            </AppText>
        </Sheet>
    );
};

PauseSheet.propTypes = {rule: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default PauseSheet;
