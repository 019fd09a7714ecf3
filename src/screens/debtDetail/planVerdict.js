import { monthOf, nextChangeIn, savings, standingMoney, targetOrder } from '../../engine';
import { monthName } from '../../utils/dates';
import { savingVerdict } from '../../utils/savingWording';
import { payoffLabel } from '../../utils/wording';
import { shortName } from '../strategies/shortName';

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

const totalLine = (now, after, money) => {
    const [was, is] = [now, after].map(({ household, plan }) => standingMoney(household, plan));
    return (
        is.holds === 'total' &&
        was.total !== is.total &&
        `Your monthly total goes from ${money.due(was.total)} to ${money.due(is.total)}.`
    );
};

const targetName = ({ household: { debts, loans }, plan }, debtId) => {
    const [first] = targetOrder(loans, plan);
    return first === debtId ? 'this debt' : shortName(debts.find(({ id }) => id === first));
};

const onTopLine = (now, after, debtId, money) => {
    const change = nextChangeIn(now.household, now.plan);
    const until = change ? ` until ${monthName(monthOf(change))}` : '';
    const { extra } = standingMoney(now.household, now.plan);
    return `On top of your ${money(extra)} extra${until}, which goes to ${targetName(after, debtId)} first.`;
};

const sentences = (lines) => lines.filter(Boolean).join(' ');

/**
 * What a what-if does to the whole plan, `onTop` of its extra or as its extra. `now` and `after`
 * have the household, plan and projection.
 */
export const whatIfVerdict = (now, after, { debtId, lumpSum, onTop }, money) => {
    if (after.error) return { tone: 'cost', text: after.error };
    const { projection, household } = after;
    const first = onTop ? '' : ', with this debt first';
    return {
        ...verdictOn(projection, now.projection, money, 'your plan today'),
        detail: sentences([
            onTop && onTopLine(now, after, debtId, money),
            projection.date && `Debt-free in ${payoffLabel(projection)}${first}.`,
            totalLine(now, after, money),
            lumpSum > 0 && `The lump sum becomes a one-off in ${monthName(household.startMonth)}.`,
        ]),
    };
};

/** The other way to take a what-if, in place of the plan's extra, as one muted line. */
export const insteadLine = (now, after, money) => {
    if (after.error) return after.error;
    const { text } = verdictOn(after.projection, now.projection, money, 'your plan today');
    const { extra } = standingMoney(now.household, now.plan);
    return sentences([
        `Or in place of your ${money(extra)}, with this debt first: ${text[0].toLowerCase()}${text.slice(1)}.`,
        totalLine(now, after, money),
    ]);
};

/** A what-if once it has been applied. */
export const appliedVerdict = (now, { debtId, extra, lumpSum }, money) => {
    const { household, plan, projection } = now;
    const sent = [
        extra > 0 && `its extra of ${money(standingMoney(household, plan).extra)}`,
        lumpSum > 0 && `a one-off of ${money(lumpSum)} in ${monthName(household.startMonth)}`,
    ];
    return {
        tone: 'gain',
        text: `Your plan sends ${sent.filter(Boolean).join(' and ')} to ${targetName(now, debtId)} first`,
        detail: projection.date && `Debt-free in ${payoffLabel(projection)}.`,
    };
};
