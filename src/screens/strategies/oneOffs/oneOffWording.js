import { isPastOneOff, monthOf, oneOffEffect } from '../../../engine';
import { formatMonth, formatMonthName } from '../../../utils/dates';
import { duration } from '../../../utils/wording';

/** "$2,000.00 in Apr 2027", or "$2,000.00 every Apr from 2027". */
export const oneOffTitle = ({ amount, month, yearly }, money) => {
    const day = `${month}-01`;
    const when = yearly
        ? `every ${formatMonthName(day)} from ${month.slice(0, 4)}`
        : `in ${formatMonth(day)}`;
    return `${money.due(amount)} ${when}`;
};

/** What one of a plan's one-offs saves, or why it saves nothing, as a `text` and its `tone`. */
export const oneOffVerdict = (oneOff, { household, plan, active }, money) => {
    const idle = (text) => ({ tone: 'muted', text });
    if (isPastOneOff(oneOff, household)) return idle('Past, so no longer in the plan');
    if (plan.strategy === 'minimum') return idle('Minimum-only ignores it');
    if (!active.date) return idle('The plan still does not finish');
    if (monthOf(oneOff.month) > monthOf(active.date)) return idle('Comes after you are debt-free');
    const { saved, finishes } = oneOffEffect(household, plan, active, oneOff);
    if (finishes) return { tone: 'gain', text: 'The plan finishes only with it' };
    const gains = [
        saved.interest > 0 && `${money(saved.interest)} in interest`,
        saved.months > 0 && duration(saved.months),
    ].filter(Boolean);
    if (gains.length === 0) return idle('Saves no interest or time');
    return { tone: 'gain', text: `Saves ${gains.join(' and ')}` };
};
