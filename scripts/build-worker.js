// Writes the service worker that lets an export start with no network: build-worker.js <folder>
const path = require('node:path');
const { generateSW } = require('workbox-build');

const folder = process.argv[2];

generateSW({
    globDirectory: folder,
    swDest: path.join(folder, 'sw.js'),
    // An export for all platforms also holds the phones' bundles, and their assets with no suffix.
    globPatterns: ['index.html', 'manifest.json', '_expo/static/js/web/*.js', '**/*.{ttf,png,ico}'],
    // The default leaves out node_modules, which is in the fonts' exported paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    ignoreURLParametersMatching: [/.*/],
    // An open page has loaded all that it needs, so a new version need not wait for it to close.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
}).then(({ count, size, warnings }) => {
    // A warning means that a file was left out, and the app would not start offline.
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
    console.log(`sw.js keeps ${count} files (${(size / 1e6).toFixed(1)} MB) for offline use`);
});
