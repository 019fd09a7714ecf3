// A phone app is installed whole, and its storage is never evicted.
export const cacheApp = () => {};
export const keepStorage = () => {};
