import {addApproved, worked} from '../testing/work.js';
import {
    button,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    fillIn,
    group,
    radio,
    tab,
    test,
    text,
} from './support/fixtures.js';

const REFUSED = {expectedErrors: /status of 40[09]/};

test('should let an instructor clock in, mend a forgotten clock-out and add a record', async ({
    backend,
    academy,
    open,
}) => {
    const page = await open(academy.instructor, REFUSED);
    await tab(page, 'Work').click();
    await button(page, 'Clock in').click();
    await expect(text(page, 'Clocked in: Today 08:00')).toBeVisible();
    backend.setTime('2027-03-01 10:10');
    await button(page, 'Clock out').click();
    await expect(text(page, '2 h 10 min')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Clock in').click();
    await expect(text(page, 'Working')).toBeVisible();
    backend.setTime('2027-03-02 13:00');
    await page.reload();
    await button(page, 'Enter clock-out').click();
    await fillIn(page, {'Clock-out': '12:10'});
    await button(page, 'Save').click();
    await expect(text(page, '10:10–12:10')).toBeVisible();

    await button(page, 'Add record').click();
    await fillIn(page, {Date: '2027-03-01', 'Clock-in': '12:00', 'Clock-out': '15:00', 'Break (minutes)': '30'});
    await button(page, 'Save').click();
    await expect(text(page, 'This overlaps the record of 2027-03-01 10:10–12:10.')).toBeVisible();
    await expect(field(page, 'Break (minutes)')).toHaveValue('30');
    await expectAccessible(page);
    await fillIn(page, {Date: '2027-02-26'});
    await button(page, 'Save').click();
    await expect(text(page, 'February 2027')).toBeVisible();
    await expect(text(page, '2 h 30 min · 30 min break')).toBeVisible();
});

test('should let the director edit, approve and filter records', async ({academy, open}) => {
    const {director, instructor, colleague} = academy;
    await instructor.post('/work-records', worked('2027-03-01', '05:00', '06:00'));
    await instructor.post('/work-records', worked('2027-03-01', '06:00', '07:00'));
    await colleague.post('/work-records', worked('2027-03-01', '06:30', '07:30'));
    const own = await open(instructor, {path: 'work'});
    const page = await open(director);
    await tab(page, 'More').click();
    await button(page, 'Work records').click();

    await button(page, /Teacher Park/).click();
    await fillIn(page, {'Break (minutes)': '15'});
    await checkbox(page, 'Approved').click();
    await button(page, 'Save').click();
    await expect(text(page, 'Teacher Park')).toHaveCount(0);
    await checkbox(page, 'Select all').click();
    await expectAccessible(page);
    await button(page, 'Approve 2 records').click();
    await expect(text(own, 'Approved')).toHaveCount(2);
    await expect(button(own, /05:00/)).toHaveCount(0);

    await radio(page, 'Records').click();
    await button(page, 'All instructors').click();
    await radio(page, 'Teacher Park').click();
    await expect(text(page, 'Approved')).toHaveCount(1);
    await expect(text(page, '45 min · 15 min break')).toBeVisible();
    await expectAccessible(page);
});

test('should let the director plan a week that its instructor sees', async ({academy, open}) => {
    const narrow = {path: 'work', viewport: {width: 320, height: 640}};
    const own = await open(academy.instructor, narrow);
    const page = await open(academy.director, {...narrow, ...REFUSED});
    await radio(own, 'Shifts').click();
    await radio(page, 'Shifts').click();

    await button(group(page, 'Teacher Lee'), 'Add shift on Sun').click();
    await checkbox(page, 'Sat').click();
    await fillIn(page, {Start: '14:00', End: '13:00'});
    await button(page, 'Save').click();
    await expect(text(page, 'The end must come after the start.')).toBeVisible();
    await fillIn(page, {End: '18:30'});
    await button(page, 'Save').click();
    await expect(dialog(page, 'Add shift')).toHaveCount(0);

    await expect(button(group(page, 'Teacher Lee'), 'Sun 14:00–18:30')).toBeVisible();
    await expect(group(own, 'Sat 14:00–18:30')).toBeVisible();
    await expect(text(own, 'Teacher Park')).toHaveCount(0);
    await expectAccessible(page);
    await expectAccessible(own);
});

test('should show a removed instructor their records, read-only', async ({academy, open}) => {
    const {director, instructor} = academy;
    await addApproved(director, instructor, worked('2027-03-01', '05:00', '06:00'));
    await instructor.post('/work-records', worked('2027-03-01', '06:00', '07:00'));
    const membership = await director.delete(`/members/${instructor.membership.id}`);
    const page = await open({...instructor, membership});

    await button(page, 'Work records').click();
    await expect(text(page, '06:00–07:00')).toBeVisible();
    await expect(button(page, /Clock in|Add record|06:00/)).toHaveCount(0);
    await expectAccessible(page);
});
