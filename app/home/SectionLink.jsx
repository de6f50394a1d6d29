import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tap from '@/components/Tap';

/** Beside a section's heading: the way to all of it. */
const SectionLink = ({label, onPress}) => (
    <Tap aria-label={label} onPress={onPress} style={styles.link}>
        <AppText variant="label" tone="accent">
            {label}
        </AppText>
        <Icon name="chevron-forward" size={16} tone="accent" />
    </Tap>
);

SectionLink.propTypes = {label: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired};

const styles = StyleSheet.create({link: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'}});

export default SectionLink;
