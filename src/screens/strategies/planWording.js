import { STRATEGY_LABELS } from '../../constants/catalog';
import {
    hasSpareMoney,
    minimumPayments,
    monthKey,
    monthOf,
    nextChangeIn,
    projectDebt,
    unfinishedDebt,
    whyNever,
} from '../../engine';
import { formatMonth, monthName } from '../../utils/dates';
import { savingVerdict } from '../../utils/savingWording';
import { duration, payoffLabel, shownSavings } from '../../utils/wording';
import { shortName } from './shortName';

export const storedMonthName = (month) => monthName(monthOf(month));

export const strategyInSentence = (strategy) =>
    strategy === 'own' ? 'your order' : STRATEGY_LABELS[strategy].toLowerCase();

/** The debt that keeps a projection from finishing, the cause, and the payment that would clear it. */
export const whyUnfinished = (household, projection, money) => {
    const debt = unfinishedDebt(household, projection);
    const why = whyNever(debt, projectDebt(debt));
    const fate = projection.outcome === 'slow' ? 'takes over 50 years' : 'never clears';
    const adds = why.cause === 'charges' ? 'interest and new charges add' : 'interest adds';
    const from = why.from ? ` from ${formatMonth(why.from)}` : '';
    const cause = `${adds} ${money(why.interest + why.charges)} a month${from}`;
    const cure = `Paying it ${money.due(why.payment)} a month clears it in ${duration(why.months)}`;
    return `${shortName(debt)} ${fate}: ${cause}. ${cure}.`;
};

/** The line under the debt-free date, as a `text` and its `tone`. */
export const planVerdict = ({ household, plan, active, columns: { minimum } }, money) => {
    if (!active.date) return { tone: 'cost', text: whyUnfinished(household, active, money) };
    const inAll = `${money(active.totalInterest)} of interest in all`;
    if (!hasSpareMoney(plan)) return { tone: 'muted', text: `${inAll}, paying only the bills.` };
    if (!minimum.date) {
        const name = shortName(unfinishedDebt(household, minimum));
        return {
            tone: 'gain',
            text: `Your plan clears ${name}, which minimum-only does not. ${inAll}.`,
        };
    }
    const saved = shownSavings(active, minimum, money);
    if (saved.interest === 0 && saved.months === 0) {
        const hint =
            active.totalInterest === minimum.totalInterest ? ' More extra ends it sooner.' : '';
        return { tone: 'muted', text: `${inAll}, the same as minimum-only.${hint}` };
    }
    return savingVerdict(saved, money, 'minimum-only', { ofInterest: true });
};

/** From when and by how much the bills pass a typed total; null if they never do. */
export const shortfallLine = ({ shortfall, startMonth }, money) =>
    shortfall &&
    `From ${monthName(startMonth + shortfall.month - 1)}, your bills come to ${money.due(shortfall.amount)} more than your monthly total. The plan still pays them.`;

/** What is in the monthly total, what is not, and how long it lasts. `standing` is standingMoney. */
export const madeUpOf = ({ household, plan }, { payments, rollover, short, escrow }, money) => {
    const first = monthKey(household.startMonth);
    const next = nextChangeIn(household, plan);
    const rolled = rollover > 0 ? ` and ${money.due(rollover)} of rollover` : '';
    const lines = hasSpareMoney(plan)
        ? [
              short === 0 && `The extra is on top of ${money.due(payments)} of bills${rolled}.`,
              plan.skips.includes(first) && `${monthName(household.startMonth)} is skipped.`,
              next && `The amount changes in ${storedMonthName(next)}.`,
          ]
        : [
              `Minimum-only ignores both, and pays ${money.due(minimumPayments(household))} of bills.`,
          ];
    return [...lines, escrow > 0 && `Escrow of ${money.due(escrow)} is paid besides.`]
        .filter(Boolean)
        .join(' ');
};

/** A projection in one line, for a screen that changes it. */
export const projectionLine = (projection, money) =>
    projection.date
        ? `Debt-free ${payoffLabel(projection)} · ${money(projection.totalInterest)} interest`
        : `Debt-free: ${payoffLabel(projection)}`;
