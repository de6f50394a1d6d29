import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import {useAction} from '@/helpers/useAction';
import {renewInvite} from '@/stores/members';
import {useInviteDeliveries} from '@/stores/parents';
import DeliveryBadge from '../parents/DeliveryBadge';
import StatusLine from '../parents/StatusLine';

/** What became of sending an invite's code. With `onRenewed`, it offers to send a new one. */
const InviteDeliveries = ({membershipId, onRenewed}) => {
    const {t} = useTranslation();
    const query = useInviteDeliveries(membershipId);
    const [renew, isRenewing] = useAction(async (submission) => onRenewed(await renewInvite(membershipId, submission)));

    const draw = (deliveries) => {
        if (!deliveries.length) return <Notice message={t('roster.byHand')} />;
        const isAllFailed = deliveries.every(({status}) => status === 'failed');
        return (
            <Card>
                {deliveries.map(({id, channel, status, failure}) => (
                    <StatusLine key={id} label={t(`channels.${channel}`)} failure={failure}>
                        <DeliveryBadge status={status} />
                    </StatusLine>
                ))}
                {isAllFailed && <AppText variant="small">{t('roster.byHand')}</AppText>}
                {onRenewed && isAllFailed && (
                    <Button
                        variant="plain"
                        isCompact
                        label={t('roster.sendAgain')}
                        isBusy={isRenewing}
                        onPress={renew}
                    />
                )}
            </Card>
        );
    };

    return <Loaded query={query}>{draw}</Loaded>;
};

InviteDeliveries.propTypes = {membershipId: PropTypes.string.isRequired, onRenewed: PropTypes.func};

export default InviteDeliveries;
