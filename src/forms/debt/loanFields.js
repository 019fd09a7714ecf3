import { DEBT_TYPES } from '../../constants/catalog';
import {
    builtUpInterest,
    changesToCome,
    defersInterest,
    firstProjectedMonth,
    isActive,
    monthOf,
    PLAIN_TERMS,
} from '../../engine';
import { readName } from '../readers';
import { readBalanceFields, readOriginalBalance } from './balanceFields';
import { readDates, readSchedule } from './calendarFields';
import { readChangeRows } from './changeRows';
import { askedUnder } from './proposedPayments';
import { readRate } from './rateField';
import { withoutRemoved } from './removedChanges';
import { readSpending } from './spendingField';
import { readTermFields } from './termFields';
import { savedFrom, withBase } from './termsInForce';

const FIRST_TYPE = 'personal';

/** A debt of this type with nothing typed. Its cent stands in for figures that are still missing. */
const typicalDebt = (type, { fresh, today }) => {
    const { aprPercent, termMonths, rollsOver } = DEBT_TYPES.get(type);
    return {
        id: fresh.debtId,
        name: '',
        type,
        originalBalance: 1,
        aprPercent,
        termMonths,
        termStartsOn: today,
        payment: 1,
        paymentIsManual: false,
        startDate: today,
        dueDay: 1,
        createdAt: fresh.createdAt,
        enteredOn: today,
        clearsInTerm: false,
        ...PLAIN_TERMS,
        rollsOver,
    };
};

/** The changes that `was` still has to come, with what the ledger of `debt` makes of them. */
const savedChangesToCome = (was, debt) =>
    changesToCome({ ...debt, saved: was }).map((change) => ({
        ...change,
        asked: change.proposed && askedUnder(debt, change),
        builtUp:
            defersInterest(change) &&
            isActive(debt) &&
            builtUpInterest(debt, change, firstProjectedMonth(debt, monthOf(debt.today))),
    }));

/** Every field but the payment and the escrow, which are worked out from these. */
export const readLoan = (typed, context, impliedApr) => {
    const { debt, today } = context;
    const type = typed.type ?? debt?.saved.type ?? FIRST_TYPE;
    const { was, usualApr } = withoutRemoved(
        debt?.saved ?? typicalDebt(type, context),
        typed.removed,
        today,
    );
    const name = typed.name ?? was.name;
    const original = readOriginalBalance(typed, context);
    const dates = readDates(typed, context);
    const terms = readTermFields(typed, was, { today, dueDay: dates.dueDay });
    const base = {
        ...was,
        ...terms.terms,
        name: readName(name).value ?? was.name,
        type,
        originalBalance: original.value ?? was.originalBalance,
        dueDay: dates.dueDay,
        startDate: dates.startDate,
        billsFrom: dates.billsFrom,
    };
    const past = was.changes.filter(({ date }) => date <= today);
    const rate = readRate(typed, context, { base, past }, impliedApr ?? usualApr);
    const spending = readSpending(typed, context, rate.history);
    const rows = readChangeRows(typed, context, debt ? savedChangesToCome(was, debt) : [], base);

    const saved = savedFrom(spending.history, rows);
    const balance = readBalanceFields(typed, context, {
        saved,
        originalText: original.text,
        usualDate: dates.usualDate,
    });
    const schedule = readSchedule(typed, context, { saved, entries: balance.entries });
    const parts = [dates, terms, rate, spending, balance];
    return {
        texts: Object.assign(
            { name, type, originalBalance: original.text },
            ...[...parts, schedule].map(({ texts }) => texts),
        ),
        readable:
            original.value !== undefined &&
            parts.every((part) => part.readable) &&
            (schedule.readable || Boolean(base.minimum)),
        history: withBase(spending.history, schedule.terms),
        ...{ original, balance, rate, schedule, past, rows },
    };
};
