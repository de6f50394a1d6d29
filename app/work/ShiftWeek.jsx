import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {plannedMinutes} from '@/domain/work';
import {formatRange, formatWeekday} from '@/helpers/format';
import {formatMinutes} from './formatMinutes';

/** One instructor's Monday to Sunday. `onEdit` gets a shift, or the start of a new one; without it the week is read-only. */
const ShiftWeek = ({member, shifts, onEdit}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);

    const drawShift = (shift) => {
        const Cell = onEdit ? Tap : View;
        return (
            <Cell
                key={shift.id}
                accessible
                aria-label={`${formatWeekday(shift.weekday)} ${formatRange(shift.start, shift.end)}`}
                style={styles.cell}
                {...(onEdit ? {onPress: () => onEdit(shift)} : {role: 'group'})}
            >
                <View style={styles.shift}>
                    {[shift.start, shift.end].map((time, index) => (
                        <AppText key={index} variant="caption" tone="accent" numberOfLines={1} adjustsFontSizeToFit>
                            {time}
                        </AppText>
                    ))}
                </View>
            </Cell>
        );
    };

    const drawDay = (weekday) => (
        <Column key={weekday} fills gap="tiny">
            <AppText variant="caption" tone="muted" style={styles.weekday}>
                {formatWeekday(weekday)}
            </AppText>
            {shifts.filter((shift) => shift.weekday === weekday).map(drawShift)}
            {onEdit && (
                <Tap
                    aria-label={t('work.shifts.addOn', {day: formatWeekday(weekday)})}
                    style={styles.add}
                    onPress={() => onEdit({membershipId: member.id, weekday})}
                >
                    <Icon name="add" size={18} tone="muted" />
                </Tap>
            )}
        </Column>
    );

    return (
        <Card role="group" aria-label={member.label} style={styles.card}>
            <Row style={styles.header}>
                <Column fills>
                    <AppText variant="strong">{member.label}</AppText>
                </Column>
                <AppText variant="small" tone="muted">
                    {shifts.length
                        ? t('work.shifts.perWeek', {length: formatMinutes(plannedMinutes(shifts))})
                        : t('work.shifts.none')}
                </AppText>
            </Row>
            <View style={styles.week}>{WEEKDAYS_MONDAY_FIRST.map(drawDay)}</View>
        </Card>
    );
};

ShiftWeek.propTypes = {member: PropTypes.object.isRequired, shifts: PropTypes.array.isRequired, onEdit: PropTypes.func};

const makeStyles = (colors) =>
    StyleSheet.create({
        card: {paddingHorizontal: 0, paddingBottom: SPACE.small},
        header: {paddingHorizontal: SPACE.card},
        week: {flexDirection: 'row'},
        weekday: {textAlign: 'center'},
        cell: {minHeight: SIZE.touch, paddingHorizontal: 2},
        shift: {
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.small,
            backgroundColor: colors.accentSoft,
        },
        add: {alignItems: 'center', justifyContent: 'center'},
    });

export default ShiftWeek;
