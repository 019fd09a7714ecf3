import { laterOf, monthKey, monthOf } from '../basics/calendar';
import { sumOf } from '../basics/sums';
import { ownPartOf, payoffDayIn, payoffOn } from '../ledger/accrual';
import { billIn, billState, earlierBills, isOpenBill } from '../ledger/bills';
import { extraPaidIn, isActive } from '../ledger/debt';
import { askedByBill, isLastBill } from '../ledger/asking';
import { onTimeDay } from '../ledger/payments';
import { isOnAutopay, offerEndIn } from '../ledger/terms';
import { leftToClear, payMonth, startRun } from '../simulation/monthlyStep';
import { payoffSlack } from './spent';

/**
 * One debt's line in the month's list.
 *
 * @typedef {object} MonthRow
 * @property {Debt} debt
 * @property {?Bill} bill The month's own.
 * @property {Bill[]} earlier The open ones from earlier months.
 * @property {string} state 'overdue', 'due', 'partPaid' or 'paid'; or, with nothing asked,
 *     'automatic', 'missed', 'closed' by a balance, or 'unbilled'.
 * @property {number} paid What the month's payments to it come to.
 * @property {number} own What is left of its own payment. With `escrow`, that is its bill.
 * @property {number} escrow
 * @property {number} spare What the plan sends beyond that, as `extra`, `oneOff` and `rollover`.
 * @property {number} overdue What the earlier bills ask.
 * @property {number} automatic What autopay is still to take of its bill.
 * @property {number} left What the user is asked for: own + escrow + spare + overdue − automatic.
 * @property {boolean} clears Whether the month pays it off. It then asks for today's payoff.
 * @property {number} setAside What the plan keeps for that payoff's interest until `dueBy`.
 * @property {string} dueBy Its due day, or for a payoff the last day of an offer.
 * @property {number} onDueDay What the plan sends it if it is paid on that day.
 * @property {object[]} tick The payments that marking it paid logs.
 */

const escrowLeft = (bill) => bill.escrow - bill.escrowPaid;

/** A row before any spare money has reached it, with what a payoff would take. */
export const ownRow = (debt, loan, month) => {
    const { saved, today } = debt;
    const bill = billIn(debt, month);
    const isOpen = isOpenBill(debt, bill);
    const extraPaid = extraPaidIn(debt, month);
    const escrow = isOpen ? escrowLeft(bill) : 0;
    const earlier = earlierBills(debt);
    const dueBy = payoffDayIn(saved, month, today);
    const row = {
        debt,
        month,
        bill,
        isOpen,
        earlier,
        dueBy,
        extraPaid,
        paid: (bill ? bill.paid + bill.escrowPaid : 0) + extraPaid,
        own: isOpen ? askedByBill(debt, bill) - escrow : 0,
        escrow,
        spare: 0,
        clears: false,
    };
    if (!isActive(debt)) return row;

    const payoff = payoffOn(debt, today);
    const [oldest] = earlier;
    if (oldest && isLastBill(debt, oldest, payoffOn(debt, oldest.due))) {
        // That payoff is an earlier month's money, and takes none of this one's.
        return { ...row, own: 0, escrow: 0, clears: true, endsEarlier: true, payoff };
    }
    const run = startRun(loan);
    const projected = payMonth(run, 1, 1) + leftToClear(run);
    const onDueDay = payoffOn(debt, dueBy);
    const least = Math.min(projected, onDueDay);
    return {
        ...row,
        payoff,
        reserved: Math.max(payoff, onDueDay),
        least,
        // Earlier bills are earlier months' money, so this month need not find it.
        ofEarlier: sumOf(earlier, (late) => askedByBill(debt, late) - escrowLeft(late)),
        slack: payoffSlack(debt, month, debt.ledger.balance, payoff - onDueDay),
        clearsAlone: run.balance === 0 || row.own >= least,
    };
};

/** Makes a row ask for its payoff, as of the later of today and its due day. */
export const askPayoff = (row) => {
    const { debt, bill, isOpen, reserved, payoff } = row;
    const ofBill = isOpen ? ownPartOf(debt.saved, bill, reserved) : 0;
    row.own = Math.max(ofBill, Math.min(row.own, reserved));
    row.ofEarlier = Math.min(row.ofEarlier, Math.max(0, payoff - row.own));
    Object.assign(row, { clears: true, escrow: 0, spare: reserved - row.own - row.ofEarlier });
};

const isAutomatic = ({ debt, bill, isOpen, clears, dueBy }) =>
    isOpen &&
    isOnAutopay(debt.saved, bill.month) &&
    bill.due > debt.today &&
    !(clears && dueBy < bill.due);

const stateOf = ({ debt, bill, earlier, paid, automatic }, left) => {
    const ofBill = bill && billState(debt, bill, debt.today);
    if (ofBill === 'overdue' || earlier.length > 0) return 'overdue';
    if (left > 0) return paid > 0 ? 'partPaid' : 'due';
    if (automatic > 0) return 'automatic';
    if (ofBill === 'paid' || (paid > 0 && ofBill !== 'missed')) return 'paid';
    return ofBill ?? 'unbilled';
};

/** A tick pays the oldest open bill on its due day if that is past, and a payoff today. */
const tickOf = (row, left) => {
    const { debt, month, bill, isOpen, earlier, clears, spare, automatic } = row;
    const [oldest] = earlier;
    const today = laterOf(debt.today, debt.ledger.since);
    const toward = (paid) => ({ date: today, bill: monthKey(paid.month) });
    const onTime = (paid) => ({ ...toward(paid), date: onTimeDay(debt, paid) });
    // Money sent ahead of the plan's first month is counted in that month.
    const isAhead = month > monthOf(debt.today);
    const asExtra = { date: today, bill: null, ...(isAhead && { forMonth: monthKey(month) }) };

    if (row.endsEarlier) return [{ ...toward(oldest), amount: left, payoff: 'ours' }];
    if (oldest) {
        const amount = askedByBill(debt, oldest);
        return [
            { ...onTime(oldest), amount },
            { ...asExtra, amount: clears ? 0 : Math.min(spare, left - amount) },
        ];
    }
    const payoff = (clears || row.clearsToday) && automatic === 0 && { payoff: 'ours' };
    if (!isOpen || automatic > 0) return [{ ...asExtra, amount: left, ...payoff }];
    const isLate = bill.due < debt.today && !payoff;
    return [{ ...(isLate ? onTime : toward)(bill), amount: left, ...payoff }];
};

/** What the earlier bills ask. However many there are, that is never more than is owed. */
const overdueOf = ({ earlier, clears, endsEarlier, payoff, own, spare, ofEarlier }) => {
    if (endsEarlier) return payoff;
    if (earlier.length === 0) return 0;
    const owed = clears ? ofEarlier : Math.min(ofEarlier, Math.max(0, payoff - own - spare));
    return owed + sumOf(earlier, escrowLeft);
};

/** An amount that falls short on its due day may still be more than is owed today. */
const withinPayoff = (row) => {
    const { clears, earlier, own, spare, payoff } = row;
    const sentToday = spare + (isAutomatic(row) ? 0 : own);
    if (clears || earlier.length > 0 || !(sentToday >= payoff)) return row;
    return { ...row, escrow: 0, reserved: own + spare, clearsToday: true };
};

/** A row once the month's spare money has been shared out. */
export const finishedRow = (planned) => {
    const shared = withinPayoff(planned);
    const { debt, month, bill, earlier, clears, paid, extraPaid, escrow } = shared;
    const onAutopay = isAutomatic(shared) && !shared.clearsToday;
    const asksPayoff = shared.clearsToday || (clears && !shared.endsEarlier && !onAutopay);
    // Autopay finishes a payoff on the due day, so nothing is saved by sending the rest early.
    const setAside = asksPayoff ? shared.reserved - shared.payoff : 0;
    const spare = Math.max(0, shared.spare - setAside);
    const own = shared.own + shared.spare - spare - setAside;
    const automatic = onAutopay ? own + escrow : 0;
    const overdue = overdueOf(shared);
    const left = own + escrow + spare + overdue - automatic;
    const row = { ...shared, spare, automatic };
    const offerEnd = clears && !shared.isOpen && offerEndIn(debt.saved, month, debt.today);
    return {
        ...{ debt, bill, earlier, clears, paid, extraPaid, escrow, own, spare },
        ...{ overdue, automatic, left, setAside },
        onDueDay: planned.own + planned.escrow + planned.spare,
        dueBy: clears ? offerEnd || shared.dueBy : bill?.due,
        state: stateOf(row, left),
        tick: tickOf(row, left).filter(({ amount }) => amount > 0),
    };
};
