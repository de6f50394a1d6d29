import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import FormField from '@/components/FormField';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SubmitButton from '@/components/SubmitButton';
import {countDays} from '@/domain/dateRanges';
import {closureInput} from '@/domain/inputs/rules';
import {formatDay} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useAppForm} from '@/helpers/useAppForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {useToday} from '@/stores/clock';
import {confirm, showBanner} from '@/stores/feedback';
import {closeDays, reopenDay, reopenDays, useClosures, useRuleGroups} from '@/stores/rules';
import ActionRow, {ActionRows} from './ActionRow';
import ComingHolidays from './ComingHolidays';
import {describeRange} from './describe';
import RangeCalendar from './RangeCalendar';
import UndoButton from './UndoButton';
import UnsentToday from './UnsentToday';

const Closures = () => {
    const {t} = useTranslation();
    const today = useToday();
    const query = useClosures();
    const unsent = useRuleGroups().data?.filter((group) => group.canSendToday);
    const form = useAppForm({
        defaults: {range: null},
        schema: closureInput,
        toInput: (values) => values.range,
        fieldOf: () => 'range',
        onSubmit: closeDays,
        onDone(closure) {
            form.reset();
            showBanner({title: t('closures.saved'), message: describeRange(closure, today)});
        },
    });
    useLeaveGuard(form);
    const range = useWatch({control: form.control, name: 'range'});

    const [reopenOne] = useAction(async (closure, date, submission) => {
        await reopenDay(closure.id, date, submission);
        showBanner({title: t('closures.undone'), message: formatDay(date, today)});
    });
    const handleClosedDay = async (closure, date) => {
        const question = {
            title: t('closures.reopenTitle'),
            message: formatDay(date, today),
            label: t('closures.reopen'),
        };
        if (await confirm({...question, variant: 'primary'})) await reopenOne(closure, date);
    };

    const footer = range ? (
        <>
            <AppText variant="strong" aria-live="polite">
                {describeRange(range, today)}
            </AppText>
            {range.from === today && (
                <AppText variant="small" tone="muted">
                    {t('closures.todayNote')}
                </AppText>
            )}
            <SubmitButton form={form} label={t('closures.save', {count: countDays(range)})} />
        </>
    ) : (
        unsent?.length > 0 && <UnsentToday groups={unsent} />
    );

    const drawClosure = (closure) => {
        const what = describeRange(closure, today);
        const undo = async (submission) => {
            await reopenDays(closure.id, submission);
            showBanner({title: t('closures.undone'), message: what});
        };
        return (
            <ActionRow key={closure.id} title={what} note={t('closures.days', {count: countDays(closure)})}>
                <UndoButton what={what} action={undo} />
            </ActionRow>
        );
    };

    const drawComing = (closures) => {
        const coming = closures.filter(({to}) => to >= today);
        if (!coming.length) return <EmptyState icon="calendar-clear-outline" message={t('closures.none')} />;
        return <ActionRows>{coming.map(drawClosure)}</ActionRows>;
    };

    return (
        <Screen title={t('closures.title')} footer={footer}>
            <AppText tone="muted">{t('closures.note')}</AppText>
            <FormField
                form={form}
                name="range"
                as={RangeCalendar}
                firstDate={today}
                hint={t('closures.pick')}
                onClosedDay={handleClosedDay}
            />
            <Section title={t('closures.coming')}>
                <Loaded query={query}>{drawComing}</Loaded>
            </Section>
            {query.data && <ComingHolidays closures={query.data} />}
        </Screen>
    );
};

export default Closures;
