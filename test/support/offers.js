import { selectSurroundings } from '../../src/forms/debt/context';
import { editOfferDraft, readOfferDraft } from '../../src/forms/offer/draft';
import { pickName } from '../../src/forms/offer/moves';
import { offerPutBack } from '../../src/forms/offer/putBack';
import { offerSchema } from '../../src/forms/offer/schema';
import { errorsOf } from '../../src/forms/rules';
import { selectDebts, selectHousehold } from '../../src/store/selectors';

/** The household of the reference offers. */
export const TWO_CARDS_AND_A_VAN = {
    debts: [
        {
            id: 'Visa',
            type: 'creditCard',
            balance: 720000,
            aprPercent: 24.99,
            payment: 22194,
            paymentIsManual: false,
            minimum: { percent: 1, plusInterest: true, floor: 3500 },
        },
        { id: 'Store', type: 'storeCard', balance: 210000, aprPercent: 29.99, payment: 8400 },
        {
            id: 'Van',
            type: 'auto',
            balance: 1840000,
            aprPercent: 7.5,
            termMonths: 44,
            payment: 47961,
        },
    ],
    plan: { extraMonthly: 30000 },
};

/** A `borrower` types an offer for some debts. Its new debt's id is `id`. */
export const offerOf = (user, ids, fields, id = 'New') => {
    const picks = ids.map((each) => [pickName({ id: each }), true]);
    const typed = [...picks, ...Object.entries(fields)].reduce(
        (sofar, [name, value]) => editOfferDraft(sofar, name, value),
        {},
    );
    const household = user.select(selectHousehold);
    const fresh = { debtId: id, entryId: `${id}-entry`, createdAt: `${household.today}T12:00:00Z` };
    const reading = readOfferDraft(typed, {
        ...user.select(selectSurroundings),
        data: user.data(),
        household,
        fresh,
    });
    return { ...reading, errors: errorsOf(offerSchema, reading) };
};

export const putBack = (user, id = 'New') =>
    user.must(offerPutBack(user.debt(id), user.select(selectDebts), user.data().plan));
