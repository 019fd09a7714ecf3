import * as fc from 'fast-check';
import {
    anyPortfolios,
    budgets,
    check,
    extras,
    oneOffLists,
    portfolios,
    rollingStrategies,
} from '../../../test/support/properties';
import { seedCount } from '../../../test/support/seedCount';
import { compareOffer, instalment, monthTotals, offerBalance, runOffer, UNIT } from '..';

const RUNS = seedCount(200, 5000);

const pickFrom = (loans, n) => loans[n % loans.length];

const onOwnTerms = ({ id, aprPercent, termMonths, payment }) => ({
    moves: [{ id }],
    aprPercent,
    termMonths,
    payment,
});

test('an offer on a debt’s own terms with no fee saves nothing', () =>
    check(
        fc.property(
            portfolios,
            fc.nat(),
            rollingStrategies,
            budgets,
            (loans, n, strategy, held) => {
                const offer = onOwnTerms(pickFrom(loans, n));
                const { stay, take, payLess } = compareOffer(loans, offer, { strategy, ...held });
                expect(payLess).toBeNull();
                expect(take.months).toBe(stay.months);
                expect(Math.abs(take.cost - stay.cost)).toBeLessThanOrEqual(UNIT);
            },
        ),
        RUNS,
    ));

test('a lower rate on the same term never costs more under avalanche', () =>
    check(
        fc.property(portfolios, fc.nat(), fc.nat(99), extras, (drawn, n, share, extra) => {
            const loans = drawn.map((loan) => ({ ...loan, payment: instalment(loan) || 1 }));
            const { id, aprPercent, termMonths, balance } = pickFrom(loans, n);
            const lower = { aprPercent: Math.floor(aprPercent * share) / 100, termMonths };
            fc.pre(lower.aprPercent < aprPercent && instalment({ ...lower, balance }) > 0);
            const offer = { moves: [{ id }], ...lower };
            const { stay, take } = compareOffer(loans, offer, { strategy: 'avalanche', extra });
            fc.pre(stay.cost !== null);
            expect(take.cost).not.toBeNull();
            expect(take.cost).toBeLessThanOrEqual(stay.cost);
        }),
        RUNS,
    ));

const offers = fc.record({
    shares: fc.array(fc.constantFrom(0, 0.3, 1, 1), { minLength: 6, maxLength: 6 }),
    aprPercent: fc.nat(30),
    termMonths: fc.integer({ min: 1, max: 120 }),
    fee: fc.record({
        percent: fc.nat(8),
        amount: fc.nat(50_000),
        paid: fc.constantFrom('added', 'deducted', 'cash'),
    }),
});

test('Stay never spends less in a month than Take, until it has nothing left to pay', () =>
    check(
        fc.property(
            fc.tuple(anyPortfolios, offers, rollingStrategies, budgets, oneOffLists),
            ([drawn, { shares, ...terms }, strategy, held, oneOffs]) => {
                // A cleared card's charges are on no trail, so they have a test of their own.
                const loans = drawn.map(({ spending, changes, ...loan }) => ({
                    ...loan,
                    changes: changes?.map(({ spending: later, ...change }) => change),
                }));
                const moves = loans
                    .map(({ id, balance }, i) => ({ id, amount: Math.floor(balance * shares[i]) }))
                    .filter(({ amount }) => amount > 0);
                fc.pre(moves.length > 0);
                const plan = { strategy, ...held, oneOffs };
                const { stay, take, fee } = runOffer(loans, { moves, ...terms }, plan);
                const paid = ({ trails }, month) => monthTotals(trails.values(), month).paid;
                for (let month = 1; month < stay.monthsRun; month++) {
                    const cash = month === 1 && terms.fee.paid === 'cash' ? fee : 0;
                    expect(paid(stay, month)).toBeGreaterThanOrEqual(paid(take, month) + cash);
                }
            },
        ),
        RUNS,
    ));

test('the new charges on a card that moves are still paid, so they are not freed', () => {
    const card = { id: 'Card', balance: 120000, aprPercent: 0, payment: 30000, spending: 20000 };
    const offer = { moves: [{ id: 'Card' }], aprPercent: 0, termMonths: 12 };
    const { stay, take, payLess } = compareOffer([card], offer, { strategy: 'avalanche' });
    expect([stay.months, take.months, payLess]).toEqual([12, 12, null]);
});

test('a deducted fee leaves exactly what moves, flat part included', () => {
    const fee = { percent: 5, amount: 10000, paid: 'deducted' };
    expect(offerBalance(940000, fee)).toEqual({ balance: 1000000, fee: 60000, cashFee: 0 });
});

test('minimum-only is compared as avalanche with no extra', () => {
    const loans = [
        { id: 'A', balance: 100000, aprPercent: 25, payment: 5000 },
        { id: 'B', balance: 50000, aprPercent: 5, payment: 2500 },
    ];
    const offer = { moves: [{ id: 'A' }], aprPercent: 9, termMonths: 36 };
    expect(compareOffer(loans, offer, { strategy: 'minimum', extra: 9000 })).toEqual(
        compareOffer(loans, offer, { strategy: 'avalanche', extra: 0 }),
    );
});
