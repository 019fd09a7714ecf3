import {
    billState,
    dueIn,
    dueThisMonth,
    isActive,
    isBalanceEntry,
    isOpenBill,
    roundUpToUnit,
    sumOf,
    UNIT,
} from '../engine';

const SIGNS = {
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

/** Why an open debt has no bill to pay in a month; nothing where it has one, or has paid it. */
const causeOf = ({ debt, bill }, month) => {
    const { saved, entries, ledger, today } = debt;
    if (!isActive(debt) || isOpenBill(debt, bill)) return null;
    const state = bill && billState(debt, bill, today);
    if (state === 'paid') return null;
    if (state === 'missed') return 'missed';
    if (bill && entries.some((entry) => isBalanceEntry(entry) && !entry.opening)) return 'closed';
    const due = dueIn(saved, month);
    // An offer's debt begins on the day that it is entered.
    if (!saved.fromOffer && saved.startDate <= due && due <= saved.enteredOn) return 'beforeEntry';
    return ledger.firstMonth > month + 1 ? 'startsLater' : 'startsNext';
};

/** Divides the `total` that is due but has no bill to pay into a term for each cause. */
const unbilledTerms = ({ rows, month }, total, shown) => {
    const terms = new Map();
    for (const row of rows) {
        const name = causeOf(row, month);
        const part = name ? dueThisMonth(row.debt) - (row.paid - row.extraPaid) : 0;
        if (part <= 0) continue;
        const { amount = 0, debts = [] } = terms.get(name) ?? {};
        terms.set(name, { name, amount: amount - shown(part), debts: [...debts, row.debt] });
    }
    const [first, ...others] = terms.values();
    return first ? [{ ...first, amount: -total - sumOf(others, 'amount') }, ...others] : [];
};

/**
 * A month's list as it is shown: `due`, plus each signed `{ name, amount }` of `terms`, is `left`.
 * A term for bills that are not to be paid in the month names their `debts`.
 */
export const monthSum = (list, hideCents) => {
    const sums = hideCents ? inWholeUnits(list) : list.summary;
    const { due, left } = sums;
    const named = [
        ...unbilledTerms(list, sums.notAsked, hideCents ? roundUpToUnit : Number),
        ...Object.entries(SIGNS).map(([name, sign]) => ({ name, amount: sign * sums[name] })),
    ];
    const rounding = { name: 'rounding', amount: 0 };
    // These two are what is left of bills, so they round as the bills do.
    const takesRounding = named.find(
        ({ name, amount }) => ['payoffs', 'rollover'].includes(name) && amount !== 0,
    );
    const gap = left - due - sumOf(named, 'amount');
    (takesRounding ?? rounding).amount += gap;
    return { due, left, terms: [...named, rounding].filter(({ amount }) => amount !== 0) };
};
