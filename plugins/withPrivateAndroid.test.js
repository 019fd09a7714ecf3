const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { AndroidConfig } = require('expo/config-plugins');

const root = path.join(__dirname, '..');
const expo = require.resolve('expo/bin/cli');
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const generated = (name) => path.join(project, name);

const permissionsIn = async (file) => {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
    return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
        name: $['android:name'],
        removed: $['tools:node'] === 'remove',
    }));
};

// Prebuild writes the native projects' text files, and needs neither platform's SDK.
beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
        fs.cpSync(path.join(root, name), generated(name), { recursive: true });
    }
    fs.symlinkSync(path.join(root, 'node_modules'), generated('node_modules'), 'junction');
    execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], {
        cwd: project,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
});
afterAll(() => fs.rmSync(project, { recursive: true }));

const libraryManifests = () =>
    Object.keys(require('../package-lock.json').packages)
        .flatMap((folder) =>
            ['android', 'ReactAndroid'].map((part) =>
                path.join(root, folder, part, 'src/main/AndroidManifest.xml'),
            ),
        )
        .filter(fs.existsSync);

test('an Android release keeps none of the permissions that the app or a library declares', async () => {
    const own = ['main', 'release'].map((set) =>
        generated(`android/app/src/${set}/AndroidManifest.xml`),
    );
    const entries = (await Promise.all([...own, ...libraryManifests()].map(permissionsIn))).flat();
    const names = (removed) =>
        entries.filter((entry) => entry.removed === removed).map(({ name }) => name);
    expect(names(false)).toContain('android.permission.INTERNET');
    expect(names(false).filter((name) => !names(true).includes(name))).toEqual([]);
});

test('Android backs nothing up, transfers nothing and looks for no update', () => {
    const read = (name) => fs.readFileSync(generated(`android/app/src/main/${name}`), 'utf8');
    const manifest = read('AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(read('res/xml/data_extraction_rules.xml')).toMatch(
        /<cloud-backup>[^]*"database"[^]*<device-transfer>[^]*"database"/,
    );
});

test('iOS keeps the data out of iCloud backup', () => {
    expect(fs.readFileSync(generated('ios/DebtLadder/Info.plist'), 'utf8')).toMatch(
        /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
});

test('a right-to-left phone does not mirror the English screens', () => {
    const read = (name) => fs.readFileSync(generated(name), 'utf8');
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('supportsRtl="false"');
    expect(read('ios/DebtLadder/Info.plist')).toMatch(
        /<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/,
    );
});

test('no update service, analytics or crash reporter is installed for the app', () => {
    const shipped = Object.entries(require('../package-lock.json').packages).filter(
        ([, { dev }]) => !dev,
    );
    const reporting =
        /\/(expo-updates|expo-insights|expo-observe)$|analytics|sentry|bugsnag|firebase|amplitude|code-?push/;
    expect(shipped.map(([name]) => name).filter((name) => reporting.test(name))).toEqual([]);
});
