import { dayIn, monthOf, sumOf } from '../../engine';
import { formatMonthName, monthName } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';
import { inSentence } from '../../utils/wording';
import { beyondBillWord } from './billWording';

// Each function words the `month` that `selectMonth` gives.

const LABELS = {
    payoffs: 'Final payments',
    overdue: 'Overdue from earlier months',
    extra: 'Extra',
    oneOff: 'One-off',
    paid: 'Paid so far',
    automatic: 'Autopay will take',
    rounding: 'Rounding, as cents are hidden',
};

const PHRASES = {
    payoffs: (amount, sign) => `${sign < 0 ? 'less' : 'plus'} ${amount} on final payments`,
    overdue: (amount) => `plus ${amount} overdue`,
    extra: (amount, sign) => `${sign < 0 ? 'less' : 'plus'} ${amount} extra`,
    oneOff: (amount) => `plus a ${amount} one-off`,
    rollover: (amount) => `plus ${amount} rollover`,
    paid: (amount) => `${amount} is paid`,
    automatic: (amount) => `autopay pays ${amount}`,
};

const CAUSES = {
    beforeEntry: 'due before it was entered',
    startsNext: 'first billed next month',
    startsLater: 'first billed in a later month',
    missed: 'closed as missed',
    closed: 'in the balance you gave',
};

export const signed = (amount, money) => `${amount < 0 ? '−' : '+'} ${money(Math.abs(amount))}`;

/** "Home", "Home and Car", "Home and 2 more". */
export const namesOf = (debts) => {
    const [first, second] = debts.map(({ saved }) => inSentence(saved.name));
    if (debts.length === 1) return first;
    return `${first} and ${debts.length === 2 ? second : `${debts.length - 1} more`}`;
};

const rolloverSource = ({ standing, summary }) => {
    if (standing.rollover === 0) return 'bills that have fallen';
    return summary.rollover > standing.rollover
        ? 'paid-off debts and lower bills'
        : 'paid-off debts';
};

/** What a term is called in the full sum. */
export const termLabel = ({ name, debts }, month) => {
    if (debts) return `${namesOf(debts)}: ${CAUSES[name]}`;
    return name === 'rollover' ? `Rollover from ${rolloverSource(month)}` : LABELS[name];
};

/** What leads from "Due this month" to "Left to pay", in a sentence that `fits` or not at all. */
export const sumLine = ({ sum: { terms } }, money, fits) => {
    const line = terms
        .filter(({ name }) => name in PHRASES)
        .map(({ name, amount }) => PHRASES[name](money(Math.abs(amount)), Math.sign(amount)))
        .join('; ')
        .replace(/^[a-z]/, (letter) => letter.toUpperCase());
    return line && fits(line) ? line : 'See how this adds up';
};

const firstBillsPhrase = ({ month, rows, next }) => {
    const first = rows.some(({ bill }) => bill) ? month : next?.bill.month;
    return first && `Your first bills are in ${monthName(first)}`;
};

const present = (phrases) => Object.entries(phrases).filter(([, words]) => words);

/** Why the month asks for more or less than the plan's monthly total, as `[name, words]`. */
const reasonsOf = (listed, money) => {
    const { month, today, sum, summary, standing, isSkipped, sendsExtra } = listed;
    // Beside the final payments, it would be a second, near figure for the same thing.
    const isSetAsideNews = sum.left > 0 && sum.terms.every(({ name }) => name !== 'payoffs');
    return present({
        ahead: month > monthOf(today) && firstBillsPhrase(listed),
        skipped: isSkipped && `You are skipping ${formatMonthName(dayIn(month, 1))}’s extra`,
        short:
            sendsExtra &&
            standing.short > 0 &&
            `Bills are ${money.due(standing.short)} above your monthly total`,
        setAside:
            summary.setAside > 0 &&
            isSetAsideNews &&
            `${money(summary.setAside)} less, for paying off before the due day`,
        over:
            summary.over > 0 &&
            `A payoff’s interest takes the month ${money(summary.over)} over your plan`,
    });
};

/** The header's lines under the sum, as `[name, words]`. */
export const headerNotes = (month, money) => [
    ...month.sum.terms
        .filter(({ debts }) => debts)
        .map(({ name, amount, debts }) => [
            name,
            `Less ${money(-amount)} for ${namesOf(debts)}: ${CAUSES[name]}`,
        ]),
    ...reasonsOf(month, money),
];

const dueOf = ({ earlier, dueBy }) => earlier[0]?.due ?? dueBy;

/** The bill to think of first: its `text`, and whether it is overdue. */
export const comingLine = ({ rows, next, today, leftToPay }) => {
    const naming = (day, { saved }) => `${formatNearDay(day, today)}: ${inSentence(saved.name)}`;
    const [first] = rows
        .filter(
            (row) =>
                row.left > 0 && (row.earlier.length > 0 || row.own + row.escrow > row.automatic),
        )
        .sort((a, b) => dueOf(a).localeCompare(dueOf(b)));
    if (first) {
        const isOverdue = first.state === 'overdue';
        return {
            isOverdue,
            text: `${isOverdue ? 'Overdue since' : 'Next due'} ${naming(dueOf(first), first.debt)}`,
        };
    }
    if (leftToPay > 0) return { text: `Only the ${beyondBillWord(rows)} is left to send` };
    const automatic = rows.find((row) => row.automatic > 0);
    if (automatic) return { text: `Next autopay ${naming(automatic.bill.due, automatic.debt)}` };
    const isPaid =
        rows.some(({ paid }) => paid > 0) && rows.every(({ state }) => state !== 'missed');
    const done = isPaid ? 'All paid.' : 'Nothing to pay.';
    return { text: next ? `${done} Next due ${naming(next.due, next.debt)}` : done };
};

/** The plan's monthly total, and what the month holds besides. */
const planLine = ({ rows, standing, sendsExtra }, money) => {
    if (!sendsExtra) return 'Minimum-only sends no extra';
    const besides = [
        standing.escrow > 0 && 'escrow',
        rows.some(({ debt }) => debt.saved.leftOut) && 'the bills of debts left out',
    ].filter(Boolean);
    const total = `Your plan’s monthly total is ${money.due(standing.total)}`;
    return besides.length > 0 ? `${total}, plus ${besides.join(' and ')}` : total;
};

/** The plan budgets the exact minimum, so an estimate's margin comes out of the extra. */
const marginLine = ({ rows, standing, summary, sendsExtra, isSkipped }, money) => {
    const estimated = rows.filter(
        ({ debt, bill, clears }) => bill?.payment > bill?.minimum && !clears && !debt.saved.leftOut,
    );
    const margin = Math.min(
        sumOf(estimated, ({ bill }) => bill.payment - bill.minimum),
        standing.extra - summary.extra,
    );
    return (
        sendsExtra &&
        !isSkipped &&
        margin > 0 &&
        `${money(margin)} of your extra is inside the bill of ${namesOf(estimated.map(({ debt }) => debt))}, which is estimated a little high to be safe`
    );
};

/** The sentences under the full sum. */
export const sumNotes = (month, money) =>
    [
        planLine(month, money),
        marginLine(month, money),
        ...reasonsOf(month, money).map(([, words]) => words),
    ]
        .filter(Boolean)
        .map((words) => `${words}.`)
        .join(' ');
