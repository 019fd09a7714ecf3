import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveFolder from 'serve-handler';
import { logPayment } from '../test/journeys/steps';
import { LOAN } from '../test/support/storedData';
import { expect, test as base } from './browserApp';

const BUNDLES = '_expo/static/js/web';

/** Serves a copy of the export, which a test may change or take off the network. */
const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    site: async ({}, runTest, { outputDir }) => {
        const folder = path.join(outputDir, 'site');
        cpSync('dist', folder, { recursive: true });
        const server = createServer((request, response) =>
            serveFolder(request, response, { public: folder }),
        ).listen(0, '127.0.0.1');
        await once(server, 'listening');
        const stop = () => server.close().closeAllConnections();
        await runTest({ folder, stop, address: `http://127.0.0.1:${server.address().port}` });
        stop();
    },
    baseURL: ({ site }, runTest) => runTest(site.address),
});

const isCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const cachedBundles = (page) =>
    page.evaluate(async () => {
        const [name] = await caches.keys();
        const requests = await (await caches.open(name)).keys();
        return requests.flatMap(({ url }) => new URL(url).pathname.match(/[^/]+\.js$/) ?? []);
    });

test('with the network off it starts and logs a payment, asking no one else', async ({
    app,
    page,
    context,
    site,
}) => {
    const origins = new Set();
    const failed = [];
    // The context also sees the service worker's requests.
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.launch({ debts: [LOAN] });
    await app.sees('Payoff order');
    await isCached(page);

    site.stop();
    await app.goOffline();
    page.on('requestfailed', (request) => failed.push(request.url()));
    await app.relaunch();
    await app.open('rung', 'Loan');
    await logPayment(app, '123.45');
    await app.settle();
    await page.goto('/?from=home-screen');
    await app.open('rung', 'Loan');
    await app.shows('ledger row', '$123.45');

    const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
    expect(new Set(fonts)).toEqual(new Set(['loaded']));
    expect(failed).toEqual([]);
    expect([...origins]).toEqual([site.address]);
});

test('an update replaces the cached copy, and keeps the data', async ({ app, page, site }) => {
    await app.launch({ debts: [LOAN] });
    await isCached(page);
    const [old] = readdirSync(path.join(site.folder, BUNDLES));
    expect(await cachedBundles(page)).toEqual([old]);

    const rewrite = (from, to, before, after) => {
        const text = readFileSync(path.join(site.folder, from), 'utf8');
        rmSync(path.join(site.folder, from));
        writeFileSync(path.join(site.folder, to), text.replaceAll(before, after));
    };
    rewrite(`${BUNDLES}/${old}`, `${BUNDLES}/next.js`, 'Payoff order', 'Next release');
    rewrite('index.html', 'index.html', old, 'next.js');
    execFileSync(process.execPath, ['scripts/build-worker.js', site.folder]);

    await app.relaunch();
    await expect.poll(() => cachedBundles(page), { timeout: 30000 }).toEqual(['next.js']);
    site.stop();
    await app.relaunch();
    await app.sees('Next release');
    await app.shows('rung', 'Loan');
});

test('Chromium finds it installable', async ({ playwright, launchOptions, site }, {
    outputDir,
}) => {
    // A private window, which other tests get, can install nothing.
    const context = await playwright.chromium.launchPersistentContext(
        path.join(outputDir, 'profile'),
        launchOptions,
    );
    const page = await context.newPage();
    await page.goto(site.address);
    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    const { errors, manifest } = await devtools.send('Page.getAppManifest');
    await context.close();
    expect([...errors, ...installabilityErrors]).toEqual([]);
    expect(manifest.name).toBe('Debt Ladder');
});

test('once the notice is accepted, the browser is asked to keep the data', async ({
    app,
    page,
}) => {
    await page.addInitScript(() => {
        window.timesAsked = 0;
        navigator.storage.persist = async () => ++window.timesAsked > 0;
    });
    await app.launch();
    await app.sees('Got it');
    expect(await page.evaluate('timesAsked')).toBe(0);
    await app.press('Got it');
    await expect.poll(() => page.evaluate('timesAsked')).toBe(1);
});

for (const [what, files] of Object.entries({ bundle: '**/*.js', fonts: '**/*.ttf' })) {
    test(`the mark shows while it waits for the ${what}`, async ({ app, page }) => {
        const mark = page
            .getByLabel('Opening Debt Ladder')
            .or(page.getByAltText('Opening Debt Ladder'));
        const held = new Promise((resolve) => page.route(files, resolve, { times: 1 }));
        await page.goto('/', { waitUntil: 'commit' });
        const route = await held;
        await expect(mark).toBeInViewport();
        await route.continue();
        await app.sees('Got it');
        await expect(mark).toHaveCount(0);
    });
}

test('a bundle that never comes gives a way to try again', async ({ app, page }) => {
    await page.route('**/*.js', (route) => route.abort(), { times: 1 });
    await page.goto('/');
    await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
    await page.getByRole('link', { name: 'Try again' }).click();
    await app.sees('Got it');
});
