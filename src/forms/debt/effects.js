import { isActive, monthDueAfter, nextBill } from '../../engine';
import { formatDay } from '../../utils/dates';

const paymentAhead = (debt) =>
    isActive(debt) && nextBill(debt, monthDueAfter(debt.today, debt.saved.dueDay)).payment;

const closing = (bills) =>
    bills.length === 1
        ? `This closes the bill of ${formatDay(bills[0].due)}.`
        : `This closes ${bills.length} open bills.`;

/** What saving would do to a debt beyond what was typed, as sentences. */
export const effectsOf = ({ context, debt, complete, payment, balance }, money) => {
    const before = context.debt;
    if (!before || !complete) return [];
    const moves = (what, was, now) =>
        was !== now && `The ${what} goes from ${money(was)} to ${money(now)}.`;
    const [was, now] = [before, debt].map(paymentAhead);
    const isAnswered = !balance.asks.bill || balance.texts.includesBill !== undefined;
    return [
        moves('balance', before.ledger.balance, debt.ledger.balance),
        was &&
            now &&
            !payment.isTyped &&
            moves(debt.saved.minimum ? 'minimum' : 'payment', was, now),
        now && isAnswered && balance.closes.length > 0 && closing(balance.closes),
    ].filter(Boolean);
};
