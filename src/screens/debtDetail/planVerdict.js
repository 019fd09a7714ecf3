import { savings, standingMoney } from '../../engine';
import { monthName } from '../../utils/dates';
import { savingVerdict } from '../../utils/savingWording';
import { payoffLabel } from '../../utils/wording';

/** One projection against another, which is named by `against`, as a `text` and its `tone`. */
export const verdictOn = (projection, baseline, money, against) => {
    const saved = savings(projection, baseline);
    if (saved) return savingVerdict(saved, money, against);
    if (projection.date) {
        return {
            tone: 'gain',
            text: `Ends in ${payoffLabel(projection)}; ${against} does not finish`,
        };
    }
    return baseline.date
        ? { tone: 'cost', text: `Does not finish; ${against} ends in ${payoffLabel(baseline)}` }
        : { tone: 'cost', text: 'Still does not finish' };
};

const extraLine = (now, after, money) => {
    const [was, is] = [now, after].map(({ household, plan }) => standingMoney(household, plan));
    if (was.total === is.total) return false;
    if (is.holds === 'total') {
        return `Your monthly total goes from ${money.due(was.total)} to ${money.due(is.total)}.`;
    }
    return was.extra > 0 && `This replaces your extra of ${money(was.extra)}.`;
};

/** What a what-if does to the whole plan. `now` and `after` have its household and projection. */
export const whatIfVerdict = (now, after, lumpSum, money) => {
    if (after.error) return { tone: 'cost', text: after.error };
    const { projection, household } = after;
    const details = [
        projection.date && `Debt-free in ${payoffLabel(projection)}, with this debt first.`,
        extraLine(now, after, money),
        lumpSum > 0 && `The lump sum becomes a one-off in ${monthName(household.startMonth)}.`,
    ];
    return {
        ...verdictOn(projection, now.projection, money, 'your plan today'),
        detail: details.filter(Boolean).join(' '),
    };
};

/** The same once it has been applied. */
export const appliedVerdict = ({ household, projection }, { extra, lumpSum }, money) => {
    const sent = [
        extra > 0 && `its extra of ${money(extra)}`,
        lumpSum > 0 && `a one-off of ${money(lumpSum)} in ${monthName(household.startMonth)}`,
    ];
    return {
        tone: 'gain',
        text: `Your plan sends ${sent.filter(Boolean).join(' and ')} to this debt first`,
        detail: projection.date && `Debt-free in ${payoffLabel(projection)}.`,
    };
};
