import { daysBetween, monthOf } from '../basics/calendar';
import { roundUpToTen } from '../basics/sums';
import { billIn, isOpenBill, leastToMeet, leftOnBill } from './bills';
import { dueIn, isOnAutopay, termsIn } from './terms';

const DAYS_AHEAD_IF_COVERED = 7;

/** How early a bill can be paid with its own or its planned amount. */
export const DAYS_AHEAD = 14;

/** An estimate is met by a tenth less, and a tenth more is its own amount too. */
const mostOwn = (bill) => 2 * leftOnBill(bill) - leastToMeet(bill);

const isOwnAmount = (saved, bill, { amount, planned }) => {
    if (amount < leastToMeet(bill)) return false;
    const usual = [roundUpToTen(bill.payment), termsIn(saved, bill.month).payment];
    return (
        planned ||
        amount <= mostOwn(bill) ||
        usual.some((payment) => amount === leftOnBill({ ...bill, payment }))
    );
};

const isCandidate = (debt, bill, payment) => {
    const { saved, ledger } = debt;
    if (!isOpenBill(debt, bill)) return false;
    // A later payment that the user counted toward this bill has the first call on it.
    if (ledger.claims.get(bill.month) >= leastToMeet(bill)) return false;
    const paysOff = payment.amount >= ledger.balance;
    if (isOnAutopay(saved, bill.month) && !paysOff && !isOwnAmount(saved, bill, payment))
        return false;
    if (bill.month <= monthOf(payment.date)) return true;
    const days = daysBetween(payment.date, bill.due);
    if (days <= DAYS_AHEAD && isOwnAmount(saved, bill, payment)) return true;
    return days <= DAYS_AHEAD_IF_COVERED && (paysOff || payment.amount >= leastToMeet(bill));
};

/** The open bill nearest to a payment's date, the earlier on a tie; null when the payment is extra. */
export const defaultBill = (debt, payment) => {
    let nearest = null;
    let least = Infinity;
    for (let month = monthOf(payment.date) + 1; month >= debt.ledger.openFrom; month--) {
        const days = daysBetween(dueIn(debt.saved, month), payment.date);
        if (days > least) break;
        if (days < -DAYS_AHEAD && month > monthOf(payment.date)) continue;
        const bill = billIn(debt, month);
        if (isCandidate(debt, bill, payment)) [nearest, least] = [bill, Math.abs(days)];
    }
    return nearest;
};
