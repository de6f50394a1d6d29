import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import Stepper from '@/components/Stepper';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useSummary} from '@/stores/taskList';
import MonthRow, {MonthHead} from './MonthRow';

/** Who kept up in a month. An instructor sees their own row. */
const MonthTable = ({navigation}) => {
    const {t} = useTranslation();
    const [month, setMonth] = useState(useToday().slice(0, 7));
    const summary = useSummary(month);
    const band = <Stepper label={formatMonth(month)} onStep={(step) => setMonth((shown) => addMonths(shown, step))} />;

    return (
        <Screen title={t('summary.title')} band={band}>
            <Loaded query={summary}>
                {(rows) =>
                    rows.length ? (
                        <Card style={styles.table}>
                            <MonthHead />
                            {rows.map((row) => (
                                <MonthRow
                                    key={row.userId}
                                    row={row}
                                    onOpen={(figure) =>
                                        navigation.navigate('TasksOf', {assigneeId: row.userId, month, figure})
                                    }
                                />
                            ))}
                        </Card>
                    ) : (
                        <EmptyState
                            icon="people-outline"
                            message={t('home.noInstructors')}
                            actionLabel={t('roster.invite')}
                            onAction={() => navigation.navigate('Invite')}
                        />
                    )
                }
            </Loaded>
            {summary.hasMore && <Button variant="plain" label={t('common.more')} onPress={summary.loadMore} />}
            <AppText variant="small" tone="muted">
                {t('summary.note')}
            </AppText>
        </Screen>
    );
};

MonthTable.propTypes = {navigation: PropTypes.object.isRequired};

const styles = StyleSheet.create({table: {gap: 0, padding: 0}});

export default MonthTable;
