import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@/components/Button';
import Checkbox from '@/components/Checkbox';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import {SPACE} from '@/constants/tokens';
import {timeOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {showBanner} from '@/stores/feedback';
import {useNames} from '@/stores/members';
import {approveRecords, useRecords} from '@/stores/work';
import RecordRow from './RecordRow';
import RecordSheet from './RecordSheet';

const Approvals = () => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const records = useRecords({approved: false});
    const [ticked, setTicked] = useState([]);
    const [editing, setEditing] = useState(null);

    const approvable = (records.data ?? []).filter((record) => record.clockOut).map((record) => record.id);
    const chosen = approvable.filter((id) => ticked.includes(id));
    const [approve, isBusy] = useAction(async () => {
        await approveRecords(chosen);
        setTicked([]);
        showBanner({title: t('work.approvedCount', {count: chosen.length})});
    });

    const renderRecord = (record) => {
        const {id, membershipId, date, clockIn, clockOut} = record;
        const tick = clockOut && (
            <Checkbox
                isLabelHidden
                label={`${nameOf(membershipId)}, ${formatDate(date)} ${timeOf(clockIn)}`}
                value={chosen.includes(id)}
                onChange={(isOn) => setTicked((ids) => (isOn ? [...ids, id] : ids.filter((other) => other !== id)))}
            />
        );
        return <RecordRow isNamed record={record} trailing={tick} onEdit={setEditing} />;
    };

    return (
        <>
            <PagedList
                query={records}
                renderItem={renderRecord}
                header={
                    approvable.length > 0 ? (
                        <Checkbox
                            label={t(records.hasMore ? 'work.selectShown' : 'work.selectAll')}
                            value={chosen.length === approvable.length}
                            onChange={(isOn) => setTicked(isOn ? approvable : [])}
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
