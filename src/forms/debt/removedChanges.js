import { keyOf } from './changeRows';

/**
 * A saved debt without the changes whose keys are `removed`. An offer that goes hands its usual rate
 * back to the time before it. Where that is the rate in force, it is the `usualApr` to fill in, so
 * that the editor can ask from when.
 */
export const withoutRemoved = (was, removed = [], today) => {
    if (removed.length === 0) return { was };
    const terms = [was, ...was.changes].map((each) => ({ ...each }));
    let usualApr;
    for (let at = terms.length - 1; at > 0; at--) {
        if (!removed.includes(keyOf(terms[at]))) continue;
        const [{ kind, date, aprPercent }] = terms.splice(at, 1);
        if (kind !== 'offer' || aprPercent === undefined) continue;
        const source = terms.slice(0, at).findLast((each) => each.aprPercent !== undefined);
        if (date > today && !(source.date > today)) usualApr = aprPercent;
        else source.aprPercent = aprPercent;
    }
    const [base, ...changes] = terms;
    return { was: { ...base, changes }, usualApr };
};
