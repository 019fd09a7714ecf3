import equal from 'fast-deep-equal';
import { changesToCome, isPayment, MAX_CHANGES_TO_COME, MAX_ONE_OFFS } from '../engine';
import { formatDay } from '../utils/dates';
import { formatCount, moneyFormatter } from '../utils/money';
import { debtSaved, entriesSaved } from './changes';
import { debtsOf } from './debts';

const MAX_DEBTS = 100;
const MAX_ENTRIES = 5000;
const DELETED = 'This debt has been deleted.';

export const TOO_MANY_CHANGES = `The limit is ${MAX_CHANGES_TO_COME} changes still to come.`;

/** Why a ledger cannot take a change, naming the entry at fault. */
export const ledgerRefusal = ({ cause, entry, payoff, earliest }, money) => {
    const what = isPayment(entry) ? `${money(entry.amount)} payment` : 'balance';
    const named = `the ${what} of ${formatDay(entry.date)}`;
    if (cause === 'overPayoff') {
        return `This would put ${named} over its payoff amount of ${money(payoff)}. Edit or delete that payment first.`;
    }
    const limit = cause === 'beforeStart' ? 'start date' : 'opening balance';
    return `This would put ${named} before the ${limit}, ${formatDay(earliest)}.`;
};

/** The first entry that a debt's ledger refuses, and did not refuse already. */
export const newlyRefused = (debt, before) =>
    debt.ledger.refused.find(
        ({ entry }) => !before?.ledger.refused.some((earlier) => earlier.entry === entry),
    );

/** Another tab may have changed or deleted a debt since a form read it. */
const staleness = ({ debts }, { type, payload }) => {
    const stored = (id) => debts.find((debt) => debt.id === id);
    if (type === entriesSaved.type)
        return !payload.every(({ debtId }) => stored(debtId)) && DELETED;
    if (type !== debtSaved.type || !payload.before) return null;
    const current = stored(payload.before.id);
    if (!current) return DELETED;
    return (
        ![payload.before, payload.debt].some((debt) => equal(debt, current)) &&
        'This debt has just been changed elsewhere. Check it, and save again.'
    );
};

const LIMITS = [
    [({ debts }) => debts.length, MAX_DEBTS, 'debts. Delete one to add another.'],
    [
        ({ payments }) => payments.length,
        MAX_ENTRIES,
        'ledger entries. Delete some, or a paid-off debt, to add more.',
    ],
    [({ plan }) => plan.oneOffs.length, MAX_ONE_OFFS, 'one-off extras. Delete one to add another.'],
];

/** Why a change may not be stored, or null when it may. Only what it makes worse counts. */
export const refusalOf = (before, after, action, today) => {
    const stale = staleness(before, action);
    if (stale) return stale;
    for (const [count, most, what] of LIMITS) {
        const passed = count(after) > Math.max(most, count(before));
        if (passed) return `The limit is ${formatCount(most)} ${what}`;
    }
    const earlier = new Map(debtsOf(before, today).map((debt) => [debt.id, debt]));
    for (const debt of debtsOf(after, today)) {
        const refused = newlyRefused(debt, earlier.get(debt.id));
        if (refused) return ledgerRefusal(refused, moneyFormatter(after.settings));
        const edited = debtSaved.match(action) && action.payload.debt === debt.saved;
        if (edited && changesToCome(debt).length > MAX_CHANGES_TO_COME) return TOO_MANY_CHANGES;
    }
    return null;
};
