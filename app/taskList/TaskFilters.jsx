import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChoiceField from '@/components/ChoiceField';
import PickerField from '@/components/PickerField';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';
import {taskListQuery} from '@/domain/inputs/taskList';
import {TASK_STATUSES} from '@/domain/tasks';
import {addDays} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useMembers} from '@/stores/members';
import {useIsDirector} from '@/stores/session';

const TaskFilters = ({filters, onChange}) => {
    const {t} = useTranslation();
    const today = useToday();
    const isDirector = useIsDirector();
    const members = useMembers().data?.filter((member) => member.joinedAt) ?? [];
    const [open, setOpen] = useState(null);
    const [otherDate, setOtherDate] = useState('');

    const dates = [...new Set([addDays(today, -1), today, addDays(today, 1), 'upcoming', filters.date ?? today])];
    const fields = {
        status: [...TASK_STATUSES, 'overdue'].map((value) => ({value, label: t(`status.${value}`)})),
        ...(isDirector && {assigneeId: members.map(({userId, label}) => ({value: userId, label}))}),
        date: dates.map((value) => ({
            value,
            label: value === 'upcoming' ? t('home.upcoming') : formatDay(value, today),
        })),
    };
    const choose = (value) => {
        onChange({[open]: value});
        setOpen(null);
    };

    return (
        <Row wraps>
            {Object.entries(fields).map(([name, options]) => {
                const chosen = options.find((option) => option.value === filters[name])?.label;
                const title = t(`taskList.filters.${name}`);
                return (
                    <Chip
                        key={name}
                        icon="chevron-down"
                        isOn={Boolean(chosen)}
                        label={chosen ?? title}
                        aria-label={chosen ? `${title}: ${chosen}` : title}
                        onPress={() => setOpen(name)}
                    />
                );
            })}
            {Boolean(filters.ruleId) && (
                <Chip
                    isOn
                    icon="close"
                    label={t('taskList.filters.ruleId')}
                    onPress={() => onChange({ruleId: undefined})}
                />
            )}
            {open && (
                <Sheet title={t('taskList.filter')} onClose={() => setOpen(null)}>
                    <ChoiceField
                        label={t(`taskList.filters.${open}`)}
                        options={[{value: undefined, label: t('common.all')}, ...fields[open]]}
                        value={filters[open]}
                        onChange={choose}
                    />
                    {open === 'date' && (
                        <>
                            <PickerField label={t('taskList.otherDate')} value={otherDate} onChange={setOtherDate} />
                            <Button
                                label={t('taskList.showDate')}
                                isDisabled={!taskListQuery.safeParse({date: otherDate}).success}
                                onPress={() => choose(otherDate)}
                            />
                        </>
                    )}
                </Sheet>
            )}
        </Row>
    );
};

TaskFilters.propTypes = {filters: PropTypes.object.isRequired, onChange: PropTypes.func.isRequired};

export default TaskFilters;
