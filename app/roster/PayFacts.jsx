import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Fact from '@/components/Fact';
import {FROM_THE_START, rateIn} from '@/domain/members';
import {formatMonth, formatWon} from '@/helpers/format';
import i18n from '@/locales';
import {useToday} from '@/stores/clock';

export const formatRate = ({payType, payAmount}) => i18n.t(`roster.rate.${payType}`, {amount: formatWon(payAmount)});

/** Each pay with the month that it holds from, newest first and this month's in bold, then the bank account. */
const PayFacts = ({member: {payRates, bankMasked}}) => {
    const {t} = useTranslation();
    const current = rateIn(payRates, useToday().slice(0, 7));
    const describeStart = (month) =>
        month === FROM_THE_START ? t('roster.fromStart') : t('roster.fromMonth', {month: formatMonth(month)});
    return (
        <>
            {!current && <Fact label={t('roster.pay')} value={t('roster.notSet')} tone="muted" />}
            {[...payRates].reverse().map((rate) => (
                <Fact
                    key={rate.fromMonth}
                    label={describeStart(rate.fromMonth)}
                    value={formatRate(rate)}
                    isStrong={rate === current}
                    tone={rate === current ? 'text' : 'muted'}
                />
            ))}
            <Fact
                label={t('roster.bank')}
                value={bankMasked ?? t('roster.notSet')}
                tone={bankMasked ? 'text' : 'muted'}
            />
        </>
    );
};

PayFacts.propTypes = {member: PropTypes.object.isRequired};

export default PayFacts;
