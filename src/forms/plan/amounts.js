import { heldIn, holding, standingMoney } from '../../engine';
import { readExtra } from '../readers';

/**
 * An edit of the monthly extra or total, which counts as it is typed.
 *
 * @typedef {object} Typing
 * @property {'extra' | 'total'} field
 * @property {string} text
 * @property {?string} error
 * @property {{ holds, amount }} before What the plan held when the edit began.
 * @property {{ holds, amount }} held What the plan is to hold now.
 */

// An empty extra is 0. An empty total is only a step on the way to another.
const isClearedTotal = ({ field, text }) => field === 'total' && !text.trim();

/**
 * The Typing after a key, given the `last` and what the plan now holds. Text that cannot be read
 * takes back the whole edit: "1k" must not leave the 1 that was readable on the way.
 */
export const typedInto = (last, held, field, text) => {
    const before = last?.field === field ? last.before : held;
    const { value, error } = readExtra(text);
    const counts = !error && !isClearedTotal({ field, text });
    return { field, text, error, before, held: counts ? { holds: field, amount: value } : before };
};

/** The Typing once its field is left: a later slip goes back only as far as this. */
export const afterLeaving = (typing) =>
    !typing || isClearedTotal(typing) ? null : { ...typing, before: typing.held };

/** Whichever of the two a plan holds, at the amount that gives it an `extra`. */
export const heldForExtra = (household, plan, extra) => {
    const month = household.startMonth;
    if (heldIn(plan, month).holds === 'extra') return { holds: 'extra', amount: extra };
    // Only an ample total shows all the rollover that comes out of it before any extra.
    const ample = holding(plan, { holds: 'total', amount: Number.MAX_SAFE_INTEGER }, month);
    const { total, extra: most } = standingMoney(household, ample);
    return { holds: 'total', amount: total - most + extra };
};
