import { object } from 'yup';
import { laterOf } from '../../engine';
import { formatDay } from '../../utils/dates';
import {
    readApr,
    readBalance,
    readDueDay,
    readName,
    readPayment,
    readTerm,
} from '../../forms/fields';
import { pastDayError, readable, rule } from '../../forms/rules';
import { figuresOf, loneOpening, statesBalance } from './figures';

export const debtSchema = (context) => {
    const { debt, today } = context;
    const lastEntry = debt?.rows.at(-1)?.entry;
    // After a journey west, a saved date can be ahead of today. It must stay saveable.
    const latest = laterOf(today, lastEntry?.date ?? debt?.startDate ?? today);

    const currentBalanceError = (text, draft) => {
        const error = statesBalance(draft) && readBalance(text).error;
        if (error) return error;
        const { balance, originalBalance } = figuresOf(draft, context);
        return (
            balance > originalBalance && 'This can’t be above the original balance. Raise that too.'
        );
    };

    const asOfError = (day, draft) => {
        const { balanceEntry } = figuresOf(draft, context);
        if (!balanceEntry) return undefined;
        const error = pastDayError(day, latest);
        if (error) return error;
        if (day < draft.startDate) return 'This can’t be before the start date';
        const overtaken = lastEntry && !loneOpening(debt) && day < lastEntry.date;
        return (
            overtaken &&
            `The ledger runs to ${formatDay(lastEntry.date)}. Choose that day or later.`
        );
    };

    return object({
        name: readable(readName),
        originalBalance: readable(readBalance),
        currentBalance: rule(currentBalanceError),
        balanceAsOf: rule(asOfError),
        apr: readable(readApr),
        term: readable(readTerm),
        // An empty payment that only waits on another field needs no error of its own.
        payment: rule((text, { typed }) => (typed.payment || text) && readPayment(text).error),
        startDate: rule((day) => pastDayError(day, latest)),
        dueDay: readable(readDueDay),
    });
};
