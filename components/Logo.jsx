import {Image, StyleSheet, View} from 'react-native';
import mark from '@/assets/mark.png';
import {RADIUS, SIZE} from '@/constants/tokens';
import {useColors} from '@/context/theme';

const Logo = () => {
    const {accent, onAccent} = useColors();
    return (
        <View aria-hidden style={[styles.tile, {backgroundColor: accent}]}>
            <Image source={mark} tintColor={onAccent} style={styles.mark} />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: {
        width: SIZE.logo,
        height: SIZE.logo,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.button,
    },
    mark: {width: '60%', height: '60%'},
});

export default Logo;
