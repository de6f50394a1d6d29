import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Column from '@/components/Column';
import FieldPair from '@/components/FieldPair';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';

/** The original and the suggestion side by side, with the engine that made it. */
const SuggestionSheet = ({suggestion: {original, text, engine, fallback}, onAccept, onDiscard}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);

    const drawSide = (side, content) => (
        <Column
            fills
            gap="small"
            role="group"
            tabIndex={0}
            aria-label={t(`polish.${side}`)}
            style={[styles.side, styles[side]]}
        >
            <AppText variant="label" tone={side === 'original' ? 'muted' : 'success'}>
                {t(`polish.${side}`)}
            </AppText>
            <AppText selectable variant="small">
                {content}
            </AppText>
        </Column>
    );

    const footer = (
        <FieldPair leastWidth={120}>
            <Button variant="secondary" label={t('common.discard')} onPress={onDiscard} />
            <Button label={t('polish.accept')} onPress={onAccept} />
        </FieldPair>
    );

    return (
        <Sheet title={t('polish.action')} footer={footer} onClose={onDiscard}>
            <Column gap="tiny">
                <Row>
                    <Badge tone="accent" label={t(`polish.engines.${engine}`)} />
                </Row>
                <AppText variant="small" tone="muted">
                    {t(`polish.engineNotes.${engine}`)}
                </AppText>
            </Column>
            {Boolean(fallback) && <Notice tone="warning" message={t(`polish.fallbacks.${fallback}`)} />}
            {text === original.trim() && <Notice message={t('polish.unchanged')} />}
            <Row style={styles.sides}>
                {drawSide('original', original)}
                {drawSide('suggestion', text)}
            </Row>
        </Sheet>
    );
};

SuggestionSheet.propTypes = {
    suggestion: PropTypes.object.isRequired,
    onAccept: PropTypes.func.isRequired,
    onDiscard: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        sides: {alignItems: 'stretch'},
        side: {padding: SPACE.small, borderRadius: RADIUS.card},
        original: {backgroundColor: colors.well},
        suggestion: {backgroundColor: colors.successSoft},
    });

export default SuggestionSheet;
