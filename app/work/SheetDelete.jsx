import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import {useAction} from '@/helpers/useAction';
import {confirm} from '@/stores/feedback';

/** Asks, then deletes. */
const SheetDelete = ({question, message, onDelete}) => {
    const {t} = useTranslation();
    const [remove, isBusy] = useAction(async (submission) => {
        if (await confirm({title: question, message, label: t('common.delete')})) await onDelete(submission);
    });
    return <Button isCompact variant="danger" label={t('common.delete')} isBusy={isBusy} onPress={remove} />;
};

SheetDelete.propTypes = {
    question: PropTypes.string.isRequired,
    message: PropTypes.string,
    onDelete: PropTypes.func.isRequired,
};

export default SheetDelete;
