import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SHADOW, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {dismissBanner, useFeedback} from '@/stores/feedback';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Tap from './Tap';

const ICONS = {success: 'checkmark-circle', error: 'alert-circle', accent: 'notifications'};

const Banners = () => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const {top} = useSafeAreaInsets();
    const banners = useFeedback((state) => state.banners);

    const handlePress = (banner) => {
        dismissBanner(banner);
        banner.onPress?.();
    };

    return (
        <View style={[styles.host, {top: top + SPACE.tiny}]}>
            {banners.map((banner) => (
                <View key={banner.key} role="alert" aria-live="polite" style={styles.banner}>
                    <Tap style={styles.body} onPress={() => handlePress(banner)}>
                        <Icon name={ICONS[banner.tone]} tone={banner.tone} />
                        <Column fills gap="none">
                            <AppText variant="label">{banner.title}</AppText>
                            {Boolean(banner.message) && (
                                <AppText variant="small" tone="muted" numberOfLines={3}>
                                    {banner.message}
                                </AppText>
                            )}
                        </Column>
                    </Tap>
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={t('common.dismiss')}
                        onPress={() => dismissBanner(banner)}
                    />
                </View>
            ))}
        </View>
    );
};

const makeStyles = (colors) =>
    StyleSheet.create({
        host: {position: 'absolute', left: SPACE.small, right: SPACE.small, gap: SPACE.tiny, pointerEvents: 'box-none'},
        banner: {
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: RADIUS.button,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
            boxShadow: SHADOW.soft,
        },
        body: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.gap,
            paddingVertical: SPACE.small,
            paddingLeft: SPACE.card,
        },
    });

export default Banners;
