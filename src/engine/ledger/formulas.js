import { instalment } from '../basics/annuity';
import { daysInterest, minimumPayment, minimumRule } from '../basics/interest';
import { roundUpToUnit, sumOf } from '../basics/sums';
import {
    dueIn,
    interestIn,
    isInterestOnly,
    isMissed,
    isPaused,
    lastMonthOfTerm,
    nominalAprOn,
    rateOn,
    termsIn,
} from './terms';

// The payments that follow the ledger: a falling minimum, interest only, and a proposed payment.

// A lender that counts days asks more in a long month.
const ESTIMATE_DAYS = 2;

/** The balance before the payments of a month and of any after it. */
export const openingBalance = ({ balance, months, lastMonthPaid }, month) => {
    let opening = balance;
    for (let at = month; at <= lastMonthPaid; at++) opening += months.get(at)?.principal ?? 0;
    return opening;
};

/** A falling minimum or an interest-only payment on a balance; null in a month that has neither. */
const shareOf = (saved, month, balance) => {
    if (!saved.minimum && !isInterestOnly(saved, month)) return null;
    const interest = interestIn(saved, month, balance);
    return saved.minimum
        ? minimumPayment(minimumRule(saved.minimum), balance, interest)
        : Math.max(1, interest);
};

/** The level payment from a month's bill on that ends a debt on its term; null past that term. */
export const levelPayment = (saved, month, balance) => {
    const termMonths = lastMonthOfTerm(saved) - month + 1;
    const aprPercent = nominalAprOn(saved, dueIn(saved, month));
    if (termMonths < 1 || balance <= 0) return null;
    return Math.max(1, instalment({ balance, aprPercent, termMonths, balloon: saved.balloon }));
};

/** Each proposed payment through a month, by its change, if the bills before it are paid as asked. */
const proposalsThrough = ({ saved, ledger }, through) => {
    const payments = new Map(ledger.fixedPayments);
    let repaid = 0;
    for (let month = Math.min(ledger.openFrom, through); month <= through; month++) {
        if (isPaused(saved, month)) continue;
        const { payment, source } = termsIn(saved, month);
        const balance = openingBalance(ledger, month) - repaid;
        if (source.proposed && !payments.has(source)) {
            payments.set(source, levelPayment(saved, month, balance) ?? payment);
        }
        const begun = ledger.bills.get(month);
        if (begun) {
            repaid += Math.max(0, begun.payment - begun.paid);
        } else if (balance > 0 && !isMissed(saved, month)) {
            const own = shareOf(saved, month, balance) ?? payments.get(source) ?? payment;
            repaid += own - interestIn(saved, month, balance);
        }
    }
    return payments;
};

/** A payment that is no share of the balance: the saved one, or what a proposed one comes to. */
export const steadyPaymentIn = (debt, month) => {
    const { payment, source } = termsIn(debt.saved, month);
    if (!source.proposed) return payment;
    const fixed = debt.ledger.fixedPayments.get(source);
    return fixed ?? proposalsThrough(debt, month).get(source) ?? payment;
};

/** Once its first bill is due or begun, a proposed payment no longer follows the balance. */
export const fixProposal = (debt, month) => {
    const { source } = termsIn(debt.saved, month);
    if (source.proposed) debt.ledger.fixedPayments.set(source, steadyPaymentIn(debt, month));
};

/** The `payment` that a month's bill asks. Where that is a safe estimate, `minimum` is the exact one. */
export const askedIn = (debt, month) => {
    const { saved, ledger } = debt;
    if (!saved.minimum && !isInterestOnly(saved, month)) {
        return { payment: steadyPaymentIn(debt, month) };
    }
    const backInterest = ledger.joined.filter(
        (each) => each.month === month && each.date > ledger.balanceDate,
    );
    const opening = Math.max(0, openingBalance(ledger, month) - sumOf(backInterest, 'amount'));
    const share = shareOf(saved, month, opening);
    if (!saved.minimum || saved.byMonth || share === saved.minimum.floor) return { payment: share };
    const margin = daysInterest(opening, rateOn(saved, dueIn(saved, month)) * ESTIMATE_DAYS);
    return { payment: roundUpToUnit(share + margin), minimum: share };
};

/** Called once a balance entry has raised the balance: the budget rises with each formula. */
export const raiseBudget = (debt) => {
    const { saved, ledger } = debt;
    const from = ledger.openFrom;
    const share = shareOf(saved, from, ledger.balance);
    if (share) ledger.raises.push({ from, source: termsIn(saved, from).source, payment: share });
    if (!saved.changes.some(({ proposed }) => proposed)) return;
    for (const [source, payment] of proposalsThrough(debt, lastMonthOfTerm(saved))) {
        if (!ledger.fixedPayments.has(source)) ledger.raises.push({ from, source, payment });
    }
};

/** What a plan budgets for a month's bill. It keeps whatever a formula gives up. */
export const budgetedIn = (
    { saved, ledger },
    month,
    { payment, source } = termsIn(saved, month),
) =>
    isPaused(saved, month)
        ? 0
        : ledger.raises
              .filter((raise) => raise.source === source && raise.from <= month)
              .reduce((most, raise) => Math.max(most, raise.payment), payment);
