import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {confirmDiscard} from '@/stores/feedback';
import AppText from './AppText';
import FeedbackHost from './FeedbackHost';
import IconButton from './IconButton';
import Overlay from './Overlay';
import ScrollBody from './ScrollBody';
import Tap from './Tap';

/** Slides up over the screen for as long as it is mounted. With a `form`, it asks before edits are lost. */
const Sheet = ({title, form, footer, onClose, children}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const insets = useSafeAreaInsets();
    const [translateY] = useState(() => new Animated.Value(320));
    useEffect(
        () => Animated.timing(translateY, {toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web'}).start(),
        [translateY],
    );

    const handleClose = async () => {
        if (!form?.hasUnsaved() || (await confirmDiscard())) onClose();
    };

    return (
        <Overlay label={title} onClose={handleClose}>
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, {paddingTop: insets.top + SPACE.gutter}]}>
                <Tap aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={handleClose} />
                <FeedbackHost />
                <Animated.View
                    style={[
                        styles.sheet,
                        {paddingBottom: Math.max(insets.bottom, SPACE.gap), transform: [{translateY}]},
                    ]}
                >
                    <View style={styles.header}>
                        <AppText role="heading" aria-level={2} variant="sheet" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton icon="close" label={t('common.close')} onPress={handleClose} />
                    </View>
                    <ScrollBody contentContainerStyle={styles.content}>{children}</ScrollBody>
                    {footer && <View style={styles.content}>{footer}</View>}
                </Animated.View>
            </KeyboardAvoidingView>
        </Overlay>
    );
};

Sheet.propTypes = {
    title: PropTypes.string.isRequired,
    form: PropTypes.object,
    footer: PropTypes.node,
    onClose: PropTypes.func.isRequired,
    children: PropTypes.node,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim},
        sheet: {
            width: '100%',
            maxWidth: SIZE.column,
            flexShrink: 1,
            borderTopLeftRadius: RADIUS.sheet,
            borderTopRightRadius: RADIUS.sheet,
            backgroundColor: colors.card,
        },
        header: {
            flexDirection: 'row',
            alignItems: 'center',
            padding: SPACE.small,
            paddingTop: SPACE.gap,
            paddingLeft: SPACE.gutter,
        },
        title: {flex: 1},
        content: {paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small, gap: SPACE.card},
    });

export default Sheet;
