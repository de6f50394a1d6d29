/** A payroll run as a table for the accountant. */
import {amountsOf} from './pay.js';

const WORDING = {
    ko: {
        title: {finalized: '급여대장', draft: '급여대장 (확정 전)'},
        payTypes: {hourly: '시급', monthly: '월급'},
        total: '합계',
        headings: {
            displayName: '성명',
            payType: '급여 형태',
            payAmount: '시급·월급',
            hours: '근무 시간',
            calculatedGross: '기본급',
            adjustment: '조정액',
            gross: '지급액',
            deductions: '공제액',
            net: '실지급액',
            bankMasked: '급여 계좌',
            note: '비고',
        },
    },
    en: {
        title: {finalized: 'Payroll', draft: 'Payroll (draft)'},
        payTypes: {hourly: 'Hourly', monthly: 'Monthly'},
        total: 'Total',
        headings: {
            displayName: 'Name',
            payType: 'Pay type',
            payAmount: 'Rate',
            hours: 'Hours',
            calculatedGross: 'Base pay',
            adjustment: 'Adjustment',
            gross: 'Gross pay',
            deductions: 'Deductions',
            net: 'Net pay',
            bankMasked: 'Bank account',
            note: 'Note',
        },
    },
};

const SUMMED = ['calculatedGross', 'adjustment', 'gross', 'deductions', 'net'];

export const SHEET_LANGUAGES = Object.keys(WORDING);
export const SHEET_COLUMNS = Object.keys(WORDING.ko.headings);

export const runTitle = ({month, status}, language) => `${month} ${WORDING[language].title[status]}`;

export const runFileName = (run, language) => `${runTitle(run, language)}.xlsx`;

/** The headings, a row for each line and the totals, each by the names of SHEET_COLUMNS. */
export const sheetRows = (lines, language) => {
    const {headings, payTypes, total} = WORDING[language];
    const rows = lines.map((line) => ({
        ...line,
        ...amountsOf(line),
        payType: payTypes[line.payType],
        hours: line.minutes / 60,
    }));
    const sums = SUMMED.map((column) => [column, rows.reduce((sum, row) => sum + row[column], 0)]);
    return [headings, ...rows, {displayName: total, ...Object.fromEntries(sums)}];
};
