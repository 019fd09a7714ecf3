import { object } from 'yup';
import { laterOf } from '../../engine';
import { ledgerRefusal } from '../../store/refusals';
import { formatDay } from '../../utils/dates';
import { optional, readAmount, readExtra, readNote } from '../readers';
import { pastDayError, readable, rule } from '../rules';

/** Escrow can make room for more than the payoff, which would leave that escrow's worth owing. */
const passesPayoff = ({ row, entry, planned, payoff }) =>
    row?.balanceAfter > 0 &&
    row.extraPart > 0 &&
    row.entry.amount > payoff &&
    ![entry?.amount, planned[0]?.amount].includes(row.entry.amount);

const amountError = (text, reading) => {
    const { refused, payoff, context } = reading;
    if (reading.texts.isPayoff === undefined) return undefined;
    const isOver = refused?.cause === 'overPayoff';
    if (isOver && refused.entry.id !== context.id) return ledgerRefusal(refused, context.money);
    if (isOver || passesPayoff(reading)) return `Exceeds payoff amount of ${context.money(payoff)}`;
    return readAmount(text).error;
};

const dateError = (date, { refused, includedIn, entry, context: { debt } }) => {
    // After a journey west, a saved date can be ahead of today. It must stay saveable.
    const error = pastDayError(date, laterOf(debt.today, entry?.date ?? debt.ledger.since));
    if (error) return error;
    if (includedIn?.opening) {
        return `Already included in the balance as of ${formatDay(includedIn.date)}`;
    }
    return (
        refused?.earliest && `This can’t be before the start date, ${formatDay(refused.earliest)}`
    );
};

/** A question that has no safe default, asked whenever the reading has its `cause`. */
const answered = (cause) =>
    rule((answer, reading) => reading[cause] && answer === undefined && 'Choose one');

export const paymentSchema = object({
    amount: rule(amountError),
    date: rule(dateError),
    inBalance: answered('sameDayBalance'),
    isAutomatic: answered('automatic'),
    isPayoff: answered('asksPayoff'),
    interest: readable(optional(readExtra)),
    note: readable(readNote),
});
