import {readSheet} from 'read-excel-file/node';
import {addApproved, worked, workFebruary} from '../testing/work.js';
import {button, checkbox, expect, expectAccessible, field, fillIn, group, tab, test, text} from './support/fixtures.js';

const REFUSED = {expectedErrors: /status of 40[09]/};

const calculateFebruary = async (page) => {
    await tab(page, 'More').click();
    await button(page, 'Payroll').click();
    await expect(text(page, 'March 2027')).toBeVisible();
    await button(page, 'Previous').click();
    await button(page, 'Calculate pay').click();
};

const finalize = async (page) => {
    await button(page, 'Finalize all').click();
    await button(page, 'Finalize').click();
};

const exportGross = async (page) => {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Excel file').click()]);
    const [headings, row] = await readSheet(await download.path());
    return row[headings.indexOf('Gross pay')];
};

test('should run a month’s payroll, from its totals to the instructor’s statement', async ({academy, open}) => {
    await workFebruary(academy);
    const director = await open(academy.director, REFUSED);
    const instructor = await open(academy.instructor);
    const line = group(director, 'Teacher Lee');

    await test.step('check 8: the totals, and a warning about the excluded record', async () => {
        await calculateFebruary(director);
        await expect(line).toContainText('Gross pay150,000 wonDeductions (3.3%)4,950 wonNet pay145,050 won');
        await expect(text(director, '1 unapproved record is excluded.')).toBeVisible();
        await expectAccessible(director);
    });

    await test.step('a bad amount gets a message, and the form keeps the rest', async () => {
        await button(director, 'Edit the pay of Teacher Lee').click();
        await fillIn(director, {'Gross pay': '200,000원', Deductions: '300,000', Note: 'Holiday allowance'});
        await button(director, 'Save').click();
        await expect(text(director, 'Deductions cannot be more than gross pay.')).toBeVisible();
        await expectAccessible(director);
        await field(director, 'Deductions').clear();
        await button(director, 'Save').click();
        await expect(line).toContainText('Net pay193,400 won');
        expect(await exportGross(director)).toBe(200_000);
    });

    await test.step('recalculating adds newly approved hours and keeps the edit', async () => {
        await button(director, 'Review records').click();
        await checkbox(director, 'Select all').click();
        await button(director, 'Approve 1 record').click();
        await button(director, 'Back').click();
        await button(director, 'Recalculate').click();
        await expect(line).toContainText('Gross pay230,000 won');
        expect(await exportGross(director)).toBe(230_000);
    });

    await test.step('the statement shows only while the month is finalized', async () => {
        const statement = group(instructor, 'February 2027');
        await tab(instructor, 'More').click();
        await button(instructor, 'Pay statements').click();
        await expect(text(instructor, /^A statement appears here/)).toBeVisible();

        await finalize(director);
        await expect(statement).toContainText('12 hHourly rate15,000 wonHours × rate180,000 wonAdjustment+50,000 won');
        await expect(statement).toContainText('Net pay222,410 wonHoliday allowance');
        await expect(button(director, 'Edit the pay of Teacher Lee')).toHaveCount(0);
        await expectAccessible(instructor);

        await button(director, 'Re-open').click();
        await button(director, 'Re-open as draft').click();
        await expect(text(director, 'This is required.')).toBeVisible();
        await fillIn(director, {Reason: 'A missed class'});
        await button(director, 'Re-open as draft').click();
        await expect(text(director, /: A missed class$/)).toBeVisible();
        await expect(statement).toHaveCount(0);
    });
});

test('should lead to the missing pay, and show a later record as unpaid', async ({academy, open}) => {
    const {director, instructor} = academy;
    await addApproved(director, instructor, worked('2027-02-01', '14:00', '16:10'));
    const page = await open(director, REFUSED);
    await calculateFebruary(page);
    await finalize(page);
    await expect(text(page, /^Teacher Lee has hours but no pay set/)).toBeVisible();

    await button(page, 'Set pay').click();
    await expect(button(page, 'All records')).toBeVisible();
    await button(page, 'Set pay').click();
    await fillIn(page, {'Amount (won)': '150,000'});
    await button(page, 'Save').click();
    await button(page, 'Correct pay: From the start').click();
    await fillIn(page, {'Amount (won)': '15,000'});
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(text(page, '15,000 won an hour')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Recalculate').click();
    await expect(group(page, 'Teacher Lee')).toContainText('Gross pay32,500 won');
    await finalize(page);
    await expect(text(page, 'Finalized')).toBeVisible();

    await instructor.post('/work-records', worked('2027-02-02', '14:00', '16:00'));
    await expect(text(page, '1 record of this month is unpaid.')).toBeVisible();
});
