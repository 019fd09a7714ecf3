import { monthDueAfter, monthOf } from '../basics/calendar';
import { impliedRate, instalment } from '../basics/annuity';
import { minimumPayment, minimumRule, monthInterest, nominalApr, toRate } from '../basics/interest';
import { MAX_APR, MAX_TERM } from '../basics/limits';
import { leastEnough } from '../basics/sums';
import { firstProjectedMonth } from './loan';
import { ownLoanOf, projectDebt } from './projection';
import { simulateDebt } from '../simulation/simulateDebt';
import {
    firstMonthUnder,
    interestIn,
    lastMonthOfTerm,
    nominalAprOn,
    rateOn,
    termsOn,
} from '../ledger/terms';

// What is worked out from a debt's other terms. A payment is at least a cent.

// A payment made early leaves less than this share of a month's interest to the next bill.
const ORDINARY_DRIFT = 0.9;

/**
 * What a month's bill starts from in a debt's own projection: the balance, and the unpaid, deferred
 * or missed interest that falls due with it. It is 0 once the debt has cleared.
 */
export const owedBefore = (debt, { schedule, startMonth }, month) => {
    const nth = Math.max(1, month - startMonth + 1);
    if (nth >= schedule.interest.length) return 0;
    const opening = schedule.balances[nth - 1];
    const plain = interestIn(debt.saved, startMonth + nth - 1, opening);
    const carried = schedule.interest[nth] - plain;
    const drift = nth === 1 && debt.ledger.lastPaymentOn ? plain * ORDINARY_DRIFT : 0;
    return carried > drift ? opening + carried : opening;
};

/** The level payment from a month's bill on that ends a debt on its term; null if none is needed. */
export const paymentToEndOnTerm = (debt, month, aprPercent) => {
    const termMonths = lastMonthOfTerm(debt.saved) - month + 1;
    const { balloon } = debt.saved;
    const hasLevelMonths = termMonths > (balloon > 0 ? 1 : 0);
    const balance = hasLevelMonths && owedBefore(debt, projectDebt(debt), month);
    return balance ? Math.max(1, instalment({ balance, aprPercent, termMonths, balloon })) : null;
};

/** What a month's bill starts from at a nominal rate, with the simple interest of any months before. */
const owedAt = (debt, month, aprPercent) => {
    const { balance, unpaidInterest } = debt.ledger;
    const idle = Math.max(0, month - firstProjectedMonth(debt, monthOf(debt.today)));
    return balance + unpaidInterest + idle * monthInterest(balance, toRate(aprPercent));
};

/** Whether a debt's balloon is so large that the months before it have nothing to pay. */
export const balloonLeavesNothing = (debt, month) => {
    const { saved, today } = debt;
    const aprPercent = nominalAprOn(saved, today);
    const termMonths = lastMonthOfTerm(saved) - month + 1;
    const balance = owedAt(debt, month, aprPercent);
    return instalment({ balance, aprPercent, termMonths, balloon: saved.balloon }) === 0;
};

/** The APR, as this debt quotes it, at which a payment from a month on ends it on its term; or null. */
export const rateForPayment = (debt, month, payment) => {
    const { saved, today } = debt;
    const terms = {
        payment: payment - termsOn(saved, today).spending,
        termMonths: lastMonthOfTerm(saved) - month + 1,
        balloon: saved.balloon,
    };
    const nominalOf = (rate) => nominalApr(rate / 10_000, saved.rateBasis);
    const impliedAt = (rate) =>
        impliedRate({ ...terms, balance: owedAt(debt, month, nominalOf(rate)) });
    if (terms.termMonths < 1 || impliedAt(0) === null) return null;
    // The interest of months with no bill depends on the rate itself.
    const isHighEnough = (rate) => (impliedAt(rate) ?? 0) <= nominalOf(rate);
    const most = toRate(MAX_APR);
    return isHighEnough(most) ? leastEnough(-1, most, isHighEnough) / 10_000 : null;
};

/** The term from a month on that a debt's payment fits at a quoted rate; null if there is none. */
export const termForPayment = (debt, month, quotedApr) => {
    const { payment, spending } = termsOn(debt.saved, debt.today);
    const aprPercent = nominalApr(quotedApr, debt.saved.rateBasis);
    const loan = { balance: owedAt(debt, month, aprPercent), aprPercent, payment, spending };
    const { months } = simulateDebt(loan, 0, 0, MAX_TERM + 1);
    if (months === null) return null;
    // A lender adds a small remainder to the payment before.
    const shorter = simulateDebt({ ...loan, termMonths: months - 1 }, 0, 0, months).months;
    return shorter <= MAX_TERM ? shorter : null;
};

/**
 * What an offer that `began` on a day may have built up before the bill of a month, `until`. The
 * balance is taken to have fallen evenly from the original.
 */
export const estimatedBuiltUp = ({ saved, ledger }, change, { began, until }) => {
    const { dueDay, startDate, originalBalance } = saved;
    const start = monthDueAfter(startDate, dueDay);
    const end = Math.min(until, firstMonthUnder(saved, change));
    const rate = rateOn({ ...saved, changes: [change] }, change.date);
    const fall = (originalBalance - ledger.balance) / Math.max(1, until - start);
    let interest = 0;
    for (let month = monthDueAfter(began, dueDay); month < end; month++) {
        const balance = originalBalance - Math.round(fall * Math.max(0, month - start));
        interest += monthInterest(balance, rate);
    }
    return interest;
};

const leftAtEndOfTerm = (debt) => {
    const { loan } = ownLoanOf(debt);
    return (
        simulateDebt({ ...loan, termMonths: 0 }).schedule.balances[Math.max(0, loan.termMonths)] ??
        0
    );
};

/**
 * Whether a debt's payment is enough for its term. One that was enough `before` an edit, and has
 * since drifted by some days of interest, still is unless the edit leaves more to pay.
 */
export const isEnoughForTerm = (debt, before) => {
    const { date } = projectDebt({ ...debt, saved: { ...debt.saved, clearsInTerm: false } });
    if (date !== null && monthOf(date) <= lastMonthOfTerm(debt.saved)) return true;
    const wasEnough = Boolean(before?.saved.clearsInTerm) && before.ledger.balance > 0;
    return wasEnough && leftAtEndOfTerm(debt) <= leftAtEndOfTerm({ ...before, roundUpTen: false });
};

export const interestOnlyPayment = (balance, aprPercent) =>
    Math.max(1, monthInterest(balance, toRate(aprPercent)));

export const minimumOn = (minimum, balance, aprPercent) =>
    minimumPayment(minimumRule(minimum), balance, monthInterest(balance, toRate(aprPercent)));
