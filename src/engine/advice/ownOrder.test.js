import * as fc from 'fast-check';
import {
    FIVE,
    FIVE_AND_SOFA,
    SOFA_AND_VISA,
    WITH_EXTRA,
    withPlan,
} from '../../../test/journeys/planSteps';
import { household as seeded } from '../../../test/support/households';
import { outlookFor } from '../../../test/support/outlooks';
import { check, rollingStrategies } from '../../../test/support/properties';
import { cheaperOrder, cheapestOrder, movedTo, savings, simulatedPlan, targetOrder } from '..';

test('a move puts the debt in its place, and the list stays whatever the debts become', () => {
    const place = fc.integer({ min: 0, max: 5 });
    const seeds = fc.integer({ min: 1, max: 99 });
    check(
        fc.property(seeds, rollingStrategies, place, place, (seed, strategy, from, to) => {
            const { household, plan } = outlookFor({ debts: seeded(6, seed), plan: { strategy } });
            const ids = targetOrder(household.loans, plan);
            const [id] = ids.splice(from, 1);
            ids.splice(to, 0, id);
            const moved = movedTo(household, plan, id, to);
            expect(moved).toEqual({ strategy, order: ids });
            const later = outlookFor({ debts: seeded(6, seed + 1) }).household;
            expect(targetOrder(later.loans, moved)).toEqual(ids);
        }),
        60,
    );
});

test('a left-out debt keeps its place in an order, or else goes last', () => {
    const debts = FIVE.debts.map((debt) => ({
        ...debt,
        leftOut: ['Car', 'Store'].includes(debt.id),
    }));
    const { household, plan } = outlookFor({ debts, plan: { order: ['Visa', 'Car'] } });
    expect(movedTo(household, plan, 'Medical', 0).order).toEqual([
        'Medical',
        'Car',
        'Visa',
        'Student',
        'Store',
    ]);
});

const cheaperFor = (data) => {
    const outlook = outlookFor(data);
    const { household, plan } = outlook;
    return cheaperOrder(outlook, cheapestOrder(household.loans, simulatedPlan(household, plan)));
};

test.each([
    [{ strategy: 'avalanche' }, 'avalanche', 75695],
    [{ strategy: 'snowball' }, 'snowball', 153183],
    [{ strategy: 'minimum' }, 'avalanche', 75695],
    [{ order: ['Visa', 'Store', 'Car', 'Student', 'Medical', 'Sofa'] }, 'own', 249166],
])(
    'under %j, a cheaper order lists every debt and is measured against %s',
    (plan, against, saves) => {
        const cheaper = cheaperFor(withPlan(FIVE_AND_SOFA, plan));
        expect(cheaper).toMatchObject({ against, debt: { id: 'Sofa' }, change: { kind: 'offer' } });
        expect(savings(cheaper.projection, cheaper.baseline).interest).toBe(saves);
        expect(cheaper.ordering.order).toHaveLength(6);
    },
);

test('nothing is said of an order that is in use, or that a column equals', () => {
    expect(cheaperFor(withPlan(SOFA_AND_VISA, { order: ['Sofa'] }))).toBeNull();
    expect(cheaperFor(withPlan(WITH_EXTRA, { order: ['B'] }))).toBeNull();
});

test('a saving is told from one whole unit up', () => {
    const outlook = outlookFor(SOFA_AND_VISA);
    const beside = (totalInterest) =>
        cheaperOrder(
            { ...outlook, active: { totalInterest } },
            { strategy: 'avalanche', order: ['Sofa'] },
        );
    expect(beside(49765 + 99)).toBeNull();
    expect(beside(49765 + 100)).not.toBeNull();
});

test.each([
    [['Sofa', 'Visa'], ['own']],
    [['Visa', 'Sofa'], ['avalanche']],
])('under the order %j, the cheapest plans are %j', (order, cheapest) => {
    expect(outlookFor(withPlan(SOFA_AND_VISA, { order })).cheapest).toEqual(cheapest);
});
