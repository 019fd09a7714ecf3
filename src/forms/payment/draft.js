import {
    balanceIncluding,
    billIn,
    debtOn,
    isBalanceEntry,
    isOpenBill,
    justBefore,
    monthKey,
    monthOf,
    paymentEntry,
    tryPayment,
    usualPayment,
} from '../../engine';
import { entriesSaved, together } from '../../store/actions';
import { newlyRefused } from '../../store/refusals';
import { amountText, optional, readAmount, readExtra, readNote } from '../readers';
import { likelyDay } from '../rules';
import { filledAmount, isPlannedAhead, standing, tickOf } from './amount';
import { billChoices, billsWithinReach } from './choices';
import { oneOffLike, oneOffSent } from './oneOffs';
import { readPayoff } from './payoff';

/**
 * What Log Payment is working on.
 *
 * @typedef {object} PaymentContext
 * @property {Debt} debt
 * @property {string} id The payment's. The debt has it already if this is an edit.
 * @property {MonthRow} [listed] The debt's row in the month's list.
 * @property {boolean | 'next'} [fromList] Whether it was opened for that row, or for its next bill.
 * @property {{ oneOff, month }[]} [coming] The one-offs that it could be, from `comingOneOffs`.
 * @property {(cents: number) => string} money
 */

export const EXTRA = 'extra';

/** The id of the extra that is logged beside a payment. */
export const besidesId = (id) => `${id}.extra`;

/** A balance given for the payment's own day may or may not include it, so the user says. */
const readSameDay = (typed, debt, entry, date) => {
    const balance = debt.entries.findLast(
        (each) => isBalanceEntry(each) && !each.opening && each.date === date,
    );
    if (!balance) return {};
    if (entry?.date === date && typed.inBalance === undefined) {
        const answer = balanceIncluding(debt, entry)?.date === date;
        return { balance, answer, beforeBalance: entry.beforeBalance };
    }
    // A balance that left its bill open has answered already.
    const answer = typed.inBalance ?? (balance.leavesOpen ? false : undefined);
    return { balance, answer, beforeBalance: answer };
};

const withoutUndefined = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Log Payment's reading: the `row` it would add, the debt `after` it, and the `action`. */
export const readPaymentDraft = (typed, context) => {
    const { debt, id, fromList } = context;
    const entry = debt.entries.find((each) => each.id === id);
    const rest = debt.entries.filter((each) => each !== entry);
    const others = entry ? debtOn(debt.saved, rest, debt) : debt;

    const usualFill = entry ? null : fromList ? 'plan' : 'usual';
    const fill = typed.fill === undefined ? usualFill : typed.fill;
    const tick = entry ? [] : tickOf(context);
    const [ticked, alongside] = fromList || fill === 'plan' ? tick : [];
    const usualDate = entry?.date ?? (fill === 'full' ? null : ticked?.date) ?? debt.today;
    const dateText = typed.date ?? usualDate;
    const date = likelyDay(dateText, debt.today);
    const typedBill = typed.bill === EXTRA ? null : typed.bill;
    const chosen = typed.bill ? typedBill : (entry ?? ticked)?.bill;
    const sameDay = readSameDay(typed, debt, entry, date);
    const place = { id, date, beforeBalance: sameDay.beforeBalance };
    const includedIn = balanceIncluding(debt, place);

    const interestText =
        typed.interest ??
        (entry?.statedInterest === undefined ? '' : amountText(entry.statedInterest));
    const statedInterest = optional(readExtra)(interestText).value;
    const {
        payoff,
        escrow,
        usual = usualPayment(others, null),
    } = justBefore(debt, place, (then) => standing(then, { date, chosen, statedInterest })) ?? {};
    const amountField = fill
        ? amountText(filledAmount(fill, { payoff, usual, escrow, ticked, includedIn }))
        : (typed.amount ?? amountText(entry.amount));
    const amount = readAmount(amountField).value;
    const { mayBe, whose } = readPayoff(typed, { debt, entry, date, amount, payoff, includedIn });

    const noteText = typed.note ?? entry?.note ?? '';
    const isPlanned =
        entry?.amount === amount ? entry?.planned : isPlannedAhead(context, { date, amount });
    const isSamePayment = entry && entry.amount === amount && entry.bill === chosen;
    const attempt = (more) =>
        tryPayment(
            debt,
            withoutUndefined({
                ...place,
                amount,
                bill: chosen,
                note: readNote(noteText).value || null,
                statedInterest: whose === 'lenders' ? undefined : statedInterest,
                statedEscrow: isSamePayment ? entry.statedEscrow : undefined,
                payoff: whose,
                planned: (chosen === undefined && isPlanned) || undefined,
                automatic: entry?.automatic,
                ...more,
            }),
        );
    const asTyped = amount && attempt();
    const isOwnFigure = !entry && (fill === null || fill === 'full');
    const like = isOwnFigure && asTyped?.row ? oneOffLike(asTyped.row, context) : undefined;
    const isOneOff = Boolean(like && typed.isOneOff);
    // A one-off sent by itself is no payment of the bill, unless the user says so.
    const isApart = isOneOff && like.isWhole && !typed.bill && !whose;
    const alone = isApart ? attempt({ bill: null }) : asTyped;
    const toward = alone?.row?.bills[0] ?? (chosen && !isApart && billIn(others, monthOf(chosen)));
    const bill = toward ? billIn(others, toward.month) : null;
    const reach = amount && !whose ? billsWithinReach(others, { date, amount }, bill) : [];
    const kept = ['amount', 'fill', 'bill', 'coversOthers'].some((name) => name in typed)
        ? undefined
        : entry?.alsoBills;
    const coversOthers = typed.coversOthers ?? Boolean(entry?.alsoBills);
    const alsoBills =
        kept ?? (coversOthers && reach.length > 0 && reach.map(({ month }) => monthKey(month)));
    const tried = alsoBills && bill ? attempt({ bill: monthKey(bill.month), alsoBills }) : alone;
    const besides =
        fill === 'plan' && alongside
            ? paymentEntry(debt, { ...alongside, id: besidesId(id) })
            : null;
    const saving = tried && entriesSaved(besides ? [tried.entry, besides] : [tried.entry]);

    return {
        texts: {
            amount: amountField,
            date: dateText,
            note: noteText,
            bill: bill ? monthKey(bill.month) : EXTRA,
            interest: whose === 'lenders' ? '' : interestText,
            isPayoff: whose === 'lenders',
            coversOthers: Boolean(alsoBills),
            inBalance: sameDay.answer,
            isOneOff,
        },
        context,
        entry,
        fill,
        payoff,
        includedIn,
        /** The payments that make up the plan's amount. */
        planned: tick,
        /** A coming one-off that this payment looks like. */
        oneOff: like,
        /** This month's extra, which the plan's amount logs today beside an earlier month's bill. */
        besides,
        sameDayBalance: sameDay.balance,
        mayBePayoff: mayBe,
        bills: billChoices(others, date, [bill && monthKey(bill.month), entry?.bill]),
        otherBills: reach,
        overdue: !entry && isOpenBill(debt, bill) && bill.due < debt.today ? bill : null,
        refused: tried ? newlyRefused(tried.debt, debt) : undefined,
        row: tried?.row,
        after: tried && besides ? tryPayment(tried.debt, besides).debt : tried?.debt,
        action: isOneOff ? together([saving, oneOffSent(like, alone.row ?? asTyped.row)]) : saving,
    };
};

export const editPaymentDraft = (typed, name, value) => ({
    ...typed,
    ...(name === 'amount' && { fill: null }),
    ...((name === 'interest' || name === 'fill') && { isPayoff: false }),
    [name]: value,
});
