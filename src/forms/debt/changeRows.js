import { addDays, defersInterest, monthKey } from '../../engine';
import { namedDayOf } from '../../utils/termsWording';
import {
    amountText,
    extraText,
    optional,
    rateText,
    readApr,
    readExtra,
    readPayment,
} from '../readers';
import { likelyDay } from '../rules';

// A row is a change still to come, or one being added: `{ key, kind, was }`. Its fields are named
// by its key, as in "new1Date".

export const keyOf = (change) => `on${change.date.replace(/-/g, '')}`;

const textsOf = (typed, { key, was }) => ({
    date: typed[`${key}Date`] ?? (was ? namedDayOf(was) : ''),
    apr: typed[`${key}Apr`] ?? (was?.aprPercent === undefined ? '' : rateText(was.aprPercent)),
    payment: typed[`${key}Payment`] ?? (was?.payment ? amountText(was.asked) : ''),
    spending:
        typed[`${key}Spending`] ??
        (was?.spending === undefined ? '' : extraText(was.spending) || '0'),
    defers: typed[`${key}Defers`] ?? Boolean(was && defersInterest(was)),
    builtUp: typed[`${key}BuiltUp`] ?? (was?.builtUp ? amountText(was.builtUp) : ''),
});

const readRow = (typed, row, setsPayment) => {
    const { key, kind, was } = row;
    const texts = { ...textsOf(typed, row), ...(!setsPayment && { payment: '' }) };
    const aprPercent = optional(readApr)(texts.apr).value;
    const keepsPayment = setsPayment && typed[`${key}Payment`] === undefined;
    const payment = keepsPayment ? was?.payment : optional(readPayment)(texts.payment).value;
    const spending = optional(readExtra)(texts.spending).value;
    const date = likelyDay(texts.date) && (kind === 'change' ? texts.date : addDays(texts.date, 1));
    const paymentIsManual =
        setsPayment && (typed[`${key}Payment`] !== undefined || Boolean(was?.paymentIsManual));
    return {
        ...row,
        texts,
        edited: !was || ['Date', 'Apr', 'Defers', 'BuiltUp'].some((field) => key + field in typed),
        restatesBuiltUp:
            texts.defers && (`${key}BuiltUp` in typed || !(was && defersInterest(was))),
        change: date && {
            kind,
            date,
            ...(aprPercent !== undefined && { aprPercent }),
            ...(payment && { payment }),
            ...(keepsPayment && was?.proposed && { proposed: true }),
            ...(spending !== undefined && { spending }),
            paymentIsManual,
            ...(texts.defers &&
                was &&
                defersInterest(was) && {
                    deferredInterest: was.deferredInterest,
                    deferredFrom: was.deferredFrom,
                }),
        },
    };
};

/**
 * `toCome` are the saved changes still ahead, each with the interest `builtUp` by now and
 * the payment that will be `asked`. Under a falling `minimum`, none of them sets a payment.
 */
export const readChangeRows = (typed, toCome, minimum) =>
    [...toCome.map((was) => ({ key: keyOf(was), kind: was.kind, was })), ...(typed.added ?? [])]
        .filter(({ key }) => !typed.removed?.includes(key))
        .map((row) => readRow(typed, row, !minimum));

/** Built-up interest, as it was typed, covers the time before the bill of `month`. */
export const withBuiltUp = (row, month) =>
    row.change && row.restatesBuiltUp
        ? {
              ...row,
              change: {
                  ...row.change,
                  deferredInterest: readExtra(row.texts.builtUp).value ?? 0,
                  deferredFrom: monthKey(month),
              },
          }
        : row;

export const withRowPayment = (row, proposed) => {
    const { payment, proposed: wasProposed, ...change } = row.change;
    return {
        ...row,
        texts: { ...row.texts, payment: proposed ? amountText(proposed) : '' },
        change: proposed ? { ...change, payment: proposed, proposed: true } : change,
    };
};

export const inDateOrder = (changes) =>
    changes.filter(Boolean).sort((a, b) => a.date.localeCompare(b.date));

export const rowTexts = (rows) =>
    Object.fromEntries(
        rows.flatMap(({ key, texts }) => [
            [`${key}Date`, texts.date],
            [`${key}Apr`, texts.apr],
            [`${key}Payment`, texts.payment],
            [`${key}Spending`, texts.spending],
            [`${key}Defers`, texts.defers],
            [`${key}BuiltUp`, texts.builtUp],
        ]),
    );
