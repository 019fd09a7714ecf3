import { dayIn, dayOfMonth, isDay, MAX_DUE_DAY, monthOf } from '../../engine';
import { amountText, readApr, readDueDay } from '../readers';

// What one edit does to the typed text, where it touches more than its own field.
const EDITS = {
    nextPayment: (typed, day) =>
        isDay(day) && dayOfMonth(day) <= MAX_DUE_DAY
            ? { nextPayment: day, dueDay: String(dayOfMonth(day)) }
            : { nextPayment: day },

    dueDay: ({ nextPayment }, dueDay) => {
        const { value } = readDueDay(dueDay);
        return value && isDay(nextPayment)
            ? { dueDay, nextPayment: dayIn(monthOf(nextPayment), value) }
            : { dueDay };
    },

    /** `apr` is the rate on the screen. An offer moves it to the time after the offer. */
    addChange: ({ added = [] }, { kind, apr }) => {
        const key = `new${added.length + 1}`;
        const becomesFree = kind === 'offer' && readApr(apr).value > 0;
        return {
            added: [...added, { key, kind, aprBefore: becomesFree ? apr : undefined }],
            ...(becomesFree && { apr: '0', [`${key}Apr`]: apr }),
        };
    },

    removeChange: ({ added = [], removed = [], apr }, key) => {
        const aprBefore = added.find((row) => row.key === key)?.aprBefore;
        return { removed: [...removed, key], ...(aprBefore && apr === '0' && { apr: aprBefore }) };
    },

    /** Takes escrow out of a typed `payment`, leaving the `computed` instalment. */
    splitEscrow: (typed, { payment, computed }) => ({
        payment: amountText(computed),
        escrow: amountText(payment - computed),
    }),
};

export const editDebtDraft = (typed, name, value) => ({
    ...typed,
    ...(EDITS[name]?.(typed, value) ?? { [name]: value }),
});
