import {useIsFocused, useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';
import Banner from './Banner';
import IconButton from './IconButton';
import InAppBrowserNotice from './InAppBrowserNotice';
import OfflineBanner from './OfflineBanner';
import ScrollBody from './ScrollBody';

/**
 * A page: header band, scrolling body and a footer that stays above the keyboard.
 * `isRoot` pages (tabs, sign-in) have no Back. `heading` replaces the title, and `band` goes below it.
 * In a wide window its content keeps to a centred column, unless it `isWide`.
 * When `topKey` changes, the body scrolls to its top, and when `endKey` does, to its end.
 */
const Screen = ({
    title,
    heading,
    actions,
    band,
    footer,
    isRoot = false,
    isScrolling = true,
    isWide = false,
    topKey,
    endKey,
    onBack,
    children,
}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const bottom = isRoot ? 0 : insets.bottom;
    const column = [styles.column, isWide && styles.wide];

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View style={[styles.band, {paddingTop: insets.top}]}>
                <View style={[column, styles.header, !isRoot && styles.headerWithBack]}>
                    {!isRoot && (
                        <IconButton
                            icon="chevron-back"
                            label={t('common.back')}
                            onPress={onBack ?? navigation.goBack}
                        />
                    )}
                    {heading ?? (
                        <AppText role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.fills}>
                            {title}
                        </AppText>
                    )}
                    {actions}
                </View>
                {band && <View style={[column, styles.below]}>{band}</View>}
            </View>
            <InAppBrowserNotice />
            <OfflineBanner />
            {isScrolling ? (
                <ScrollBody
                    topKey={topKey}
                    endKey={endKey}
                    tabIndex={0}
                    contentContainerStyle={[column, styles.content, !footer && {paddingBottom: SPACE.gutter + bottom}]}
                >
                    {children}
                </ScrollBody>
            ) : (
                <View style={[column, styles.fills, !footer && {paddingBottom: bottom}]}>{children}</View>
            )}
            {isFocused && <Banner />}
            {footer && (
                <View style={[styles.footer, {paddingBottom: Math.max(bottom, SPACE.gap)}]}>
                    <View style={[column, styles.buttons]}>{footer}</View>
                </View>
            )}
        </KeyboardAvoidingView>
    );
};

Screen.propTypes = {
    title: PropTypes.string,
    heading: PropTypes.node,
    actions: PropTypes.node,
    band: PropTypes.node,
    footer: PropTypes.node,
    isRoot: PropTypes.bool,
    isScrolling: PropTypes.bool,
    isWide: PropTypes.bool,
    topKey: PropTypes.string,
    endKey: PropTypes.number,
    onBack: PropTypes.func,
    children: PropTypes.node,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        page: {flex: 1, backgroundColor: colors.page},
        fills: {flex: 1},
        column: {width: '100%', maxWidth: SIZE.column, alignSelf: 'center'},
        wide: {maxWidth: SIZE.wide},
        band: {backgroundColor: colors.band, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border},
        header: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.tiny,
            minHeight: 68,
            paddingHorizontal: SPACE.gutter,
            paddingVertical: SPACE.gap,
        },
        headerWithBack: {paddingLeft: SPACE.tiny},
        below: {paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap, gap: SPACE.small},
        content: {padding: SPACE.gutter, gap: SPACE.gutter},
        footer: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
        buttons: {gap: SPACE.small, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap},
    });

export default Screen;
