import { MAX_APR, MAX_BALANCE, MAX_DUE_DAY, MAX_EXTRA, MAX_PAYMENT, MAX_TERM } from '../engine';
import { DECIMAL_MARK, GROUPING_MARK } from '../utils/locale';
import { formatCount } from '../utils/money';
import { CURRENCY_SIGN, parseNumber, PERCENT_SIGN } from '../utils/parseNumber';

// Each reader turns a field's text into `{ value }` or `{ error }`.

const MAX_NAME = 40;
const MAX_NOTE = 200;
const LONGEST_MONTH = 31;
const RATE_SCALE = 10_000;
const WHOLE_NUMBER = 'Use a whole number';

const reader =
    ({ options, missing, tooPrecise, check }) =>
    (text = '') => {
        const { scaled, refused } = parseNumber(text, options);
        if (!refused) return check(scaled);
        const error = {
            empty: missing,
            negative: 'This can’t be negative',
            notNumber: 'This is not a number',
            unclear: 'This has unclear grouping. Leave out the thousands mark',
            tooPrecise,
        }[refused];
        return { error };
    };

const amountReader = ({ missing, most, allowZero }) =>
    reader({
        options: { decimals: 2, sign: CURRENCY_SIGN, groupingMark: GROUPING_MARK },
        missing,
        tooPrecise: 'This has more than two decimals',
        check: (cents) => {
            if (cents === 0 && !allowZero) return { error: 'This must be above 0' };
            if (cents > most) return { error: `This can’t be above ${formatCount(most / 100)}` };
            return { value: cents };
        },
    });

const countReader = (missing, most, errorFor) =>
    reader({
        options: { decimals: 1 },
        missing,
        tooPrecise: WHOLE_NUMBER,
        check: (tenths) => {
            if (tenths % 10 !== 0) return { error: WHOLE_NUMBER };
            const value = tenths / 10;
            if (value >= 1 && value <= most) return { value };
            return { error: errorFor?.(value) ?? `Use 1 to ${most}` };
        },
    });

export const readBalance = amountReader({ missing: 'Enter the balance', most: MAX_BALANCE });
export const readNewBalance = amountReader({
    missing: 'Enter the balance, or 0',
    most: MAX_BALANCE,
    allowZero: true,
});
export const readFloor = amountReader({ missing: 'Enter the least payment', most: MAX_PAYMENT });
export const readPayment = amountReader({ missing: 'Enter the payment', most: MAX_PAYMENT });
// A logged payment has no limit of its own: the payoff amount bounds it.
export const readAmount = amountReader({ missing: 'Enter the amount', most: 1e15 });
export const readTerm = countReader('Enter the months left', MAX_TERM);
export const readDueDay = countReader('Enter the due day', MAX_DUE_DAY, (day) =>
    day > MAX_DUE_DAY && day <= LONGEST_MONTH
        ? `Use 1 to ${MAX_DUE_DAY}. For a later day, use ${MAX_DUE_DAY}`
        : null,
);

export const readOneOff = amountReader({ missing: 'Enter the amount', most: MAX_EXTRA });

const readTypedExtra = amountReader({ most: MAX_EXTRA, allowZero: true });
export const readExtra = (text) => readTypedExtra(text.trim() || '0');

export const readApr = reader({
    options: { decimals: 4, sign: PERCENT_SIGN },
    missing: 'Enter the rate, or 0',
    tooPrecise: 'This has more than four decimals',
    check: (scaled) =>
        scaled > MAX_APR * RATE_SCALE
            ? { error: `This can’t be above ${MAX_APR}` }
            : { value: scaled / RATE_SCALE },
});

export const readShare = (text) => {
    const read = readApr(text);
    if (read.value > 0 && read.value <= 100) return read;
    return { error: read.error && text.trim() ? read.error : 'Use a percent above 0, up to 100' };
};

/** A reader for a field that may be left empty, which gives no value and no error. */
export const optional = (read) => (text) => (text.trim() ? read(text) : {});

const textUpTo = (most, text) =>
    Array.from(text).length > most ? { error: `Use at most ${most} characters` } : { value: text };

// Spaces, controls, joiners, direction marks, variation selectors, tags and the blank "letters".
const NOTHING_VISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export const readName = (text = '') =>
    NOTHING_VISIBLE.test(text) ? { error: 'Enter a name' } : textUpTo(MAX_NAME, text.trim());

export const readNote = (text = '') => textUpTo(MAX_NOTE, text.trim());

// The text that a field starts with. The readers above give the same value back.

export const amountText = (cents) => (cents / 100).toFixed(2).replace('.', DECIMAL_MARK);

export const extraText = (cents) => (cents === 0 ? '' : amountText(cents).replace(/[.,]00$/, ''));

export const rateText = (aprPercent) => String(aprPercent).replace('.', DECIMAL_MARK);
