import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Tap from './Tap';
import Toggle from './Toggle';

/** An outlined row that opens something with `onPress`, or is a switch with `value` and `onChange`. */
const SettingRow = ({icon, label, note, tone = 'text', value, onChange, onPress}) => {
    const styles = useStyles(makeStyles);
    const Box = onChange ? View : Tap;
    return (
        <Box style={styles.row} {...(!onChange && {'aria-label': label, onPress})}>
            {icon && <Icon name={icon} tone={tone === 'text' ? 'accent' : tone} />}
            <Column fills gap="none">
                <AppText tone={tone}>{label}</AppText>
                {Boolean(note) && (
                    <AppText variant="small" tone="muted">
                        {note}
                    </AppText>
                )}
            </Column>
            {onChange ? (
                <Toggle label={label} value={value} onChange={onChange} />
            ) : (
                <Icon name="chevron-forward" size={18} tone="muted" />
            )}
        </Box>
    );
};

SettingRow.propTypes = {
    icon: PropTypes.string,
    label: PropTypes.string.isRequired,
    note: PropTypes.string,
    tone: PropTypes.string,
    value: PropTypes.bool,
    onChange: PropTypes.func,
    onPress: PropTypes.func,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.gap,
            minHeight: SIZE.button,
            paddingHorizontal: SPACE.card,
            paddingVertical: SPACE.small,
            borderRadius: RADIUS.input,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
    });

export default SettingRow;
