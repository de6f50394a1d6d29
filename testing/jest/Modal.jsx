import {useLayoutEffect} from 'react';
import {View} from 'react-native';

let open = 0;

/** Fails a test in which two Modals are open at once, which iOS does not take well. */
const Modal = (props) => {
    useLayoutEffect(() => {
        open += 1;
        if (open > 1) console.error('Two Modals are open. Mount the second sheet inside the first.');
        return () => void (open -= 1);
    }, []);
    return <View {...props} />;
};

export default Modal;
