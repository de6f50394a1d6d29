import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Checkbox from '@/components/Checkbox';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {recordInput, recordPatchInput} from '@/domain/inputs/work';
import {figuresOf} from '@/domain/work';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useToday} from '@/stores/clock';
import {useIsDirector} from '@/stores/session';
import {createRecord, removeRecord, updateRecord} from '@/stores/work';
import SheetDelete from './SheetDelete';
import InstructorField from './InstructorField';
import MemberName from './MemberName';
import {toRecordInput, valuesOf} from './recordForm';

/** Edits `record`, or adds one. `membershipId` is the instructor whom a director's new record starts with. */
const RecordSheet = ({record, membershipId, onSaved, onClose}) => {
    const {t} = useTranslation();
    const isDirector = useIsDirector();
    const form = useRecordForm({
        record,
        blank: valuesOf({date: useToday(), membershipId}),
        valuesOf,
        schema: recordInput,
        editSchema: recordPatchInput,
        toInput: (values) => toRecordInput(values, isDirector),
        create: createRecord,
        update: updateRecord,
        restsOn: (seen, changes) => changes.approved && figuresOf(seen),
        onDone: (saved) => {
            onSaved?.(saved);
            onClose();
        },
    });

    return (
        <Sheet
            title={t(record ? 'work.edit' : 'work.add')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} />}
        >
            {isDirector && record && <MemberName id={record.membershipId} />}
            {isDirector && !record && <FormField form={form} name="membershipId" as={InstructorField} />}
            <FormField form={form} name="date" as={PickerField} label={t('work.date')} />
            <FieldPair leastWidth={130}>
                <FormField form={form} name="clockIn" as={PickerField} mode="time" label={t('work.clockInTime')} />
                <FormField form={form} name="clockOut" as={PickerField} mode="time" label={t('work.clockOutTime')} />
            </FieldPair>
            <FormField form={form} name="endsNextDay" as={Checkbox} label={t('work.endsNextDay')} />
            <FormField form={form} name="breakMinutes" kind="number" placeholder="0" label={t('work.break')} />
            {isDirector && record && (
                <FormField form={form} name="approved" as={Checkbox} label={t('work.states.approved')} />
            )}
            {record && (
                <SheetDelete
                    question={t('work.deleteTitle')}
                    onDelete={(submission) => removeRecord(record.id, onClose, submission)}
                />
            )}
        </Sheet>
    );
};

RecordSheet.propTypes = {
    record: PropTypes.object,
    membershipId: PropTypes.string,
    onSaved: PropTypes.func,
    onClose: PropTypes.func.isRequired,
};

export default RecordSheet;
