import { daysBetween, monthOf } from '../basics/calendar';
import { DAYS_PER_MONTH } from '../basics/interest';
import { remembered } from '../basics/remembered';
import { billIn, firstUnclosedMonth, isOpenBill, isOutOfDate } from '../ledger/bills';
import { payoffDayIn, payoffOn } from '../ledger/accrual';
import { asPlanned, roundsUp } from '../ledger/asking';
import { closingRow, isPaidOff, rollsOver } from '../ledger/debt';
import { builtUpInterest } from '../ledger/deferredInterest';
import { budgetedIn, openingBalance } from '../ledger/formulas';
import {
    defersInterest,
    dueIn,
    firstMonthUnder,
    isInterestOnly,
    isPaused,
    lastMonthOfTerm,
    nominalAprOn,
    offerEndIn,
    planMonthOf,
    termsIn,
    termsOn,
} from '../ledger/terms';

// Turns a debt's terms and ledger into the Loan that the simulations take. `start` is the calendar
// month that is their month 1.

/** Whether a month has no interest or payment left to project. */
const isSettled = (debt, month) => {
    const bill = billIn(debt, month);
    if (bill) return !isOpenBill(debt, bill);
    const { hasFlatFee, chargedBefore } = debt.ledger;
    return hasFlatFee || month < Math.max(firstUnclosedMonth(debt), chargedBefore);
};

/** The first month from `start` on whose interest is still to come. */
export const firstProjectedMonth = (debt, start) => {
    let month = Math.max(start, firstUnclosedMonth(debt));
    while (isSettled(debt, month)) month++;
    return month;
};

/** The days that the first projected month covers, where a count stands at the day `from`. */
const firstDaysFrom = (debt, month, from) => {
    if (!from) return DAYS_PER_MONTH;
    const days = daysBetween(from, dueIn(debt.saved, month - 1));
    if (!isOutOfDate(debt)) return DAYS_PER_MONTH + days;
    // Bills left open are taken neither as paid nor as missed.
    return DAYS_PER_MONTH + (debt.ledger.bills.has(month) ? Math.min(days, 0) : 0);
};

const firstInterestDays = (debt, month) => {
    const { saved, ledger } = debt;
    const { since, earnedTo, lastPaymentOn } = ledger;
    if (ledger.hasFlatFee) return 0;
    if (saved.byMonth) return ledger.bills.has(month) ? 0 : DAYS_PER_MONTH;
    return firstDaysFrom(debt, month, earnedTo > since ? earnedTo : lastPaymentOn);
};

const loggedOf = (debt, start, first) => {
    const { saved, ledger } = debt;
    const last = Math.max(first, ...ledger.bills.keys(), ...saved.missedBills.map(monthOf));
    const settled = [];
    const ownLeft = {};
    for (let month = start; month <= last; month++) {
        const bill = billIn(debt, month);
        const nth = month - start + 1;
        if (isSettled(debt, month)) settled.push(nth);
        else if (bill && (nth === 1 || bill.paid > 0)) {
            ownLeft[nth] = Math.max(0, asPlanned(debt, bill.minimum ?? bill.payment) - bill.paid);
        }
    }
    return {
        unpaidInterest: ledger.unpaidInterest,
        firstDays: firstInterestDays(debt, first),
        chargeDays: firstDaysFrom(debt, first, ledger.lastPaymentOn),
        opening: openingBalance(ledger, start),
        payoff: ledger.lastPaymentOn
            ? payoffOn(debt, payoffDayIn(saved, start, debt.today))
            : Infinity,
        settled,
        ownLeft,
        lastMonth: last - start + 1,
        endsOnTerm: saved.clearsInTerm && ledger.months.size > 0 && !isOutOfDate(debt),
    };
};

const ownIn = (debt, month) => {
    const { saved, ledger } = debt;
    const { source } = termsIn(saved, month);
    if (isPaused(saved, month)) return undefined;
    if (isInterestOnly(saved, month)) return 'interest';
    if (!source.proposed) return undefined;
    const fixed = ledger.fixedPayments.get(source);
    return fixed ? asPlanned(debt, fixed) : 'level';
};

const loanTermsIn = (debt, month) => ({
    aprPercent: nominalAprOn(debt.saved, dueIn(debt.saved, month)),
    spending: termsIn(debt.saved, month).spending,
    payment: asPlanned(debt, budgetedIn(debt, month)),
    own: ownIn(debt, month),
});

/** A payment that has not changed is left out, so that a proposed one is not worked out twice. */
const changeIn = (debt, month, start) => {
    const { payment, own, ...terms } = loanTermsIn(debt, month);
    const before = loanTermsIn(debt, month - 1);
    const [source, sourceBefore] = [month, month - 1].map((at) => termsIn(debt.saved, at).source);
    const stands = source === sourceBefore && payment === before.payment && own === before.own;
    return { month: month - start + 1, ...terms, ...(!stands && { payment, own }) };
};

/** What the end of an offer brings besides its rate: deferred interest, and a last chance to avoid it. */
const offerEnds = (debt, start, first) => {
    const { saved, ledger, today } = debt;
    const running = saved.changes.filter(
        (change) => (change.kind === 'offer' || defersInterest(change)) && change.date > today,
    );
    return running.map((change) => {
        const lastDay = offerEndIn(saved, firstMonthUnder(saved, change), today);
        return {
            month: planMonthOf(saved, change, start),
            aprPercent: nominalAprOn(saved, change.date),
            ...(lastDay < change.date && { offerApr: nominalAprOn(saved, lastDay) }),
            ...(ledger.offersRunning.includes(change) && {
                deferredInterest: builtUpInterest(debt, change, first),
            }),
        };
    });
};

const changesFrom = (debt, start, first) => {
    const { saved, ledger } = debt;
    const months = new Set([
        ...saved.changes.map((change) => firstMonthUnder(saved, change)),
        ...saved.pauses.flatMap(({ from, until }) => [monthOf(from), monthOf(until)]),
        ...ledger.raises.map(({ from }) => from),
    ]);
    return [
        ...offerEnds(debt, start, first),
        ...[...months]
            .filter((month) => month > start)
            .map((month) => changeIn(debt, month, start)),
    ];
};

const openLoan = (debt, start) => {
    const { saved } = debt;
    const first = firstProjectedMonth(debt, start);
    return {
        ...loanTermsIn(debt, start),
        termMonths: lastMonthOfTerm(saved) - start + 1,
        changes: changesFrom(debt, start, first),
        minimum: saved.minimum ?? undefined,
        changesEndWithIt: true,
        balloon: saved.balloon,
        roundUp: roundsUp(debt),
        logged: loggedOf(debt, start, first),
    };
};

/** It hands on the payment that it had on the day of its payoff. Its later changes are dropped. */
const paidOffLoan = (debt, start) => {
    const { saved, today } = debt;
    const { entry, month } = closingRow(debt);
    if (entry.toDebtId) return { payment: 0, spending: termsOn(saved, today).spending };
    const handedOn = asPlanned(debt, budgetedIn(debt, month, termsOn(saved, entry.date)));
    const after = { payment: handedOn, spending: termsOn(saved, today).spending };
    if (month < start) return after;
    // The month of the payoff keeps its budget, and that payoff took the charges so far.
    return {
        payment: asPlanned(debt, budgetedIn(debt, start)),
        changes: [{ month: month - start + 2, ...after }],
    };
};

export const loanOf = remembered((debt, start) => ({
    id: debt.id,
    balance: debt.ledger.balance,
    firstMonth: Math.max(1, debt.ledger.firstMonth - start + 1),
    rollsOver: rollsOver(debt),
    ...(isPaidOff(debt) ? paidOffLoan : openLoan)(debt, start),
}));
