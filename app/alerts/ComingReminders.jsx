import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import TimedRow from '@/components/TimedRow';
import {NIGHT} from '@/domain/alerts';
import {dateOf, timeOf} from '@/domain/time';
import {formatDate, formatRange} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {describeReminder, usePlannedReminders} from '@/stores/reminders';
import SomeOf from '../home/SomeOf';

const ComingReminders = () => {
    const {t} = useTranslation();
    const today = useToday();

    const drawReminder = (reminder) => {
        const {title, body} = describeReminder(reminder, today);
        return (
            <TimedRow key={reminder.id} time={timeOf(reminder.at)} note={formatDate(dateOf(reminder.at), 'shortDate')}>
                <Card stripe="quiet">
                    <AppText variant="strong">{title}</AppText>
                    <AppText variant="small" tone="muted">
                        {body}
                    </AppText>
                </Card>
            </TimedRow>
        );
    };

    return (
        <Section title={t('reminders.coming')}>
            <AppText variant="small" tone="muted">
                {t('reminders.comingNote', {night: formatRange(NIGHT.from, NIGHT.to)})}
            </AppText>
            <Loaded query={usePlannedReminders()}>
                {(reminders) =>
                    reminders.length ? (
                        <SomeOf first={10} items={reminders}>
                            {drawReminder}
                        </SomeOf>
                    ) : (
                        <EmptyState icon="alarm-outline" message={t('reminders.none')} />
                    )
                }
            </Loaded>
        </Section>
    );
};

export default ComingReminders;
