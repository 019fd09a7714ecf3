export {
    billIn,
    billState,
    defaultBill,
    earlierBills,
    firstUnclosedMonth,
    isOpenBill,
    isOutOfDate,
    leftOnBill,
    nextBill,
    openBills,
    paysAhead,
} from './ledger/bills';
export * from './basics/calendar';
export { cheapestOrder, searchOrders } from './simulation/cheapestOrder';
export { compareStrategies, debtsGoingFirst, firstPayoffMonth } from './advice/comparison';
export * from './ledger/debt';
export { builtUpInterest } from './ledger/deferredInterest';
export { dueThisMonth } from './plan/dueThisMonth';
export { extraToFinishBy } from './advice/goal';
export { budgetOf, householdOf, oneOffsByMonth } from './plan/household';
export { instalment, nominalApr, RATE_BASES } from './basics/interest';
export { inLedgerOrder, isPayment, openingEntry, replayLedger, withEntry } from './ledger/replay';
export * from './basics/limits';
export { firstProjectedMonth } from './plan/loan';
export { monthList } from './plan/monthList';
export { aimedAt, STRATEGIES, targetOrder } from './simulation/targetOrder';
export * from './advice/ownOrder';
export * from './ledger/payments';
export * from './plan/planMoney';
export { dateOfMonth, projectDebt, projectPlan, savings } from './plan/projection';
export * from './plan/proposals';
export { simulateDebt } from './simulation/simulateDebt';
export { simulatePlan } from './simulation/simulatePlan';
export { sumOf } from './basics/sums';
export * from './ledger/terms';
export {
    longestTrail,
    monthTotals,
    paidIn,
    receivedIn,
    trailMonths,
    trailRow,
} from './simulation/trail';
export { holdingPayment, offersAtRisk, whyNever } from './advice/warnings';
