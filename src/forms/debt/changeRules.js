import { openingEntry } from '../../engine';
import { formatDay } from '../../utils/dates';
import { latestDay } from '../balance/rules';
import { optional, readApr, readExtra, readPayment } from '../readers';
import { dayError, pastDayError, readable, rule } from '../rules';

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

/** The rules of one change's fields, by name. */
export const rowRules = (row) => {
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
        [`${key}Payment`]: rule((text, reading) => {
            if (text.trim()) return `${key}Payment` in reading.typed && readPayment(text).error;
            const isNeeded =
                kind === 'interestOnly' && reading.complete && !reading.debt.saved.minimum;
            return isNeeded && readPayment(text).error;
        }),
        [`${key}Spending`]: readable(readExtra),
        [`${key}BuiltUp`]: rule((text) => texts.defers && readExtra(text).error),
        [`${key}Began`]: rule(
            (day, reading) => row.estimate !== undefined && pastDayError(day, latestDay(reading)),
        ),
    };
};
