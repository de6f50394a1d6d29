import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import Chip from '@/components/Chip';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Row from '@/components/Row';
import SettingRow from '@/components/SettingRow';
import {useToday} from '@/stores/clock';
import {useClosures, useRuleGroups} from '@/stores/rules';
import {describeRange, useInstructorOptions} from './describe';
import RuleCard, {involves} from './RuleCard';
import UnsentToday from './UnsentToday';

const drawCard = (group) => <RuleCard group={group} />;

/** The Recurring tab of Tasks. */
const RuleList = ({onCreate}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const nextClosure = useClosures().data?.find(({to}) => to >= today);
    const {data: groups, error, isFetching, refetch} = useRuleGroups();
    const people = useInstructorOptions();
    const [chosenId, setChosenId] = useState();
    const userId = people.find(({value}) => value === chosenId)?.value;

    const header = (
        <Column gap="gap">
            <SettingRow
                icon="calendar-clear-outline"
                label={t('closures.title')}
                note={nextClosure && describeRange(nextClosure, today)}
                onPress={() => navigation.navigate('Closures')}
            />
            <UnsentToday groups={groups} />
            {people.length > 1 && groups?.length > 0 && (
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <Row role="radiogroup" aria-label={t('editor.assignee')}>
                        {[{label: t('common.all')}, ...people].map(({value, label}) => (
                            <Chip
                                key={String(value)}
                                role="radio"
                                label={label}
                                isOn={value === userId}
                                onPress={() => setChosenId(value)}
                            />
                        ))}
                    </Row>
                </ScrollView>
            )}
        </Column>
    );

    return (
        <PagedList
            query={{data: userId ? groups?.filter(involves(userId)) : groups, error, isFetching, refetch}}
            renderItem={drawCard}
            header={header}
            empty={
                <EmptyState
                    icon="repeat"
                    message={t(userId ? 'rules.noneOfTheirs' : 'rules.empty')}
                    actionLabel={t('rules.create')}
                    onAction={onCreate}
                />
            }
        />
    );
};

RuleList.propTypes = {onCreate: PropTypes.func.isRequired};

export default RuleList;
