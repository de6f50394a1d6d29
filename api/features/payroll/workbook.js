import writeExcelFile from 'write-excel-file/node';
import {runTitle, SHEET_COLUMNS, sheetRows} from '../../../domain/payrollSheet.js';

const WIDTHS = {displayName: 18, bankMasked: 30, note: 40};
const USUAL_WIDTH = 13;

/** Each cell names its type, so Excel reads no name or note as a formula, a date or a number. */
const cellOf = (value, column) =>
    typeof value === 'number'
        ? {type: Number, value, format: column === 'hours' ? '#,##0.00' : '#,##0'}
        : {type: String, value: value ?? ''};

/** The bytes of a run's .xlsx file. It runs in a side process, so that it holds up no other request. */
const writeWorkbook = ({run, lines, language}) => {
    const rows = sheetRows(lines, language).map((row, index, {length}) =>
        SHEET_COLUMNS.map((column) => ({
            ...cellOf(row[column], column),
            ...([0, length - 1].includes(index) && {fontWeight: 'bold'}),
        })),
    );
    return writeExcelFile(rows, {
        sheet: runTitle(run, language),
        columns: SHEET_COLUMNS.map((column) => ({width: WIDTHS[column] ?? USUAL_WIDTH})),
        stickyRowsCount: 1,
    }).toBuffer();
};

export default writeWorkbook;
