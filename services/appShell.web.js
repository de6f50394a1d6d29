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
