// A day is a 'YYYY-MM-DD' string, so days compare as text. A month is a count since year 0, and is
// stored as 'YYYY-MM'.

const MS_PER_DAY = 86_400_000;

const pad = (number, width) => String(number).padStart(width, '0');

/** The month of a day, or of a stored month. */
export const monthOf = (day) => day.slice(0, 4) * 12 + (day.slice(5, 7) - 1);

// A replay names the same few hundred months again and again.
const monthKeys = {};

export const monthKey = (month) =>
    (monthKeys[month] ??= `${pad(Math.floor(month / 12), 4)}-${pad((month % 12) + 1, 2)}`);

export const dayOfMonth = (day) => +day.slice(8);

export const dayIn = (month, date) => monthKey(month) + (date < 10 ? '-0' : '-') + date;

const monthStarts = {};

/** UTC has no clock changes, so every day is the same length. */
export const utcTime = (day) => {
    const month = monthOf(day);
    monthStarts[month] ??= Date.UTC(Math.floor(month / 12), month % 12);
    return monthStarts[month] + (dayOfMonth(day) - 1) * MS_PER_DAY;
};

export const daysBetween = (from, to) => (utcTime(to) - utcTime(from)) / MS_PER_DAY;

export const addDays = (day, days) => {
    const date = new Date(utcTime(day) + days * MS_PER_DAY);
    return dayIn(date.getUTCFullYear() * 12 + date.getUTCMonth(), date.getUTCDate());
};

export const lastDayOf = (month) => addDays(dayIn(month + 1, 1), -1);

export const laterOf = (a, b) => (a > b ? a : b);

export const earlierOf = (a, b) => (a < b ? a : b);

export const isDay = (text) =>
    typeof text === 'string' &&
    /^[1-9]\d{3}-(0[1-9]|1[0-2])-\d\d$/.test(text) &&
    new Date(utcTime(text)).getUTCDate() === dayOfMonth(text);

/** The month of the first due day after a day. */
export const monthDueAfter = (day, dueDay) => monthOf(day) + (dayOfMonth(day) >= dueDay ? 1 : 0);

/** The month of the first due day on or after a day. */
export const monthDueFrom = (day, dueDay) => monthOf(day) + (dayOfMonth(day) > dueDay ? 1 : 0);

/** The last due day on or before a day. */
export const lastDueDate = (day, dueDay) => dayIn(monthDueAfter(day, dueDay) - 1, dueDay);
