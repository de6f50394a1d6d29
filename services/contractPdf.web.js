import {renderPdf} from './contracts';

/** A browser cannot print to a file, so the backend renders the draft's PDF. */
export const storePdf = (contract, submission) => renderPdf(contract.id, submission);
