import { lruMemoize } from '@reduxjs/toolkit';
import { getCalendars } from 'expo-localization';
import { dayIn, dayOfMonth, daysBetween, monthOf, utcTime } from '../engine';
import { DATE_LANGUAGE } from './locale';

const MS_PER_DAY = 86_400_000;

const numericDateIn = lruMemoize((timeZone) => {
    const parts = { year: 'numeric', month: 'numeric', day: 'numeric' };
    const format = (options) => new Intl.DateTimeFormat('en-US-u-ca-gregory', options);
    try {
        return format({ ...parts, timeZone });
    } catch {
        // A system can name a zone that Intl does not know, such as Etc/Unknown.
        return format(parts);
    }
});

/** The calendar day of a moment. The zone is the system's: Hermes keeps the old one after travel. */
export const localDay = (date) => {
    const text = numericDateIn(getCalendars()[0].timeZone).format(date);
    const [month, day, year] = text.match(/\d+/g).map(Number);
    return dayIn(year * 12 + month - 1, day);
};

/** A moment in a day: noon, as a clock change can skip midnight, but for a stale zone's error. */
export const localNoon = (day) => {
    const noon = new Date(Math.floor(monthOf(day) / 12), monthOf(day) % 12, dayOfMonth(day), 12);
    return new Date(noon.getTime() + daysBetween(localDay(noon), day) * MS_PER_DAY);
};

const dayFormat = (parts) => {
    const intl = new Intl.DateTimeFormat(DATE_LANGUAGE, { ...parts, timeZone: 'UTC' });
    // The same few hundred dates are shown again on every keystroke.
    const known = {};
    return (day) => (known[day] ??= intl.format(utcTime(day)));
};

export const formatDay = dayFormat({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatDayOfYear = dayFormat({ month: 'short', day: 'numeric' });
export const formatMonth = dayFormat({ year: 'numeric', month: 'short' });
export const formatMonthName = dayFormat({ month: 'short' });

/** A month count as "Jan 2027". */
export const monthName = (month) => formatMonth(dayIn(month, 1));
