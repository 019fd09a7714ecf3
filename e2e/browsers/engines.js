import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';
import { launch } from 'puppeteer-core';
import { findProgram } from './findProgram';

// Playwright drives only its own builds of Firefox and WebKit, and these are the system's. Each
// engine opens a fresh browser as `{ visit, evaluate, clickAt, type, close }`.

const WINDOW = { width: 500, height: 844 };

const puppeteerEngine = (options) => async () => {
    const browser = await launch({ ...options, defaultViewport: WINDOW });
    const page = await browser.newPage();
    return {
        visit: (address) => page.goto(address),
        evaluate: (script, ...values) => page.evaluate(script, ...values),
        clickAt: ({ x, y }, holdMs) => page.mouse.click(x, y, { delay: holdMs }),
        type: (text) => page.keyboard.type(text),
        close: () => browser.close(),
    };
};

const freePort = async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
};

/** WebKitGTK speaks only classic WebDriver, and needs a display. */
const webkit = async () => {
    const port = await freePort();
    const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
        env: { ...process.env, LIBGL_ALWAYS_SOFTWARE: '1', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
        stdio: 'ignore',
        detached: true,
    });
    await once(driver, 'spawn');
    const close = () => process.kill(-driver.pid);

    const post = async (path, body) => {
        const address = `http://127.0.0.1:${port}/session${path}`;
        const response = await fetch(address, { method: 'POST', body: JSON.stringify(body) });
        const { value } = await response.json();
        if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
        return value;
    };
    const start = async () => {
        await expect(() => fetch(`http://127.0.0.1:${port}/status`)).toPass({ timeout: 30000 });
        const { sessionId } = await post('', { capabilities: {} });
        await post(`/${sessionId}/window/rect`, WINDOW);
        return (path, body) => post(`/${sessionId}/${path}`, body);
    };
    const send = await start().catch((error) => {
        close();
        throw error;
    });
    const act = (type, actions) => send('actions', { actions: [{ type, id: type, actions }] });

    return {
        visit: (url) => send('url', { url }),
        evaluate: (script, ...args) =>
            send('execute/sync', { script: `return (${script})(...arguments)`, args }),
        clickAt: ({ x, y }, holdMs) =>
            act('pointer', [
                { type: 'pointerMove', x, y },
                { type: 'pointerDown', button: 0 },
                { type: 'pause', duration: holdMs },
                { type: 'pointerUp', button: 0 },
            ]),
        type: (text) =>
            act(
                'key',
                [...text].flatMap((value) => [
                    { type: 'keyDown', value },
                    { type: 'keyUp', value },
                ]),
            ),
        close,
    };
};

export const ENGINES = {
    Chromium: puppeteerEngine({
        executablePath: findProgram('CHROMIUM', 'chromium'),
        args: ['--no-sandbox', '--lang=en-US'],
    }),
    Firefox: puppeteerEngine({
        browser: 'firefox',
        executablePath: findProgram('FIREFOX', 'firefox-esr', 'firefox'),
    }),
    WebKit: webkit,
};
