import equal from 'fast-deep-equal';
import {
    changesToCome,
    isBalanceEntry,
    MAX_BUDGET_CHANGES,
    MAX_CHANGES_TO_COME,
    MAX_ONE_OFFS,
    monthOf,
} from '../engine';
import { formatDay } from '../utils/dates';
import { formatCount, moneyFormatter } from '../utils/money';
import { debtSaved, entriesSaved, partsOf } from './actions';
import { debtsOf } from './debts';

const MAX_DEBTS = 100;
const MAX_ENTRIES = 5000;
const DELETED = 'This debt has been deleted.';

const JUST_LOGGED = 'Something has just been logged on this debt. Check it, and try again.';
export const TOO_MANY_CHANGES = `The limit is ${MAX_CHANGES_TO_COME} changes still to come.`;

/** Why a ledger cannot take a change, naming the entry at fault. */
export const ledgerRefusal = ({ cause, entry, payoff, earliest }, money) => {
    const what = isBalanceEntry(entry) ? 'balance' : `${money(entry.amount)} ${entry.kind}`;
    const named = `the ${what} of ${formatDay(entry.date)}`;
    if (cause === 'overPayoff') {
        return `This would put ${named} over its payoff amount of ${money(payoff)}. Edit or delete that ${entry.kind} first.`;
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
const staleness = ({ debts, payments }, { type, payload, meta }, added) => {
    const stored = (id) => debts.find((debt) => debt.id === id);
    if (type === entriesSaved.type) {
        const ids = new Set([...debts, ...added].map(({ id }) => id));
        if (!payload.every(({ debtId }) => ids.has(debtId))) return DELETED;
        const countOf = (id) => payments.filter(({ debtId }) => debtId === id).length;
        return meta.some(({ id, entryCount }) => countOf(id) !== entryCount) && JUST_LOGGED;
    }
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
    [
        ({ plan }, today) =>
            plan.budgetChanges.filter(({ month }) => monthOf(month) > monthOf(today)).length,
        MAX_BUDGET_CHANGES,
        'changes to the extra or total still to come. Delete one to add another.',
    ],
];

const toCome = (debt) => (debt ? changesToCome(debt).length : 0);

/** Why an action may not be stored, or null when it may. Only what it makes worse counts. */
export const refusalOf = (before, after, action, today) => {
    const parts = partsOf(action);
    const added = parts.filter(debtSaved.match).map(({ payload }) => payload.debt);
    const stale = parts.map((part) => staleness(before, part, added)).find(Boolean);
    if (stale) return stale;
    for (const [count, most, what] of LIMITS) {
        const passed = count(after, today) > Math.max(most, count(before, today));
        if (passed) return `The limit is ${formatCount(most)} ${what}`;
    }
    const earlier = new Map(debtsOf(before, today).map((debt) => [debt.id, debt]));
    for (const debt of debtsOf(after, today)) {
        const refused = newlyRefused(debt, earlier.get(debt.id));
        if (refused) return ledgerRefusal(refused, moneyFormatter(after.settings));
        const edited = added.includes(debt.saved);
        if (edited && toCome(debt) > Math.max(MAX_CHANGES_TO_COME, toCome(earlier.get(debt.id))))
            return TOO_MANY_CHANGES;
    }
    return null;
};
