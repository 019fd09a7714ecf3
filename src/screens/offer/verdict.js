import { savingVerdict } from '../../utils/savingWording';
import { payoffLabel, shownSavings } from '../../utils/wording';

const asInterest = (column) => ({ ...column, totalInterest: column.cost });

/** What one column saves against another, fees included; null unless both finish. */
export const savedBy = (column, baseline, money) =>
    shownSavings(asInterest(column), asInterest(baseline), money);

const staying = ({ outcome }) => (outcome === 'slow' ? 'takes over 50 years' : 'never does');

/** Taking an offer against staying, as a `text` and its `tone`. */
export const verdictOf = ({ stay, take }, money) => {
    const saved = savedBy(take, stay, money);
    if (saved) return savingVerdict(saved, money);
    if (take.date) {
        return { text: `Ends in ${payoffLabel(take)}, and staying ${staying(stay)}`, tone: 'gain' };
    }
    const text = stay.date
        ? `Does not end within 50 years, and staying ends in ${payoffLabel(stay)}`
        : 'Neither taking it nor staying clears your debts within 50 years';
    return { text, tone: 'cost' };
};
