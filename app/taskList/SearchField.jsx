import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '@/components/TextField';
import {LIMITS} from '@/domain/limits';
import {useSettled} from '@/helpers/useSettled';

const TYPING_PAUSE_MS = 250;

/** Calls `onChange({search})` when the typing pauses. */
const SearchField = ({initial, onChange}) => {
    const {t} = useTranslation();
    const [typed, setTyped] = useState(initial);
    const search = useSettled(typed.trim(), TYPING_PAUSE_MS);
    useEffect(() => {
        onChange({search});
    }, [search, onChange]);

    return (
        <TextField
            isLabelHidden
            autoFocus={!initial}
            label={t('taskList.search')}
            placeholder={t('taskList.searchHint')}
            kind="search"
            maxLength={LIMITS.title}
            value={typed}
            onChange={setTyped}
        />
    );
};

SearchField.propTypes = {initial: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired};

export default SearchField;
