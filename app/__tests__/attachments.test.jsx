import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {act, cleanup, screen, waitFor} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync} from 'expo-image-picker';
import {shareAsync} from 'expo-sharing';
import {Linking, Platform} from 'react-native';
import {LIMITS} from '@/domain/limits';
import {assignTask, reportTask} from '@/testing/academy';
import {goTo, killAndReopen, launch, press, setUpApp, type} from '@/testing/jest/app';
import {pathOf, plantFile, systemViewer} from '@/testing/jest/fileSystem';
import {interceptRequests, restoreRequests} from '@/testing/jest/network';
import {willPickFiles, willPickPhoto} from '@/testing/jest/pickers';

const PICTURE = readFileSync(require.resolve('@/assets/icon.png'));
const world = setUpApp();
afterEach(restoreRequests);

const openForm = async () => {
    const task = await assignTask(world.director, world.instructor, {subItems: []});
    await launch(world.instructor);
    await press('Report completion');
    await type('Memo', 'Kept');
    return task;
};

const expectMemoKept = () => expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Kept');

const expectHandedTo = async (receiver, name, content) => {
    await waitFor(() => expect(basename(pathOf(receiver.mock.lastCall[0]))).toBe(name));
    expect(readFileSync(pathOf(receiver.mock.lastCall[0]), 'utf8')).toBe(content);
};

it('should shrink a photo along its long side, and send it as a JPEG by name', async () => {
    const task = await openForm();
    willPickPhoto({fileName: 'IMG_0001.HEIC', width: 3024, height: 4032, content: PICTURE});
    await press('Photos');
    await screen.findByText('IMG_0001.jpg');
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String), {maxWidth: 1536, maxHeight: 2048});

    await press('Submit report');
    await screen.findByText('Submitted');
    expect((await world.director.get(`/tasks/${task.id}`)).reports[0].attachments).toMatchObject([
        {kind: 'image', name: 'IMG_0001.jpg'},
    ]);
});

it('should keep a scroll capture wide enough to read, and a PNG’s transparent parts', async () => {
    await openForm();
    const image = willPickPhoto({
        fileName: 'chat.PNG',
        mimeType: 'image/png',
        width: 1080,
        height: 14_000,
        content: PICTURE,
    });
    await press('Photos');
    await screen.findByText('chat.png');
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String), {maxWidth: 568, maxHeight: 7373});
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({format: 'png'}));
});

it('should preview a photo from the file picker, and leave its kind to its content', async () => {
    const task = await openForm();
    willPickFiles([
        {name: 'board.png', mimeType: 'image/png', content: PICTURE},
        {name: 'misnamed.jpg', mimeType: 'image/jpeg', content: 'text'},
        {name: 'scan.pdf', mimeType: 'application/pdf', content: 'x'},
    ]);
    await press('Files');
    await screen.findByText('3/10');
    await press('board.png');
    await screen.findByText('1 / 2');
    await press('Close');

    await press('Submit report');
    await screen.findByText('Submitted');
    expect((await world.director.get(`/tasks/${task.id}`)).reports[0].attachments).toMatchObject([
        {name: 'board.png', kind: 'image'},
        {name: 'misnamed.jpg', kind: 'file'},
        {name: 'scan.pdf', kind: 'file'},
    ]);
});

it('should say when a photo cannot be compressed, and keep the draft', async () => {
    await openForm();
    willPickPhoto({
        fileName: 'broken.heic',
        width: 100,
        height: 100,
        render: () => Promise.reject(new Error('decode')),
    });
    await press('Photos');
    expect(await screen.findByText(/^broken.heic could not be compressed/)).toBeOnTheScreen();
    expectMemoKept();
});

it('should attach a photo to its own draft after Android closed the app behind the camera', async () => {
    const task = await openForm();
    await press('Back');
    const other = await assignTask(world.director, world.instructor, {title: 'Another', subItems: []});
    await goTo('Report', {taskId: other.id});
    await type('Memo', 'A later draft');
    await press('Back');

    await goTo('Report', {taskId: task.id});
    requestCameraPermissionsAsync.mockResolvedValueOnce({granted: true});
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await press('Camera');
    willPickPhoto({picker: getPendingResultAsync, fileName: 'board.jpg', width: 800, height: 600, content: PICTURE});
    cleanup();
    await launch(world.instructor);
    // With only the activity gone, Android's picker stays marked as open until the app is reloaded.
    await (Platform.OS === 'android'
        ? waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1))
        : screen.findByText('board.jpg'));
    await killAndReopen(world.instructor);
    if (Platform.OS === 'ios') await goTo('Report', {taskId: task.id});

    await screen.findByText('board.jpg');
    await press('Submit report');
    await screen.findByText('Submitted');
    expect((await world.director.get(`/tasks/${task.id}`)).reports).toMatchObject([
        {memo: 'Kept', attachments: [{name: 'board.jpg'}]},
    ]);
});

it('should keep a file that the picker gives after the app was drawn anew', async () => {
    const task = await openForm();
    let answer;
    getDocumentAsync.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await press('Files');
    cleanup();
    await launch(world.instructor);
    await act(async () => answer({assets: [{name: 'scan.pdf', uri: plantFile('x')}]}));

    await goTo('Report', {taskId: task.id});
    expect(await screen.findByText('scan.pdf')).toBeOnTheScreen();
});

it('should neither submit nor pick again while a photo is being compressed', async () => {
    await openForm();
    willPickPhoto({width: 100, height: 100, render: () => new Promise(() => {})});
    await press('Photos');
    for (const name of ['Camera', 'Files', 'Submit report']) expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('should name the file that the server refused, and send the report without it', async () => {
    const task = await openForm();
    willPickFiles([
        {name: 'whole.png', content: PICTURE},
        {name: 'cut.png', content: PICTURE.subarray(0, 40)},
    ]);
    await press('Files');
    await screen.findByText('2/10');
    await press('Submit report');
    await press('Open Unsent');
    expect(await screen.findByLabelText(/^Unsent report/)).toHaveTextContent(/cut\.png\s*This photo is damaged/);

    await press('Edit and resend');
    await press('Remove cut.png');
    await press('Submit report');
    await waitFor(async () =>
        expect((await world.director.get(`/tasks/${task.id}`)).reports).toMatchObject([
            {memo: 'Kept', attachments: [{name: 'whole.png'}]},
        ]),
    );
});

it('should refuse a file one byte over the limit without a request, and keep the others', async () => {
    await openForm();
    const sent = [];
    interceptRequests(({url}) => void sent.push(url));
    willPickFiles([
        {name: 'over.zip', content: new Uint8Array(LIMITS.attachmentBytes + 1)},
        {name: 'unsized.zip', size: undefined, content: new Uint8Array(LIMITS.attachmentBytes + 1)},
        {name: 'at.zip', content: new Uint8Array(LIMITS.attachmentBytes)},
    ]);
    await press('Files');

    expect(await screen.findByText('A file can be at most 20 MB.')).toBeOnTheScreen();
    expect(screen.getByText('at.zip')).toBeOnTheScreen();
    expect(screen.queryByText(/over.zip|unsized.zip/)).not.toBeOnTheScreen();
    expect(sent).not.toContain('/attachments');
    expectMemoKept();
});

it('should take ten files of eleven, and name the limit', async () => {
    await openForm();
    willPickFiles(Array.from({length: 11}, (_, index) => ({name: `${index}.txt`, content: 'x'})));
    await press('Files');
    expect(await screen.findByText('There can be at most 10 attachments.')).toBeOnTheScreen();
    expect(screen.getByText('10/10')).toBeOnTheScreen();
});

it('should explain a denied camera, and offer files and the settings', async () => {
    await openForm();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    requestCameraPermissionsAsync.mockResolvedValueOnce({granted: false});
    await press('Camera');
    await screen.findByText(/may not use the camera/);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();

    willPickFiles([{name: 'scan.pdf', content: 'x'}]);
    await press('Pick a file');
    expect(await screen.findByText('scan.pdf')).toBeOnTheScreen();
});

it('should need a memo or an attachment', async () => {
    await openForm();
    await type('Memo', '  ');
    await press('Submit report');
    expect(await screen.findByText('Add a memo or at least one attachment.')).toBeOnTheScreen();
});

it('should page through photos full screen, and open files under their Korean names', async () => {
    const {director, instructor} = world;
    const task = await assignTask(director, instructor);
    const uploads = [
        await instructor.upload('1.png', PICTURE),
        await instructor.upload('2.png', PICTURE),
        await instructor.upload('중2 출석부.xlsx', 'cells'),
        await instructor.upload('[중2] 중간고사|100%.hwp', 'questions'),
    ];
    await reportTask(instructor, task, {attachmentIds: uploads.map(({id}) => id)});
    await launch(director);
    await goTo('TaskDetail', {taskId: task.id});

    await press('1.png');
    await screen.findByText('1 / 2');
    await press('Next');
    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
    await press('Close');

    await press('중2 출석부.xlsx');
    await expectHandedTo(systemViewer, '중2 출석부.xlsx', 'cells');
    await press('[중2] 중간고사|100%.hwp');
    await expectHandedTo(shareAsync, '[중2] 중간고사|100%.hwp', 'questions');
});
