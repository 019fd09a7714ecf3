import { lazy, object } from 'yup';
import { DEBT_TYPES } from '../../constants/catalog';
import {
    balloonLeavesNothing,
    dayOfMonth,
    dueIn,
    isActive,
    lastMonthOfTerm,
    MAX_APR,
    MAX_DUE_DAY,
    monthOf,
} from '../../engine';
import { formatDay } from '../../utils/dates';
import { BALANCE_RULES, latestDay } from '../balance/rules';
import {
    optional,
    readApr,
    readBalance,
    readDueDay,
    readExtra,
    readFloor,
    readName,
    readPayment,
    readShare,
    readTerm,
} from '../readers';
import { dayError, pastDayError, readable, rule } from '../rules';
import { readCurrentBalance, statesBalance } from './balanceFields';
import { MAX_PAUSE_MONTHS } from './calendarFields';
import { rowRules } from './changeRules';
import { restsOnGuessedTerm } from './crossChecks';

const hasMinimum = ({ debt }) => Boolean(debt.saved.minimum);

/** With neither balance typed, the one that is asked for first gets the error. */
const leadsWithCurrent = ({ texts }) => DEBT_TYPES.get(texts.type).isCard;

const originalBalanceError = (text, reading) => {
    const waits = statesBalance(reading.typed) || leadsWithCurrent(reading);
    return !(reading.original.follows && waits) && readBalance(text).error;
};

const currentBalanceError = (text, reading) => {
    const { typed, context, balance, original } = reading;
    const isNeeded = statesBalance(typed) || (original.follows && leadsWithCurrent(reading));
    return (
        (isNeeded && readCurrentBalance(text, context.debt).error) ||
        (balance.aboveOriginal &&
            original.value !== undefined &&
            'This can’t be above the original balance')
    );
};

const aprError = (text, { rate }) => {
    if (!rate.isWorkedOut) return readApr(text).error;
    return (
        rate.hasFigures &&
        !text &&
        `No rate from 0 to ${MAX_APR} fits. Check the balance, payment and months left.`
    );
};

const termError = (text, reading) =>
    !hasMinimum(reading) &&
    (readTerm(text).error ??
        (restsOnGuessedTerm(reading) && 'The payment doesn’t fit this typical term. Enter yours.'));

// An empty payment that only waits on another field needs no error of its own.
const paymentError = (text, { payment }) =>
    (payment.isTyped || (payment.amount === undefined && (text || !payment.waitsOnOthers))) &&
    readPayment(text).error;

const escrowError = (text, { escrow, schedule }) => {
    const { error, value } = readExtra(text);
    if (error || escrow.readable) return error;
    if (value > 0) return 'This must be below the payment that includes it';
    return schedule.isTypical ? 'Enter the escrow, or the months left' : 'Enter the escrow';
};

const balloonError = (text, reading) => {
    const { typed, debt, schedule, payment } = reading;
    if (hasMinimum(reading)) return undefined;
    const { error, value } = readExtra(text);
    const isEdited = 'balloon' in typed || schedule.termChanged;
    if (error || !value || !isEdited || payment.waitsOnOthers || !isActive(debt)) return error;
    if (lastMonthOfTerm(debt.saved) <= schedule.nextMonth)
        return 'This needs 2 or more months left';
    return (
        balloonLeavesNothing(debt, schedule.nextMonth) &&
        'This is more than the balance will come to'
    );
};

const rateDateError = (day, reading) => {
    const { rate, debt } = reading;
    if (!rate.dated) return undefined;
    const error = pastDayError(day, latestDay(reading));
    if (error) return error;
    if (day < debt.saved.startDate) return 'This can’t be before the start date';
    return (
        day < rate.inForceSince &&
        `The rate last changed on ${formatDay(rate.inForceSince)}. Choose that day or later.`
    );
};

const nextPaymentError = (day, { typed, debt, context, schedule: { earliest } }) => {
    if (!isActive(debt)) return undefined;
    if (dayError(day)) return dayError(day);
    if (dayOfMonth(day) > MAX_DUE_DAY) return `Use day ${MAX_DUE_DAY}, which every month has`;
    if (monthOf(day) - earliest > MAX_PAUSE_MONTHS) return 'This can’t be over 10 years away';
    const begun = [...(context.debt?.ledger.bills.values() ?? [])].find(
        ({ month }) => 'nextPayment' in typed && month >= earliest && month < monthOf(day),
    );
    if (begun)
        return `The bill of ${formatDay(begun.due)} has a payment toward it, so it can’t be skipped`;
    return (
        monthOf(day) < earliest &&
        `The first open bill is due ${formatDay(dueIn(debt.saved, earliest))}. Choose that day or later.`
    );
};

const FIELDS = object({
    name: readable(readName),
    originalBalance: rule(originalBalanceError),
    currentBalance: rule(currentBalanceError),
    ...BALANCE_RULES,
    balanceWas: rule((answer, { balance }) => balance.whenBalanceWas && !answer && 'Choose one'),
    apr: rule(aprError),
    rateDate: rule(rateDateError),
    term: rule(termError),
    payment: rule(paymentError),
    nextPayment: rule(nextPaymentError),
    dueDay: readable(readDueDay),
    startDate: rule((day, reading) => pastDayError(day, latestDay(reading))),
    escrow: rule(escrowError),
    includesEscrow: rule((_, { escrow }) => escrow.isInDoubt && 'Choose one'),
    balloon: rule(balloonError),
    spending: readable(readExtra),
    creditLimit: readable(optional(readBalance)),
    share: rule((text, reading) => hasMinimum(reading) && readShare(text).error),
    floor: rule((text, reading) => hasMinimum(reading) && readFloor(text).error),
});

export const debtSchema = lazy((_, { context: { rows } }) =>
    rows.length === 0 ? FIELDS : FIELDS.shape(Object.assign({}, ...rows.map(rowRules))),
);
