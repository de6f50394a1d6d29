import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import InviteCode from '@/components/InviteCode';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import {formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {confirm} from '@/stores/feedback';
import {renewInvite} from '@/stores/members';
import InviteDeliveries from './InviteDeliveries';
import {useIsExpired} from './MemberBadge';

const OpenInvite = ({member}) => {
    const {t} = useTranslation();
    const today = useToday();
    const isExpired = useIsExpired(member);
    const [renew, isRenewing] = useAction(async (submission) => {
        const question = {title: t('roster.renewTitle'), message: t('roster.renewNote'), label: t('roster.renew')};
        if (isExpired || (await confirm(question))) await renewInvite(member.id, submission);
    });

    return (
        <Section
            title={t('roster.code')}
            action={<Button variant="plain" isCompact label={t('roster.renew')} isBusy={isRenewing} onPress={renew} />}
        >
            {isExpired ? (
                <Notice tone="warning" message={t('roster.codeExpired')} />
            ) : (
                <Card>
                    <InviteCode code={member.inviteCode} />
                    <AppText variant="small" tone="muted">
                        {t('roster.codeUntil', {when: formatInstant(member.inviteExpiresAt, today)})}
                    </AppText>
                </Card>
            )}
            <InviteDeliveries membershipId={member.id} />
        </Section>
    );
};

OpenInvite.propTypes = {member: PropTypes.object.isRequired};

export default OpenInvite;
