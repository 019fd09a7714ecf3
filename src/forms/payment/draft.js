import { object } from 'yup';
import {
    askedByBill,
    balanceIncluding,
    billIn,
    comingBill,
    debtOn,
    defaultBill,
    interestToPayOff,
    isOpenBill,
    laterOf,
    monthKey,
    monthOf,
    nextBill,
    openBills,
    payoffAmount,
    tryPayment,
    usualPayment,
} from '../../engine';
import { entriesSaved } from '../../store/changes';
import { ledgerRefusal, newlyRefused } from '../../store/refusals';
import { formatDay } from '../../utils/dates';
import { amountText, optional, readAmount, readExtra, readNote } from '../readers';
import { likelyDay, pastDayError, readable, rule } from '../rules';

/**
 * What Log Payment is working on.
 *
 * @typedef {object} PaymentContext
 * @property {Debt} debt
 * @property {string} id The payment's. The debt has it already if this is an edit.
 * @property {MonthRow} [listed] What the month's list still asks for this debt.
 * @property {boolean} fromList
 * @property {(cents: number) => string} money
 */

export const EXTRA = 'extra';
const OLDEST_CHOICES = 2;

const billChoices = (debt, chosen) => {
    const thisMonth = monthOf(debt.today);
    const bills = [
        ...openBills(debt, thisMonth - 1).slice(0, OLDEST_CHOICES),
        comingBill(debt),
        nextBill(debt, thisMonth + 1),
        ...chosen.map((bill) => bill && billIn(debt, monthOf(bill))),
    ].filter(Boolean);
    return [...new Map(bills.map((bill) => [bill.month, bill])).values()].sort(
        (a, b) => a.month - b.month,
    );
};

/** The bill that the payment counts toward, as 'YYYY-MM', or null. */
const billFor = (typed, { listed, fromList }, { entry, others, date, fill }) => {
    if (typed.bill) return typed.bill === EXTRA ? null : typed.bill;
    if (entry) return entry.bill;
    if (listed && (fromList || fill === 'plan')) return listed.payment.bill;
    const next = nextBill(others);
    const filled = fill === 'full' || !next ? Infinity : askedByBill(others, next);
    const amount = fill ? filled : (readAmount(typed.amount).value ?? 0);
    const bill = defaultBill(others, { date, amount });
    return bill && monthKey(bill.month);
};

/** Until it is typed, the amount follows the date: it is the 'usual', the 'plan' or the 'full' one. */
const filledAmount = (fill, { listed }, { others, bill, payoff, includedIn }) => {
    const inFull = fill === 'full' || (fill === 'plan' && listed?.clears);
    if (inFull && payoff && !includedIn) return payoff;
    const wanted =
        fill === 'plan' && listed
            ? listed.left
            : usualPayment(others, bill && billIn(others, monthOf(bill)));
    return Math.min(wanted, payoff || wanted);
};

/** A lender's payoff differs from ours by some days of interest or a fee, not by a slipped digit. */
const isNear = (amount, payoff, debt) =>
    Math.abs(amount - payoff) <= Math.max(payoff / 10, usualPayment(debt, null));

/** Log Payment's reading: the `row` it would add, the debt `after` it, and the `change`. */
export const readPaymentDraft = (typed, context) => {
    const { debt, id, fromList } = context;
    const entry = debt.entries.find((each) => each.id === id);
    const others = entry
        ? debtOn(
              debt.saved,
              debt.entries.filter((each) => each !== entry),
              debt,
          )
        : debt;
    const dateText = typed.date ?? entry?.date ?? debt.today;
    const date = likelyDay(dateText, debt.today);
    const usualFill = entry ? null : fromList ? 'plan' : 'usual';
    const fill = typed.fill === undefined ? usualFill : typed.fill;
    const bill = billFor(typed, context, { entry, others, date, fill });
    const includedIn = balanceIncluding(debt, { id, date });

    const oldRow = debt.ledger.rows.find((row) => row.entry === entry);
    const stillPayoff = oldRow?.balanceAfter === 0 && !('fill' in typed || 'interest' in typed);
    const isPayoff = typed.isPayoff ?? stillPayoff;
    const savedInterest =
        entry?.statedInterest === undefined ? '' : amountText(entry.statedInterest);
    const typedInterest = optional(readExtra)(typed.interest ?? savedInterest).value;
    const payoff = payoffAmount(debt, { id, date, bill, statedInterest: typedInterest });

    const amountField = fill
        ? amountText(filledAmount(fill, context, { others, bill, payoff, includedIn }))
        : (typed.amount ?? amountText(entry.amount));
    const amount = readAmount(amountField).value;
    const differs = amount && payoff && amount !== payoff && !includedIn;
    const lendersInterest =
        differs && isNear(amount, payoff, others)
            ? interestToPayOff(debt, { id, date, bill, amount })
            : null;
    const paysOff = isPayoff && lendersInterest !== null;
    const statedInterest = paysOff ? lendersInterest : typedInterest;

    const noteText = typed.note ?? entry?.note ?? '';
    const tried =
        amount &&
        tryPayment(debt, {
            id,
            date,
            amount,
            bill,
            note: readNote(noteText).value || null,
            ...(statedInterest !== undefined && { statedInterest }),
        });
    const chosen = bill && billIn(others, monthOf(bill));
    return {
        texts: {
            amount: amountField,
            date: dateText,
            note: noteText,
            bill: chosen ? bill : EXTRA,
            interest: paysOff ? amountText(lendersInterest) : (typed.interest ?? savedInterest),
            isPayoff: paysOff,
        },
        context,
        entry,
        fill,
        includedIn,
        mayBePayoff: lendersInterest !== null,
        bills: billChoices(others, [bill, entry?.bill]),
        overdue: !entry && isOpenBill(debt, chosen) && chosen.due < debt.today ? chosen : null,
        refused: tried ? newlyRefused(tried.debt, debt) : undefined,
        row: tried?.row,
        after: tried?.debt,
        change: tried && entriesSaved([tried.entry]),
    };
};

export const editPaymentDraft = (typed, name, value) => ({
    ...typed,
    ...(name === 'amount' && { fill: null }),
    ...((name === 'interest' || name === 'fill') && { isPayoff: false }),
    [name]: value,
});

const amountError = (text, { refused, context: { id, money } }) => {
    if (refused?.cause !== 'overPayoff') return readAmount(text).error;
    return refused.entry.id === id
        ? `Exceeds payoff amount of ${money(refused.payoff)}`
        : ledgerRefusal(refused, money);
};

const dateError = (date, { refused, includedIn, entry, context: { debt } }) => {
    // After a journey west, a saved date can be ahead of today. It must stay saveable.
    const error = pastDayError(date, laterOf(debt.today, entry?.date ?? debt.today));
    if (error) return error;
    if (includedIn?.opening) {
        return `Already included in the balance as of ${formatDay(includedIn.date)}`;
    }
    return (
        refused?.earliest && `This can’t be before the start date, ${formatDay(refused.earliest)}`
    );
};

export const paymentSchema = object({
    amount: rule(amountError),
    date: rule(dateError),
    interest: readable(optional(readExtra)),
    note: readable(readNote),
});
