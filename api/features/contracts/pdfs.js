import {fileTypeFromFile} from 'file-type';
import {newId} from '../../db/queries.js';
import {inSideProcess} from '../../gateways/sideProcess.js';
import {allow} from '../../http/access.js';
import {presentContract} from './present.js';
import {loadDraft} from './store.js';

const render = inSideProcess(new URL('./render.js', import.meta.url));

/** Stores the backend's own PDF of a contract, and gives its id. */
export const storeRendered = async (ctx, contract) => {
    const id = newId();
    await ctx.services.files.put(id, await render(ctx, presentContract(contract)));
    return id;
};

export const storeUploaded = async ({services}, file) => {
    allow((await fileTypeFromFile(file.path))?.mime === 'application/pdf', 'contract_not_pdf');
    const id = newId();
    await services.files.keep(file.path, id);
    return id;
};

/**
 * Runs `work(tx, draft)` as the request's write, provided that the draft is still at `version`.
 * Afterwards, of the newly stored `pdfId` and the draft's earlier PDF, whichever the contract does
 * not hold is removed: after a refusal or a repeated request too.
 */
export const writeDraft = async (ctx, write, work, {version, pdfId} = {}) => {
    let earlierId;
    try {
        return await write(async (tx) => {
            const draft = await loadDraft(tx);
            earlierId = draft.pdfId;
            allow(!version || version === draft.version, 'contract_changed');
            return work(tx, draft);
        });
    } finally {
        const held = await ctx.db
            .selectFrom('contracts')
            .select('pdfId')
            .where('id', '=', ctx.params.id)
            .executeTakeFirst();
        const unused = [pdfId, earlierId].filter((id) => id && id !== held?.pdfId);
        await Promise.all(unused.map(ctx.services.files.remove));
    }
};
