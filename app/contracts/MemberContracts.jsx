import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import {useContracts} from '@/stores/contracts';
import ContractCard from './ContractCard';

/** One instructor's contracts, for the director. */
const MemberContracts = ({member}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const contracts = useContracts(member.id);
    const create = () => navigation.navigate('ContractEditor', {membershipId: member.id});

    return (
        <Section
            title={t('contracts.title')}
            action={
                member.status === 'active' && (
                    <Button variant="plain" isCompact label={t('contracts.new')} onPress={create} />
                )
            }
        >
            <Loaded query={contracts}>
                {(items) =>
                    items.length ? (
                        items.map((contract) => <ContractCard key={contract.id} contract={contract} />)
                    ) : (
                        <AppText tone="muted">{t('contracts.empty')}</AppText>
                    )
                }
            </Loaded>
            {contracts.hasMore && <Button variant="plain" label={t('common.more')} onPress={contracts.loadMore} />}
        </Section>
    );
};

MemberContracts.propTypes = {member: PropTypes.object.isRequired};

export default MemberContracts;
