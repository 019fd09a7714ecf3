import * as fc from 'fast-check';
import { borrower } from '../../../test/support/borrower';
import { VISA_AMEX_AND_CAR } from '../../../test/support/offerData';
import { offerOf } from '../../../test/support/offers';
import { check } from '../../../test/support/properties';
import { seedCount } from '../../../test/support/seedCount';
import { dayIn, instalment, monthOf, monthsLeft, paidIn } from '../../engine';

const RUNS = seedCount(80, 2000);
jest.setTimeout(Math.max(120, RUNS) * 1000);

const JANUARY = monthOf('2027-01');

const stories = fc.record({
    balance: fc.integer({ min: 500_000, max: 30_000_000 }),
    aprPercent: fc.integer({ min: 2, max: 20 }),
    termMonths: fc.integer({ min: 24, max: 120 }),
    dueDay: fc.integer({ min: 1, max: 28 }),
    byMonth: fc.boolean(),
    day: fc.integer({ min: 1, max: 31 }),
    isPaid: fc.boolean(),
    extraMonthly: fc.constantFrom(0, 5000),
});

test('a loan on its own terms saves nothing, on any day of a paid or unpaid month', () =>
    check(
        fc.asyncProperty(stories, async ({ day, isPaid, extraMonthly, ...terms }) => {
            const loan = {
                ...terms,
                id: 'Car',
                type: 'auto',
                payment: instalment(terms),
                startDate: dayIn(JANUARY - 1, terms.dueDay),
                termStartsOn: dayIn(JANUARY, terms.dueDay),
            };
            const debts = [...VISA_AMEX_AND_CAR.debts.slice(0, 2), loan];
            const user = await borrower({ debts, plan: { extraMonthly } }, dayIn(JANUARY, day));
            if (isPaid) await user.mark(user.row('Car'));
            const months = String(monthsLeft(user.debt('Car')));
            const { columns, offer } = offerOf(user, ['Car'], {
                apr: String(terms.aprPercent),
                months,
            });
            const { stay, take } = columns;
            const freed = Math.max(0, loan.payment - offer.saved.payment);
            expect(take.byDaysAlone || take.cost === stay.cost).toBe(true);

            // The cards get none of a bill that the move skips.
            for (const id of ['Visa', 'Amex']) {
                expect(paidIn(take.trails.get(id), 1)).toBeLessThanOrEqual(
                    paidIn(stay.trails.get(id), 1) + freed,
                );
            }
        }),
        RUNS,
    ));

describe('a car loan on Jan 10, with its bill of Jan 25 unpaid', () => {
    const onJan10 = (plan) => borrower({ ...VISA_AMEX_AND_CAR, plan }, '2027-01-10');
    const offerAt = (user, apr) => offerOf(user, ['Car'], { apr, months: '48' });
    const asked = (user) => ['Visa', 'Amex', 'New'].map((id) => user.row(id).left);

    test.each([
        ['8.5', 30598, false],
        ['9', 4895, true],
        ['9.5', -20416, false],
    ])('at %s%% differs by %i', async (apr, saved, byDaysAlone) => {
        const { stay, take } = offerAt(await onJan10(), apr).columns;
        expect([stay.cost - take.cost, take.byDaysAlone]).toEqual([saved, byDaysAlone]);
    });

    test.each([{ extraMonthly: 10000 }, { monthlyTotal: 77328 }])(
        'sends that bill to the new loan under %j, however it is paid',
        async (plan) => {
            const user = await onJan10(plan);
            await user.must(offerAt(user, '9').action);
            expect(asked(user)).toEqual([30000, 10000, 37328]);
            await user.goTo('2027-01-14');
            await user.payment('New', { amount: '100', bill: null }).save();
            expect(asked(user)).toEqual([30000, 10000, 27328]);
            await user.mark(user.row('New'));
            expect(asked(user)).toEqual([30000, 10000, 0]);
        },
    );

    test('says what a debt outside the plan skips, as nothing can ask for it', async () => {
        const debts = VISA_AMEX_AND_CAR.debts.map((debt) => ({
            ...debt,
            leftOut: debt.id === 'Car',
        }));
        const { stay, take } = offerAt(await borrower({ debts }, '2027-01-10'), '9').columns;
        expect(take).toMatchObject({ skipped: 37328, isSameMoney: false });
        expect(take.cost).toBeGreaterThan(stay.cost);
    });
});
