import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {navigationRef} from '@/app/RootNavigator';
import {goTo, launch, press, setUpApp, type} from '@/testing/jest/app';
import {addParent, threadOf, writeTo} from '@/testing/parents';

const world = setUpApp();

const expectScreen = (name) => waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

it('should add a parent, write to them under the sender’s name, and say why that failed', async () => {
    await launch(world.instructor);
    await goTo('Tabs', {screen: 'Parents'});
    await screen.findByText('No parents yet. Add one to write to them.');
    await type('Search by name or number', 'x');
    await screen.findByText('No parent matches this search.');
    const [add] = screen.getAllByRole('button', {name: 'Add parent'});
    fireEvent.press(add);
    await type('Parent’s name', '한지우');
    await type('Student’s name', '한도윤');
    await type('Phone', '010-12');
    await press('Save');
    await screen.findByText('Enter a phone number like 010-1234-5678.');
    await type('Phone', '010 1234 5678');
    await press('Save');

    await type('Message', '내일 뵙겠습니다.');
    await press('Send');
    expect(await screen.findByText('SMS is not set up for this academy.')).toBeOnTheScreen();
    expect(screen.getByText('Teacher Lee teacher')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
    await press('Resend');
    const [parent] = await world.director.all('/parents');
    expect(await threadOf(world.director, parent)).toMatchObject([{body: '내일 뵙겠습니다.', status: 'failed'}]);
});

it('should go to the Parents list on Android’s back button, wherever a conversation was opened', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => act(async () => listen.mock.calls.findLast(([name]) => name === 'hardwareBackPress')[1]());
    const parent = await addParent(world.director);
    await launch(world.director);

    for (const tab of ['Home', 'Tasks', 'Parents']) {
        await goTo('Tabs', {screen: tab});
        await expectScreen(tab);
        await goTo('Conversation', {contactId: parent.id});
        await screen.findByLabelText('Message');
        await pressBack();
        await expectScreen('Parents');
    }
    listen.mockRestore();
});

it('should ask before a typed message is lost', async () => {
    const parent = await addParent(world.director);
    await launch(world.director);
    await goTo('Conversation', {contactId: parent.id});
    await type('Message', '쓰는 중');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('쓰는 중');
    await press('Back');
    await press('Discard');
    await expectScreen('Parents');
});

it('should keep a typed message while a colleague replaces the parent’s address', async () => {
    const {director, instructor} = world;
    const parent = await addParent(director, {email: null});
    await launch(instructor);
    await goTo('Conversation', {contactId: parent.id});
    await type('Message', '쓰는 중');

    await director.patch(`/parents/${parent.id}`, {phone: null});
    await screen.findByRole('button', {name: 'Add phone or e-mail'});
    expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();

    await director.patch(`/parents/${parent.id}`, {email: 'mom@example.com'});
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('쓰는 중');
});

it('should show a colleague’s message live, folded when it is long', async () => {
    const parent = await addParent(world.director);
    await launch(world.instructor);
    await goTo('Conversation', {contactId: parent.id});
    await screen.findByText(/^No messages yet/);
    await writeTo(world.director, parent, 'email', `${'안내\n'.repeat(12)}마지막 줄`);

    await screen.findByText('Director Kim director');
    expect(screen.queryByText(/마지막 줄/)).toBeNull();
    await press('Show all');
    expect(screen.getByText(/마지막 줄/)).toBeOnTheScreen();
});

it('should ask for an address before writing, and delete a parent after a question', async () => {
    const parent = await addParent(world.instructor, {phone: null, email: null});
    await launch(world.instructor);
    await goTo('Conversation', {contactId: parent.id});
    await press('Add phone or e-mail');
    await type('E-mail', 'Mom@Example.com');
    await press('Save');
    await screen.findByPlaceholderText('Write an e-mail…');

    await press('Edit parent');
    await press('Delete parent');
    await press(/^Delete$/);
    await expectScreen('Parents');
    await expectGone('한지우');
    expect(await world.director.all('/parents')).toEqual([]);
});

it('should show the director that no channel is set up', async () => {
    await launch(world.director);
    await goTo('AcademySettings');
    expect(await screen.findAllByText('Not set up')).toHaveLength(3);
    expect(screen.getByText(world.director.academy.id)).toBeOnTheScreen();
});

it('should count a text’s parts, keep one that is too long, and offer a landline none', async () => {
    const parent = await addParent(world.director, {email: null});
    await launch(world.director);
    await goTo('Conversation', {contactId: parent.id});
    await type('Message', '가'.repeat(700));
    await screen.findByText('Goes as 12 texts (at most 10)');
    await press('Send');
    await screen.findByText(/^This text would go as 12 parts/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('가'.repeat(700));

    await world.director.patch(`/parents/${parent.id}`, {phone: '02-555-0123'});
    await screen.findByText(/^A landline cannot receive texts/);
    expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();
});
