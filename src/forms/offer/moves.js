import { isActive, laterOf, payoffOn } from '../../engine';
import { filledText } from '../debt/fieldAmounts';
import { optional, readBalance } from '../readers';

export const pickName = ({ id }) => `pick_${id}`;

const readMove = (typed, debt, context) => {
    const name = `amount_${debt.id}`;
    const payoff = payoffOn(debt, debt.today);
    const payoffText = filledText(payoff, context);
    const text = typed[name] ?? payoffText;
    const { value = payoff, error } = optional(readBalance)(text);
    const { balance } = debt.ledger;
    const whole = text === payoffText || value === payoff;
    const tooMuch = !whole && value >= balance;
    const readable = !tooMuch && !(error && name in typed);
    const amount = whole ? payoff : value;
    const stays = whole || tooMuch ? 0 : balance - amount;
    return { debt, name, text, payoff, payoffText, whole, tooMuch, readable, amount, stays };
};

/** What leaves each debt that is picked: today's `payoff` where it moves `whole`, or a part. */
export const readMoves = (typed, context) => {
    const { household, debtId } = context;
    const open = household.all.filter(isActive);
    const isUsual = ({ id }) => id === debtId || open.length === 1;
    const picked = open.filter((debt) => typed[pickName(debt)] ?? isUsual(debt));
    return { open, moves: picked.map((debt) => readMove(typed, debt, context)) };
};

/** A move's ledger entry. It comes after all else on its day. */
export const transferOf = ({ debt, amount, whole }, toDebtId) => {
    const date = laterOf(debt.today, debt.ledger.since);
    const goesLate = debt.entries.some(
        (each) => each.date === date && each.beforeBalance === false,
    );
    return {
        kind: 'transfer',
        id: `${toDebtId}-from-${debt.id}`,
        debtId: debt.id,
        date,
        amount,
        toDebtId,
        whole,
        ...(goesLate && { beforeBalance: false }),
    };
};
