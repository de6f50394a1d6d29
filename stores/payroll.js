import {runFileName} from '@/domain/payrollSheet';
import * as payroll from '@/services/payroll';
import {shareFile} from './files';
import {deleting, usePages, useRead, writing} from './queries';

export const useRunOf = (month) => useRead(['payroll', 'run', month], () => payroll.fetchRunOf(month));
export const useStatements = () => usePages(['payroll', 'statements'], payroll.fetchStatements);

export const createRun = writing('payroll', payroll.createRun);
export const recalculateRun = writing('payroll', payroll.recalculate);
export const finalizeRun = writing('payroll', payroll.finalize);
export const reopenRun = writing('payroll', payroll.reopen);
export const updatePayLine = writing('payroll', payroll.updateLine);

export const exportRun = (run, language) =>
    shareFile({blobUrl: payroll.exportPath(run.id, language), name: runFileName(run, language)});

export const createRate = writing('members', payroll.createRate);
export const updateRate = writing('members', payroll.updateRate);
export const removeRate = deleting('members', payroll.removeRate);
