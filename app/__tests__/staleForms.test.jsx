import {screen, waitFor} from '@testing-library/react-native';
import {assignTask, seoulIso, setRule} from '@/testing/academy';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {willPickFiles} from '@/testing/jest/pickers';
import {addParent} from '@/testing/parents';
import {worked} from '@/testing/work';

const world = setUpApp();
afterEach(restoreRequests);

const expectStored = (address, fields) =>
    waitFor(async () => expect(await world.director.get(address)).toMatchObject(fields));
const workTwoHours = () => world.instructor.post('/work-records', worked('2027-02-26', '14:00', '16:00'));
const correct = ({id}) => world.instructor.patch(`/work-records/${id}`, {clockOut: seoulIso('2027-02-26 19:00')});

it('should approve a record only with the hours that were on screen', async () => {
    const record = await workTwoHours();
    await launch(world.director);
    await goTo('Work');
    await press(/14:00.*16:00/);
    await press('Approved', 'checkbox');
    await correct(record);
    await press('Save');

    await screen.findByText('Changed meanwhile to: Fri 26 Feb 19:00');
    await expectStored('/work-records', {items: [{minutes: 300, approved: false}]});
    await press('Save');
    await expectStored('/work-records', {items: [{minutes: 300, approved: true}]});
});

it('should take the tick off a record whose hours change', async () => {
    const record = await workTwoHours();
    await launch(world.director);
    await goTo('Work');
    await press('Select all', 'checkbox');
    await screen.findByRole('button', {name: 'Approve 1 record'});
    await correct(record);
    await screen.findByText('5 h');
    expect(screen.queryByRole('button', {name: 'Approve 1 record'})).toBeNull();
});

it('should change only the title of a task that was edited meanwhile', async () => {
    const {director, instructor, colleague} = world;
    const task = await assignTask(director, instructor);
    await launch(director);
    await goTo('TaskEditor', {taskId: task.id});
    await type('Title', 'Fixed');
    const changes = {
        assigneeId: colleague.id,
        dueAt: seoulIso('2027-03-05 10:00'),
        subItems: [...task.subItems, {text: 'Added'}],
    };
    await director.patch(`/tasks/${task.id}`, changes);
    await press('Save');
    await expectStored(`/tasks/${task.id}`, {title: 'Fixed', ...changes});
});

it('should edit a sub-item of a task that was checked meanwhile', async () => {
    const {director, instructor} = world;
    const {id, subItems} = await assignTask(director, instructor);
    await launch(director);
    await goTo('TaskEditor', {taskId: id});
    await type('Sub-item 2', 'Mark in red');
    await instructor.patch(`/tasks/${id}/sub-items/${subItems[0].id}`, {checked: true});
    await press('Save');
    await expectStored(`/tasks/${id}`, {subItems: [{checked: true}, {text: 'Mark in red'}, {text: 'Record'}]});
});

it('should open the editor on what was just saved, before the detail is fetched again', async () => {
    const task = await assignTask(world.director, world.instructor);
    await launch(world.director);
    await goTo('TaskDetail', {taskId: task.id});
    await press('Edit');
    await type('Description', 'Room 3');
    await press('More options');
    willPickFiles([{name: 'seats.txt', content: 'A1'}]);
    await press('Files');
    await screen.findByText('seats.txt');
    interceptRequests(({method}) => (method === 'get' ? new Promise(() => {}) : 'pass'));
    await press('Save');
    await screen.findByText('Room 3');
    await press('Edit');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Room 3');
    expect(screen.getByText('seats.txt')).toBeOnTheScreen();
});

it('should not open the editor on a task’s earlier files when a list knows of newer ones', async () => {
    const {director, instructor} = world;
    const {id} = await assignTask(director, instructor);
    await launch(director);
    await goTo('TaskDetail', {taskId: id});
    await screen.findByText('History and comments');
    await press('Back');
    await director.patch(`/tasks/${id}`, {
        title: 'Renamed',
        attachmentIds: [(await director.upload('seats.txt', 'A1')).id],
    });
    await press('Tasks', 'tab');
    await screen.findByText('Renamed');

    let connect;
    const connection = new Promise((resolve) => (connect = resolve));
    interceptRequests(() => connection);
    await goTo('TaskEditor', {taskId: id});
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
    connect();
    expect(await screen.findByText('seats.txt')).toBeOnTheScreen();
});

it('should save the list as typed at the second try, after a sub-item was deleted elsewhere', async () => {
    const {id, subItems} = await assignTask(world.director, world.instructor);
    await launch(world.director);
    await goTo('TaskEditor', {taskId: id});
    await type('Sub-item 2', 'Mark in red');
    await world.director.patch(`/tasks/${id}`, {subItems: subItems.slice(1)});
    await press('Save');
    await screen.findByText('Changed meanwhile to: Mark, Record');
    await press('Save');
    await expectStored(`/tasks/${id}`, {subItems: [{text: 'Collect'}, {id: subItems[1].id, text: 'Mark in red'}, {}]});
});

it('should change only the title of a recurring task that was edited meanwhile', async () => {
    const {id} = await setRule(world.director, world.instructor);
    await launch(world.director);
    await goTo('TaskEditor', {ruleId: id});
    await type('Title', 'Roll call');
    await world.director.patch(`/rules/${id}`, {timeOfDay: '18:00', template: {description: 'Both classes'}});
    await press('Save');
    await expectStored(`/rules/${id}`, {
        timeOfDay: '18:00',
        template: {title: 'Roll call', description: 'Both classes'},
    });
});

it('should keep the number that a colleague gave a parent meanwhile', async () => {
    const {id} = await addParent(world.instructor);
    await launch(world.director);
    await goTo('Conversation', {contactId: id});
    await press('Edit parent');
    await type('Student’s name', '한서윤');
    await world.colleague.patch(`/parents/${id}`, {phone: '010-2222-3333'});
    await press('Save');
    await expectStored(`/parents/${id}`, {studentName: '한서윤', phone: '+821022223333'});
});

it('should save nothing when both changed a field, show the other value, and keep what was typed', async () => {
    const {id} = await world.director.post('/postings', {title: 'Teacher'});
    await launch(world.director);
    await goTo('PostingEditor', {postingId: id});
    await type('Title', 'Maths teacher');
    await type('Subject', 'Maths');
    await world.director.patch(`/postings/${id}`, {title: 'English teacher', pay: '20,000원'});
    await press('Save');

    await screen.findByText('Changed meanwhile to: English teacher');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maths teacher');
    await expectStored(`/postings/${id}`, {title: 'English teacher', subject: ''});
    await press('Save');
    await expectStored(`/postings/${id}`, {title: 'Maths teacher', subject: 'Maths', pay: '20,000원'});
});

it('should follow a record until the form is touched, and keep the text when the record is deleted', async () => {
    const {id} = await world.director.post('/postings', {title: 'Teacher'});
    await launch(world.director);
    await goTo('PostingEditor', {postingId: id});
    await screen.findByDisplayValue('Teacher');
    await world.director.patch(`/postings/${id}`, {title: 'English teacher'});
    await screen.findByDisplayValue('English teacher');

    await type('Subject', 'Grammar');
    await world.director.delete(`/postings/${id}`);
    await press('Save');
    await screen.findByText('This no longer exists.');
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Grammar');
});
