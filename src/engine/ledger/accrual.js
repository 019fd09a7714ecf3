import { earlierOf, laterOf, monthDueAfter } from '../basics/calendar';
import { DAYS_PER_MONTH, daysInterest } from '../basics/interest';
import { sumOf } from '../basics/sums';
import { openBills } from './bills';
import {
    dueIn,
    interestIn,
    lastMonthOfTerm,
    offerEndIn,
    rateOn,
    sumOverDays,
    termsOn,
} from './terms';

// What has built up on a ledger by a day that is no earlier than its last entry.

export const interestBetween = (saved, from, to, balance) =>
    daysInterest(balance, sumOverDays(saved, from, to, rateOn));

/** The interest of the days since the last entry, on a debt that is charged by the day. */
export const dailyInterestBy = ({ saved, ledger }, day, balance = ledger.balance) =>
    saved.byMonth || ledger.hasFlatFee ? 0 : interestBetween(saved, ledger.since, day, balance);

const spendingOn = (saved, day) => termsOn(saved, day).spending;

/** A card's new charges since the last entry, as an estimate. */
export const chargesBy = ({ saved, ledger }, day) =>
    ledger.balance &&
    Math.round(sumOverDays(saved, ledger.chargesSince, day, spendingOn) / DAYS_PER_MONTH);

/** By the month, the open bills that have fallen due and have not borne their interest. */
export const unchargedBills = (debt, day) =>
    debt.saved.byMonth
        ? openBills(debt, monthDueAfter(day, debt.saved.dueDay) - 1).filter((bill) => !bill.charged)
        : [];

export const payoffInterest = (debt, day) => {
    const { saved, ledger } = debt;
    if (!saved.byMonth || ledger.hasFlatFee) return ledger.carried + dailyInterestBy(debt, day);
    const running = monthDueAfter(day, saved.dueDay);
    const from = earlierOf(day, laterOf(dueIn(saved, running - 1), saved.startDate));
    return (
        ledger.carried +
        sumOf(unchargedBills(debt, day), ({ month }) => interestIn(saved, month, ledger.balance)) +
        (ledger.bills.has(running) ? 0 : interestBetween(saved, from, day, ledger.balance))
    );
};

/** What clears a debt on a day, or on its last entry's if that is later. It holds no escrow. */
export const payoffOn = (debt, wanted) => {
    const { balance, since } = debt.ledger;
    const day = laterOf(wanted, since);
    return balance && balance + chargesBy(debt, day) + payoffInterest(debt, day);
};

/** When a month's payoff is due, as seen on `day`: with its bill, or as an offer ends before that. */
export const payoffDayIn = (saved, month, day) => {
    const due = dueIn(saved, month);
    return earlierOf(due, offerEndIn(saved, month, day) ?? due);
};

/** How much of a payoff is a bill's own. The term's last bill takes a small remainder with it. */
export const ownPartOf = (saved, bill, payoff) => {
    const asked = Math.max(0, bill.payment - bill.paid);
    const endsTerm = !saved.minimum && bill.month >= lastMonthOfTerm(saved);
    const folds = endsTerm && (saved.clearsInTerm || saved.balloon > 0);
    return folds && payoff - asked < bill.payment ? payoff : Math.min(payoff, asked);
};
