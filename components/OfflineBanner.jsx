import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {useIsOnline} from '@/stores/connection';
import {useAccount} from '@/stores/session';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const OfflineBanner = () => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const isOnline = useIsOnline();
    if (!useAccount() || isOnline) return null;
    return (
        <Row role="status" style={styles.banner}>
            <Icon name="cloud-offline-outline" size={18} tone="warning" />
            <AppText variant="small" tone="warning" style={styles.text}>
                {t('common.offline')}
            </AppText>
        </Row>
    );
};

const makeStyles = (colors) =>
    StyleSheet.create({
        banner: {
            justifyContent: 'center',
            paddingHorizontal: SPACE.gutter,
            paddingVertical: SPACE.small,
            backgroundColor: colors.warningSoft,
        },
        text: {flexShrink: 1},
    });

export default OfflineBanner;
