import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {useStatements} from '@/stores/payroll';
import Statement from './Statement';

const renderStatement = (line) => <Statement line={line} />;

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
