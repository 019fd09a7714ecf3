import { DEBT_TYPES } from '../../constants/catalog';
import { likelyBalanceDate } from '../../engine';
import { formatDay } from '../../utils/dates';
import { pastDayError } from '../rules';

// Stating a balance, as the editor and "Update balance" both do.

/** A debt's opening balance while nothing follows it, and so it can still be corrected. */
export const loneOpening = (entries) =>
    entries.length === 1 && entries[0].opening ? entries[0] : null;

export const usualBalanceDate = (debt) =>
    likelyBalanceDate(debt, DEBT_TYPES.get(debt.saved.type).isCard);

/** A later balance entry, or a lone opening one corrected where this is dated no later. */
export const balanceEntry = ({ saved, entries }, { id, date, setBalance }) => {
    const opening = loneOpening(entries);
    const corrects = date <= opening?.date && setBalance > 0 && setBalance <= saved.originalBalance;
    return {
        kind: 'balance',
        id: corrects ? opening.id : id,
        debtId: saved.id,
        date,
        setBalance,
        opening: corrects,
    };
};

/** Why the date of a balance entry cannot stand, given the debt that holds it. */
export const balanceDateError = (day, entry, debt, latest) => {
    const error = pastDayError(day, latest);
    const refused = !error && debt.ledger.refused.find((each) => each.entry === entry);
    if (!refused) return error;
    return refused.cause === 'beforeOpening'
        ? `This can’t be before the opening balance, ${formatDay(refused.earliest)}`
        : 'This can’t be before the start date';
};
