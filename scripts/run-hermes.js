const { execFileSync } = require('node:child_process');
const { buildSync } = require('esbuild');

const BINARY = {
    linux: 'linux64-bin/hermes',
    darwin: 'osx-bin/hermes',
    win32: 'win64-bin/hermes.exe',
}[process.platform];
const outfile = '.cache/hermes.js';

buildSync({ entryPoints: [process.argv[2]], bundle: true, target: 'es2020', outfile });
execFileSync(require.resolve(`hermes-engine-cli/${BINARY}`), ['-O', '-w', outfile], {
    stdio: 'inherit',
});
