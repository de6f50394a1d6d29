import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {skipInput, substituteInput} from '@/domain/inputs/rules';
import {formatDay} from '@/helpers/format';
import {useAppForm} from '@/helpers/useAppForm';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {addException} from '@/stores/rules';
import {describeSchedule, useInstructorOptions} from './describe';

// As a value of `ruleId` this is everyone, and of `substituteId` nobody.
const NONE = null;

const isSkip = ({ruleId, substituteId}) => ruleId === NONE || substituteId === NONE;

/** Gives one date to a substitute, or skips it: a listed `day`, or any date where that has none. */
const ExceptionSheet = ({group, day: {date, entries}, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const staffed = group.rules.filter((rule) => !rule.needsReassignment);
    const people = (entries ?? staffed.map(({id, assigneeId}) => ({ruleId: id, ownerId: assigneeId}))).map(
        ({ruleId, ownerId}) => ({value: ruleId, label: nameOf(ownerId)}),
    );
    const isForAll = !date && people.length > 1;
    const form = useAppForm({
        defaults: {date: date ?? '', ruleId: isForAll ? NONE : people[0].value, substituteId: date ? '' : NONE},
        schema: (values) => (isSkip(values) ? skipInput : substituteInput),
        onSubmit: (input, submission, {ruleId}) => addException(group.id, {...input, ruleId}, submission),
        onDone: onClose,
    });
    const values = useWatch({control: form.control});
    const free = useInstructorOptions(entries?.flatMap(({ownerId, userId}) => [ownerId, userId]));

    return (
        <Sheet
            title={date ? t('rules.substituteNamed', {date: formatDay(date, today)}) : t('rules.otherDate')}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t(isSkip(values) ? 'rules.skip' : 'common.save')} />}
        >
            {!date && (
                <FormField
                    form={form}
                    name="date"
                    as={PickerField}
                    label={t('rules.date')}
                    hint={describeSchedule(t, group, today)}
                />
            )}
            {people.length > 1 && (
                <FormField
                    form={form}
                    name="ruleId"
                    as={ChoiceField}
                    label={t('rules.whose')}
                    options={[...(isForAll ? [{value: NONE, label: t('editor.everyone')}] : []), ...people]}
                />
            )}
            {values.ruleId !== NONE && (
                <FormField
                    form={form}
                    name="substituteId"
                    as={ChoiceField}
                    label={t('absences.substitute')}
                    hint={people.length > 1 ? t('rules.neverTwice') : undefined}
                    options={[...free, {value: NONE, label: t('absences.nobody')}]}
                />
            )}
        </Sheet>
    );
};

ExceptionSheet.propTypes = {
    group: PropTypes.object.isRequired,
    day: PropTypes.object.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default ExceptionSheet;
