import { MAX_MONTHS, RUNAWAY_BALANCE } from '../basics/limits';
import { byId } from '../basics/lists';
import { sumOf } from '../basics/sums';
import { aimedOneOffs } from './aimedOneOffs';
import { hasSpareMoney, moneyByMonth, shortfallOf, spareOf } from './budget';
import { outcomeOf, payMonth, payMore, startRun } from './monthlyStep';
import { repeatMonth } from './steadyMonths';
import { goingFirst, noRival, rivalTest, targetFinder } from './targetOrder';
import { longestTrail, trailMonths, trailOf } from './trail';

// The loops use indexes: phones have no JIT, and iterators cost more there than the arithmetic.

const isOpen = (run) => run.balance > 0;

const spendingIn = ({ loan, changes }, month) =>
    month < loan.firstMonth
        ? 0
        : changes.reduce(
              (spending, change) =>
                  change.month <= month ? (change.spending ?? spending) : spending,
              loan.spending ?? 0,
          );

const isInUse = (run) => run.spending > 0 || run.changes.some(({ spending }) => spending > 0);

/** Drops the cleared runs in place, noting the cards still `inUse`. Gives the largest balance left. */
const dropCleared = (runs, inUse) => {
    let kept = 0;
    let largest = 0;
    for (let i = 0; i < runs.length; i++) {
        const { balance } = runs[i];
        if (balance > largest) largest = balance;
        if (balance > 0) runs[kept++] = runs[i];
        else if (isInUse(runs[i])) inUse.push(runs[i]);
    }
    runs.length = kept;
    return largest;
};

/** All that a month must pay: own payments, and the new charges on cards that are paid off. */
const billsOf = (month, money, open, inUse) =>
    sumOf(open, ({ own }) => own[month]) +
    sumOf(inUse, (run) => spendingIn(run, month)) +
    money.charges +
    money.chargesApart;

const dropsChanges = (run, month) =>
    run.balance === 0 &&
    run.loan.changesEndWithIt &&
    run.changes.some((change) => change.month > month && change.payment !== undefined);

/** A run's loan as the budget sees it. Once it is cleared, later payments may no longer count. */
const budgetedLoan = (run) => {
    const month = trailMonths(run);
    if (!dropsChanges(run, month)) return run.loan;
    return { ...run.loan, changes: run.changes.filter((change) => change.month <= month) };
};

/** Sends month 1's aimed one-offs out of its `spare` money. Gives each `run` with what it has `taken`. */
const payAimed = (runs, plan, spare) => {
    let left = Math.max(0, spare);
    return aimedOneOffs(runs, plan).map(({ id, amount }) => {
        const run = runs.find((each) => each.id === id);
        const taken = payMore(run, 1, Math.min(left, amount));
        left -= taken;
        // The order may send it more, which would overwrite this.
        run.spare[1] = 0;
        return { run, taken };
    });
};

const runTogether = (runs, plan, lastMonth) => {
    let monies = moneyByMonth(runs.map(budgetedLoan), plan);
    const findTarget = targetFinder(plan.strategy);
    const first = goingFirst(runs, plan);
    const open = runs.filter(isOpen);
    const inUse = [];
    const { leastOutlays } = plan;
    const outlays = [];
    let firstOpen = 0;
    let nextMoney = 0;
    let money, holdsTotal;
    let shortfall = null;
    let month = 0;
    while (open.length > 0 && month < lastMonth) {
        month++;
        if (nextMoney < monies.length && monies[nextMoney].month === month) {
            money = monies[nextMoney++];
            holdsTotal = money.holdsTotal;
        }
        let taken = 0;
        let needsReview = false;
        for (let i = 0, count = open.length; i < count; i++) {
            const run = open[i];
            const paid = payMonth(run, month, month);
            const { balance } = run;
            if (holdsTotal || run.rollsOver) taken += paid;
            if (balance === 0 || balance > RUNAWAY_BALANCE) needsReview = true;
        }
        for (let i = 0; i < inUse.length; i++) {
            if (holdsTotal || inUse[i].rollsOver) taken += spendingIn(inUse[i], month);
        }
        let spare = spareOf(money, taken);
        if (holdsTotal && shortfall === null && shortfallOf(money, taken) > 0) {
            shortfall = { month, amount: shortfallOf(money, taken) };
        }
        if (leastOutlays !== undefined) {
            const bills = billsOf(month, money, open, inUse);
            const planned = bills + Math.max(0, spare);
            const raise = Math.max(0, (leastOutlays[month] ?? 0) - planned);
            outlays[month] = { bills, spare, planned, raise };
            spare = planned + raise - bills;
        }
        const aimed = month === 1 ? payAimed(open, plan, spare) : null;
        if (aimed !== null) spare -= sumOf(aimed, 'taken');
        let target = null;
        for (let left = spare; left > 0; left -= payMore(target, month, left)) {
            if (target !== null) needsReview = true;
            while (firstOpen < first.length && first[firstOpen].balance === 0) firstOpen++;
            target = firstOpen < first.length ? first[firstOpen] : findTarget(open);
            if (target === null) break;
        }
        if (aimed?.length > 0) {
            for (const { run, taken: sent } of aimed) run.spare[1] += sent;
            needsReview = true;
        }
        if (needsReview || target?.balance === 0) {
            if (open.some((run) => dropsChanges(run, month))) {
                monies = moneyByMonth(runs.map(budgetedLoan), plan).filter(
                    (later) => later.month > month,
                );
                nextMoney = 0;
            }
            if (dropCleared(open, inUse) > RUNAWAY_BALANCE) break;
        } else if (target !== null && inUse.length === 0 && leastOutlays === undefined) {
            const until = nextMoney < monies.length ? monies[nextMoney].month - 1 : lastMonth;
            const isChosen = firstOpen < first.length;
            const rivals = isChosen ? noRival : rivalTest(plan.strategy);
            month = repeatMonth(open, { month, target, spare, rivals }, Math.min(until, lastMonth));
        }
    }
    return { monthsRun: month, shortfall, outlays };
};

/** With no spare money, each loan runs alone. */
const runApart = (runs, lastMonth) => {
    for (const run of runs.filter(isOpen)) payMonth(run, 1, lastMonth);
    const runaways = runs.filter(({ balance }) => balance > RUNAWAY_BALANCE);
    const monthsRun = Math.min(longestTrail(runs), ...runaways.map(trailMonths));
    return { monthsRun, shortfall: null };
};

/**
 * Every loan under one plan: `{ strategy, extra or total, order, oneOffs, budgetChanges, skips }`.
 * `paidOff` are loans that are gone but may still roll over, `spent` is what logged payments have
 * taken from each month, and `lastMonth` stops the run early.
 *
 * `trails` and `outcomes` are Maps by id. `shortfall` is the first `month` in which the bills pass
 * a typed total, with the `amount`.
 *
 * Given `leastOutlays`, a list by month, no month has less than that to spend. `outlays` then has
 * each month's `bills`, its `spare` money (below 0 where it is overspent), what it had `planned` in
 * all, and the `raise` that it got.
 */
export const simulatePlan = (loans, plan) => {
    const { lastMonth = MAX_MONTHS } = plan;
    const runs = loans.map(startRun);
    const { monthsRun, shortfall, outlays } = hasSpareMoney(plan)
        ? runTogether(runs, plan, lastMonth)
        : runApart(runs, lastMonth);
    // One balance that runs away stops them all.
    if (monthsRun < longestTrail(runs))
        return simulatePlan(loans, { ...plan, lastMonth: monthsRun });

    const open = runs.filter(isOpen).map(outcomeOf);
    const cleared = open.length === 0;
    const clearedIn = {};
    runs.forEach((run) => (clearedIn[run.id] = isOpen(run) ? null : trailMonths(run)));
    return {
        outcome: open.includes('never') ? 'never' : (open[0] ?? 'cleared'),
        months: cleared ? monthsRun : null,
        totalInterest: cleared ? sumOf(runs, 'totalInterest') : null,
        clearedIn,
        monthsRun,
        shortfall,
        outlays,
        outcomes: byId(runs, outcomeOf),
        trails: byId(runs, trailOf),
    };
};
