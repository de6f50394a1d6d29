import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {IS_IN_KAKAOTALK, openInRealBrowser} from '@/stores/files';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';

/** A link that is shared in KakaoTalk opens in its own browser, which saves no files and keeps a sign-in of its own. */
const InAppBrowserNotice = () => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    if (!IS_IN_KAKAOTALK) return null;
    return (
        <Row style={styles.notice}>
            <AppText variant="small" style={styles.text}>
                {t('common.inKakaoTalk')}
            </AppText>
            <Button isCompact label={t('common.openInBrowser')} onPress={openInRealBrowser} />
        </Row>
    );
};

const makeStyles = (colors) =>
    StyleSheet.create({
        notice: {paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small, backgroundColor: colors.accentSoft},
        text: {flex: 1},
    });

export default InAppBrowserNotice;
