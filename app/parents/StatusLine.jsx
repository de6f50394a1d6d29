import PropTypes from 'prop-types';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {formatError} from '@/helpers/format';

/** A channel's name beside a badge, its child, and below them the reason for a failure. */
const StatusLine = ({label, failure, children}) => (
    <Column role="group" aria-label={label} gap="tiny">
        <Row isSpread wraps>
            <AppText>{label}</AppText>
            {children}
        </Row>
        {Boolean(failure) && (
            <AppText variant="small" tone="error">
                {formatError({code: failure})}
            </AppText>
        )}
    </Column>
);

StatusLine.propTypes = {label: PropTypes.string.isRequired, failure: PropTypes.string, children: PropTypes.node};

export default StatusLine;
