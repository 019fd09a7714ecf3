import {
    comingMonthOf,
    hasSpareMoney,
    itemEffect,
    monthOf,
    planItems,
    sendingOf,
    waitsForFirstBills,
} from '../../../engine';
import { formatMonthName, monthName } from '../../../utils/dates';
import { savingVerdict } from '../../../utils/savingWording';
import { inSentence } from '../../../utils/wording';
import { storedMonthName } from '../planWording';

const TITLES = {
    change: ({ month, holds, amount }, money) =>
        `From ${storedMonthName(month)}, ${money.due(amount)} ${holds}`,
    skip: ({ month }) => `Skip ${storedMonthName(month)}`,
    oneOff: ({ name, amount, month, yearly }, money) => {
        const when = yearly
            ? `every ${formatMonthName(`${month}-01`)} from ${month.slice(0, 4)}`
            : `in ${storedMonthName(month)}`;
        return `${name ? `${inSentence(name)}: ` : ''}${money.due(amount)} ${when}`;
    },
};

/** "From Mar 2027, $450.00 extra", "Skip Dec 2027" or "Refund: $2,000.00 every Apr from 2027". */
export const itemTitle = (item, money) => TITLES[item.kind](item, money);

const idle = (text) => ({ tone: 'muted', text });

/** Why a one-off has nothing more to do; null for any other item. */
const whyOver = (item, household) => {
    if (item.kind !== 'oneOff' || item.yearly) return null;
    if (!comingMonthOf(item, household)) return 'Past, so no longer in the plan';
    const sending = sendingOf(item, household);
    return sending ? `Sent in ${storedMonthName(sending.on)}` : null;
};

const waits = (item, household) => item.kind === 'oneOff' && waitsForFirstBills(item, household);

const effectOf = (item, { household, plan, projection }, money) => {
    if (!hasSpareMoney(plan)) return idle('Minimum-only ignores it');
    if (household.debts.length === 0) return idle('No debt is left in the plan');
    if (projection.date && monthOf(item.month) > monthOf(projection.date))
        return idle('Comes after you are debt-free');
    const { saved, finishesWithout } = itemEffect(household, plan, projection, item);
    if (saved) {
        const matters = saved.interest !== 0 || saved.months !== 0;
        return matters
            ? savingVerdict(saved, money, null, { ofInterest: true })
            : idle('Changes neither the interest nor the date');
    }
    if (projection.date) return { tone: 'gain', text: 'The plan finishes only with it' };
    return finishesWithout
        ? { tone: 'cost', text: 'With it, the plan does not finish' }
        : idle('The plan does not finish, with it or without');
};

/** What one of a plan's items saves or costs, or why it does neither, as a `text` and its `tone`. */
export const itemVerdict = (item, planned, money) => {
    const { household, plan } = planned;
    const over = whyOver(item, household);
    if (over) return idle(over);
    const { tone, text } = effectOf(item, planned, money);
    const sending = item.yearly && sendingOf(item, household);
    const notes = [
        sending && `The one for ${sending.month.slice(0, 4)} is sent`,
        hasSpareMoney(plan) &&
            waits(item, household) &&
            `${item.yearly ? 'The first' : 'It'} waits for your first bills, in ${monthName(household.startMonth)}`,
    ];
    return { tone, text: [text, ...notes].filter(Boolean).join('. ') };
};

/** The next of a plan's items, and how many follow. */
export const itemsSummary = (household, plan, money) => {
    const [next, ...later] = planItems(household, plan).filter((item) => !whyOver(item, household));
    if (!next) return 'A refund, a new amount or a month off';
    const wait = waits(next, household)
        ? ` (first asked for in ${monthName(household.startMonth)})`
        : '';
    return itemTitle(next, money) + wait + (later.length > 0 ? `, and ${later.length} more` : '');
};
