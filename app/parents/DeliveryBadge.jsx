import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Badge from '@/components/Badge';

const LOOKS = {
    queued: {tone: 'muted', icon: 'time-outline'},
    sent: {tone: 'success', icon: 'checkmark'},
    failed: {tone: 'error', icon: 'alert-circle'},
};

const DeliveryBadge = ({status}) => {
    const {t} = useTranslation();
    return <Badge {...LOOKS[status]} label={t(`parents.status.${status}`)} />;
};

DeliveryBadge.propTypes = {status: PropTypes.oneOf(Object.keys(LOOKS)).isRequired};

export default DeliveryBadge;
