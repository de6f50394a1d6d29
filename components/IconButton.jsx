import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';

const IconButton = ({icon, label, tone = 'text', isFilled = false, count = 0, onPress, ...rest}) => {
    const styles = useStyles(makeStyles);
    return (
        <Tap
            aria-label={count ? `${label}, ${count}` : label}
            onPress={onPress}
            style={[styles.button, isFilled && styles.filled]}
            {...rest}
        >
            <Icon name={icon} size={isFilled ? 28 : 24} tone={isFilled ? 'onAccent' : tone} />
            <CountBadge count={count} />
        </Tap>
    );
};

IconButton.propTypes = {
    icon: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    tone: PropTypes.string,
    isFilled: PropTypes.bool,
    count: PropTypes.number,
    onPress: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
        filled: {backgroundColor: colors.accent},
    });

export default IconButton;
