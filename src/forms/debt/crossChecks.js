import { DEBT_TYPES } from '../../constants/catalog';
import { isActive, rateForPayment, termForPayment, UNIT } from '../../engine';
import { draftOn } from './draftOn';

// Any three of balance, rate, term and payment give the fourth. These say where a typed payment
// does not fit the rest.

// Rates within this many points, or this share of each other, differ only by rounding.
const CLEAR_POINTS = 0.25;
const CLEAR_SHARE = 0.02;

/** Whether the debt is a loan with a typed payment that is not the computed one. */
const isInDoubt = ({ complete, texts, debt, payment, escrow }) =>
    complete &&
    isActive(debt) &&
    payment.isTyped &&
    payment.computed !== null &&
    payment.computed !== escrow.repays &&
    !escrow.isInDoubt &&
    !DEBT_TYPES.get(texts.type).isCard &&
    !debt.ledger.hasFlatFee;

/** A flat fee is the very interest that a rate must explain, so it is not owed beforehand. */
const withoutFlatFee = (debt) =>
    debt.ledger.hasFlatFee
        ? draftOn({ ...debt.saved, paymentIsManual: false }, debt.entries, debt)
        : debt;

/** The rate, as quoted, that the reading's balance, payment and term imply; else null. */
export const impliedRateOf = ({ debt, escrow, schedule }) =>
    rateForPayment(withoutFlatFee(debt), schedule.nextMonth, escrow.repays);

/** The implied rate, where it is clearly not the one on the screen; else null. */
export const otherRateOf = (reading) => {
    const { schedule, rate, rows, payment, escrow } = reading;
    if (!isInDoubt(reading) || schedule.isTypical || rate.isWorkedOut) return null;
    const isRounded = Math.abs(escrow.repays - payment.computed) < UNIT;
    if (isRounded || rows.some(({ kind }) => kind === 'interestOnly')) return null;
    const implied = impliedRateOf(reading);
    const clear = Math.max(CLEAR_POINTS, rate.aprPercent * CLEAR_SHARE);
    return implied !== null && Math.abs(implied - rate.aprPercent) > clear ? implied : null;
};

/** The months that a typed payment takes, where the term is only a typical one and differs. */
export const otherTermOf = (reading) => {
    const { schedule, debt, rate, rows } = reading;
    if (!isInDoubt(reading) || !schedule.isTypical || debt.saved.balloon > 0) return null;
    if (rows.some(({ kind }) => kind === 'interestOnly')) return null;
    const months = termForPayment(debt, schedule.nextMonth, rate.aprPercent);
    return months === debt.saved.termMonths ? null : months;
};

/** Whether a balloon or a proposed payment rests on a typical term that the payment does not fit. */
export const restsOnGuessedTerm = (reading) =>
    reading.schedule.isTypical &&
    isInDoubt(reading) &&
    (reading.debt.saved.balloon > 0 ||
        (reading.rows.some(({ change }) => change?.proposed) && otherTermOf(reading) !== null));
