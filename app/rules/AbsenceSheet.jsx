import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {absenceInput} from '@/domain/inputs/rules';
import {useAppForm} from '@/helpers/useAppForm';
import {addAbsence} from '@/stores/rules';
import {useInstructorOptions} from './describe';
import RangeCalendar from './RangeCalendar';

const AbsenceSheet = ({member: {userId, label}, firstDate, onClose}) => {
    const {t} = useTranslation();
    const colleagues = useInstructorOptions([userId]);
    const form = useAppForm({
        defaults: {range: null, substituteId: null},
        schema: absenceInput,
        toInput: ({range, substituteId}) => ({...range, userId, substituteId}),
        fieldOf: (path) => (['from', 'to'].includes(path) ? 'range' : path),
        onSubmit: addAbsence,
        onDone: onClose,
    });
    return (
        <Sheet
            title={t('absences.of', {name: label})}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} />}
        >
            <FormField form={form} name="range" as={RangeCalendar} firstDate={firstDate} hint={t('absences.pick')} />
            <FormField
                form={form}
                name="substituteId"
                as={ChoiceField}
                label={t('absences.substitute')}
                hint={t('absences.hint')}
                options={[{value: null, label: t('absences.nobody')}, ...colleagues]}
            />
        </Sheet>
    );
};

AbsenceSheet.propTypes = {
    member: PropTypes.object.isRequired,
    firstDate: PropTypes.string.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default AbsenceSheet;
