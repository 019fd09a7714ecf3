import { simulateDebt } from '../../../engine';
import {
    addDays,
    daysBetween,
    earlierOf,
    isDay,
    lastDueDate,
    monthOf,
} from '../../../engine/basics/calendar';
import { localDay } from '../../../utils/dates';
import { entriesByDebt, isPayment, openingOf } from '../entries';
import { flatFeeOn } from '../format2/terms';
import { assignBills } from './bills';
import { rowsShown } from './ledger';

const NO_TERMS = {
    rateBasis: 'nominal',
    byMonth: false,
    escrow: 0,
    minimum: null,
    changes: [],
    pauses: [],
    missedBills: [],
};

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

/** A debt in format 2, the fields that its payments gain, and any entry that it needs. */
const migrateDebt = (old, entries, { stoppedRolloverIds = [] }, today) => {
    const debt = { ...old, enteredOn: enteredOnOf(old, today) };
    const rows = rowsShown(old, entries);
    const added = rowOnEntering(debt, rows);
    if (added) rows.push(added);
    const { assigned, billsFrom } = assignBills(debt, rows, today);

    const opening = openingOf(entries);
    const hasFlatFee = flatFeeOn(old, opening?.setBalance ?? old.originalBalance) !== null;
    for (const { entry, interestPart, forgiven } of rows.filter((row) => isPayment(row.entry))) {
        if (hasFlatFee || forgiven > 0) assigned.get(entry).statedInterest = interestPart;
    }

    // Format 1 had the switch only after a payoff. Until then the user has made no choice.
    const isPaidOff = rows[rows.length - 1]?.balanceAfter === 0;
    const rollsOver = isPaidOff ? !stoppedRolloverIds.includes(old.id) : old.type !== 'payday';
    return {
        debt: {
            ...debt,
            ...NO_TERMS,
            clearsInTerm: clearsInTerm(debt, rows, assigned),
            rollsOver,
            billsFrom,
            ...old,
        },
        assigned,
        added: added?.entry,
    };
};

export const toFormat2 = ({ debts = [], payments = [], plan = {} }, today) => {
    const entriesOf = entriesByDebt(debts, payments);
    const byId = new Map(
        debts.map((old) => [old.id, migrateDebt(old, entriesOf.get(old.id), plan, today)]),
    );
    const migrateEntry = (old) => {
        if (!isPayment(old)) return old;
        const { contractual, ...payment } = old;
        return { ...payment, bill: null, ...byId.get(old.debtId).assigned.get(old) };
    };
    const { targetId, stoppedRolloverIds, ...kept } = plan;
    return {
        debts: [...byId.values()].map(({ debt }) => debt),
        payments: [
            ...payments.map(migrateEntry),
            ...[...byId.values()].flatMap(({ added }) => added ?? []),
        ],
        plan: { ...kept, order: byId.has(targetId) ? [targetId] : [], oneOffs: [] },
    };
};
