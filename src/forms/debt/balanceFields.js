import { laterOf, monthDueAfter, withItem } from '../../engine';
import { balanceEntry, loneOpening, usualBalanceDate } from '../balance/entry';
import { amountText, readBalance, readNewBalance } from '../readers';
import { likelyDay } from '../rules';
import { draftOn } from './draftOn';

// With more bills than this behind it, an untouched balance may well be today's.
const LIKELY_BILLS_BEHIND = 3;

/** Whether the current balance is the user's own figure. Left empty, it is the ledger's. */
export const statesBalance = (typed) => Boolean(typed.currentBalance?.trim());

export const readCurrentBalance = (text, debt) => (debt ? readNewBalance : readBalance)(text);

/**
 * The ledger that the balance fields give a debt with these `saved` terms: its `entries`, the
 * balance `entry` among them that "Balance as of" dates, and whether to ask `whenBalanceWas`.
 * `usualDate` is the day of an opening balance until the user gives another.
 */
export const readBalanceFields = (typed, context, { saved, originalText, usualDate }) => {
    const { debt, today, fresh } = context;
    const logged = debt?.entries ?? [];
    const before = draftOn(saved, logged, context);
    const replays = before.ledger.refused.length <= (debt?.ledger.refused.length ?? 0);
    const onLedger = (replays ? before : debt).ledger.balance;
    const stated = statesBalance(typed)
        ? readCurrentBalance(typed.currentBalance, debt).value
        : null;
    const balance = stated ?? onLedger;

    const { dueDay, startDate, originalBalance } = saved;
    const billsBehind = monthDueAfter(today, dueDay) - monthDueAfter(startDate, dueDay);
    const whenBalanceWas =
        logged.length === 0 &&
        balance === originalBalance &&
        startDate !== debt?.saved.startDate &&
        billsBehind > LIKELY_BILLS_BEHIND;
    const opens =
        logged.length === 0 &&
        (whenBalanceWas ? typed.balanceWas === 'today' : balance > 0 && balance < originalBalance);

    const dated = (usual) => {
        const balanceAsOf = typed.balanceAsOf ?? usual;
        return { balanceAsOf, date: likelyDay(balanceAsOf, usual) };
    };
    const opening = loneOpening(logged);
    let when;
    let entry = null;
    if (opens) {
        when = dated(laterOf(startDate, usualDate));
        entry = {
            kind: 'balance',
            id: fresh.entryId,
            debtId: saved.id,
            date: when.date,
            setBalance: balance,
            opening: true,
        };
    } else if (debt && balance !== onLedger) {
        when = dated(usualBalanceDate(before));
        entry = balanceEntry(before, { id: fresh.entryId, date: when.date, setBalance: balance });
    } else if (opening) {
        when = dated(opening.date);
        entry = when.date === opening.date ? opening : { ...opening, date: when.date };
    }
    return {
        texts: {
            currentBalance:
                typed.currentBalance ?? (logged.length > 0 ? amountText(onLedger) : originalText),
            balanceAsOf: when?.balanceAsOf,
            balanceWas: typed.balanceWas,
        },
        readable: stated !== undefined && (Boolean(debt) || balance <= originalBalance),
        aboveOriginal: balance > originalBalance && (!debt || entry?.opening),
        whenBalanceWas,
        entry,
        entries: entry ? withItem(logged, entry) : logged,
    };
};
