import { MAX_MONTHS } from '../basics/limits';
import { leastEnough, sumOf } from '../basics/sums';
import { usualPayment } from '../ledger/debt';
import { loanOf } from '../plan/loan';
import { ownLoanOf, projectLoan } from '../plan/projection';
import { simulatedPlan } from '../plan/savedPlan';
import { hasSpareMoney } from '../simulation/budget';
import { simulateDebt } from '../simulation/simulateDebt';
import { simulatePlan } from '../simulation/simulatePlan';
import { monthTotals } from '../simulation/trail';

// What the user could do about a debt. Most of it runs simulations, so ask only for what is shown.

/** Half a payment every two weeks makes 13 a year: an extra of a twelfth of it each month. */
export const biweeklyExtra = (debt) => Math.round(usualPayment(debt, null) / 12);

/** A debt's own projection with its falling minimum held at the next bill's `payment`. */
export const holdingPayment = (debt) => {
    const { loan, startMonth } = ownLoanOf(debt);
    const payment = usualPayment(debt, null);
    const hold = (terms) => ({ ...terms, payment: terms.payment && payment, own: undefined });
    const held = { ...hold(loan), changes: loan.changes.map(hold), minimum: undefined };
    return { ...projectLoan(debt, { startMonth, loan: { ...held, termMonths: 0 } }), payment };
};

/** A loan whose bills all ask for `own`. What a plan budgets for it stays the same. */
const paying = (loan, own) => ({
    ...loan,
    own,
    minimum: undefined,
    termMonths: 0,
    changes: loan.changes.map((change) => ({ ...change, own })),
    logged: { ...loan.logged, ownLeft: {} },
});

/** The least level `payment` that clears a loan in some months, and how many `bills` it takes. */
const levelToClearIn = (loan, months) => {
    const run = (payment) => simulateDebt(paying(loan, payment), 0, 0, months);
    const least = run(1).schedule;
    const bills = least.own.filter(Boolean).length;
    if (bills === 0) return { bills, payment: null };
    const enough = Math.max(...least.balances) + 1;
    return { bills, payment: leastEnough(0, enough, (payment) => run(payment).months !== null) };
};

/** What one run pays beyond another in each of their first months, as one-offs. */
const paidBeyond = (run, other, months) => {
    const paid = ({ trails }, month) => monthTotals(trails.values(), month).paid;
    return Array.from({ length: months }, (_, index) => ({
        month: index + 1,
        amount: Math.max(0, paid(run, index + 1) - paid(other, index + 1)),
    }));
};

const interestThrough = ({ trails }, month) =>
    sumOf([...trails.values()], ({ interest }) => sumOf(interest.slice(0, month + 1), Number));

/** A plan with one loan `changed` for some months, against that plan given the same money. */
const atSameTotal = (household, plan, changed, months) => {
    const { loans } = household;
    const changedLoans = loans.map((loan) => (loan.id === changed.id ? changed : loan));
    const overrunUnder = (options) => {
        const [run, other] = [changedLoans, loans].map((each) =>
            simulatePlan(each, { ...options, lastMonth: months }),
        );
        return paidBeyond(run, other, months);
    };
    const followed = simulatedPlan(household, plan);
    // Minimum-only could not spend the same money, so it is compared as avalanche with no extra.
    const options = hasSpareMoney(plan)
        ? followed
        : { strategy: 'avalanche', spent: followed.spent, oneOffs: [] };
    const overrun = overrunUnder(options);
    const taken = simulatePlan(changedLoans, options);
    const stayed = simulatePlan(loans, { ...options, oneOffs: [...options.oneOffs, ...overrun] });

    const finish = taken.months !== null && stayed.months !== null;
    const through = finish ? MAX_MONTHS : Math.min(taken.monthsRun, stayed.monthsRun);
    const saved = interestThrough(stayed, through) - interestThrough(taken, through);
    const beyond = options === followed ? overrun : overrunUnder(followed);
    const beyondPlan = Math.max(...beyond.map(({ amount }) => amount));
    return {
        // A tie means that the plan would send the added money to this debt too.
        costsLess: saved > 0 || (saved === 0 && beyondPlan > 0),
        saves: finish ? saved : null,
        beyondPlan,
    };
};

/**
 * How to meet one of `offersAtRisk`: a `payment` on each of its `bills`, null where none is left.
 * The plan then `costsLess` or not at the same monthly total, and `saves` that much where both
 * finish. `beyondPlan` is the most that a month would need above what the plan pays.
 */
export const wayToMeetOffer = (household, plan, { debt, lastMonth }) => {
    const { startMonth } = household;
    const months = Math.min(MAX_MONTHS, lastMonth - startMonth + 1);
    const loan = loanOf(debt, startMonth);
    const way = levelToClearIn(loan, months);
    if (way.payment === null) return way;
    if (debt.saved.leftOut) return { ...way, costsLess: true, saves: null, beyondPlan: 0 };
    return { ...way, ...atSameTotal(household, plan, paying(loan, way.payment), months) };
};
