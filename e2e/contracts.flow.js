import {execFileSync} from 'node:child_process';
import {draftContract, sendContract} from '../testing/contracts.js';
import {
    button,
    dialog,
    expect,
    expectAccessible,
    field,
    fillIn,
    radio,
    region,
    tab,
    test,
    text,
} from './support/fixtures.js';

const savePdf = async (page) => {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Open PDF').click()]);
    return execFileSync('pdftotext', [await download.path(), '-'], {encoding: 'utf8'});
};

test('check 7: should preview the terms entered and store the PDF, which the instructor agrees to', async ({
    academy,
    open,
}) => {
    const director = await open(academy.director, {path: 'more'});
    const instructor = await open(academy.instructor, {path: 'more'});
    await button(instructor, 'Contracts').click();

    await test.step('a draft is written, with a mistake first', async () => {
        await button(director, 'Contracts').click();
        await button(director, 'New contract').click();
        await radio(director, 'Teacher Lee').click();
        await fillIn(director, {
            'Start date': '2027-03-02',
            'End date (optional)': '2027-02-28',
            'Amount (won)': '15,000원',
            'Weekly hours': '17.5',
            Duties: '중등 영어 수업',
            'Special terms': 'Workplace: 本院 3층\n<b>교재비</b> 지원',
        });
        await button(director, 'Save draft').click();
        await expect(text(director, 'The end must come after the start.')).toBeVisible();
        await expectAccessible(director);
        await field(director, 'End date (optional)').fill('2028-02-29');
        await button(director, 'Save draft').click();
        await expect(text(director, /It has no PDF yet/)).toBeVisible();
    });

    await test.step('Generate PDF previews it and stores the file', async () => {
        await button(director, 'Generate PDF').click();
        const saved = await savePdf(director);
        for (const term of [
            'From 2 March 2027 to 29 February 2028',
            '15,000 won an hour',
            '17.5 hours a week',
            '중등 영어 수업',
            'Workplace: 本院 3층',
            '<b>교재비</b> 지원',
        ]) {
            await expect(region(director, 'Preview')).toContainText(term);
            expect(saved).toContain(term);
        }
        expect(await academy.director.all('/contracts')).toMatchObject([{status: 'draft', pdfUrl: expect.any(String)}]);
        await expectAccessible(director);
    });

    await test.step('the instructor sees it once sent, and agrees', async () => {
        await expect(text(instructor, /once your director sends it/)).toBeVisible();
        await button(director, 'Send').click();
        await button(dialog(director), 'Send').click();
        await button(instructor, /15,000 won an hour/).click();
        expect(await savePdf(instructor)).toContain('중등 영어 수업');
        await expectAccessible(instructor);
        await button(instructor, 'Agree').click();
        await button(dialog(instructor), 'Agree').click();
        await expect(text(director, 'Signed')).toBeVisible();
        await button(director, 'Back').click();
        await expect(button(director, /Teacher Lee.*Signed/)).toBeVisible();
        await expectAccessible(director);
    });
});

test('should save the new PDF after an edit, not the one opened before', async ({academy, open}) => {
    const {id} = await draftContract(academy.director, academy.instructor);
    const page = await open(academy.director, {path: `contracts/${id}`});
    await button(page, 'Generate PDF').click();
    expect(await savePdf(page)).toContain('시급 15,000원');

    await button(page, 'Edit contract').click();
    await field(page, 'Amount (won)').fill('18000');
    await button(page, 'Generate PDF').click();
    await expect(region(page, 'Preview')).toContainText('시급 18,000원');
    expect(await savePdf(page)).toContain('시급 18,000원');
});

test('should let a removed instructor save their contract but not agree', async ({academy, open}) => {
    const {director, instructor} = academy;
    await sendContract(director, instructor);
    await director.delete(`/members/${instructor.membership.id}`);
    const page = await open({...instructor, ...(await instructor.get('/me'))});

    await tab(page, 'More').click();
    await button(page, 'Contracts').click();
    await button(page, /15,000 won an hour/).click();
    expect(await savePdf(page)).toContain('근무 장소: 본원 3층');
    await expect(button(page, 'Agree')).toHaveCount(0);
});

test('should withdraw a wrong amount from under its reader, and pay the corrected one', async ({academy, open}) => {
    const {id} = await sendContract(academy.director, academy.instructor, {payAmount: 180000, terms: '월∼금 초․중등'});
    const director = await open(academy.director, {path: `contracts/${id}`});
    const instructor = await open(academy.instructor, {path: `contracts/${id}`, expectedErrors: /status of 403/});
    await expect(button(instructor, 'Agree')).toBeVisible();

    await button(director, 'Withdraw').click();
    await button(dialog(director), 'Withdraw').click();
    await expect(text(instructor, 'The director has withdrawn this contract.')).toBeVisible();

    await button(director, 'Edit contract').click();
    await field(director, 'Amount (won)').fill('18000');
    await button(director, 'Generate PDF').click();
    expect(await savePdf(director)).toContain('월∼금 초․중등');
    await button(director, 'Send').click();
    await button(dialog(director), 'Send').click();
    await expect(region(instructor, 'Preview')).toContainText('시급 18,000원');
    await button(instructor, 'Agree').click();
    await button(dialog(instructor), 'Agree').click();
    await expect(text(director, 'Signed')).toBeVisible();
    expect((await academy.director.get(`/members/${academy.instructor.membership.id}`)).payAmount).toBe(18000);
});
