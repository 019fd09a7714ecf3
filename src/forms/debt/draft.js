import { DEBT_TYPES } from '../../constants/catalog';
import {
    builtUpInterest,
    changesToCome,
    defersInterest,
    dueIn,
    earlierOf,
    firstProjectedMonth,
    isActive,
    monthOf,
    PLAIN_TERMS,
} from '../../engine';
import { debtSaved, entriesSaved, together } from '../../store/actions';
import { readName } from '../readers';
import { withClearsInTerm, withFormerBills, withFormulaSince } from './afterEdit';
import { readBalanceFields, readOriginalBalance } from './balanceFields';
import { readDates, readSchedule } from './calendarFields';
import { inDateOrder, readChangeRows, rowTexts, withBuiltUp } from './changeRows';
import { impliedRateOf } from './crossChecks';
import { draftOn } from './draftOn';
import { readEscrow } from './escrowField';
import { readPaymentField } from './paymentField';
import { askedUnder, withProposedPayments } from './proposedPayments';
import { readRate, worksOutRate } from './rateField';
import { withoutRemoved } from './removedChanges';
import { readSpending } from './spendingField';
import { readTermFields } from './termFields';
import { sourceOf, withPayment } from './termsInForce';

const FIRST_TYPE = 'personal';

/** A debt of this type with nothing typed. Its cent stands in for figures that are still missing. */
const typicalDebt = (type, { fresh, today }) => {
    const { aprPercent, termMonths, rollsOver } = DEBT_TYPES.get(type);
    return {
        id: fresh.debtId,
        name: '',
        type,
        originalBalance: 1,
        aprPercent,
        termMonths,
        termStartsOn: today,
        payment: 1,
        paymentIsManual: false,
        startDate: today,
        dueDay: 1,
        createdAt: fresh.createdAt,
        enteredOn: today,
        clearsInTerm: false,
        ...PLAIN_TERMS,
        rollsOver,
    };
};

/** The changes that `was` still has to come, with what the ledger of `debt` makes of them. */
const savedChangesToCome = (was, debt) =>
    changesToCome({ ...debt, saved: was }).map((change) => ({
        ...change,
        asked: change.proposed && askedUnder(debt, change),
        builtUp:
            defersInterest(change) &&
            isActive(debt) &&
            builtUpInterest(debt, change, firstProjectedMonth(debt, monthOf(debt.today))),
    }));

const savedFrom = ({ base, past }, rows) => ({
    ...base,
    changes: inDateOrder([...past, ...rows.map(({ change }) => change)]),
});

const withBase = (history, terms) => ({ ...history, base: { ...history.base, ...terms } });

/** Every field but the payment and the escrow, which are worked out from these. */
const readLoan = (typed, context, impliedApr) => {
    const { debt, today } = context;
    const type = typed.type ?? debt?.saved.type ?? FIRST_TYPE;
    const { was, usualApr } = withoutRemoved(
        debt?.saved ?? typicalDebt(type, context),
        typed.removed,
        today,
    );
    const name = typed.name ?? was.name;
    const original = readOriginalBalance(typed, context);
    const dates = readDates(typed, context);
    const terms = readTermFields(typed, was, { today, dueDay: dates.dueDay });
    const base = {
        ...was,
        ...terms.terms,
        name: readName(name).value ?? was.name,
        type,
        originalBalance: original.value ?? was.originalBalance,
        dueDay: dates.dueDay,
        startDate: dates.startDate,
        billsFrom: dates.billsFrom,
    };
    const past = was.changes.filter(({ date }) => date <= today);
    const rate = readRate(typed, context, { base, past }, impliedApr ?? usualApr);
    const spending = readSpending(typed, context, rate.history);
    const rows = readChangeRows(typed, context, debt ? savedChangesToCome(was, debt) : [], base);

    const saved = savedFrom(spending.history, rows);
    const balance = readBalanceFields(typed, context, {
        saved,
        originalText: original.text,
        usualDate: dates.usualDate,
    });
    const schedule = readSchedule(typed, context, { saved, entries: balance.entries });
    const parts = [dates, terms, rate, spending, balance];
    return {
        texts: Object.assign(
            { name, type, originalBalance: original.text },
            ...[...parts, schedule].map(({ texts }) => texts),
        ),
        readable:
            original.value !== undefined &&
            parts.every((part) => part.readable) &&
            (schedule.readable || Boolean(base.minimum)),
        history: withBase(spending.history, schedule.terms),
        ...{ original, balance, rate, schedule, past, rows },
    };
};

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
