import { FIRST_PLAN, PLAIN_TERMS } from '../../src/engine';
import { encode } from '../../src/services/format';

export const TODAY = '2027-01-06';

/** A stored debt, from its engine figures and whatever else matters to a test. */
export const storedDebt = ({ id, balance, ...rest }) => ({
    id,
    name: id,
    type: 'personal',
    originalBalance: balance,
    termMonths: 48,
    termStartsOn: '2027-01-15',
    paymentIsManual: true,
    startDate: '2026-12-15',
    dueDay: 15,
    createdAt: '2026-12-15T12:00:00.000Z',
    enteredOn: '2026-12-15',
    clearsInTerm: false,
    ...PLAIN_TERMS,
    ...rest,
});

/** A stored entry. Unless it says, its kind goes by whether it sets the balance. */
export const storedEntry = (entry) =>
    'setBalance' in entry
        ? { kind: 'balance', ...entry }
        : { kind: 'payment', note: null, ...entry };

export const storedPlan = ({ oneOffs = [], ...plan } = {}) => ({
    ...FIRST_PLAN,
    ...plan,
    oneOffs: oneOffs.map((oneOff) => ({ name: null, sent: [], ...oneOff })),
});

export const storedPayments = (count, debtIds, { amount = 100, note = null } = {}) =>
    Array.from({ length: count }, (_, i) => ({
        kind: 'payment',
        id: String(i).padStart(36, '0'),
        debtId: debtIds[i % debtIds.length],
        date: `2026-12-${15 + Math.floor((i * 15) / count)}`,
        amount,
        bill: null,
        note,
    }));

/** The keys and values of an app whose notice has been accepted. */
export const storedData = ({ debts = [], payments = [], plan, settings }) => ({
    debts: encode(debts.map(storedDebt)),
    payments: encode(payments.map(storedEntry)),
    plan: encode(storedPlan(plan)),
    settings: encode({
        currencyCode: 'USD',
        currencySymbol: '$',
        hideCents: false,
        roundUpTen: false,
        motionEnabled: true,
        disclaimerAccepted: true,
        ...settings,
    }),
});

/** The debts of acceptance checks 5 and 6. */
export const A_AND_B = [
    { id: 'A', balance: 100000, aprPercent: 25, payment: 5000 },
    { id: 'B', balance: 50000, aprPercent: 5, payment: 2500 },
];

export const LOAN = {
    id: 'Loan',
    balance: 1000000,
    aprPercent: 12,
    termMonths: 12,
    payment: 88849,
};
export const STUCK = { id: 'Stuck', balance: 1000000, aprPercent: 24, payment: 15000 };

export const FAMILY = {
    debts: [
        {
            id: 'Home',
            type: 'mortgage',
            balance: 32000000,
            aprPercent: 4.25,
            termMonths: 266,
            payment: 157421,
            startDate: '2019-03-01',
        },
        {
            id: 'Car',
            type: 'auto',
            balance: 1840000,
            aprPercent: 7.5,
            termMonths: 44,
            payment: 47951,
        },
        {
            id: 'Visa',
            type: 'creditCard',
            balance: 720000,
            aprPercent: 24.99,
            termMonths: 36,
            payment: 21000,
        },
        {
            id: 'Store card',
            type: 'storeCard',
            balance: 135000,
            aprPercent: 19,
            termMonths: 24,
            payment: 6805,
        },
        {
            id: 'Family loan',
            type: 'family',
            balance: 300000,
            aprPercent: 0,
            termMonths: 24,
            payment: 12500,
        },
    ],
    payments: [
        { id: 'opening', debtId: 'Home', date: '2026-12-15', setBalance: 27080000, opening: true },
        {
            id: 'paid',
            debtId: 'Visa',
            date: '2026-12-30',
            amount: 21000,
            bill: '2027-01',
            note: 'From the December bonus',
        },
    ],
    plan: { extraMonthly: 30000 },
};

/** The household of the reference offers. */
export const TWO_CARDS_AND_A_VAN = {
    debts: [
        {
            id: 'Visa',
            type: 'creditCard',
            balance: 720000,
            aprPercent: 24.99,
            payment: 22194,
            paymentIsManual: false,
            minimum: { percent: 1, plusInterest: true, floor: 3500 },
        },
        { id: 'Store', type: 'storeCard', balance: 210000, aprPercent: 29.99, payment: 8400 },
        {
            id: 'Van',
            type: 'auto',
            balance: 1840000,
            aprPercent: 7.5,
            termMonths: 44,
            payment: 47961,
        },
    ],
    plan: { extraMonthly: 30000 },
};
