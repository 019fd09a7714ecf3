import { addDays } from '../../src/engine';
import { selectDebts, selectProjection } from '../../src/store/selectors';
import { draws, household } from './households';
import { seedCount } from './seedCount';

export const seeds = (quick, full) =>
    Array.from({ length: seedCount(quick, full) }, (_, i) => i + 1);

export const typedAmount = (cents) => (cents / 100).toFixed(2);

export const shuffled = (items, { between }) =>
    items
        .map((item) => [between([0, 1]), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item);

const termsFor = ({ type, balance, aprPercent }, { whole }, today) => {
    const ending = (kind) => ({
        addChange: { kind, apr: String(aprPercent) },
        new1Date: addDays(today, whole(45, 200)),
    });
    const minimum = { formula: 'plusInterest' };
    const deferred = { ...ending('offer'), new1Defers: true, new1BuiltUp: '20' };
    if (type === 'creditCard') {
        const inUse = { spending: typedAmount(Math.round(balance / 100)) };
        return [{}, minimum, ending('offer'), deferred, { ...minimum, ...deferred }, inUse];
    }
    const byMonth = { byMonth: true };
    return [
        {},
        byMonth,
        { escrow: '45' },
        { ...byMonth, escrow: '412.50' },
        { rollsOver: false },
        { leftOut: true },
        { rateBasis: 'effective' },
        { ...ending('fixedRate'), new1Apr: '9.9', byMonth: whole(0, 1) === 1 },
        ending('interestOnly'),
        { nextPayment: `${addDays(today, whole(70, 130)).slice(0, 8)}15` },
        { term: String(whole(3, 8)), balloon: typedAmount(Math.round(balance / 3)) },
        { term: String(whole(1, 4)) },
        { type: 'payday', originalBalance: '500', apr: '390', term: '1' },
        { type: 'payday', originalBalance: '500', term: '1', payment: '575' },
    ];
};

/** A seeded household as it is typed, `{ today, debts: [[id, fields]], plan }`, with any of the terms. */
export const everyTerm = (seed, day) => {
    const random = draws(seed);
    const { whole } = random;
    const today = day ?? addDays('2027-01-01', whole(0, 364));
    const debts = household(whole(3, 6), seed)
        .slice(seed % 3 === 0 ? 0 : 1)
        .map((loan) => {
            // Small balances bring payoffs within a few months.
            const balance = whole(0, 1) ? loan.balance : Math.round(loan.balance / 12);
            const terms = termsFor({ ...loan, balance }, random, today);
            const fields = {
                type: loan.type,
                originalBalance: typedAmount(balance),
                apr: String(loan.aprPercent),
                term: String(loan.termMonths),
                dueDay: String(whole(1, 28)),
                ...terms[whole(0, terms.length - 1)],
            };
            return [loan.id, fields];
        });
    const strategy = ['avalanche', 'snowball', 'snowball', 'minimum'][whole(0, 3)];
    const money = whole(0, 2)
        ? { extraMonthly: 10000 * whole(0, 9) }
        : { monthlyTotal: 50000 * whole(1, 8) };
    return { today, debts, plan: { strategy, ...money }, random };
};

const rowFigures = ({ debt, state, left, paid, automatic }) => [
    debt.id,
    { state, left, paid, automatic },
];

/** What the screens show of each debt, of the month and of the plan. */
export const figuresOf = (user) => {
    const { date, totalInterest } = user.select(selectProjection);
    const ledgerFigures = ({ id, ledger: { balance, unpaidInterest, openFrom, refused } }) => [
        id,
        { balance, unpaidInterest, openFrom: balance && openFrom, refused },
    ];
    return {
        debts: Object.fromEntries(user.select(selectDebts).map(ledgerFigures)),
        rows: Object.fromEntries(user.list().rows.map(rowFigures)),
        summary: user.list().summary,
        date,
        totalInterest,
    };
};
