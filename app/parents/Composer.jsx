import PropTypes from 'prop-types';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import Button from '@/components/Button';
import Column from '@/components/Column';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Segmented from '@/components/Segmented';
import {messageInput} from '@/domain/inputs/parents';
import {channelsOf} from '@/domain/messages';
import {formatError} from '@/helpers/format';
import {useAppForm} from '@/helpers/useAppForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {sendMessage} from '@/stores/parents';
import SmsParts from './SmsParts';

const MOST_ROWS = 5;
const LETTERS_PER_ROW = 16;

/** A phone's input grows with its text. A browser's has to be told. */
const rowsFor = (text) =>
    Platform.OS === 'web'
        ? Math.min(
              MOST_ROWS,
              text.split('\n').reduce((rows, line) => rows + (Math.ceil(line.length / LETTERS_PER_ROW) || 1), 0),
          )
        : undefined;

/** It starts on the conversation's last channel, where the academy has that set up. */
const Composer = ({contact, onAddAddress}) => {
    const {t, i18n} = useTranslation();
    const channels = channelsOf(contact);
    const usable = channels.filter((name) => contact.channelsSetUp.includes(name));
    const [chosen, setChosen] = useState(usable.find((name) => name === contact.lastMessage?.channel) ?? usable[0]);
    const channel = channels.includes(chosen) ? chosen : (usable[0] ?? channels[0]);

    // What was typed while the message was on its way stays, and so does a text that an earlier try stood in for.
    const send = async (input, submission, {body: sent}) => {
        await sendMessage(contact.id, input, submission);
        const typed = form.getValues('body');
        form.setValue('body', typed.startsWith(sent) ? typed.slice(sent.length) : typed, {shouldDirty: true});
    };
    const form = useAppForm({
        defaults: {body: ''},
        schema: messageInput,
        toInput: ({body}) => ({body, channel, language: i18n.language}),
        onSubmit: send,
    });
    const body = useWatch({control: form.control, name: 'body'});
    const handleChange = (text) => {
        if (!text) form.startOver();
        form.setValue('body', text, {shouldDirty: true});
        form.clearErrors();
    };
    useLeaveGuard(form);

    if (!channel)
        return (
            <Notice message={contact.phone ? formatError({code: 'parent_has_landline'}) : t('parents.addressHint')}>
                <Button variant="plain" isCompact label={t('parents.addAddress')} onPress={onAddAddress} />
            </Notice>
        );
    return (
        <>
            {Boolean(form.error) && <Notice tone="error" message={form.error} />}
            {channels.length > 1 && (
                <Segmented
                    isLabelHidden
                    label={t('parents.sendBy')}
                    options={channels.map((value) => ({value, label: t(`channels.${value}`)}))}
                    value={channel}
                    onChange={setChosen}
                />
            )}
            {channel === 'sms' && <SmsParts body={body} />}
            <Row style={styles.row}>
                <Column fills>
                    <FormField
                        form={form}
                        name="body"
                        onChange={handleChange}
                        multiline
                        rows={rowsFor(body)}
                        isLabelHidden
                        label={t('parents.message')}
                        placeholder={t(`parents.placeholder.${channel}`)}
                        style={styles.input}
                    />
                </Column>
                <Button
                    isCompact
                    label={t('parents.send')}
                    isBusy={form.isSubmitting}
                    isDisabled={!body.trim()}
                    onPress={form.submit}
                />
            </Row>
        </>
    );
};

Composer.propTypes = {contact: PropTypes.object.isRequired, onAddAddress: PropTypes.func.isRequired};

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}, input: {minHeight: 44, maxHeight: 132}});

export default Composer;
