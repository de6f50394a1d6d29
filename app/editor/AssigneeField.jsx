import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import EmptyState from '@/components/EmptyState';
import Labelled from '@/components/Labelled';
import Loaded from '@/components/Loaded';
import {activeInstructors, useMembers} from '@/stores/members';

/** Its value is always an array of user ids. */
const AssigneeField = ({isMultiple, value, error, onChange}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const label = t('editor.assignee');

    const drawChoices = (members) => {
        const options = activeInstructors(members).map(({userId, displayName}) => ({
            value: userId,
            label: displayName,
        }));
        if (isMultiple && options.length)
            return (
                <ChoiceField
                    label={label}
                    hint={t('editor.severalHint')}
                    error={error}
                    options={options}
                    value={value}
                    onChange={onChange}
                />
            );
        if (options.length)
            return (
                <ChoiceField
                    label={label}
                    error={error}
                    options={options}
                    value={value[0]}
                    onChange={(id) => onChange([id])}
                />
            );
        return (
            <Labelled label={label} error={error}>
                <EmptyState
                    icon="people-outline"
                    message={t('home.noInstructors')}
                    actionLabel={t('roster.invite')}
                    onAction={() => navigation.navigate('Invite')}
                />
            </Labelled>
        );
    };

    return <Loaded query={useMembers()}>{drawChoices}</Loaded>;
};

AssigneeField.propTypes = {
    isMultiple: PropTypes.bool.isRequired,
    value: PropTypes.array.isRequired,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

export default AssigneeField;
