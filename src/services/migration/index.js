import { DEBT_TYPES } from '../../constants/catalog';
import {
    addDays,
    daysBetween,
    earlierOf,
    flatFeeOn,
    isDay,
    isPayment,
    lastDueDate,
    monthOf,
    openingEntry,
    PLAIN_TERMS,
    simulateDebt,
} from '../../engine';
import { localDay } from '../../utils/dates';
import { FORMAT } from '../format';
import { assignBills } from './bills';
import { FORMAT_ONE, formatOneRows } from './formatOne';

// The one migration. Nothing outside this folder knows an old format.

export const OLD_SHAPES = new Map([[1, FORMAT_ONE]]);

const LONGEST_MONTH = 31;

const enteredOnOf = ({ createdAt, startDate }, today) => {
    const day = localDay(new Date(createdAt));
    return earlierOf(isDay(day) ? day : startDate, today);
};

/**
 * A ledger that ends well before its debt was entered would charge the years between to the next
 * payment. This row states the same balance on the last due day before the debt was entered.
 */
const rowOnEntering = (debt, rows) => {
    const last = rows[rows.length - 1];
    const balance = last?.balanceAfter ?? debt.originalBalance;
    const date = lastDueDate(addDays(debt.enteredOn, -1), debt.dueDay);
    const gap = daysBetween(last?.entry.date ?? debt.startDate, date);
    if (balance === 0 || gap <= (last ? LONGEST_MONTH : 0)) return null;
    const entry = { id: `${debt.id}.entered`, debtId: debt.id, date };
    return { entry: { ...entry, setBalance: balance, opening: !last }, balanceAfter: balance };
};

/** Format 1 did not record this, so a typed payment is tried on the balance its term began with. */
const clearsInTerm = (debt, rows, assigned) => {
    const { paymentIsManual, aprPercent, payment, termMonths, termStartsOn } = debt;
    if (!paymentIsManual) return true;
    const isInTerm = ({ entry }) =>
        isPayment(entry) &&
        monthOf(assigned.get(entry).bill ?? entry.date) >= monthOf(termStartsOn);
    const balance =
        rows.find(isInTerm)?.balanceBefore ??
        rows[rows.length - 1]?.balanceAfter ??
        debt.originalBalance;
    if (balance === 0) return true;
    const { months } = simulateDebt({ balance, aprPercent, payment, termMonths }, 0);
    return months !== null && months <= termMonths;
};

/** A debt in today's format, the fields that its payments gain, and any entry that it needs. */
const migrateDebt = (old, entries, { stoppedRolloverIds = [] }, today) => {
    const debt = { ...old, enteredOn: enteredOnOf(old, today) };
    const rows = formatOneRows(old, entries);
    const added = rowOnEntering(debt, rows);
    if (added) rows.push(added);
    const { assigned, billsFrom } = assignBills(debt, rows, today);

    const opening = openingEntry(entries);
    const hasFlatFee = flatFeeOn(old, opening?.setBalance ?? old.originalBalance) !== null;
    for (const { entry, interestPart, forgiven } of rows.filter((row) => isPayment(row.entry))) {
        if (hasFlatFee || forgiven > 0) assigned.get(entry).statedInterest = interestPart;
    }

    // Format 1 had the switch only after a payoff. Until then the user has made no choice.
    const isPaidOff = rows[rows.length - 1]?.balanceAfter === 0;
    const rollsOver = isPaidOff
        ? !stoppedRolloverIds.includes(old.id)
        : DEBT_TYPES.get(old.type).rollsOver;
    return {
        debt: {
            ...debt,
            ...PLAIN_TERMS,
            clearsInTerm: clearsInTerm(debt, rows, assigned),
            rollsOver,
            billsFrom,
            ...old,
        },
        assigned,
        added: added?.entry,
    };
};

/** The stored collections in today's format. `formats` gives the one that each is in. */
export const migrate = (stored, formats, today) => {
    const { debts = [], payments = [], plan = {} } = stored;
    const entriesOf = new Map(debts.map(({ id }) => [id, []]));
    for (const entry of payments) entriesOf.get(entry.debtId).push(entry);
    const byId = new Map(
        debts.map((old) => [old.id, migrateDebt(old, entriesOf.get(old.id), plan, today)]),
    );
    const migrateEntry = (old) => {
        if (!isPayment(old)) return old;
        const { contractual, ...payment } = old;
        return { ...payment, bill: null, ...byId.get(old.debtId).assigned.get(old) };
    };
    const { targetId, stoppedRolloverIds, ...kept } = plan;
    const migrated = {
        debts: [...byId.values()].map(({ debt }) => debt),
        payments: [
            ...payments.map(migrateEntry),
            ...[...byId.values()].flatMap(({ added }) => added ?? []),
        ],
        plan: { ...kept, order: byId.has(targetId) ? [targetId] : [] },
    };
    const isOld = ([key]) => (formats[key] ?? formats.debts) !== FORMAT;
    return { ...stored, ...Object.fromEntries(Object.entries(migrated).filter(isOld)) };
};
