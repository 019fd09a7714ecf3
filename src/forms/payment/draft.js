import { billIn, isOpenBill, monthKey, monthOf, roundedUpBy, tryPayment } from '../../engine';
import { entriesSaved, together } from '../../store/actions';
import { newlyRefused } from '../../store/refusals';
import { automaticLike } from './automatic';
import { billChoices, billsWithinReach } from './choices';
import { EXTRA, readPaymentFields } from './fields';
import { oneOffLike, oneOffSent } from './oneOffs';

/**
 * What Log Payment is working on.
 *
 * @typedef {object} PaymentContext
 * @property {Debt} debt
 * @property {string} id The payment's. The debt has it already if this is an edit.
 * @property {MonthRow} [listed] The debt's row in the month's list.
 * @property {boolean | 'next'} [fromList] Whether it was opened for that row, or for its next bill.
 * @property {string} [paidOffOn] The day to start from, where it was opened to log a payoff.
 * @property {{ oneOff, month }[]} [coming] The one-offs that it could be, from `comingOneOffs`.
 * @property {(cents: number) => string} money
 */

/** The id of the extra that is logged beside a payment. */
export const besidesId = (id) => `${id}.extra`;

/** The payment as it would stand in the ledger; nothing until it has an amount. */
const attempt = (debt, payment) =>
    payment.amount &&
    tryPayment(
        debt,
        Object.fromEntries(Object.entries(payment).filter(([, value]) => value !== undefined)),
    );

/** The other bills that the payment is said to cover. A saved list stays until the edit touches it. */
const alsoBillsOf = (typed, entry, reach) => {
    const isTouched = ['amount', 'fill', 'bill', 'coversOthers'].some((name) => name in typed);
    if (entry?.alsoBills && !isTouched) return entry.alsoBills;
    const covers = typed.coversOthers ?? Boolean(entry?.alsoBills);
    return covers && reach.length > 0 ? reach.map(({ month }) => monthKey(month)) : undefined;
};

/** How much of a row's part beyond its bill is only that bill rounded up. */
const roundingIn = ({ debt, row }, others) => {
    const roundedOn = (some) => roundedUpBy(some, billIn(some, row.month));
    return Math.min(row.extraPart, Math.max(0, roundedOn(debt) - roundedOn(others)));
};

const readDraft = (typed, context) => {
    const { debt, id } = context;
    const {
        texts,
        payment: given,
        others,
        alongside,
        ...fields
    } = readPaymentFields(typed, context);
    const { entry, fill } = fields;

    const asGiven = attempt(debt, given);
    const isOwnFigure = !entry && (fill === null || fill === 'full');
    const oneOff = isOwnFigure && asGiven?.row ? oneOffLike(asGiven.row, context) : undefined;
    const isOneOff = Boolean(oneOff && typed.isOneOff);
    // A one-off sent by itself is no payment of the bill, unless the user says so.
    const isApart = isOneOff && oneOff.isWhole && !typed.bill && !given.payoff;
    const payment = isApart ? { ...given, bill: null } : given;
    const alone = isApart ? attempt(debt, payment) : asGiven;

    const month = alone?.row?.bills[0]?.month ?? (payment.bill && monthOf(payment.bill));
    const bill = month ? billIn(others, month) : null;
    const billKey = bill && monthKey(month);
    const otherBills = alone && !payment.payoff ? billsWithinReach(others, payment, bill) : [];
    const alsoBills = bill && alsoBillsOf(typed, entry, otherBills);
    const tried = alsoBills ? attempt(debt, { ...payment, bill: billKey, alsoBills }) : alone;

    const withExtra =
        tried && alongside && tryPayment(tried.debt, { ...alongside, id: besidesId(id) });
    // An edit to the bill's payment can leave no room for the extra.
    const besides = withExtra?.row ? withExtra.entry : null;
    const saving = tried && entriesSaved(besides ? [tried.entry, besides] : [tried.entry]);
    const row = tried?.row;
    const rounding = row ? roundingIn(tried, others) : 0;

    return {
        ...fields,
        texts: { ...texts, bill: billKey ?? EXTRA, coversOthers: Boolean(alsoBills), isOneOff },
        context,
        given,
        /** A coming one-off that this payment looks like. */
        oneOff,
        besides,
        bills: billChoices(others, payment.date, [billKey, entry?.bill]),
        otherBills,
        overdue: !entry && isOpenBill(debt, bill) && bill.due < debt.today ? bill : null,
        refused: tried ? newlyRefused(tried.debt, debt) : undefined,
        row,
        rounding,
        extra: row && row.extraPart - rounding,
        after: (besides ? withExtra : tried)?.debt,
        action: isOneOff && row ? together([saving, oneOffSent(oneOff, row)]) : saving,
    };
};

/**
 * Log Payment's reading: the `row` it would add, the debt `after` it, and the `action`. A payment
 * that is said to be an `automatic` one corrects that entry, and adds none.
 */
export const readPaymentDraft = (typed, context) => {
    const asNew = readDraft(typed, context);
    const { entry, fill, planned, texts, given } = asNew;
    const isOwnFigure = !entry && fill !== 'plan' && fill !== 'full';
    const automatic = isOwnFigure ? automaticLike(context.debt, given, typed.bill) : undefined;
    if (!automatic) return asNew;
    const { isAutomatic } = typed;
    const reading = isAutomatic
        ? readDraft(
              { ...typed, fill: null, amount: texts.amount, date: texts.date },
              { ...context, id: automatic.id },
          )
        : asNew;
    return {
        ...reading,
        entry,
        fill,
        planned,
        automatic,
        texts: { ...reading.texts, isAutomatic },
    };
};

export const editPaymentDraft = (typed, name, value) => ({
    ...typed,
    ...(name === 'amount' && { fill: null }),
    ...((name === 'interest' || name === 'fill') && { isPayoff: false, isPayoffAnswered: false }),
    ...(name === 'isPayoff' && { isPayoffAnswered: true }),
    [name]: value,
});
