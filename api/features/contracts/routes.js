import {contractFileName} from '../../../domain/contracts.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {
    contractInput,
    contractListQuery,
    contractPatchInput,
    contractUploadInput,
} from '../../../domain/inputs/contracts.js';
import {each, found, newId, paginate} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {sendStored, withUpload} from '../../http/upload.js';
import {storeRendered, storeUploaded, writeDraft} from './pdfs.js';
import {presentContract} from './present.js';
import {agree, send, withdraw} from './signing.js';
import {announce, changeContract, contentOf, loadContract, loadForPrint, revisionOf} from './store.js';

const showContract = async (ctx, id) => presentContract(await loadContract(ctx, id));

const listContracts = ({db, caller, query}) => {
    const contracts = db
        .selectFrom('contracts')
        .selectAll()
        .where((eb) => eb.and({academyId: caller.academyId, membershipId: query.membershipId}))
        .$if(!isDirector(caller), (own) =>
            own.where('membershipId', '=', caller.membershipId).where('status', '!=', 'draft'),
        );
    return paginate(contracts, query, {by: ['id'], direction: 'desc'}, each(presentContract));
};

const createDraft = async (ctx) => {
    const draft = {
        ...(await contentOf(ctx, ctx.body)),
        id: newId(),
        academyId: ctx.caller.academyId,
        status: 'draft',
        version: 1,
        pdfId: null,
        createdAt: ctx.now,
        sentAt: null,
        signedAt: null,
    };
    await ctx.db.insertInto('contracts').values(draft).execute();
    announce(ctx);
    return presentContract(draft);
};

const editDraft = async (tx, draft) => {
    const revision = await revisionOf(tx, draft, tx.body);
    return revision ? changeContract(tx, draft, revision) : presentContract(draft);
};

const deleteDraft = async (tx, draft) => {
    await tx.db.deleteFrom('contracts').where('id', '=', draft.id).execute();
    announce(tx);
};

const savePdf = async (ctx, write) => {
    const {stored, revision, contract} = await loadForPrint(ctx);
    return withUpload(ctx, async (file, fields) => {
        const {version = stored.version} = file ? checkInput(contractUploadInput, fields) : {};
        const changes = file
            ? {pdfId: await storeUploaded(ctx, file)}
            : {...revision, pdfId: await storeRendered(ctx, contract)};
        return writeDraft(ctx, write, (tx, draft) => changeContract(tx, draft, changes), {
            version,
            pdfId: changes.pdfId,
        });
    });
};

export default [
    {
        route: 'GET /contracts',
        summary: 'Contracts, newest first; an instructor gets only their own, once sent',
        access: 'everStaff',
        query: contractListQuery,
        handle: listContracts,
    },
    {
        route: 'POST /contracts',
        summary: 'Starts a draft contract',
        access: 'director',
        show: showContract,
        body: contractInput,
        status: 201,
        write: createDraft,
    },
    {
        route: 'GET /contracts/:id',
        summary: 'One contract',
        access: 'everStaff',
        handle: (ctx) => showContract(ctx, ctx.params.id),
    },
    {
        route: 'PATCH /contracts/:id',
        summary: 'Edits a draft, which discards its PDF',
        access: 'director',
        show: showContract,
        body: contractPatchInput,
        handle: (ctx, write) => writeDraft(ctx, write, editDraft),
    },
    {
        route: 'DELETE /contracts/:id',
        summary: 'Deletes a draft',
        access: 'director',
        handle: (ctx, write) => writeDraft(ctx, write, deleteDraft),
    },
    {
        route: 'POST /contracts/:id/pdf',
        summary: 'Stores a draft’s PDF: the uploaded file, or else one that the backend renders',
        access: 'director',
        show: showContract,
        multipart: true,
        handle: savePdf,
    },
    {
        route: 'GET /contracts/:id/pdf/:pdfId',
        summary: 'A contract’s PDF, at its pdfUrl',
        access: 'everStaff',
        async handle(ctx) {
            const contract = await loadContract(ctx);
            found(contract.pdfId === ctx.params.pdfId);
            await sendStored(ctx, contract.pdfId, {name: contractFileName(contract), contentType: 'application/pdf'});
        },
    },
    {
        route: 'POST /contracts/:id/send',
        summary:
            'Freezes a draft and shows it to its instructor; renders its PDF if it has none, or a name has changed',
        access: 'director',
        show: showContract,
        handle: send,
    },
    {
        route: 'POST /contracts/:id/withdraw',
        summary: 'Makes a sent contract that is not signed a draft again',
        access: 'director',
        show: showContract,
        write: withdraw,
    },
    {
        route: 'POST /contracts/:id/agree',
        summary: 'The instructor signs a sent contract, which sets their pay from its start month',
        access: 'staff',
        show: showContract,
        write: agree,
    },
];
