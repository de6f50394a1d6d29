import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Fact from '@/components/Fact';
import {formatWon} from '@/helpers/format';
import {formatMinutes} from '../work/formatMinutes';
import Amounts from './Amounts';

export const formatDifference = (amount) => `${amount > 0 ? '+' : '−'}${formatWon(Math.abs(amount))}`;

/** How a line's net pay comes about. The director and the instructor see the same. */
const Breakdown = ({line}) => {
    const {t} = useTranslation();
    const {payType, payAmount, minutes, calculatedGross, adjustment, deductionsTyped, note} = line;
    return (
        <Column gap="tiny">
            <Fact label={t('payroll.hours')} value={formatMinutes(minutes)} />
            {payType === 'hourly' && (
                <>
                    <Fact label={t('payroll.hourlyRate')} value={formatWon(payAmount)} />
                    <Fact label={t('payroll.hourlyFormula')} value={formatWon(calculatedGross)} />
                </>
            )}
            {payType === 'monthly' && <Fact label={t('payroll.monthlyPay')} value={formatWon(calculatedGross)} />}
            {adjustment !== 0 && <Fact label={t('payroll.adjustment')} value={formatDifference(adjustment)} />}
            <Amounts
                amounts={line}
                deductionsLabel={t(deductionsTyped ? 'payroll.typedDeductions' : 'payroll.withholding')}
            />
            {Boolean(note) && (
                <AppText selectable variant="small" tone="muted">
                    {note}
                </AppText>
            )}
        </Column>
    );
};

Breakdown.propTypes = {line: PropTypes.object.isRequired};

export default Breakdown;
