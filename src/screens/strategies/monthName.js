import { dayIn } from '../../engine';
import { formatMonth } from '../../utils/dates';

/** A month count as "Jan 2027". */
export const monthName = (month) => formatMonth(dayIn(month, 1));
