import {File} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {Platform} from 'react-native';
import {contractHtml} from '@/domain/contractHtml';
import {CONTRACT_PAGE, describeContract} from '@/domain/contracts';
import {renderPdf} from './contracts';
import {upload} from './http';

const {width, height, margin} = CONTRACT_PAGE;

// iOS takes its margins as an option, and Android from the page's style.
const print = (contract) =>
    printToFileAsync({
        html: contractHtml(describeContract(contract), Platform.OS === 'android' ? margin : undefined),
        width,
        height,
        margins: {top: margin, right: margin, bottom: margin, left: margin},
        textZoom: 100,
    });

/** Prints a draft on the phone and stores the PDF on it. If the phone cannot print, the backend renders it. */
export const storePdf = async (contract, submission) => {
    const {uri} = await print(contract).catch(() => ({}));
    if (!uri) return renderPdf(contract.id, submission);
    const form = new FormData();
    form.append('version', String(contract.version));
    form.append('file', {uri, name: 'contract.pdf', type: 'application/pdf'});
    try {
        return await upload(`/contracts/${contract.id}/pdf`, form);
    } finally {
        // Expo Go on Android prints into a cache that the app cannot see, and that the system clears.
        const printed = new File(uri);
        if (printed.exists) printed.delete();
    }
};
