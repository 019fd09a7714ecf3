export const sizeOf = (values) =>
    Object.entries(values).reduce((sum, [key, text]) => sum + key.length + text.length, 0);

/**
 * Stands in for AsyncStorage. A test sets `beforeWrite` or `beforeRead` to delay or fail a call,
 * and `afterWrite` to fail a write that has landed all the same, as on iOS. With a `quota` of
 * characters it refuses a write that grows past it, as a browser does.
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
        setItem: (key, value) =>
            write(key, () => {
                const { values, quota } = backend;
                const isFull =
                    quota && sizeOf({ ...values, [key]: value }) > Math.max(quota, sizeOf(values));
                if (isFull) throw new Error('Quota exceeded');
                values[key] = value;
            }),
        removeItem: (key) => write(key, () => delete backend.values[key]),
    };
    return backend;
};

export const diskFailure = () => Promise.reject(new Error('Disk failure'));
