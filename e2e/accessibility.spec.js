import { AxeBuilder } from '@axe-core/playwright';
import { FAMILY, LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';
import { EVERY_SCREEN } from './everyScreen';

const seriousViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

const smallTargets = (page) =>
    page
        .locator(
            'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]',
        )
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls
                .filter((control) => control.offsetWidth < 44 || control.offsetHeight < 44)
                .map((control) => control.ariaLabel ?? control.textContent),
        );

/** Text with a digit in it that is clipped, off the screen, or broken inside a number. */
const cutFigures = (page) =>
    page.evaluate(() => {
        const cut = [];
        const walker = document.createTreeWalker(
            document.getElementById('root'),
            NodeFilter.SHOW_TEXT,
        );
        while (walker.nextNode()) {
            const node = walker.currentNode;
            if (node.parentElement.closest('[aria-hidden="true"]')) continue;
            const box = node.parentElement.getBoundingClientRect();
            for (const { 0: figure, index } of node.data.matchAll(/\d[\d.,]*\d/g)) {
                const range = new Range();
                range.setStart(node, index);
                range.setEnd(node, index + figure.length);
                const [line, second] = range.getClientRects();
                const clipped =
                    line && (line.left < -1 || line.right > Math.min(innerWidth, box.right) + 1);
                if (clipped || (second && second.top > line.top)) cut.push(node.data);
            }
        }
        return cut;
    });

test.describe('axe finds nothing serious and every control is 44 pt, with the network off', () => {
    for (const [name, tour] of EVERY_SCREEN) {
        test(name, ({ app, page }) =>
            tour(app, async (screen) => {
                await page.waitForTimeout(300);
                expect.soft(await seriousViolations(page), screen).toEqual([]);
                expect.soft(await smallTargets(page), screen).toEqual([]);
            }),
        );
    }
});

test('axe finds nothing serious on the damaged-data screen', async ({ app, page }) => {
    await app.launch({ debts: [LOAN] });
    await app.sees('Payoff order');
    await page.evaluate(() => localStorage.setItem('debts', '{'));
    await app.relaunch();
    await app.sees('Your saved data is damaged');
    expect(await seriousViolations(page)).toEqual([]);
});

const SEVEN_FIGURES = {
    debts: FAMILY.debts.map((debt) => ({
        ...debt,
        balance: debt.balance * 30,
        payment: debt.payment * 30,
    })),
    payments: FAMILY.payments.map((entry) =>
        entry.opening
            ? { ...entry, setBalance: entry.setBalance * 30 }
            : { ...entry, amount: entry.amount * 30 },
    ),
    plan: FAMILY.plan,
};

for (const [name, options] of Object.entries({
    'at 320 pt': { viewport: { width: 320, height: 640 } },
    'at 320 pt in German': { viewport: { width: 320, height: 640 }, locale: 'de-DE' },
    'at 200% zoom': { viewport: { width: 195, height: 422 }, deviceScaleFactor: 2 },
})) {
    test.describe(`no seven-figure sum is cut off ${name}`, () => {
        test.use(options);
        for (const [part, tour] of EVERY_SCREEN) {
            test(part, ({ app, page }) => {
                const inspect = async (screen) => {
                    await page.waitForTimeout(200);
                    expect.soft(await cutFigures(page), screen).toEqual([]);
                };
                return tour(app, inspect, SEVEN_FIGURES);
            });
        }
    });
}

test('Space works a tab, a switch, a radio button and a checkbox', async ({ app, page }) => {
    await app.launch(FAMILY);
    await app.control('Settings').press('Space');
    await app.control('Hide cents').press('Space');
    await app.isChosen('Hide cents');
    await app.control('Strategies').press('Space');
    await app.control('Snowball').press('Space');
    await app.isChosen('Snowball');
    await app.control('Compare an offer').press('Space');
    const visa = page.getByRole('checkbox', { name: 'Visa' });
    await visa.focus();
    // A key that is held repeats, and must not switch it back.
    await page.keyboard.down('Space');
    await page.keyboard.down('Space');
    await page.keyboard.up('Space');
    await expect(visa).toBeChecked();
    await visa.press('Space');
    await expect(visa).not.toBeChecked();
});
