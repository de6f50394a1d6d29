import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import Loaded from '@/components/Loaded';
import {useMembers} from '@/stores/members';

/** Chooses the membership of an instructor who has joined. `hasAll` adds a choice for everyone. */
const InstructorField = ({hasAll = false, ...field}) => {
    const {t} = useTranslation();
    const drawChoices = (members) => {
        const options = members
            .filter((member) => member.role === 'instructor' && member.joinedAt)
            .map(({id, label, status}) => ({
                value: id,
                label: status === 'active' ? label : t('work.former', {name: label}),
            }));
        return (
            <ChoiceField
                label={t('common.instructor')}
                hint={options.length ? undefined : t('home.noInstructors')}
                options={hasAll ? [{value: undefined, label: t('common.all')}, ...options] : options}
                {...field}
            />
        );
    };
    return <Loaded query={useMembers()}>{drawChoices}</Loaded>;
};

InstructorField.propTypes = {hasAll: PropTypes.bool};

export default InstructorField;
