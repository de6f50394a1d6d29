/** Picking files, for a draft that waits on the device or for a form that uploads at once. */
import {Refusal} from '@/domain/errors';
import {LIMITS} from '@/domain/limits';
import {discard} from '@/services/localFiles';
import {keepPicked, pick} from '@/services/picker';
import {uploadFile} from '@/services/tasks';

export {openDeviceSettings} from '@/services/device';

/** Hands `take` every picked file that fits in `room` and can be kept, and then throws why the first of the others failed. */
export const keepEach = async (assets, room, take) => {
    const failures = [];
    let left = room;
    for (const asset of assets) {
        try {
            if (left <= 0) throw new Refusal('too_many_files', {max: LIMITS.attachments});
            await take(await keepPicked(asset));
            left -= 1;
        } catch (error) {
            failures.push(error);
        }
    }
    if (failures.length) throw failures[0];
};

export const uploadFrom = async (source, room, onUploaded) =>
    keepEach(await pick(source, room), room, (file) =>
        uploadFile(file)
            .then(onUploaded)
            .finally(() => discard(file.id)),
    );
