import { dayIn, dayOfMonth, monthOf, utcTime } from '../engine';
import { LANGUAGE } from './locale';

/** The calendar day of a moment, on the device's clock. */
export const localDay = (date) => dayIn(date.getFullYear() * 12 + date.getMonth(), date.getDate());

/** Noon exists on every day; a clock change can skip midnight. */
export const localNoon = (day) =>
    new Date(Math.floor(monthOf(day) / 12), monthOf(day) % 12, dayOfMonth(day), 12);

const dayFormat = (parts) => {
    const options = { ...parts, timeZone: 'UTC', calendar: 'gregory' };
    const intl = new Intl.DateTimeFormat(LANGUAGE, options);
    // The same few hundred dates are shown again on every keystroke.
    const known = {};
    return (day) => (known[day] ??= intl.format(utcTime(day)));
};

export const formatDay = dayFormat({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatMonth = dayFormat({ year: 'numeric', month: 'short' });
export const formatMonthName = dayFormat({ month: 'short' });
