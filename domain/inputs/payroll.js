import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {SHEET_LANGUAGES} from '../payrollSheet.js';
import {clearable, filled, listQuery, month, text, won} from './fields.js';

export const runInput = z.object({month: month()});

export const runListQuery = listQuery({month: month().optional()});

export const exportQuery = z.object({language: z.enum(SHEET_LANGUAGES).default('ko')});

export const payLineInput = z.object({gross: won().optional(), deductions: clearable(won()), note: clearable(text())});

export const reopenInput = z.object({reason: filled(LIMITS.text)});
