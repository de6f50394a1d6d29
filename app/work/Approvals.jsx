import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@/components/Button';
import Checkbox from '@/components/Checkbox';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import {SPACE} from '@/constants/tokens';
import {MOST_SELECTED} from '@/domain/inputs/work';
import {figuresOf} from '@/domain/work';
import {formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {useNames} from '@/stores/members';
import {approveRecords, useWaitingRecords} from '@/stores/work';
import RecordRow from './RecordRow';
import RecordSheet from './RecordSheet';

const tickOf = (record) => JSON.stringify([record.id, figuresOf(record)]);

const Approvals = () => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const today = useToday();
    const records = useWaitingRecords();
    const [ticked, setTicked] = useState([]);
    const [editing, setEditing] = useState(null);

    // A tick holds for the figures that it was given to.
    const approvable = (records.data ?? []).filter((record) => record.clockOut);
    const ticks = new Set(ticked);
    const chosen = approvable.filter((record) => ticks.has(tickOf(record)));
    const [approve, isBusy] = useAction(async (submission) => {
        await approveRecords(chosen, submission);
        setTicked([]);
        showBanner({title: t('work.approvedCount', {count: chosen.length})});
    });

    const renderRecord = (record) => {
        const {membershipId, clockIn, clockOut} = record;
        const tick = clockOut && (
            <Checkbox
                isLabelHidden
                label={`${nameOf(membershipId)}, ${formatInstant(clockIn, today)}`}
                value={chosen.includes(record)}
                onChange={(isOn) =>
                    setTicked((others) =>
                        isOn ? [...others, tickOf(record)] : others.filter((other) => other !== tickOf(record)),
                    )
                }
            />
        );
        return <RecordRow isNamed usualState="waiting" record={record} trailing={tick} onEdit={setEditing} />;
    };

    return (
        <>
            <PagedList
                query={records}
                renderItem={renderRecord}
                header={
                    approvable.length > 0 ? (
                        <Checkbox
                            label={t(records.data.length < MOST_SELECTED ? 'work.selectAll' : 'work.selectShown')}
                            value={chosen.length === approvable.length}
                            onChange={(isOn) => setTicked(isOn ? approvable.map(tickOf) : [])}
                        />
                    ) : undefined
                }
                empty={<EmptyState icon="checkmark-done-outline" message={t('work.nothingToApprove')} />}
            />
            {chosen.length > 0 && (
                <Column style={styles.footer}>
                    <Button label={t('work.approveCount', {count: chosen.length})} isBusy={isBusy} onPress={approve} />
                </Column>
            )}
            {editing && <RecordSheet record={editing} onClose={() => setEditing(null)} />}
        </>
    );
};

const styles = StyleSheet.create({footer: {paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap}});

export default Approvals;
