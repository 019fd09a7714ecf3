export { standInId } from '../simulation/aimedOneOffs';
export * from './offerApr';
export * from './offerOnLoans';
export * from './offerOnPlan';
export * from './offerRules';
