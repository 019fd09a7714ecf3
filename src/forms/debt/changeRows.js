import { addDays, defersInterest, estimatedBuiltUp, monthKey } from '../../engine';
import { namedDayOf } from '../../utils/termsWording';
import { extraText, optional, rateText, readApr, readExtra, readPayment } from '../readers';
import { likelyDay } from '../rules';
import { filledText, payable } from './fieldAmounts';

// A row is a change still to come, or one being added: `{ key, kind, was }`. Its fields are named
// by its key, as in "new1Date".

export const keyOf = (change) => `on${change.date.replace(/-/g, '')}`;

const FIELDS = ['date', 'apr', 'payment', 'spending', 'defers', 'builtUp', 'began'];

const nameOf = (key, field) => key + field[0].toUpperCase() + field.slice(1);

/** What was typed in one row, by field. */
const typedIn = (typed, key) =>
    Object.fromEntries(
        FIELDS.filter((field) => nameOf(key, field) in typed).map((field) => [
            field,
            typed[nameOf(key, field)],
        ]),
    );

const savedTexts = (was = {}, context) => ({
    date: was.date ? namedDayOf(was) : '',
    apr: was.aprPercent === undefined ? '' : rateText(was.aprPercent),
    payment: filledText(was.proposed ? payable(was.asked, context) : was.payment, context),
    spending: was.spending === undefined ? '' : extraText(was.spending) || '0',
    defers: defersInterest(was),
    builtUp: filledText(was.builtUp, context),
});

/** A change's payment: the typed one, or the saved one as it stands. */
const paymentOf = (text, was = {}) => {
    const { payment, proposed, paymentIsManual = false } = was;
    if (text === undefined) {
        return { ...(payment && { payment }), ...(proposed && { proposed }), paymentIsManual };
    }
    const { value } = optional(readPayment)(text);
    return { ...(value && { payment: value }), paymentIsManual: true };
};

const deferralOf = ({ deferredInterest, deferredFrom, builtUpEstimated }) => ({
    deferredInterest,
    deferredFrom,
    ...(builtUpEstimated && { builtUpEstimated }),
});

const readRow = (typed, row, context, { minimum, startDate }) => {
    const { key, kind, was } = row;
    const own = typedIn(typed, key);
    const texts = {
        ...savedTexts(was, context),
        began: startDate,
        ...own,
        ...(minimum && { payment: '' }),
    };
    const aprPercent = optional(readApr)(texts.apr).value;
    const spending = optional(readExtra)(texts.spending).value;
    const date = likelyDay(texts.date) && (kind === 'change' ? texts.date : addDays(texts.date, 1));
    const keepsDeferral = Boolean(was) && defersInterest(was) && !('builtUp' in own);
    return {
        ...row,
        texts,
        edited: !was || Object.keys(own).some((field) => field !== 'payment'),
        restatesBuiltUp: texts.defers && !keepsDeferral,
        change: date && {
            kind,
            date,
            ...(aprPercent !== undefined && { aprPercent }),
            ...(minimum ? { paymentIsManual: false } : paymentOf(own.payment, was)),
            ...(spending !== undefined && { spending }),
            ...(texts.defers && keepsDeferral && deferralOf(was)),
        },
    };
};

/**
 * `toCome` are the saved changes still ahead, each with the interest `builtUp` by now and the
 * payment that will be `asked`. Where `saved` has a falling minimum, none of them sets a payment.
 */
export const readChangeRows = (typed, context, toCome, saved) =>
    [...toCome.map((was) => ({ key: keyOf(was), kind: was.kind, was })), ...(typed.added ?? [])]
        .filter(({ key }) => !typed.removed?.includes(key))
        .map((row) => readRow(typed, row, context, saved));

/**
 * Built-up interest covers the time before the bill of `month`. Left empty, it is an `estimate`,
 * from the day that the offer began.
 */
export const withBuiltUp = (row, debt, month) => {
    const { change, texts } = row;
    if (!change || !row.restatesBuiltUp) return row;
    const began = likelyDay(texts.began, debt.saved.startDate);
    const estimate = texts.builtUp.trim()
        ? undefined
        : estimatedBuiltUp(debt, change, { began, until: month });
    const deferral = deferralOf({
        deferredInterest: estimate ?? readExtra(texts.builtUp).value ?? 0,
        deferredFrom: monthKey(month),
        builtUpEstimated: estimate > 0,
    });
    return { ...row, estimate, change: { ...change, ...deferral } };
};

export const inDateOrder = (changes) =>
    changes.filter(Boolean).sort((a, b) => a.date.localeCompare(b.date));

export const rowTexts = (rows) =>
    Object.fromEntries(
        rows.flatMap(({ key, texts }) => FIELDS.map((field) => [nameOf(key, field), texts[field]])),
    );
