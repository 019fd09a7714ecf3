import { MAX_TERM } from './limits';

// A day is a 'YYYY-MM-DD' string, so days compare as text. A month is a count since year 0.

const GRACE_DAYS = 14;
const MS_PER_DAY = 86_400_000;

const pad = (number, width) => String(number).padStart(width, '0');

export const monthOf = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

export const dayOfMonth = (day) => Number(day.slice(8));

export const dayIn = (month, date) =>
    `${pad(Math.floor(month / 12), 4)}-${pad((month % 12) + 1, 2)}-${pad(date, 2)}`;

/** UTC has no clock changes, so every day is the same length. */
export const utcTime = (day) => Date.UTC(day.slice(0, 4), day.slice(5, 7) - 1, day.slice(8));

export const daysBetween = (from, to) => (utcTime(to) - utcTime(from)) / MS_PER_DAY;

export const laterOf = (a, b) => (a > b ? a : b);

export const isDay = (text) =>
    typeof text === 'string' &&
    /^[1-9]\d{3}-(0[1-9]|1[0-2])-\d\d$/.test(text) &&
    new Date(utcTime(text)).getUTCDate() === dayOfMonth(text);

const nextDueMonth = (day, dueDay) => monthOf(day) + (dayOfMonth(day) > dueDay ? 1 : 0);

export const lastDueBefore = (day, dueDay) => dayIn(nextDueMonth(day, dueDay) - 1, dueDay);

/** A due day within two weeks of the start, or of a full payment, is taken as already met. */
export const firstDueDate = ({ dueDay, startDate, payment }, entries, today) => {
    // Raising the payment later does not make a month that was paid in full due again.
    const isFull = ({ amount, contractual }) => amount >= payment || amount >= contractual;
    const settledOn = entries.reduce(
        (latest, entry) => (isFull(entry) ? laterOf(latest, entry.date) : latest),
        startDate,
    );
    let month = nextDueMonth(laterOf(today, settledOn), dueDay);
    if (daysBetween(settledOn, dayIn(month, dueDay)) <= GRACE_DAYS) month++;
    return dayIn(month, dueDay);
};

/** The date of a debt's nth projected payment, counted from 1. */
export const paymentDate = (firstDue, nth) =>
    dayIn(monthOf(firstDue) + nth - 1, dayOfMonth(firstDue));

/** How many projected payments fall in or before a month. */
export const paymentsBy = (firstDue, month) => month - monthOf(firstDue) + 1;

/** The term ends in a fixed month, however early or late each payment is logged. */
const termPaymentsLeft = ({ termMonths, termStartsOn }, firstDue) =>
    paymentsBy(firstDue, monthOf(termStartsOn) + termMonths - 1);

export const monthsLeft = (debt, firstDue) =>
    Math.min(MAX_TERM, Math.max(1, termPaymentsLeft(debt, firstDue)));

export const termHasEnded = (debt, firstDue) => termPaymentsLeft(debt, firstDue) < 1;
