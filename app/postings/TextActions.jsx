import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {showBanner} from '@/stores/feedback';
import {copyText} from '@/stores/files';
import {exportText} from '@/stores/postings';
import {postingText} from './postingText';

/** Copy and Export take what the form holds now, saved or not. */
const TextActions = ({form}) => {
    const {t} = useTranslation();
    const posting = useWatch({control: form.control});
    const text = postingText(posting);

    const [copy] = useAction(async () =>
        showBanner(
            (await copyText(text)) ? {title: t('common.copied')} : {tone: 'error', title: t('postings.notCopied')},
        ),
    );
    const [send] = useAction(() => exportText(text, posting.title.trim() || t('postings.title')));

    return (
        <FieldPair leastWidth={130}>
            <Button
                isCompact
                variant="secondary"
                icon="copy-outline"
                label={t('common.copy')}
                isDisabled={!text}
                onPress={copy}
            />
            <Button
                isCompact
                variant="secondary"
                icon="share-outline"
                label={t('postings.export')}
                isDisabled={!text}
                onPress={send}
            />
        </FieldPair>
    );
};

TextActions.propTypes = {form: PropTypes.object.isRequired};

export default TextActions;
