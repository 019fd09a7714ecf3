const { existsSync } = require('node:fs');
const path = require('node:path');

/** The path in an environment variable, or else the first of these programs on the PATH. */
exports.findProgram = (variable, ...names) =>
    process.env[variable] ??
    names
        .flatMap((name) =>
            process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
        )
        .find(existsSync);
