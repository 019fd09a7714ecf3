import { test as base, expect } from '@playwright/test';
import { storedData, TODAY } from '../test/support/storedData';

const CONTROLS = ['button', 'tab', 'radio', 'switch'];

/** Runs in the page. Playwright's own clock also replaces timers, which would spoil benchmarks. */
const startCalendarAt = (shift) => {
    const RealDate = (window.RealDate ??= Date);
    const now = () => RealDate.now() + shift;
    window.Date = class extends RealDate {
        static now = now;
        constructor(...parts) {
            super(...(parts.length > 0 ? parts : [now()]));
        }
    };
};

/** The journeys' driver, over the exported web build. */
export const browserApp = (page) => {
    // A screen under a sheet or a hidden tab is still in the page, but hidden from screen readers.
    const live = page.locator(':not([aria-hidden="true"] *):visible');
    const byId = (id) => page.getByTestId(id).and(live);
    const field = (label) => page.locator(`input[aria-label="${label}"]`).and(live);
    const text = (words) => page.getByText(words).and(live);
    const flat = (texts) =>
        texts.map((each) =>
            each
                .replace(/[\ue000-\uf8ff]/g, '')
                .replace(/\s+/g, ' ')
                .trim(),
        );
    const textsOf = async (id) =>
        flat(
            await byId(id).evaluateAll((elements) =>
                elements.map((element) => {
                    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
                    const parts = [];
                    while (walker.nextNode()) parts.push(walker.currentNode.data);
                    return parts.join(' ');
                }),
            ),
        );
    const control = (name) =>
        CONTROLS.map((role) => page.getByRole(role, { name, exact: true }))
            .reduce((any, next) => any.or(next))
            .last();
    // A click would wait for the tap guard by itself, but in long steps, and scroll as it retried.
    const settle = () =>
        page.waitForFunction(() => !document.querySelector('[data-testid="tap shield"]'));
    const click = async (target, options) => {
        await target.waitFor();
        await settle();
        await target.click(options);
    };

    return {
        settle,
        byId,
        field,
        control,
        launch: async (data, now = `${TODAY}T12:00:00-05:00`) => {
            await settle();
            await page.addInitScript(startCalendarAt, Date.parse(now) - Date.now());
            await page.goto('/metadata.json');
            await page.evaluate(
                (values) => {
                    localStorage.clear();
                    Object.assign(localStorage, values);
                },
                data ? storedData(data) : {},
            );
            await page.goto('/');
        },
        relaunch: async () => {
            await settle();
            await page.reload();
        },
        /** Opens the app again at noon on another day. */
        returnOn: async (day) => {
            await settle();
            await page.addInitScript(startCalendarAt, Date.parse(`${day}T17:00Z`) - Date.now());
            await page.reload();
        },
        stores: (key, data) =>
            expect
                .poll(() =>
                    page.evaluate((name) => JSON.parse(localStorage[name] ?? '{}').data, key),
                )
                .toEqual(data),
        press: (name) => click(control(name)),
        open: (id, words) => click(byId(id).filter({ hasText: words }).first()),
        type: (label, value) => field(label).fill(value),
        leave: (label) => field(label).blur(),
        pickDate: async (label, day) => {
            await field(label).fill(day);
            await field(label).blur();
        },
        slideTo: async (units) => {
            const slider = page.getByRole('slider');
            await slider.press('Home');
            for (let step = 0; step < units; step++) await page.keyboard.press('ArrowRight');
        },
        touchChart: async (share) => {
            const { width } = await byId('chart').boundingBox();
            await click(byId('chart'), { position: { x: (width - 2) * share + 1, y: 100 } });
        },
        goOffline: () => page.context().setOffline(true),
        goOnline: () => page.context().setOffline(false),
        sees: (words) => expect(text(words).first()).toBeVisible(),
        lacks: (words) => expect(text(words)).toHaveCount(0),
        holds: (label, value) => expect(field(label)).toHaveValue(value),
        shows: (id, ...parts) =>
            expect
                .poll(() => textsOf(id))
                .toEqual(parts.map((part) => expect.stringContaining(part))),
        showsRow: (label) => expect(page.getByLabel(label, { exact: true })).toBeInViewport(),
        scrollsToRow: async (label) => {
            await page.getByText('Schedule', { exact: true }).hover();
            await page.mouse.wheel(0, 400);
            await expect(page.getByLabel(label, { exact: true })).toBeInViewport();
        },
        isChosen: (name) => expect(control(name)).toBeChecked(),
    };
};

/** Gives each test an `app`, and fails it on any page error or request to another origin. */
export const test = base.extend({
    app: async ({ page, baseURL }, runTest) => {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.message));
        page.on('request', (request) => {
            if (!request.url().startsWith(baseURL) && !request.url().startsWith('data:')) {
                faults.push(`Request to ${request.url()}`);
            }
        });
        await runTest(browserApp(page));
        expect(faults).toEqual([]);
    },
});

export { expect };
