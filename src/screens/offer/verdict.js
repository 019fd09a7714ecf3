import { formatDay } from '../../utils/dates';
import { savingVerdict } from '../../utils/savingWording';
import { payoffLabel, shownSavings } from '../../utils/wording';

const asInterest = (column) => ({ ...column, totalInterest: column.cost });

/** What one column saves against another, fees included; null unless both finish. */
export const savedBy = (column, baseline, money) =>
    shownSavings(asInterest(column), asInterest(baseline), money);

const staying = ({ outcome }) => (outcome === 'slow' ? 'takes over 50 years' : 'never does');

const outcomeOf = ({ stay, take }, money, against) => {
    if (take.byDaysAlone)
        return { text: `About the same as ${against ?? 'staying'}`, tone: 'muted' };
    const saved = savedBy(take, stay, money);
    if (saved) return savingVerdict(saved, money, against);
    if (take.date) {
        return { text: `Ends in ${payoffLabel(take)}, and staying ${staying(stay)}`, tone: 'gain' };
    }
    const text = stay.date
        ? `Does not end within 50 years, and staying ends in ${payoffLabel(stay)}`
        : 'Neither taking it nor staying clears your debts within 50 years';
    return { text, tone: 'cost' };
};

const balloonsFirst = ({ balloons }, money) => {
    const each = balloons.map(
        ({ amount, date }) => `${money.due(amount)} for a balloon on ${formatDay(date)}`,
    );
    return each.length > 0 && `Staying needs ${each.join(', and ')}.`;
};

/**
 * Taking an offer against staying, as a `text` and its `tone`, with anything to be said `first`.
 * `against` names staying where the screen has not.
 */
export const verdictOf = (columns, money, against) => ({
    first: balloonsFirst(columns.take, money),
    ...outcomeOf(columns, money, against),
});
