import {
    askedByBill,
    billIn,
    chargesBy,
    DAYS_AHEAD,
    daysBetween,
    defaultBill,
    dueIn,
    isLastBill,
    isOpenBill,
    isPlannedAmount,
    monthOf,
    payoffOn,
    usualPayment,
} from '../../engine';

// The amounts that Log Payment fills in.

/** The payments that the Ladder's tick would log, which are the plan's amount here too. */
export const tickOf = ({ listed, fromList }) => {
    const ahead = fromList === 'next' || listed?.left === 0;
    return (ahead ? listed?.next?.tick : listed?.tick) ?? [];
};

/** The payoff and the bill on the payment's date, and what that bill still asks. */
export const standing = (then, { date, chosen, statedInterest }) => {
    const payoff =
        statedInterest === undefined || then.ledger.balance === 0
            ? payoffOn(then, date)
            : then.ledger.balance + chargesBy(then, date) + statedInterest;
    const bill =
        chosen === undefined
            ? defaultBill(then, { date, amount: Infinity, planned: true })
            : chosen && billIn(then, monthOf(chosen));
    if (!isOpenBill(then, bill)) return { payoff, usual: usualPayment(then, null), escrow: 0 };
    const usual = isLastBill(then, bill, payoff) ? payoff : askedByBill(then, bill);
    return { payoff, usual, escrow: bill.escrow - bill.escrowPaid };
};

/** Until it is typed, the amount follows the date: it is the 'usual', the 'plan' or the 'full' one. */
export const filledAmount = (fill, { payoff, usual, escrow, ticked, includedIn }) => {
    const inFull = fill === 'full' || (fill === 'plan' && ticked?.payoff);
    if (inFull && payoff && !includedIn) return payoff;
    const isPlans = fill === 'plan' && ticked;
    // Escrow repays nothing, so with it the plan's amount can be above the payoff.
    if (isPlans && ticked.amount - escrow < payoff) return ticked.amount;
    const wanted = isPlans ? ticked.amount : usual;
    return Math.min(wanted, payoff || wanted);
};

/** The plan's amount, paid up to two weeks before next month's bill, is meant for that bill. */
export const isPlannedAhead = ({ debt, listed }, { date, amount }) =>
    daysBetween(date, dueIn(debt.saved, monthOf(date) + 1)) <= DAYS_AHEAD &&
    Boolean(listed && amount) &&
    isPlannedAmount(listed, amount);
