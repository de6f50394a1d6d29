import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Badge from '@/components/Badge';
import Row from '@/components/Row';

/** Says that the academy is closed, and names a public holiday. */
const DayBadges = ({day: {isClosed, holiday}}) => {
    const {t} = useTranslation();
    if (!isClosed && !holiday) return null;
    return (
        <Row wraps>
            {isClosed && <Badge tone="warning" icon="lock-closed-outline" label={t('schedule.closedDay')} />}
            {Boolean(holiday) && <Badge tone="warning" icon="flag-outline" label={holiday} />}
        </Row>
    );
};

DayBadges.propTypes = {day: PropTypes.object.isRequired};

export default DayBadges;
