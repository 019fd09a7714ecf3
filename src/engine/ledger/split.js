import { daysBetween, monthOf } from '../basics/calendar';
import { chargesBy, dailyInterestBy, ownPartOf, payoffInterest, unchargedBills } from './accrual';
import { billIn, leastToMeet } from './bills';
import { interestIn } from './terms';

const withPayment = (bill, own, escrow) => {
    const paid = { ...bill, paid: bill.paid + own, escrowPaid: bill.escrowPaid + escrow };
    const payment = leastToMeet(paid) === 0 ? paid.paid : bill.payment;
    return { ...paid, payment, charged: true };
};

const asPayoff = (debt, { amount }, bill, interest) => {
    const own = bill ? ownPartOf(debt.saved, bill, amount) : 0;
    const bills = bill ? [withPayment(bill, own, 0)] : [];
    return { bills, towardBills: own, escrowPart: 0, interest, bearsPayoffInterest: true };
};

/** Each bill takes its payment and then its escrow. What they leave is extra. */
const towardBillsOf = (debt, { amount, date, statedInterest, statedEscrow }, wanted, owed) => {
    const { saved, ledger } = debt;
    const byMonth = saved.byMonth && statedInterest === undefined && !ledger.hasFlatFee;
    const split = { bills: [], towardBills: 0, escrowPart: 0 };
    let interest = statedInterest ?? ledger.carried + dailyInterestBy(debt, date);
    for (const bill of wanted) {
        const left = amount - split.towardBills - split.escrowPart;
        if (left === 0) break;
        if (byMonth && !bill.charged) interest += interestIn(saved, bill.month, ledger.balance);
        const asked = Math.max(0, bill.payment - bill.paid);
        const room = Math.min(amount - (statedEscrow ?? split.escrowPart), owed + interest);
        const own = Math.min(asked, room - split.towardBills);
        const forEscrow = statedEscrow === undefined ? left - own : statedEscrow - split.escrowPart;
        const escrow = Math.min(forEscrow, bill.escrow - bill.escrowPaid);
        split.towardBills += own;
        split.escrowPart += escrow;
        if (own + escrow > 0) split.bills.push(withPayment(bill, own, escrow));
    }
    return { ...split, interest, allPrincipal: byMonth && split.bills.length === 0 };
};

const divide = (debt, payment, bill, owed) => {
    const {
        amount,
        date,
        payoff,
        statedInterest,
        statedEscrow: escrowPart = 0,
        alsoBills = [],
    } = payment;
    if (payoff === 'lenders') {
        return { ...asPayoff(debt, payment, bill, amount - escrowPart - owed), escrowPart };
    }
    const atPayoff =
        payoff || amount >= owed ? (statedInterest ?? payoffInterest(debt, date)) : Infinity;
    const isExact = amount === owed + atPayoff && escrowPart === 0;
    if (payoff || isExact) return asPayoff(debt, payment, bill, atPayoff);
    const others = alsoBills.map((month) => billIn(debt, monthOf(month)));
    const wanted = [bill, ...others.filter((other) => other?.month !== bill?.month)];
    const split = towardBillsOf(debt, payment, wanted.filter(Boolean), owed);
    // By the month, whatever reaches the whole balance owes what a payoff does.
    const borne = split.allPrincipal ? 0 : Math.min(split.interest, atPayoff);
    return amount - split.escrowPart >= owed + borne
        ? { ...split, interest: atPayoff, allPrincipal: false, bearsPayoffInterest: true }
        : split;
};

/**
 * How a payment toward a `bill`, or an extra one, divides on the ledger as it stands. `bills` are
 * those it reaches, as it leaves them, and `charges` join the balance with it. Where it is more
 * than is owed, `balanceAfter` is negative, and `payoff` is what it should have been.
 */
export const splitPayment = (debt, payment, bill) => {
    const { saved, ledger } = debt;
    const { date, amount } = payment;
    const charges = chargesBy(debt, date);
    const owed = ledger.balance + charges;
    const split = divide(debt, payment, bill, owed);
    const { interest, escrowPart } = split;
    const towardDebt = amount - escrowPart;
    const interestPart = split.allPrincipal ? 0 : Math.min(interest, towardDebt);
    const stated = payment.statedInterest !== undefined || payment.payoff === 'lenders';
    return {
        bills: split.bills,
        alsoCharged: split.bearsPayoffInterest ? unchargedBills(debt, date) : [],
        payoff: owed + interest,
        since: ledger.since,
        days: stated || saved.byMonth || ledger.hasFlatFee ? null : daysBetween(ledger.since, date),
        charges,
        interestPart,
        principalPart: towardDebt - interestPart,
        escrowPart,
        extraPart: towardDebt - split.towardBills,
        unpaidInterest: interest - interestPart,
        balanceAfter: owed - towardDebt + interestPart,
    };
};
