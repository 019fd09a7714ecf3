import {
    askedByBill,
    balanceIncluding,
    billIn,
    chargesBy,
    DAYS_AHEAD,
    daysBetween,
    debtOn,
    defaultBill,
    dueIn,
    isBalanceEntry,
    isLastBill,
    isOpenBill,
    justBefore,
    monthKey,
    monthOf,
    paymentEntry,
    payoffOn,
    tryPayment,
    usualPayment,
} from '../../engine';
import { entriesSaved } from '../../store/actions';
import { newlyRefused } from '../../store/refusals';
import { amountText, optional, readAmount, readExtra, readNote } from '../readers';
import { likelyDay } from '../rules';
import { billChoices, billsWithinReach } from './choices';

/**
 * What Log Payment is working on.
 *
 * @typedef {object} PaymentContext
 * @property {Debt} debt
 * @property {string} id The payment's. The debt has it already if this is an edit.
 * @property {MonthRow} [listed] The debt's row in the month's list.
 * @property {boolean | 'next'} [fromList] Whether it was opened for that row, or for its next bill.
 * @property {(cents: number) => string} money
 */

export const EXTRA = 'extra';

// A lender's payoff differs from ours by some days of interest or a fee, not by a slipped digit.
const isNear = (amount, payoff) => Math.abs(amount - payoff) * 20 <= payoff;

/** The payments that the Ladder's tick would log, which are the plan's amount here too. */
const tickOf = ({ listed, fromList }) => {
    const ahead = fromList === 'next' || listed?.left === 0;
    return (ahead ? listed?.next?.tick : listed?.tick) ?? [];
};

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

/** The payoff and the bill on the payment's date, and what that bill still asks. */
const standing = (then, { date, chosen, statedInterest }) => {
    const payoff =
        statedInterest === undefined || then.ledger.balance === 0
            ? payoffOn(then, date)
            : then.ledger.balance + chargesBy(then, date) + statedInterest;
    const bill =
        chosen === undefined
            ? defaultBill(then, { date, amount: Infinity, planned: true })
            : chosen && billIn(then, monthOf(chosen));
    if (!isOpenBill(then, bill)) return { payoff, usual: usualPayment(then, null) };
    return { payoff, usual: isLastBill(then, bill, payoff) ? payoff : askedByBill(then, bill) };
};

/** Until it is typed, the amount follows the date: it is the 'usual', the 'plan' or the 'full' one. */
const filledAmount = (fill, { payoff, usual, ticked, includedIn }) => {
    const inFull = fill === 'full' || (fill === 'plan' && ticked?.payoff);
    if (inFull && payoff && !includedIn) return payoff;
    const wanted = fill === 'plan' && ticked ? ticked.amount : usual;
    return Math.min(wanted, payoff || wanted);
};

/** The plan's amount, paid up to two weeks before next month's bill, is meant for that bill. */
const isPlannedAhead = ({ debt, listed }, { date, amount }) =>
    daysBetween(date, dueIn(debt.saved, monthOf(date) + 1)) <= DAYS_AHEAD &&
    listed !== undefined &&
    [listed.next?.amount, listed.paid + listed.left].includes(amount);

/** Whose payoff the payment is, if anyone's, and whether it `mayBe` the lender's. */
const readPayoff = (typed, { debt, entry, date, amount, payoff, includedIn }) => {
    const unchanged = amount === entry?.amount && !('interest' in typed);
    const closed = debt.ledger.rows.some((row) => row.entry === entry && row.balanceAfter === 0);
    const wasLenders = entry?.payoff === 'lenders';
    const isExact = amount === payoff;
    const mayBe =
        (wasLenders && unchanged) ||
        Boolean(amount && payoff && !isExact && !includedIn && isNear(amount, payoff));
    const stillCloses = wasLenders || (closed && unchanged && date !== entry.date);
    if (mayBe && (typed.isPayoff ?? stillCloses)) return { mayBe, whose: 'lenders' };
    const isOurs = (isExact && !includedIn) || (unchanged && entry.payoff === 'ours');
    return { mayBe, whose: isOurs ? 'ours' : undefined };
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
    const { payoff, usual = usualPayment(others, null) } =
        justBefore(debt, place, (then) => standing(then, { date, chosen, statedInterest })) ?? {};
    const amountField = fill
        ? amountText(filledAmount(fill, { payoff, usual, ticked, includedIn }))
        : (typed.amount ?? amountText(entry.amount));
    const amount = readAmount(amountField).value;
    const { mayBe, whose } = readPayoff(typed, { debt, entry, date, amount, payoff, includedIn });

    const noteText = typed.note ?? entry?.note ?? '';
    const isPlanned =
        entry?.amount === amount ? entry?.planned : isPlannedAhead(context, { date, amount });
    const attempt = (more) =>
        tryPayment(
            debt,
            withoutUndefined({
                ...place,
                amount,
                bill: chosen,
                note: readNote(noteText).value || null,
                statedInterest: whose === 'lenders' ? undefined : statedInterest,
                payoff: whose,
                planned: (chosen === undefined && isPlanned) || undefined,
                automatic: entry?.automatic,
                ...more,
            }),
        );
    const alone = amount && attempt();
    const toward = alone?.row?.bills[0] ?? (chosen && billIn(others, monthOf(chosen)));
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
            ? paymentEntry(debt, { ...alongside, id: `${id}.extra` })
            : null;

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
        },
        context,
        entry,
        fill,
        payoff,
        includedIn,
        /** The first payment of the plan's amount, where the plan asks for any. */
        planned: tick[0],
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
        action: tried && entriesSaved(besides ? [tried.entry, besides] : [tried.entry]),
    };
};

export const editPaymentDraft = (typed, name, value) => ({
    ...typed,
    ...(name === 'amount' && { fill: null }),
    ...((name === 'interest' || name === 'fill') && { isPayoff: false }),
    [name]: value,
});
