import PropTypes from 'prop-types';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AttachmentField from '@/components/AttachmentField';
import ChoiceField from '@/components/ChoiceField';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import SettingRow from '@/components/SettingRow';
import {MOST} from '@/domain/inputs/rules';
import {NEEDS} from '@/domain/taskFields';
import {describeDueDay} from '../rules/describe';
import CountField from './CountField';
import {hasOptions, leastDueDays} from './editorValues';

/** All that the plain form does without, behind one row until it is wanted or set. */
const MoreOptions = ({form, onUploading}) => {
    const {t} = useTranslation();
    const values = useWatch({control: form.control});
    const [isOpen, setIsOpen] = useState(false);
    const {repeat, assigneeIds} = values;
    const isRecurring = repeat !== 'none';
    const field = (name) => ({form, name, label: t(`editor.${name}`)});

    if (!isOpen && hasOptions(values)) setIsOpen(true);
    if (!isOpen)
        return (
            <SettingRow
                icon="options-outline"
                label={t('editor.moreOptions')}
                note={t(isRecurring ? 'editor.ruleOptions' : 'editor.taskOptions')}
                onPress={() => setIsOpen(true)}
            />
        );

    const ruleFields = (
        <>
            {assigneeIds.length > 1 && (
                <FormField {...field('inTurns')} as={SettingRow} note={t('editor.inTurnsNote')} />
            )}
            {repeat !== 'monthly' && (
                <FormField {...field('workDaysOnly')} as={SettingRow} note={t('editor.workDaysNote')} />
            )}
            {repeat !== 'daily' && (
                <FormField
                    {...field('interval')}
                    as={CountField}
                    min={1}
                    max={MOST.interval}
                    describe={(count) => t(`editor.intervals.${repeat}`, {count})}
                />
            )}
            <FieldPair leastWidth={200}>
                <FormField
                    {...field('dueInDays')}
                    as={CountField}
                    min={leastDueDays(values)}
                    max={MOST.dueInDays}
                    describe={(days) => describeDueDay(t, days)}
                />
                <FormField
                    {...field('ruleDueTime')}
                    as={PickerField}
                    mode="time"
                    isClearable
                    hint={t('editor.dueHint')}
                />
            </FieldPair>
            <FieldPair leastWidth={200}>
                <FormField {...field('startDate')} as={PickerField} isClearable />
                <FormField {...field('endDate')} as={PickerField} isClearable />
            </FieldPair>
        </>
    );
    const needs = NEEDS.map((value) => ({value, label: t(`editor.needsOptions.${value}`)}));

    return (
        <>
            <FormField {...field('needs')} as={ChoiceField} options={needs} />
            <FormField {...field('attachments')} as={AttachmentField} onBusy={onUploading} />
            {isRecurring && ruleFields}
        </>
    );
};

MoreOptions.propTypes = {form: PropTypes.object.isRequired, onUploading: PropTypes.func.isRequired};

export default MoreOptions;
