import { monthDueFrom, monthKey } from '../../engine';
import {
    extraText,
    optional,
    rateText,
    readBalance,
    readExtra,
    readFloor,
    readShare,
} from '../readers';

// The terms that stand apart from every other field.

/** The usual formulas for a falling minimum, by the value of their choice. */
const FORMULAS = {
    plusInterest: { percent: 1, plusInterest: true, floor: 2500 },
    share: { percent: 2, plusInterest: false, floor: 2500 },
};

const formulaOf = (minimum) => {
    if (!minimum) return 'fixed';
    return minimum.plusInterest ? 'plusInterest' : 'share';
};

/** `was` is the saved debt, or the plain terms of its type. */
export const readTermFields = (typed, was, { today, dueDay }) => {
    const formula = typed.formula ?? formulaOf(was.minimum);
    const usual = formula === formulaOf(was.minimum) ? was.minimum : FORMULAS[formula];
    const texts = {
        rateBasis: typed.rateBasis ?? was.rateBasis,
        byMonth: typed.byMonth ?? was.byMonth,
        rollsOver: typed.rollsOver ?? was.rollsOver,
        balloon: typed.balloon ?? extraText(was.balloon),
        creditLimit: typed.creditLimit ?? extraText(was.creditLimit ?? 0),
        autopay: typed.autopay ?? was.autopayFrom !== null,
        leftOut: typed.leftOut ?? was.leftOut,
        formula,
        share: usual && (typed.share ?? rateText(usual.percent)),
        floor: usual && (typed.floor ?? extraText(usual.floor)),
    };
    const percent = usual && readShare(texts.share).value;
    const floor = usual && readFloor(texts.floor).value;
    // A falling minimum has no term for a balloon to end.
    const balloon = usual ? 0 : readExtra(texts.balloon).value;
    return {
        texts,
        readable: balloon !== undefined && (!usual || Boolean(percent && floor)),
        terms: {
            rateBasis: texts.rateBasis,
            byMonth: texts.byMonth,
            minimum: usual
                ? { ...usual, percent: percent ?? usual.percent, floor: floor ?? usual.floor }
                : null,
            balloon: balloon ?? 0,
            creditLimit: optional(readBalance)(texts.creditLimit).value ?? null,
            rollsOver: texts.rollsOver,
            leftOut: texts.leftOut,
            autopayFrom: texts.autopay
                ? (was.autopayFrom ?? monthKey(monthDueFrom(today, dueDay)))
                : null,
        },
    };
};
