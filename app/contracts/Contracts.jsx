import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {useContracts} from '@/stores/contracts';
import {useIsDirector} from '@/stores/session';
import ContractCard from './ContractCard';

const Contracts = ({navigation}) => {
    const {t} = useTranslation();
    const isDirector = useIsDirector();
    const contracts = useContracts();
    const create = () => navigation.navigate('ContractEditor');

    return (
        <Screen
            isScrolling={false}
            title={t('contracts.title')}
            actions={isDirector && <IconButton isFilled icon="add" label={t('contracts.new')} onPress={create} />}
        >
            <PagedList
                query={contracts}
                renderItem={(contract) => <ContractCard contract={contract} isNamed={isDirector} />}
                empty={
                    <EmptyState
                        icon="document-text-outline"
                        message={t(isDirector ? 'contracts.empty' : 'contracts.emptyForInstructor')}
                        actionLabel={t('contracts.write')}
                        onAction={isDirector ? create : undefined}
                    />
                }
            />
        </Screen>
    );
};

Contracts.propTypes = {navigation: PropTypes.object.isRequired};

export default Contracts;
