import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import TimedRow from '@/components/TimedRow';
import {timeOf} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useNow, useToday} from '@/stores/clock';
import {fixReminders, useReminders, useSlots} from '@/stores/reminders';
import SomeOf from '../home/SomeOf';

const TONES = {on: 'success', inexact: 'warning', off: 'warning', failed: 'error', unavailable: 'muted'};

/** Whether this device rings for recurring tasks, and when they come next. */
const Reminders = () => {
    const {t} = useTranslation();
    const now = useNow();
    const today = useToday();
    const state = useReminders((reminders) => reminders.state);
    const [fix, isFixing] = useAction(fixReminders);

    const drawSlots = (slots) => {
        const coming = slots.filter(({at}) => Date.parse(at) > now);
        if (!coming.length) return <EmptyState icon="repeat" message={t('reminders.none')} />;
        return (
            <SomeOf first={10} items={coming}>
                {({ruleId, title, date, at}) => (
                    <TimedRow key={ruleId + date} time={timeOf(at)} note={formatDay(date, today, 'shortDate')}>
                        <Card stripe="accent">
                            <AppText variant="strong">{title}</AppText>
                        </Card>
                    </TimedRow>
                )}
            </SomeOf>
        );
    };

    return (
        <Screen title={t('reminders.title')}>
            {state && (
                <Notice tone={TONES[state]} message={t(`reminders.states.${state}`)}>
                    {state !== 'on' && state !== 'unavailable' && (
                        <Button isCompact label={t(`reminders.fixes.${state}`)} isBusy={isFixing} onPress={fix} />
                    )}
                </Notice>
            )}
            <Section title={t('reminders.coming')}>
                <Loaded query={useSlots()}>{drawSlots}</Loaded>
            </Section>
        </Screen>
    );
};

export default Reminders;
