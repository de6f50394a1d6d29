import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Badge from './Badge';
import Column from './Column';
import Row from './Row';

const Section = ({title, count, tone = 'text', action, children}) => (
    <Column role="region" aria-label={title} dataSet={{stack: ''}}>
        <Row isSpread wraps>
            <Row style={styles.title}>
                <AppText role="heading" aria-level={2} variant="heading" tone={tone} style={styles.title}>
                    {title}
                </AppText>
                {count > 0 && <Badge label={String(count)} tone={tone === 'text' ? 'accent' : tone} />}
            </Row>
            {action}
        </Row>
        {children}
    </Column>
);

Section.propTypes = {
    title: PropTypes.string.isRequired,
    count: PropTypes.number,
    tone: PropTypes.string,
    action: PropTypes.node,
    children: PropTypes.node,
};

const styles = StyleSheet.create({title: {flexShrink: 1}});

export default Section;
