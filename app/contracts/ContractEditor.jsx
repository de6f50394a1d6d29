import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import LoadingScreen from '@/components/LoadingScreen';
import Screen from '@/components/Screen';
import {useContract} from '@/stores/contracts';
import {useMembers} from '@/stores/members';
import ContractForm from './ContractForm';

/** Edits the draft `contractId`, or starts one, for `membershipId` when that is given. */
const ContractEditor = ({navigation, route}) => {
    const {t} = useTranslation();
    const {contractId, membershipId} = route.params ?? {};
    const draft = useContract(contractId);
    const members = useMembers();
    const title = t(contractId ? 'contracts.edit' : 'contracts.new');

    const draw = (list) => {
        const instructors = list.filter(
            ({id, role, status}) => (role === 'instructor' && status === 'active') || id === draft.data?.membershipId,
        );
        return instructors.length ? (
            <ContractForm title={title} draft={draft.data} instructors={instructors} membershipId={membershipId} />
        ) : (
            <Screen title={title}>
                <EmptyState
                    icon="people-outline"
                    message={t('contracts.noInstructors')}
                    actionLabel={t('roster.invite')}
                    onAction={() => navigation.navigate('Invite')}
                />
            </Screen>
        );
    };

    return (
        <LoadingScreen title={title} query={contractId && !draft.data ? draft : members}>
            {draw}
        </LoadingScreen>
    );
};

ContractEditor.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default ContractEditor;
