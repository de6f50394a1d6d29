import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SHADOW, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';

/** Each tab's options are `{title, icon, count?}`. */
const TabBar = ({state, descriptors, navigation, insets}) => {
    const styles = useStyles(makeStyles);
    return (
        <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACE.tiny)}]}>
            {state.routes.map((route, index) => {
                const {title, icon, count} = descriptors[route.key].options;
                const isActive = index === state.index;
                const tone = isActive ? 'accent' : 'muted';
                return (
                    <Tap
                        key={route.key}
                        role="tab"
                        aria-label={count ? `${title}, ${count}` : title}
                        aria-selected={isActive}
                        onPress={() => navigation.navigate(route.name, route.params)}
                        style={styles.tab}
                    >
                        <View style={styles.icon}>
                            <Icon name={isActive ? icon : `${icon}-outline`} size={26} tone={tone} />
                            <CountBadge count={count} />
                        </View>
                        <AppText
                            variant="caption"
                            tone={tone}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                            style={isActive ? styles.activeLabel : styles.label}
                        >
                            {title}
                        </AppText>
                        <View style={[styles.dot, isActive && styles.activeDot]} />
                    </Tap>
                );
            })}
        </View>
    );
};

TabBar.propTypes = {
    state: PropTypes.object.isRequired,
    descriptors: PropTypes.object.isRequired,
    navigation: PropTypes.object.isRequired,
    insets: PropTypes.object.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            justifyContent: 'center',
            paddingTop: SPACE.small,
            borderTopLeftRadius: RADIUS.sheet,
            borderTopRightRadius: RADIUS.sheet,
            backgroundColor: colors.card,
            boxShadow: SHADOW.upward,
        },
        tab: {flex: 1, maxWidth: SIZE.column / 5, alignItems: 'center', gap: 2},
        icon: {width: SIZE.touch + SPACE.tiny, alignItems: 'center', paddingTop: 2},
        label: {fontWeight: '500'},
        activeLabel: {fontWeight: '700'},
        dot: {width: 6, height: 6, borderRadius: RADIUS.pill},
        activeDot: {backgroundColor: colors.accent},
    });

export default TabBar;
