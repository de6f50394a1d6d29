import {figuresOf} from '@/domain/work';
import * as work from '@/services/work';
import {deleting, usePages, useRead, writing} from './queries';

export const useRecords = (filters) =>
    usePages(['work', 'list', filters], (page) => work.fetchRecords({...filters, ...page}));

/** The first `filters.limit` records, latest first. */
export const useLatestRecords = (filters) =>
    useRead(['work', 'latest', filters], async () => (await work.fetchRecords(filters)).items);

export const clockIn = writing('work', work.clockIn);
export const clockOut = writing('work', work.clockOut);
export const createRecord = writing('work', work.createRecord);
export const updateRecord = writing('work', work.updateRecord);
export const removeRecord = deleting('work', work.removeRecord);

/** Approves records with the figures that they are given with, or none. */
export const approveRecords = writing('work', (records, submission) => {
    const expected = Object.fromEntries(records.map((record) => [record.id, figuresOf(record)]));
    return work.approveRecords({ids: Object.keys(expected), expected}, submission);
});

export const useShifts = () => useRead(['shifts'], work.fetchShifts);
export const createShift = writing('shifts', work.createShift);
export const updateShift = writing('shifts', work.updateShift);
export const removeShift = deleting('shifts', work.removeShift);
