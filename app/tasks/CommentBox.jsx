import PropTypes from 'prop-types';
import {memo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import AttachButtons from '@/components/AttachButtons';
import Attachments from '@/components/Attachments';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import TextField from '@/components/TextField';
import {SIZE} from '@/constants/tokens';
import {LIMITS} from '@/domain/limits';
import {useAction} from '@/helpers/useAction';
import {attachFrom, isBlank, removeFile, setMemo, submitDraft, useDraft} from '@/stores/drafts';

const IS_WEB = Platform.OS === 'web';

/** What is typed or attached here is a draft on the device until it is sent, and then goes through the queue. */
const CommentBox = ({task, onFocusChange, onUse}) => {
    const {t} = useTranslation();
    const input = useRef(null);
    const draft = useDraft(task, 'comment');
    const [isChoosing, setIsChoosing] = useState(false);
    const [isPicking, setIsPicking] = useState(false);
    const isReady = !isBlank(draft) && !isPicking;

    const [remove] = useAction((file) => removeFile(task, 'comment', file));
    const [send] = useAction(() => {
        if (draft.memo) input.current.focus();
        onUse();
        return submitDraft(task, 'comment');
    });
    const handleAttach = async (source) => {
        await attachFrom(task, 'comment', source);
        setIsChoosing(false);
        onUse();
    };
    const handleChoose = () => {
        setIsChoosing(!isChoosing);
        onUse();
    };

    return (
        <>
            {draft.files.length > 0 && (
                <ScrollView keyboardShouldPersistTaps="handled" style={styles.files}>
                    <Attachments files={draft.files} onRemove={remove} />
                </ScrollView>
            )}
            {isChoosing && (
                <AttachButtons
                    isFull={draft.files.length >= LIMITS.attachments}
                    onAttach={handleAttach}
                    onBusy={setIsPicking}
                />
            )}
            <Row gap="tiny" style={styles.row}>
                <IconButton
                    icon={isChoosing ? 'close' : 'add'}
                    tone="accent"
                    label={t('comments.attach')}
                    aria-expanded={isChoosing}
                    disabled={isPicking}
                    onPress={handleChoose}
                />
                <Column fills>
                    <TextField
                        ref={input}
                        multiline
                        rows={IS_WEB ? 1 : undefined}
                        isLabelHidden
                        label={t('comments.label')}
                        placeholder={t('comments.placeholder')}
                        value={draft.memo}
                        onChange={(text) => setMemo(task, 'comment', text)}
                        onFocus={() => onFocusChange(true)}
                        onBlur={() => onFocusChange(false)}
                        style={styles.input}
                    />
                </Column>
                <IconButton
                    icon="send"
                    tone={isReady ? 'accent' : 'outline'}
                    label={t('comments.send')}
                    disabled={!isReady}
                    onPress={send}
                />
            </Row>
        </>
    );
};

CommentBox.propTypes = {
    task: PropTypes.object.isRequired,
    onFocusChange: PropTypes.func.isRequired,
    onUse: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    files: {flexGrow: 0, maxHeight: 2.5 * SIZE.button},
    row: {alignItems: 'flex-end', marginHorizontal: -10},
    input: {
        minHeight: SIZE.touch,
        maxHeight: 3 * SIZE.touch,
        borderRadius: SIZE.touch / 2,
        // A phone's input grows with its text by itself.
        ...(IS_WEB && {fieldSizing: 'content'}),
    },
});

export default memo(CommentBox);
