/** Lets the page open without a connection. Browsers allow that on HTTPS and on localhost. */
export const keepAppOffline = () => {
    if (!__DEV__)
        navigator.serviceWorker
            ?.register('/app/service-worker.js', {scope: '/app'})
            .catch((error) => console.warn(error));
};

export const declareLanguage = (language) => {
    document.documentElement.lang = language;
};

/** Whether the page starts on another screen than Home. */
export const isOpenedByAddress = () => /^\/app\/./.test(window.location.pathname);

export const IS_IN_KAKAOTALK = /KAKAOTALK/i.test(navigator.userAgent);

export const openInRealBrowser = () =>
    window.open(`kakaotalk://web/openExternal?url=${encodeURIComponent(window.location.href)}`, '_self');
