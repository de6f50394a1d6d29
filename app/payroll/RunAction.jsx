import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {formatError, formatMonth, formatWon} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {confirm} from '@/stores/feedback';
import {finalizeRun, recalculateRun} from '@/stores/payroll';
import ReopenSheet from './ReopenSheet';

/** A run's next step: recalculate, finalize or re-open. */
const RunAction = ({run}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [isReopening, setIsReopening] = useState(false);
    const [recalculate, isRecalculating] = useAction((submission) => recalculateRun(run.id, submission));
    const [finalize, isFinalizing] = useAction(async (submission) => {
        const isConfirmed = await confirm({
            title: t('payroll.finalizeTitle', {month: formatMonth(run.month)}),
            message: [
                t('payroll.finalizeNote', {net: formatWon(run.totals.net)}),
                ...(run.excludedRecords ? [t('payroll.excluded', {count: run.excludedRecords})] : []),
            ].join('\n\n'),
            label: t('payroll.finalize'),
            variant: 'primary',
        });
        if (isConfirmed) await finalizeRun(run, submission);
    });

    if (run.status === 'finalized')
        return (
            <>
                <Button variant="secondary" label={t('payroll.reopen')} onPress={() => setIsReopening(true)} />
                {isReopening && <ReopenSheet runId={run.id} onClose={() => setIsReopening(false)} />}
            </>
        );
    if (run.outdatedBy)
        return (
            <Button icon="refresh" label={t('payroll.recalculate')} isBusy={isRecalculating} onPress={recalculate} />
        );
    if (run.month > today.slice(0, 7)) return <Notice message={formatError({code: 'month_not_begun'})} />;
    return <Button label={t('payroll.finalizeAll')} isBusy={isFinalizing} onPress={finalize} />;
};

RunAction.propTypes = {run: PropTypes.object.isRequired};

export default RunAction;
