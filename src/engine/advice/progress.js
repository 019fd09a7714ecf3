export { courseOf } from './progressCourse';
export { creditUseOf } from './progressCredit';
export { BALANCE_PARTS, historyOf, repaidPartsOf } from './progressHistory';
export { firstPlanDay, startingPlanOf } from './progressStart';
export { isRemoval, standingOf } from './progressStanding';
