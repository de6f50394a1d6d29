/** Which text the PDF can print, known without opening its fonts: that would hold up other requests. */
import {readFileSync} from 'node:fs';
import {refusalAt} from '../../../domain/errors/index.js';

/** The fonts' code points as hexadecimal ranges. scripts/font-coverage.js writes it. */
export const COVERAGE_FILE = new URL('./coverage.txt', import.meta.url);

const COVERED = readFileSync(COVERAGE_FILE, 'utf8').replace(/(\w+)\s*/g, '\\u{$1}');
const UNPRINTABLE = new RegExp(`(?<character>[^\\n${COVERED}])(?<=(?<before>.{0,8}).)(?<after>.{0,8})`, 'u');

/** For each column of text, the field that refuses it and the error. */
const PRINTED = {
    duties: ['duties', 'contract_unprintable'],
    terms: ['terms', 'contract_unprintable'],
    instructorName: ['membershipId', 'contract_unprintable_name'],
    directorName: ['directorName', 'contract_unprintable_name'],
    academyName: ['academyName', 'contract_unprintable_name'],
};

/** Text with one kind of line break and of space, and without what is invisible. */
export const plainText = (text) =>
    text
        .replace(/[\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(/[^\S\n]/g, ' ')
        .replace(/(?!\n)[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu, '');

export const requirePrintable = (contract) => {
    for (const [column, [field, code]] of Object.entries(PRINTED)) {
        const {before, character, after} = UNPRINTABLE.exec(plainText(contract[column]))?.groups ?? {};
        if (character) throw refusalAt(field, code, {character, near: before + character + after});
    }
};
