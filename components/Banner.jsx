import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SHADOW, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {dismissBanner, useBanner} from '@/stores/feedback';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Tap from './Tap';

const ICONS = {success: 'checkmark-circle', error: 'alert-circle', accent: 'notifications'};

/** The passing message. It takes room of its own, so it covers no control. `host` is its FeedbackHost, or none on a page. */
const Banner = ({host}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const banner = useBanner(host);
    if (!banner) return null;

    const handlePress = () => {
        dismissBanner(banner);
        banner.onPress?.();
    };

    return (
        <View style={styles.place}>
            <View key={banner.key} role="alert" aria-live="polite" style={styles.banner}>
                <Tap style={styles.body} onPress={handlePress}>
                    <Icon name={ICONS[banner.tone]} tone={banner.tone} />
                    <Column fills gap="none">
                        <AppText variant="label" numberOfLines={4}>
                            {banner.title}
                        </AppText>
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
        </View>
    );
};

Banner.propTypes = {host: PropTypes.string};

const makeStyles = (colors) =>
    StyleSheet.create({
        place: {width: '100%', maxWidth: SIZE.column, alignSelf: 'center', padding: SPACE.small, paddingTop: 0},
        banner: {
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.card,
            boxShadow: SHADOW.upward,
        },
        body: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.gap,
            paddingVertical: SPACE.small,
            paddingLeft: SPACE.gap,
        },
    });

export default Banner;
