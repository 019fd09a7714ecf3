import { dayIn, laterOf, paymentsForRow } from '../../src/engine';
import { balanceSchema, readBalanceDraft } from '../../src/forms/balance/draft';
import { selectSurroundings } from '../../src/forms/debt/context';
import { readDebtDraft } from '../../src/forms/debt/draft';
import { editDebtDraft } from '../../src/forms/debt/edits';
import { debtSchema } from '../../src/forms/debt/schema';
import { editPaymentDraft, readPaymentDraft } from '../../src/forms/payment/draft';
import { paymentSchema } from '../../src/forms/payment/schema';
import { errorsOf } from '../../src/forms/rules';
import { entriesSaved, planChanged } from '../../src/store/actions';
import {
    selectDebt,
    selectExactMoney,
    selectMonthList,
    selectProjection,
    selectToday,
} from '../../src/store/selectors';
import { sessionChanged } from '../../src/store/session';
import { storedData, TODAY } from './storedData';
import { launchStore } from './stores';

const typeAll = (fields, edit) =>
    Object.entries(fields).reduce((typed, [name, value]) => edit(typed, name, value), {});

/** Someone using the real forms' rules and the real store, with no screen. A debt's id is its name. */
export const borrower = async (data = {}, today = TODAY) => {
    const app = await launchStore(storedData(data));
    let ids = 0;
    const newId = () => `entry-${++ids}`;
    const debt = (id) => app.select(selectDebt, id);
    const list = () => app.select(selectMonthList);
    const goTo = (day) => app.dispatch(sessionChanged({ today: day }));
    const must = async (action) => {
        const result = await app.dispatch(action);
        if (result.error) throw new Error(result.error);
        return result;
    };
    const form = (reading, schema) => {
        const errors = errorsOf(schema, reading);
        const save = () => {
            if (Object.keys(errors).length > 0) throw new Error(JSON.stringify(errors));
            return must(reading.action);
        };
        return { ...reading, errors, save };
    };
    const editor = (id, fields) => {
        const day = app.select(selectToday);
        const context = {
            debt: debt(id),
            openedOn: day,
            ...app.select(selectSurroundings),
            fresh: { debtId: id, entryId: newId(), createdAt: `${day}T12:00:00.000Z` },
        };
        const typed = typeAll(context.debt ? fields : { name: id, ...fields }, editDebtDraft);
        return form(readDebtDraft(typed, context), debtSchema);
    };
    const payment = (debtId, fields = {}, { id = newId(), fromList = false } = {}) => {
        const context = {
            debt: debt(debtId),
            id,
            fromList,
            listed: list().rows.find((row) => row.debt.id === debtId),
            money: app.select(selectExactMoney),
        };
        return form(readPaymentDraft(typeAll(fields, editPaymentDraft), context), paymentSchema);
    };
    const balance = (id, typed) =>
        form(
            readBalanceDraft(typed, {
                ...app.select(selectSurroundings),
                debt: debt(id),
                id: newId(),
            }),
            balanceSchema,
        );
    const mark = (row) => must(entriesSaved(paymentsForRow(row, newId), [row.debt]));

    /** Ticks off the month's list, each row on its due day. `afterEach` gets the row as it was. */
    const payMonth = async (afterEach) => {
        const { month } = list();
        const dayOf = (row) => row.dueBy ?? dayIn(month, row.debt.saved.dueDay);
        const soonest = () =>
            list()
                .rows.filter(({ left }) => left > 0)
                .sort((a, b) => dayOf(a).localeCompare(dayOf(b)))[0];
        for (let row; (row = soonest());) {
            await goTo(laterOf(app.select(selectToday), dayOf(row)));
            const seen = list().rows.find((each) => each.debt.id === row.debt.id && each.left > 0);
            if (!seen) continue;
            await mark(seen);
            afterEach?.(seen);
        }
        await goTo(dayIn(month + 1, 1));
    };

    await goTo(today);
    return {
        ...app,
        ...{ newId, debt, list, goTo, must, editor, payment, balance, mark, payMonth },
        row: (id) => list().rows.find((row) => row.debt.id === id),
        debtFree: () => app.select(selectProjection).date?.slice(0, 7),
    };
};

/** A borrower who has typed in a household from `everyTerm`, with any `more` fields on each debt. */
export const borrowerWith = async ({ today, debts, plan }, more = {}) => {
    const user = await borrower({}, today);
    for (const [id, fields] of debts) await user.editor(id, { ...fields, ...more }).save();
    await user.must(planChanged(plan));
    return user;
};
