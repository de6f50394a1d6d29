import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from './Icon';

/** Beside a check that the server has not confirmed yet. */
const PendingMark = () => {
    const {t} = useTranslation();
    return (
        <View accessible role="img" aria-label={t('status.pending')}>
            <Icon name="time-outline" size={18} tone="warning" />
        </View>
    );
};

export default PendingMark;
