import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {agreeToContract, generatePdf, openPdf, sendContract} from '@/stores/contracts';
import {confirm} from '@/stores/feedback';

const ContractActions = ({contract, mayAgree}) => {
    const {t} = useTranslation();
    const isConfirmed = (step) =>
        confirm({
            title: t(`contracts.${step}Title`, {name: contract.instructorName}),
            message: t(`contracts.${step}Note`),
            label: t(`contracts.${step}`),
            variant: 'primary',
        });
    const [generate, isGenerating] = useAction((submission) => generatePdf(contract, submission));
    const [open, isOpening] = useAction(() => openPdf(contract));
    const [send, isSending] = useAction(
        async (submission) => (await isConfirmed('send')) && sendContract(contract, submission),
    );
    const [agree, isAgreeing] = useAction(
        async (submission) => (await isConfirmed('agree')) && agreeToContract(contract, submission),
    );

    if (!contract.pdfUrl) return <Button label={t('contracts.generate')} isBusy={isGenerating} onPress={generate} />;
    return (
        <FieldPair leastWidth={120}>
            <Button
                variant="secondary"
                icon="download-outline"
                label={t('contracts.openPdf')}
                isBusy={isOpening}
                onPress={open}
            />
            {contract.status === 'draft' && <Button label={t('contracts.send')} isBusy={isSending} onPress={send} />}
            {mayAgree && <Button label={t('contracts.agree')} isBusy={isAgreeing} onPress={agree} />}
        </FieldPair>
    );
};

ContractActions.propTypes = {contract: PropTypes.object.isRequired, mayAgree: PropTypes.bool.isRequired};

export default ContractActions;
