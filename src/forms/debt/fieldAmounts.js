import { roundUpToUnit } from '../../engine';
import { amountText, extraText } from '../readers';

/** A payment that the app works out, in the smallest amount that the currency can pay. */
export const payable = (cents, { wholeUnits }) => (wholeUnits ? roundUpToUnit(cents) : cents);

/** The text that an amount's field is filled in with; empty for none. */
export const filledText = (cents, { wholeUnits }) => {
    if (!cents) return '';
    return wholeUnits ? extraText(cents) : amountText(cents);
};
