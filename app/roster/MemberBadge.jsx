import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Badge from '@/components/Badge';
import {toMillis} from '@/domain/time';
import {useClock} from '@/stores/clock';

const TONES = {active: 'success', invited: 'accent', waiting: 'warning', inactive: 'muted', expired: 'error'};

/** Someone who joined with the academy's code is `invited` too, and waits for the director. */
export const standingOf = ({status, userId}) => (status === 'invited' && userId ? 'waiting' : status);

export const useIsExpired = ({inviteExpiresAt}) =>
    useClock(({now}) => Boolean(inviteExpiresAt) && toMillis(inviteExpiresAt) <= now);

const MemberBadge = ({member}) => {
    const {t} = useTranslation();
    const standing = useIsExpired(member) ? 'expired' : standingOf(member);
    return <Badge tone={TONES[standing]} label={t(`roster.status.${standing}`)} />;
};

MemberBadge.propTypes = {member: PropTypes.object.isRequired};

export default MemberBadge;
