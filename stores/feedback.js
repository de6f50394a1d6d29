import {create} from 'zustand';
import {formatError} from '@/helpers/format';
import i18n from '@/locales';

const BANNER_MS = 5000;
const READING_MS = 3500;

/** `hosts` are the mounted FeedbackHosts, the topmost last. */
const useFeedback = create(() => ({dialog: null, hosts: [], banners: []}));

/** Returns the function that takes the host off again. */
export const registerHost = (id) => {
    useFeedback.setState(({hosts}) => ({hosts: [...hosts, id]}));
    return () => useFeedback.setState(({hosts}) => ({hosts: hosts.filter((host) => host !== id)}));
};

const isFailure = (banner) => banner.tone === 'error';
const useInHost = (host, select) => useFeedback((state) => (state.hosts.at(-1) === host ? select(state) : undefined));

export const useDialog = (host) => useInHost(host, ({dialog}) => dialog);

/** One shows at a time: the newest failure, and behind it any others that still have time left. */
export const useBanner = (host) => useInHost(host, ({banners}) => banners.findLast(isFailure) ?? banners.at(-1));

export const answerDialog = (value) => {
    const {dialog} = useFeedback.getState();
    useFeedback.setState({dialog: null});
    dialog?.resolve(value);
};

/** Asks with `choices` of `{value, label, variant?}` and Cancel. Gives the value, or undefined. */
export const ask = ({title, message, choices, cancelLabel}) =>
    new Promise((resolve) => {
        answerDialog(undefined);
        useFeedback.setState({dialog: {title, message, choices, cancelLabel, resolve}});
    });

export const confirm = ({label, variant = 'danger', ...question}) =>
    ask({...question, choices: [{value: true, label, variant}]});

export const confirmDiscard = () =>
    confirm({
        title: i18n.t('common.discardTitle'),
        label: i18n.t('common.discard'),
        cancelLabel: i18n.t('common.keepEditing'),
    });

export const withRetryPrompt = async (action) => {
    try {
        return await action();
    } catch (error) {
        const isRetried =
            error.code === 'timeout' &&
            (await confirm({title: formatError(error), label: i18n.t('common.retry'), variant: 'primary'}));
        if (!isRetried) throw error;
        return withRetryPrompt(action);
    }
};

export const dismissBanner = (banner) => {
    clearTimeout(banner.timer);
    useFeedback.setState(({banners}) => ({banners: banners.filter((other) => other !== banner)}));
};

const dismissAfter = (banner, ms) => {
    clearTimeout(banner.timer);
    banner.timer = setTimeout(dismissBanner, Math.max(banner.shownAt + ms - performance.now(), 0), banner);
};

/**
 * A passing message: `{title, message?, tone?, onPress?}`. A failure stays twice as long. Once a success
 * follows, it stays only until it can have been read, since that may have been its retry.
 */
export const showBanner = (fields) => {
    const banner = {tone: 'success', ...fields, key: `${fields.title}${fields.message}`, shownAt: performance.now()};
    dismissAfter(banner, BANNER_MS * (isFailure(banner) ? 2 : 1));
    for (const other of useFeedback.getState().banners) {
        if (other.key === banner.key || !isFailure(other)) dismissBanner(other);
        else if (banner.tone === 'success') dismissAfter(other, READING_MS);
    }
    useFeedback.setState(({banners}) => ({banners: [...banners, banner]}));
};

export const showFailure = (error, about) => {
    if (error.code === 'session_ended') return;
    showBanner({tone: 'error', title: about ?? formatError(error), message: about && formatError(error)});
};

export const clearFeedback = () => {
    answerDialog(undefined);
    useFeedback.getState().banners.forEach(dismissBanner);
};
