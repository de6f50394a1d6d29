import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {SIZE, SPACE} from '@/constants/tokens';

/** A date or a range. Its children are what can be done to it. */
const ActionRow = ({title, note, isStruck = false, children}) => (
    <Column gap="none">
        <Row gap="none" style={styles.row}>
            <AppText tone={isStruck ? 'muted' : 'text'} style={[styles.title, isStruck && styles.struck]}>
                {title}
            </AppText>
            {children}
        </Row>
        <AppText variant="small" tone="muted" style={styles.note}>
            {note}
        </AppText>
    </Column>
);

ActionRow.propTypes = {
    title: PropTypes.string.isRequired,
    note: PropTypes.string.isRequired,
    isStruck: PropTypes.bool,
    children: PropTypes.node,
};

export const ActionRows = ({children}) => <Card style={styles.card}>{children}</Card>;

ActionRows.propTypes = {children: PropTypes.node};

const styles = StyleSheet.create({
    card: {gap: 0, paddingVertical: SPACE.tiny, paddingRight: SPACE.tiny},
    row: {minHeight: SIZE.touch, zIndex: 1},
    title: {flex: 1, paddingVertical: SPACE.small},
    // Close under the title, whose line is as high as its buttons.
    note: {marginTop: -SPACE.small, paddingBottom: SPACE.small, paddingRight: SPACE.gap},
    struck: {textDecorationLine: 'line-through'},
});

export default ActionRow;
