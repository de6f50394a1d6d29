import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Stepper from '@/components/Stepper';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {createRun, exportRun, useRunOf} from '@/stores/payroll';
import LineCard from './LineCard';
import LineSheet from './LineSheet';
import RunAction from './RunAction';
import RunSummary from './RunSummary';

const Payroll = () => {
    const {t, i18n} = useTranslation();
    const today = useToday();
    const [chosenMonth, setMonth] = useState(null);
    const month = chosenMonth ?? today.slice(0, 7);
    const [editing, setEditing] = useState(null);
    const query = useRunOf(month);
    const run = query.data;
    const [calculate, isCalculating] = useAction((submission) => createRun(month, submission));
    const [download, isDownloading] = useAction(() => exportRun(run, i18n.language));

    return (
        <Screen
            isScrolling={false}
            title={t('payroll.title')}
            actions={
                run?.lines.length > 0 && (
                    <Button
                        isCompact
                        variant="plain"
                        icon="download-outline"
                        label={t('payroll.export')}
                        isBusy={isDownloading}
                        onPress={download}
                    />
                )
            }
            band={<Stepper label={formatMonth(month)} onStep={(step) => setMonth(addMonths(month, step))} />}
            footer={
                run === null ? (
                    <Button label={t('payroll.calculate')} isBusy={isCalculating} onPress={calculate} />
                ) : (
                    run && <RunAction run={run} />
                )
            }
        >
            <PagedList
                tabIndex={0}
                query={{...query, data: run === null ? [] : run?.lines}}
                header={run ? <RunSummary run={run} /> : undefined}
                renderItem={(line) => <LineCard line={line} onEdit={run.status === 'draft' ? setEditing : undefined} />}
                empty={<EmptyState icon="wallet-outline" message={t(run ? 'payroll.noLines' : 'payroll.noRun')} />}
            />
            {editing && <LineSheet line={editing} onClose={() => setEditing(null)} />}
        </Screen>
    );
};

export default Payroll;
