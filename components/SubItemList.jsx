import PropTypes from 'prop-types';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Gesture, GestureHandlerRootView} from 'react-native-gesture-handler';
import ReorderableList, {reorderItems, useReorderableDrag} from 'react-native-reorderable-list';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import IconButton from './IconButton';
import Labelled from './Labelled';
import Row from './Row';
import TextField from './TextField';
import {SPACE} from '@/constants/tokens';
import {LIMITS} from '@/domain/limits';
import {ask} from '@/stores/feedback';

const HOLD_MS = 250;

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
                    enterKeyHint="next"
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

/** The editor's scrolling body: `header`, then the sub-items. A handle drags when held, and offers moves when tapped. */
const SubItemList = ({header, newRow, value: rows, error, onChange}) => {
    const {t} = useTranslation();
    const [newKey, setNewKey] = useState(null);
    const pan = useMemo(() => Gesture.Pan().activateAfterLongPress(HOLD_MS + 20), []);
    const isFull = rows.length >= LIMITS.subItems;

    const addAt = (index) => {
        if (isFull) return;
        const row = newRow();
        setNewKey(row.key);
        onChange([...rows.slice(0, index), row, ...rows.slice(index)]);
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
            onChange={(text) => onChange(rows.map((row) => (row === item ? {...row, text} : row)))}
            onNext={() => addAt(index + 1)}
            onMove={() => askMove(index)}
            onRemove={() => onChange(rows.filter((row) => row !== item))}
        />
    );

    return (
        <GestureHandlerRootView dataSet={{reorderable: ''}} style={styles.fills}>
            <ReorderableList
                data={rows}
                keyExtractor={(row) => row.key}
                renderItem={renderRow}
                panGesture={pan}
                onReorder={({from, to}) => onChange(reorderItems(rows, from, to))}
                keyboardShouldPersistTaps="handled"
                removeClippedSubviews={false}
                initialNumToRender={LIMITS.subItems}
                ListHeaderComponent={
                    <Column gap="gutter" style={styles.header}>
                        {header}
                        <AppText variant="label">{t('editor.subItems')}</AppText>
                    </Column>
                }
                ListFooterComponent={
                    <Column style={styles.footer}>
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
                    </Column>
                }
            />
        </GestureHandlerRootView>
    );
};

SubItemList.propTypes = {
    header: PropTypes.node,
    newRow: PropTypes.func.isRequired,
    value: PropTypes.array.isRequired,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    fills: {flex: 1},
    header: {padding: SPACE.gutter, paddingBottom: SPACE.tiny},
    row: {paddingHorizontal: SPACE.small, paddingVertical: SPACE.tiny},
    footer: {padding: SPACE.gutter, paddingTop: SPACE.tiny},
});

export default SubItemList;
