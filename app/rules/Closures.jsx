import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import FormField from '@/components/FormField';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SubmitButton from '@/components/SubmitButton';
import {closureInput} from '@/domain/inputs/rules';
import {useAppForm} from '@/helpers/useAppForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {closeDays, useClosures} from '@/stores/rules';
import ClosureRow, {countDays, describeClosure} from './ClosureRow';
import RangeCalendar from './RangeCalendar';

const Closures = () => {
    const {t} = useTranslation();
    const today = useToday();
    const query = useClosures();
    const form = useAppForm({
        defaults: {range: null},
        schema: closureInput,
        toInput: (values) => values.range,
        fieldOf: () => 'range',
        onSubmit: closeDays,
        onDone(closure) {
            form.reset();
            showBanner({title: t('closures.saved'), message: describeClosure(t, closure, today)});
        },
    });
    useLeaveGuard(form);
    const range = useWatch({control: form.control, name: 'range'});

    const footer = range && (
        <>
            <AppText variant="strong" aria-live="polite">
                {describeClosure(t, range, today)}
            </AppText>
            {range.from === today && (
                <AppText variant="small" tone="muted">
                    {t('closures.todayNote')}
                </AppText>
            )}
            <SubmitButton form={form} label={t('closures.save', {count: countDays(range)})} />
        </>
    );

    const drawComing = (closures) => {
        const coming = closures.filter(({to}) => to >= today);
        if (!coming.length) return <EmptyState icon="calendar-clear-outline" message={t('closures.none')} />;
        return coming.map((closure) => <ClosureRow key={closure.id} closure={closure} />);
    };

    return (
        <Screen title={t('closures.title')} footer={footer}>
            <AppText tone="muted">{t('closures.note')}</AppText>
            <FormField form={form} name="range" as={RangeCalendar} closures={query.data ?? []} />
            <Section title={t('closures.coming')}>
                <Loaded query={query}>{drawComing}</Loaded>
            </Section>
        </Screen>
    );
};

export default Closures;
