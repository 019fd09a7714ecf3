import formatThree from '../../test/fixtures/format-3.json';
import { household } from '../../test/support/households';
import { diskFailure, sizeOf } from '../../test/support/memoryBackend';
import {
    FAMILY,
    LOAN,
    storedData,
    storedDebt,
    storedPayments,
} from '../../test/support/storedData';
import { launchStore, valuesOf } from '../../test/support/stores';
import { encode } from '../services/format';
import {
    debtDeleted,
    debtSaved,
    entriesDeleted,
    entriesSaved,
    planChanged,
    settingsChanged,
    together,
} from './actions';
import { selectDebts, selectMonthList, selectStatus } from './selectors';
import { damageAccepted, eraseRequested } from './session';

const SAVE_FAILED = { error: "Couldn't save; try again" };

const payment = {
    kind: 'payment',
    id: 'new',
    debtId: 'Loan',
    date: '2027-01-02',
    amount: 100,
    bill: null,
    note: null,
};
const pay = (fields) => entriesSaved([{ ...payment, ...fields }]);

afterEach(() => jest.restoreAllMocks());

test('format 3 opens whole, and is not rewritten', async () => {
    const app = await launchStore(valuesOf(formatThree));
    for (const [key, { data }] of Object.entries(formatThree))
        expect(app.data()[key]).toEqual(data);
    expect(app.select(selectDebts).map(({ ledger }) => ledger.balance)).toEqual([
        14896915, 105000, 750000, 0, 1800000, 206000,
    ]);
    expect(app.select(selectMonthList).leftToPay).toBeGreaterThan(0);
    expect(app.backend.values).toEqual(valuesOf(formatThree));
});

test.each(['settings', 'commit'])('a newer format in %s is never overwritten', async (key) => {
    const values = {
        ...storedData({ debts: [LOAN] }),
        [key]: '{"format":4,"data":{}}',
        'another app': 'its own',
    };
    const app = await launchStore(values);
    await app.dispatch(damageAccepted());
    await app.dispatch(settingsChanged({ hideCents: true }));
    expect([app.select(selectStatus), app.backend.values]).toEqual(['newer', values]);
    await app.dispatch(eraseRequested());
    expect([app.select(selectStatus), app.backend.values]).toEqual([
        'ready',
        { 'another app': 'its own' },
    ]);
});

test('a value that cannot be read can still be erased', async () => {
    const app = await launchStore(storedData(FAMILY));
    app.backend.beforeRead = (key) =>
        key === 'payments' && key in app.backend.values && diskFailure();
    expect(await app.dispatch(eraseRequested())).toEqual({});
    expect(app.backend.values).toEqual({});
});

test('several debts, an entry and the plan are stored together, or not at all', async () => {
    const app = await launchStore(storedData(FAMILY));
    const before = app.data();
    const disks = [];
    app.backend.afterWrite = () => disks.push({ ...app.backend.values });
    await app.dispatch(
        together([
            debtSaved({ debt: storedDebt(LOAN) }),
            pay(),
            debtDeleted('Visa'),
            planChanged({ order: ['Loan'] }),
        ]),
    );
    expect(app.data()).toMatchObject({
        debts: ['Home', 'Car', 'Store card', 'Family loan', 'Loan'].map((id) => ({ id })),
        payments: [{ id: 'opening' }, { id: 'new' }],
        plan: { order: ['Loan'] },
    });
    for (const disk of disks) {
        expect([before, app.data()]).toContainEqual((await launchStore(disk)).data());
    }
    expect((await launchStore(app.backend.values)).data()).toEqual(app.data());
});

describe('a programming error', () => {
    const debt = storedDebt(LOAN);

    test.each([
        ...Object.keys(debt).map((field) => [
            `a debt with no ${field}`,
            debtSaved({ debt: { ...debt, [field]: undefined } }),
        ]),
        ['a fraction of a cent', pay({ amount: 1.5 })],
        ['an entry with no debt', debtSaved({ debt, entry: { ...payment, debtId: 'gone' } })],
        ['an extra that is not a number', planChanged({ extraMonthly: NaN })],
        ['an unknown currency', settingsChanged({ currencyCode: 'XXX' })],
    ])('such as %s is logged, and refused before the write', async (_, change) => {
        const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
        const app = await launchStore(
            storedData({ debts: [LOAN], payments: storedPayments(2, ['Loan']) }),
        );
        const values = { ...app.backend.values };
        expect(await app.dispatch(change)).toEqual(SAVE_FAILED);
        expect(app.backend.values).toEqual(values);
        expect(logged).toHaveBeenCalledTimes(1);
    });

    test('is thrown outside a release, and holds up no later save', async () => {
        const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
        const app = await launchStore(storedData({ debts: [LOAN] }));
        await expect(app.dispatch(entriesSaved(null))).rejects.toThrow(TypeError);
        jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV: 'production' });
        expect(await app.dispatch(entriesSaved(null))).toEqual(SAVE_FAILED);
        expect(logged).toHaveBeenCalledTimes(2);
        await app.dispatch(pay());
        expect(app.data().payments).toEqual([payment]);
    });
});

describe('when storage is full', () => {
    const launchFull = async (room = 0) => {
        const app = await launchStore(storedData({ ...FAMILY, plan: { order: ['Visa', 'Car'] } }));
        app.backend.quota = sizeOf(app.backend.values) + room;
        return app;
    };

    test.each([
        [
            'deleting a debt',
            debtDeleted('Visa'),
            { payments: [{ id: 'opening' }], plan: { order: ['Car'] } },
        ],
        ['deleting an entry', entriesDeleted(['paid']), { payments: [{ id: 'opening' }] }],
        ['erasing', eraseRequested(), { debts: [], payments: [] }],
    ])('%s works, and counts from its first write', async (_, change, expected) => {
        const app = await launchFull();
        expect(await app.dispatch(pay({ debtId: 'Car' }))).toEqual(SAVE_FAILED);
        const disks = [];
        app.backend.afterWrite = () => disks.push({ ...app.backend.values });
        expect((await app.dispatch(change)).error).toBeUndefined();
        expect(app.data()).toMatchObject(expected);
        expect(disks).not.toEqual([]);
        for (const disk of disks) expect((await launchStore(disk)).data()).toEqual(app.data());
    });

    test('erasing works even if nothing at all can be set', async () => {
        const app = await launchFull();
        app.backend.setItem = diskFailure;
        expect(await app.dispatch(eraseRequested())).toEqual({});
        expect(app.backend.values).toEqual({});
    });

    test('a change that only just fits, or does not, never blocks a delete', async () => {
        const outcomes = new Set();
        for (let room = 0; room < 2000; room += 50) {
            const app = await launchFull(room);
            outcomes.add((await app.dispatch(pay({ debtId: 'Car', note: 'x'.repeat(200) }))).error);
            expect((await app.dispatch(debtDeleted('Visa'))).error).toBeUndefined();
        }
        expect(outcomes.size).toBe(2);
    });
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
        await app.dispatch(pay());
        await expectFull(app, pay({ id: 'next' }), '5,000 ledger entries');
        expect(app.data().payments).toHaveLength(5000);
    });

    test('a value is measured in UTF-8, and a full ledger can still be deleted', async () => {
        const note = '💸'.repeat(200);
        const bytes = (payments) => new TextEncoder().encode(encode(payments)).length;
        const payments = storedPayments(2200, ['Loan'], { note });
        while (bytes(payments) > 1_898_900) payments.pop();
        const app = await launchStore(storedData({ debts: [LOAN], payments }));
        for (const id of ['a', 'b']) await app.dispatch(pay({ id, note }));
        expect(app.data().payments.length).toBeGreaterThan(payments.length);
        await expectFull(app, pay({ note }), '1.9 MB');
        await app.dispatch(debtDeleted('Loan'));
        expect(app.data().payments).toEqual([]);
    });
});
