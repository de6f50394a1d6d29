/**
 * Every route, by area, as `[outcomes, prepare]`. `prepare({director, owner})` sets up a new academy
 * for one valid request and gives `{params, query, body, file}`, and for a list the id that it `shows`.
 * The outcomes are the product's rules, and are never read from the routes themselves.
 */
import {assignTask, joinWithCode, newEmail, PASSWORD, reportTask, seoulIso, setRule} from '../academy.js';
import {fileForm} from '../client.js';
import {draftContract} from '../contracts.js';
import {addParent, PARENT, writeTo} from '../parents.js';
import {drawWorksheet} from '../pictures.js';
import {addEvent, eventBody} from '../schedule.js';
import {addApproved, payHourly, worked} from '../work.js';
import {
    ANYONE,
    ASSIGNING,
    DIRECTORS,
    DIRECTORS_LIST,
    DIRECTORS_RECORD,
    EMPTY,
    kept,
    OWN_LIST,
    OWN_RECORD,
    OWNERS_STEP,
    PERSONAL_LIST,
    SHARED_LIST,
    SHARED_RECORD,
    SIGNED_IN,
    STAFF,
} from './outcomes.js';

export const MEMO = 'Doyun failed the sample test';

const PHOTO = {name: 'sheet.jpg', bytes: await drawWorksheet(0, {width: 30, height: 40})};
const PDF = {name: 'contract.pdf', bytes: Buffer.from('%PDF-1.7\n%%EOF\n')};
const DAY = '2027-03-01';
const DUE = seoulIso(`${DAY} 22:00`);

const valueOf = (given, ...context) => (typeof given === 'function' ? given(...context) : given);

/** A request without a record, one on the record that `make` gives, and a list that shows it. */
const plain = (body) => async (cast) => ({body: await valueOf(body, cast)});
const on = (make, body) => async (cast) => {
    const record = await make(cast);
    return {params: {id: record.id}, body: await valueOf(body, cast, record)};
};
const listing = (make, query) => async (cast) => {
    const record = await make(cast);
    return {shows: record.id, query: {limit: 50, ...valueOf(query, cast, record)}};
};

const newAccount = () => ({email: newEmail(), password: PASSWORD, displayName: 'Teacher Choi'});
const member = ({owner}) => owner.membership;
const ofMember = ({owner}) => ({membershipId: owner.membership.id});
const invite = async ({director}) => (await director.post('/invites', {name: 'Choi', phone: PARENT.phone})).membership;
const applicant = async ({director}) => (await joinWithCode(director.url, director.academy.inviteCode)).membership;

const accounts = {
    'GET /health': [ANYONE, plain()],
    'POST /auth/signup': [ANYONE, plain(() => ({...newAccount(), academyName: 'Sample'}))],
    'POST /auth/join': [ANYONE, plain(async (cast) => ({...newAccount(), code: (await invite(cast)).inviteCode}))],
    'POST /auth/login': [
        ANYONE,
        plain(({owner}) => ({email: owner.user.email, password: PASSWORD, academyId: owner.academy.id})),
    ],
    'POST /auth/logout': [SIGNED_IN, plain()],
    'GET /me': [SIGNED_IN, plain()],
    'POST /me/password': [SIGNED_IN, plain({currentPassword: PASSWORD, newPassword: `${PASSWORD}-2`})],
    'PATCH /me': [STAFF, plain({displayName: 'Renamed', polishConsent: true})],
    'POST /me/push-tokens': [STAFF, plain({token: 'sample-push-token'})],
    'PATCH /academy': [DIRECTORS, plain({name: 'Renamed'})],
    'POST /academy/invite-code': [DIRECTORS, plain()],
};

const members = {
    'POST /invites': [DIRECTORS, plain({name: 'Choi', phone: PARENT.phone, email: PARENT.email})],
    'GET /members': [SHARED_LIST, listing(member)],
    'GET /members/:id': [OWN_RECORD, on(member)],
    'PATCH /members/:id': [
        DIRECTORS_RECORD,
        on(member, {payType: 'hourly', payAmount: 15000, payFrom: '2027-03', bankAccount: '110-123-456789'}),
    ],
    'DELETE /members/:id': [DIRECTORS_RECORD, on(member)],
    'POST /members/:id/admit': [DIRECTORS_RECORD, on(applicant)],
    'POST /members/:id/handover': [DIRECTORS_RECORD, on(member, ({director}) => ({assigneeId: director.id}))],
    'POST /members/:id/invite-code': [DIRECTORS_RECORD, on(invite, {language: 'ko'})],
    'GET /members/:id/invite-deliveries': [DIRECTORS_RECORD, on(invite)],
};

const task = ({director, owner}) => assignTask(director, owner);
const taskFields = ({owner}, existing) => ({
    title: 'Tidy up',
    description: 'Room 3',
    assigneeId: owner.id,
    dueAt: DUE,
    subItems: [{id: existing?.subItems[0].id, text: 'Desks'}, {text: 'Board'}],
});
const upload = ({owner}) => owner.upload(PHOTO.name, PHOTO.bytes);
const report = async (cast, fields) => reportTask(cast.owner, await task(cast), {memo: MEMO, ...fields});
const attachment = async (cast) => (await report(cast, {attachmentIds: [(await upload(cast)).id]})).attachments[0];

const tasks = {
    'GET /home': [PERSONAL_LIST, listing(task)],
    'GET /home with a report': [{...OWN_LIST, owner: EMPTY}, listing(report)],
    'GET /tasks': [OWN_LIST, listing(task, ({owner}) => ({status: 'todo', assigneeId: owner.id, date: DAY}))],
    'GET /tasks/:id': [OWN_RECORD, on(task)],
    'POST /tasks': [ASSIGNING, plain(taskFields)],
    'PATCH /tasks/:id': [DIRECTORS_RECORD, on(task, taskFields)],
    'PATCH /tasks/:id to complete': [OWNERS_STEP, on(task, {status: 'done'})],
    'DELETE /tasks/:id': [DIRECTORS_RECORD, on(task)],
    'PATCH /tasks/:id/sub-items/:subItemId': [
        OWNERS_STEP,
        async (cast) => {
            const {id, subItems} = await task(cast);
            return {params: {id, subItemId: subItems[0].id}, body: {checked: true}};
        },
    ],
    'GET /notifications': [PERSONAL_LIST, listing(task)],
    'POST /notifications/read': [STAFF, plain({ids: ['unknown']})],
};

const reports = {
    'POST /reports': [
        OWNERS_STEP,
        plain(async (cast) => {
            const {id} = await cast.owner.patch(`/tasks/${(await task(cast)).id}`, {status: 'done'});
            return {taskId: id, memo: MEMO, attachmentIds: [(await cast.owner.upload(PDF.name, PDF.bytes)).id]};
        }),
    ],
    'POST /reports/:id/review': [DIRECTORS_RECORD, on(report, {result: 'redo', comment: MEMO, dueAt: DUE})],
    'POST /attachments': [STAFF, () => ({file: PHOTO})],
    'GET /attachments/:id': [OWN_RECORD, on(attachment)],
    'GET /attachments/:id before a report': [OWNERS_STEP, on(upload)],
    'GET /attachments/:id/thumbnail': [OWN_RECORD, on(attachment)],
};

const rule = ({director, owner}) => setRule(director, owner);
const closure = ({director}) => director.post('/closures', {from: '2027-03-08', to: '2027-03-09'});
const RULE = {
    template: {title: 'Take attendance', description: 'Both classes', subItems: ['Call the roll']},
    frequency: 'weekly',
    weekdays: [1, 3],
    timeOfDay: '07:00',
};

const rules = {
    'GET /me/slots': [PERSONAL_LIST, listing(rule)],
    'GET /rules': [DIRECTORS_LIST, listing(rule)],
    'GET /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules': [ASSIGNING, plain(({owner}) => ({...RULE, assigneeId: owner.id, startToday: true}))],
    'POST /rules/batch': [ASSIGNING, plain(({owner, director}) => ({...RULE, assigneeIds: [owner.id, director.id]}))],
    'PATCH /rules/:id': [
        DIRECTORS_RECORD,
        on(rule, ({owner}) => ({...RULE, assigneeId: owner.id, active: false, resumeOn: '2027-03-10'})),
    ],
    'DELETE /rules/:id': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/clear-missed': [DIRECTORS_RECORD, on(rule)],
    'POST /rules/:id/skips': [DIRECTORS_RECORD, on(rule, {date: '2027-03-03'})],
    'DELETE /rules/:id/skips/:date': [
        DIRECTORS_RECORD,
        async (cast) => {
            const date = '2027-03-03';
            const {id} = await cast.director.post(`/rules/${(await rule(cast)).id}/skips`, {date});
            return {params: {id, date}};
        },
    ],
    'GET /closures': [SHARED_LIST, listing(closure)],
    'POST /closures': [DIRECTORS, plain({from: '2027-03-08', to: '2027-03-09'})],
    'DELETE /closures/:id': [DIRECTORS_RECORD, on(closure)],
};

const event = ({director, owner}) => addEvent(director, {instructorIds: [owner.id]});
const eventFields = ({owner}) => eventBody({instructorIds: [owner.id], room: '301'});
const POSTING = {title: 'English teacher', subject: 'English', hours: 'Weekdays', pay: '20,000원', body: 'Join us'};
const posting = ({director}) => director.post('/postings', POSTING);

const schedule = {
    'GET /events': [OWN_LIST, listing(event, {from: DAY, to: '2027-03-07'})],
    'GET /events/:id': [OWN_RECORD, on(event)],
    'POST /events': [ASSIGNING, plain((cast) => ({...eventFields(cast), repeatUntil: '2027-03-08'}))],
    'PATCH /events/:id': [DIRECTORS_RECORD, on(event, eventFields)],
    'DELETE /events/:id': [DIRECTORS_RECORD, on(event)],
    'GET /postings': [DIRECTORS_LIST, listing(posting)],
    'GET /postings/:id': [DIRECTORS_RECORD, on(posting)],
    'POST /postings': [DIRECTORS, plain(POSTING)],
    'PATCH /postings/:id': [DIRECTORS_RECORD, on(posting, POSTING)],
    'DELETE /postings/:id': [DIRECTORS_RECORD, on(posting)],
    // One person's consent is no other's.
    'POST /polish': [
        {...DIRECTORS, stranger: 403},
        plain(async ({director, owner}) => {
            for (const person of [director, owner]) await person.patch('/me', {polishConsent: true});
            return {text: POSTING.body};
        }),
    ],
};

const draft = ({director, owner}) => draftContract(director, owner);
const printed = async (cast) =>
    cast.director.post(`/contracts/${(await draft(cast)).id}/pdf`, fileForm(PDF.name, PDF.bytes));
const sent = async (cast) => cast.director.post(`/contracts/${(await printed(cast)).id}/send`);
const pdfOf = (make) => async (cast) => {
    const {id, pdfUrl} = await make(cast);
    return {params: {id, pdfId: pdfUrl.split('/').at(-1)}};
};
const contractFields = (cast) => ({
    ...ofMember(cast),
    startDate: DAY,
    endDate: '2027-12-31',
    payType: 'monthly',
    payAmount: 2500000,
    weeklyHours: 40,
    duties: 'Teaching',
    terms: 'Payday is the 10th',
});

const contracts = {
    'GET /contracts': [kept(OWN_LIST), listing(sent, ofMember)],
    'GET /contracts of drafts': [{...OWN_LIST, owner: EMPTY, removed: EMPTY}, listing(draft)],
    'GET /contracts/:id': [kept(OWN_RECORD), on(sent)],
    'GET /contracts/:id of a draft': [DIRECTORS_RECORD, on(draft)],
    'GET /contracts/:id/pdf/:pdfId': [kept(OWN_RECORD), pdfOf(sent)],
    'GET /contracts/:id/pdf/:pdfId of a draft': [DIRECTORS_RECORD, pdfOf(printed)],
    'POST /contracts': [DIRECTORS_RECORD, plain(contractFields)],
    'PATCH /contracts/:id': [DIRECTORS_RECORD, on(draft, contractFields)],
    'DELETE /contracts/:id': [DIRECTORS_RECORD, on(draft)],
    'POST /contracts/:id/pdf': [DIRECTORS_RECORD, async (cast) => ({...(await on(draft)(cast)), file: PDF})],
    'POST /contracts/:id/send': [DIRECTORS_RECORD, on(printed)],
    'POST /contracts/:id/agree': [OWNERS_STEP, on(sent)],
};

const WORKED = worked('2027-02-01', '14:00', '19:00', {breakMinutes: 30});
const record = ({owner}) => owner.post('/work-records', WORKED);
const recordFields = (cast) => ({...WORKED, ...ofMember(cast)});
const SHIFT = {weekday: 1, start: '14:00', end: '19:00'};
const shift = (cast) => cast.director.post('/shifts', {...SHIFT, ...ofMember(cast)});

const work = {
    'GET /work-records': [
        kept(OWN_LIST),
        listing(record, (cast) => ({...ofMember(cast), month: '2027-02', approved: 'false'})),
    ],
    'POST /work-records': [OWN_RECORD, plain(recordFields)],
    'PATCH /work-records/:id': [OWN_RECORD, on(record, recordFields)],
    'PATCH /work-records/:id to approve': [DIRECTORS_RECORD, on(record, {approved: true})],
    'DELETE /work-records/:id': [OWN_RECORD, on(record)],
    'POST /work-records/approve': [DIRECTORS_RECORD, plain(async (cast) => ({ids: [(await record(cast)).id]}))],
    'POST /work-records/clock-in': [{...STAFF, director: 403, stranger: 403}, plain()],
    // Each ends only their own record, and the others have none.
    'POST /work-records/clock-out': [
        {...STAFF, director: 409, colleague: 409, stranger: 409},
        async ({owner}) => {
            const {id} = await owner.post('/work-records/clock-in');
            await owner.patch(`/work-records/${id}`, {clockIn: seoulIso(`${DAY} 07:00`)});
            return {};
        },
    ],
    'GET /shifts': [OWN_LIST, listing(shift)],
    'POST /shifts': [DIRECTORS_RECORD, plain((cast) => ({...SHIFT, ...ofMember(cast)}))],
    'PATCH /shifts/:id': [DIRECTORS_RECORD, on(shift, SHIFT)],
    'DELETE /shifts/:id': [DIRECTORS_RECORD, on(shift)],
};

const run = async ({director, owner}) => {
    await payHourly(director, owner, 15000);
    await addApproved(director, owner, WORKED);
    return director.post('/payroll-runs', {month: '2027-02'});
};
const finalized = async (cast) => cast.director.post(`/payroll-runs/${(await run(cast)).id}/finalize`);
const lineOf = (make) => async (cast) => (await make(cast)).lines[0];

const payroll = {
    'GET /payroll-runs': [DIRECTORS_LIST, listing(run, {month: '2027-02'})],
    'GET /payroll-runs/:id': [DIRECTORS_RECORD, on(finalized)],
    'POST /payroll-runs': [DIRECTORS, plain({month: '2027-03'})],
    'POST /payroll-runs/:id/recalculate': [DIRECTORS_RECORD, on(run)],
    'POST /payroll-runs/:id/finalize': [DIRECTORS_RECORD, on(run)],
    'POST /payroll-runs/:id/reopen': [DIRECTORS_RECORD, on(finalized, {reason: 'A record was missing'})],
    'PATCH /pay-lines/:id': [DIRECTORS_RECORD, on(lineOf(run), {gross: 80000, deductions: 2000, note: 'Bonus'})],
    'GET /pay-lines': [kept(PERSONAL_LIST), listing(lineOf(finalized))],
    'GET /pay-lines of a draft': [{...PERSONAL_LIST, owner: EMPTY, removed: EMPTY}, listing(lineOf(run))],
};

const parent = ({owner}) => addParent(owner);
// With no channel set up, a message fails at once.
const failedMessage = async (cast) => writeTo(cast.owner, await parent(cast), 'sms', MEMO);

const parents = {
    'GET /channels': [DIRECTORS, plain()],
    'GET /parents': [SHARED_LIST, listing(parent, {search: PARENT.phone})],
    'GET /parents/:id': [SHARED_RECORD, on(parent)],
    'POST /parents': [STAFF, plain(PARENT)],
    'PATCH /parents/:id': [SHARED_RECORD, on(parent, PARENT)],
    'DELETE /parents/:id': [OWN_RECORD, on(parent)],
    'GET /parents/:id/messages': [SHARED_RECORD, on(parent)],
    'POST /parents/:id/messages': [SHARED_RECORD, on(parent, {body: MEMO, channel: 'sms'})],
    'POST /messages/:id/resend': [SHARED_RECORD, on(failedMessage)],
};

const AREAS = {accounts, members, tasks, reports, rules, schedule, contracts, work, payroll, parents};

/** Words after a route tell apart its several cases. */
export const CASES = Object.entries(AREAS).flatMap(([area, rows]) =>
    Object.entries(rows).map(([name, [outcomes, prepare]]) => {
        const [method, path] = name.split(' ');
        return {area, name, method, path, route: `${method} ${path}`, outcomes, prepare};
    }),
);

export const CASES_BY_AREA = Object.keys(AREAS).map((area) => [area, CASES.filter((entry) => entry.area === area)]);
