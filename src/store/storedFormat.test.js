import formatOne from '../../test/fixtures/format-1.json';
import { household } from '../../test/support/households';
import { LOAN, storedData, storedDebt, storedPayments } from '../../test/support/storedData';
import { launchStore } from '../../test/support/stores';
import { encode } from '../services/format';
import { debtDeleted, debtSaved, paymentSaved, settingsChanged } from './changes';
import { selectDebts, selectFreed, selectStatus } from './selectors';
import { eraseRequested } from './session';

const payment = {
    id: 'new',
    debtId: 'Loan',
    date: '2027-01-02',
    amount: 100,
    contractual: 88849,
    note: null,
};

test('format 1 opens whole', async () => {
    const values = Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]);
    const app = await launchStore(Object.fromEntries(values));
    for (const [key, { data }] of Object.entries(formatOne)) expect(app.data()[key]).toEqual(data);
    expect(app.select(selectDebts).map(({ currentBalance }) => currentBalance)).toEqual([
        14956338, 0, 950000, 0,
    ]);
    expect(app.select(selectFreed)).toBe(3000);
});

test.each([
    ['cut-off text', { debts: '{"format":1,"data":[{"id"' }, 'damaged'],
    ['an empty value', { plan: '' }, 'damaged'],
    ['a value of null', { debts: 'null' }, 'damaged'],
    ['no format', { debts: '[]' }, 'damaged'],
    ['a fraction of a cent', { debts: encode([storedDebt({ ...LOAN, payment: 1.5 })]) }, 'damaged'],
    ['an impossible date', { payments: encode([{ ...payment, date: '2027-02-30' }]) }, 'damaged'],
    ['a payment with no debt', { payments: encode([{ ...payment, debtId: 'gone' }]) }, 'damaged'],
    ['a payment above its payoff', { payments: encode([{ ...payment, amount: 1e9 }]) }, 'damaged'],
    [
        'a commit with nothing staged',
        { commit: encode({ keys: ['debts'], erase: false }) },
        'damaged',
    ],
    ['a newer format', { settings: '{"format":2,"data":{}}' }, 'newer'],
])('%s is reported and never overwritten', async (_, fault, status) => {
    const values = { ...storedData({ debts: [LOAN] }), ...fault, 'another app': 'its own' };
    const app = await launchStore(values);
    expect(app.select(selectStatus)).toBe(status);
    await app.dispatch(settingsChanged({ hideCents: true }));
    expect(app.backend.values).toEqual(values);
    await app.dispatch(eraseRequested());
    expect([app.select(selectStatus), app.backend.values]).toEqual([
        'ready',
        { 'another app': 'its own' },
    ]);
});

describe('at a limit', () => {
    const expectFull = async (app, change, message) => {
        const values = { ...app.backend.values };
        expect(await app.dispatch(change)).toEqual({ error: expect.stringContaining(message) });
        expect(app.backend.values).toEqual(values);
        expect((await launchStore(values)).data()).toEqual(app.data());
    };
    const addDebt = (id) => debtSaved({ debt: storedDebt({ ...LOAN, id }), entry: null });

    test('the 100th debt is kept and the next refused', async () => {
        const app = await launchStore(storedData({ debts: household(99, 1) }));
        await app.dispatch(addDebt('100th'));
        await expectFull(app, addDebt('101st'), '100 debts');
        expect(app.data().debts).toHaveLength(100);
    });

    test('the 5,000th entry is kept and the next refused', async () => {
        const app = await launchStore(
            storedData({ debts: [LOAN], payments: storedPayments(4999, ['Loan']) }),
        );
        await app.dispatch(paymentSaved(payment));
        await expectFull(app, paymentSaved({ ...payment, id: 'next' }), '5,000 ledger entries');
        expect(app.data().payments).toHaveLength(5000);
    });

    test('a value is measured in UTF-8, and a full ledger can still be deleted', async () => {
        const note = '💸'.repeat(200);
        const bytes = (payments) => new TextEncoder().encode(encode(payments)).length;
        const payments = storedPayments(2200, ['Loan'], { note });
        while (bytes(payments) > 1_898_900) payments.pop();
        const app = await launchStore(storedData({ debts: [LOAN], payments }));
        for (const id of ['a', 'b']) await app.dispatch(paymentSaved({ ...payment, id, note }));
        expect(app.data().payments.length).toBeGreaterThan(payments.length);
        await expectFull(app, paymentSaved({ ...payment, note }), '1.9 MB');
        await app.dispatch(debtDeleted('Loan'));
        expect(app.data().payments).toEqual([]);
    });
});
