import { laterOf } from '../../engine';
import { rule } from '../rules';
import { balanceDateError } from './entry';
import { QUESTION_RULES } from './questions';

/** After a journey west, a saved date can be ahead of today. It must stay saveable. */
export const latestDay = ({ context: { debt, today } }) =>
    laterOf(today, debt?.ledger.since ?? today);

/** The rules of a new balance, for the editor and "Update balance" alike. */
export const BALANCE_RULES = {
    balanceAsOf: rule(
        (day, reading) =>
            day !== undefined &&
            balanceDateError(day, reading.balance.entry, reading.debt, latestDay(reading)),
    ),
    ...QUESTION_RULES,
};
