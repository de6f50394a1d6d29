import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import {useAction} from '@/helpers/useAction';
import {confirm} from '@/stores/feedback';
import {fetchCommitments, removeMember} from '@/stores/members';
import {standingOf} from './MemberBadge';

const VERBS = {active: 'remove', waiting: 'decline', invited: 'withdraw'};

/** Removes an instructor, whose page stays open for the handover, or declines or withdraws, which closes it. */
const RemoveButton = ({member}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const verb = VERBS[standingOf(member)];
    const label = t(`roster.${verb}`);
    const listEffects = async () => {
        const {events, shifts, isClockedIn} = await fetchCommitments(member.id);
        const theirs = [
            events > 0 && t('roster.effects.events', {count: events}),
            shifts > 0 && t('roster.effects.shifts', {count: shifts}),
            isClockedIn && t('roster.effects.clock'),
        ].flatMap((effect) => (effect ? `• ${effect}` : []));
        return [t('roster.effects.tasks'), theirs.join('\n'), t('roster.effects.history')].filter(Boolean).join('\n\n');
    };
    const [remove, isBusy] = useAction(async (submission) => {
        const title = t(`roster.${verb}Title`, {name: member.label});
        const message = verb === 'remove' ? await listEffects() : t(`roster.${verb}Note`);
        if (!(await confirm({title, message, label}))) return;
        await removeMember(member.id, submission);
        if (verb !== 'remove' && navigation.isFocused()) navigation.goBack();
    });
    return <Button variant="danger" label={label} isBusy={isBusy} onPress={remove} />;
};

RemoveButton.propTypes = {member: PropTypes.object.isRequired};

export default RemoveButton;
