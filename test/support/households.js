import { instalment } from '../../src/engine';

const KINDS = [
    { type: 'creditCard', balance: [800, 14000], apr: [17, 29], termMonths: 36 },
    { type: 'auto', balance: [6000, 38000], apr: [4, 11], termMonths: 60 },
    { type: 'student', balance: [5000, 60000], apr: [3, 8], termMonths: 120 },
    { type: 'personal', balance: [2000, 22000], apr: [8, 18], termMonths: 48 },
];
const MORTGAGE = { type: 'mortgage', balance: [150000, 450000], apr: [4, 7.5], termMonths: 360 };

/** Repeatable draws: a number `between` two bounds, or a `whole` one up to and including the last. */
export const draws = (seed) => {
    let state = seed * 7919;
    const between = ([low, high]) => {
        state = (state * 48271) % 2147483647;
        return low + (state / 2147483647) * (high - low);
    };
    return { between, whole: (low, high) => Math.floor(between([low, high + 1])) };
};

/** A repeatable household: a 30-year mortgage and `count - 1` everyday debts. */
export const household = (count, seed) => {
    const { between, whole } = draws(seed);
    return Array.from({ length: count }, (_, i) => {
        const kind = i === 0 ? MORTGAGE : KINDS[whole(0, KINDS.length - 1)];
        const terms = {
            balance: Math.round(between(kind.balance) * 100),
            aprPercent: Math.round(between(kind.apr) * 8) / 8,
            termMonths: kind.termMonths,
        };
        return { id: `debt-${i}`, type: kind.type, ...terms, payment: instalment(terms) };
    });
};

/** The same household for the engine, with a lender's terms on every debt. */
export const householdWithTerms = (count, seed) => {
    const { whole } = draws(seed + 1);
    return household(count, seed).map((loan) => {
        const { balance, aprPercent, payment, type } = loan;
        const month = whole(4, 18);
        if (type === 'creditCard') {
            const deferred = whole(0, 1) ? { deferredInterest: whole(0, 20000) } : {};
            return {
                ...loan,
                aprPercent: 0,
                payment: Math.max(3500, Math.round(balance / 100)),
                minimum: { percent: 1, plusInterest: true, floor: 3500 },
                changes: [{ month, aprPercent, ...deferred }],
            };
        }
        if (type === 'student') {
            return {
                ...loan,
                payment: 0,
                changes: [{ month, payment: Math.round(payment * 1.2) }],
            };
        }
        const reset = { ...loan, aprPercent: aprPercent + whole(1, 6) };
        return {
            ...loan,
            changes: [{ month, aprPercent: reset.aprPercent, payment: instalment(reset) }],
        };
    });
};
