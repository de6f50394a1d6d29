import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {optionsShape} from '@/helpers/shapes';
import AppText from './AppText';
import Labelled from './Labelled';
import Tap from './Tap';

const Segmented = ({label, isLabelHidden = false, error, options, value, onChange}) => {
    const styles = useStyles(makeStyles);
    return (
        <Labelled label={isLabelHidden ? undefined : label} error={error}>
            <View role="radiogroup" aria-label={label} style={styles.track}>
                {options.map((option) => {
                    const isOn = option.value === value;
                    return (
                        <Tap
                            key={String(option.value)}
                            role="radio"
                            aria-label={option.label}
                            aria-checked={isOn}
                            onPress={() => onChange(option.value)}
                            style={[styles.segment, isOn && styles.on]}
                        >
                            <AppText
                                variant={isOn ? 'label' : 'small'}
                                tone={isOn ? 'onAccent' : 'text'}
                                style={styles.label}
                            >
                                {option.label}
                            </AppText>
                        </Tap>
                    );
                })}
            </View>
        </Labelled>
    );
};

Segmented.propTypes = {
    label: PropTypes.string.isRequired,
    isLabelHidden: PropTypes.bool,
    error: PropTypes.string,
    options: optionsShape.isRequired,
    value: PropTypes.any,
    onChange: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        track: {flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.well},
        segment: {
            flexGrow: 1,
            flexShrink: 1,
            justifyContent: 'center',
            paddingHorizontal: SPACE.gap,
            borderRadius: RADIUS.pill,
        },
        on: {backgroundColor: colors.accent},
        label: {textAlign: 'center'},
    });

export default Segmented;
