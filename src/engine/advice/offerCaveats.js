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

/** What a cent comes to by the end of staying: `owed` on the debts that move, or as `spare` money. */
const growthOf = ({ household, plan }, stay, odd) => {
    const probe = sumOf(odd, 'month');
    const growthWith = (loans, sent) => {
        const least = stay.outlays.map((_, nth) => outlayIn(stay, nth) + (nth === 1 ? sent : 0));
        const { totalInterest } = projectPlan({ ...household, loans }, plan, least);
        return 1 + (stay.totalInterest - (totalInterest ?? stay.totalInterest)) / probe;
    };
    const eased = household.loans.map((loan) => {
        const less = odd.find(({ id }) => id === loan.id)?.month ?? 0;
        return { ...loan, balance: Math.max(1, loan.balance - less) };
    });
    return { owed: growthWith(eased, 0), spare: growthWith(household.loans, probe) };
};

/** More than any growth in a plan, so that most offers need no further run. */
const mostGrowth = ({ loans }, months) =>
    (1 + Math.max(...loans.map(({ aprPercent }) => aprPercent)) / 1200) ** months;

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
    if (saved === 0 || slack <= 0) return false;
    const days = sumOf(odd, 'spared') - interestMoved;
    const direct = Math.max(0, Math.sign(saved) * days) + slack;
    // Those days are in the new payment too, which shifts a little between it and the spare money.
    const shifted = Math.max(interestMoved, Math.abs(days));
    const most = mostGrowth(sides.stay.household, stay.months);
    if (Math.abs(saved) > (direct + shifted) * most) return false;
    const { owed, spare } = growthOf(sides.stay, stay, odd);
    return Math.abs(saved) <= direct * owed + shifted * Math.abs(spare - owed);
};
