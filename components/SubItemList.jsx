import PropTypes from 'prop-types';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {Gesture, GestureHandlerRootView} from 'react-native-gesture-handler';
import {
    NestedReorderableList,
    reorderItems,
    ScrollViewContainer,
    useReorderableDrag,
} from 'react-native-reorderable-list';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import IconButton from './IconButton';
import Labelled from './Labelled';
import Row from './Row';
import ScrollBody from './ScrollBody';
import TextField from './TextField';
import {SIZE, SPACE} from '@/constants/tokens';
import {LIMITS} from '@/domain/limits';
import {itemsOf} from '@/domain/pastedList';
import {ask} from '@/stores/feedback';

const HOLD_MS = 250;
// Android cancels a text field's long press, and with it Paste, once a gesture over that field begins.
const HANDLES = {left: 0, width: SPACE.small + SIZE.touch};

const SubItemInput = ({number, text, isNew, onChange, onNext, onMove, onRemove}) => {
    const {t} = useTranslation();
    const drag = useReorderableDrag();
    const name = t('editor.subItem', {number});
    return (
        <Row gap="none" style={styles.row}>
            <IconButton
                icon="reorder-three"
                dataSet={{handle: ''}}
                tone="muted"
                label={t('editor.move', {name})}
                delayLongPress={HOLD_MS}
                onLongPress={drag}
                onPress={onMove}
            />
            <Column fills>
                <TextField
                    isLabelHidden
                    label={name}
                    value={text}
                    autoFocus={isNew}
                    placeholder={t('editor.examples.subItem')}
                    // A field of one line would turn a pasted list's line breaks into spaces.
                    multiline
                    rows={Platform.select({web: 1})}
                    submitBehavior="submit"
                    enterKeyHint="next"
                    style={styles.input}
                    onChange={onChange}
                    onSubmitEditing={onNext}
                />
            </Column>
            <IconButton icon="close" tone="muted" label={t('common.remove', {name})} onPress={onRemove} />
        </Row>
    );
};

SubItemInput.propTypes = {
    number: PropTypes.number.isRequired,
    text: PropTypes.string.isRequired,
    isNew: PropTypes.bool.isRequired,
    onChange: PropTypes.func.isRequired,
    onNext: PropTypes.func.isRequired,
    onMove: PropTypes.func.isRequired,
    onRemove: PropTypes.func.isRequired,
};

/** The editor's scrolling body: `header`, the sub-items and `footer`. A handle drags when held, and offers moves when tapped. */
const SubItemList = ({header, footer, newRow, value: rows, error, onChange}) => {
    const {t} = useTranslation();
    const [newKey, setNewKey] = useState(null);
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .hitSlop(HANDLES)
                .activateAfterLongPress(HOLD_MS + 20),
        [],
    );
    const isFull = rows.length >= LIMITS.subItems;

    const addAt = (index) => {
        if (isFull) return;
        const row = newRow();
        setNewKey(row.key);
        onChange([...rows.slice(0, index), row, ...rows.slice(index)]);
    };

    /** A pasted list becomes a row a line, and a line break at the end starts the next row. */
    const setText = (index, text) => {
        const [first = '', ...rest] = text.includes('\n') ? itemsOf(text) : [text];
        const added = (rest.length || !text.endsWith('\n') || isFull ? rest : ['']).map((line) => newRow(line));
        if (added.length) setNewKey(added.at(-1).key);
        onChange([...rows.slice(0, index), {...rows[index], text: first}, ...added, ...rows.slice(index + 1)]);
    };

    const askMove = async (from) => {
        const moves = [
            {value: from - 1, label: t('editor.moveUp')},
            {value: from + 1, label: t('editor.moveDown')},
        ];
        const choices = moves.filter(({value}) => rows[value]).map((move) => ({...move, variant: 'secondary'}));
        const to = await ask({
            title: rows[from].text || t('editor.subItem', {number: from + 1}),
            message: t('editor.dragHint'),
            choices,
        });
        if (to !== undefined) onChange(reorderItems(rows, from, to));
    };

    const renderRow = ({item, index}) => (
        <SubItemInput
            number={index + 1}
            text={item.text}
            isNew={item.key === newKey}
            onChange={(text) => setText(index, text)}
            onNext={() => addAt(index + 1)}
            onMove={() => askMove(index)}
            onRemove={() => onChange(rows.filter((row) => row !== item))}
        />
    );

    return (
        <GestureHandlerRootView dataSet={{reorderable: ''}} style={styles.fills}>
            <ScrollBody as={ScrollViewContainer}>
                <Column gap="gutter" style={styles.header}>
                    {header}
                    <AppText variant="label">{t('editor.subItems')}</AppText>
                </Column>
                <NestedReorderableList
                    data={rows}
                    keyExtractor={(row) => row.key}
                    renderItem={renderRow}
                    panGesture={pan}
                    onReorder={({from, to}) => onChange(reorderItems(rows, from, to))}
                    scrollEnabled={false}
                    keyboardShouldPersistTaps="handled"
                    removeClippedSubviews={false}
                    initialNumToRender={LIMITS.subItems}
                />
                <Column gap="gutter" style={styles.footer}>
                    <Labelled error={error}>
                        <Button
                            isCompact
                            variant="secondary"
                            icon="add"
                            label={t('editor.addSubItem')}
                            isDisabled={isFull}
                            onPress={() => addAt(rows.length)}
                        />
                    </Labelled>
                    {footer}
                </Column>
            </ScrollBody>
        </GestureHandlerRootView>
    );
};

SubItemList.propTypes = {
    header: PropTypes.node,
    footer: PropTypes.node,
    newRow: PropTypes.func.isRequired,
    value: PropTypes.array.isRequired,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    fills: {flex: 1},
    header: {padding: SPACE.gutter, paddingBottom: SPACE.tiny},
    input: Platform.select({web: {fieldSizing: 'content', paddingVertical: SPACE.gap}, default: {}}),
    row: {paddingHorizontal: SPACE.small, paddingVertical: SPACE.tiny},
    footer: {padding: SPACE.gutter, paddingTop: SPACE.tiny},
});

export default SubItemList;
