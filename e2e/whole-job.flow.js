import {PASSWORD} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {
    button,
    checkbox,
    expect,
    field,
    fillIn,
    group,
    pickFiles,
    radio,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

test('should run the whole job, from an empty academy to an accepted recurring task', async ({backend, open}) => {
    const director = await open();
    const instructor = await open();

    await test.step('check 1: a new director sees what to do first', async () => {
        await button(director, 'Create academy').click();
        await fillIn(director, {
            'Academy name': 'Sample Academy',
            'Your name': 'Director Kim',
            'E-mail': 'Kim@Example.com ',
            Password: PASSWORD,
        });
        await button(director, 'Create academy').click();
        await expect(button(director, 'Create task')).toBeVisible();
        await expect(button(director, 'Invite instructor')).toBeVisible();
    });

    await test.step('check 2: an instructor joins by code and is active', async () => {
        await button(director, 'Invite instructor').click();
        await fillIn(director, {Name: 'Teacher Lee', Phone: '010-1234-5678'});
        await button(director, 'Invite').click();
        const code = await text(director, /^[A-Z2-9]{6}$/).textContent();
        await button(director, 'Done').click();

        await button(instructor, 'Join with code').click();
        await fillIn(instructor, {
            'Invite code': code.toLowerCase().replace(/.../, '$& '),
            'Your name': 'Teacher Lee',
            'E-mail': 'lee@example.com',
            Password: PASSWORD,
        });
        await button(instructor, 'Join with code').click();
        await expect(region(instructor, 'Today')).toBeVisible();
        await tab(director, 'Roster').click();
        await expect(director.getByLabel(/Teacher Lee/).filter({visible: true, hasText: 'Active'})).toBeVisible();
        await tab(director, 'Home').click();
    });

    await test.step('a daily task arrives on the open Home at its time', async () => {
        await button(director, 'New task').click();
        await field(director, 'Title').fill('Take attendance');
        await radio(director, 'Daily').click();
        await checkbox(director, 'Teacher Lee').click();
        await field(director, 'Time of day').fill('08:01');
        for (const [index, item] of ['Call the roll', 'Phone absentees', 'File the sheet'].entries()) {
            await button(director, 'Add sub-item').click();
            await field(director, `Sub-item ${index + 1}`).fill(item);
        }
        await button(director, 'Save').click();
        await expect(text(director, /Every day at 08:01/)).toBeVisible();
        await expect(button(director, 'Save')).toBeHidden();
        await button(director, 'Back').click();

        await backend.advance('2027-03-01 08:01');
        await expect(instructor.getByRole('alert')).toContainText('New task');
    });

    const card = group(instructor, 'Take attendance');

    await test.step('check 3: checking all three sub-items makes it done', async () => {
        for (const item of ['Call the roll', 'Phone absentees', 'File the sheet']) await checkbox(card, item).click();
        await expect(text(card, 'Done')).toBeVisible();
        await expect(region(director, 'Today’s progress')).toContainText('1/1');
    });

    await test.step('check 4: a report with two photos and a memo goes to review', async () => {
        await button(card, 'Report completion').click();
        await field(instructor, 'Memo').fill('Two were absent');
        const photos = await Promise.all(
            [0, 1].map(async (n) => ({name: `sheet-${n}.jpg`, mimeType: 'image/jpeg', buffer: await drawWorksheet(n)})),
        );
        await pickFiles(instructor, 'Photos', photos);
        await expect(text(instructor, '2/10')).toBeVisible();
        await button(instructor, 'Submit report').click();
        await expect(text(instructor, 'Submitted')).toBeVisible();

        const first = region(director, 'To review').getByRole('group').first();
        await expect(first).toContainText('Two were absent');
        await expect(tab(director, 'Home, 1')).toBeVisible();
        await text(first, 'Two were absent').click();
        await expect(region(director, 'Report').locator('img')).toHaveCount(2);
    });

    await test.step('check 5: a redo needs a comment, and the instructor gets a push', async () => {
        await button(director, 'Request redo').click();
        await button(director, 'Send request').click();
        await expect(text(director, 'Say what needs to be redone.')).toBeVisible();
        await expect(text(instructor, 'Submitted')).toBeVisible();

        await field(director, 'What needs redoing').fill('Name the absentees');
        await button(director, 'Send request').click();
        await button(instructor, /Director Kim requested a redo/).click();
        await expect(text(instructor, 'The director asked for a redo')).toBeVisible();
    });

    await test.step('the second report starts from the first, and is accepted', async () => {
        await expect(region(instructor, 'History and comments')).toContainText('Name the absentees');
        await button(instructor, 'Report completion').click();
        await expect(field(instructor, 'Memo')).toHaveValue('Two were absent');
        await button(instructor, 'Remove sheet-0.jpg').click();
        await button(instructor, 'Fixed as requested.').click();
        await button(instructor, 'Submit report').click();

        await region(director, 'To review')
            .getByRole('button', {name: /Fixed as requested/})
            .click();
        await expect(region(director, 'Report').locator('img')).toHaveCount(1);
        await button(director, 'Accept').click();
        await expect(text(director, 'No reports are waiting.')).toBeVisible();
        await expect(region(instructor, 'History and comments').getByRole('listitem')).toHaveText([
            /Assigned/,
            /Completed/,
            /Reported/,
            /Sent back/,
            /Reported/,
            /Report accepted/,
        ]);
    });
});
