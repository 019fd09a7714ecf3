import { firstPayoffMonth, hasSpareMoney } from '../../engine';
import { savingVerdict } from '../../utils/savingWording';
import { duration, payoffLabel, shownSavings } from '../../utils/wording';
import { strategyInSentence, whyUnfinished } from './planWording';

/** What is given up by staying on minimum-only. The hero says this for the other two. */
const insteadOfMinimum = ({ columns, cheapest }, money) => {
    const strategy = cheapest.find((each) => each !== 'minimum') ?? 'avalanche';
    const [name, result] = [strategyInSentence(strategy), columns[strategy]];
    if (!result.date || !columns.minimum.date) return null;
    const { tone, text } = savingVerdict(shownSavings(result, columns.minimum, money), money);
    return tone === 'gain' && `Switching to ${name} ${text[0].toLowerCase()}${text.slice(1)}.`;
};

const costAgainstAvalanche = (snowball, avalanche, money) => {
    const cost = money.difference(snowball.totalInterest, avalanche.totalInterest);
    const about = snowball.totalInterest === avalanche.totalInterest ? '' : 'about ';
    const words =
        cost === 0
            ? `${about}the same as`
            : `${money(Math.abs(cost))} ${cost > 0 ? 'more' : 'less'} than`;
    return { cost, costs: `costs ${words} avalanche` };
};

const snowballAgainstAvalanche = ({ household, columns: { avalanche, snowball } }, money) => {
    if (household.debts.length === 1)
        return 'One debt leaves no order to choose, so avalanche and snowball are the same plan.';
    if (!avalanche.date || !snowball.date) return null;

    const { cost, costs } = costAgainstAvalanche(snowball, avalanche, money);
    const lead = firstPayoffMonth(avalanche) - firstPayoffMonth(snowball);
    const clears =
        lead === 0
            ? 'in the same month'
            : `${duration(Math.abs(lead))} ${lead > 0 ? 'sooner' : 'later'}`;
    return `Snowball ${costs}${cost * lead > 0 ? ', but' : ' and'} clears a first debt ${clears}.`;
};

/** Why some columns have no date. Where the plan has none either, the hero has said why. */
const whyNoDate = ({ household, columns, active }, money) => {
    const stuck = Object.keys(columns).filter((strategy) => !columns[strategy].date);
    if (stuck.length === 0) return null;
    if (!active.date)
        return stuck.length === 3 && 'No strategy finishes. Raise the extra until a date shows.';
    const names = stuck.map(strategyInSentence).join(' and ');
    return `Under ${names}, ${whyUnfinished(household, columns[stuck[0]], money)}`;
};

/** Any column that finishes where the plan does not. */
const wayOut = ({ columns, active, cheapest: [best] }) =>
    !active.date &&
    best &&
    `Switch to ${strategyInSentence(best)} to finish in ${payoffLabel(columns[best])}.`;

/** What the columns and the hero do not say by themselves. */
export const tradeOff = (outlook, money) =>
    [
        snowballAgainstAvalanche(outlook, money),
        whyNoDate(outlook, money),
        wayOut(outlook),
        !hasSpareMoney(outlook.plan) && insteadOfMinimum(outlook, money),
    ]
        .filter(Boolean)
        .join(' ');
