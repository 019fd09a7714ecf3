const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

// Gradle compiles this library from node_modules, so what is installed there is what ships.
const library = path.dirname(
    require.resolve('@react-native-async-storage/async-storage/package.json'),
);
const source = (name) =>
    fs.readFileSync(
        path.join(library, 'android/src/main/java/com/reactnativecommunity/asyncstorage', name),
        'utf8',
    );
const supplier = source('ReactDatabaseSupplier.java').replace(/\/\/.*/g, '');

test('an Android database that will not open is reported, and is not deleted', () => {
    const [opening] = /boolean ensureDatabase\(\) \{[^]*?\n {2}\}/.exec(supplier);
    expect(opening).toContain('getWritableDatabase()');
    expect(opening).not.toMatch(/deleteDatabase|throw /);
    expect(opening).toContain('return false;');
    expect(source('AsyncStorageModule.java')).toMatch(
        /void multiGet[^]*?if \(!ensureDatabase\(\)\) \{\s*callback\.invoke\(\w+\.getDBError/,
    );
});

test('Android is not left to delete a database that it finds corrupt', () => {
    expect(supplier).toMatch(/super\(.*DATABASE_VERSION, \w+ -> \{\}\);/);
});

test('iOS compiles the patched source, and does not take Expo’s prebuilt copy', () => {
    const autolinking = require.resolve('expo/bin/autolinking');
    const resolved = execFileSync(
        process.execPath,
        [autolinking, 'resolve', '--platform', 'apple', '--json'],
        { cwd: path.join(__dirname, '..') },
    );
    expect(JSON.parse(resolved).configuration.buildFromSource).toContain(
        '@react-native-async-storage/async-storage',
    );
});
