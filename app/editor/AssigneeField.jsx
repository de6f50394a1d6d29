import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import EmptyState from '@/components/EmptyState';
import Labelled from '@/components/Labelled';
import Loaded from '@/components/Loaded';
import {useMembers, useNames} from '@/stores/members';
import {useInstructorOptions} from '../rules/describe';

const EVERYONE = 'everyone';

/** Its value is always an array of user ids, in the order in which they were chosen. */
const AssigneeField = ({isMultiple, hint, value, error, onChange}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const nameOf = useNames();
    const instructors = useInstructorOptions();
    const everyone = instructors.map((option) => option.value);
    const field = {label: t('editor.assignee'), error};

    const drawSeveral = () => {
        const hasEveryone = everyone.every((id) => value.includes(id));
        const handleChange = (chosen) => {
            if (chosen.includes(EVERYONE) === hasEveryone) onChange(chosen.filter((id) => id !== EVERYONE));
            else onChange(hasEveryone ? [] : [...new Set([...value, ...everyone])]);
        };
        const options = [
            ...(everyone.length > 1 ? [{value: EVERYONE, label: t('editor.everyone')}] : []),
            ...instructors,
            ...value.filter((id) => !everyone.includes(id)).map((id) => ({value: id, label: nameOf(id)})),
        ];
        const chosen = hasEveryone ? [EVERYONE, ...value] : value;
        return <ChoiceField {...field} hint={hint} options={options} value={chosen} onChange={handleChange} />;
    };

    const drawChoices = () => {
        if (!instructors.length)
            return (
                <Labelled {...field}>
                    <EmptyState
                        icon="people-outline"
                        message={t('home.noInstructors')}
                        actionLabel={t('roster.invite')}
                        onAction={() => navigation.navigate('Invite')}
                    />
                </Labelled>
            );
        if (isMultiple) return drawSeveral();
        return <ChoiceField {...field} options={instructors} value={value[0]} onChange={(id) => onChange([id])} />;
    };

    return <Loaded query={useMembers()}>{drawChoices}</Loaded>;
};

AssigneeField.propTypes = {
    isMultiple: PropTypes.bool.isRequired,
    hint: PropTypes.string,
    value: PropTypes.array.isRequired,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

export default AssigneeField;
