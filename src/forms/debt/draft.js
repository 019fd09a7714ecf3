import equal from 'fast-deep-equal';
import { DEBT_TYPES } from '../../constants/catalog';
import {
    builtUpInterest,
    changesToCome,
    defersInterest,
    dueIn,
    isOutOfDate,
    earlierOf,
    firstProjectedMonth,
    formerBillsFor,
    isActive,
    isEnoughForTerm,
    isPayment,
    monthOf,
    PLAIN_TERMS,
    termsToday,
} from '../../engine';
import { debtSaved } from '../../store/actions';
import {
    amountText,
    extraText,
    rateText,
    readApr,
    readBalance,
    readExtra,
    readName,
} from '../readers';
import { likelyDay } from '../rules';
import { readBalanceFields, statesBalance } from './balanceFields';
import { readDates, readSchedule } from './calendarFields';
import { inDateOrder, keyOf, readChangeRows, rowTexts, withBuiltUp } from './changeRows';
import { draftOn } from './draftOn';
import { readPaymentField, withProposedPayments } from './paymentField';
import { readTermFields } from './termFields';
import { changedOn, corrected, sourceOf, withPayment } from './termsInForce';

/**
 * What the editor is working on.
 *
 * @typedef {object} EditorContext
 * @property {Debt} [debt] The one being edited.
 * @property {string} today
 * @property {string} openedOn
 * @property {boolean} roundUpTen
 * @property {{ debtId, entryId, createdAt }} fresh For whatever is new, so a retry makes no second.
 */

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

const savedChangesToCome = (debt) =>
    changesToCome(debt).map((change) => ({
        ...change,
        asked: termsToday({ ...debt, today: change.date }).payment,
        builtUp:
            defersInterest(change) &&
            isActive(debt) &&
            builtUpInterest(debt, change, firstProjectedMonth(debt, monthOf(debt.today))),
    }));

/** A new rate leaves logged payments as they were, unless the user says it was always so. */
const readRate = (typed, { debt, today }, history) => {
    const inForce = sourceOf(history, 'aprPercent');
    const apr = typed.apr ?? rateText(inForce.aprPercent);
    const { value } = readApr(apr);
    const aprPercent = value ?? inForce.aprPercent;
    const asksWhen = aprPercent !== inForce.aprPercent && Boolean(debt?.entries.some(isPayment));
    const texts = { apr, rateWas: typed.rateWas ?? 'changed', rateDate: typed.rateDate ?? today };
    const dated = asksWhen && texts.rateWas === 'changed';
    return {
        texts,
        readable: value !== undefined,
        aprPercent,
        asksWhen,
        dated,
        inForceSince: inForce.date,
        history: dated
            ? changedOn(history, likelyDay(texts.rateDate, today), { aprPercent })
            : corrected(history, 'aprPercent', { aprPercent }),
    };
};

/** New charges that logged payments have already met stay as they were. */
const readSpending = (typed, { debt, today }, history) => {
    const inForce = sourceOf(history, 'spending').spending;
    const text = typed.spending ?? extraText(inForce);
    const { value } = readExtra(text);
    const spending = value ?? inForce;
    const dated = spending !== inForce && Boolean(debt?.entries.some(isPayment));
    return {
        texts: { spending: text },
        readable: value !== undefined,
        history: dated
            ? changedOn(history, today, { spending })
            : corrected(history, 'spending', { spending }),
    };
};

/** Balances from before a formula was chosen must not raise its budget. */
const withFormulaSince = (saved, { debt, today }) => {
    const isChosen =
        debt &&
        ((saved.minimum && !equal(saved.minimum, debt.saved.minimum)) ||
            interestOnlyPeriods(saved) > interestOnlyPeriods(debt.saved));
    return isChosen ? { ...saved, formulaSince: today } : saved;
};

const interestOnlyPeriods = ({ changes }) =>
    changes.filter(({ kind }) => kind === 'interestOnly').length;

const savedFrom = ({ base, past }, rows) => ({
    ...base,
    changes: inDateOrder([...past, ...rows.map(({ change }) => change)]),
});

const withFormerBills = (saved, entries, context) => {
    const { debt } = context;
    if (!debt || equal({ ...saved, name: debt.saved.name }, debt.saved)) return saved;
    const after = draftOn({ ...saved, formerBills: [] }, entries, context);
    return { ...saved, formerBills: formerBillsFor(debt, after) };
};

/** Only a payment that is enough for its term may fold a few days of interest into its last. */
const withClearsInTerm = (saved, entries, context, allComputed) => {
    const was = context.debt?.saved;
    const draft = draftOn(saved, entries, { today: context.today });
    const untouched = was && equal({ ...saved, name: was.name }, was);
    if (untouched || !isActive(draft) || isOutOfDate(draft)) return saved;
    return { ...saved, clearsInTerm: allComputed || isEnoughForTerm(draft, context.debt) };
};

/**
 * The editor's reading of what was typed: each field's text, the `debt` as it would be saved, and
 * the `action` that saves it. Where a figure is missing or mistyped, it is not `complete`.
 */
export const readDebtDraft = (typed, context) => {
    const { debt, today } = context;
    const type = typed.type ?? debt?.saved.type ?? FIRST_TYPE;
    const was = debt?.saved ?? typicalDebt(type, context);
    const name = typed.name ?? was.name;
    const originalText = typed.originalBalance ?? (debt ? amountText(was.originalBalance) : '');
    const originalBalance = readBalance(originalText).value;
    const { isCard, termMonths: typicalTerm } = DEBT_TYPES.get(type);

    const dates = readDates(typed, context);
    const terms = readTermFields(typed, was, { today, dueDay: dates.dueDay });
    const past = was.changes.filter(
        (change) => change.date <= today && !typed.removed?.includes(keyOf(change)),
    );
    const rate = readRate(typed, context, {
        past,
        base: {
            ...was,
            ...terms.terms,
            name: readName(name).value ?? was.name,
            type,
            originalBalance: originalBalance ?? was.originalBalance,
            dueDay: dates.dueDay,
            startDate: dates.startDate,
            billsFrom: dates.billsFrom,
        },
    });

    const spending = readSpending(typed, context, rate.history);

    let rows = readChangeRows(typed, debt ? savedChangesToCome(debt) : [], terms.terms.minimum);
    const unscheduled = savedFrom(spending.history, rows);
    const { usualDate } = dates;
    const balance = readBalanceFields(typed, context, {
        saved: unscheduled,
        originalText,
        usualDate,
    });
    const { entries } = balance;
    const schedule = readSchedule(typed, context, { saved: unscheduled, entries, typicalTerm });
    const history = { ...spending.history, base: { ...spending.history.base, ...schedule.terms } };
    const savedWith = (payment, someRows) =>
        withFormulaSince(
            savedFrom(payment ? withPayment(history, payment) : history, someRows),
            context,
        );

    // A new debt is worked out from its first bill, even where that is already past.
    const firstDue = dueIn(history.base, schedule.nextMonth);
    const asOf = { ...context, today: debt ? today : earlierOf(today, firstDue) };
    const unpriced = draftOn(
        savedWith(debt ? null : { paymentIsManual: false }, rows),
        entries,
        asOf,
    );
    const parts = [dates, terms, rate, spending, balance];
    const readable =
        originalBalance !== undefined &&
        parts.every((part) => part.readable) &&
        (schedule.readable || Boolean(terms.terms.minimum));
    const payment = readPaymentField(typed, context, unpriced, {
        ...schedule,
        readable,
        rows,
        aprPercent: rate.aprPercent,
        source: debt ? sourceOf(history, 'payment') : {},
        statesBalance: statesBalance(typed),
    });
    const complete = readable && payment.payment !== undefined;
    const { paymentIsManual } = payment;
    const pricedWith = (someRows) =>
        savedWith(
            complete && !payment.isKept ? { payment: payment.payment, paymentIsManual } : null,
            someRows,
        );

    const open = isActive(unpriced);
    const builtUpTo = open
        ? firstProjectedMonth(unpriced, monthOf(asOf.today))
        : schedule.nextMonth;
    rows = rows.map((row) => withBuiltUp(row, builtUpTo));
    if (complete && open) {
        rows = withProposedPayments(
            rows,
            { today: asOf.today },
            {
                savedWith: pricedWith,
                entries,
                // A card's payment has no term to meet.
                proposes: !terms.terms.minimum && !isCard,
                newLoan: payment.newLoan,
            },
        );
    }

    const allComputed = payment.follows && !rows.some(({ change }) => change?.paymentIsManual);
    const saved = withClearsInTerm(
        withFormerBills(pricedWith(rows), entries, context),
        entries,
        asOf,
        allComputed,
    );
    const entry = debt?.entries.includes(balance.entry) ? null : balance.entry;
    return {
        texts: {
            name,
            type,
            originalBalance: originalText,
            payment: payment.text,
            ...Object.assign({}, ...[...parts, schedule].map(({ texts }) => texts)),
            ...rowTexts(rows),
        },
        typed,
        context,
        complete,
        balance,
        rate,
        schedule,
        payment,
        past,
        rows,
        debt: draftOn(saved, entries, asOf),
        action: debtSaved({ debt: saved, entry, before: debt?.saved }),
    };
};
