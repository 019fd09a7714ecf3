import { billIn, openBills } from './bills';
import { daysBetween, monthDueFrom, monthOf } from '../basics/calendar';
import { daysInterest } from '../basics/interest';
import { interestIn, rateDaysBetween } from './terms';

/**
 * How a payment divides, on the ledger as it stands. `bills` are those it reaches, as it leaves
 * them, and `payoff` is the most that it could have been.
 */
export const splitPayment = (debt, payment) => {
    const { saved, ledger } = debt;
    const { balance, since } = ledger;
    const { date, amount, statedInterest } = payment;
    const computed = statedInterest === undefined && !ledger.hasFlatFee;
    const byDay = computed && !saved.byMonth;
    let interest = statedInterest ?? ledger.unpaidInterest;
    if (byDay) interest += daysInterest(balance, rateDaysBetween(saved, since, date));

    const bills = [];
    let towardBills = 0;
    let escrowPart = 0;
    let escrowAsked = 0;
    const left = () => amount - towardBills - escrowPart;
    const pay = (before) => {
        if (computed && saved.byMonth && !before.charged) {
            interest += interestIn(saved, before.month, balance);
        }
        const escrow = ledger.bills.has(before.month) ? before.escrow : (payment.escrow ?? 0);
        const asked = Math.max(0, before.payment - before.paid);
        const own = Math.min(left(), asked, balance + interest - towardBills);
        towardBills += own;
        const escrowed = Math.min(left(), escrow - before.escrowPaid);
        escrowPart += escrowed;
        escrowAsked += escrow - before.escrowPaid;
        const paid = before.paid + own;
        const escrowPaid = before.escrowPaid + escrowed;
        if (own + escrowed > 0) bills.push({ ...before, paid, escrow, escrowPaid, charged: true });
    };

    const chosen = payment.bill ? billIn(debt, monthOf(payment.bill)) : null;
    if (chosen) pay(chosen);
    // By the month, an overdue bill's interest is owed by a payoff that is logged as extra too.
    if (left() > 0 && (chosen || (saved.byMonth && amount >= balance))) {
        for (const overdue of openBills(debt, monthDueFrom(date, saved.dueDay) - 1)) {
            const reached = left() > 0 && towardBills < balance + interest;
            if (reached && overdue.month !== chosen?.month) pay(overdue);
        }
    }

    const towardDebt = amount - escrowPart;
    const allPrincipal = saved.byMonth && computed && bills.length === 0 && towardDebt < balance;
    const interestPart = allPrincipal ? 0 : Math.min(interest, towardDebt);
    return {
        bills,
        payoff: balance && balance + interest + escrowAsked,
        days: byDay ? daysBetween(since, date) : null,
        interestPart,
        principalPart: towardDebt - interestPart,
        escrowPart,
        extraPart: towardDebt - towardBills,
        unpaidInterest: interest - interestPart,
    };
};
