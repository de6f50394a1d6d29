import PropTypes from 'prop-types';
import {Modal} from 'react-native';

/** In a browser each overlay is a dialog of its own, which holds the focus and closes on Escape. */
const Overlay = ({label, onClose, children}) => (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
        {children}
    </Modal>
);

Overlay.propTypes = {label: PropTypes.string.isRequired, onClose: PropTypes.func.isRequired, children: PropTypes.node};

export default Overlay;
