import {readFileSync} from 'node:fs';
import {screen, waitFor} from '@testing-library/react-native';
import {printToFileAsync} from 'expo-print';
import {Platform} from 'react-native';
import {draftContract, sendContract} from '@/testing/contracts';
import {goTo, launch, pick, press, setUpApp, type} from '@/testing/jest/app';
import {File, pathOf, plantFile, plantOutside, systemViewer} from '@/testing/jest/fileSystem';
import {payHourly} from '@/testing/work';

jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));

const PRINTED = '%PDF-1.4\n% as printed on a phone\n%%EOF\n';

const world = setUpApp();

beforeEach(() => {
    jest.clearAllMocks();
    // As Expo Go leaves it.
    const plant = Platform.OS === 'android' ? plantOutside : plantFile;
    printToFileAsync.mockImplementation(async () => ({uri: plant(PRINTED)}));
});

it('should print a new contract on the phone, store its PDF and send it', async () => {
    const {director, instructor} = world;
    await director.patch(`/members/${instructor.membership.id}`, {payType: 'monthly', payAmount: 2400000});
    await launch(director);
    await goTo('Contracts');
    await press('Write a contract');
    await press('Teacher Lee', 'radio');
    await type('Weekly hours', '40');
    await type('Duties', 'Reading <b>& writing');
    await press('Generate PDF');

    await screen.findByText(/^The PDF is saved/);
    expect(screen.getByText('2,400,000 won a month')).toBeOnTheScreen();
    expect(screen.getByText(/^Workplace, Working days and hours, Breaks/)).toBeOnTheScreen();
    const [[{html}]] = printToFileAsync.mock.calls;
    expect(html).toContain('<p>Reading &lt;b&gt;&amp; writing</p>');
    expect(html.includes('@page')).toBe(Platform.OS === 'android');
    expect(new File((await printToFileAsync.mock.results[0].value).uri).exists).toBe(false);

    await press('Send');
    await screen.findByText('Send to Teacher Lee?');
    await press('Send');
    await screen.findByText(/Waiting for the instructor to agree/);
    const [contract] = await instructor.all('/contracts');
    expect(String(await instructor.get(contract.pdfUrl))).toBe(PRINTED);
});

it('should show what is wrong at its field, and keep what was typed', async () => {
    await launch(world.director);
    await goTo('ContractEditor');
    await type('Amount (won)', '-5');
    await type('Weekly hours', '200');
    await type('Duties', 'Grammar');
    await press('Generate PDF');

    expect(await screen.findByText('Enter at least 0.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter hours above 0/)).toBeOnTheScreen();
    await press('Teacher Lee', 'radio');
    expect(screen.queryByText('This is required.')).toBeNull();
    expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('-5');
    expect(screen.getByLabelText('Duties')).toHaveDisplayValue('Grammar');
    expect(await world.director.all('/contracts')).toEqual([]);
});

it('should translate the starting terms only while they are untouched', async () => {
    await launch(world.director);
    await goTo('ContractEditor');
    await press('한국어', 'radio');
    expect(screen.getByLabelText('Special terms')).toHaveDisplayValue(/^근무 장소:/);
    await type('Special terms', '근무 장소: 본원');
    await press('English', 'radio');
    expect(screen.getByLabelText('Special terms')).toHaveDisplayValue('근무 장소: 본원');
});

it('should discard the PDF with an edit, and have the backend render one when the phone cannot print', async () => {
    const {director, instructor} = world;
    const {id} = await draftContract(director, instructor);
    await director.post(`/contracts/${id}/pdf`);
    await launch(director);
    await goTo('ContractDetail', {contractId: id});
    await press('Edit contract');
    await type('Amount (won)', '18,000원');
    await press('Save draft');

    await screen.findByText(/It has no PDF yet/);
    expect(screen.getByText('시급 18,000원')).toBeOnTheScreen();
    printToFileAsync.mockRejectedValue(new Error('No WebView'));
    await press('Generate PDF');
    await screen.findByText(/^The PDF is saved/);
    expect(String(await director.get((await director.get(`/contracts/${id}`)).pdfUrl))).toContain('NotoSansKR');
});

it('should delete a draft after asking', async () => {
    await draftContract(world.director, world.instructor);
    await launch(world.director);
    await goTo('Contracts');
    await press(/^Teacher Lee/);
    await press('Delete draft');
    await press('Delete');
    expect(await screen.findByText('No contracts yet.')).toBeOnTheScreen();
});

it('should let the instructor open the PDF and agree', async () => {
    const {director, instructor} = world;
    const {id, pdfUrl} = await sendContract(director, instructor);
    await launch(instructor);
    await goTo('Contracts');
    await press(/^15,000 won an hour/);
    await press('Open PDF');
    await waitFor(() => expect(systemViewer).toHaveBeenCalled());
    const [[shared]] = systemViewer.mock.calls;
    expect(pathOf(shared)).toMatch(/근로계약서 Teacher Lee 2027-03-02\.pdf$/);
    expect(readFileSync(pathOf(shared)).equals(await instructor.get(pdfUrl))).toBe(true);

    await press('Agree');
    await screen.findByText('Agree to this contract?');
    await press('Agree');
    await screen.findByText(/^Agreed to/);
    expect((await director.get(`/contracts/${id}`)).status).toBe('signed');
});

it('should let a removed instructor read a contract but not agree', async () => {
    const {director, instructor} = world;
    await sendContract(director, instructor);
    await director.delete(`/members/${instructor.membership.id}`);
    await launch({...instructor, ...(await instructor.get('/me'))});
    await press('Contracts');
    await press(/^15,000 won an hour/);

    expect(await screen.findByText('근무 장소: 본원 3층')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open PDF'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Agree'})).toBeNull();
});

it('should fill in the pay of the start date, until an amount is typed', async () => {
    const {director, instructor} = world;
    await payHourly(director, instructor, 15000);
    await payHourly(director, instructor, 18000, {payFrom: '2027-05'});
    await launch(director);
    await goTo('ContractEditor', {membershipId: instructor.membership.id});
    expect(await screen.findByLabelText('Amount (won)')).toHaveDisplayValue('15,000');
    await pick('Start date', '2027-05-03');
    expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('18,000');
    await type('Amount (won)', '19,000');
    await pick('Start date', '2027-04-01');
    expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('19,000');
});

it('should withdraw a sent contract to a draft', async () => {
    const {id} = await sendContract(world.director, world.instructor);
    await launch(world.director);
    await goTo('ContractDetail', {contractId: id});
    await press('Withdraw');
    await screen.findByText('Withdraw the contract sent to Teacher Lee?');
    await press('Withdraw');
    expect(await screen.findByRole('button', {name: 'Edit contract'})).toBeOnTheScreen();
    expect(await world.instructor.all('/contracts')).toEqual([]);
});
