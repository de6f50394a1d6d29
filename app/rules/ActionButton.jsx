import PropTypes from 'prop-types';
import Button from '@/components/Button';
import {useAction} from '@/helpers/useAction';

/** A small button that runs `action(submission)`, and is busy meanwhile. It takes Button's props. */
const ActionButton = ({action, ...rest}) => {
    const [run, isBusy] = useAction(action);
    return <Button variant="plain" isCompact isBusy={isBusy} onPress={run} {...rest} />;
};

ActionButton.propTypes = {action: PropTypes.func.isRequired};

export default ActionButton;
