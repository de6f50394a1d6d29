import * as work from '@/services/work';
import {usePages, useRead, writing} from './queries';

const TOPICS = ['work', 'payroll'];

export const useRecords = (filters) =>
    usePages(['work', 'list', filters], (page) => work.fetchRecords({...filters, ...page}));

/** The first `filters.limit` records, latest first. */
export const useLatestRecords = (filters) =>
    useRead(['work', 'latest', filters], async () => (await work.fetchRecords(filters)).items);

export const clockIn = writing(TOPICS, work.clockIn);
export const clockOut = writing(TOPICS, work.clockOut);
export const saveRecord = writing(TOPICS, work.saveRecord);
export const approveRecords = writing(TOPICS, work.approveRecords);
export const removeRecord = writing(TOPICS, work.removeRecord);

export const useShifts = () => useRead(['shifts'], work.fetchShifts);
export const saveShift = writing(['shifts'], work.saveShift);
export const removeShift = writing(['shifts'], work.removeShift);
