import { firstDueDate, isDay, neverClears, projectDebt, trailRow } from '../../engine';
import { debtSaved } from '../../store/changes';
import { paymentAsPlanned } from '../../store/selectors';
import { readName } from '../../forms/fields';
import { figuresOf, loneOpening } from './figures';

const firstDueOf = ({ startDate }, { dueDay, payment }, { debt, today }) =>
    firstDueDate({ dueDay, startDate, payment }, debt?.entries ?? [], today);

/** Where the draft leads, or null while it lacks a figure. */
export const previewOf = (draft, figures, context, roundUpTen) => {
    const { balance, aprPercent, payment, dueDay } = figures;
    if (!balance || !payment || !dueDay || aprPercent === undefined) return null;
    if (!isDay(draft.startDate)) return null;
    const debt = {
        ...figures,
        payment: paymentAsPlanned(payment, roundUpTen),
        firstDue: firstDueOf(draft, figures, context),
    };
    const projection = projectDebt(debt);
    return {
        ...projection,
        payment: debt.payment,
        neverClears: neverClears(debt),
        lastPayment: projection.months && trailRow(projection.schedule, projection.months).payment,
    };
};

/** The change that saves a valid draft. `fresh` holds the ids and time for whatever is new. */
export const changeFor = (draft, context, fresh) => {
    const { debt } = context;
    const figures = figuresOf(draft, context);
    const { originalBalance, aprPercent, termMonths, payment, dueDay, balanceEntry } = figures;
    const firstDue = firstDueOf(draft, figures, context);
    const sameTerm = termMonths === debt?.termMonths && firstDue === debt.firstDue;
    const id = debt?.id ?? fresh.debtId;
    const opening = loneOpening(debt);
    // A balance dated no later than a lone opening one corrects it.
    const corrects = draft.balanceAsOf <= opening?.date && { id: opening.id, opening: true };
    return debtSaved({
        debt: {
            id,
            name: readName(draft.name).value,
            type: draft.type,
            originalBalance,
            aprPercent,
            termMonths: sameTerm ? debt.saved.termMonths : termMonths,
            termStartsOn: sameTerm ? debt.saved.termStartsOn : firstDue,
            payment,
            paymentIsManual: Boolean(draft.typed.payment),
            startDate: draft.startDate,
            dueDay,
            createdAt: debt?.createdAt ?? fresh.createdAt,
        },
        entry: balanceEntry && {
            id: fresh.entryId,
            debtId: id,
            ...balanceEntry,
            ...corrects,
            date: draft.balanceAsOf,
        },
    });
};
