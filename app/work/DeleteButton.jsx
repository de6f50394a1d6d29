import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import {useAction} from '@/helpers/useAction';
import {confirm} from '@/stores/feedback';

/** Asks, then deletes. */
const DeleteButton = ({question, onDelete}) => {
    const {t} = useTranslation();
    const [remove, isBusy] = useAction(onDelete);
    const handlePress = async () => (await confirm({title: question, label: t('common.delete')})) && remove();
    return <Button isCompact variant="danger" label={t('common.delete')} isBusy={isBusy} onPress={handlePress} />;
};

DeleteButton.propTypes = {question: PropTypes.string.isRequired, onDelete: PropTypes.func.isRequired};

export default DeleteButton;
