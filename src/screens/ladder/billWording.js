import {
    askedByBill,
    billState,
    dayIn,
    DAYS_AHEAD,
    daysBetween,
    isOpenBill,
    isPayment,
    sumOf,
} from '../../engine';
import { formatMonthName } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';

/**
 * What a rung says of one bill.
 *
 * @typedef {object} BillWords
 * @property {string} look 'due', 'partPaid', 'overdue', 'paid', 'automatic' or 'idle'.
 * @property {string} [amount]
 * @property {string} status
 * @property {string} [detail]
 * @property {string} [advice]
 * @property {boolean} [canTick]
 * @property {string} [entryId] The payment that a tap opens.
 */

const PARTS = {
    own: 'payment',
    escrow: 'escrow',
    extra: 'extra',
    oneOff: 'one-off',
    rollover: 'rollover',
};
const BEYOND_BILL = ['extra', 'oneOff', 'rollover'];

const dayOf = (day, { today }) => formatNearDay(day, today);
const joined = (...phrases) => phrases.filter(Boolean).join(' · ') || undefined;
const about = (isEstimate, amount) => (isEstimate ? `about ${amount}` : amount);

/** "$50.00 payment + $100.00 extra", or nothing for a single part. */
const sumPhrase = (parts, money) => {
    const shown = parts.filter(([, amount]) => amount > 0);
    const amounts = money.dueParts(shown.map(([, amount]) => amount));
    return shown.length > 1 && shown.map(([word], i) => `${amounts[i]} ${word}`).join(' + ');
};

const partsOf = (row, names) => names.map((name) => [PARTS[name], row[name]]);

/** Where this month's bill stands when the user is not asked for it. */
const billStanding = ({ debt, bill, automatic }, money) => {
    if (!bill) return 'No bill this month';
    const due = dayOf(bill.due, debt);
    if (automatic > 0)
        return `Autopay takes ${about(bill.minimum, money.due(automatic))} on ${due}`;
    return {
        paid: `${due} bill paid`,
        missed: `${due} bill missed`,
        closed: `${due} bill is in the balance you gave`,
    }[billState(debt, bill, debt.today)];
};

const PAYS_OFF = 'Pays it off, if paid today';

const onTimeAdvice = ({ debt, tick: [{ date }] }, due) =>
    date < debt.today
        ? `Tick if paid ${date === due ? 'that day' : dayOf(date, debt)}, or tap to change`
        : undefined;

/** A tick takes earlier bills one at a time, so the line is about the oldest. */
const earlierWords = (row, money) => {
    const { debt, earlier, tick, left } = row;
    const [ofBill, beside] = tick;
    const ticked = sumOf(tick, 'amount');
    return {
        look: 'overdue',
        amount: about(earlier[0].minimum && !ofBill.payoff, money.due(ticked)),
        status: `overdue since ${dayOf(earlier[0].due, debt)}`,
        detail: joined(
            ofBill.payoff && PAYS_OFF,
            beside &&
                sumPhrase(
                    [
                        ['bill', ofBill.amount],
                        ['extra', beside.amount],
                    ],
                    money,
                ),
            left > ticked && `${money.due(left)} in all`,
        ),
        advice: onTimeAdvice(row, earlier[0].due),
    };
};

const beyondBillWords = (row, money) => {
    const { debt, clears, automatic, dueBy } = row;
    const names = BEYOND_BILL.filter((name) => row[name] > 0);
    const payoff = automatic > 0 ? 'Together they pay it off' : PAYS_OFF;
    const name = PARTS[names.length === 1 ? names[0] : 'extra'];
    return {
        look: 'due',
        amount: money.due(row.left),
        status: clears && dueBy > debt.today ? `by ${dayOf(dueBy, debt)}` : `${name} to send`,
        detail: joined(
            billStanding(row, money),
            clears ? payoff : sumPhrase(partsOf(row, names), money),
        ),
    };
};

const openBillWords = (row, money) => {
    const { debt, bill, state, clears, paid, dueBy } = row;
    const isOverdue = state === 'overdue';
    return {
        look: state,
        amount: about(bill.minimum && !clears, money.due(row.left)),
        status: isOverdue ? `overdue since ${dayOf(bill.due, debt)}` : `due ${dayOf(dueBy, debt)}`,
        detail: joined(
            clears ? PAYS_OFF : sumPhrase(partsOf(row, Object.keys(PARTS)), money),
            paid > 0 && `${money.due(paid)} paid so far`,
        ),
        advice: isOverdue ? onTimeAdvice(row, bill.due) : undefined,
    };
};

const askingWords = (row, money) => {
    if (row.earlier.length > 0) return earlierWords(row, money);
    const asksForBill = isOpenBill(row.debt, row.bill) && row.automatic === 0;
    return (asksForBill ? openBillWords : beyondBillWords)(row, money);
};

const paymentsIn = ({ ledger }, month) =>
    ledger.rows.filter(
        (row) =>
            isPayment(row.entry) &&
            (row.month === month || row.bills.some((bill) => bill.month === month)),
    );

const paidWords = (debt, amount, last, money) => {
    const verb = last?.balanceAfter === 0 ? 'paid it off' : 'paid';
    return {
        look: 'paid',
        amount: money.due(amount),
        status: last ? `${verb} ${dayOf(last.entry.date, debt)}` : verb,
        entryId: last?.entry.id,
    };
};

const isNear = (next) =>
    Boolean(next) && !next.automatic && daysBetween(next.debt.today, next.due) <= DAYS_AHEAD;

const nextPhrase = ({ debt, next }, money) =>
    next &&
    !isNear(next) &&
    `${next.automatic ? 'Next autopay' : 'Next'} ${about(next.bill.minimum && !next.clears, money.due(next.automatic ? askedByBill(debt, next.bill) : next.amount))} on ${dayOf(next.due, debt)}`;

const settledWords = (row, month, money, isJustTicked) => {
    const { debt, bill, state, automatic, paid } = row;
    if (state === 'automatic') {
        return {
            look: state,
            amount: about(bill.minimum && !row.clears, money.due(automatic)),
            status: `on autopay ${dayOf(bill.due, debt)}`,
            detail: joined(
                row.clears && 'Pays it off',
                paid > 0 && `${money.due(paid)} paid so far`,
            ),
        };
    }
    const next = nextPhrase(row, money);
    if (state !== 'paid') {
        const extra = paid > 0 && `${money.due(paid)} paid`;
        return { look: 'idle', status: billStanding(row, money), detail: joined(extra, next) };
    }
    const last = paymentsIn(debt, month).at(-1);
    const words = paidWords(debt, paid, last, money);
    if (isJustTicked && last?.entry.date < debt.today) {
        const day = last.entry.date === bill?.due ? 'its due day' : 'that day';
        return { ...words, advice: `On ${day} · tap to change` };
    }
    return { ...words, detail: joined(last?.entry.automatic && 'Automatic', next) };
};

/** The BillWords for a row of the list of `month`. */
export const monthWords = (row, month, money, isJustTicked) =>
    row.left > 0
        ? { ...askingWords(row, money), canTick: true }
        : settledWords(row, month, money, isJustTicked);

/** The BillWords for the bill after the list's `month`, once it is near or paid; else null. */
export const aheadWords = (debt, next, month, money) => {
    const detail = (due) => `Counts in ${formatMonthName(due)}, not this month`;
    if (isNear(next)) {
        return {
            look: 'due',
            amount: about(next.bill.minimum && !next.clears, money.due(next.amount)),
            status: `due ${dayOf(next.due, debt)}`,
            detail: joined(next.clears && 'Pays it off', detail(next.due)),
            canTick: next.tick.length > 0,
        };
    }
    const paid = paymentsIn(debt, month + 1);
    if (paid.length === 0) return null;
    const amount = sumOf(paid, ({ entry }) => entry.amount);
    return { ...paidWords(debt, amount, paid.at(-1), money), detail: detail(dayIn(month + 1, 1)) };
};
