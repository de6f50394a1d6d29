import {assignTask, hire, reportTask, seoulIso} from '../testing/academy.js';
import {drawWorksheet} from '../testing/pictures.js';
import {
    button,
    checkbox,
    expect,
    expectAccessible,
    group,
    heading,
    NETWORK_ERRORS,
    pickFiles,
    radio,
    tab,
    test,
    text,
} from './support/fixtures.js';

const LONG =
    '중학교 2학년 심화반 기말고사 대비 서술형 문항 채점과 오답 노트 확인 후 학부모님께 결과 안내하기 띄어쓰기없이아주길게이어지는업무제목도있습니다';

const OFFLINE_OR_REFUSED = new RegExp(`${NETWORK_ERRORS.source}|status of 404`);

const PALETTES = {
    light: {isDark: false, isColourBlind: false},
    dark: {isDark: true, isColourBlind: false},
    'colour-blind light': {isDark: false, isColourBlind: true},
    'colour-blind dark': {isDark: true, isColourBlind: true},
};

const fillAcademy = async (director) => {
    const instructor = await hire(director, '이름이아주긴선생님 남궁민수 수학 전임');
    const assign = (fields) =>
        assignTask(director, instructor, {title: LONG, description: LONG, subItems: [{text: LONG}], ...fields});
    const report = async (task) => {
        const files = [
            await instructor.upload(`${LONG}.jpg`, await drawWorksheet()),
            await instructor.upload(`${LONG}.hwp`, 'text'),
        ];
        return reportTask(instructor, task, {memo: LONG, attachmentIds: files.map(({id}) => id)});
    };
    const yesterday = {dueAt: seoulIso('2027-02-28 18:00')};
    const [redo, submitted] = [await assign(yesterday), await assign(yesterday)];
    for (const fields of [{}, yesterday, {dueAt: seoulIso('2027-03-20 18:00')}]) await assign(fields);
    await director.post(`/reports/${(await report(redo)).id}/review`, {result: 'redo', comment: LONG});
    await report(submitted);
    return {instructor, redo};
};

for (const [name, palette] of Object.entries(PALETTES)) {
    test(`should hold at 320 px with long Korean titles, and pass axe, in the ${name} palette`, async ({
        backend,
        academy: {director},
        open,
    }, {outputDir}) => {
        test.slow();
        const {instructor, redo} = await fillAcademy(director);
        const options = {language: 'ko', preferences: palette, viewport: {width: 320, height: 640}};
        let shots = 0;
        const check = async (page, shown) => {
            await expect(shown.first()).toBeVisible();
            await expectAccessible(page);
            await page.screenshot({path: `${outputDir}/${String((shots += 1)).padStart(2, '0')}.png`});
        };
        const visit = async (page, control, shown) => {
            await control.first().click();
            await check(page, shown);
        };

        const guest = await open(backend.anonymous, options);
        await check(guest, button(guest, '로그인'));
        await visit(guest, button(guest, '코드로 참여'), heading(guest, '가입'));

        const mine = await open(instructor, {...options, expectedErrors: OFFLINE_OR_REFUSED});
        await check(mine, heading(mine, '다가오는 업무'));
        await visit(mine, button(mine, LONG), heading(mine, '진행 기록과 댓글'));
        await visit(mine, button(mine, '완료 보고'), text(mine, '2/10'));

        await mine.context().setOffline(true);
        await pickFiles(mine, '파일', [{name: `${LONG}.txt`, mimeType: 'text/plain', buffer: Buffer.from('text')}]);
        await check(mine, text(mine, '3/10'));
        await visit(mine, button(mine, '보고 보내기'), button(mine, '이대로 보고하기'));
        await visit(mine, button(mine, '이대로 보고하기'), group(mine, /^보내지 못한 보고/));
        await button(mine, '뒤로').click();
        await visit(mine, checkbox(mine, LONG), mine.getByRole('img', {name: '전송 전'}));
        await mine.route('**/attachments', (route) => route.abort());
        await mine.context().setOffline(false);
        await check(mine, button(mine, '확인하기'));
        await visit(mine, button(mine, '확인하기'), button(mine, /^업로드 실패/));
        await director.delete(`/tasks/${redo.id}`);
        await mine.unrouteAll();
        await visit(mine, button(mine, /^업로드 실패/), group(mine, /^보내지 못한 보고/).getByRole('alert'));
        await mine.goto('alerts');
        await check(mine, text(mine, LONG));

        const desk = await open(director, options);
        await check(desk, text(desk, LONG));
        await visit(desk, text(desk, LONG), heading(desk, '진행 기록과 댓글'));
        await visit(desk, button(desk, `${LONG}.jpg`), button(desk, '저장하기'));
        await button(desk, '닫기').click();
        await visit(desk, button(desk, '보완 요청'), button(desk, '요청 보내기'));
        await button(desk, '닫기').click();
        await button(desk, '뒤로').click();
        await visit(desk, tab(desk, '업무'), button(desk, '상태'));
        await button(desk, '새 업무').last().click();
        await button(desk, '세부 항목 추가').click();
        await visit(desk, radio(desk, '매주'), text(desk, '요일'));
        await visit(desk, radio(desk, '매월'), text(desk, '매월 며칠'));
        await visit(desk, button(desk, '추가 설정'), text(desk, '완료 방식'));
        await desk.goto('');
        await visit(desk, button(desk, '월별 현황'), heading(desk, '월별 현황'));
        await desk.goto('reviews');
        await check(desk, text(desk, LONG));
        await desk.goto('more');
        await check(desk, heading(desk, '화면'));
    });
}
