import {
    addDays,
    askedByBill,
    billIn,
    billState,
    dayIn,
    DAYS_AHEAD,
    daysBetween,
    isOpenBill,
    isPayment,
    monthOf,
    sumOf,
} from '../../engine';
import { formatMonthName } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';
import { counted } from '../../utils/wording';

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
 * @property {boolean} [ticksAgain] Whether another tick follows this one.
 * @property {string} [paidOffOn] The day of a payoff that a tap offers to log.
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

/** The one word for what some rows send beyond their bills. */
export const beyondBillWord = (rows) => {
    const names = BEYOND_BILL.filter((name) => sumOf(rows, name) > 0);
    return PARTS[names.length === 1 ? names[0] : 'extra'];
};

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

const paidSoFar = (paid, money) => paid > 0 && `${money.due(paid)} paid so far`;

const PAYS_OFF = 'Pays it off, if paid today';

const onTimeAdvice = ({ debt, tick: [{ date }] }, due) =>
    date < debt.today
        ? `Tick if paid ${date === due ? 'that day' : dayOf(date, debt)}. If not, tap here.`
        : undefined;

/** What a tick on the oldest bill leaves to pay. */
const restPhrase = ({ debt, bill, earlier, clears, automatic }, rest, money) => {
    const asksForBill = isOpenBill(debt, bill) && automatic === 0;
    if (earlier.length > 1) {
        const more = earlier.length - 1 + Number(asksForBill && bill.due < debt.today);
        return `${counted(more, 'later bill')} overdue too`;
    }
    const what = asksForBill && !clears ? `for ${dayOf(bill.due, debt)}` : 'more this month';
    return rest > 0 && `Then ${money.due(rest)} ${what}`;
};

/** A tick takes earlier bills one at a time, so the line is about the oldest. */
const earlierWords = (row, money) => {
    const { debt, earlier, tick, left } = row;
    const [ofBill, beside] = tick;
    const rest = left - sumOf(tick, 'amount');
    return {
        look: 'overdue',
        amount: about(earlier[0].minimum && !ofBill.payoff, money.due(ofBill.amount)),
        status: `overdue since ${dayOf(earlier[0].due, debt)}`,
        detail: joined(
            ofBill.payoff && PAYS_OFF,
            beside &&
                `The tick also logs ${formatMonthName(debt.today)}’s ${money.due(beside.amount)} ${beyondBillWord([row])}, dated today`,
            restPhrase(row, rest, money),
        ),
        advice: onTimeAdvice(row, earlier[0].due),
        ticksAgain: rest > 0,
    };
};

const beyondBillWords = (row, money) => {
    const { debt, clears, automatic, dueBy } = row;
    const payoff = automatic > 0 ? 'Together they pay it off' : PAYS_OFF;
    return {
        look: 'due',
        amount: money.due(row.left),
        status:
            clears && dueBy > debt.today
                ? `by ${dayOf(dueBy, debt)}`
                : `${beyondBillWord([row])} to send`,
        detail: joined(
            billStanding(row, money),
            clears ? payoff : sumPhrase(partsOf(row, BEYOND_BILL), money),
        ),
    };
};

/** Only the bill is overdue, though the tick logs what the plan sends with it too. */
const overdueWords = (row, money) => {
    const { debt, bill, clears, paid, own, escrow, spare, left } = row;
    const [ofBill, beyond] = money.dueParts([own + escrow, spare]);
    const withSpare = clears
        ? `The tick pays it off: ${money.due(left)} today`
        : `With ${beyond} ${beyondBillWord([row])}, the tick logs ${money.due(left)}`;
    const alone = clears ? PAYS_OFF : sumPhrase(partsOf(row, Object.keys(PARTS)), money);
    return {
        look: 'overdue',
        amount: about(bill.minimum && (!clears || spare > 0), ofBill),
        status: `overdue since ${dayOf(bill.due, debt)}`,
        detail: joined(spare > 0 ? withSpare : alone, paidSoFar(paid, money)),
        advice: onTimeAdvice(row, bill.due),
    };
};

const openBillWords = (row, money) => {
    const { debt, bill, state, clears, paid, dueBy } = row;
    if (state === 'overdue') return overdueWords(row, money);
    return {
        look: state,
        amount: about(bill.minimum && !clears, money.due(row.left)),
        status: `due ${dayOf(dueBy, debt)}`,
        detail: joined(
            clears ? PAYS_OFF : sumPhrase(partsOf(row, Object.keys(PARTS)), money),
            paidSoFar(paid, money),
        ),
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

const automaticPhrase = (payments, money) => {
    const automatic = payments.map(({ entry }) => entry).filter((entry) => entry.automatic);
    if (automatic.length === 0) return null;
    return automatic.length === payments.length
        ? 'Automatic'
        : `${money.due(sumOf(automatic, 'amount'))} of it by autopay`;
};

const settledWords = (row, month, money, isJustTicked) => {
    const { debt, bill, state, automatic, paid } = row;
    if (state === 'automatic') {
        return {
            look: state,
            amount: about(bill.minimum && !row.clears, money.due(automatic)),
            status: `on autopay ${dayOf(bill.due, debt)}`,
            detail: joined(row.clears && 'Pays it off', paidSoFar(paid, money)),
        };
    }
    const next = nextPhrase(row, money);
    if (state !== 'paid') {
        const extra = paid > 0 && `${money.due(paid)} paid`;
        return { look: 'idle', status: billStanding(row, money), detail: joined(extra, next) };
    }
    const payments = paymentsIn(debt, month);
    const last = payments.at(-1);
    const words = paidWords(debt, paid, last, money);
    if (isJustTicked && last?.entry.date < debt.today) {
        const day = last.entry.date === bill?.due ? 'its due day' : 'that day';
        return { ...words, advice: `On ${day} · tap here to change` };
    }
    return { ...words, detail: joined(automaticPhrase(payments, money), next) };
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

/** The BillWords for back interest, while the bill of the offer's last month is open; else null. */
export const backInterestWords = (debt, money) => {
    const { joined: added, balanceDate } = debt.ledger;
    const back = added.findLast(({ month, date }) => month !== undefined && date > balanceDate);
    const lastDay = back && addDays(back.date, -1);
    if (!back || !isOpenBill(debt, billIn(debt, monthOf(lastDay)))) return null;
    return {
        look: 'overdue',
        amount: money(back.amount),
        status: 'of back interest was added',
        advice: `Paid it all off by ${dayOf(lastDay, debt)}? Tap here to log that, and the back interest goes.`,
        paidOffOn: lastDay,
    };
};
