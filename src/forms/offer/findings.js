import {
    aprOnReceived,
    changesToCome,
    nominalAprOn,
    offersAtRiskOn,
    paymentsFreed,
    sumOf,
} from '../../engine';

// What a compared offer shows beyond its columns. Each takes the whole reading.

const rateOf = ({ saved, today }) => nominalAprOn(saved, today);

/** The implied rate on what moves, less any cash fee. Only a loan's level payments have one. */
export const aprWithFees = ({ texts, offer: { saved, debt } }) => {
    const { moved, cashFee } = saved.fromOffer;
    if (texts.kind !== 'loan' || cashFee >= moved) return null;
    return aprOnReceived(debt, moved - cashFee);
};

/** What a column leaves on the new card when its offer ends, as the engine's `offersAtRisk` gives it. */
export const leftAtOfferEnd = ({ sides, columns, offer }, way) => {
    const { household } = sides[way];
    const debt = household.debts.find(({ id }) => id === offer.saved.id);
    return offersAtRiskOn(debt, household, columns[way])[0];
};

/**
 * Why an offer is cheaper although its rate is above that of what moves; else null. Either its
 * payment has `freed` money for a dearer `debt`, or a `debt` that moves has new terms to come.
 */
export const whyHigherRateWins = ({ moves, offer, sides, columns: { stay, take } }) => {
    const rate = rateOf(offer.debt);
    const isHigher = sumOf(moves, ({ debt, amount }) => (rate - rateOf(debt)) * amount) > 0;
    if (!isHigher || stay.cost === null || take.cost === null || take.cost >= stay.cost)
        return null;
    const rising = moves.find(({ debt }) =>
        changesToCome(debt).some(({ aprPercent }) => aprPercent !== undefined),
    );
    if (rising) return { cause: 'newTerms', debt: rising.debt };
    const { household } = sides.take;
    const { freed } = paymentsFreed(sides.stay.household, household, offer.saved.id);
    const [dearest] = [...household.debts].sort((a, b) => rateOf(b) - rateOf(a));
    return freed > 0 && rateOf(dearest) > rate
        ? { cause: 'frees', debt: dearest, freed }
        : { cause: 'order' };
};
