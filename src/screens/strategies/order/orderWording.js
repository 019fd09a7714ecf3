import { STRATEGY_LABELS } from '../../../constants/catalog';
import { againstCheapest } from '../../../engine';
import { shortName } from '../shortName';

export const strategyInSentence = (strategy) => STRATEGY_LABELS[strategy].toLowerCase();

/** The plan in use against the cheapest column, as a `text` and its `tone`. */
export const orderVerdict = (outlook, money) => {
    if (!outlook.active.date) return { tone: 'cost', text: 'Does not finish' };
    const saved = againstCheapest(outlook);
    if (!saved) return { tone: 'gain', text: 'Finishes, which no strategy does' };
    const best = strategyInSentence(outlook.cheapest[0]);
    if (saved.interest > 0)
        return { tone: 'gain', text: `Saves ${money(saved.interest)} against ${best}` };
    if (saved.interest < 0)
        return { tone: 'cost', text: `Costs ${money(-saved.interest)} more than ${best}` };
    return {
        tone: 'muted',
        text: outlook.hasOwnOrder ? `Costs the same as ${best}` : 'The cheapest of the three',
    };
};

/** How much a `cheaperOrder` saves, and why. */
export const cheaperWording = ({ saves, against, debt, ahead, change }, money) => {
    const move = `${shortName(debt)} ${ahead ? `ahead of ${shortName(ahead)}` : 'first'}`;
    const reason = change?.kind === 'offer' ? 'its offer ends' : 'its rate rises';
    const rival = against === 'own' ? 'your order' : against && strategyInSentence(against);
    return {
        saving: saves ? `Saves ${money(saves)}` : 'Clears every debt',
        why: [
            change ? `${move}, before ${reason}` : move,
            rival ? `. Compared with ${rival}.` : '.',
        ].join(''),
    };
};
