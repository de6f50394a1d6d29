import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import IconButton from '@/components/IconButton';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import {unfilledTerms} from '@/domain/contracts';
import {formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {deleteContract, useContract} from '@/stores/contracts';
import {confirm} from '@/stores/feedback';
import {useReadAlerts} from '@/stores/notifications';
import {useAccount} from '@/stores/session';
import ContractActions from './ContractActions';
import {STATUS_TONES} from './ContractCard';
import ContractPreview from './ContractPreview';

const NEXT_STEPS = {director: {draft: 'send', sent: 'withdraw'}, instructor: {sent: 'agree'}};

const ContractDetail = ({navigation, route}) => {
    const {t} = useTranslation();
    const today = useToday();
    const {membership} = useAccount() ?? {};
    const {contractId} = route.params;
    const query = useContract(contractId);
    useReadAlerts(contractId);
    const role = membership?.status === 'active' ? membership.role : 'removed';

    const edit = () => navigation.navigate('ContractEditor', {contractId});
    const [remove] = useAction(
        async (submission) =>
            (await confirm({title: t('contracts.deleteTitle'), label: t('common.delete')})) &&
            deleteContract(contractId, navigation.goBack, submission),
    );

    const describeStatus = ({status, pdfUrl, sentAt, signedAt}) => {
        if (status === 'draft') return t(pdfUrl ? 'contracts.hasPdf' : 'contracts.noPdf');
        if (status === 'signed') return t('contracts.signedOn', {when: formatInstant(signedAt, today)});
        return t(`contracts.sentStatus.${role}`, {when: formatInstant(sentAt, today)});
    };

    const draw = (contract) => {
        const isDraft = contract.status === 'draft';
        const unfilled = isDraft ? unfilledTerms(contract) : [];
        return (
            <Screen
                title={t('contracts.one')}
                actions={
                    isDraft && (
                        <>
                            <IconButton icon="create-outline" label={t('contracts.edit')} onPress={edit} />
                            <IconButton icon="trash-outline" label={t('contracts.delete')} onPress={remove} />
                        </>
                    )
                }
                footer={<ContractActions contract={contract} step={NEXT_STEPS[role]?.[contract.status]} />}
            >
                <Notice
                    tone={STATUS_TONES[contract.status]}
                    title={t(`contracts.status.${contract.status}`)}
                    message={describeStatus(contract)}
                />
                {unfilled.length > 0 && (
                    <Notice tone="warning" title={t('contracts.unfilled')} message={unfilled.join(', ')} />
                )}
                <ContractPreview contract={contract} />
            </Screen>
        );
    };

    return (
        <LoadingScreen title={t('contracts.one')} query={query}>
            {draw}
        </LoadingScreen>
    );
};

ContractDetail.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default ContractDetail;
