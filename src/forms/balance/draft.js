import { object } from 'yup';
import { debtOn, laterOf, monthOf, openBills, withItem } from '../../engine';
import { entriesSaved } from '../../store/actions';
import { balanceDateError, balanceEntry, usualBalanceDate } from './entry';
import { readNewBalance } from '../readers';
import { likelyDay, readable, rule } from '../rules';

/** "Update balance": the `entry`, the debt `after` it, and the bills that it `closes`. */
export const readBalanceDraft = (typed, { debt, id }) => {
    const texts = { balance: '', date: usualBalanceDate(debt), ...typed };
    const { value } = readNewBalance(texts.balance);
    const date = likelyDay(texts.date, debt.today);
    const entry = balanceEntry(debt, { id, date, setBalance: value ?? debt.ledger.balance });
    const after = debtOn(debt.saved, withItem(debt.entries, entry), debt);
    return {
        texts,
        debt,
        entry,
        after,
        complete: value !== undefined && date === texts.date && date <= debt.today,
        closes: openBills(debt, monthOf(date)).filter(({ due }) => due <= date),
        action: entriesSaved([entry]),
    };
};

export const balanceSchema = object({
    balance: readable(readNewBalance),
    date: rule((day, { debt, entry, after }) =>
        balanceDateError(day, entry, after, laterOf(debt.today, debt.ledger.since)),
    ),
});
