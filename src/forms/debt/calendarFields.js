import { DEBT_TYPES } from '../../constants/catalog';
import {
    comingBill,
    dayIn,
    dayOfMonth,
    dueIn,
    earlierOf,
    firstUnclosedMonth,
    isPayment,
    lastDueDate,
    MAX_DUE_DAY,
    monthDueAfter,
    monthDueFrom,
    monthKey,
    monthOf,
    monthsLeft,
    nextBill,
} from '../../engine';
import { readDueDay, readTerm } from '../readers';
import { likelyDay } from '../rules';
import { statesBalance } from './balanceFields';
import { draftOn } from './draftOn';
import { worksOutRate } from './rateField';

/** How far ahead the next payment can be moved. */
export const MAX_PAUSE_MONTHS = 120;

/** A later due day must not bring back a month that the old one had left behind. */
const billsFromFor = (typed, debt, dueDay) => {
    if (!debt) return null;
    const { saved, ledger, entries, today } = debt;
    const first = firstUnclosedMonth(debt);
    const reopened = firstUnclosedMonth({
        saved: { ...saved, dueDay },
        ledger: { firstMonth: 0, closedBefore: monthDueAfter(ledger.balanceDate, dueDay) },
    });
    const restated = 'startDate' in typed || 'balanceAsOf' in typed;
    // On a debt that was only just entered, a bill still to come is what the user is asking for.
    const wanted = entries.every(({ opening }) => opening) && dayIn(reopened, dueDay) >= today;
    const keepsClosed = dueDay > saved.dueDay && reopened < first && !restated && !wanted;
    return keepsClosed ? dayIn(first, 1) : saved.billsFrom;
};

/** The due day and start date. They go by the day the editor opened, so midnight moves neither. */
export const readDates = (typed, { debt, openedOn }) => {
    const usualDueDay = debt?.saved.dueDay ?? Math.min(MAX_DUE_DAY, dayOfMonth(openedOn));
    const dueDayText = typed.dueDay ?? String(usualDueDay);
    const typedDueDay = readDueDay(dueDayText).value;
    const dueDay = typedDueDay ?? usualDueDay;
    const lastDue = likelyDay(typed.nextPayment)
        ? earlierOf(openedOn, dayIn(monthOf(typed.nextPayment) - 1, dueDay))
        : lastDueDate(openedOn, dueDay);
    const usualDate = typed.balanceIsToday ? openedOn : lastDue;
    const asOf = (statesBalance(typed) && likelyDay(typed.balanceAsOf)) || usualDate;
    const usualStart = debt?.saved.startDate ?? earlierOf(usualDate, asOf);
    return {
        texts: { dueDay: dueDayText, startDate: typed.startDate ?? usualStart },
        readable: typedDueDay !== undefined,
        dueDay,
        startDate: likelyDay(typed.startDate, usualStart),
        usualDate,
        billsFrom: billsFromFor(typed, debt, dueDay),
    };
};

/** A new debt's term counts from its first bill, even one that is past. */
const nextMonthOf = (debt, isNew) =>
    (isNew ? nextBill(debt) : comingBill(debt))?.month ??
    monthDueAfter(debt.today, debt.saved.dueDay);

/** The pauses that move the next payment to the typed month, and the `earliest` it could be. */
const pausesFor = (typed, context, { saved, entries }) => {
    const now = monthKey(monthDueFrom(context.today, saved.dueDay));
    const moved = likelyDay(typed.nextPayment);
    const kept = moved
        ? saved.pauses
              .map(({ from, until }) => ({ from, until: earlierOf(until, now) }))
              .filter(({ from, until }) => from < until)
        : saved.pauses;
    const earliest = nextMonthOf(
        draftOn({ ...saved, pauses: kept }, entries, context),
        !context.debt,
    );
    const chosen = moved ? monthOf(moved) : earliest;
    const pauses = chosen > earliest && chosen - earliest <= MAX_PAUSE_MONTHS;
    return {
        earliest,
        nextMonth: pauses ? chosen : earliest,
        pauses: pauses ? [...kept, { from: monthKey(earliest), until: monthKey(chosen) }] : kept,
    };
};

/** The next payment and the term, for a debt with these `saved` terms and `entries`. */
export const readSchedule = (typed, context, { saved, entries }) => {
    const { debt } = context;
    const { earliest, nextMonth, pauses } = pausesFor(typed, context, { saved, entries });

    // The term's last month is fixed, unless it is the payments themselves that are being moved.
    const datesEdited =
        saved.dueDay !== debt?.saved.dueDay || saved.startDate !== debt.saved.startDate;
    const restarts =
        !debt ||
        (nextMonth !== nextMonthOf(debt, false) &&
            ('nextPayment' in typed || (datesEdited && !entries.some(isPayment))));
    const left =
        debt && monthsLeft(restarts ? debt : draftOn({ ...saved, pauses }, entries, context));
    const usualTerm = debt ? Math.max(1, left) : DEBT_TYPES.get(saved.type).termMonths;
    const isTypical = !debt && typed.term === undefined;
    // A rate worked out from a typical term would look right and be wrong. One repayment is no guess.
    const isGuess = isTypical && usualTerm > 1;
    const text = typed.term ?? (isGuess && worksOutRate(typed) ? '' : String(usualTerm));
    const termMonths = readTerm(text).value;
    const retyped =
        termMonths !== undefined && (termMonths !== usualTerm || (left === 0 && 'term' in typed));
    const newTerm = { termMonths: termMonths ?? usualTerm, termStartsOn: dueIn(saved, nextMonth) };
    return {
        texts: { term: text, nextPayment: typed.nextPayment ?? dueIn(saved, nextMonth) },
        readable: termMonths !== undefined,
        terms: { pauses, ...((restarts || retyped) && newTerm) },
        isTypical,
        earliest,
        nextMonth,
        termChanged: retyped || ('nextPayment' in typed && restarts),
        termHasRunOut: left === 0 && !retyped,
    };
};
