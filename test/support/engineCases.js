import {
    instalment,
    isPayment,
    replayLedger,
    simulateDebt,
    simulatePlan,
    trailMonths,
    trailRow,
} from '../../src/engine';
import { debts, instalments, plans } from '../fixtures/engine.json';
import { ledgers } from '../fixtures/ledger.json';

const debtResult = ({ input, extra }) => {
    const { months, totalInterest, schedule } = simulateDebt(input, extra);
    const rowCount = trailMonths(schedule);
    const [firstRow, lastRow] = [trailRow(schedule, 1), trailRow(schedule, rowCount)];
    return { months, totalInterest, rowCount, firstRow, lastRow };
};

const planResult = (each) => {
    const run = simulatePlan(each.debts, each.options);
    const paidInFirstMonths = Array.from({ length: Math.min(10, run.monthsRun) }, (_, i) =>
        run.trails.map(({ paid }) => paid[i + 1] ?? 0),
    );
    const { months, totalInterest, clearedIn } = run;
    return { months, totalInterest, clearedIn, paidInFirstMonths };
};

const ledgerResult = ({ debt, entries }) => {
    const { currentBalance, rows, refused } = replayLedger(debt, entries);
    if (refused) return { refused: { date: refused.entry.date, payoff: refused.payoff } };
    const payments = rows
        .filter(({ entry }) => isPayment(entry))
        .map(({ entry, interestPart, principalPart, balanceAfter }) => ({
            date: entry.date,
            interestPart,
            principalPart,
            balanceAfter,
        }));
    return { currentBalance, payments };
};

const group = (kind, cases, resultOf) =>
    cases.map((each) => ({
        name: `${kind}: ${each.name}`,
        expected: each.expected,
        run: () => resultOf(each),
    }));

/** The reference cases, in a form that both Jest and Hermes can run. */
export const engineCases = [
    ...group('instalment', instalments, ({ input }) => instalment(input)),
    ...group('debt', debts, debtResult),
    ...group('plan', plans, planResult),
    ...group('ledger', ledgers, ledgerResult),
];
