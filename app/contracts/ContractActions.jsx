import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {formatMonth} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {agreeToContract, generatePdf, openPdf, sendContract, withdrawContract} from '@/stores/contracts';
import {confirm} from '@/stores/feedback';

const STEPS = {send: sendContract, withdraw: withdrawContract, agree: agreeToContract};

/** `step` is what the viewer can do next, if anything. */
const ContractActions = ({contract, step}) => {
    const {t} = useTranslation();
    const [generate, isGenerating] = useAction((submission) => generatePdf(contract, submission));
    const [open, isOpening] = useAction(() => openPdf(contract));
    const [takeStep, isStepping] = useAction(async (submission) => {
        const isConfirmed = await confirm({
            title: t(`contracts.${step}Title`, {name: contract.instructorName}),
            message: t(`contracts.${step}Note`, {month: formatMonth(contract.startDate.slice(0, 7))}),
            label: t(`contracts.${step}`),
            variant: 'primary',
        });
        if (isConfirmed) await STEPS[step](contract, submission);
    });

    if (!contract.pdfUrl) return <Button label={t('contracts.generate')} isBusy={isGenerating} onPress={generate} />;
    return (
        <FieldPair leastWidth={145}>
            <Button
                variant="secondary"
                icon="download-outline"
                label={t('contracts.openPdf')}
                isBusy={isOpening}
                onPress={open}
            />
            {Boolean(step) && (
                <Button
                    variant={step === 'withdraw' ? 'secondary' : 'primary'}
                    label={t(`contracts.${step}`)}
                    isBusy={isStepping}
                    onPress={takeStep}
                />
            )}
        </FieldPair>
    );
};

ContractActions.propTypes = {contract: PropTypes.object.isRequired, step: PropTypes.oneOf(Object.keys(STEPS))};

export default ContractActions;
