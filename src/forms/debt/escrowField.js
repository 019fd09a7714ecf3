import { instalment, nominalApr } from '../../engine';
import { readExtra } from '../readers';
import { filledText } from './fieldAmounts';
import { worksOutRate } from './rateField';

const ESCROW_LIKELY_ABOVE = 1.1;
// A payment this close to the computed one has no room for escrow.
const SAME_WITHIN = 0.01;

const isSame = (amount, computed) => Math.abs(amount - computed) <= computed * SAME_WITHIN;

/** What the original balance pays over the term, as a mortgage that is years old still does. */
const firstInstalment = ({ originalBalance, aprPercent, rateBasis, termMonths }) =>
    instalment({
        balance: originalBalance,
        aprPercent: nominalApr(aprPercent, rateBasis),
        termMonths,
    });

/** Whether a payment that the user typed, now or before, may be the whole bill. */
const mayBeWholeBill = ({ amount, computed, isTyped }, { was, given, knowsTerms, fitsRate }) => {
    // A rate that is worked out fits any payment, so the two agreeing shows nothing.
    if (fitsRate && isTyped) return given ? amount > given : was.type === 'mortgage';
    if (isSame(amount, firstInstalment(was))) return false;
    if (!given) {
        const isFarAbove = amount > (computed ?? Infinity) * ESCROW_LIKELY_ABOVE;
        return was.type === 'mortgage' && isTyped && isFarAbove;
    }
    if ((!isTyped && was.escrow > 0) || amount <= given) return false;
    if (!computed) return true;
    const gap = Math.abs(amount - computed);
    const gapWithout = Math.abs(amount - given - computed);
    return !isSame(amount, computed) && (!knowsTerms || gapWithout < gap);
};

/**
 * The escrow, and whether to ask if the `payment` field includes it. If it does, the escrow is the
 * typed one, or else what the payment leaves over the debt's own, which takes a rate and term that
 * are no guess (`knowsTerms`). That is then `deducted`, and the rest `repays` the debt.
 */
export const readEscrow = (typed, context, { was, payment, knowsTerms }) => {
    const givenText = typed.escrow ?? filledText(was.escrow, context);
    const given = readExtra(givenText).value;
    const asks =
        payment.isManual &&
        payment.amount !== undefined &&
        (typed.includesEscrow !== undefined ||
            mayBeWholeBill(payment, { was, given, knowsTerms, fitsRate: worksOutRate(typed) }));
    const included = asks && typed.includesEscrow === true;

    const ownPart = (was.escrow > 0 && payment.inForce) || (knowsTerms && payment.computed);
    const isWorkedOut =
        included && !typed.escrow?.trim() && ownPart > 0 && payment.amount > ownPart;
    const amount = isWorkedOut ? payment.amount - ownPart : given;
    const fits = !included || (amount > 0 && amount < payment.amount);
    const deducted = included && fits ? amount : 0;
    return {
        texts: {
            escrow: isWorkedOut ? (typed.escrow ?? filledText(amount, context)) : givenText,
            includesEscrow: typed.includesEscrow,
        },
        readable: amount !== undefined && fits,
        asks,
        isInDoubt: asks && typed.includesEscrow === undefined,
        isWorkedOut,
        amount: amount ?? was.escrow,
        deducted,
        repays: payment.amount - deducted,
    };
};
