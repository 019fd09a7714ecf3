// Browsers offer both of these on HTTPS and localhost only.

/** The worker is written by scripts/build-worker.js, so the dev server has none. */
export const cacheApp = () => {
    // If the network drops first, the next launch tries again.
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
};

export const keepStorage = () => {
    navigator.storage?.persist();
};
