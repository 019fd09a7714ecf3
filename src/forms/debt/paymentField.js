import equal from 'fast-deep-equal';
import {
    isOutOfDate,
    firstMonthUnder,
    interestOnlyPayment,
    isPaidOff,
    isPayment,
    minimumOn,
    comingBill,
    isInterestOnly,
    nominalApr,
    paymentToEndOnTerm,
    termsOn,
    termsToday,
} from '../../engine';
import { amountText, readPayment } from '../readers';
import { withRowPayment } from './changeRows';
import { draftOn } from './draftOn';

const ESCROW_LIKELY_ABOVE = 1.1;

/** What the terms on the screen give, on `draft`, the debt with no payment typed. */
const computedPayment = (draft, { aprPercent, nextMonth, rows }) => {
    const { saved, ledger } = draft;
    const nominal = nominalApr(aprPercent, saved.rateBasis);
    if (isPaidOff(draft)) return null;
    if (saved.minimum) return minimumOn(saved.minimum, ledger.balance, nominal);
    if (rows.some(({ kind }) => kind === 'interestOnly')) {
        return interestOnlyPayment(ledger.balance, nominal);
    }
    return paymentToEndOnTerm(draft, nextMonth, nominal);
};

/** The saved payment in force, or what its formula has come to. */
const paymentInForce = (debt) => {
    const bill = comingBill(debt);
    return bill && isInterestOnly(debt.saved, bill.month) ? bill.payment : termsToday(debt).payment;
};

/** Whether a saved debt's loan is another one now, so that a computed payment must follow. */
const isNewLoan = (draft, debt, facts) => {
    const [now, was] = [draft.saved, debt.saved];
    if (!equal(now.minimum, was.minimum)) return true;
    // A plan goes on paying what a falling minimum gives up.
    if (now.minimum && debt.entries.some(isPayment)) return false;
    // An instalment for a paid-off debt's last cents, or over months that have gone by, is no use.
    if (isPaidOff(debt) && !facts.statesBalance) return false;
    if (facts.termHasRunOut || isOutOfDate(draft)) return false;
    const interestOnly = (changes) => changes.some(({ kind }) => kind === 'interestOnly');
    return (
        facts.termChanged ||
        draft.ledger.balance !== debt.ledger.balance ||
        facts.aprPercent !== termsToday(debt).aprPercent ||
        now.rateBasis !== was.rateBasis ||
        now.balloon !== was.balloon ||
        interestOnly(facts.rows) !==
            interestOnly(was.changes.filter(({ date }) => date > debt.today))
    );
};

/**
 * The Payment field. It is the user's own figure where one was typed, now or before, and otherwise
 * the `computed` one. A typed payment of null hands it back. `source` holds the saved one.
 */
export const readPaymentField = (typed, { debt }, draft, facts) => {
    const { source, readable } = facts;
    const computed = readable ? computedPayment(draft, facts) : null;
    const { minimum } = draft.saved;
    const own = minimum ? undefined : typed.payment;
    const keepsOwn = own === undefined && !minimum && Boolean(source.paymentIsManual);
    const newLoan = !debt || isNewLoan(draft, debt, facts);
    const follows = own === null || (own === undefined && !keepsOwn && newLoan);

    const usual = follows
        ? (computed ?? (isPaidOff(draft) ? source.payment : null))
        : paymentInForce(draft);
    const text = own ?? (usual ? amountText(usual) : '');
    const payment = readPayment(text).value;
    const mayBeEscrow = draft.saved.type === 'mortgage' && !draft.saved.escrow && !typed.noEscrow;
    const farAbove = own && computed && payment > computed * ESCROW_LIKELY_ABOVE;
    return {
        text,
        /** How much of a typed mortgage payment may be escrow; null where that is not in doubt. */
        mayHoldEscrow: mayBeEscrow && farAbove ? payment - computed : null,
        newLoan,
        follows,
        isKept: own === undefined && !follows,
        waitsOnOthers: !readable,
        computed: debt && isOutOfDate(draft) && own !== null ? null : computed,
        payment,
        paymentIsManual: typeof own === 'string' || keepsOwn,
    };
};

/**
 * The rows, each with the payment that clears the debt on time under its new terms, unless the user
 * has given one. `savedWith(rows)` is the debt as it would be saved.
 */
export const withProposedPayments = (rows, context, { savedWith, entries, proposes, newLoan }) => {
    let proposed = rows;
    let follows = newLoan;
    const dated = rows.filter(({ change }) => change);
    for (const row of dated.sort((a, b) => a.change.date.localeCompare(b.change.date))) {
        const { kind, change } = row;
        follows ||= row.edited;
        if (change.paymentIsManual || !follows) continue;
        const replace = (payment) =>
            proposed.map((each) => (each.key === row.key ? withRowPayment(row, payment) : each));
        const saved = savedWith(replace(null));
        const wanted = proposes && (kind === 'interestOnly' || change.aprPercent !== undefined);
        const { aprPercent } = termsOn(saved, change.date);
        proposed = replace(
            wanted &&
                paymentToEndOnTerm(
                    draftOn(saved, entries, context),
                    firstMonthUnder(saved, change),
                    nominalApr(aprPercent, saved.rateBasis),
                ),
        );
    }
    return proposed;
};
