import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {shiftBatchInput, shiftPatchInput} from '@/domain/inputs/work';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatWeekday} from '@/helpers/format';
import {useRecordForm} from '@/helpers/useRecordForm';
import {createShifts, removeShift, updateShift} from '@/stores/work';
import WeekdayField from '../rules/WeekdayField';
import SheetDelete from './SheetDelete';
import MemberName from './MemberName';

const valuesOf = ({weekday, start, end}) => ({weekday, start, end});

/** A `shift` without an id is a new one, which can be put on several weekdays. */
const ShiftSheet = ({shift, onClose}) => {
    const {t} = useTranslation();
    const {id, membershipId} = shift;
    const form = useRecordForm({
        record: id && shift,
        blank: {membershipId, weekdays: [shift.weekday], start: '', end: ''},
        valuesOf,
        schema: shiftBatchInput,
        editSchema: shiftPatchInput,
        create: createShifts,
        update: updateShift,
        canCorrect: () => false,
        describe: {weekday: formatWeekday},
        onDone: onClose,
    });
    const days = WEEKDAYS_MONDAY_FIRST.map((value) => ({value, label: formatWeekday(value)}));

    return (
        <Sheet
            title={t(id ? 'work.shifts.edit' : 'work.shifts.add')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} />}
        >
            <MemberName id={membershipId} />
            {id ? (
                <FormField form={form} name="weekday" as={ChoiceField} options={days} label={t('work.shifts.day')} />
            ) : (
                <FormField form={form} name="weekdays" as={WeekdayField} label={t('work.shifts.days')} />
            )}
            <FieldPair leastWidth={130}>
                <FormField form={form} name="start" as={PickerField} mode="time" label={t('work.shifts.start')} />
                <FormField form={form} name="end" as={PickerField} mode="time" label={t('work.shifts.end')} />
            </FieldPair>
            {Boolean(id) && (
                <SheetDelete
                    question={t('work.shifts.deleteTitle')}
                    onDelete={(submission) => removeShift(id, onClose, submission)}
                />
            )}
        </Sheet>
    );
};

ShiftSheet.propTypes = {shift: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default ShiftSheet;
