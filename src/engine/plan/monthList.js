import { billIn, billState, isOpenBill, nextBill } from '../ledger/bills';
import { budgetSteps } from '../simulation/budget';
import { laterOf, monthKey, monthOf } from '../basics/calendar';
import { extraPaidIn, isActive, isPaidOff, roundedUpBy } from '../ledger/debt';
import { oneOffsByMonth } from './household';
import { targetOrder } from '../simulation/targetOrder';
import { payoffAmount } from '../ledger/payments';
import { sumOf } from '../basics/sums';
import { paidIn, receivedIn } from '../simulation/trail';

/**
 * One debt's line in the month's list.
 *
 * @typedef {object} MonthRow
 * @property {Debt} debt
 * @property {?Bill} bill
 * @property {'due' | 'partPaid' | 'overdue' | 'paid' | 'missed'} state
 * @property {number} paid What the month's payments to it come to.
 * @property {number} left What the plan still asks: own + escrow + extra + oneOff + rolledOver.
 * @property {boolean} clears Whether `left` is its payoff today.
 * @property {{ date, amount, bill }} payment What marking it paid logs.
 */

const escrowLeft = (debt, bill) => (isOpenBill(debt, bill) ? bill.escrow - bill.escrowPaid : 0);

const plannedRow = (debt, trail, month) => {
    const bill = billIn(debt, month);
    const { own, spare } = trail ? receivedIn(trail, 1) : { own: 0, spare: 0 };
    const extraPaid = extraPaidIn(debt, month);
    // Money sent ahead of the plan's first month is counted in that month.
    const counted = isOpenBill(debt, bill) || month > monthOf(debt.today);
    return {
        debt,
        bill,
        paid: (bill ? bill.paid + bill.escrowPaid : 0) + extraPaid,
        extraPaid,
        own,
        escrow: escrowLeft(debt, bill),
        spare,
        clears: trail?.balances[1] === 0,
        payment: {
            date: laterOf(debt.today, debt.ledger.since),
            bill: counted ? monthKey(month) : null,
        },
    };
};

/** Makes a row that clears its debt ask for the ledger's own payoff. Gives what that leaves over. */
const fitToLedger = (row) => {
    const { spare } = row;
    const planned = row.own + spare;
    if (isPaidOff(row.debt) || (!row.clears && planned < row.debt.ledger.balance)) return 0;
    const payoff = payoffAmount(row.debt, row.payment) - row.escrow;
    if (!row.clears && planned < payoff) return 0;
    row.clears = true;
    row.own = row.spare > 0 ? Math.min(row.own, payoff) : payoff;
    row.spare = payoff - row.own;
    // A debt that does not roll over pays its own part from outside the budget.
    return row.debt.saved.rollsOver ? planned - payoff : spare - row.spare;
};

/** Days of interest move a payoff by a little. The debt next in line makes up the month's total. */
const fitPayoffs = (rows) => {
    const over = sumOf(rows, fitToLedger);
    const next = rows.find((row) => row.spare > 0 && !row.clears);
    if (!next) return;
    next.spare = Math.max(0, next.spare + over);
    fitToLedger(next);
};

/** Once the plan's extra has gone out, a few cents of drift are not worth another payment. */
const dropSmallTopUps = (rows, budget) => {
    if (!rows.some((row) => row.extraPaid > 0 || (row.paid > 0 && isPaidOff(row.debt)))) return;
    for (const row of rows) {
        const isTopUp = row.paid > 0 && !row.clears && !isOpenBill(row.debt, row.bill);
        if (isTopUp && row.spare * 100 < budget) row.spare = 0;
    }
};

/** Spare money is the extra first, then one-offs, and only then rolled over. */
const nameSpareMoney = (rowsInOrder, sources) => {
    const left = { ...sources };
    const draw = (amount) => {
        const extra = Math.min(amount, left.extra);
        const oneOff = Math.min(amount - extra, left.oneOff);
        left.extra -= extra;
        left.oneOff -= oneOff;
        return { extra, oneOff, rolledOver: amount - extra - oneOff };
    };
    draw(
        sumOf(rowsInOrder, ({ debt, bill, extraPaid }) =>
            Math.max(0, extraPaid - roundedUpBy(debt, bill)),
        ),
    );
    for (const row of rowsInOrder) Object.assign(row, draw(row.spare));
};

const finishedRow = ({ spare, extraPaid, ...row }) => {
    const { debt, bill, paid } = row;
    const left = row.own + row.escrow + spare;
    const ofBill = bill && billState(debt, bill, debt.today);
    let state = paid > 0 ? 'partPaid' : 'due';
    if (ofBill === 'overdue') state = ofBill;
    else if (left === 0) state = ofBill === 'missed' ? ofBill : 'paid';
    return { ...row, left, state, payment: { ...row.payment, amount: left } };
};

/** The first bill after the list's month, with what the plan will send to it. */
const billAfter = ({ debts, startMonth }, { trails }) =>
    debts
        .map((debt, i) => {
            const bill = nextBill(debt, startMonth + 1);
            const planned = paidIn(trails[i], bill.month - startMonth + 1);
            return { debt, due: bill.due, amount: planned && planned + escrowLeft(debt, bill) };
        })
        .filter(({ amount }) => amount > 0)
        .reduce((first, next) => (first && first.due <= next.due ? first : next), null);

/**
 * What a plan asks for in its first `month`: `rows` by due day, `leftToPay`, the open debts that are
 * `unbilled` in it, and the `next` bill after it.
 */
export const monthList = (household, plan, projection) => {
    const { all, debts, loans, paidOff, startMonth: month } = household;
    const trails = new Map(debts.map((debt, i) => [debt, projection.trails[i]]));
    const rows = all.map((debt) => plannedRow(debt, trails.get(debt), month));
    const order = targetOrder(loans, plan);
    const inOrder = [...rows].sort((a, b) => order.indexOf(a.debt.id) - order.indexOf(b.debt.id));
    const oneOffs = oneOffsByMonth(household, plan.oneOffs).filter((each) => each.month === 1);

    fitPayoffs(inOrder);
    dropSmallTopUps(rows, budgetSteps([...loans, ...paidOff], plan.extraMonthly, oneOffs)[1]);
    nameSpareMoney(inOrder, { extra: plan.extraMonthly, oneOff: sumOf(oneOffs, 'amount') });
    const listed = rows
        .map((row, index) => ({ row: finishedRow(row), index }))
        .filter(
            ({ row }) => row.left + row.paid > 0 || (row.state === 'missed' && isActive(row.debt)),
        )
        .sort((a, b) => a.row.debt.saved.dueDay - b.row.debt.saved.dueDay || a.index - b.index)
        .map(({ row }) => row);
    return {
        month,
        rows: listed,
        unbilled: debts.filter((debt) => !listed.some((row) => row.debt === debt)),
        leftToPay: sumOf(listed, 'left'),
        next: billAfter(household, projection),
    };
};
