import { balanceIncluding, debtOn, isBalanceEntry, justBefore, usualPayment } from '../../engine';
import { amountText, optional, readAmount, readExtra, readNote } from '../readers';
import { likelyDay } from '../rules';
import { filledAmount, isPlannedAhead, standing, tickOf } from './amount';
import { readPayoff } from './payoff';

export const EXTRA = 'extra';

/** The entry being edited, as the ledger shows it: an automatic one can follow what came before. */
const editedEntry = ({ entries, ledger }, id) =>
    ledger.rows.find(({ entry }) => entry.id === id)?.entry ??
    entries.find((entry) => entry.id === id);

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

/** What a saved payment says of itself, for as long as the edit leaves that true. */
const stillTrueOf = (entry, { amount, bill, date, isAutomatic }) => {
    if (!entry || entry.amount !== amount || entry.bill !== bill) return {};
    const { statedEscrow, automatic } = entry;
    return { statedEscrow, ...((entry.date === date || isAutomatic) && { automatic }) };
};

/** The `texts` of the fields that stand alone, and the `payment` that they describe. */
export const readPaymentFields = (typed, context) => {
    const { debt, id, fromList, paidOffOn } = context;
    const entry = editedEntry(debt, id);
    const rest = debt.entries.filter((each) => each.id !== id);
    const others = entry ? debtOn(debt.saved, rest, debt) : debt;

    const usualFill = entry ? null : fromList ? 'plan' : paidOffOn ? 'full' : 'usual';
    const fill = typed.fill === undefined ? usualFill : typed.fill;
    const planned = entry ? [] : tickOf(context);
    const [ticked, alongside] = fromList || fill === 'plan' ? planned : [];
    const usualDate =
        entry?.date ?? paidOffOn ?? (fill === 'full' ? null : ticked?.date) ?? debt.today;
    const dateText = typed.date ?? usualDate;
    const date = likelyDay(dateText, debt.today);
    const typedBill = typed.bill === EXTRA ? null : typed.bill;
    const bill = typed.bill ? typedBill : (entry ?? ticked)?.bill;
    const sameDay = readSameDay(typed, debt, entry, date);
    const place = { id, date, beforeBalance: sameDay.beforeBalance };
    const includedIn = balanceIncluding(debt, place);

    const interestText =
        typed.interest ??
        (entry?.statedInterest === undefined ? '' : amountText(entry.statedInterest));
    const statedInterest = optional(readExtra)(interestText).value;
    const owed = justBefore(debt, place, (then) =>
        standing(then, { date, chosen: bill, statedInterest }),
    ) ?? { usual: usualPayment(others, null) };
    const { payoff } = owed;
    const amountField = fill
        ? amountText(filledAmount(fill, { ...owed, ticked, includedIn }))
        : (typed.amount ?? amountText(entry.amount));
    const amount = readAmount(amountField).value;
    const { mayBe, whose } = readPayoff(typed, { debt, entry, date, amount, payoff, includedIn });
    const isLenders = whose === 'lenders';
    // Taken for an ordinary payment, a lender's payoff would leave the bill's escrow owing.
    const asksPayoff = mayBe && !fill && owed.escrow > 0 && amount !== entry?.amount;
    const noteText = typed.note ?? entry?.note ?? '';
    const isPlanned =
        entry?.amount === amount ? entry?.planned : isPlannedAhead(context, { date, amount });

    return {
        texts: {
            amount: amountField,
            date: dateText,
            note: noteText,
            interest: isLenders ? '' : interestText,
            isPayoff: asksPayoff && !isLenders && !typed.isPayoffAnswered ? undefined : isLenders,
            inBalance: sameDay.answer,
        },
        payment: {
            ...place,
            amount,
            bill,
            forMonth: bill === null ? (entry ?? ticked)?.forMonth : undefined,
            note: readNote(noteText).value || null,
            statedInterest: isLenders ? undefined : statedInterest,
            payoff: whose,
            planned: (bill === undefined && isPlanned) || undefined,
            ...stillTrueOf(entry, { amount, bill, date, isAutomatic: typed.isAutomatic }),
        },
        entry,
        others,
        fill,
        payoff,
        includedIn,
        /** The payments that make up the plan's amount. */
        planned,
        /** This month's extra, which the plan's amount logs today beside an earlier month's bill. */
        alongside: fill === 'plan' ? alongside : undefined,
        isOnTimeByDefault: !entry && typed.date === undefined && date < debt.today,
        sameDayBalance: sameDay.balance,
        mayBePayoff: mayBe,
        asksPayoff,
    };
};
