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
} from './bills';
export * from './calendar';
export { cheapestOrder, searchOrders } from './cheapestOrder';
export { compareStrategies, debtsGoingFirst, firstPayoffMonth } from './comparison';
export * from './debt';
export { builtUpInterest } from './deferredInterest';
export { dueThisMonth } from './dueThisMonth';
export { extraToFinishBy } from './goal';
export { budgetOf, householdOf, oneOffsByMonth } from './household';
export { instalment, nominalApr, RATE_BASES } from './interest';
export { inLedgerOrder, isPayment, openingEntry, replayLedger, withEntry } from './ledger';
export * from './limits';
export { firstProjectedMonth } from './loan';
export { monthList } from './monthList';
export { aimedAt, STRATEGIES, targetOrder } from './order';
export * from './ownOrder';
export * from './payments';
export * from './planMoney';
export { dateOfMonth, projectDebt, projectPlan, savings } from './projection';
export * from './proposals';
export { simulateDebt } from './simulateDebt';
export { simulatePlan } from './simulatePlan';
export { sumOf } from './sums';
export * from './terms';
export { longestTrail, monthTotals, paidIn, receivedIn, trailMonths, trailRow } from './trail';
export { holdingPayment, offersAtRisk, whyNever } from './warnings';
