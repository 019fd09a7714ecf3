import { lazy, object } from 'yup';
import {
    dayOfMonth,
    dueIn,
    isActive,
    laterOf,
    MAX_DUE_DAY,
    monthOf,
    openingEntry,
} from '../../engine';
import { formatDay } from '../../utils/dates';
import { balanceDateError } from '../balance/entry';
import {
    optional,
    readApr,
    readBalance,
    readDueDay,
    readExtra,
    readFloor,
    readName,
    readPayment,
    readShare,
    readTerm,
} from '../readers';
import { dayError, pastDayError, readable, rule } from '../rules';
import { readCurrentBalance, statesBalance } from './balanceFields';
import { MAX_PAUSE_MONTHS } from './calendarFields';

/** After a journey west, a saved date can be ahead of today. It must stay saveable. */
const latestDay = ({ context: { debt, today } }) => laterOf(today, debt?.ledger.since ?? today);

const hasMinimum = ({ debt }) => Boolean(debt.saved.minimum);

const currentBalanceError = (text, { typed, texts, context, balance }) =>
    (statesBalance(typed) && readCurrentBalance(text, context.debt).error) ||
    (balance.aboveOriginal &&
        !readBalance(texts.originalBalance).error &&
        'This can’t be above the original balance');

const rateDateError = (day, reading) => {
    const { rate, debt } = reading;
    if (!rate.dated) return undefined;
    const error = pastDayError(day, latestDay(reading));
    if (error) return error;
    if (day < debt.saved.startDate) return 'This can’t be before the start date';
    return (
        day < rate.inForceSince &&
        `The rate last changed on ${formatDay(rate.inForceSince)}. Choose that day or later.`
    );
};

const nextPaymentError = (day, { typed, debt, context, schedule: { earliest } }) => {
    if (!isActive(debt)) return undefined;
    if (dayError(day)) return dayError(day);
    if (dayOfMonth(day) > MAX_DUE_DAY) return `Use day ${MAX_DUE_DAY}, which every month has`;
    if (monthOf(day) - earliest > MAX_PAUSE_MONTHS) return 'This can’t be over 10 years away';
    const begun = [...(context.debt?.ledger.bills.values() ?? [])].find(
        ({ month }) => 'nextPayment' in typed && month >= earliest && month < monthOf(day),
    );
    if (begun)
        return `The bill of ${formatDay(begun.due)} has a payment toward it, so it can’t be skipped`;
    return (
        monthOf(day) < earliest &&
        `The first open bill is due ${formatDay(dueIn(debt.saved, earliest))}. Choose that day or later.`
    );
};

const rowDateError = (day, { change, was }, { debt }) => {
    if (!change) return dayError(day);
    const { saved, entries } = debt;
    if (saved.changes.filter(({ date }) => date === change.date).length > 1) {
        return `Another change takes effect on ${formatDay(change.date)}`;
    }
    const opening = openingEntry(entries);
    const first = opening?.date ?? saved.startDate;
    const tooEarly = change.date <= first && change.date !== was?.date;
    const limit = opening ? 'opening balance' : 'start date';
    return tooEarly && `This must be after the ${limit}, ${formatDay(first)}`;
};

const rowRules = (row) => {
    const { key, kind, texts } = row;
    const needsRate = kind === 'offer' || kind === 'fixedRate';
    const isEmpty = ![texts.apr, texts.payment, texts.spending].some((text) => text.trim());
    return {
        [`${key}Date`]: rule((day, reading) => rowDateError(day, row, reading)),
        [`${key}Apr`]: rule((text) =>
            kind === 'change' && isEmpty
                ? 'Enter a new rate, a new payment or both'
                : (needsRate ? readApr : optional(readApr))(text).error,
        ),
        [`${key}Payment`]: rule(
            (text, reading) =>
                (kind === 'interestOnly' && reading.complete && !hasMinimum(reading)
                    ? readPayment
                    : optional(readPayment))(text).error,
        ),
        [`${key}Spending`]: readable(readExtra),
        [`${key}BuiltUp`]: rule((text) => texts.defers && readExtra(text).error),
    };
};

const FIELDS = object({
    name: readable(readName),
    originalBalance: readable(readBalance),
    currentBalance: rule(currentBalanceError),
    balanceAsOf: rule(
        (day, reading) =>
            reading.balance.entry &&
            balanceDateError(day, reading.balance.entry, reading.debt, latestDay(reading)),
    ),
    balanceWas: rule((answer, { balance }) => balance.whenBalanceWas && !answer && 'Choose one'),
    apr: readable(readApr),
    rateDate: rule(rateDateError),
    term: rule((text, reading) => !hasMinimum(reading) && readTerm(text).error),
    // An empty payment that only waits on another field needs no error of its own.
    payment: rule(
        (text, { payment }) =>
            (payment.paymentIsManual || text || !payment.waitsOnOthers) && readPayment(text).error,
    ),
    nextPayment: rule(nextPaymentError),
    dueDay: readable(readDueDay),
    startDate: rule((day, reading) => pastDayError(day, latestDay(reading))),
    escrow: readable(readExtra),
    balloon: rule((text, reading) => !hasMinimum(reading) && readExtra(text).error),
    spending: readable(readExtra),
    creditLimit: readable(optional(readBalance)),
    share: rule((text, reading) => hasMinimum(reading) && readShare(text).error),
    floor: rule((text, reading) => hasMinimum(reading) && readFloor(text).error),
});

export const debtSchema = lazy((_, { context: { rows } }) =>
    rows.length === 0 ? FIELDS : FIELDS.shape(Object.assign({}, ...rows.map(rowRules))),
);
