import PropTypes from 'prop-types';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import {formatMonth} from '@/helpers/format';
import {useReadAlerts} from '@/stores/notifications';
import Breakdown from './Breakdown';

const Statement = ({line}) => {
    useReadAlerts(line.runId);
    return (
        <Card role="group" aria-label={formatMonth(line.month)}>
            <AppText role="heading" aria-level={2} variant="heading">
                {formatMonth(line.month)}
            </AppText>
            <Breakdown line={line} />
        </Card>
    );
};

Statement.propTypes = {line: PropTypes.object.isRequired};

export default Statement;
