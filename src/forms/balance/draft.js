import { object } from 'yup';
import { readDebtDraft } from '../debt/draft';
import { readNewBalance } from '../readers';
import { readable } from '../rules';
import { usualBalanceDate } from './entry';
import { BALANCE_RULES } from './rules';

/**
 * "Update balance" is the editor with only its balance typed, so both give one result. Here a
 * balance that agrees with the ledger is stated all the same. `id` is the new entry's.
 */
export const readBalanceDraft = ({ balance = '', date, ...answers }, { id, ...context }) => {
    const balanceAsOf = date ?? usualBalanceDate(context.debt);
    const reading = readDebtDraft(
        { ...answers, currentBalance: balance, balanceAsOf },
        { ...context, openedOn: context.today, fresh: { entryId: id }, alwaysRestates: true },
    );
    return {
        ...reading,
        texts: { ...reading.texts, balance, date: balanceAsOf },
        complete: reading.complete && Boolean(reading.balance.stated),
    };
};

const { balanceAsOf, ...questions } = BALANCE_RULES;

export const balanceSchema = object({
    balance: readable(readNewBalance),
    date: balanceAsOf,
    ...questions,
});
