import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import {useUnsent} from '@/stores/outbox';
import UnsentItem from './UnsentItem';

const Unsent = () => {
    const {t} = useTranslation();
    const items = useUnsent();
    return (
        <Screen title={t('unsent.title')}>
            {items.map((item) => (
                <UnsentItem key={item.id} item={item} />
            ))}
            {!items.length && <EmptyState icon="cloud-done-outline" message={t('unsent.empty')} />}
        </Screen>
    );
};

export default Unsent;
