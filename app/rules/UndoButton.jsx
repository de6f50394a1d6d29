import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ActionButton from './ActionButton';

const UndoButton = ({what, action}) => {
    const {t} = useTranslation();
    return <ActionButton label={t('rules.undo')} spokenLabel={t('rules.undoNamed', {what})} action={action} />;
};

UndoButton.propTypes = {what: PropTypes.string.isRequired, action: PropTypes.func.isRequired};

export default UndoButton;
