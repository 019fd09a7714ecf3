import { monthOf } from '../basics/calendar';
import { instalment } from '../basics/annuity';
import { minimumPayment, minimumRule, monthInterest, toRate } from '../basics/interest';
import { ownLoanOf, projectDebt } from './projection';
import { simulateDebt } from '../simulation/simulateDebt';
import { interestIn, lastMonthOfTerm } from '../ledger/terms';

// The payments that are worked out for a debt's terms. Each is at least a cent.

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
    const balance = termMonths > 0 && owedBefore(debt, projectDebt(debt), month);
    const { balloon } = debt.saved;
    return balance ? Math.max(1, instalment({ balance, aprPercent, termMonths, balloon })) : null;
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
