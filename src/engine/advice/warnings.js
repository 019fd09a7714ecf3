import { addDays } from '../basics/calendar';
import { changesToCome, usualPayment } from '../ledger/debt';
import { instalment } from '../basics/annuity';
import { monthInterest, toRate } from '../basics/interest';
import { backInterest, changesOf } from '../simulation/events';
import { owedBefore } from '../plan/proposals';
import { dateOfMonth, ownLoanOf, projectLoan } from '../plan/projection';
import { simulateDebt } from '../simulation/simulateDebt';
import { leastEnough, sumOf } from '../basics/sums';
import { defersInterest, firstMonthUnder, nominalAprOn, planMonthOf } from '../ledger/terms';
import { trailMonths } from '../simulation/trail';

// The span over which a payment is proposed when the debt has no term left to meet.
const FIVE_YEARS = 60;

/**
 * Why a debt's own projection never ends: a month's `interest`, and the `payment` that would clear
 * it in `months`. `from` is the date of the terms at fault, if they are still to come.
 */
export const whyNever = (debt, projection) => {
    const { loan, schedule } = projection;
    const lastChange = changesOf(loan).pop()?.month ?? 1;
    const month = Math.min(lastChange, trailMonths(schedule));
    const date = dateOfMonth(debt, projection, month);
    const aprPercent = nominalAprOn(debt.saved, date);
    const balance = owedBefore(debt, projection, projection.startMonth + month - 1);
    const interest = monthInterest(balance, toRate(aprPercent));
    const termLeft = loan.termMonths - month + 1;
    const months = loan.minimum || termLeft < 12 ? FIVE_YEARS : termLeft;
    const payment = Math.max(interest + 1, instalment({ balance, aprPercent, termMonths: months }));
    return { interest, payment, months, from: month > 1 ? date : null };
};

/** A debt's own projection with its falling minimum held at the next bill's `payment`. */
export const holdingPayment = (debt) => {
    const { loan, startMonth } = ownLoanOf(debt);
    const payment = usualPayment(debt, null);
    const hold = (terms) => ({ ...terms, payment: terms.payment && payment, own: undefined });
    const held = { ...hold(loan), changes: loan.changes.map(hold), minimum: undefined };
    return { ...projectLoan(debt, { startMonth, loan: { ...held, termMonths: 0 } }), payment };
};

/** The least level `payment` that clears a debt in its `bills` before a calendar month. */
const paymentToClearBefore = (debt, month) => {
    const { loan, startMonth } = ownLoanOf(debt);
    const bills = month - startMonth;
    if (bills < 1) return { bills: 0, payment: null };
    const level = { ...loan, minimum: undefined, own: undefined, termMonths: 0 };
    level.changes = loan.changes.map(({ payment, ...change }) => change);
    level.logged = { ...loan.logged, ownLeft: {} };
    const clears = (payment) => simulateDebt({ ...level, payment }, 0, 0, bills).months !== null;
    const owed = simulateDebt({ ...level, payment: 1 }, 0, 0, 1).schedule.balances[1] + 1;
    return { bills, payment: leastEnough(0, owed, clears) };
};

const riskOf = ({ loans, startMonth }, { trails, payoffs }, debt, change) => {
    const loan = loans.find(({ id }) => id === debt.id);
    const { balances, interest } = trails.get(debt.id);
    const month = planMonthOf(debt.saved, change, startMonth);
    const balance = balances[month - 1];
    if (!balance) return [];
    const deferring = loan.changes.find((each) => each.month === month && defersInterest(each));
    return {
        debt,
        endsOn: addDays(change.date, -1),
        balance,
        deferred: deferring ? backInterest({ loan, balances }, deferring, month) : 0,
        interest: payoffs.get(debt.id).date && sumOf(interest.slice(month), Number),
        ...paymentToClearBefore(debt, firstMonthUnder(debt.saved, change)),
    };
};

/**
 * The offers that a plan leaves unpaid, soonest first. Each has the offer's last day (`endsOn`), the
 * `balance` left, the `deferred` interest then charged, all the `interest` from then on (null if the
 * plan never clears it), and the monthly `payment` that would clear it in time.
 */
export const offersAtRisk = (household, projection) =>
    household.debts
        .flatMap((debt) =>
            changesToCome(debt)
                .filter(({ kind }) => kind === 'offer')
                .flatMap((change) => riskOf(household, projection, debt, change)),
        )
        .sort((a, b) => (a.endsOn < b.endsOn ? -1 : 1));
