import PropTypes from 'prop-types';
import {createContext, useContext, useId, useLayoutEffect, useState} from 'react';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';

const SetLayers = createContext(null);

const FirstLayer = ({label, onClose, children}) => {
    const [above, setAbove] = useState({});
    const layers = Object.entries({first: {onClose, children}, ...above});
    const [topId, top] = layers.at(-1);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={top.onClose}
        >
            <SetLayers value={setAbove}>
                {layers.map(([id, layer]) => (
                    <View key={id} collapsable={false} aria-hidden={id !== topId} style={StyleSheet.absoluteFill}>
                        {layer.children}
                    </View>
                ))}
            </SetLayers>
        </Modal>
    );
};

const LaterLayer = ({onClose, children}) => {
    const id = useId();
    const setLayers = useContext(SetLayers);
    useLayoutEffect(
        () => setLayers((layers) => ({...layers, [id]: {onClose, children}})),
        [setLayers, id, onClose, children],
    );
    useLayoutEffect(() => {
        Keyboard.dismiss();
        return () => setLayers(({[id]: _closed, ...others}) => others);
    }, [setLayers, id]);
    return null;
};

/**
 * Covers the screen for as long as it is mounted. One that opens inside another is drawn in that one's Modal,
 * because iOS can freeze when two Modals close together (react-native issue 54856).
 */
const Overlay = (props) => (useContext(SetLayers) ? <LaterLayer {...props} /> : <FirstLayer {...props} />);

LaterLayer.propTypes = {onClose: PropTypes.func.isRequired, children: PropTypes.node};
FirstLayer.propTypes = {
    label: PropTypes.string.isRequired,
    onClose: PropTypes.func.isRequired,
    children: PropTypes.node,
};

export default Overlay;
