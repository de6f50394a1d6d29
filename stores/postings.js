import * as postings from '@/services/postings';
import {usePages, useRead, writing} from './queries';
import {useRemembered} from './remembered';
import {checkAccount, updateProfile, useAccount} from './session';

export {exportText} from '@/services/exportText';

const TOPICS = ['postings'];

export const usePostings = () => usePages(['postings'], postings.fetchPostings);

/** For the editor, which must not start from a cached copy. */
export const usePosting = (id) => useRead(['posting', id], () => postings.fetchPosting(id), {gcTime: 0});

export const createPosting = writing(TOPICS, postings.create);
export const updatePosting = writing(TOPICS, postings.update);
export const deletePosting = writing(TOPICS, postings.remove);

/** The server keeps a consent. A refusal stays on the device, so that declining makes no request. */
export const usePolishing = () => {
    const hasConsent = Boolean(useAccount()?.user.polishConsentAt);
    const [isDeclined, setDeclined] = useRemembered('polishDeclined');
    return {
        hasConsent,
        isOffered: hasConsent || (isDeclined !== undefined && !isDeclined),
        consent: () => updateProfile({polishConsent: true}),
        async setOffered(isOn) {
            if (!isOn && hasConsent) await updateProfile({polishConsent: false});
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
