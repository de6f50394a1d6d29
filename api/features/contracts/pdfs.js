import {writeFile} from 'node:fs/promises';
import {fileTypeFromFile} from 'file-type';
import {describeContract} from '../../../domain/contracts.js';
import {newId} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {presentContract} from './present.js';
import {renderContract} from './render.js';
import {loadDraft} from './store.js';

const keep = async ({files}, scratchFile) => {
    const id = newId();
    await files.keep(scratchFile, id);
    return id;
};

/** Stores the backend's own PDF of a contract, and gives its id. */
export const storeRendered = async ({services}, contract) => {
    const scratchFile = services.files.scratchPath();
    await writeFile(scratchFile, await renderContract(describeContract(presentContract(contract))));
    return keep(services, scratchFile);
};

export const storeUploaded = async ({services}, file) => {
    allow((await fileTypeFromFile(file.path))?.mime === 'application/pdf', 'contract_not_pdf');
    return keep(services, file.path);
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
