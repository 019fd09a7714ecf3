import { instalment, minimumPayment, minimumRule, monthInterest, toRate } from './interest';
import { projectDebt } from './projection';
import { lastMonthOfTerm } from './terms';

// The payments that the editor works out for a debt's terms. Each is at least a cent.

/** What a debt's own payments leave for a month's bill to start from, deferred interest included. */
const balanceBefore = (debt, month, rate) => {
    const { loan, schedule, startMonth } = projectDebt(debt);
    const nth = month - startMonth + 1;
    // Before any payment, unpaid interest is what the months with no bill have grown it by.
    if (nth <= 1)
        return loan.balance + (debt.ledger.lastPaymentOn ? 0 : loan.logged.unpaidInterest);
    const opening = schedule.balances[nth - 1];
    if (!opening || nth >= schedule.interest.length) return 0;
    const deferred = loan.changes.some(
        (change) => change.month === nth && change.deferredInterest >= 0,
    );
    return deferred ? opening + schedule.interest[nth] - monthInterest(opening, rate) : opening;
};

/** The level payment from a month's bill on that ends a debt on its term; null if none is needed. */
export const paymentToEndOnTerm = (debt, month, aprPercent) => {
    const termMonths = lastMonthOfTerm(debt.saved) - month + 1;
    const balance = termMonths > 0 && balanceBefore(debt, month, toRate(aprPercent));
    return balance ? Math.max(1, instalment({ balance, aprPercent, termMonths })) : null;
};

export const interestOnlyPayment = (balance, aprPercent) =>
    Math.max(1, monthInterest(balance, toRate(aprPercent)));

export const minimumOn = (minimum, balance, aprPercent) =>
    minimumPayment(minimumRule(minimum), balance, monthInterest(balance, toRate(aprPercent)));
