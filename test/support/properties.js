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
    })
    .map(({ share, ...terms }) => ({
        ...terms,
        payment: Math.max(1, Math.round(instalment(terms) * share)),
    }));

export const portfolios = fc
    .array(debt, { minLength: 1, maxLength: 6 })
    .map((debts) => debts.map((each, i) => ({ id: `d${i}`, ...each })));

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const change = fc.record({
    month: fc.integer({ min: 1, max: 30 }),
    aprPercent: fc.integer({ min: 0, max: 35 }),
    share: optional(fc.constantFrom(0, 0.8, 1.5)),
    spending: optional(fc.nat(20_000)),
    deferredInterest: optional(fc.nat(50_000)),
});

const lenderTerms = fc.record({
    firstMonth: optional(fc.integer({ min: 1, max: 3 })),
    balloon: optional(fc.constant(1)),
    spending: optional(fc.nat(20_000)),
    rollsOver: optional(fc.boolean()),
    changes: optional(fc.uniqueArray(change, { maxLength: 3, selector: ({ month }) => month })),
    minimum: optional(
        fc.record({
            percent: fc.constantFrom(1, 2, 3.25),
            plusInterest: fc.boolean(),
            floor: fc.integer({ min: 1, max: 5000 }),
        }),
    ),
});

const withTerms = ([loan, terms], i) => ({
    id: `d${i}`,
    ...loan,
    ...terms,
    changes: terms.changes?.map(({ share, ...each }) => ({
        ...each,
        payment: share === undefined ? undefined : Math.round(loan.payment * share),
    })),
});

/** Plain portfolios, and ones with any mix of a lender's terms. */
export const anyPortfolios = fc.oneof(
    portfolios,
    fc
        .array(fc.tuple(debt, lenderTerms), { minLength: 1, maxLength: 5 })
        .map((all) => all.map(withTerms)),
);

export const oneOffLists = fc.array(
    fc.record({ month: fc.integer({ min: 1, max: 24 }), amount: fc.nat(900_000) }),
    { maxLength: 3 },
);

const held = fc.oneof(
    fc.record({ extra: fc.nat(500_000) }),
    fc.record({ total: fc.nat(2_000_000) }),
);

/** An extra or a total, with its changes by date and its skipped months. */
export const budgets = fc
    .tuple(
        held,
        fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: 24 }), held), {
            maxLength: 2,
            selector: ([month]) => month,
        }),
        fc.uniqueArray(fc.integer({ min: 1, max: 24 }), { maxLength: 2 }),
    )
    .map(([first, changes, skips]) => ({
        ...first,
        budgetChanges: changes.map(([month, amount]) => ({ month, ...amount })),
        skips,
    }));

export const extras = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 500_000 }));
export const rollingStrategies = fc.constantFrom('avalanche', 'snowball');
