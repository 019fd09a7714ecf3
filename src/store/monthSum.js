import { dueThisMonth, isActive, roundUpToUnit, sumOf, UNIT } from '../engine';

const SIGNS = {
    notAsked: -1,
    payoffs: 1,
    overdue: 1,
    extra: 1,
    oneOff: 1,
    rollover: 1,
    paid: -1,
    automatic: -1,
};

/** Each rung rounds its amount up, so the totals are those of the rounded amounts. */
const inWholeUnits = ({ rows, summary }) => {
    const ofRows = (amountOf) => sumOf(rows, (row) => roundUpToUnit(amountOf(row)));
    const nearest = (name) => Math.round(summary[name] / UNIT) * UNIT;
    return {
        ...Object.fromEntries(Object.keys(SIGNS).map((name) => [name, nearest(name)])),
        notAsked: roundUpToUnit(summary.notAsked),
        due: ofRows(({ debt }) => (isActive(debt) ? dueThisMonth(debt) : 0)),
        overdue: ofRows((row) => row.overdue),
        paid: ofRows((row) => row.paid),
        automatic: ofRows((row) => row.automatic),
        left: ofRows((row) => row.left),
    };
};

/** A month's list as it is shown: `due`, plus each signed `{ name, amount }` of `terms`, is `left`. */
export const monthSum = (list, hideCents) => {
    const sums = hideCents ? inWholeUnits(list) : list.summary;
    const { due, left } = sums;
    const named = Object.entries(SIGNS).map(([name, sign]) => ({
        name,
        amount: sign * sums[name],
    }));
    const rounding = { name: 'rounding', amount: 0 };
    // These two are what is left of bills, so they round as the bills do.
    const takesRounding = named.find(
        ({ name, amount }) => ['payoffs', 'rollover'].includes(name) && amount !== 0,
    );
    const gap = left - due - sumOf(named, 'amount');
    (takesRounding ?? rounding).amount += gap;
    return { due, left, terms: [...named, rounding].filter(({ amount }) => amount !== 0) };
};
