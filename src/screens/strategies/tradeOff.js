import { STRATEGY_LABELS } from '../../constants/catalog';
import { firstPayoffMonth, savings } from '../../engine';
import { duration, payoffLabel } from '../../utils/wording';

const fallsShort = ({ outcome }) =>
    outcome === 'slow' ? 'takes over 50 years' : 'never gets you out of debt';

const againstMinimum = (name, result, minimum, { extra, freed }, money) => {
    if (!result.date) return `${name} ${fallsShort(result)} on what you pay now.`;
    if (!minimum.date) {
        return `Minimum-only ${fallsShort(minimum)}. ${name} finishes in ${payoffLabel(result)}.`;
    }
    const { months, interest } = savings(result, minimum);
    const saves = `saves ${money(interest)} in interest`;
    if (months > 0) {
        const sooner = `${name} finishes ${duration(months)} sooner than minimum-only`;
        return interest > 0 ? `${sooner} and ${saves}.` : `${sooner}.`;
    }
    if (interest > 0) return `${name} ${saves} over minimum-only, and finishes in the same month.`;
    const same = `${name} takes as long and costs as much as minimum-only.`;
    return extra + freed === 0 ? `${same} Add a monthly extra to do better.` : same;
};

const snowballAgainstAvalanche = ({ avalanche, snowball }, money) => {
    if (!avalanche.date && !snowball.date) return null;
    if (!snowball.date) return `Snowball ${fallsShort(snowball)}, but avalanche finishes.`;
    if (!avalanche.date) return `Avalanche ${fallsShort(avalanche)}, but snowball finishes.`;

    const cost = snowball.totalInterest - avalanche.totalInterest;
    const lead = firstPayoffMonth(avalanche) - firstPayoffMonth(snowball);
    const costs =
        cost === 0
            ? 'costs the same as avalanche'
            : `costs ${money(Math.abs(cost))} ${cost > 0 ? 'more' : 'less'} than avalanche`;
    const clears =
        lead === 0
            ? 'in the same month'
            : `${duration(Math.abs(lead))} ${lead > 0 ? 'sooner' : 'later'}`;
    return `Snowball ${costs}${cost * lead > 0 ? ', but' : ' and'} clears a first debt ${clears}.`;
};

/** The comparison in words. Under minimum-only, it speaks for the better of the other two. */
export const tradeOff = ({ columns, active, cheapest }, plan, money) => {
    const onMinimum = plan.strategy === 'minimum';
    const strategy = onMinimum
        ? (cheapest.find((each) => each !== 'minimum') ?? 'avalanche')
        : plan.strategy;
    const name = plan.targetId ? 'Your plan' : STRATEGY_LABELS[strategy];
    return [
        againstMinimum(name, onMinimum ? columns[strategy] : active, columns.minimum, plan, money),
        active.trails.length === 1
            ? 'With one debt, avalanche and snowball are the same plan.'
            : snowballAgainstAvalanche(columns, money),
    ]
        .filter(Boolean)
        .join(' ');
};
