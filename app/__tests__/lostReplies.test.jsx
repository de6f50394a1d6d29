import {screen, waitFor} from '@testing-library/react-native';
import {useOutbox} from '@/stores/outboxStore';
import {assignTask, newEmail, PASSWORD, reportTask} from '@/testing/academy';
import {goTo, launch, pick, press, setUpApp, type} from '@/testing/jest/app';
import {failWrites, restoreRequests} from '@/testing/jest/network';
import {addParent, threadOf} from '@/testing/parents';

const world = setUpApp();
afterEach(restoreRequests);

const pressUnanswered = async (name, fates = ['droppedReply']) => {
    const idle = failWrites(...fates);
    await press(name);
    await screen.findByText(/^The server cannot be reached/);
    await idle();
};

const expectListed = (address, items) =>
    waitFor(async () => expect(await world.director.all(address)).toMatchObject(items));

/** An editor's first date is right once Home has brought the server's time. */
const openHome = async () => {
    await launch(world.director);
    await screen.findByText('Teacher Park');
};

const startTask = async () => {
    await openHome();
    await goTo('TaskEditor', {assigneeId: world.instructor.id});
    await type('Title', 'Tidy the rom');
    await pressUnanswered('Save');
};

it('should make one task, with the correction', async () => {
    await startTask();
    await type('Title', 'Tidy the room');
    await press('Save');
    await expectListed('/tasks', [{title: 'Tidy the room'}]);
});

it('should say that the task was saved when the next try would make it recurring', async () => {
    await startTask();
    await press('Daily', 'radio');
    await press('Save');
    await screen.findByText(/^Your earlier try had already been saved/);
    expect(await world.director.all('/rules')).toEqual([]);
});

it('should make one posting, whichever of the tries was saved', async () => {
    await launch(world.director);
    await goTo('PostingEditor');
    await type('Title', 'First');
    await pressUnanswered('Save', ['droppedRequest']);
    await type('Title', 'Second');
    await pressUnanswered('Save');
    await type('Title', 'First');
    await press('Save');
    await expectListed('/postings', [{title: 'First'}]);
});

it('should take back a correction whose reply was lost too', async () => {
    await launch(world.director);
    await goTo('PostingEditor');
    await type('Title', 'First');
    await pressUnanswered('Save');
    await type('Title', 'Second');
    await pressUnanswered('Save', ['pass', 'droppedReply']);
    await type('Title', 'First');
    await press('Save');
    await expectListed('/postings', [{title: 'First'}]);
});

it('should take back an edit whose reply was lost, and see no conflict in it', async () => {
    const {id} = await world.director.post('/postings', {title: 'Teacher'});
    await launch(world.director);
    await goTo('PostingEditor', {postingId: id});
    await type('Title', 'Tutor');
    await pressUnanswered('Save');
    await expectListed('/postings', [{title: 'Tutor'}]);
    await type('Title', 'Teacher');
    await press('Save');
    await expectListed('/postings', [{title: 'Teacher'}]);
});

describe('a class series', () => {
    beforeEach(async () => {
        await openHome();
        await goTo('ScheduleEditor');
        await type('Title', 'Algebra');
        await pick('Repeat weekly until', '2027-03-15');
        await pressUnanswered('Save');
    });

    it('should be made once, with the correction on every class', async () => {
        await type('Room', '301');
        await press('Save');
        await expectListed('/events', Array(3).fill({room: '301'}));
    });

    it('should say that it was saved when the next try starts on another date', async () => {
        await pick('Start date', '2027-03-02');
        await press('Save');
        await screen.findByText(/^Your earlier try had already been saved/);
        expect(await world.director.all('/events')).toHaveLength(3);
    });
});

describe('a message to a parent', () => {
    let parent;
    const expectSent = (bodies) =>
        waitFor(async () => expect((await threadOf(world.director, parent)).map(({body}) => body)).toEqual(bodies));
    const expectEmptyBox = () => waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
    beforeEach(async () => {
        parent = await addParent(world.director);
        await launch(world.director);
        await goTo('Conversation', {contactId: parent.id});
        await type('Message', 'See you at four');
        await pressUnanswered('Send');
    });

    it('should go once, also with another write between the tries', async () => {
        await press('Edit parent');
        await type('Student’s name', '한서윤');
        await press('Save');
        await screen.findByText('Parent of 한서윤');
        await press('Send');
        await expectEmptyBox();
        await expectSent(['See you at four']);
    });

    it('should go again when the same text is written anew', async () => {
        await type('Message', '');
        await type('Message', 'See you at four');
        await press('Send');
        await expectSent(['See you at four', 'See you at four']);
    });

    it('should say that it went before its correction, which stays in the box', async () => {
        await type('Message', 'See you at five');
        await press('Send');
        await screen.findByText(/^Your earlier try had already been saved/);
        await expectSent(['See you at four']);
        await press('Send');
        await expectSent(['See you at four', 'See you at five']);
    });
});

it.each([
    ['Join with code', 'Invite code'],
    ['Create academy', 'Academy name'],
])('should sign in at the second tap on %s', async (action, label) => {
    const {code} = await world.director.post('/invites', {name: 'Choi'});
    await launch(world.backend.anonymous);
    await press(action);
    await type(label, code);
    await type('Your name', 'Choi');
    await type('E-mail', newEmail());
    await type('Password', PASSWORD);
    await pressUnanswered(action);
    await press(action);
    expect(await screen.findByRole('tab', {name: 'Tasks'})).toBeOnTheScreen();
});

it('should not call a comment unsent that went with an acceptance', async () => {
    const {director, instructor} = world;
    const {taskId} = await reportTask(instructor, await assignTask(director, instructor));
    await reportTask(instructor, await assignTask(director, instructor, {title: 'Lock up'}));
    await launch(director);
    await goTo('TaskDetail', {taskId});
    await type('Comment', 'Thanks ');
    await pressUnanswered('Accept with comment');
    await press('Back');
    await press(/^Accept Lock up/);
    await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
});
