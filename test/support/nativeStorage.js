const write = (done, apply) => {
    if (!nativeStorage.write) apply(nativeStorage.values);
    done(nativeStorage.write);
};

/** Stands in for AsyncStorage's native module. `read` and `write` are errors to answer with. */
export const nativeStorage = {
    values: {},
    read: null,
    write: null,
    multiGet: (keys, done) => {
        const { read, values } = nativeStorage;
        done(read, read ? null : keys.map((key) => [key, values[key] ?? null]));
    },
    multiSet: (pairs, done) =>
        write(done, (values) => Object.assign(values, Object.fromEntries(pairs))),
    multiRemove: (keys, done) => write(done, (values) => keys.forEach((key) => delete values[key])),
};
