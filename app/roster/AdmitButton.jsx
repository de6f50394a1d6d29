import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import {formatPhone} from '@/domain/inputs/phone';
import {useAction} from '@/helpers/useAction';
import {ask} from '@/stores/feedback';
import {admitMember, useMembers} from '@/stores/members';

/** Each open invite as a choice, those with the person's name or e-mail first. */
const choicesFor = (person, members) =>
    members
        .filter((member) => member.inviteCode)
        .map(({id, displayName, phone, email}) => ({
            value: id,
            label: [displayName, phone ? formatPhone(phone) : email].filter(Boolean).join(' · '),
            variant: displayName === person.displayName || email === person.email ? 'primary' : 'secondary',
        }))
        .sort((a, b) => (b.variant === 'primary') - (a.variant === 'primary'));

/** Someone who was invited may have used the academy's code instead, so it first asks whether the two are one. */
const AdmitButton = ({member, ...rest}) => {
    const {t} = useTranslation();
    const invites = choicesFor(member, useMembers().data ?? []);
    const askWhich = () =>
        ask({
            title: t('roster.sameTitle', {name: member.displayName}),
            message: t('roster.sameNote'),
            choices: [...invites, {value: null, label: t('roster.admitAsNew'), variant: 'secondary'}],
        });
    const [admit, isBusy] = useAction(async (submission) => {
        const inviteId = invites.length ? await askWhich() : null;
        if (inviteId !== undefined) await admitMember(member.id, inviteId ? {inviteId} : {}, submission);
    });
    return <Button label={t('roster.admit')} isBusy={isBusy} onPress={admit} {...rest} />;
};

AdmitButton.propTypes = {member: PropTypes.object.isRequired};

export default AdmitButton;
