import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tap from '@/components/Tap';
import {SPACE, TYPE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {timeOf} from '@/domain/time';
import {useNames} from '@/stores/members';
import {formatFacts, formatSpan, LOOKS} from './describe';

const PADDING = 2;
const MOST_TITLE_LINES = 2;

/** An event on the timetable. It shows as many whole lines as its height holds. */
const EventBox = ({event, place, scale, onOpen}) => {
    const {t} = useTranslation();
    const colors = useColors();
    const facts = formatFacts(event, useNames());
    const {tone, icon} = LOOKS[event.type];
    const lines = Math.floor((place.height - 3 * PADDING) / (TYPE.caption.lineHeight * scale));
    const factLines = lines - MOST_TITLE_LINES - 1;

    return (
        <Tap
            aria-label={[event.title, t(`schedule.types.${event.type}`), formatSpan(event), facts]
                .filter(Boolean)
                .join(', ')}
            onPress={() => onOpen(event.id)}
            style={[styles.place, place]}
        >
            <View
                style={[styles.box, {borderColor: colors[tone], backgroundColor: colors[`${tone}Soft`] ?? colors.well}]}
            >
                <AppText variant="caption" numberOfLines={MOST_TITLE_LINES}>
                    {event.title}
                </AppText>
                {factLines >= 0 && (
                    <AppText variant="caption" tone={tone} numberOfLines={1}>
                        {timeOf(event.start)} {event.type !== 'class' && <Icon name={icon} size={12} tone={tone} />}
                    </AppText>
                )}
                {factLines > 0 && (
                    <AppText variant="caption" numberOfLines={factLines} style={styles.facts}>
                        {facts}
                    </AppText>
                )}
            </View>
        </Tap>
    );
};

EventBox.propTypes = {
    event: PropTypes.object.isRequired,
    place: PropTypes.object.isRequired,
    scale: PropTypes.number.isRequired,
    onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    place: {position: 'absolute', padding: 1},
    box: {
        flex: 1,
        overflow: 'hidden',
        padding: PADDING,
        paddingLeft: SPACE.tiny,
        borderLeftWidth: 3,
        borderRadius: SPACE.tiny,
    },
    facts: {fontWeight: TYPE.small.fontWeight},
});

export default EventBox;
