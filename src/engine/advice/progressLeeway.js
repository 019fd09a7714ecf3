import { daysBetween } from '../basics/calendar';
import { DAYS_PER_MONTH, daysInterest, monthInterest, toRate } from '../basics/interest';
import { UNIT } from '../basics/limits';
import { sumOf } from '../basics/sums';
import { dueIn } from '../ledger/terms';
import { firstProjectedMonth } from '../plan/loan';
import { projectPlan, savings } from '../plan/projection';
import { changesOf } from '../simulation/events';

// A projection's months are equal, and each has one rate. A ledger counts the days, so a borrower
// who does just as the plan says still drifts from it a little, either way.

const DAYS_OF_DRIFT = 4;
const LEAST_INTEREST = 5 * UNIT;

/** The days of interest by which a debt's ledger and projection can differ. */
const daysAdrift = (debt, startMonth) => {
    const { saved, ledger } = debt;
    // A falling minimum is asked for with a margin, which adds up.
    if (saved.minimum) return DAYS_PER_MONTH;
    if (ledger.lastPaymentOn) return DAYS_OF_DRIFT;
    const monthBegins = dueIn(saved, firstProjectedMonth(debt, startMonth) - 1);
    const offset = Math.abs(daysBetween(ledger.since, monthBegins));
    return DAYS_OF_DRIFT + Math.min(DAYS_PER_MONTH, offset);
};

/** Those days in cents, with a month's difference for each rate that changes between two bills. */
const centsAdrift = (debt, loan, { trails, startMonth }) => {
    if (debt.saved.byMonth || debt.ledger.hasFlatFee) return 0;
    const { balances } = trails.get(debt.id);
    let rate = toRate(loan.aprPercent);
    let highest = rate;
    let atChanges = 0;
    for (const { month, aprPercent } of changesOf(loan)) {
        const next = toRate(aprPercent);
        atChanges += monthInterest(balances[month - 1] ?? 0, Math.abs(next - rate));
        rate = next;
        highest = Math.max(highest, rate);
    }
    return atChanges + daysInterest(loan.balance, highest * daysAdrift(debt, startMonth));
};

/** A proposed payment is fixed before the days tell, so it must not be worked out to absorb them. */
const withPaymentsFixed = (loan, { own }) => {
    const fixed = (terms, month) =>
        terms.own === 'level' && own[month] ? { ...terms, own: own[month] } : terms;
    return {
        ...fixed(loan, 1),
        changes: loan.changes.map((change) => fixed(change, change.month)),
    };
};

/** How many `months`, and how much `interest`, day counts alone can move a plan's projection. */
export const leewayOf = (household, plan, projection) => {
    const { debts, loans } = household;
    const adrift = debts.map((debt, i) => centsAdrift(debt, loans[i], projection));
    const moves = [-1, 1].flatMap((sign) => {
        const moved = loans.map((loan, i) => ({
            ...withPaymentsFixed(loan, projection.trails.get(loan.id)),
            balance: Math.max(1, loan.balance + sign * adrift[i]),
        }));
        return savings(projectPlan({ ...household, loans: moved }, plan), projection) ?? [];
    });
    const widest = (part) => Math.max(0, ...moves.map((move) => Math.abs(move[part])));
    return {
        months: widest('months'),
        interest: Math.max(LEAST_INTEREST, widest('interest') + sumOf(adrift, Number)),
    };
};
