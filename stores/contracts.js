import {contractFileName} from '@/domain/contracts';
import {storePdf} from '@/services/contractPdf';
import * as contracts from '@/services/contracts';
import {openFile} from './files';
import {deleting, queryClient, usePages, useRead, writing} from './queries';

const TOPICS = ['contracts'];
const detailKey = (id) => ['contracts', 'detail', id];

export const useContracts = (membershipId) =>
    usePages(['contracts', 'list', membershipId], (page) => contracts.fetchContracts({membershipId, ...page}));

export const useContract = (id) => useRead(detailKey(id), () => contracts.fetchContract(id), {enabled: Boolean(id)});

/** The reply shows at once, so that a preview never draws the terms from before a save. */
const changing = (action) =>
    writing(TOPICS, async (...args) => {
        const contract = await action(...args);
        queryClient.setQueryData(detailKey(contract.id), contract);
        return contract;
    });

export const saveContract = changing((id, input) => (id ? contracts.update(id, input) : contracts.create(input)));
export const generatePdf = changing(storePdf);
export const sendContract = changing(contracts.send);
export const agreeToContract = changing(contracts.agree);

export const deleteContract = deleting(TOPICS, detailKey, contracts.remove);

export const openPdf = (contract) => openFile({blobUrl: contract.pdfUrl, name: contractFileName(contract)});
