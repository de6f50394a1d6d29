import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import Button from '@/components/Button';
import Column from '@/components/Column';
import FormField from '@/components/FormField';
import {checkInput} from '@/domain/inputs/check';
import {polishInput} from '@/domain/inputs/postings';
import {formatError} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {confirm, showBanner} from '@/stores/feedback';
import {polishText, usePolishing} from '@/stores/postings';
import SuggestionSheet from './SuggestionSheet';

/** The posting's body, with Polish text. Nothing is sent for polishing before the consent is stored. */
const BodyField = ({form}) => {
    const {t} = useTranslation();
    const {isOffered, hasConsent, consent, setOffered} = usePolishing();
    const [suggestion, setSuggestion] = useState(null);

    const [decline] = useAction((submission) => setOffered(false, submission));
    const [polish, isPolishing] = useAction(async (original, submission) => {
        if (!hasConsent) await consent(submission);
        setSuggestion({original, ...(await polishText(original))});
    });

    const askConsent = () =>
        confirm({
            title: t('polish.consentTitle'),
            message: t('polish.consentNote'),
            label: t('polish.agree'),
            cancelLabel: t('polish.decline'),
            variant: 'primary',
        });

    const handlePolish = async () => {
        const original = form.getValues('body');
        try {
            checkInput(polishInput, {text: original});
        } catch (error) {
            return form.setError('body', {message: original.trim() ? formatError(error) : t('polish.empty')});
        }
        Keyboard.dismiss();
        if (hasConsent || (await askConsent())) return polish(original);
        await decline();
        return showBanner({tone: 'accent', title: t('polish.declined')});
    };

    const handleAccept = () => {
        form.setValue('body', suggestion.text, {shouldDirty: true});
        setSuggestion(null);
    };

    return (
        <Column gap="small">
            <FormField
                form={form}
                name="body"
                placeholder={t('postings.examples.body')}
                kind="long"
                label={t('postings.body')}
                readOnly={isPolishing}
                style={styles.body}
            />
            {isOffered && (
                <Button
                    isCompact
                    variant="secondary"
                    icon="sparkles-outline"
                    label={t('polish.action')}
                    isBusy={isPolishing}
                    onPress={handlePolish}
                />
            )}
            {suggestion && (
                <SuggestionSheet
                    suggestion={suggestion}
                    onAccept={handleAccept}
                    onDiscard={() => setSuggestion(null)}
                />
            )}
        </Column>
    );
};

BodyField.propTypes = {form: PropTypes.object.isRequired};

const styles = StyleSheet.create({body: {minHeight: 200}});

export default BodyField;
