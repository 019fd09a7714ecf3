const { defineConfig } = require('@playwright/test');
const { findProgram } = require('./e2e/browsers/findProgram');

const HOST = `127.0.0.1:${process.env.PORT ?? 4173}`;
const ADDRESS = `http://${HOST}`;

module.exports = defineConfig({
    fullyParallel: true,
    reporter: 'list',
    timeout: 120000,
    expect: { timeout: 15000 },
    projects: [
        { name: 'tests', testDir: 'e2e' },
        { name: 'bench', testDir: 'bench', timeout: 0 },
        { name: 'screenshots', testDir: 'scripts' },
    ],
    use: {
        baseURL: ADDRESS,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        viewport: { width: 390, height: 844 },
        actionTimeout: 15000,
        // The whole browser builds a window's toolbar for each test, which the shell does not.
        launchOptions: {
            executablePath: findProgram('CHROMIUM', 'chromium-headless-shell', 'chromium'),
        },
    },
    webServer: {
        command: `serve dist --listen tcp://${HOST} --no-clipboard --no-request-logging`,
        env: { NO_UPDATE_CHECK: '1' },
        url: ADDRESS,
    },
});
