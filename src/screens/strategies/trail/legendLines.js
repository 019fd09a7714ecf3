import { payoffPhrase } from '../../../utils/wording';

const PART_NAMES = { own: 'payment', extra: 'extra', oneOff: 'one-off', rollover: 'rollover' };

const nothingSent = ({ paid, overdue }) => {
    if (overdue > 0) return 'Overdue';
    return paid > 0 ? 'Already paid' : 'No bill';
};

/** "Gets $175.00: $50.00 payment + $100.00 extra + $25.00 rollover" */
const receiptWords = (receipt, money) => {
    if (receipt.total === 0) return nothingSent(receipt);
    const whole = `Gets ${money.due(receipt.total)}`;
    if (receipt.own === receipt.total) return whole;
    const parts = Object.keys(PART_NAMES).filter((part) => receipt[part] > 0);
    if (parts.length === 1) return `${whole} ${PART_NAMES[parts[0]]}`;
    const amounts = money.dueParts(parts.map((part) => receipt[part]));
    return `${whole}: ${parts.map((part, i) => `${amounts[i]} ${PART_NAMES[part]}`).join(' + ')}`;
};

/** What the legend says of each debt in a month, in the plan's order. */
export const legendLines = (trail, month, money) => {
    const receipts = trail.receiptsIn(month);
    const balanceOf = (band) => band.trail.balances[month] ?? 0;
    // The balances on the chart are rounded together, so that they add up to what is still owed.
    const rounded = money.parts(trail.shown.map(balanceOf));
    const owedBy = (band) => rounded[trail.shown.indexOf(band)] ?? money(balanceOf(band));
    return [...trail.bands]
        .sort((a, b) => a.number - b.number)
        .map((band) => {
            const { debt, number, color, payoff, clearedIn, frees } = band;
            const receipt = receipts.get(debt.id);
            return {
                id: debt.id,
                name: debt.saved.name,
                number,
                color,
                owes: balanceOf(band) === 0 ? 'Paid off' : owedBy(band),
                gets: month <= (clearedIn ?? month) && receiptWords(receipt, money),
                boosted: receipt.total > receipt.own,
                retirement:
                    payoffPhrase(payoff) + (frees > 0 ? ` · frees ${money.due(frees)}` : ''),
            };
        });
};
