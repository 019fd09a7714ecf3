import { monthOf } from '../engine';
import { formatDay, formatDayOfYear } from './dates';

/** Whether a day is so far from another that it could be taken for a different year's. */
export const needsYear = (day, from) => Math.abs(monthOf(day) - monthOf(from)) > 5;

/** "Jan 15", with its year where that is not plain as seen `from` a day. */
export const formatNearDay = (day, from) =>
    needsYear(day, from) ? formatDay(day) : formatDayOfYear(day);
