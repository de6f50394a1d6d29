import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {answerDialog, useFeedback} from '@/stores/feedback';
import AppText from './AppText';
import Button from './Button';

const Dialog = () => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const dialog = useFeedback((state) => state.dialog);
    if (!dialog) return null;

    const cancel = () => answerDialog(undefined);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={dialog.title}
            onRequestClose={cancel}
        >
            <View style={styles.scrim}>
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <AppText role="heading" aria-level={2} variant="heading">
                        {dialog.title}
                    </AppText>
                    {Boolean(dialog.message) && <AppText tone="muted">{dialog.message}</AppText>}
                    {dialog.choices.map(({value, label, variant}) => (
                        <Button
                            key={String(value)}
                            label={label}
                            variant={variant}
                            onPress={() => answerDialog(value)}
                        />
                    ))}
                    <Button variant="plain" label={dialog.cancelLabel ?? t('common.cancel')} onPress={cancel} />
                </ScrollView>
            </View>
        </Modal>
    );
};

const makeStyles = (colors) =>
    StyleSheet.create({
        scrim: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACE.gutter,
            paddingVertical: 60,
            backgroundColor: colors.scrim,
        },
        dialog: {flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: RADIUS.sheet, backgroundColor: colors.card},
        content: {padding: SPACE.gutter, paddingBottom: SPACE.gap, gap: SPACE.gap},
    });

export default Dialog;
