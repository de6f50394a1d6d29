import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import ChoiceField from '@/components/ChoiceField';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {handoverInput} from '@/domain/inputs/rules';
import {useAppForm} from '@/helpers/useAppForm';
import {showBanner} from '@/stores/feedback';
import {activeInstructors, handOver, useMembers, useNames} from '@/stores/members';

export const describeWork = (t, {tasks, rules}) =>
    [tasks > 0 && t('handover.tasks', {count: tasks}), rules > 0 && t('handover.rules', {count: rules})]
        .filter(Boolean)
        .join(' · ');

const HandoverSheet = ({handover, onClose}) => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const options = activeInstructors(useMembers().data).map(({userId, displayName}) => ({
        value: userId,
        label: displayName,
    }));
    const form = useAppForm({
        defaults: {assigneeId: options.length === 1 ? options[0].value : ''},
        schema: handoverInput,
        async onSubmit({assigneeId}, submission) {
            const moved = await handOver(handover.membershipId, assigneeId, submission);
            showBanner({title: t('handover.done', {name: nameOf(assigneeId)}), message: describeWork(t, moved)});
        },
        onDone: onClose,
    });

    return (
        <Sheet
            title={t('handover.actionNamed', {name: nameOf(handover.userId)})}
            onClose={onClose}
            footer={options.length > 0 && <SubmitButton form={form} label={t('handover.action')} />}
        >
            <AppText variant="strong">{describeWork(t, handover)}</AppText>
            {options.length > 0 ? (
                <FormField
                    form={form}
                    name="assigneeId"
                    as={ChoiceField}
                    label={t('handover.to')}
                    hint={t('handover.hint')}
                    options={options}
                />
            ) : (
                <AppText tone="muted">{t('handover.nobody')}</AppText>
            )}
        </Sheet>
    );
};

HandoverSheet.propTypes = {handover: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default HandoverSheet;
