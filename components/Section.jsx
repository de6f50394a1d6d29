import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {SIZE, TYPE} from '@/constants/tokens';
import AppText from './AppText';
import Badge from './Badge';
import Column from './Column';
import Row from './Row';

const Section = ({title, count, tone = 'text', gap = 'gap', action, children}) => (
    <Column role="region" aria-label={title} gap={gap} dataSet={{stack: gap}}>
        <Row isSpread wraps>
            <Row style={styles.title}>
                <AppText role="heading" aria-level={2} variant="heading" tone={tone} style={styles.title}>
                    {title}
                </AppText>
                {count > 0 && <Badge label={String(count)} tone={tone === 'text' ? 'accent' : tone} />}
            </Row>
            {action && <View style={styles.action}>{action}</View>}
        </Row>
        {children}
    </Column>
);

Section.propTypes = {
    title: PropTypes.string.isRequired,
    count: PropTypes.number,
    tone: PropTypes.string,
    gap: PropTypes.oneOf(['small', 'gap']),
    action: PropTypes.node,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    title: {flexShrink: 1},
    // A button's touch target reaches into the gaps, so the heading's row stays one line high.
    action: {marginVertical: (TYPE.heading.lineHeight - SIZE.touch) / 2},
});

export default Section;
