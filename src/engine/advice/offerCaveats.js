import { sumOf } from '../basics/sums';
import { DAYS_PER_MONTH } from '../basics/interest';
import { interestIn, lastMonthOfTerm } from '../ledger/terms';
import { dateOfMonth, projectPlan } from '../plan/projection';

// Where an offer's columns differ by something other than its terms.

// Real months are a little longer or shorter than a projection's.
const SLACK_DAYS = 2;

const outlayIn = ({ outlays }, nth) =>
    outlays[nth] ? outlays[nth].planned + outlays[nth].raise : 0;

/** The balloons that take Stay above its monthly money, and above what `take` spends then. */
export const balloonsOfStaying = ({ debts, startMonth }, stay, take) =>
    debts
        .filter(({ saved }) => saved.balloon > 0)
        .flatMap((debt) => {
            const nth = lastMonthOfTerm(debt.saved) - startMonth + 1;
            const [amount, left] = [stay, take].map(
                ({ trails }) => trails.get(debt.id)?.own[nth] ?? 0,
            );
            const passes = outlayIn(stay, nth) > Math.max(stay.total, outlayIn(take, nth));
            return passes && amount > left && amount > debt.saved.payment
                ? { debt, amount, left, date: dateOfMonth(debt, stay, nth) }
                : [];
        })
        .sort((a, b) => a.date.localeCompare(b.date));

/** What Stay pays in the month of the move and Take does not, as no plan can ask for it. */
export const billsSkipped = (stay, take) =>
    Math.max(0, stay.outlays[1].planned - outlayIn(take, 1));

/**
 * Up to the new debt's first bill, in month `nth`: the interest that a debt that moves is `spared`
 * by the due day alone, and a `month` of interest on what moves.
 */
const oddDaysOf = (debt, stay, take, nth) => {
    const [was, now] = [stay, take].map(({ trails }) => trails.get(debt.id));
    const less = (part, at) => (was[part][at] ?? 0) - (now?.[part][at] ?? 0);
    const month = interestIn(debt.saved, stay.startMonth + nth - 1, less('balances', nth - 1));
    let spared = -month;
    for (let at = 1; at <= nth; at++) spared += less('interest', at);
    return { id: debt.id, spared, month };
};

/** What a cent more on the debts that move comes to by the end of staying. */
const growthOf = ({ household, plan }, stay, odd) => {
    const added = (id) => odd.find((each) => each.id === id)?.month ?? 0;
    const loans = household.loans.map((loan) => ({
        ...loan,
        balance: Math.max(1, loan.balance - added(loan.id)),
    }));
    const least = stay.outlays.map((_, nth) => outlayIn(stay, nth));
    const { totalInterest } = projectPlan({ ...household, loans }, plan, least);
    return 1 + (stay.totalInterest - (totalInterest ?? stay.totalInterest)) / sumOf(odd, 'month');
};

/**
 * Whether the days between the old due day and the new one explain all that parts the costs of
 * Stay and Take. `interestMoved` is the interest in the payoffs that move.
 */
export const differsByDaysAlone = (sides, { stay, take }, { movedIds, newId, interestMoved }) => {
    if (stay.cost === null || take.cost === null) return false;
    const { firstMonth } = sides.take.household.loans.find(({ id }) => id === newId);
    const odd = sides.stay.household.debts
        .filter(({ id }) => movedIds.includes(id))
        .map((debt) => oddDaysOf(debt, stay, take, firstMonth));
    const slack = (sumOf(odd, 'month') * SLACK_DAYS) / DAYS_PER_MONTH;
    const saved = stay.cost - take.cost;
    const explained = Math.max(0, Math.sign(saved) * (sumOf(odd, 'spared') - interestMoved));
    if (saved === 0 || slack <= 0) return false;
    return Math.abs(saved) <= (explained + slack) * growthOf(sides.stay, stay, odd);
};
