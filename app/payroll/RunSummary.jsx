import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import {formatError, formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import Amounts from './Amounts';

const BADGES = {draft: {tone: 'warning', icon: 'create-outline'}, finalized: {tone: 'success', icon: 'lock-closed'}};

const RunSummary = ({run}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const {status, outdatedBy, excludedRecords, unpaidRecords} = run;
    const isDraft = status === 'draft';
    const repriced = run.lines.filter((line) => line.laterPay);

    return (
        <Column>
            {Boolean(outdatedBy) && <Notice tone="error" message={formatError({code: outdatedBy})} />}
            {isDraft && excludedRecords > 0 && (
                <Notice tone="warning" title={t('payroll.excluded', {count: excludedRecords})}>
                    <Row>
                        <Button
                            isCompact
                            variant="plain"
                            icon="checkmark-done-outline"
                            label={t('payroll.reviewRecords')}
                            onPress={() => navigation.navigate('Work', {view: 'approve'})}
                        />
                    </Row>
                </Notice>
            )}
            {unpaidRecords > 0 && (
                <Notice
                    tone="warning"
                    title={t('payroll.unpaid', {count: unpaidRecords})}
                    message={t('payroll.unpaidNote')}
                />
            )}
            {repriced.length > 0 && (
                <Notice
                    tone="warning"
                    title={t('payroll.repriced', {names: repriced.map((line) => line.displayName).join(', ')})}
                    message={t('payroll.repricedNote')}
                />
            )}
            <Card role="group" aria-label={t('payroll.total')}>
                <Row isSpread wraps>
                    <AppText role="heading" aria-level={2} variant="heading">
                        {t('payroll.total')}
                    </AppText>
                    <Badge {...BADGES[status]} label={t(`payroll.statuses.${status}`)} />
                </Row>
                <Amounts amounts={run.totals} />
                {run.reopenings.map(({id, reason, reopenedAt}) => (
                    <AppText key={id} variant="small" tone="muted">
                        {t('payroll.reopened', {when: formatInstant(reopenedAt, today)})}
                        {`: ${reason}`}
                    </AppText>
                ))}
            </Card>
            {isDraft && <Notice message={t('payroll.leftOut')} />}
        </Column>
    );
};

RunSummary.propTypes = {run: PropTypes.object.isRequired};

export default RunSummary;
