import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import Column from '@/components/Column';
import {SPACE} from '@/constants/tokens';
import {useIsWide} from '@/helpers/useIsWide';

/** Two groups of sections: side by side in a wide window, and otherwise one below the other. */
const Halves = ({first, second}) => {
    const isWide = useIsWide();
    return (
        <Column gap="gutter" style={isWide && styles.beside}>
            {[first, second].filter(Boolean).map((half, place) => (
                <Column key={place} gap="gutter" fills={isWide}>
                    {half}
                </Column>
            ))}
        </Column>
    );
};

Halves.propTypes = {first: PropTypes.node.isRequired, second: PropTypes.node};

const styles = StyleSheet.create({beside: {flexDirection: 'row', gap: 2 * SPACE.gutter}});

export default Halves;
