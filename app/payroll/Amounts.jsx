import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import Fact from '@/components/Fact';
import {formatWon} from '@/helpers/format';

const Amounts = ({amounts: {gross, deductions, net}, deductionsLabel}) => {
    const {t} = useTranslation();
    return (
        <Column gap="tiny">
            <Fact label={t('payroll.gross')} value={formatWon(gross)} />
            <Fact label={deductionsLabel ?? t('payroll.deductions')} value={formatWon(deductions)} />
            <Fact isStrong label={t('payroll.net')} value={formatWon(net)} tone={net < 0 ? 'error' : 'accent'} />
        </Column>
    );
};

Amounts.propTypes = {amounts: PropTypes.object.isRequired, deductionsLabel: PropTypes.string};

export default Amounts;
