import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import TimedRow from '@/components/TimedRow';
import {dateOf, timeOf, weekdayOf} from '@/domain/time';
import {isForgotten} from '@/domain/work';
import {formatDate, formatRange, formatWeekday} from '@/helpers/format';
import {useNow} from '@/stores/clock';
import {formatMinutes} from './formatMinutes';
import MemberName from './MemberName';
import {useWorkRole} from './useWorkRole';

const STATES = {
    paid: {tone: 'muted', icon: 'lock-closed-outline'},
    approved: {tone: 'success', icon: 'checkmark-circle-outline'},
    waiting: {tone: 'warning', icon: 'hourglass-outline'},
    working: {tone: 'accent', icon: 'play-circle-outline'},
    forgotten: {tone: 'error', icon: 'alert-circle-outline'},
};

const stateOf = (record, now) => {
    if (record.paid) return 'paid';
    if (record.approved) return 'approved';
    if (record.clockOut) return 'waiting';
    return isForgotten(record, now) ? 'forgotten' : 'working';
};

/** `trailing` goes beside the card. A record in the `usualState` of its list is not marked. */
const RecordRow = ({record, isNamed = false, usualState, trailing, onEdit}) => {
    const {t} = useTranslation();
    const {mayEdit} = useWorkRole();
    const now = useNow();
    const state = stateOf(record, now);
    const isMarked = state !== usualState;
    const {date, clockIn, clockOut, breakMinutes, minutes} = record;
    const [year, weekday] = [date.slice(0, 4), formatWeekday(weekdayOf(date))];
    const end =
        clockOut && (dateOf(clockOut) === date ? timeOf(clockOut) : t('work.nextDay', {time: timeOf(clockOut)}));

    return (
        <TimedRow
            time={formatDate(date, 'shortDate')}
            note={dateOf(now).startsWith(year) ? weekday : t('work.inYear', {weekday, year})}
        >
            <Row gap="tiny">
                <Column fills>
                    <Card
                        stripe={isMarked && !record.approved ? STATES[state].tone : 'quiet'}
                        onPress={mayEdit(record) ? () => onEdit(record) : undefined}
                    >
                        <Column gap="none">
                            {isNamed && <MemberName id={record.membershipId} />}
                            <AppText variant={isNamed ? 'body' : 'strong'}>{formatRange(timeOf(clockIn), end)}</AppText>
                        </Column>
                        <Row wraps isSpread>
                            {Boolean(clockOut) && (
                                <AppText variant="small" tone="muted">
                                    {formatMinutes(minutes)}
                                    {breakMinutes > 0 &&
                                        ` · ${t('work.breakOf', {length: formatMinutes(breakMinutes)})}`}
                                </AppText>
                            )}
                            {isMarked && <Badge {...STATES[state]} label={t(`work.states.${state}`)} />}
                        </Row>
                    </Card>
                </Column>
                {trailing}
            </Row>
        </TimedRow>
    );
};

RecordRow.propTypes = {
    record: PropTypes.object.isRequired,
    isNamed: PropTypes.bool,
    usualState: PropTypes.oneOf(Object.keys(STATES)),
    trailing: PropTypes.node,
    onEdit: PropTypes.func.isRequired,
};

export default RecordRow;
