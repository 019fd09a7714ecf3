import { BALANCE_PARTS } from '../../engine';

const LABELS = {
    principal: 'Principal paid',
    added: 'Debts added',
    charges: 'New charges',
    joined: 'Interest added',
    fees: 'Fees added',
    corrections: 'Balance updates',
    moved: 'Moved between debts',
};

/** Each part as the step that it makes in the balance shown, so that they add up without cents too. */
const stepsOf = (account, money) => {
    let balance = account.start;
    return BALANCE_PARTS.map((part) => {
        const before = balance;
        balance += account[part];
        return { part, step: money.difference(balance, before) };
    });
};

/** What an Account paid, as `[label, text]`. */
export const paidLines = (account, money) =>
    [
        ['Principal', money(-stepsOf(account, money)[0].step || 0)],
        ['Interest', money(account.interest)],
        account.escrow > 0 && ['Escrow', money(account.escrow)],
        account.cashFees > 0 && ['Fees', money(account.cashFees)],
    ].filter(Boolean);

/** How an Account's balance came from its start to its end, as `[label, text]`. */
export const balanceLines = (account, endLabel, money) => [
    ['Owed at the start', money(account.start)],
    ...stepsOf(account, money)
        .filter(({ step }) => step !== 0)
        .map(({ part, step }) => [
            LABELS[part],
            `${step < 0 ? '−' : '+'} ${money(Math.abs(step))}`,
        ]),
    [endLabel, money(account.end)],
];

const REPAID_PARTS = {
    principal: 'of principal paid',
    earlier: 'repaid before you began here',
    updates: 'from balance updates',
    growth: 'of new charges and added interest',
};

/** How the Ladder's "repaid in all" comes about, from `repaidPartsOf`. */
export const repaidLine = ({ parts }, money) => {
    let sum = 0;
    const steps = Object.entries(parts)
        .map(([part, amount]) => {
            sum += amount;
            return { part, step: money.difference(sum, sum - amount) };
        })
        .filter(({ step }) => step !== 0)
        .sort((a, b) => (b.step > 0) - (a.step > 0));
    if (steps.length === 0) return 'Your balances are no lower than what you first borrowed.';
    const terms = steps.map(({ part, step }, i) => {
        const sign = step < 0 ? 'less ' : i > 0 ? 'plus ' : '';
        return `${sign}${money(Math.abs(step))} ${REPAID_PARTS[part]}`;
    });
    return `That is ${terms.join(', ')}.`;
};
