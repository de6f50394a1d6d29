import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/helpers/useAction';
import {ask} from '@/stores/feedback';
import IconButton from './IconButton';

/**
 * An editor's Delete. It asks first, then leaves without a second question about the form's edits.
 * Where there are several ways to delete, `choices` of `{label, onDelete}` take the place of `onDelete`.
 */
const DeleteButton = ({form, id, title, message, choices, onDelete}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const [isDeleted, setIsDeleted] = useState(false);
    const canLeave = isDeleted && !form.isDirty;
    useEffect(() => {
        // The leave guard is in a parent, whose effects run after this one.
        if (canLeave) queueMicrotask(navigation.goBack);
    }, [canLeave, navigation]);

    const handleDeleted = () => {
        form.reset();
        setIsDeleted(true);
    };
    const [remove] = useAction((way, submission) => way.onDelete(id, handleDeleted, submission));
    const handlePress = async () => {
        const ways = choices ?? [{label: t('common.delete'), onDelete}];
        const chosen = await ask({
            title,
            message,
            choices: ways.map(({label}, value) => ({value, label, variant: 'danger'})),
        });
        if (ways[chosen]) remove(ways[chosen]);
    };

    return <IconButton icon="trash-outline" label={t('common.delete')} onPress={handlePress} />;
};

DeleteButton.propTypes = {
    form: PropTypes.object.isRequired,
    id: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    message: PropTypes.string.isRequired,
    choices: PropTypes.array,
    onDelete: PropTypes.func.isRequired,
};

export default DeleteButton;
