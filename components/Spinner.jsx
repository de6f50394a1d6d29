import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';

const Spinner = () => {
    const {t} = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            color={useColors().accent}
            size="large"
            style={styles.spinner}
        />
    );
};

const styles = StyleSheet.create({spinner: {padding: SPACE.gutter * 2}});

export default Spinner;
