import { object } from 'yup';
import { monthKey } from '../../engine';
import { skipSet, together } from '../../store/actions';

export const SKIP_SCHEMA = object();

export const skipEnded = (month) => skipSet({ month, skipped: false });

/** The first month of a plan that is not skipped yet. */
export const nextToSkip = ({ startMonth }, { skips }) => {
    let month = startMonth;
    while (skips.includes(monthKey(month))) month++;
    return monthKey(month);
};

/** A skip in the month that was picked. One that is `saved` already moves there. */
export const readSkip = (before, typed) => {
    const { month = before.month } = typed;
    const skipped = skipSet({ month, skipped: true });
    return {
        texts: { month },
        item: { id: month, month, kind: 'skip' },
        action: before.saved ? together([skipEnded(before.month), skipped]) : skipped,
    };
};
