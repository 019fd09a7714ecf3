import { daysBetween, laterOf, monthDueAfter } from '../basics/calendar';
import { daysInterest } from '../basics/interest';
import { dailyInterestBy } from './accrual';
import { builtUpInterest } from './deferredInterest';
import { fixProposal } from './formulas';
import { dueIn, firstMonthUnder, interestIn, isMissed, isPaused, rateOn } from './terms';

// What happens to a ledger as days pass with no entry.

const join = (ledger, joined) => {
    if (joined.amount === 0) return;
    ledger.balance += joined.amount;
    ledger.joined.push(joined);
};

/** By the day, the days between the last bill under an offer and its end are charged back too. */
const lastDaysOf = ({ saved, ledger }, change) => {
    if (saved.byMonth) return 0;
    const from = laterOf(dueIn(saved, firstMonthUnder(saved, change) - 1), saved.startDate);
    const days = Math.max(0, daysBetween(from, change.date));
    return daysInterest(ledger.balance, rateOn(saved, change.date) * days);
};

const endOffers = (debt, day) => {
    const { saved, ledger } = debt;
    while (ledger.offersRunning[0]?.date <= day) {
        const change = ledger.offersRunning.shift();
        if (ledger.balance === 0) continue;
        const amount = builtUpInterest(debt, change, Infinity) + lastDaysOf(debt, change);
        join(ledger, { date: change.date, amount, month: firstMonthUnder(saved, change) });
        ledger.earnedTo = change.date;
    }
};

/** A month with no bill to pay still earns its interest. That of a pause joins the balance after it. */
const passIdleMonth = (debt, month) => {
    const { saved, ledger } = debt;
    const date = dueIn(saved, month);
    if (saved.byMonth) ledger.carried += interestIn(saved, month, ledger.balance);
    ledger.earnedTo = date;
    if (!isPaused(saved, month) || isPaused(saved, month + 1)) return;
    join(ledger, { date, amount: ledger.carried + dailyInterestBy(debt, date) });
    Object.assign(ledger, { carried: 0, since: date, lastPaymentOn: null });
};

export const passTimeTo = (debt, day) => {
    const { saved, ledger } = debt;
    const running = monthDueAfter(day, saved.dueDay);
    for (; ledger.chargedBefore < running; ledger.chargedBefore++) {
        const month = ledger.chargedBefore;
        endOffers(debt, dueIn(saved, month));
        const paused = isPaused(saved, month);
        if (!paused) fixProposal(debt, month);
        const idle = paused || (isMissed(saved, month) && !ledger.bills.has(month));
        const earns = ledger.balance > 0 && !ledger.hasFlatFee;
        if (idle && earns && month >= ledger.closedBefore) passIdleMonth(debt, month);
    }
    endOffers(debt, day);
};
