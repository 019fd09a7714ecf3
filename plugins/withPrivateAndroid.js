const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only release builds lose INTERNET: a development build needs it to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

// From Android 12, allowBackup="false" no longer stops a transfer to a new device.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="."/>`)
    .join('\n');
const EXTRACTION_RULES = `<data-extraction-rules>
    <cloud-backup>
${EXCLUDE_ALL}
    </cloud-backup>
    <device-transfer>
${EXCLUDE_ALL}
    </device-transfer>
</data-extraction-rules>
`;

const FILES = {
    'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
    'app/src/main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

const writeFiles = async (mod) => {
    for (const [name, text] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
    }
    return mod;
};

const pointAtRules = (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
};

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(config, pointAtRules), ['android', writeFiles]);
