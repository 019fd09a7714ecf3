import { monthOf } from '../basics/calendar';
import { roundUpToTen } from '../basics/sums';
import { ownPartOf, payoffOn } from './accrual';
import { billIn, isOpenBill, leftOnBill } from './bills';
import { followsFormula } from './terms';

// What a bill asks of the user.

/** The bank takes a bill on autopay as it stands, whatever the setting says. */
export const roundsUp = ({ roundUpTen, saved }) =>
    Boolean(roundUpTen) && saved.autopayFrom === null;

/** A payment as it is shown, planned and logged by default. */
export const asPlanned = (debt, payment) => (roundsUp(debt) ? roundUpToTen(payment) : payment);

/** What a bill still asks for, with the payment rounded up where that is on. */
export const askedByBill = (debt, bill) =>
    leftOnBill({ ...bill, payment: asPlanned(debt, bill.payment) });

/** Whether a bill's own payment clears its debt, given the `payoff`. */
export const isLastBill = (debt, bill, payoff) =>
    ownPartOf(debt.saved, bill, payoff) === payoff ||
    asPlanned(debt, bill.payment) - bill.paid >= payoff;

/** The `amount` that meets a month's bill on a day, and whether it is a `payoff`; null if none is open. */
export const meetingBill = (debt, month, date) => {
    const bill = billIn(debt, month);
    if (!isOpenBill(debt, bill)) return null;
    const payoff = payoffOn(debt, date);
    return isLastBill(debt, bill, payoff)
        ? { amount: payoff, payoff: 'ours' }
        : { amount: askedByBill(debt, bill) };
};

/**
 * An automatic payment as the facts now make it. Where autopay took a formula or a payoff, the app
 * worked that amount out, so it follows what is logged before it. It is null once nothing is owed.
 */
export const automaticNow = (debt, entry) => {
    const { payoff, ...plain } = entry;
    if (payoff === 'lenders' || entry.statedInterest !== undefined) return entry;
    if (debt.ledger.balance === 0) return null;
    const month = monthOf(entry.bill);
    const now = meetingBill(debt, month, entry.date);
    const follows = now && (now.payoff || payoff || followsFormula(debt.saved, month));
    return follows && now.amount !== entry.amount ? { ...plain, ...now } : entry;
};
