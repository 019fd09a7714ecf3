import {
    cheapestOrder,
    compareOffer,
    dayOfMonth,
    debtOn,
    FIRST_PLAN,
    householdOf,
    impliedRate,
    instalment,
    isPayment,
    lastDueDate,
    monthDueAfter,
    dayIn,
    monthKey,
    monthList,
    nominalApr,
    paidIn,
    PLAIN_TERMS,
    projectPlan,
    replayLedger,
    simulateDebt,
    simulatePlan,
    trailMonths,
    trailRow,
} from '../../src/engine';
import budgets from '../fixtures/budgets.json';
import engine from '../fixtures/engine.json';
import { ledgers } from '../fixtures/ledger.json';
import { households } from '../fixtures/months.json';
import { offers } from '../fixtures/offers.json';
import terms from '../fixtures/terms.json';

const withKind = (entry) => ({ kind: 'setBalance' in entry ? 'balance' : 'payment', ...entry });

const debtResult = ({ input, extra }) => {
    const { months, totalInterest, schedule } = simulateDebt(input, extra);
    const rowCount = trailMonths(schedule);
    const [firstRow, lastRow] = [trailRow(schedule, 1), trailRow(schedule, rowCount)];
    return { months, totalInterest, rowCount, firstRow, lastRow };
};

const planResult = (each) => {
    const run = simulatePlan(each.debts, each.options);
    const paidInFirstMonths = Array.from({ length: Math.min(10, run.monthsRun) }, (_, i) =>
        [...run.trails.values()].map((trail) => paidIn(trail, i + 1)),
    );
    const { months, totalInterest, clearedIn } = run;
    return { months, totalInterest, clearedIn, paidInFirstMonths };
};

const ledgerResult = ({ debt, entries }) => {
    const saved = {
        ...PLAIN_TERMS,
        dueDay: dayOfMonth(debt.startDate),
        payment: 189620,
        termStartsOn: debt.startDate,
        termMonths: 360,
        ...debt,
    };
    const {
        balance,
        unpaidInterest,
        rows,
        refused: [refused],
    } = replayLedger(saved, entries.map(withKind));
    if (refused) return { refused: { date: refused.entry.date, payoff: refused.payoff } };
    const payments = rows
        .filter(({ entry }) => isPayment(entry))
        .map(({ entry, interestPart, principalPart, balanceAfter }) => ({
            date: entry.date,
            interestPart,
            principalPart,
            balanceAfter,
        }));
    return { currentBalance: balance, unpaidInterest, payments };
};

const monthResult = ({ enteredOn, debts, plan: { strategy, extra }, payments, today }) => {
    const all = debts.map(({ balance, ...debt }) => {
        const saved = {
            ...PLAIN_TERMS,
            ...debt,
            originalBalance: balance,
            enteredOn,
            startDate: lastDueDate(enteredOn, debt.dueDay),
            termStartsOn: dayIn(monthDueAfter(enteredOn, debt.dueDay), debt.dueDay),
            clearsInTerm: true,
        };
        const entries = payments.filter(({ debtId }) => debtId === debt.id).map(withKind);
        return debtOn(saved, entries, { today });
    });
    const household = householdOf(all, today);
    const plan = { ...FIRST_PLAN, strategy, extraMonthly: extra };
    const projection = projectPlan(household, plan);
    const { month, rows } = monthList(household, plan, projection);
    const leftOf = ({ id }) => [id, rows.find(({ debt }) => debt.id === id)?.left];
    return {
        firstMonth: monthKey(month),
        leftToPay: Object.fromEntries(debts.map(leftOf).filter(([, left]) => left)),
        debtFree: projection.date.slice(0, 7),
        interestToCome: projection.totalInterest,
    };
};

const rateResult = ({ input }) => {
    const aprPercent = nominalApr(input.quotedPercent, input.basis);
    return { aprPercent, instalment: instalment({ ...input, aprPercent }) };
};

const orderResult = ({ debts, options }) => {
    const interestOf = (plan) => simulatePlan(debts, { ...options, ...plan }).totalInterest;
    return {
        avalanche: interestOf({ strategy: 'avalanche' }),
        snowball: interestOf({ strategy: 'snowball' }),
        bestOfAllOrders: interestOf(cheapestOrder(debts, options)),
    };
};

const group = (kind, cases, resultOf) =>
    cases.map((each) => ({
        name: `${kind}: ${each.name}`,
        expected: each.expected,
        run: () => resultOf(each),
    }));

/** The reference cases, in a form that both Jest and Hermes can run. */
export const engineCases = [
    ...group('instalment', [...engine.instalments, ...budgets.instalments], ({ input }) =>
        instalment(input),
    ),
    ...group('implied rate', budgets.impliedRates, ({ input }) => impliedRate(input)),
    ...group('quoted rate', terms.quotedRates, rateResult),
    ...group('debt', [...engine.debts, ...terms.debts, ...budgets.debts], debtResult),
    ...group('plan', [...engine.plans, ...terms.plans, ...budgets.plans], planResult),
    ...group('cheapest order', terms.cheapestOrders, orderResult),
    ...group('offer', offers, ({ debts, offer, plan }) => compareOffer(debts, offer, plan)),
    ...group('ledger', ledgers, ledgerResult),
    ...group('month', households, monthResult),
];
