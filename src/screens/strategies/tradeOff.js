import { STRATEGY_LABELS } from '../../constants/catalog';
import { firstPayoffMonth, savings } from '../../engine';
import { duration, payoffLabel } from '../../utils/wording';

const fallsShort = ({ outcome }) =>
    outcome === 'slow' ? 'takes over 50 years' : 'never gets you out of debt';

/** What is given up by staying on minimum-only. The hero says this for the other two. */
const insteadOfMinimum = ({ columns, cheapest }, money) => {
    const strategy = cheapest.find((each) => each !== 'minimum') ?? 'avalanche';
    const [name, result] = [STRATEGY_LABELS[strategy], columns[strategy]];
    if (!result.date) return null;
    if (!columns.minimum.date) return `${name} would finish in ${payoffLabel(result)}.`;
    const { months, interest } = savings(result, columns.minimum);
    const gains = [
        months > 0 && `finish ${duration(months)} sooner`,
        interest > 0 && `save ${money(interest)} in interest`,
    ].filter(Boolean);
    return gains.length > 0 ? `${name} would ${gains.join(' and ')}.` : null;
};

const againstMinimum = ({ active, columns: { minimum }, plan }) => {
    if (!active.date) return null;
    if (!minimum.date) return `Minimum-only ${fallsShort(minimum)}.`;
    const { months, interest } = savings(active, minimum);
    const gainsNothing = months <= 0 && interest <= 0 && plan.extraMonthly === 0;
    return gainsNothing ? 'Add a monthly extra to do better than minimum-only.' : null;
};

const snowballAgainstAvalanche = ({ avalanche, snowball }, money) => {
    if (!avalanche.date && !snowball.date)
        return 'Neither avalanche nor snowball finishes on this extra.';
    if (!snowball.date) return `Snowball ${fallsShort(snowball)}, but avalanche finishes.`;
    if (!avalanche.date) return `Avalanche ${fallsShort(avalanche)}, but snowball finishes.`;

    const cost = snowball.totalInterest - avalanche.totalInterest;
    const lead = firstPayoffMonth(avalanche) - firstPayoffMonth(snowball);
    const costs =
        cost === 0
            ? 'costs the same as avalanche'
            : `costs ${money(Math.abs(cost))} ${cost > 0 ? 'more' : 'less'} than avalanche`;
    const clears =
        lead === 0
            ? 'in the same month'
            : `${duration(Math.abs(lead))} ${lead > 0 ? 'sooner' : 'later'}`;
    return `Snowball ${costs}${cost * lead > 0 ? ', but' : ' and'} clears a first debt ${clears}.`;
};

/** What the columns and the hero do not say by themselves. */
export const tradeOff = (outlook, money) =>
    [
        outlook.household.debts.length === 1
            ? 'One debt leaves no order to choose, so avalanche and snowball are the same plan.'
            : snowballAgainstAvalanche(outlook.columns, money),
        outlook.plan.strategy === 'minimum'
            ? insteadOfMinimum(outlook, money)
            : againstMinimum(outlook),
    ]
        .filter(Boolean)
        .join(' ');
