import { draws, householdWithTerms } from '../../../test/support/households';
import { cheapestOrder, searchOrders, simulatePlan } from '..';

const ordersOf = (ids) =>
    ids.length < 2
        ? [ids]
        : ids.flatMap((id) =>
              ordersOf(ids.filter((other) => other !== id)).map((rest) => [id, ...rest]),
          );

test('with up to six debts it finds the best of all orders, and never loses to a column', () => {
    const results = Array.from({ length: 100 }, (_, i) => {
        const { whole } = draws(i + 1);
        const loans = householdWithTerms(4 + (i % 10 === 0 ? 3 : whole(0, 2)), i + 1).slice(1);
        const extra = 10000 * whole(1, 9);
        const cost = (strategy, order) =>
            simulatePlan(loans, { strategy, order, extra }).totalInterest ?? Infinity;
        const found = cheapestOrder(loans, { extra });
        const columns = Math.min(cost('avalanche'), cost('snowball'));
        const orders = ordersOf(loans.map(({ id }) => id)).map((order) => cost('avalanche', order));
        expect(cost(found.strategy, found.order)).toBe(found.totalInterest);
        expect(found.totalInterest).toBeLessThanOrEqual(columns);
        return {
            best: found.totalInterest <= Math.min(...orders),
            wins: found.totalInterest < columns,
        };
    });
    expect(results.filter(({ best }) => best).length).toBeGreaterThanOrEqual(98);
    expect(results.filter(({ wins }) => wins).length).toBeGreaterThan(20);
});

test('with a hundred debts it stops within 60 simulations', () => {
    expect([...searchOrders(householdWithTerms(100, 1), { extra: 50000 })].length).toBeLessThan(60);
});

test('where no order finishes, there is no total', () => {
    const stuck = { id: 'stuck', balance: 1000000, aprPercent: 24, payment: 15000 };
    expect(cheapestOrder([stuck])).toEqual({
        strategy: 'avalanche',
        order: [],
        totalInterest: null,
    });
});
