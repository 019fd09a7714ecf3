import * as fc from 'fast-check';
import { instalment } from '../../src/engine';

export const check = (property, numRuns = 300) => fc.assert(property, { seed: 20270106, numRuns });

export const rates = fc
    .oneof(fc.integer({ min: 0, max: 360_000 }), fc.integer({ min: 0, max: 9_990_000 }))
    .map((rate) => rate / 10_000);

export const balances = fc.oneof(
    fc.integer({ min: 1, max: 5_000_000 }),
    fc.integer({ min: 1, max: 10_000_000_000 }),
);

/** Most pay their instalment. Some pay more, and some too little ever to finish. */
const debt = fc
    .record({
        balance: balances,
        aprPercent: fc.oneof(
            { arbitrary: fc.integer({ min: 0, max: 30 }), weight: 6 },
            { arbitrary: rates, weight: 1 },
        ),
        termMonths: fc.integer({ min: 1, max: 90 }),
        share: fc.constantFrom(1, 1, 1, 1, 1.5, 0.4),
        firstDue: fc.constantFrom('2027-01-15', '2027-02-03'),
    })
    .map(({ share, ...terms }) => ({
        ...terms,
        payment: Math.max(1, Math.round(instalment(terms) * share)),
    }));

export const portfolios = fc
    .array(debt, { minLength: 1, maxLength: 6 })
    .map((debts) => debts.map((each, i) => ({ id: `d${i}`, ...each })));

export const extras = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 500_000 }));
export const rollingStrategies = fc.constantFrom('avalanche', 'snowball');
