import {statfs} from 'node:fs/promises';
import {Refusal} from '../../domain/errors/index.js';

const MB = 1024 * 1024;
const USUAL_RESERVE = {bytes: 1024 * MB, share: 0.1};
// So that countless tiny files cannot fill the disk either.
const LEAST_COUNTED_BYTES = 64 * 1024;

const counted = (bytes) => Math.max(bytes, LEAST_COUNTED_BYTES);

/**
 * Gives `withRoom(academyId, bytes, work)`, which refuses an upload of up to `bytes` that would pass
 * the academy's daily amount or take the disk's reserve. Uploads under way count against both.
 * `work(settle)` calls `settle(size)` once its file is stored; the rest of `bytes` is given back.
 */
export const createUploadRoom = ({settings, files, limiter}) => {
    let arriving = 0;

    const requireReserve = async () => {
        const {bavail, blocks, bsize} = await statfs(files.root);
        const usual = Math.min(USUAL_RESERVE.bytes, USUAL_RESERVE.share * blocks * bsize);
        const reserve = settings.diskReserveMb === undefined ? usual : settings.diskReserveMb * MB;
        if (bavail * bsize - arriving < reserve) throw new Refusal('no_room_for_files');
    };

    return async (academyId, bytes, work) => {
        await limiter.count('upload', academyId, counted(bytes));
        let unused = counted(bytes);
        arriving += bytes;
        try {
            await requireReserve();
            return await work((size) => (unused -= counted(size)));
        } finally {
            arriving -= bytes;
            await limiter.giveBack('upload', academyId, unused);
        }
    };
};
