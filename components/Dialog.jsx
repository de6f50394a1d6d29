import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {answerDialog, useDialog} from '@/stores/feedback';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

/** The open question. `host` is its FeedbackHost, or none over a page. */
const Dialog = ({host}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const dialog = useDialog(host);
    if (!dialog) return null;

    const cancel = () => answerDialog(undefined);
    return (
        <Overlay label={dialog.title} onClose={cancel}>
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
        </Overlay>
    );
};

Dialog.propTypes = {host: PropTypes.string};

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
