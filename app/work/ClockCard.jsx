import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import {timeOf} from '@/domain/time';
import {isForgotten} from '@/domain/work';
import {formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useNow, useToday} from '@/stores/clock';
import {clockIn, clockOut, useLatestRecords} from '@/stores/work';

const ClockCard = ({onEdit}) => {
    const {t} = useTranslation();
    const now = useNow();
    const today = useToday();
    const query = useLatestRecords({open: true, limit: 1});
    const [punch, isBusy] = useAction((open, submission) => (open ? clockOut : clockIn)(submission));

    const drawClock = ([open]) => {
        const since = open && formatInstant(open.clockIn, today);
        if (open && isForgotten(open, now))
            return (
                <Notice tone="warning" title={t('work.forgotTitle')} message={t('work.forgotNote', {since})}>
                    <Button isCompact label={t('work.enterClockOut')} onPress={() => onEdit(open)} />
                </Notice>
            );
        return (
            <Card>
                <AppText variant="small" tone={open ? 'success' : 'muted'} aria-live="polite">
                    {open ? t('work.clockedIn', {since}) : t('work.notClockedIn')}
                </AppText>
                <AppText variant="day">{timeOf(now)}</AppText>
                <Button
                    icon={open ? 'log-out-outline' : 'log-in-outline'}
                    label={t(open ? 'work.clockOut' : 'work.clockIn')}
                    isBusy={isBusy || query.isFetching}
                    onPress={() => punch(open)}
                />
            </Card>
        );
    };

    return <Loaded query={query}>{drawClock}</Loaded>;
};

ClockCard.propTypes = {onEdit: PropTypes.func.isRequired};

export default ClockCard;
