import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {keep} from '@/services/localFiles';
import {createClient} from '@/testing/client';
import {goTo, launch, setUpApp} from '@/testing/jest/app';
import {plantFile} from '@/testing/jest/fileSystem';
import {storedSamples} from '@/testing/storedSamples';

describe.each(storedSamples())('a phone of $version', ({time, accounts, phone, unpack}) => {
    const storage = unpack();
    const world = setUpApp({time, storage});
    afterAll(storage.remove);

    it('should stay signed in, send its whole queue and keep its draft', async () => {
        const {url} = world.backend;
        const director = createClient(url, accounts.director);
        const stored = (title) => director.get(`/tasks/${phone.tasks[title]}`);
        await AsyncStorage.multiSet(Object.entries(phone.storage));
        await keep(phone.file.id, plantFile(phone.file.content));
        await launch({url});

        await waitFor(async () =>
            expect((await stored('checked')).subItems.map(({checked}) => checked)).toEqual([false, true, false]),
        );
        await waitFor(async () =>
            expect((await stored('reported')).reports).toMatchObject([
                {memo: 'Queued memo', attachments: [{name: phone.file.name}]},
            ]),
        );
        const [{attachments}] = (await stored('reported')).reports;
        expect(String(await director.get(attachments[0].blobUrl))).toBe(phone.file.content);

        await goTo('Report', {taskId: phone.tasks.drafted});
        expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Draft memo');
    });
});
