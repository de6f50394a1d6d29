import * as payroll from '@/services/payroll';
import {usePages, useRead, writing} from './queries';

const TOPICS = ['payroll', 'work'];

export const useRunOf = (month) => useRead(['payroll', 'run', month], () => payroll.fetchRunOf(month));
export const useStatements = () => usePages(['payroll', 'statements'], payroll.fetchStatements);

export const createRun = writing(TOPICS, payroll.createRun);
export const recalculateRun = writing(TOPICS, payroll.recalculate);
export const finalizeRun = writing(TOPICS, payroll.finalize);
export const reopenRun = writing(TOPICS, payroll.reopen);
export const updatePayLine = writing(TOPICS, payroll.updateLine);
