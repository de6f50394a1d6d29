import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';

const Avatar = ({name}) => {
    const styles = useStyles(makeStyles);
    return (
        <View style={styles.circle} aria-hidden>
            <AppText variant="strong" tone="accent" maxFontSizeMultiplier={1.3}>
                {[...name][0]?.toUpperCase()}
            </AppText>
        </View>
    );
};

Avatar.propTypes = {name: PropTypes.string.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        circle: {
            width: 40,
            height: 40,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.accentSoft,
        },
    });

export default Avatar;
