import { chargesBy, compareSides, isOutOfDate, projectDebt, sumOf } from '../../engine';
import { readMoves } from './moves';
import { readNewDebt } from './newDebt';
import { sidesOf } from './sides';

/**
 * What an offer is compared with: an EditorContext with no debt, and these besides.
 *
 * @typedef {object} OfferContext
 * @property {object} data All that is stored.
 * @property {Household} household
 * @property {string} [debtId] The debt that is picked at first.
 */

/** The interest in a payoff is a cost of moving, as it is one of staying. */
const interestMoved = ({ debt, whole, amount }) =>
    whole ? amount - debt.ledger.balance - chargesBy(debt, debt.today) : 0;

const outOfDateIn = (moves, { saved }, household) => {
    const picked = moves.map(({ debt }) => debt);
    return [...new Set([...picked, ...(saved.leftOut ? [] : household.debts)])].filter(isOutOfDate);
};

const weigh = (moves, offer, context) => {
    if (moves.length === 0) return { hitch: { cause: 'nothingPicked' } };
    const outOfDate = outOfDateIn(moves, offer, context.household);
    if (outOfDate.length > 0) return { hitch: { cause: 'outOfDate', debts: outOfDate } };
    if (offer.tooLarge) return { hitch: { cause: 'tooLarge' } };
    if (!offer.complete) return {};
    const alone = projectDebt(offer.debt);
    if (alone.outcome === 'never') return { alone, hitch: { cause: 'neverClears' } };
    const sides = sidesOf(moves, offer, context);
    if (sides.error) return { hitch: { cause: 'refused', error: sides.error } };
    const { fee, cashFee } = offer.saved.fromOffer;
    const columns = compareSides(sides, {
        fee,
        cashFee,
        interestMoved: sumOf(moves, interestMoved),
        movedIds: moves.map(({ debt }) => debt.id),
        newId: offer.saved.id,
    });
    return { alone, sides, columns };
};

/**
 * The reading of a typed offer. Once it is whole it has the `sides`, their `columns`, the new debt
 * `alone` on its own payments, and the `action` that records the `way` chosen. A `hitch` is what
 * stops it, where that is no one field's fault.
 */
export const readOfferDraft = (typed, context) => {
    const { open, moves } = readMoves(typed, context);
    const offer = readNewDebt(typed, moves, { ...context, openedOn: context.today });
    const weighed = weigh(moves, offer, context);
    const way = typed.way === 'payLess' && weighed.sides?.payLess ? 'payLess' : 'take';
    return {
        ...weighed,
        texts: {
            ...offer.texts,
            ...Object.fromEntries(moves.map(({ name, text }) => [name, text])),
            way,
        },
        typed,
        context,
        open,
        moves,
        offer,
        action: weighed.sides?.[way].action,
    };
};

/** Another formula starts from its own usual share, and a payment of null goes back to computed. */
export const editOfferDraft = (typed, name, value) => ({
    ...typed,
    ...(name === 'formula' && { share: undefined }),
    [name]: value ?? undefined,
});
