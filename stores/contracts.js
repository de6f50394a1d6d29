import {contractFileName} from '@/domain/contracts';
import {storePdf} from '@/services/contractPdf';
import * as contracts from '@/services/contracts';
import {openFile} from './files';
import {deleting, usePages, useRead, writing} from './queries';

const detailKey = (id) => ['contracts', 'detail', id];

export const useContracts = (membershipId) =>
    usePages(['contracts', 'list', membershipId], (page) => contracts.fetchContracts({membershipId, ...page}));

export const useContract = (id) => useRead(detailKey(id), () => contracts.fetchContract(id), {enabled: Boolean(id)});

const changing = (action) => writing('contracts', action, detailKey);

export const createContract = changing(contracts.create);
export const updateContract = changing(contracts.update);
export const sendContract = changing(contracts.send);
export const withdrawContract = changing(contracts.withdraw);
export const agreeToContract = changing(contracts.agree);

/** An empty edit first brings the parties' names up to date. */
export const generatePdf = changing(async ({id}, submission) =>
    storePdf(await contracts.update(id, {}, submission), submission),
);

export const deleteContract = deleting('contracts', contracts.remove, detailKey);

export const openPdf = (contract) => openFile({blobUrl: contract.pdfUrl, name: contractFileName(contract)});
