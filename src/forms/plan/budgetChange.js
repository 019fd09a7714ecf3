import { object } from 'yup';
import { heldIn, monthKey } from '../../engine';
import { budgetChangeSaved } from '../../store/actions';
import { extraText, readExtra } from '../readers';
import { readable } from '../rules';

// Elsewhere an empty extra is 0. Here that would stop the extra by an oversight.
const readNewAmount = (text) =>
    text.trim() ? readExtra(text) : { error: 'Enter the amount, or 0' };

export const BUDGET_CHANGE_SCHEMA = object({ amount: readable(readNewAmount) });

/** A change in the first month that can have one, to whichever the plan holds. */
export const newBudgetChange = (id, { startMonth }, plan) => ({
    id,
    month: monthKey(startMonth + 1),
    holds: heldIn(plan, startMonth).holds,
    amount: null,
});

/** A budget change with what was `typed` over it, and any other that it `replaces` in its month. */
export const readBudgetChange = (plan, before, typed) => {
    const texts = {
        amount: before.amount === null ? '' : extraText(before.amount) || '0',
        holds: before.holds,
        month: before.month,
        ...typed,
    };
    const { month, holds } = texts;
    const change = { id: before.id, month, holds, amount: readNewAmount(texts.amount).value };
    return {
        texts,
        replaces: plan.budgetChanges.find(
            ({ id, month: its }) => its === month && id !== before.id,
        ),
        item: change.amount === undefined ? null : { ...change, kind: 'change' },
        action: budgetChangeSaved(change),
    };
};
