// A lender's payoff differs from ours by some days of interest or a fee, not by a slipped digit.
const isNear = (amount, payoff) => Math.abs(amount - payoff) * 20 <= payoff;

/** Whose payoff the payment is, if anyone's, and whether it `mayBe` the lender's. */
export const readPayoff = (typed, { debt, entry, date, amount, payoff, includedIn }) => {
    const unchanged = entry && amount === entry.amount && !('interest' in typed);
    const closed = debt.ledger.rows.some((row) => row.entry === entry && row.balanceAfter === 0);
    const wasLenders = entry?.payoff === 'lenders';
    const isExact = amount === payoff;
    const mayBe =
        (wasLenders && unchanged) ||
        Boolean(amount && payoff && !isExact && !includedIn && isNear(amount, payoff));
    const stillCloses = wasLenders || (closed && unchanged && date !== entry.date);
    if (mayBe && (typed.isPayoff ?? stillCloses)) return { mayBe, whose: 'lenders' };
    const isUntouched = unchanged && date === entry.date;
    const isOurs =
        (isExact && !includedIn && !isUntouched) || (unchanged && entry.payoff === 'ours');
    return { mayBe, whose: isOurs ? 'ours' : undefined };
};
