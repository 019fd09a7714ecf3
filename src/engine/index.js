export { impliedRate, instalment } from './basics/annuity';
export * from './basics/calendar';
export { nominalApr, RATE_BASES } from './basics/interest';
export * from './basics/limits';
export * from './basics/lists';
export { roundUpToUnit, sumOf } from './basics/sums';

export { chargesBy, payoffOn } from './ledger/accrual';
export { askedByBill, asPlanned, isLastBill, roundsUp } from './ledger/asking';
export * from './ledger/bills';
export * from './ledger/debt';
export { DAYS_AHEAD, defaultBill } from './ledger/defaultBill';
export { builtUpInterest } from './ledger/deferredInterest';
export * from './ledger/entries';
export { formerBillsFor } from './ledger/formerBills';
export { budgetedIn } from './ledger/formulas';
export * from './ledger/payments';
export { replayLedger } from './ledger/replay';
export * from './ledger/terms';

export { hasSpareMoney } from './simulation/budget';
export { cheapestOrder, searchOrders } from './simulation/cheapestOrder';
export { simulateDebt } from './simulation/simulateDebt';
export { simulatePlan } from './simulation/simulatePlan';
export { STRATEGIES, targetOrder } from './simulation/targetOrder';
export * from './simulation/trail';

export { dueThisMonth } from './plan/dueThisMonth';
export { followedPlanPayments } from './plan/followedPlan';
export { householdOf } from './plan/household';
export { firstProjectedMonth } from './plan/loan';
export { isPlannedAmount, monthList, paymentsForRow } from './plan/monthList';
export * from './plan/planMoney';
export { dateOfMonth, projectDebt, projectPlan, savings } from './plan/projection';
export * from './plan/proposals';
export { receiptsIn } from './plan/receipts';
export * from './plan/savedPlan';

export * from './advice/comparison';
export * from './advice/creditUse';
export * from './advice/goal';
export * from './advice/offers';
export * from './advice/ownOrder';
export * from './advice/planItems';
export * from './advice/progress';
export * from './advice/warnings';
export * from './advice/whatIfs';
