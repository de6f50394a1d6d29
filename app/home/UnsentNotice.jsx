import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useUnsent} from '@/stores/outbox';

const UnsentNotice = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const count = useUnsent().length;
    return (
        count > 0 && (
            <Notice tone="error" title={t('unsent.notice', {count})}>
                <Button
                    variant="plain"
                    isCompact
                    label={t('unsent.open')}
                    onPress={() => navigation.navigate('Unsent')}
                />
            </Notice>
        )
    );
};

export default UnsentNotice;
