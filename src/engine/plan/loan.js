import {
    billIn,
    isOutOfDate,
    firstUnclosedMonth,
    isOpenBill,
    openingBalance,
} from '../ledger/bills';
import { daysBetween, monthOf } from '../basics/calendar';
import { asPlanned, isPaidOff } from '../ledger/debt';
import { builtUpInterest } from '../ledger/deferredInterest';
import { DAYS_PER_MONTH } from '../basics/interest';
import {
    dueIn,
    firstMonthUnder,
    lastMonthOfTerm,
    nominalAprOn,
    paymentIn,
    planMonthOf,
    interestIn,
} from '../ledger/terms';

// Turns a debt's terms and ledger into the Loan that the simulations take. `start` is the calendar
// month that is their month 1.

/** Whether a month has no interest or payment left to project. */
const isSettled = (debt, month) => {
    const bill = billIn(debt, month);
    if (bill) return !isOpenBill(debt, bill);
    return month < firstUnclosedMonth(debt) || debt.ledger.idleCharged.has(month);
};

/** The first month from `start` on whose interest is still to come. */
export const firstProjectedMonth = (debt, start) => {
    let month = Math.max(start, firstUnclosedMonth(debt));
    while (isSettled(debt, month)) month++;
    return month;
};

/** What the months with no bill to pay, missed or paused, have added to a balance before `month`. */
const idleInterest = (debt, month) => {
    const { saved, ledger } = debt;
    let grown = ledger.balance;
    for (let at = firstUnclosedMonth(debt); at < month; at++) {
        if (!ledger.bills.has(at) && !isOpenBill(debt, billIn(debt, at))) {
            grown += interestIn(saved, at, grown);
        }
    }
    return (
        grown +
        interestIn(saved, month, grown) -
        ledger.balance -
        interestIn(saved, month, ledger.balance)
    );
};

/** The first projected interest picks up where the ledger's day count stands. */
const firstInterest = (debt, month) => {
    const { saved, ledger } = debt;
    const { unpaidInterest, lastPaymentOn } = ledger;
    const begun = ledger.bills.has(month);
    if (ledger.hasFlatFee || (saved.byMonth && begun)) return { unpaidInterest, firstDays: 0 };
    if (saved.byMonth) return { unpaidInterest, firstDays: DAYS_PER_MONTH };
    if (!lastPaymentOn) {
        const unpaid = unpaidInterest + idleInterest(debt, month);
        return { unpaidInterest: unpaid, firstDays: DAYS_PER_MONTH };
    }
    let days = daysBetween(lastPaymentOn, dueIn(saved, month - 1));
    // Bills left open are taken neither as paid nor as missed.
    if (isOutOfDate(debt)) days = begun ? Math.min(days, 0) : 0;
    return { unpaidInterest, firstDays: DAYS_PER_MONTH + days };
};

const loggedOf = (debt, start, first) => {
    const { saved, ledger } = debt;
    const last = Math.max(first, ...ledger.bills.keys(), ...saved.missedBills.map(monthOf));
    const settled = [];
    const ownLeft = {};
    for (let month = start; month <= last; month++) {
        const bill = billIn(debt, month);
        if (isSettled(debt, month)) settled.push(month - start + 1);
        else if (bill && (month === start || bill.paid > 0)) {
            ownLeft[month - start + 1] = Math.max(0, asPlanned(debt, bill.payment) - bill.paid);
        }
    }
    return {
        ...firstInterest(debt, first),
        opening: openingBalance(ledger, start),
        settled,
        ownLeft,
        lastMonth: last - start + 1,
        endsOnTerm: saved.clearsInTerm && ledger.months.size > 0 && !isOutOfDate(debt),
    };
};

const termsIn = (debt, month) => ({
    aprPercent: nominalAprOn(debt.saved, dueIn(debt.saved, month)),
    payment: asPlanned(debt, paymentIn(debt.saved, month)),
});

const changesFrom = (debt, start, first) => {
    const { saved, ledger } = debt;
    const months = [
        ...saved.changes.map((change) => firstMonthUnder(saved, change)),
        ...saved.pauses.flatMap(({ from, until }) => [monthOf(from), monthOf(until)]),
    ];
    const offers = ledger.offersRunning.map((change) => ({
        month: planMonthOf(saved, change, start),
        aprPercent: nominalAprOn(saved, change.date),
        deferredInterest: builtUpInterest(debt, change, first),
    }));
    const terms = [...new Set(months)]
        .filter((month) => month > start)
        .map((month) => ({ month: month - start + 1, ...termsIn(debt, month) }));
    return [...offers, ...terms];
};

/** A paid-off debt's loan has only what its rollover needs. */
export const loanOf = (debt, start) => {
    const { id, saved, ledger, roundUpTen } = debt;
    const first = isPaidOff(debt) ? start : firstProjectedMonth(debt, start);
    return {
        id,
        balance: ledger.balance,
        ...termsIn(debt, start),
        termMonths: lastMonthOfTerm(saved) - start + 1,
        firstMonth: Math.max(1, ledger.firstMonth - start + 1),
        changes: changesFrom(debt, start, first),
        minimum: saved.minimum ? { ...saved.minimum, roundUp: roundUpTen } : undefined,
        rollsOver: saved.rollsOver,
        logged: isPaidOff(debt) ? undefined : loggedOf(debt, start, first),
    };
};
