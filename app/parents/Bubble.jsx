import PropTypes from 'prop-types';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {useStyles} from '@/context/theme';
import {bubbleStyles} from '@/helpers/bubbleStyles';
import {withoutQuote} from '@/domain/replies';
import {formatError, formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {resendMessage} from '@/stores/parents';
import DeliveryBadge from './DeliveryBadge';

const FOLDED = {lines: 10, characters: 400};

const startOf = (body) =>
    [...body.slice(0, 2 * FOLDED.characters)].slice(0, FOLDED.characters).join('').split('\n', FOLDED.lines).join('\n');

const Bubble = ({message: {id, direction, senderLabel, body, channel, status, failure, createdAt}}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);
    const [resend, isResending] = useAction((submission) => resendMessage(id, submission));
    const isOurs = direction === 'out';
    const own = withoutQuote({direction, channel, body});
    const start = startOf(own);
    const folded = start === own ? own : `${start.trimEnd()}…`;
    const facts = [
        t(`channels.${channel}`),
        formatInstant(createdAt, today),
        isOurs && !failure && t(`parents.status.${status}`),
    ];

    return (
        <Column role="group" aria-label={senderLabel} gap="tiny" style={isOurs ? styles.right : styles.left}>
            <AppText variant="caption">{senderLabel}</AppText>
            <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
                <AppText selectable tone={isOurs ? 'onAccent' : 'text'}>
                    {isOpen ? body : folded}
                </AppText>
            </View>
            {folded !== body && (
                <Button
                    variant="plain"
                    isCompact
                    label={t(isOpen ? 'parents.fold' : 'parents.unfold')}
                    onPress={() => setIsOpen(!isOpen)}
                />
            )}
            <AppText variant="caption" tone="muted">
                {facts.filter(Boolean).join(' · ')}
            </AppText>
            {status === 'failed' && (
                <>
                    <AppText variant="small" tone="error" style={styles.reason}>
                        {formatError({code: failure})}
                    </AppText>
                    <Row wraps>
                        <DeliveryBadge status={status} />
                        <Button
                            variant="secondary"
                            isCompact
                            icon="refresh"
                            label={t('parents.resend')}
                            isBusy={isResending}
                            onPress={resend}
                        />
                    </Row>
                </>
            )}
        </Column>
    );
};

Bubble.propTypes = {message: PropTypes.object.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        ...bubbleStyles(colors),
        reason: {textAlign: 'right'},
    });

export default memo(Bubble);
