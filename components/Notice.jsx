import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';

const ICONS = {error: 'alert-circle', warning: 'warning', success: 'checkmark-circle'};

/** A tinted note in the page. Its children are its actions. */
const Notice = ({title, message, tone = 'muted', icon = ICONS[tone] ?? 'information-circle-outline', children}) => {
    const colors = useColors();
    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}
            style={[styles.notice, {backgroundColor: colors[`${tone}Soft`] ?? colors.well}]}
        >
            <Icon name={icon} size={20} tone={tone} />
            <Column fills gap="tiny">
                {Boolean(title) && (
                    <AppText variant="label" tone={tone}>
                        {title}
                    </AppText>
                )}
                {Boolean(message) && <AppText variant="small">{message}</AppText>}
                {children}
            </Column>
        </View>
    );
};

Notice.propTypes = {
    title: PropTypes.string,
    message: PropTypes.string,
    tone: PropTypes.string,
    icon: PropTypes.string,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', gap: SPACE.small, padding: SPACE.gap, borderRadius: RADIUS.card},
});

export default Notice;
