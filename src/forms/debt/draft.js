import { DEBT_TYPES } from '../../constants/catalog';
import { dueIn, earlierOf, firstProjectedMonth, isActive, monthOf } from '../../engine';
import { debtSaved, entriesSaved, together } from '../../store/actions';
import { withClearsInTerm, withFormerBills, withFormulaSince } from './afterEdit';
import { rowTexts, withBuiltUp } from './changeRows';
import { impliedRateOf } from './crossChecks';
import { draftOn } from './draftOn';
import { readEscrow } from './escrowField';
import { readLoan } from './loanFields';
import { readPaymentField } from './paymentField';
import { withProposedPayments } from './proposedPayments';
import { worksOutRate } from './rateField';
import { savedFrom, sourceOf, withBase, withPayment } from './termsInForce';

const actionFor = (saved, { entry, resaved }, debt) => {
    const action = debtSaved({
        debt: saved,
        entry: debt?.entries.includes(entry) ? null : entry,
        before: debt?.saved,
    });
    return resaved.length > 0 ? together([action, entriesSaved(resaved)]) : action;
};

const readAtRate = (typed, context, impliedApr) => {
    const { debt, today } = context;
    const { history, readable, ...loan } = readLoan(typed, context, impliedApr);
    const { balance, rate, schedule } = loan;
    const { entries } = balance;
    const savedWith = (terms, rows) => withFormulaSince(savedFrom(terms, rows), context);

    // A new debt is worked out from its first bill, even where that is already past.
    const firstDue = dueIn(history.base, schedule.nextMonth);
    const asOf = { ...context, today: debt ? today : earlierOf(today, firstDue) };
    const unpriced = draftOn(savedWith(history, loan.rows), entries, asOf);
    const payment = readPaymentField(typed, context, unpriced, {
        ...schedule,
        readable,
        rows: loan.rows,
        aprPercent: rate.aprPercent,
        source: sourceOf(history, 'payment'),
        restated: balance.restated,
    });
    const knowsTerms = !rate.isTypical && !schedule.isTypical && !worksOutRate(typed);
    const escrow = readEscrow(typed, context, { was: history.base, payment, knowsTerms });
    const complete = readable && escrow.readable && payment.amount !== undefined;

    const withEscrow = withBase(history, { escrow: escrow.amount });
    const priced =
        complete && (!payment.isKept || escrow.deducted > 0)
            ? withPayment(withEscrow, {
                  payment: escrow.repays,
                  paymentIsManual: payment.isManual,
              })
            : withEscrow;
    const pricedWith = (rows) => withFormerBills(savedWith(priced, rows), entries, context);

    const open = isActive(unpriced);
    const builtUpTo = open
        ? firstProjectedMonth(unpriced, monthOf(asOf.today))
        : schedule.nextMonth;
    let rows = loan.rows.map((row) => withBuiltUp(row, unpriced, builtUpTo));
    if (complete && open) {
        rows = withProposedPayments(rows, asOf, {
            savedWith: pricedWith,
            entries,
            // A card's payment has no term to meet.
            proposes: !history.base.minimum && !DEBT_TYPES.get(history.base.type).isCard,
            newLoan: payment.newLoan || (payment.amount !== payment.inForce && complete),
        });
    }

    const allComputed = payment.follows && rows.every(({ change }) => change?.proposed);
    const saved = withClearsInTerm(pricedWith(rows), entries, asOf, allComputed);
    return {
        ...loan,
        texts: { ...loan.texts, ...payment.texts, ...escrow.texts, ...rowTexts(rows) },
        ...{ typed, context, complete, payment, escrow, rows },
        debt: draftOn(saved, entries, asOf),
        action: actionFor(saved, balance, debt),
    };
};

/**
 * The editor's reading of what was typed, in an EditorContext: each field's text, the `debt` as it
 * would be saved, and the `action` that saves it. Where a figure is missing or mistyped, it is not
 * `complete`.
 */
export const readDebtDraft = (typed, context) => {
    const first = readAtRate(typed, context);
    if (!worksOutRate(typed)) return first;
    const hasFigures = first.complete;
    const hasTerm = isActive(first.debt) && !first.debt.saved.minimum;
    const implied = hasFigures && hasTerm ? impliedRateOf(first) : null;
    const reading =
        implied === null
            ? { ...first, complete: false, texts: { ...first.texts, apr: '' } }
            : readAtRate(typed, context, implied);
    return { ...reading, rate: { ...reading.rate, isWorkedOut: true, hasFigures } };
};
