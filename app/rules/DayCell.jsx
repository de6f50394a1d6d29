import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tap from '@/components/Tap';
import {RADIUS, SIZE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {holidayOn} from '@/domain/holidays';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';

/** A calendar's day, with a dot on a holiday. A `mark`, `{label, icon, tone}`, is drawn as an icon and spoken as a word. */
const DayCell = ({date, mark, isChosen, onPress}) => {
    const colors = useColors();
    const isToday = date === useToday();
    const holiday = holidayOn(date, useTranslation().i18n.language);
    const tone = isChosen ? 'onAccent' : (mark?.tone ?? (onPress ? 'text' : 'muted'));
    const ground = isChosen ? colors.accent : mark && (colors[`${mark.tone}Soft`] ?? colors.well);
    const Box = onPress ? Tap : View;
    const access = onPress
        ? {onPress: () => onPress(), ...(isChosen !== undefined && {role: 'checkbox', 'aria-checked': isChosen})}
        : {accessible: true, role: 'img'};

    return (
        <Box
            {...access}
            aria-label={[formatDate(date), holiday, mark?.label].filter(Boolean).join(': ')}
            style={[styles.cell, {backgroundColor: ground, borderColor: isToday ? colors.accent : 'transparent'}]}
        >
            <AppText variant={isToday || onPress ? 'label' : 'small'} tone={tone} maxFontSizeMultiplier={1.4}>
                {Number(date.slice(8))}
            </AppText>
            {mark && <Icon name={mark.icon} size={16} tone={tone} />}
            {Boolean(holiday) && <View style={[styles.holiday, {backgroundColor: colors[tone]}]} />}
        </Box>
    );
};

DayCell.propTypes = {
    date: PropTypes.string.isRequired,
    mark: PropTypes.object,
    isChosen: PropTypes.bool,
    onPress: PropTypes.func,
};

const styles = StyleSheet.create({
    cell: {
        flexGrow: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 0,
        minHeight: SIZE.touch,
        margin: 1,
        borderWidth: 2,
        borderRadius: RADIUS.input,
    },
    holiday: {position: 'absolute', top: 4, right: 4, width: 5, height: 5, borderRadius: RADIUS.pill},
});

export default DayCell;
