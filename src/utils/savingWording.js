import { duration } from './wording';

/**
 * What one result saves against another, from the engine's `savings`, as a `text` and its `tone`:
 * "Saves $1,177.60 and ends 1 month sooner than minimum-only". `against` may be left out where the
 * screen has said it, and `ofInterest` is for where it has not said what the amount is.
 */
export const savingVerdict = ({ interest, months }, money, against, { ofInterest } = {}) => {
    const amount = money(Math.abs(interest));
    const of = ofInterest ? ' in interest' : '';
    const cost = interest > 0 ? `saves ${amount}${of}` : `costs ${amount} more${of}`;
    const time = `ends ${duration(Math.abs(months))} ${months > 0 ? 'sooner' : 'later'}`;
    const parts = [interest !== 0 && cost, months !== 0 && time].filter(Boolean);
    const joined = parts.join(interest * months < 0 ? ', but ' : ' and ') || 'costs the same';
    const link = months !== 0 || interest < 0 ? 'than' : interest > 0 ? 'against' : 'as';
    const text = against ? `${joined} ${link} ${against}` : joined;
    const gain = interest || months;
    return {
        text: text[0].toUpperCase() + text.slice(1),
        tone: gain === 0 ? 'muted' : gain > 0 ? 'gain' : 'cost',
    };
};
