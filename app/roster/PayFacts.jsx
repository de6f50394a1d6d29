import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Fact from '@/components/Fact';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import {FROM_THE_START, rateIn} from '@/domain/members';
import {formatMonth, formatWon} from '@/helpers/format';
import i18n from '@/locales';
import {useToday} from '@/stores/clock';

export const formatRate = ({payType, payAmount}) => i18n.t(`pay.rate.${payType}`, {amount: formatWon(payAmount)});

/** Each pay with the month that it holds from, newest first and this month's in bold, then the bank account. */
const PayFacts = ({member: {payRates, bankMasked}, onCorrect}) => {
    const {t} = useTranslation();
    const current = rateIn(payRates, useToday().slice(0, 7));

    const drawRate = (rate) => {
        const {fromMonth} = rate;
        const from =
            fromMonth === FROM_THE_START ? t('pay.fromStart') : t('pay.fromMonth', {month: formatMonth(fromMonth)});
        return (
            <Row key={fromMonth} gap="none">
                <Column fills gap="none">
                    <AppText
                        selectable
                        variant={rate === current ? 'strong' : 'body'}
                        tone={rate === current ? 'text' : 'muted'}
                    >
                        {formatRate(rate)}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {from}
                    </AppText>
                </Column>
                {onCorrect && (
                    <IconButton
                        icon="create-outline"
                        label={t('pay.correctOne', {from})}
                        onPress={() => onCorrect(rate)}
                    />
                )}
            </Row>
        );
    };

    return (
        <>
            {!current && <Fact label={t('pay.title')} value={t('pay.notSet')} tone="muted" />}
            {[...payRates].reverse().map(drawRate)}
            <Fact label={t('pay.bank')} value={bankMasked ?? t('pay.notSet')} tone={bankMasked ? 'text' : 'muted'} />
        </>
    );
};

PayFacts.propTypes = {member: PropTypes.object.isRequired, onCorrect: PropTypes.func};

export default PayFacts;
