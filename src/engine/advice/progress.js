export { courseOf } from './progressCourse';
export { creditUseOf } from './progressCredit';
export { BALANCE_PARTS, historyOf } from './progressHistory';
export { firstPlanDay, startingPlanOf } from './progressStart';
export { standingOf } from './progressStanding';
