import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SHADOW, SIZE, SPACE} from '@/constants/tokens';
import {useColors, useStyles} from '@/context/theme';
import Tap from './Tap';

/** `stripe` is a colour of the palette, by name or by value. A card with `onPress` must hold no other control. */
const Card = ({stripe, onPress, style, children, ...rest}) => {
    const styles = useStyles(makeStyles);
    const colors = useColors();
    const Box = onPress ? Tap : View;
    return (
        <Box style={[styles.card, style]} {...(onPress && {onPress})} {...rest}>
            {stripe && <View style={[styles.stripe, {backgroundColor: colors[stripe] ?? stripe}]} />}
            {children}
        </Box>
    );
};

Card.propTypes = {stripe: PropTypes.string, onPress: PropTypes.func, style: PropTypes.any, children: PropTypes.node};

const makeStyles = (colors) =>
    StyleSheet.create({
        card: {
            padding: SPACE.card,
            gap: SPACE.small,
            borderRadius: RADIUS.card,
            overflow: 'hidden',
            backgroundColor: colors.card,
            boxShadow: SHADOW.soft,
        },
        stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: SIZE.stripe},
    });

export default Card;
