import { extraPaidIn, isPayment, monthKey, monthOf, openBills, sumOf } from '../../engine';
import { rule } from '../rules';

// What a new balance may or may not include. The editor and "Update balance" ask the same.

/** The rows of the payments that come after a balance. */
const rowsAfter = ({ ledger }, { date }, includesSameDay) =>
    ledger.rows.filter(
        ({ entry }) =>
            isPayment(entry) && (entry.date > date || (entry.date === date && !includesSameDay)),
    );

/** The first bill due by a balance's date that was paid only after it, and so is not in it. */
const firstPaidAfter = (later, { date }) =>
    Math.min(
        ...later
            .flatMap(({ bills }) => bills)
            .map(({ month, due }) => (due <= date ? month : Infinity)),
    );

/** What the month's list still sends to a debt beyond its bill, where the balance may hold that. */
const extraInDoubt = (debt, { date, setBalance }, { list, includesBill }) => {
    const spare = list.rows.find((row) => row.debt.id === debt.id)?.spare;
    if (!spare || list.month !== monthOf(date)) return 0;
    const then = debt.ledger.rows.findLast(({ entry }) => entry.date <= date);
    const fall = (then?.balanceAfter ?? debt.saved.originalBalance) - setBalance;
    return includesBill || setBalance === 0 || fall * 2 >= spare ? spare : 0;
};

/** The payments that must be saved again to stand on the right side of the balance. */
const reordered = (payments, included) =>
    payments
        .filter(({ beforeBalance = true }) => beforeBalance !== included)
        .map((payment) => ({ ...payment, beforeBalance: included }));

const NOTHING_ASKED = { bill: null, extra: 0, payments: [] };

/**
 * What to ask about a balance `entry` that is new to a debt, and what the typed answers make of it.
 * `asks` has the open `bill` that it would close, the `extra` that the plan still sends, and the
 * `payments` of its day. `resaved` are stored with it, and it `closes` some open bills.
 */
export const readBalanceQuestions = (typed, { debt, list }, entry) => {
    const { includesBill, includesExtra, includesPayment = true } = typed;
    const texts = { includesBill, includesExtra, includesPayment };
    if (!entry || entry.opening) {
        return { texts, entry, asks: NOTHING_ASKED, resaved: [], closes: [] };
    }

    const { date } = entry;
    const isOwed = entry.setBalance > 0;
    const payments = debt.entries.filter((each) => isPayment(each) && each.date === date);
    const included = includesPayment || !isOwed;
    const later = rowsAfter(debt, entry, included);
    const paidAfter = firstPaidAfter(later, entry);
    const reached = openBills(debt, Math.min(monthOf(date), paidAfter - 1)).filter(
        ({ due }) => due <= date,
    );
    const bill = isOwed ? (reached[reached.length - 1] ?? null) : null;
    const openFrom = bill && includesBill === false ? bill.month : paidAfter;

    const extra = extraInDoubt(debt, entry, { list, includesBill: bill && includesBill });
    const laterExtra = sumOf(later, (row) => (row.month === monthOf(date) ? row.extraPart : 0));
    const extraSent = extraPaidIn(debt, monthOf(date)) - laterExtra + extra;
    return {
        texts,
        asks: { bill, extra, payments: isOwed ? payments : [] },
        entry: {
            ...entry,
            ...(openFrom < Infinity && { leavesOpen: monthKey(openFrom) }),
            ...(extra > 0 && includesExtra && { extraSent }),
        },
        resaved: reordered(payments, included),
        closes: reached.filter(({ month }) => month < openFrom),
    };
};

const answered = (question) =>
    rule((answer, { balance }) => balance.asks[question] && answer === undefined && 'Choose one');

export const QUESTION_RULES = { includesBill: answered('bill'), includesExtra: answered('extra') };
