import {MOST_SELECTED} from '@/domain/inputs/work';
import {approvalOf} from '@/domain/work';
import * as work from '@/services/work';
import {deleting, usePages, useRead, writing} from './queries';

export const useRecords = (filters) =>
    usePages(['work', 'list', filters], (page) => work.fetchRecords({...filters, ...page}));

/** The first `filters.limit` records, latest first. */
export const useLatestRecords = (filters) =>
    useRead(['work', 'latest', filters], async () => (await work.fetchRecords(filters)).items);

const fetchWaiting = async (earlier = [], cursor) => {
    const {items, nextCursor} = await work.fetchRecords({approved: false, cursor});
    const records = [...earlier, ...items];
    return nextCursor && records.length < MOST_SELECTED ? fetchWaiting(records, nextCursor) : records;
};

/** The unapproved records, latest first, up to as many as one approval can take. */
export const useWaitingRecords = () => useRead(['work', 'waiting'], fetchWaiting);

export const clockIn = writing('work', work.clockIn);
export const clockOut = writing('work', work.clockOut);
export const createRecord = writing('work', work.createRecord);
export const updateRecord = writing('work', work.updateRecord);
export const removeRecord = deleting('work', work.removeRecord);
export const approveRecords = writing('work', (records, submission) =>
    work.approveRecords(approvalOf(records), submission),
);

export const useShifts = () => useRead(['shifts'], work.fetchShifts);
export const createShifts = writing('shifts', work.createShifts);
export const updateShift = writing('shifts', work.updateShift);
export const removeShift = deleting('shifts', work.removeShift);
