import { billState } from '../../engine';
import { formatDayOfYear } from '../../utils/dates';

const statusOf = ({ debt, bill, state, paid }) => {
    const ofBill = bill && billState(debt, bill, debt.today);
    const due = bill && formatDayOfYear(bill.due);
    if (state === 'paid') return debt.ledger.balance === 0 ? 'Paid off' : 'Paid';
    if (state === 'missed') return `Missed ${due}`;
    if (state === 'overdue') return `Overdue since ${due}`;
    if (ofBill === 'due') return `Due ${due}`;
    if (ofBill === 'partPaid') return `Part paid · due ${due}`;
    return ofBill === 'paid' && paid > 0 ? 'Bill paid · extra to send' : 'Extra to send';
};

const PARTS = {
    own: 'payment',
    escrow: 'escrow',
    extra: 'extra',
    oneOff: 'one-off',
    rollover: 'rolled over',
};

/** Where a row's amount comes from, unless it is simply the debt's own payment. */
const detailOf = (row, money) => {
    if (row.left === 0) return null;
    if (row.clears) return 'Pays it off, if paid today';
    const parts = Object.keys(PARTS).filter((part) => row[part] > 0);
    const amounts = money.dueParts(parts.map((part) => row[part]));
    const sum = parts.map((part, i) => `${amounts[i]} ${PARTS[part]}`).join(' + ');
    const sofar = row.paid > 0 && `${money(row.paid)} paid so far`;
    return [parts.length > 1 && sum, sofar].filter(Boolean).join(' · ') || null;
};

export const wordingOf = (row, money) => ({
    name: row.debt.saved.name,
    open: row.left > 0,
    amount: money.due(row.left || row.paid),
    state: row.state,
    status: statusOf(row),
    detail: detailOf(row, money),
});
