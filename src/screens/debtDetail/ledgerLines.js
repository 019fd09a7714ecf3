import { billIn, billState, monthOf } from '../../engine';

/**
 * What a debt's ledger shows, newest first: each line is a `row` of the replay, an entry that it
 * `refused`, a `missed` bill, or interest that `joined` the balance.
 */
export const ledgerLinesOf = (debt) => {
    const { rows, refused, joined } = debt.ledger;
    const missed = debt.saved.missedBills
        .map((month) => billIn(debt, monthOf(month)))
        .filter((bill) => bill && billState(debt, bill, debt.today) === 'missed')
        .map((bill) => ({ key: bill.due, date: bill.due, missed: bill }));
    const lines = [
        ...missed,
        ...joined.map((each, i) => ({ key: `joined ${i}`, date: each.date, joined: each })),
        ...rows.map((row) => ({ key: row.entry.id, date: row.entry.date, row })),
    ]
        .map((line, index) => ({ ...line, index }))
        .sort((a, b) => (a.date === b.date ? b.index - a.index : a.date < b.date ? 1 : -1));
    // What needs mending comes first.
    return [...refused.map((each) => ({ key: each.entry.id, refused: each })), ...lines];
};
