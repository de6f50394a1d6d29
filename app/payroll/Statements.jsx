import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {formatMonth} from '@/helpers/format';
import {useStatements} from '@/stores/payroll';
import Breakdown from './Breakdown';

const renderStatement = (line) => (
    <Card role="group" aria-label={formatMonth(line.month)}>
        <AppText role="heading" aria-level={2} variant="heading">
            {formatMonth(line.month)}
        </AppText>
        <Breakdown line={line} />
    </Card>
);

const Statements = () => {
    const {t} = useTranslation();
    const statements = useStatements();
    return (
        <Screen isScrolling={false} title={t('payroll.statements')}>
            <PagedList
                tabIndex={0}
                query={statements}
                renderItem={renderStatement}
                header={
                    statements.data?.length ? (
                        <AppText variant="small" tone="muted">
                            {t('payroll.rounding')}
                        </AppText>
                    ) : undefined
                }
                empty={<EmptyState icon="wallet-outline" message={t('payroll.noStatements')} />}
            />
        </Screen>
    );
};

export default Statements;
