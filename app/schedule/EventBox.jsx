import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tap from '@/components/Tap';
import {SPACE} from '@/constants/tokens';
import {timeOf} from '@/domain/time';
import {splitTitle} from '@/domain/timetable';
import {FINE_PRINT, formatFacts, formatSpan, formatTimes, LOOKS} from './describe';
import {useInstructors} from './useInstructors';

const ROOMY_WIDTH = 68;
const WIDE_WIDTH = 90;

/**
 * An event on the timetable, with as much as a box of that `width` holds, in its instructor's colour. The end of its
 * title is never cut. `showsStart` is for a box whose place does not tell its time.
 */
const EventBox = ({slot, width, titleLines = 3, showsStart = false, style, onPress}) => {
    const {t} = useTranslation();
    const {nameOf, colorOfSlot, isUnstaffed} = useInstructors();
    const {event, isClosed} = slot;
    const facts = formatFacts(event, nameOf);
    const {fill, ink} = colorOfSlot(slot);
    const isRoomy = width >= ROOMY_WIDTH;
    const time = width >= WIDE_WIDTH ? formatTimes(event) : timeOf(event.start);
    const label = [
        event.title,
        t(`schedule.types.${event.type}`),
        formatSpan(event),
        facts,
        isClosed && t('schedule.closedDay'),
    ];

    const drawText = (text, lines, look) =>
        Boolean(text) && (
            <AppText variant="caption" numberOfLines={lines} style={[styles.text, !isRoomy && FINE_PRINT, look]}>
                {text}
            </AppText>
        );
    const [name, ending] = splitTitle(event.title);

    return (
        <Tap aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={[styles.place, style]}>
            <View style={[styles.box, isRoomy && styles.roomy, {borderColor: ink, backgroundColor: fill}]}>
                <View style={styles.words}>
                    {isUnstaffed(slot) && <Icon name="alert-circle" size={14} tone="warning" />}
                    {drawText(name, titleLines, isClosed && styles.off)}
                    {drawText(ending, titleLines, isClosed && styles.off)}
                    {event.type !== 'class' && <Icon name={LOOKS[event.type].icon} size={12} />}
                </View>
                <View style={[styles.words, styles.facts]}>
                    {drawText((isRoomy || showsStart) && time, 1, [styles.fact, {color: ink}])}
                    {drawText(isRoomy && facts, 2, [styles.fact, {color: ink}])}
                </View>
            </View>
        </Tap>
    );
};

EventBox.propTypes = {
    slot: PropTypes.object.isRequired,
    width: PropTypes.number.isRequired,
    titleLines: PropTypes.number,
    showsStart: PropTypes.bool,
    style: PropTypes.any,
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    place: {minWidth: 0, padding: 1},
    box: {
        flexGrow: 1,
        flexShrink: 1,
        overflow: 'hidden',
        paddingVertical: 2,
        paddingLeft: 2,
        borderLeftWidth: 2,
        borderRadius: SPACE.tiny,
    },
    roomy: {paddingLeft: SPACE.tiny, borderLeftWidth: 3},
    words: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3},
    text: {maxWidth: '100%'},
    facts: {columnGap: SPACE.small},
    fact: {fontWeight: '400'},
    off: {textDecorationLine: 'line-through'},
});

export default EventBox;
