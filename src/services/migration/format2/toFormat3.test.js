import formatTwo from '../../../../test/fixtures/format-2.json';
import {
    formatTwoDebt,
    formatTwoPayment as pay,
    oldValues,
    openedDebt,
} from '../../../../test/support/oldData';
import { TODAY } from '../../../../test/support/storedData';
import { launchStore, valuesOf } from '../../../../test/support/stores';
import { isPayment, nextBill } from '../../../engine';
import { entriesDeleted } from '../../../store/actions';
import { selectDebts } from '../../../store/selectors';

const valuesFor = (terms, entries = []) => oldValues(2, formatTwoDebt(terms), entries);
const migrated = (terms, entries) => openedDebt(valuesFor(terms, entries));
const restate = (date, setBalance) => ({
    id: date,
    debtId: 'Loan',
    date,
    setBalance,
    opening: false,
});

const splitsOf = ({ ledger }) =>
    ledger.rows
        .filter(({ entry }) => isPayment(entry))
        .map((row) => [row.interestPart, row.escrowPart, row.balanceAfter]);

test('the format 2 fixture opens whole', async () => {
    const app = await launchStore(valuesOf(formatTwo));
    const debts = app.select(selectDebts);
    expect(debts.map(({ ledger }) => ledger.balance)).toEqual([
        14948586, 115000, 950000, 0, 1800000,
    ]);
    expect(debts.map((debt) => nextBill(debt)?.due)).toEqual([
        '2027-01-01',
        '2027-01-15',
        '2027-01-20',
        undefined,
        '2027-07-10',
    ]);
    expect(app.data()).toMatchObject({
        // One rollover was off only because it had lapsed.
        debts: formatTwo.debts.data.map((debt) => ({
            rolloverLapsed: false,
            ...debt,
            rollsOver: true,
        })),
        payments: formatTwo.payments.data.map(({ escrow, settles, ...entry }) => entry),
        plan: { ...formatTwo.plan.data, monthlyTotal: null, startingPlan: { on: TODAY } },
        settings: formatTwo.settings.data,
        badges: formatTwo.badges.data,
    });
});

// Each payment's interest, escrow and balance, and the next bill, are those that format 2 showed.
test.each([
    [
        'counted as extra stays extra',
        {},
        [pay('2026-10-15', 50000, null)],
        [[9856, 0, 959856]],
        '2026-10-15',
    ],
    [
        'that also met overdue bills still does',
        { byMonth: true, escrow: 10000 },
        [
            pay('2026-12-15', 150000, '2026-12', {
                escrow: 10000,
                settles: { '2026-12': 50000, '2026-10': 50000 },
            }),
        ],
        [[30000, 20000, 900000]],
        '2026-11-15',
    ],
    [
        'made before the payment was raised meets its bill',
        { payment: 60000 },
        [pay('2026-10-15', 50000, '2026-10', { settles: { '2026-10': 50000 } })],
        [[9856, 0, 959856]],
        '2026-11-15',
    ],
    [
        'made before the escrow was raised keeps the old one',
        { escrow: 20000 },
        [pay('2026-10-15', 60000, '2026-10', { escrow: 10000, settles: { '2026-10': 50000 } })],
        [[9856, 10000, 959856]],
        '2026-11-15',
    ],
    [
        'made before there was escrow holds none',
        { escrow: 20000 },
        [pay('2026-10-15', 70000, '2026-10', { settles: { '2026-10': 50000 } })],
        [[9856, 0, 939856]],
        '2026-11-15',
    ],
    [
        'made in two parts, before the payment was lowered, keeps its escrow in the second',
        { payment: 30000, escrow: 10000 },
        [
            pay('2026-10-01', 35000, '2026-10', { escrow: 10000 }),
            pay('2026-10-15', 25000, '2026-10', { escrow: 10000, settles: { '2026-10': 50000 } }),
        ],
        [
            [5257, 0, 970257],
            [4463, 10000, 959720],
        ],
        '2026-11-15',
    ],
    [
        'that topped up a bill, since lowered, still covers the rest of its interest',
        { payment: 4000, byMonth: true },
        [
            pay('2026-10-01', 5000, '2026-10'),
            pay('2026-10-15', 45000, '2026-10', { settles: { '2026-10': 50000 } }),
        ],
        [
            [5000, 0, 1000000],
            [5000, 0, 960000],
        ],
        '2026-11-15',
    ],
    [
        'of exactly a falling minimum meets its bill',
        { minimum: { percent: 1, plusInterest: true, floor: 2500 } },
        [pay('2026-10-15', 20000, '2026-10', { settles: { '2026-10': 20000 } })],
        [[9856, 0, 989856]],
        '2026-11-15',
    ],
    [
        'of interest only meets its bill after the balance rose',
        {
            payment: 10000,
            paymentIsManual: false,
            changes: [{ kind: 'interestOnly', date: '2028-01-01' }],
        },
        [
            restate('2026-09-20', 2000000),
            pay('2026-10-15', 10000, '2026-10', { settles: { '2026-10': 10000 } }),
        ],
        [[10000, 0, 2000000]],
        '2026-11-15',
    ],
    [
        'that equalled the payoff but held escrow leaves room for the next',
        { escrow: 10000 },
        [
            pay('2026-10-15', 1009856, '2026-10', { escrow: 10000, settles: { '2026-10': 50000 } }),
            pay('2026-10-15', 10000, null),
        ],
        [
            [9856, 10000, 10000],
            [0, 0, 0],
        ],
        null,
    ],
    [
        'in full by the month keeps its whole month of interest',
        { byMonth: true },
        [pay('2026-10-05', 1010000, '2026-10', { settles: { '2026-10': 50000 } })],
        [[10000, 0, 0]],
        null,
    ],
    [
        'in full by the month, as extra, bears no days of interest',
        { byMonth: true },
        [pay('2026-10-05', 1000000, null)],
        [[0, 0, 0]],
        null,
    ],
    [
        'in full keeps the escrow of just the bills that it had reached',
        { payment: 1005000, escrow: 10000 },
        [
            pay('2026-12-15', 1049897, '2026-12', {
                escrow: 10000,
                settles: { '2026-12': 1005000, '2026-10': 24897 },
            }),
        ],
        [[29897, 20000, 0]],
        null,
    ],
    [
        'after a missed month bears its interest, though the due day has moved since',
        { byMonth: true, missedBills: ['2026-10'], billsFrom: '2026-12-01' },
        [pay('2026-11-15', 50000, '2026-11', { settles: { '2026-11': 50000 } })],
        [[20000, 0, 970000]],
        '2026-12-15',
    ],
    [
        'on a flat fee that was missed, by the month, keeps that month’s interest',
        {
            type: 'payday',
            termMonths: 1,
            payment: 1100000,
            byMonth: true,
            missedBills: ['2026-10'],
        },
        [pay('2026-11-01', 200000, '2026-11')],
        [[110000, 0, 910000]],
        '2026-11-15',
    ],
])('a payment %s', async (_, terms, entries, splits, next) => {
    const debt = await migrated(terms, entries);
    expect([splitsOf(debt), nextBill(debt)?.due ?? null]).toEqual([splits, next]);
});

test('an ordinary ledger gains nothing but the kind of each entry', async () => {
    const bills = ['2026-10', '2026-11', '2026-12'];
    const entries = bills.map((bill) => pay(`${bill}-15`, 60000, bill));
    const logged = entries.map((entry) => ({
        ...entry,
        escrow: 10000,
        settles: { [entry.bill]: 50000 },
    }));
    const debt = await migrated({ byMonth: true, escrow: 10000 }, logged);
    expect(debt.entries).toEqual(entries.map((entry) => ({ ...entry, kind: 'payment' })));
    expect(debt.saved.formerBills).toEqual([]);
});

test('the bill that a payoff met asks in full again once that payoff is deleted', async () => {
    const payoff = pay('2026-10-15', 20197, '2026-10', { settles: { '2026-10': 20197 } });
    const app = await launchStore(valuesFor({ originalBalance: 20000 }, [payoff]));
    expect(app.select(selectDebts)[0].ledger.balance).toBe(0);
    await app.dispatch(entriesDeleted([payoff.id]));
    expect(nextBill(app.select(selectDebts)[0]).payment).toBe(50000);
});

describe('where interest now joins the balance', () => {
    const pauses = [{ from: '2026-10', until: '2026-12' }];
    const offer = {
        kind: 'offer',
        date: '2026-11-01',
        aprPercent: 12,
        deferredInterest: 30000,
        deferredFrom: '2026-10',
    };

    test.each([
        [
            'a payoff after a missed offer still closes the debt',
            { aprPercent: 0, escrow: 10000, changes: [offer] },
            pay('2026-12-15', 1084456, '2026-12', { escrow: 10000 }),
            // Of the 544.56 of interest, 400.00 and the offer’s last 17 days, 55.85, have joined.
            [8871, 30000, 0],
        ],
        [
            'a payoff after a pause still closes the debt',
            { pauses, escrow: 10000 },
            pay('2026-12-15', 1039897, '2026-12', { escrow: 10000 }),
            [9856, 10000, 0],
        ],
        [
            'a payment just short of the payoff does not bear it twice',
            { pauses, byMonth: true },
            pay('2026-12-15', 1025000, '2026-12'),
            [10000, 0, 5000],
        ],
        [
            'a pause that runs into another has not yet added to it',
            { pauses: [...pauses, { from: '2026-12', until: '2027-03' }], byMonth: true },
            pay('2026-11-20', 1015000, null),
            [20000, 0, 5000],
        ],
    ])('%s', async (_, terms, payment, split) => {
        expect(splitsOf(await migrated(terms, [payment]))).toEqual([split]);
    });
});

test.each([
    ['worked out for a loan follows the balance', 'personal', '2027-06-01', false, true],
    ['that was typed stays', 'personal', '2027-06-01', true, undefined],
    ['already in force stays', 'personal', TODAY, false, undefined],
    ['on a card stays', 'creditCard', '2027-06-01', false, undefined],
])('a change’s payment %s', async (_, type, date, paymentIsManual, proposed) => {
    const change = { kind: 'change', date, aprPercent: 15, payment: 52000, paymentIsManual };
    const { saved } = await migrated({ type, changes: [change] });
    expect(saved.changes).toEqual([{ ...change, proposed }]);
});

test('only the latest balance can raise the budget of a falling minimum', async () => {
    const minimum = { percent: 2, plusInterest: false, floor: 2500 };
    const balances = [restate('2026-10-01', 5000000), restate('2026-12-01', 900000)];
    expect((await migrated({ minimum }, balances)).saved.formulaSince).toBe('2026-12-01');
});

test('with no payment there is no starting plan yet', async () => {
    const app = await launchStore(valuesFor({}, [restate('2026-10-01', 900000)]));
    expect(app.data().plan.startingPlan).toBeNull();
});
