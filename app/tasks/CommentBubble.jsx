import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Column from '@/components/Column';
import LinkedText from '@/components/LinkedText';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {bubbleStyles} from '@/helpers/bubbleStyles';

const FILES_WIDTH = 260;

/** The reader's own comments stand on the right. `note` is the line below. */
const CommentBubble = ({name, isOwn, text, files = [], isQueued = false, note}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const hasRows = files.some((file) => isQueued || file.kind !== 'image');
    return (
        <Column
            role="group"
            aria-label={t('comments.by', {name})}
            gap="tiny"
            style={isOwn ? styles.right : styles.left}
        >
            {!isOwn && <AppText variant="caption">{name}</AppText>}
            {Boolean(text) && (
                <View style={[styles.bubble, isOwn ? styles.ours : styles.theirs]}>
                    <LinkedText tone={isOwn ? 'onAccent' : 'text'}>{text}</LinkedText>
                </View>
            )}
            {files.length > 0 && (
                <View style={[styles.files, hasRows && styles.rows]}>
                    <Attachments files={files} isQueued={isQueued} />
                </View>
            )}
            {Boolean(note) && (
                <AppText variant="caption" tone={isQueued ? 'warning' : 'muted'} style={styles.note}>
                    {note}
                </AppText>
            )}
        </Column>
    );
};

CommentBubble.propTypes = {
    name: PropTypes.string.isRequired,
    isOwn: PropTypes.bool.isRequired,
    text: PropTypes.string.isRequired,
    files: PropTypes.array,
    isQueued: PropTypes.bool,
    note: PropTypes.string,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        ...bubbleStyles(colors),
        files: {maxWidth: '100%'},
        rows: {
            width: FILES_WIDTH,
            padding: SPACE.small,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        note: {fontWeight: '400'},
    });

export default CommentBubble;
