import { lazy, object } from 'yup';
import { MAX_BALANCE, UNIT, whyNever } from '../../engine';
import { formatCount, moneyFormatter } from '../../utils/money';
import { neverClearsWarning } from '../../utils/termsWording';
import { namesOf } from '../../utils/debtNames';
import {
    optional,
    readApr,
    readBalance,
    readExtra,
    readFloor,
    readName,
    readPayment,
    readShare,
} from '../readers';
import { readable, rule } from '../rules';
import { readFeePercent, readMonths } from './newDebt';

const moneyIn = ({ context }) => moneyFormatter(context.data.settings);

const HITCHES = {
    nothingPicked: () => 'Pick at least one debt to move',
    outOfDate: ({ hitch: { debts } }) =>
        `${namesOf(debts)} ${debts.length > 1 ? 'have' : 'has'} open bills from earlier months. Say on the Ladder whether you paid them, then compare.`,
    tooLarge: () => `The new debt can’t be above ${formatCount(MAX_BALANCE / UNIT)}`,
    neverClears: (reading) =>
        neverClearsWarning(whyNever(reading.offer.debt, reading.alone), moneyIn(reading), false),
    refused: ({ hitch }) => hitch.error,
};

/** Why an offer cannot be compared, where that is no one field's fault. */
export const hitchOf = (reading) => reading.hitch && HITCHES[reading.hitch.cause](reading);

const moveRule = (move) =>
    rule((text, reading) => {
        if (move.readable) return undefined;
        if (!move.tooMuch) return readBalance(text).error;
        const money = moneyIn(reading);
        const { balance } = move.debt.ledger;
        return `A part must be below the balance of ${money(balance)}`;
    });

const hasMinimum = ({ offer }) => Boolean(offer.saved.minimum);

const SHARED = {
    picks: rule((_, reading) => reading.moves.length === 0 && hitchOf(reading)),
    hitch: rule((_, reading) => hitchOf(reading)),
    name: readable(readName),
    feePercent: readable(readFeePercent),
    feeAmount: readable(readExtra),
    payment: rule((text, reading) => !hasMinimum(reading) && optional(readPayment)(text).error),
    share: rule((text, reading) => hasMinimum(reading) && readShare(text).error),
    floor: rule((text, reading) => hasMinimum(reading) && readFloor(text).error),
};

const BY_KIND = {
    loan: object({
        ...SHARED,
        apr: readable(readApr),
        months: readable(readMonths),
    }),
    transfer: object({
        ...SHARED,
        introApr: readable(readApr),
        introMonths: readable(readMonths),
        aprAfter: readable(readApr),
    }),
};

export const offerSchema = lazy((_, { context: { texts, moves } }) =>
    BY_KIND[texts.kind].shape(Object.fromEntries(moves.map((move) => [move.name, moveRule(move)]))),
);
