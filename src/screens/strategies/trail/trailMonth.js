import { monthTotals, paidIn, sumOf } from '../../../engine';

/** What a band gets in a month. The first month's amounts are those of the Ladder's list. */
export const sentTo = (trail, band, month) =>
    month === 1 ? trail.listed.get(band.debt.id).total : paidIn(band.trail, month);

export const MONTH_FIGURES = ['To pay', 'Still owed'];

/** Those two figures, as the chart and the table both show them. */
export const monthFigures = (trail, month, money) => [
    money.due(sumOf(trail.shown, (band) => sentTo(trail, band, month))),
    money(monthTotals(trail.trails, month).balance),
];
