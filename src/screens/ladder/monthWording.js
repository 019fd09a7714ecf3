import { dayIn, isActive, isOpenBill, monthOf } from '../../engine';
import { formatMonthName, monthName } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';
import { inSentence } from '../../utils/wording';

// Each function words the `month` that `selectMonth` gives.

/** A term of the month's sum: its `word` in the header, and its `label` in the full sum. */
export const TERMS = {
    notAsked: { word: 'not asked', label: 'Not asked for this month' },
    payoffs: { word: 'payoffs', label: 'Final payments' },
    overdue: { word: 'overdue', label: 'Overdue from earlier months' },
    extra: { word: 'extra', label: 'Extra' },
    oneOff: { word: 'one-off', label: 'One-off' },
    rollover: { word: 'rollover', label: 'Rollover from paid-off debts' },
    paid: { word: 'paid', label: 'Paid so far' },
    automatic: { word: 'autopay', label: 'Autopay will take' },
    rounding: { word: 'rounding', label: 'Rounding, as cents are hidden' },
};

export const signed = (amount, money) => `${amount < 0 ? '−' : '+'} ${money(Math.abs(amount))}`;

/** "Home", "Home and Car", "Home and 2 more". */
export const namesOf = (debts) => {
    const [first, second] = debts.map(({ saved }) => inSentence(saved.name));
    if (debts.length === 1) return first;
    return `${first} and ${debts.length === 2 ? second : `${debts.length - 1} more`}`;
};

/** What leads from "Due this month" to "Left to pay": with its amounts, and then in words alone. */
export const sumLines = ({ sum: { terms }, month }, money) => {
    if (terms.length === 0) return [`The bills of ${monthName(month)}`];
    const words = (lead, sign) => {
        const some = terms.filter(({ amount }) => Math.sign(amount) === sign);
        return some.length > 0 && `${lead} ${some.map(({ name }) => TERMS[name].word).join(', ')}`;
    };
    const added = words('Plus', 1);
    return [
        terms.map(({ name, amount }) => `${signed(amount, money)} ${TERMS[name].word}`).join(' '),
        [added, words(added ? 'less' : 'Less', -1)].filter(Boolean).join('; '),
    ];
};

const hasNoBillToPay = ({ debt, bill }) =>
    isActive(debt) && !isOpenBill(debt, bill) && !(bill?.paid > 0);

/** Why the month asks for more or less than the plan's monthly total. */
export const reasonsOf = (
    { month, today, rows, summary, standing, isSkipped, sendsExtra },
    money,
) => {
    const name = formatMonthName(dayIn(month, 1));
    const unbilled = rows.filter(hasNoBillToPay).map(({ debt }) => debt);
    return [
        month > monthOf(today) && `Your first bills are in ${monthName(month)}`,
        isSkipped && `You are skipping ${name}’s extra`,
        sendsExtra &&
            standing.short > 0 &&
            `Bills are ${money.due(standing.short)} above your monthly total`,
        summary.notAsked > 0 &&
            unbilled.length > 0 &&
            `No bill to pay in ${name} for ${namesOf(unbilled)}`,
        summary.setAside > 0 &&
            `${money(summary.setAside)} less, for paying off before the due day`,
        summary.over > 0 &&
            `A payoff’s interest takes the month ${money(summary.over)} over your plan`,
    ].filter(Boolean);
};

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
    if (leftToPay > 0) return { text: 'No bill is waiting for you' };
    const automatic = rows.find((row) => row.automatic > 0);
    if (automatic) return { text: `Next autopay ${naming(automatic.bill.due, automatic.debt)}` };
    const isPaid =
        rows.some(({ paid }) => paid > 0) && rows.every(({ state }) => state !== 'missed');
    const done = isPaid ? 'All paid.' : 'Nothing to pay.';
    return { text: next ? `${done} Next due ${naming(next.due, next.debt)}` : done };
};

/** The plan's monthly total, and what the month holds besides. */
export const planLine = ({ rows, standing, sendsExtra }, money) => {
    if (!sendsExtra) return 'Minimum-only sends no extra';
    const besides = [
        standing.escrow > 0 && 'escrow',
        rows.some(({ debt }) => debt.saved.leftOut) && 'the bills of debts left out',
    ].filter(Boolean);
    const total = `Your plan’s monthly total is ${money.due(standing.total)}`;
    return besides.length > 0 ? `${total}, plus ${besides.join(' and ')}` : total;
};
