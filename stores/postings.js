import * as postings from '@/services/postings';
import {deleting, usePages, useRead, writing} from './queries';
import {useRemembered} from './remembered';
import {checkAccount, updateProfile, useAccount} from './session';

export {exportText} from '@/services/exportText';

export const usePostings = () => usePages(['postings', 'list'], postings.fetchPostings);

const detailKey = (id) => ['postings', 'detail', id];

export const usePosting = (id) => useRead(detailKey(id), () => postings.fetchPosting(id), {gcTime: 0});

export const createPosting = writing('postings', postings.create);
export const updatePosting = writing('postings', postings.update);
export const deletePosting = deleting('postings', postings.remove, detailKey);

/** The server keeps a consent. A refusal stays on the device, so that declining makes no request. */
export const usePolishing = () => {
    const hasConsent = Boolean(useAccount()?.user.polishConsentAt);
    const [isDeclined, setDeclined] = useRemembered('polishDeclined');
    return {
        hasConsent,
        isOffered: hasConsent || (isDeclined !== undefined && !isDeclined),
        consent: (submission) => updateProfile({polishConsent: true}, submission),
        async setOffered(isOn, submission) {
            if (!isOn && hasConsent) await updateProfile({polishConsent: false}, submission);
            setDeclined(!isOn);
        },
    };
};

export const polishText = (text) =>
    postings.polish(text).catch(async (error) => {
        // Consent was withdrawn on another device, so the next try asks again.
        if (error.code === 'polish_consent_needed') await checkAccount();
        throw error;
    });
