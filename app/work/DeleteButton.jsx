import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {formatError} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {confirm} from '@/stores/feedback';

/** Asks, then deletes. It shows a failure itself, since a banner would lie behind its sheet. */
const DeleteButton = ({question, onDelete}) => {
    const {t} = useTranslation();
    const [failure, setFailure] = useState(null);
    const [remove, isBusy] = useAction(async () => {
        if (await confirm({title: question, label: t('common.delete')})) await onDelete().catch(setFailure);
    });
    return (
        <>
            <Button isCompact variant="danger" label={t('common.delete')} isBusy={isBusy} onPress={remove} />
            {failure && <Notice tone="error" message={formatError(failure)} />}
        </>
    );
};

DeleteButton.propTypes = {question: PropTypes.string.isRequired, onDelete: PropTypes.func.isRequired};

export default DeleteButton;
