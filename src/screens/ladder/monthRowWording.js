import { billState } from '../../engine';
import { formatDayOfYear } from '../../utils/dates';

const LOOKS = {
    due: { icon: 'calendar-outline', tone: 'muted' },
    partPaid: { icon: 'contrast-outline', tone: 'highlight' },
    overdue: { icon: 'alert-circle', tone: 'cost' },
    paid: { icon: 'checkmark-circle', tone: 'gain' },
    missed: { icon: 'close-circle-outline', tone: 'muted' },
};

const statusText = ({ debt, bill, state, paid }) => {
    const ofBill = bill && billState(debt, bill, debt.today);
    const due = bill && formatDayOfYear(bill.due);
    if (state === 'paid') return debt.ledger.balance === 0 ? 'Paid off' : 'Paid';
    if (state === 'missed') return `Missed ${due}`;
    if (state === 'overdue') return `Overdue since ${due}`;
    if (ofBill === 'due') return `Due ${due}`;
    if (ofBill === 'partPaid') return `Part paid · due ${due}`;
    return ofBill === 'paid' && paid > 0 ? 'Bill paid · extra to send' : 'Extra to send';
};

/** A row's state in words, with an icon and colour to match. */
export const statusOf = (row) => ({ ...LOOKS[row.state], text: statusText(row) });

const PARTS = {
    own: 'payment',
    escrow: 'escrow',
    extra: 'extra',
    oneOff: 'one-off',
    rolledOver: 'rolled over',
};

/** Where a row's amount comes from, unless it is simply the debt's own payment. */
export const detailOf = (row, money) => {
    if (row.left === 0) return null;
    if (row.clears) return 'Pays it off, if paid today';
    const parts = Object.keys(PARTS).filter((part) => row[part] > 0);
    const amounts = money.dueParts(parts.map((part) => row[part]));
    const sum = parts.map((part, i) => `${amounts[i]} ${PARTS[part]}`).join(' + ');
    const sofar = row.paid > 0 && `${money(row.paid)} paid so far`;
    return [parts.length > 1 && sum, sofar].filter(Boolean).join(' · ') || null;
};
