import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Chip from '@/components/Chip';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';
import {useNames} from '@/stores/members';
import InstructorField from './InstructorField';

const InstructorFilter = ({value, onChange}) => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const [isOpen, setIsOpen] = useState(false);
    const choose = (id) => {
        onChange(id);
        setIsOpen(false);
    };
    return (
        <Row>
            <Chip
                icon="chevron-down"
                isOn={Boolean(value)}
                label={value ? nameOf(value) : t('work.everyone')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('taskList.filter')} onClose={() => setIsOpen(false)}>
                    <InstructorField hasAll value={value} onChange={choose} />
                </Sheet>
            )}
        </Row>
    );
};

InstructorFilter.propTypes = {value: PropTypes.string, onChange: PropTypes.func.isRequired};

export default InstructorFilter;
