import { isPayment } from '../../engine';
import { extraText, readExtra } from '../readers';
import { changedOn, corrected, sourceOf } from './termsInForce';

/** New charges, and the `history` with them. Those that logged payments have met stay as they were. */
export const readSpending = (typed, { debt, today }, history) => {
    const inForce = sourceOf(history, 'spending').spending;
    const text = typed.spending ?? extraText(inForce);
    const { value } = readExtra(text);
    const spending = value ?? inForce;
    const dated = spending !== inForce && Boolean(debt?.entries.some(isPayment));
    return {
        texts: { spending: text },
        readable: value !== undefined,
        history: dated
            ? changedOn(history, today, { spending })
            : corrected(history, 'spending', { spending }),
    };
};
