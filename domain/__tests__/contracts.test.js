import assert from 'node:assert/strict';
import {test} from 'node:test';
import {contractHtml} from '../contractHtml.js';
import {CONTRACT_LANGUAGES, contractFileName, describeContract, startingTerms, unfilledTerms} from '../contracts.js';

const CONTRACT = {
    language: 'en',
    academyName: 'Sample Academy',
    directorName: 'Director Kim',
    instructorName: 'Teacher Lee',
    startDate: '2027-12-01',
    endDate: null,
    payType: 'monthly',
    payAmount: 2_400_000,
    weeklyHours: 40,
    duties: '',
    terms: 'Workplace: Room 3',
};

test('should number the clauses that have something to say', () => {
    assert.deepEqual(describeContract(CONTRACT).clauses, [
        {heading: '1. Period', body: 'From 1 December 2027, with no end date'},
        {heading: '2. Pay', body: '2,400,000 won a month'},
        {heading: '3. Working hours', body: '40 hours a week'},
        {heading: '4. Special terms', body: 'Workplace: Room 3'},
    ]);
});

test('should keep users’ text as text in the page to print', () => {
    const typed = '<img src=x> &amp; </p>';
    const fields = ['academyName', 'directorName', 'instructorName', 'duties', 'terms'];
    const html = contractHtml(
        describeContract({...CONTRACT, ...Object.fromEntries(fields.map((field) => [field, typed]))}),
    );
    assert.doesNotMatch(html, /<img/);
    // The academy and the instructor are named in the opening too.
    assert.equal(html.split('&lt;img src=x&gt; &amp;amp; &lt;/p&gt;').length - 1, fields.length + 2);
});

test('should name the starting lines that were left empty', () => {
    for (const language of CONTRACT_LANGUAGES) assert.equal(unfilledTerms({terms: startingTerms(language)}).length, 6);
    assert.deepEqual(unfilledTerms({terms: 'Workplace: Room 3\nBreaks: \nNotes:\n주휴일:'}), ['Breaks', '주휴일']);
});

test('should give a file name that any file system takes', () => {
    assert.equal(
        contractFileName({...CONTRACT, instructorName: '../이:#%\n'}),
        'Employment contract ___이____ 2027-12-01.pdf',
    );
    assert.ok(Buffer.byteLength(contractFileName({...CONTRACT, instructorName: '𠀀'.repeat(100)})) <= 255);
});

test('should put the Korean particles that fit the fixed words before them', () =>
    assert.match(describeContract({...CONTRACT, language: 'ko'}).opening, /“사업주”\)와 .+“근로자”\)는 /));
