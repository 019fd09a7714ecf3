import { replayLedger } from '../../engine';
import { readApr, readBalance, readDueDay, readPayment, readTerm } from '../../forms/fields';

/** What the ledger gives under the typed original balance and rate. */
const ledgerBalance = (debt, originalBalance, aprPercent) => {
    if (!debt || debt.entries.length === 0) return originalBalance;
    if (!originalBalance || aprPercent === undefined) return debt.balance;
    const replay = replayLedger({ ...debt, originalBalance, aprPercent }, debt.entries);
    return replay.refused ? debt.balance : replay.currentBalance;
};

/** A debt's opening balance while nothing follows it, and so it can still be corrected. */
export const loneOpening = (debt) =>
    debt?.entries.length === 1 && debt.entries[0].opening ? debt.entries[0] : null;

/** The entry that "Balance as of" dates: a new one, or else a lone opening one. */
const balanceEntryFor = (debt, balance, onLedger) =>
    balance && onLedger !== undefined && balance !== onLedger
        ? { setBalance: balance, opening: !debt?.entries.length }
        : loneOpening(debt);

/** Whether the current balance is the user's own figure. Left empty, it is the ledger's. */
export const statesBalance = ({ typed, currentBalance = '' }) =>
    Boolean(typed.currentBalance) && currentBalance.trim() !== '';

/** The numbers in a draft. One that is missing or mistyped is undefined. */
export const figuresOf = (draft, { debt }) => {
    const originalBalance = readBalance(draft.originalBalance).value;
    const aprPercent = readApr(draft.apr).value;
    const onLedger = ledgerBalance(debt, originalBalance, aprPercent);
    const balance = statesBalance(draft) ? readBalance(draft.currentBalance).value : onLedger;
    return {
        originalBalance,
        aprPercent,
        balance,
        balanceEntry: balanceEntryFor(debt, balance, onLedger),
        termMonths: readTerm(draft.term).value,
        payment: readPayment(draft.payment).value,
        dueDay: readDueDay(draft.dueDay).value,
    };
};
