import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Notice from '@/components/Notice';
import {formatDate} from '@/helpers/format';
import {formatRate} from '../roster/PayFacts';
import {formatDifference} from './Breakdown';

/** What the director should know about a line that its figures do not show. */
const LineNotes = ({line: {payType, midMonth, droppedAdjustment, laterPay}, isDraft}) => {
    const {t} = useTranslation();
    const changes = midMonth.map(({type, date}) =>
        t(`payroll.midMonth.${type}`, {date: formatDate(date, 'shortDate')}),
    );
    const isWholeMonth = payType === 'monthly' || midMonth.some(({type}) => type === 'contract');
    return (
        <>
            {changes.length > 0 && (
                <Notice
                    icon="calendar-outline"
                    title={changes.join(' · ')}
                    message={isDraft && isWholeMonth ? t('payroll.wholeMonth') : undefined}
                />
            )}
            {isDraft && droppedAdjustment !== 0 && (
                <Notice tone="warning" message={t('payroll.dropped', {amount: formatDifference(droppedAdjustment)})} />
            )}
            {laterPay && (
                <Notice
                    tone="warning"
                    title={t(laterPay.difference > 0 ? 'payroll.unpaidRaise' : 'payroll.payDifference', {
                        amount: formatDifference(laterPay.difference),
                    })}
                    message={laterPay.payType ? t('payroll.payNow', {pay: formatRate(laterPay)}) : t('payroll.noPay')}
                />
            )}
        </>
    );
};

LineNotes.propTypes = {line: PropTypes.object.isRequired, isDraft: PropTypes.bool.isRequired};

export default LineNotes;
