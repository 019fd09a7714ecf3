import { laterOf, monthDueAfter, withItems } from '../../engine';
import { balanceEntry, loneOpening, usualBalanceDate } from '../balance/entry';
import { readBalanceQuestions } from '../balance/questions';
import { readBalance, readNewBalance } from '../readers';
import { likelyDay } from '../rules';
import { draftOn } from './draftOn';
import { filledText } from './fieldAmounts';

// With more bills than this behind it, an untouched balance may well be today's.
const LIKELY_BILLS_BEHIND = 3;

/** Whether the current balance is the user's own figure. Left empty, it is the ledger's. */
export const statesBalance = (typed) => Boolean(typed.currentBalance?.trim());

/** The day that a new debt's balance is taken to be from, where that is before today. */
export const earlierBalanceDay = ({ context, balance, debt }) => {
    const day = balance.entry?.date ?? debt.saved.startDate;
    return !context.debt && day < context.openedOn ? day : undefined;
};

export const readCurrentBalance = (text, debt) => (debt ? readNewBalance : readBalance)(text);

/** A statement may show only one balance. A new debt's original then `follows` the current one. */
export const readOriginalBalance = (typed, context) => {
    const { debt } = context;
    const follows = !debt && !typed.originalBalance?.trim();
    const usual = debt ? filledText(debt.saved.originalBalance, context) : typed.currentBalance;
    const text = typed.originalBalance ?? usual ?? '';
    return { text, follows, value: readBalance(follows ? usual : text).value };
};

const asksWhenBalanceWas = ({ dueDay, startDate }, { debt, today }) =>
    startDate !== debt?.saved.startDate &&
    monthDueAfter(today, dueDay) - monthDueAfter(startDate, dueDay) > LIKELY_BILLS_BEHIND;

/**
 * The ledger that the balance fields give a debt with these `saved` terms: its `entries`, the
 * balance `entry` among them that "Balance as of" dates, and whether to ask `whenBalanceWas`.
 * Where the entry is a later one, the debt is `restated`, and the balance's questions apply.
 * `usualDate` is the day of an opening balance until the user gives another.
 */
export const readBalanceFields = (typed, context, { saved, originalText, usualDate }) => {
    const { debt, fresh } = context;
    const logged = debt?.entries ?? [];
    const draft = draftOn(saved, logged, context);
    const replays = draft.ledger.refused.length <= (debt?.ledger.refused.length ?? 0);
    const before = replays ? draft : debt;
    const onLedger = before.ledger.balance;
    const stated = statesBalance(typed) ? readCurrentBalance(typed.currentBalance, debt) : null;
    const isStated = stated?.value !== undefined;
    const balance = stated?.value ?? onLedger;

    const { startDate, originalBalance } = saved;
    const isUnlogged = logged.length === 0;
    const whenBalanceWas =
        isUnlogged &&
        balance === originalBalance &&
        !typed.balanceIsToday &&
        asksWhenBalanceWas(saved, context);
    const isEnteredAnew =
        originalBalance !== debt?.saved.originalBalance || startDate !== debt.saved.startDate;
    const isPartWay = isStated && balance > 0 && balance < originalBalance;
    const isSinceStart =
        typed.balanceIsToday && startDate < usualDate && balance === originalBalance;
    const opens = whenBalanceWas
        ? typed.balanceWas === 'today'
        : isUnlogged && isEnteredAnew && (isPartWay || isSinceStart);

    const dated = (usual) => {
        const balanceAsOf = typed.balanceAsOf ?? usual;
        const day = likelyDay(balanceAsOf, usual);
        return { balanceAsOf, date: day > laterOf(context.today, usual) ? usual : day };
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
    } else if (debt && isStated && (balance !== onLedger || context.alwaysRestates)) {
        when = dated(usualBalanceDate(draft));
        entry = balanceEntry(draft, { id: fresh.entryId, date: when.date, setBalance: balance });
    } else if (opening) {
        when = dated(opening.date);
        entry = when.date === opening.date ? opening : { ...opening, date: when.date };
    }
    const questions = readBalanceQuestions(typed, { ...context, debt: before }, entry);
    const usualText =
        isUnlogged && onLedger === originalBalance
            ? originalText
            : filledText(onLedger, context) || '0';
    return {
        ...questions,
        texts: {
            ...questions.texts,
            currentBalance: typed.currentBalance ?? usualText,
            balanceAsOf: when?.balanceAsOf,
            balanceWas: typed.balanceWas,
        },
        readable: !stated?.error && (Boolean(debt) || balance <= originalBalance),
        stated: isStated,
        restated: Boolean(entry) && !entry.opening,
        aboveOriginal:
            isStated && !debt
                ? balance > originalBalance
                : Boolean(entry?.opening) && entry.setBalance > originalBalance,
        whenBalanceWas,
        entries: entry ? withItems(logged, [...questions.resaved, questions.entry]) : logged,
    };
};
