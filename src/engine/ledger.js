import { daysBetween } from './calendar';
import { daysInterest, toRate } from './interest';

/** An entry is a payment (`amount`) or a statement of the balance on a day (`setBalance`). */
export const isPayment = (entry) => entry.amount !== undefined;

const inLedgerOrder = (entries) =>
    entries
        .map((entry, index) => ({ entry, index }))
        .sort((a, b) => {
            if (a.entry.date === b.entry.date) return a.index - b.index;
            return a.entry.date < b.entry.date ? -1 : 1;
        })
        .map(({ entry }) => entry);

/**
 * Every split and balance of one debt, oldest first. Replay stops at an entry that cannot stand,
 * and `refused` gives that entry with its cause: 'beforeStart', 'beforeOpening' or 'overPayoff'.
 */
export const replayLedger = ({ originalBalance, aprPercent, startDate }, entries) => {
    const rate = toRate(aprPercent);
    const opening = entries.find((entry) => entry.opening);
    const rows = [];
    let balance = originalBalance;
    let since = startDate;
    const end = (refused) => ({ currentBalance: balance, rows, refused });

    for (const entry of inLedgerOrder(entries)) {
        if (opening && entry.date < opening.date) {
            return end({ cause: 'beforeOpening', entry, earliest: opening.date });
        }
        if (entry.date < startDate)
            return end({ cause: 'beforeStart', entry, earliest: startDate });
        if (isPayment(entry)) {
            const days = daysBetween(since, entry.date);
            const accrued = daysInterest(balance, rate, days);
            const payoff = balance + accrued;
            if (entry.amount > payoff) return end({ cause: 'overPayoff', entry, payoff });
            const interestPart = Math.min(accrued, entry.amount);
            const principalPart = entry.amount - interestPart;
            balance -= principalPart;
            rows.push({ entry, days, since, interestPart, principalPart, balanceAfter: balance });
        } else {
            balance = entry.setBalance;
            rows.push({ entry, balanceAfter: balance });
        }
        since = entry.date;
    }
    return end(null);
};

/** The entries with `entry` in place of its earlier self, or at the end when it is new. */
export const withEntry = (entries, entry) =>
    entries.some(({ id }) => id === entry.id)
        ? entries.map((other) => (other.id === entry.id ? entry : other))
        : [...entries, entry];

/** The most that the payment with this id and date can be; null where it cannot stand at all. */
export const payoffAmount = (debt, entries, { id, date }) => {
    const { refused } = replayLedger(debt, withEntry(entries, { id, date, amount: Infinity }));
    return refused.cause === 'overPayoff' && refused.entry.id === id ? refused.payoff : null;
};

/** The balance entry, if any, that follows the payment with this id and date, and so includes it. */
export const balanceEntryAfter = (entries, { id, date }) => {
    const ordered = inLedgerOrder(withEntry(entries, { id, date, amount: 0 }));
    return ordered
        .slice(ordered.findIndex((entry) => entry.id === id))
        .find((entry) => !isPayment(entry));
};
