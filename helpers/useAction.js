import {useRef, useState} from 'react';
import {showFailure, withRetryPrompt} from '@/stores/feedback';
import {newSubmission} from '@/stores/queries';

/**
 * Runs a button's action once at a time, and shows why it failed. Returns `[run, isBusy]`.
 * `run(...args)` calls `action(...args, submission)`.
 */
export const useAction = (action) => {
    const [isBusy, setIsBusy] = useState(false);
    const isRunning = useRef(false);

    const run = async (...args) => {
        if (isRunning.current) return;
        isRunning.current = true;
        setIsBusy(true);
        const submission = newSubmission();
        try {
            await withRetryPrompt(() => action(...args, submission));
        } catch (error) {
            showFailure(error);
        } finally {
            isRunning.current = false;
            setIsBusy(false);
        }
    };

    return [run, isBusy];
};
