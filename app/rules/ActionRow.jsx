import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {SIZE, SPACE} from '@/constants/tokens';

/** A date or a range. Its children are what can be done to it. */
const ActionRow = ({title, note, isStruck = false, children}) => (
    <Row gap="none" style={styles.row}>
        <Column fills gap="none">
            <AppText tone={isStruck ? 'muted' : 'text'} style={isStruck && styles.struck}>
                {title}
            </AppText>
            {Boolean(note) && (
                <AppText variant="small" tone="muted">
                    {note}
                </AppText>
            )}
        </Column>
        {children}
    </Row>
);

ActionRow.propTypes = {
    title: PropTypes.string.isRequired,
    note: PropTypes.string,
    isStruck: PropTypes.bool,
    children: PropTypes.node,
};

export const ActionRows = ({children}) => <Card style={styles.card}>{children}</Card>;

ActionRows.propTypes = {children: PropTypes.node};

const styles = StyleSheet.create({
    card: {gap: 0, paddingVertical: SPACE.tiny, paddingRight: SPACE.tiny},
    row: {minHeight: SIZE.touch, paddingVertical: SPACE.tiny},
    struck: {textDecorationLine: 'line-through'},
});

export default ActionRow;
