import {useNavigation} from '@react-navigation/native';
import {memo, useDeferredValue, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Checkbox from '@/components/Checkbox';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Section from '@/components/Section';
import Segmented from '@/components/Segmented';
import Stepper from '@/components/Stepper';
import {SIZE} from '@/constants/tokens';
import {addDays, mondayOf} from '@/domain/time';
import {formatDate, formatRange} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {showInSchedule, useScheduleView, useShown, useWeek} from '@/stores/schedule';
import {useIsDirector} from '@/stores/session';
import DayBadges from './DayBadges';
import DayStrip from './DayStrip';
import InstructorFilter from './InstructorFilter';
import ScheduleBody from './ScheduleBody';
import {useDays} from './useDays';

const countOthers = (days) => new Set(days.flatMap(({others}) => others.map(({event}) => event.id))).size;

/** The schedule at the bottom of Home. */
const ScheduleBlock = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isDirector = useIsDirector();
    const today = useToday();
    const {date: chosenDate, userId} = useShown();
    const date = chosenDate ?? today;
    const monday = mondayOf(date);
    const [{span, layout, showsAll}, changeView] = useScheduleView();
    const query = useWeek(monday);
    useEffect(() => () => showInSchedule({date: null, userId: null}), []);

    // The to-dos above are drawn first, however many events there are.
    const events = useDeferredValue(query.data !== undefined, false) ? query.data : undefined;
    const week = useDays(events, monday, {showsAll, userId});
    const days = useMemo(() => week.filter((day) => span === 'week' || day.date === date), [week, span, date]);
    const others = countOthers(days);
    // One day's list is short, and names its instructors.
    const offersFilter = isDirector && (span === 'week' || layout === 'timetable' || userId !== null);

    const choose = (day) => showInSchedule({date: day === today ? null : day});
    const optionsOf = (...values) => values.map((value) => ({value, label: t(`schedule.${value}`)}));
    const handleOpenDay = (day) => {
        choose(day);
        changeView({span: 'day'});
    };

    const actions = (
        <Row>
            {(span === 'day' ? date !== today : monday !== mondayOf(today)) && (
                <Button variant="plain" isCompact label={t('common.today')} onPress={() => choose(today)} />
            )}
            {isDirector && (
                <IconButton
                    icon="add-circle-outline"
                    tone="accent"
                    label={t('schedule.new')}
                    onPress={() => navigation.navigate('ScheduleEditor')}
                />
            )}
        </Row>
    );

    return (
        <Section title={t(isDirector ? 'schedule.title' : 'schedule.mine')} action={actions}>
            <Row wraps>
                <Column style={styles.toggle}>
                    <Segmented
                        isLabelHidden
                        label={t('schedule.span')}
                        options={optionsOf('day', 'week')}
                        value={span}
                        onChange={(value) => changeView({span: value})}
                    />
                </Column>
                <Column style={styles.toggle}>
                    <Segmented
                        isLabelHidden
                        label={t('schedule.layout')}
                        options={optionsOf('list', 'timetable')}
                        value={layout}
                        onChange={(value) => changeView({layout: value})}
                    />
                </Column>
            </Row>
            <Stepper
                label={formatRange(formatDate(monday, 'shortDate'), formatDate(addDays(monday, 6), 'shortDate'))}
                onStep={(step) => choose(addDays(date, 7 * step))}
            />
            {span === 'day' && (
                <Column>
                    <DayStrip days={week} value={date} style={styles.strip} onChange={choose} />
                </Column>
            )}
            <Checkbox
                label={t('schedule.showAll')}
                value={showsAll}
                trailing={
                    !showsAll && others > 0 && <Badge tone="warning" label={t('schedule.hidden', {count: others})} />
                }
                onChange={(value) => changeView({showsAll: value})}
            />
            {offersFilter && (
                <InstructorFilter
                    events={events?.filter(({type}) => showsAll || type === 'class') ?? []}
                    value={userId}
                    onChange={(value) => showInSchedule({userId: value})}
                />
            )}
            <Column style={styles.body}>
                {span === 'day' && <DayBadges day={days[0]} />}
                <Loaded query={{...query, data: events}}>
                    {() => (
                        <ScheduleBody
                            key={`${span} ${date}`}
                            days={days}
                            layout={layout}
                            showsAll={showsAll}
                            onOpenDay={handleOpenDay}
                            onShowList={() => changeView({layout: 'list'})}
                        />
                    )}
                </Loaded>
            </Column>
        </Section>
    );
};

const styles = StyleSheet.create({
    toggle: {flexGrow: 1},
    // Seven thumb-wide pills need the gutters too on a 320-wide phone.
    strip: {alignSelf: 'center', width: '100%', minWidth: 7 * SIZE.touch},
    // The block ends the page, so a quiet day would otherwise pull the controls from under the thumb.
    body: {minHeight: 280},
});

export default memo(ScheduleBlock);
