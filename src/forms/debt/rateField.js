import { isPayment } from '../../engine';
import { rateText, readApr } from '../readers';
import { likelyDay } from '../rules';
import { changedOn, corrected, sourceOf } from './termsInForce';

/** A typed APR of null asks for the rate that the balance, payment and term imply. */
export const worksOutRate = (typed) => typed.apr === null;

/**
 * The APR field, and the `history` with its rate. A new rate leaves logged payments as they were,
 * unless the user says it was always so. `usual` stands in for the rate in force, if given.
 */
export const readRate = (typed, { debt, today }, history, usual) => {
    const inForce = sourceOf(history, 'aprPercent');
    const apr = typed.apr ?? rateText(usual ?? inForce.aprPercent);
    const { value } = readApr(apr);
    const aprPercent = value ?? inForce.aprPercent;
    const asksWhen = aprPercent !== inForce.aprPercent && Boolean(debt?.entries.some(isPayment));
    const texts = { apr, rateWas: typed.rateWas ?? 'changed', rateDate: typed.rateDate ?? today };
    const dated = asksWhen && texts.rateWas === 'changed';
    return {
        texts,
        readable: value !== undefined,
        isTypical: !debt && typed.apr === undefined,
        aprPercent,
        asksWhen,
        dated,
        inForceSince: inForce.date,
        history: dated
            ? changedOn(history, likelyDay(texts.rateDate, today), { aprPercent })
            : corrected(history, 'aprPercent', { aprPercent }),
    };
};
