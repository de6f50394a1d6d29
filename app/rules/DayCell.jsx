import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tap from '@/components/Tap';
import {RADIUS, SIZE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {formatDate} from '@/helpers/format';

/** A day of a calendar. A `mark`, `{label, icon, tone}`, is drawn as an icon on a tint and spoken as a word. */
const DayCell = ({date, mark, isToday = false, isChosen, onPress}) => {
    const colors = useColors();
    const tone = isChosen ? 'onAccent' : (mark?.tone ?? (onPress ? 'text' : 'muted'));
    const ground = isChosen ? colors.accent : mark && (colors[`${mark.tone}Soft`] ?? colors.well);
    const Box = onPress ? Tap : View;
    const access = onPress
        ? {onPress: () => onPress(), ...(isChosen !== undefined && {role: 'checkbox', 'aria-checked': isChosen})}
        : {accessible: true, role: 'img'};

    return (
        <Box
            {...access}
            aria-label={[formatDate(date), mark?.label].filter(Boolean).join(': ')}
            style={[styles.cell, {backgroundColor: ground, borderColor: isToday ? colors.accent : 'transparent'}]}
        >
            <AppText variant={isToday || onPress ? 'label' : 'small'} tone={tone} maxFontSizeMultiplier={1.4}>
                {Number(date.slice(8))}
            </AppText>
            {mark && <Icon name={mark.icon} size={16} tone={tone} />}
        </Box>
    );
};

DayCell.propTypes = {
    date: PropTypes.string.isRequired,
    mark: PropTypes.object,
    isToday: PropTypes.bool,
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
});

export default DayCell;
