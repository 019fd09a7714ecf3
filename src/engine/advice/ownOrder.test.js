import * as fc from 'fast-check';
import { SOFA_AND_VISA, WITH_EXTRA } from '../../../test/journeys/planSteps';
import { household as seeded } from '../../../test/support/households';
import { outlookFor } from '../../../test/support/outlooks';
import { check, rollingStrategies } from '../../../test/support/properties';
import { budgetOf, cheaperOrder, cheapestOrder, movedTo, targetOrder } from '..';

test('a move puts the debt in its place, and moving it back leaves the pure strategy', () => {
    const place = fc.integer({ min: 0, max: 5 });
    check(
        fc.property(
            fc.integer({ min: 1, max: 99 }),
            rollingStrategies,
            place,
            place,
            (seed, strategy, from, to) => {
                const { household, plan } = outlookFor({
                    debts: seeded(6, seed),
                    plan: { strategy },
                });
                const ids = targetOrder(household.loans, plan);
                const [id] = ids.splice(from, 1);
                ids.splice(to, 0, id);
                const moved = movedTo(household, plan, id, to);
                expect(targetOrder(household.loans, moved)).toEqual(ids);
                expect(movedTo(household, moved, id, from)).toEqual({ strategy, order: [] });
            },
        ),
        60,
    );
});

const cheaperFor = (data) => {
    const outlook = outlookFor(data);
    const { household, plan } = outlook;
    return cheaperOrder(
        household,
        outlook,
        cheapestOrder(household.loans, budgetOf(household, plan)),
    );
};

const withPlan = (data, plan) => ({ ...data, plan: { ...data.plan, ...plan } });

test.each(['avalanche', 'snowball', 'minimum'])(
    'under %s, a cheaper order is measured against the cheapest column',
    (strategy) => {
        expect(cheaperFor(withPlan(SOFA_AND_VISA, { strategy }))).toMatchObject({
            saves: 49312,
            against: 'avalanche',
            debt: { id: 'Sofa' },
            ahead: false,
            change: { kind: 'offer' },
        });
    },
);

test('nothing is said of an order that is in use, or that a column equals', () => {
    expect(cheaperFor(withPlan(SOFA_AND_VISA, { order: ['Sofa'] }))).toBeNull();
    expect(cheaperFor(withPlan(WITH_EXTRA, { order: ['B'] }))).toBeNull();
});

test('a saving is told from one whole unit up', () => {
    const outlook = outlookFor(WITH_EXTRA);
    const costing = (totalInterest) =>
        cheaperOrder(outlook.household, outlook, {
            strategy: 'avalanche',
            order: ['B'],
            totalInterest,
        });
    expect(costing(10303 - 99)).toBeNull();
    expect(costing(10303 - 100).saves).toBe(100);
});
