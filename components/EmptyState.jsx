import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const EmptyState = ({icon, message, actionLabel, onAction}) => {
    const styles = useStyles(makeStyles);
    return (
        <View style={styles.box}>
            <Icon name={icon} size={32} tone="muted" />
            <AppText tone="muted" style={styles.message}>
                {message}
            </AppText>
            {onAction && <Button isCompact variant="secondary" label={actionLabel} onPress={onAction} />}
        </View>
    );
};

EmptyState.propTypes = {
    icon: PropTypes.string.isRequired,
    message: PropTypes.string.isRequired,
    actionLabel: PropTypes.string,
    onAction: PropTypes.func,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        box: {
            alignItems: 'center',
            gap: SPACE.small,
            padding: SPACE.gutter,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
        },
        message: {textAlign: 'center'},
    });

export default EmptyState;
