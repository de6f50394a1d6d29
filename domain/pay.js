/**
 * Pay, in whole won. A line holds what was calculated (`minutes`, `payType`, `payAmount`) apart from
 * what the director entered (`adjustment`, `typedDeductions`, `note`), so either can change alone.
 */
import {refusalAt} from './errors/index.js';
import {rateIn} from './members.js';
import {workedMinutes} from './work.js';

/** Hourly pay divides once, and half a won rounds up. */
export const calculatedGross = ({payType, payAmount, minutes}) => {
    if (!payType) return 0;
    return payType === 'monthly' ? payAmount : Math.floor((minutes * payAmount + 30) / 60);
};

/** 3.3%, rounded down to 10 won. */
export const withholding = (gross) => Math.floor((gross * 33) / 10_000) * 10;

/** Deductions follow gross unless they were typed. */
export const afterDeductions = (gross, typedDeductions) => {
    const deductions = typedDeductions ?? withholding(gross);
    return {gross, deductions, net: gross - deductions};
};

export const amountsOf = (line) => {
    const calculated = calculatedGross(line);
    const gross = Math.max(0, calculated + line.adjustment);
    return {
        calculatedGross: calculated,
        adjustment: gross - calculated,
        ...afterDeductions(gross, line.typedDeductions),
    };
};

const payIn = (rates, month) => {
    const {payType = null, payAmount = null} = rateIn(rates, month) ?? {};
    return {payType, payAmount};
};

/** The calculated part of one instructor's line, from their records of the month and all their rates. */
export const calculateLine = (month, records, rates) => {
    const approved = records.filter((record) => record.approved);
    return {
        ...payIn(rates, month),
        minutes: approved.reduce((sum, record) => sum + workedMinutes(record), 0),
        excludedRecords: records.length - approved.length,
    };
};

export const hasSamePay = (one, other) => one.payType === other.payType && one.payAmount === other.payAmount;

/** A line with a new calculated part. An adjustment was made against one pay, and does not carry over to another. */
export const recalculateLine = (line, calculated) => ({
    ...line,
    ...calculated,
    ...(line.adjustment !== 0 && !hasSamePay(line, calculated) && {adjustment: 0, droppedAdjustment: line.adjustment}),
});

/** The pay that now holds in a finalized line's month, with its difference in gross. Null where that is none. */
export const laterPayOf = (line, month, rates) => {
    const pay = payIn(rates, month);
    const difference = calculatedGross({...line, ...pay}) - calculatedGross(line);
    return difference ? {...pay, difference} : null;
};

/** The entered part of a line after an edit. Null `deductions` follow gross again. */
export const editLine = (line, {gross, deductions, note}) => {
    if (gross !== undefined && !line.payType) throw refusalAt('gross', 'gross_needs_pay');
    const entered = {
        ...(gross !== undefined && {adjustment: gross - calculatedGross(line), droppedAdjustment: 0}),
        typedDeductions: deductions === undefined ? line.typedDeductions : deductions,
        note: note === undefined ? line.note : (note ?? ''),
    };
    if (amountsOf({...line, ...entered}).net < 0 && (gross !== undefined || deductions !== undefined))
        throw refusalAt(deductions === undefined ? 'gross' : 'deductions', 'deductions_over_gross');
    return entered;
};

export const lacksPay = (line) => line.minutes > 0 && !line.payType;
