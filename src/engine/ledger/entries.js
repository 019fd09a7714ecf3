/**
 * A ledger's entries. Each has an `id`, a `debtId`, a `date` and one of three kinds.
 *
 * @typedef {object} Payment
 * @property {'payment'} kind
 * @property {number} amount
 * @property {?string} [bill] The month that the user counted it toward, or null for extra. Without
 *     it, the replay finds the default.
 * @property {string[]} [alsoBills] Other bills that the user said it covers.
 * @property {boolean} [planned] It was the plan's amount for a bill still ahead.
 * @property {number} [statedInterest] The lender's, in place of the computed and unpaid interest.
 * @property {number} [statedEscrow] The part that was escrow, where the bills no longer say.
 * @property {'ours' | 'lenders'} [payoff] Whose payoff it was. A lender's always closes the debt.
 * @property {boolean} [automatic] Autopay logged it.
 * @property {string} [forMonth] The month whose extra it is, where it was sent ahead of that.
 * @property {boolean} [beforeBalance] Whether a balance given for the same day includes it.
 *
 * @typedef {object} BalanceEntry
 * @property {'balance'} kind
 * @property {number} setBalance
 * @property {boolean} opening
 * @property {string} [leavesOpen] Bills from this month on are not in the balance, and stay open.
 * @property {number} [extraSent] How much of its month's extra the balance includes.
 *
 * @typedef {object} Transfer
 * @property {'transfer'} kind
 * @property {number} amount
 * @property {string} toDebtId
 * @property {boolean} whole It closes the debt, as a lender's payoff does.
 */

export const isPayment = ({ kind }) => kind === 'payment';

export const isBalanceEntry = ({ kind }) => kind === 'balance';

export const isTransfer = ({ kind }) => kind === 'transfer';

export const openingEntry = (entries) => entries.find((entry) => entry.opening);

const placeInDay = ({ beforeBalance }) => {
    if (beforeBalance === undefined) return 0;
    return beforeBalance ? -1 : 1;
};

/** By date, then by what the user said of that day's balance, then in the order entered. */
export const inLedgerOrder = (entries) =>
    entries
        .map((entry, index) => ({ entry, index }))
        .sort((a, b) => {
            if (a.entry.date !== b.entry.date) return a.entry.date < b.entry.date ? -1 : 1;
            return placeInDay(a.entry) - placeInDay(b.entry) || a.index - b.index;
        })
        .map(({ entry }) => entry);
