/**
 * Stands in for AsyncStorage. A test sets `beforeWrite` or `beforeRead` to delay or fail a call,
 * and `afterWrite` to fail a write that has landed all the same, as on iOS.
 */
export const memoryBackend = (initial = {}) => {
    const write = async (key, apply) => {
        await backend.beforeWrite?.(key);
        apply();
        await backend.afterWrite?.(key);
    };
    const backend = {
        values: { ...initial },
        getItem: async (key) => {
            await backend.beforeRead?.(key);
            return backend.values[key] ?? null;
        },
        setItem: (key, value) => write(key, () => (backend.values[key] = value)),
        removeItem: (key) => write(key, () => delete backend.values[key]),
    };
    return backend;
};

export const diskFailure = () => Promise.reject(new Error('Disk failure'));
