import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {useInstructors} from './useInstructors';

/** Those who have `events`, each in their colour, so that it is the timetable's key too. `value` is a user id or null. */
const InstructorFilter = ({events, value, onChange}) => {
    const {t} = useTranslation();
    const colors = useColors();
    const {nameOf, colorOf} = useInstructors();
    const people = [...new Set([value, ...events.flatMap(({instructorIds}) => instructorIds)])]
        .filter((userId) => userId && nameOf(userId))
        .map((userId) => ({userId, name: nameOf(userId), ...colorOf(userId)}))
        .sort((a, b) => a.name.localeCompare(b.name));
    if (!value && people.length < 2) return null;

    const drawChoice = ({userId, name, fill, ink}) => {
        const isOn = userId === value;
        return (
            <Tap
                key={String(userId)}
                role="radio"
                aria-label={name}
                aria-checked={isOn}
                onPress={() => onChange(userId)}
                style={styles.target}
            >
                <View style={[styles.pill, {backgroundColor: isOn ? ink : fill}]}>
                    <AppText variant="label" numberOfLines={1} style={{color: isOn ? fill : ink}}>
                        {name}
                    </AppText>
                </View>
            </Tap>
        );
    };

    return (
        <Row wraps gap="none" role="radiogroup" aria-label={t('schedule.filter')}>
            {[{userId: null, name: t('schedule.everyone'), fill: colors.well, ink: colors.text}, ...people].map(
                drawChoice,
            )}
        </Row>
    );
};

InstructorFilter.propTypes = {
    events: PropTypes.array.isRequired,
    value: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    target: {justifyContent: 'center', maxWidth: '100%', paddingRight: SPACE.tiny},
    pill: {paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.pill},
});

export default InstructorFilter;
