/** The device's storage refused a call: it is full, or it is not answering. */
export class DiskFailure extends Error {}

const call = async (request) => {
    try {
        return await request();
    } catch (cause) {
        throw new DiskFailure('Storage refused a call', { cause });
    }
};

/** For work that can be left for later. A programming error still gets through. */
export const ignoreDiskFailure = (error) => {
    if (!(error instanceof DiskFailure)) throw error;
};

/** A backend's keys, each read once until `forget` is called. A text of null is a missing key. */
export const createDisk = (backend, onWrite) => {
    const known = new Map();
    return {
        forget: () => known.clear(),
        get: async (key) => {
            if (!known.has(key)) known.set(key, await call(() => backend.getItem(key)));
            return known.get(key);
        },
        put: async (key, text) => {
            // A write that fails may have landed all the same.
            known.delete(key);
            await call(() =>
                text === null ? backend.removeItem(key) : backend.setItem(key, text),
            );
            known.set(key, text);
            onWrite();
        },
    };
};
