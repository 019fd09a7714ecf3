import { instalment } from '../basics/annuity';
import { addDays } from '../basics/calendar';
import { monthInterest, toRate } from '../basics/interest';
import { leastEnough, sumOf } from '../basics/sums';
import { asPlanned } from '../ledger/asking';
import { changesToCome, isActive } from '../ledger/debt';
import { steadyPaymentIn } from '../ledger/formulas';
import {
    defersInterest,
    dueIn,
    firstMonthUnder,
    lastMonthOfTerm,
    nominalAprOn,
    planMonthOf,
    termsOn,
} from '../ledger/terms';
import { firstProjectedMonth } from '../plan/loan';
import { dateOfMonth, projectDebt } from '../plan/projection';
import { owedBefore } from '../plan/proposals';
import { backInterest, changesOf } from '../simulation/events';
import { simulateDebt } from '../simulation/simulateDebt';
import { trailMonths } from '../simulation/trail';

// The span over which a payment is proposed when the debt has no term left to meet.
const FIVE_YEARS = 60;

/** The instalment and new charges, with any cents that rounding would leave for another month. */
const paymentToClearIn = (loan, months) => {
    const clears = (payment) => simulateDebt({ ...loan, payment }, 0, 0, months).months !== null;
    const level = instalment({ ...loan, termMonths: months }) + loan.spending;
    return clears(level) ? level : leastEnough(level, 2 * level + 1, clears);
};

/**
 * Why a debt's own projection never ends. The `cause` is a month's 'interest', or that and its new
 * 'charges'. `payment` would clear it in `months`. `from` is the date of the terms at fault, if
 * they are still to come.
 */
export const whyNever = (debt, projection) => {
    const { loan, schedule } = projection;
    const lastChange = changesOf(loan).pop()?.month ?? 1;
    const month = Math.min(lastChange, trailMonths(schedule));
    const date = dateOfMonth(debt, projection, month);
    const aprPercent = nominalAprOn(debt.saved, date);
    const { spending } = termsOn(debt.saved, date);
    const earlierCharges = Math.max(0, (schedule.charges[month] ?? 0) - spending);
    const balance = owedBefore(debt, projection, projection.startMonth + month - 1);
    const termLeft = loan.termMonths - month + 1;
    const months = loan.minimum || termLeft < 12 ? FIVE_YEARS : termLeft;
    const toClear = {
        balance: balance + earlierCharges,
        aprPercent,
        spending,
        termMonths: months === termLeft ? months : 0,
    };
    return {
        cause: spending > 0 ? 'charges' : 'interest',
        interest: monthInterest(balance, toRate(aprPercent)),
        charges: spending,
        payment: paymentToClearIn(toClear, months),
        months,
        from: month > 1 ? date : null,
    };
};

/** A debt's months in a projection. Where a plan leaves it out or stops short, they are its own. */
const courseIn = (debt, projection) => {
    const trail = projection.schedule ?? projection.trails.get(debt.id);
    const isWhole = trail && !projection.payoffs?.get(debt.id).schedule;
    if (isWhole) return { trail, startMonth: projection.startMonth };
    const { schedule, startMonth, loan } = projectDebt(debt);
    return { trail: schedule, startMonth, loan };
};

/**
 * A balloon still to come, or null: its `date`, its `amount` in the contract, and what a plan's
 * projection, or the debt's own, has `left` to pay then. That is 0 where it clears the debt sooner.
 */
export const balloonOf = (debt, projection) => {
    const { saved } = debt;
    if (!saved.balloon || !isActive(debt)) return null;
    const { trail, startMonth } = courseIn(debt, projection);
    const month = lastMonthOfTerm(saved);
    if (month < startMonth) return null;
    const left = trail.own[month - startMonth + 1] ?? 0;
    return { date: dueIn(saved, month), amount: saved.balloon, left };
};

/**
 * What the bills will ask under a change that sets the payment. A proposed one goes by the balance
 * that a projection leaves, and is 0 where that clears the debt first.
 */
export const paymentUnder = (debt, change, projection) => {
    const month = firstMonthUnder(debt.saved, change);
    const isOpen = change.proposed && isActive(debt) && !debt.ledger.fixedPayments.has(change);
    if (!isOpen)
        return asPlanned(debt, change.proposed ? steadyPaymentIn(debt, month) : change.payment);
    const { trail, startMonth } = courseIn(debt, projection);
    return trail.own[firstProjectedMonth(debt, Math.max(month, startMonth)) - startMonth + 1] ?? 0;
};

const loanIn = ({ loans }, debt) => loans.find(({ id }) => id === debt.id);

/** The offers of one open debt that a plan leaves unpaid. See `offersAtRisk`. */
export const offersAtRiskOn = (debt, household, projection) => {
    const offers = changesToCome(debt).filter(({ kind }) => kind === 'offer');
    if (offers.length === 0) return [];
    const { trail, startMonth, loan = loanIn(household, debt) } = courseIn(debt, projection);
    const { balances, interest } = trail;
    return offers.flatMap((change) => {
        const month = planMonthOf(debt.saved, change, startMonth);
        const ending = loan.changes.filter((each) => each.month === month);
        // A payoff in the month that an offer ends is made by its last day.
        const inTime = ending.some(({ offerApr }) => offerApr !== undefined) ? month : month - 1;
        if (!balances[inTime]) return [];
        const deferring = ending.find(defersInterest);
        return {
            debt,
            endsOn: addDays(change.date, -1),
            lastMonth: startMonth + inTime - 1,
            balance: balances[month - 1],
            deferred: deferring ? backInterest({ loan, balances }, deferring, month) : 0,
            isEstimate: Boolean(change.builtUpEstimated),
            interest: balances.at(-1) === 0 ? sumOf(interest.slice(month), Number) : null,
        };
    });
};

/**
 * The offers that a plan leaves unpaid, soonest first. Each has the offer's last day (`endsOn`), the
 * `lastMonth` whose money can meet it, the `balance` left, the `deferred` interest then charged, and
 * all the `interest` from then on, which is null if the plan never clears it. Both rest on
 * an estimate where `isEstimate`.
 */
export const offersAtRisk = (household, projection) =>
    [...household.debts, ...household.leftOut]
        .flatMap((debt) => offersAtRiskOn(debt, household, projection))
        .sort((a, b) => a.endsOn.localeCompare(b.endsOn));
