import { AxeBuilder } from '@axe-core/playwright';
import { FAMILY, LOAN, storedPayments } from '../test/support/storedData';
import { expect, test } from './browserApp';
import { visitEveryScreen } from './everyScreen';

const seriousViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

const smallTargets = (page) =>
    page
        .locator('button, input, [role=tab], [role=radio], [role=switch], [role=slider]')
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

test('axe finds nothing serious and every control is 44 pt, with the network off', async ({
    app,
    page,
}) => {
    await visitEveryScreen(app, async (screen) => {
        await page.waitForTimeout(300);
        expect.soft(await seriousViolations(page), screen).toEqual([]);
        expect.soft(await smallTargets(page), screen).toEqual([]);
    });
});

test('axe finds nothing serious on the full ledger or the damaged-data screen', async ({
    app,
    page,
}) => {
    await app.launch({ debts: [LOAN], payments: storedPayments(30, ['Loan']) });
    await app.open('rung', 'Loan');
    await app.press('Show all 30 entries');
    expect(await seriousViolations(page)).toEqual([]);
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
    plan: FAMILY.plan,
};

for (const [name, options] of Object.entries({
    'at 320 pt': { viewport: { width: 320, height: 640 } },
    'at 320 pt in German': { viewport: { width: 320, height: 640 }, locale: 'de-DE' },
    'at 200% zoom': { viewport: { width: 195, height: 422 }, deviceScaleFactor: 2 },
})) {
    test.describe(name, () => {
        test.use(options);
        test('no seven-figure sum is cut off', async ({ app, page }) => {
            const inspect = async (screen) => {
                await page.waitForTimeout(200);
                expect.soft(await cutFigures(page), screen).toEqual([]);
            };
            await visitEveryScreen(app, inspect, SEVEN_FIGURES);
        });
    });
}
