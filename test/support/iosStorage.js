import { readFileSync } from 'node:fs';

// A model of RNCAsyncStorage.mm. Short values are in one manifest, and a long one is a file that
// the manifest marks with null. Wherever the library can lose data, the model does what the
// installed source says, so an install without the patch fails the tests.

const source = readFileSync(
    require.resolve('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm'),
    'utf8',
).replace(/\/\/.*/g, '');

const method = (name) => {
    const [body] = new RegExp(`^(- \\(.*?\\)|RCT_EXPORT_METHOD\\()${name}\\b[^]*?^\\}`, 'm').exec(
        source,
    );
    return body.replace(/\s+/g, ' ');
};

const MOST_INLINE = Number(/RCTInlineValueThreshold = (\d+)/.exec(source)[1]);
const refusesBadManifest = /if \(!_manifest\) \{ return RCTMakeError/.test(method('_ensureSetup'));
const keepsUnreadKey = method('_getValueForKey').includes(
    'else if (!*errorOut) { [_manifest removeObjectForKey',
);
const deletesFileFirst = method('_writeEntry').includes('removeItemAtPath');
const deletesFileAfter = /_writeManifest:&errors\]\) \{ \[self _removeFilesOf/.test(
    method('multiSet'),
);
const removesStrayFile = /if \(_manifest\[key\]\) \{ NSString \*filePath/.test(
    method('multiRemove'),
);

const isLong = (value) => value.length > MOST_INLINE;

/** The disk of a phone that holds these values. */
export const iosDisk = (values) => {
    const entries = Object.entries(values);
    const manifest = entries.map(([key, value]) => [key, isLong(value) ? null : value]);
    return {
        manifest: JSON.stringify(Object.fromEntries(manifest)),
        files: Object.fromEntries(entries.filter(([, value]) => isLong(value))),
    };
};

/** The native module in one run of the app. `history` is each state that a stop could leave. */
export const iosStorage = (firstDisk) => {
    let manifest = null;

    const changeDisk = (change) => {
        storage.disk = { ...storage.disk, ...change };
        storage.history.push(storage.disk);
    };
    const writeManifest = () => changeDisk({ manifest: JSON.stringify(manifest) });
    const removeFile = (key) => {
        const { [key]: removed, ...files } = storage.disk.files;
        if (removed) changeDisk({ files });
    };

    const afterSetup = (call) => (request, done) => {
        try {
            manifest ??= JSON.parse(storage.disk.manifest);
        } catch {
            if (refusesBadManifest) return done([{ message: 'Failed to parse manifest.' }], null);
            manifest = {};
        }
        return call(request, done);
    };

    const storage = {
        disk: firstDisk,
        history: [],
        filesAreUnreadable: false,

        multiGet: afterSetup((keys, done) => {
            const errors = [];
            const read = (key) => {
                if (manifest[key] !== null) return manifest[key] ?? null;
                if (!storage.filesAreUnreadable) return storage.disk.files[key] ?? null;
                errors.push({ message: 'Failed to read storage file.', key });
                if (!keepsUnreadKey) delete manifest[key];
                return null;
            };
            const pairs = keys.map((key) => [key, read(key)]);
            done(errors.length > 0 ? errors : null, pairs);
        }),

        multiSet: afterSetup((pairs, done) => {
            for (const [key, value] of pairs) {
                if (isLong(value)) changeDisk({ files: { ...storage.disk.files, [key]: value } });
                else if (deletesFileFirst) removeFile(key);
                manifest[key] = isLong(value) ? null : value;
            }
            writeManifest();
            for (const [key, value] of pairs) {
                if (deletesFileAfter && !isLong(value)) removeFile(key);
            }
            done(null);
        }),

        multiRemove: afterSetup((keys, done) => {
            for (const key of keys) {
                if (manifest[key] === null || (manifest[key] && removesStrayFile)) removeFile(key);
                delete manifest[key];
            }
            writeManifest();
            done(null);
        }),
    };
    return storage;
};
