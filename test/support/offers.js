import { selectSurroundings } from '../../src/forms/debt/context';
import { editOfferDraft, readOfferDraft } from '../../src/forms/offer/draft';
import { pickName } from '../../src/forms/offer/moves';
import { offerPutBack } from '../../src/forms/offer/putBack';
import { offerSchema } from '../../src/forms/offer/schema';
import { errorsOf } from '../../src/forms/rules';
import { selectDebts, selectHousehold } from '../../src/store/selectors';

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
