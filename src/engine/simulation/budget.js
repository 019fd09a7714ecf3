import { changesOf } from './events';

/**
 * A month's money under a plan, in named parts. It holds from `month` until the next one's.
 *
 * @typedef {object} MonthMoney
 * @property {number} month
 * @property {boolean} holdsTotal Whether the user gave the total, and not the extra.
 * @property {number} payments Those of the open loans that the budget pays.
 * @property {number} apart Those of loans that do not roll over, and so pay for themselves.
 * @property {number} waiting Those of loans whose bills have not begun.
 * @property {number} rollover What loans that are already paid off hand on.
 * @property {number} extra Below 0 where the payments pass a typed total.
 * @property {number} oneOff
 * @property {number} charges New charges on cards that are already paid off.
 * @property {number} chargesApart Those that the budget does not pay.
 * @property {number} spent What logged payments have taken, `spentExtra` of it beyond their bills.
 * @property {number} spentExtra
 * @property {boolean} skipped Only own payments and one-offs are paid.
 * @property {number} budget What is left for the open loans.
 */

/** Minimum-only has no extra, one-offs, rollover or order. */
export const hasSpareMoney = ({ strategy }) => strategy !== 'minimum';

const noSteps = () => ({
    rolling: 0,
    apart: 0,
    waiting: 0,
    waitingGone: 0,
    rollover: 0,
    charges: 0,
    chargesApart: 0,
    oneOff: 0,
    skips: 0,
    spentExtra: 0,
    spentOfBudget: 0,
    spentOfTotal: 0,
});

/** How each running sum moves, as a list by month with holes where none does. */
const stepsOf = (loans, { paidOff = [], oneOffs = [], skips = [], spent = [] }) => {
    const steps = [undefined, noSteps()];
    const add = (month, part, amount) => {
        if (amount !== 0) (steps[month] ??= noSteps())[part] += amount;
    };
    const addOnce = (month, part, amount) => {
        add(month, part, amount);
        add(month + 1, part, -amount);
    };
    const follow = (loan, field, addFrom) => {
        let inForce = loan[field] ?? 0;
        addFrom(1, inForce);
        for (const { month, [field]: value = inForce } of changesOf(loan)) {
            addFrom(Math.max(1, month), value - inForce);
            inForce = value;
        }
    };
    const addPayments = (loan, part, waiting = 'waiting') =>
        follow(loan, 'payment', (month, amount) => {
            const billed = Math.max(month, loan.firstMonth ?? 1);
            if (part) add(billed, part, amount);
            if (billed === month) return;
            add(month, waiting, amount);
            add(billed, waiting, -amount);
        });

    for (const loan of loans) addPayments(loan, loan.rollsOver === false ? 'apart' : 'rolling');
    for (const loan of paidOff) {
        if (loan.rollsOver) addPayments(loan, 'rollover');
        else addPayments(loan, null, 'waitingGone');
        const part = loan.rollsOver ? 'charges' : 'chargesApart';
        follow(loan, 'spending', (month, amount) => add(month, part, amount));
    }
    for (const { month, amount } of oneOffs) addOnce(month, 'oneOff', amount);
    for (const month of skips) addOnce(month, 'skips', 1);
    for (const { month, extra, ofBudget, ofTotal } of spent) {
        addOnce(month, 'spentExtra', extra);
        addOnce(month, 'spentOfBudget', ofBudget);
        addOnce(month, 'spentOfTotal', ofTotal);
    }
    return steps;
};

const partsUnderExtra = (sums, { extra = 0 }) => ({
    payments: sums.rolling,
    apart: sums.apart,
    waiting: sums.waiting,
    rollover: sums.rollover,
    extra,
    charges: sums.charges,
    chargesApart: sums.chargesApart,
    spent: sums.spentOfBudget,
});

const partsUnderTotal = (sums, { total }) => {
    const payments = sums.rolling + sums.apart;
    const waiting = sums.waiting + sums.waitingGone;
    const beyond = total - waiting - payments;
    const rollover = Math.min(sums.rollover, Math.max(0, beyond));
    return {
        payments,
        apart: 0,
        waiting,
        rollover,
        extra: beyond - rollover,
        charges: sums.charges + sums.chargesApart,
        chargesApart: 0,
        spent: sums.spentOfTotal,
    };
};

const moneyOf = (month, sums, held, plan) => {
    const holdsTotal = held.total !== undefined;
    const money = (holdsTotal ? partsUnderTotal : partsUnderExtra)(sums, held);
    money.month = month;
    money.holdsTotal = holdsTotal;
    money.oneOff = hasSpareMoney(plan) ? sums.oneOff : 0;
    money.spentExtra = sums.spentExtra;
    money.skipped = sums.skips > 0 || !hasSpareMoney(plan);
    money.budget =
        money.payments + money.rollover + money.extra + money.oneOff - money.charges - money.spent;
    return money;
};

/** A plan's MonthMoney for month 1, and for each later month in which any part of it moves. */
export const moneyByMonth = (loans, plan) => {
    const steps = stepsOf(loans, plan);
    const heldFrom = [];
    for (const change of plan.budgetChanges ?? []) {
        heldFrom[change.month] = change;
        steps[change.month] ??= noSteps();
    }
    const sums = steps[1];
    const months = [];
    let held = plan;
    steps.forEach((step, month) => {
        if (month === 0) return;
        if (month > 1) for (const part in step) sums[part] += step[part];
        held = heldFrom[month] ?? held;
        months.push(moneyOf(month, sums, held, plan));
    });
    return months;
};

/** What goes down the order in a month, once own payments have `taken` their part of the budget. */
export const spareOf = (money, taken) =>
    money.skipped ? money.oneOff - money.spentExtra : money.budget - taken;

/** By how much those own payments pass the budget, whatever was sent beyond them. */
export const shortfallOf = (money, taken) => Math.max(0, taken - money.budget - money.spentExtra);
