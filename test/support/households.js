import { instalment } from '../../src/engine';

const KINDS = [
    { type: 'creditCard', balance: [800, 14000], apr: [17, 29], termMonths: 36 },
    { type: 'auto', balance: [6000, 38000], apr: [4, 11], termMonths: 60 },
    { type: 'student', balance: [5000, 60000], apr: [3, 8], termMonths: 120 },
    { type: 'personal', balance: [2000, 22000], apr: [8, 18], termMonths: 48 },
];
const MORTGAGE = { type: 'mortgage', balance: [150000, 450000], apr: [4, 7.5], termMonths: 360 };

/** A repeatable household: a 30-year mortgage and `count - 1` everyday debts. */
export const household = (count, seed) => {
    let state = seed * 7919;
    const between = ([low, high]) => {
        state = (state * 48271) % 2147483647;
        return low + (state / 2147483647) * (high - low);
    };
    return Array.from({ length: count }, (_, i) => {
        const kind = i === 0 ? MORTGAGE : KINDS[Math.floor(between([0, KINDS.length]))];
        const terms = {
            balance: Math.round(between(kind.balance) * 100),
            aprPercent: Math.round(between(kind.apr) * 8) / 8,
            termMonths: kind.termMonths,
        };
        return { id: `debt-${i}`, type: kind.type, ...terms, payment: instalment(terms) };
    });
};
