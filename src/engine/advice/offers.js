export * from './offerOnLoans';
export * from './offerRules';
