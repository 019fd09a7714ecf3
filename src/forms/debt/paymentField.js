import equal from 'fast-deep-equal';
import {
    changesToCome,
    comingBill,
    interestOnlyPayment,
    isInterestOnly,
    isOutOfDate,
    isPaidOff,
    isPayment,
    minimumOn,
    nominalApr,
    paymentToEndOnTerm,
    projectDebt,
    termsToday,
} from '../../engine';
import { readPayment } from '../readers';
import { filledText, payable } from './fieldAmounts';
import { worksOutRate } from './rateField';

// A new balance that moves the instalment by less than this is only days of interest.
const WORTH_OFFERING = 0.01;

const hasInterestOnly = (changes) => changes.some(({ kind }) => kind === 'interestOnly');

/** What the terms on the screen give, on `draft`, the debt with no payment typed. */
const computedPayment = (draft, { aprPercent, nextMonth, rows }) => {
    const { saved, ledger } = draft;
    const nominal = nominalApr(aprPercent, saved.rateBasis);
    if (isPaidOff(draft)) return null;
    if (saved.minimum) return minimumOn(saved.minimum, ledger.balance, nominal);
    if (hasInterestOnly(rows)) return interestOnlyPayment(ledger.balance, nominal);
    const instalment = paymentToEndOnTerm(draft, nextMonth, nominal);
    return instalment && instalment + termsToday(draft).spending;
};

/** The saved payment in force, or what its formula has come to. */
const paymentInForce = (debt, context) => {
    const bill = comingBill(debt);
    if (bill && isInterestOnly(debt.saved, bill.month)) return payable(bill.payment, context);
    const { payment, source } = termsToday(debt);
    return source.proposed ? payable(payment, context) : payment;
};

const hasNewTerms = (draft, debt, { termChanged, aprPercent, rows }) =>
    termChanged ||
    aprPercent !== termsToday(debt).aprPercent ||
    draft.saved.rateBasis !== debt.saved.rateBasis ||
    draft.saved.balloon !== debt.saved.balloon ||
    hasInterestOnly(rows) !== hasInterestOnly(changesToCome(debt));

/**
 * Why a saved debt's payment would be worked out again: its 'terms' are others, or it has a new
 * 'balance', which the user has a say in. Otherwise null.
 */
const causeToFollow = (draft, debt, facts) => {
    const { minimum } = draft.saved;
    const hasPayments = debt.entries.some(isPayment);
    if (!equal(minimum, debt.saved.minimum)) return 'terms';
    // A plan goes on paying what a falling minimum gives up.
    if (minimum && hasPayments) return null;
    // An instalment for a paid-off debt's last cents, or over months that have gone by, is no use.
    if (isPaidOff(debt) && !facts.restated) return null;
    if (facts.termHasRunOut || isOutOfDate(draft)) return null;
    if (hasNewTerms(draft, debt, facts)) return 'terms';
    // A formula follows a later balance by itself.
    if (facts.restated) return minimum || hasInterestOnly(facts.rows) ? null : 'balance';
    const isCorrected =
        draft.ledger.balance !== debt.ledger.balance ||
        termsToday(draft).spending !== termsToday(debt).spending;
    return isCorrected && !hasPayments ? 'terms' : null;
};

/** Under a new balance, whether the payment stays, and whether to offer the choice. */
const readChoice = (typed, draft, { computed, inForce }) => {
    const { months, closedBefore, firstMonth } = draft.ledger;
    // A balance that holds a bill or some extra tells of payments, as logging them would.
    const hasBeenPaid = months.size > 0 || closedBefore > firstMonth;
    const usuallyKeeps = hasBeenPaid && projectDebt(draft).date !== null;
    const differs = Math.abs(computed - inForce) > (usuallyKeeps ? inForce * WORTH_OFFERING : 0);
    return { offered: differs, keeps: differs ? (typed.keepsPayment ?? usuallyKeeps) : true };
};

/** What was typed as the payment. Null hands it back, and an emptied field is an untouched one. */
const ownPayment = (typed, { minimum }) => {
    if (minimum || typed.payment?.trim() === '') return undefined;
    return typed.payment === null && worksOutRate(typed) ? undefined : typed.payment;
};

/**
 * The Payment field. Its `amount` is the user's own figure where one was typed, now or before, and
 * otherwise the `computed` one or the one `inForce`. `source` holds the saved payment.
 */
export const readPaymentField = (typed, context, draft, facts) => {
    const { debt } = context;
    const { source, readable } = facts;
    const exact = readable ? computedPayment(draft, facts) : null;
    const computed = exact && payable(exact, context);
    const inForce = debt ? paymentInForce(draft, context) : null;
    const own = ownPayment(typed, draft.saved);
    const wasManual = own === undefined && !draft.saved.minimum && Boolean(source.paymentIsManual);
    const isFree = own === undefined && !wasManual && !worksOutRate(typed);

    const cause = debt ? causeToFollow(draft, debt, facts) : 'terms';
    const choice =
        cause === 'balance' &&
        isFree &&
        computed &&
        readChoice(typed, draft, { computed, inForce });
    const newLoan = cause === 'terms' || choice?.keeps === false;
    const follows = own === null || (isFree && newLoan);

    const usual = follows ? (computed ?? (readable ? inForce : null)) : inForce;
    const usualText = filledText(usual, context);
    const isTyped = typeof own === 'string';
    return {
        texts: {
            payment: draft.saved.minimum ? usualText : (typed.payment ?? usualText),
            keepsPayment: choice?.keeps,
        },
        usualText,
        amount: readPayment(own ?? usualText).value,
        computed: debt && isOutOfDate(draft) && own !== null ? null : computed,
        inForce,
        newLoan,
        follows,
        offersComputed: Boolean(choice?.offered),
        waitsOnOthers: !readable && !worksOutRate(typed),
        isTyped,
        isManual: isTyped || wasManual,
        isKept: own === undefined && !follows,
    };
};
