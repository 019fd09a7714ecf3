import * as fc from 'fast-check';
import { borrower } from '../../../test/support/borrower';
import { offerOf, putBack } from '../../../test/support/offers';
import { check } from '../../../test/support/properties';
import { seedCount } from '../../../test/support/seedCount';
import { TWO_CARDS_AND_A_VAN } from '../../../test/support/storedData';
import { launchStore } from '../../../test/support/stores';
import { dayIn, monthOf, monthTotals, projectDebt, sumOf } from '../../engine';
import {
    selectDebts,
    selectLastPayment,
    selectProjection,
    selectTotals,
    selectUnlocks,
} from '../../store/selectors';
import { amountText } from '../readers';
import { offerPutBack } from './putBack';

const RUNS = seedCount(60, 2000);
jest.setTimeout(Math.max(120, RUNS) * 1000);

const JANUARY = monthOf('2027-01');

const sometimes = (terms) =>
    fc.oneof(
        { arbitrary: fc.constant({}), weight: 4 },
        { arbitrary: fc.constant(terms), weight: 1 },
    );

const debts = fc
    .tuple(
        fc.record({
            balance: fc.integer({ min: 100_000, max: 3_000_000 }),
            aprPercent: fc.nat(28),
            dueDay: fc.integer({ min: 1, max: 28 }),
        }),
        sometimes({ byMonth: true }),
        sometimes({ leftOut: true }),
        sometimes({ rollsOver: false }),
        sometimes({ autopayFrom: '2027-01' }),
        sometimes({ escrow: 12_000 }),
        sometimes({ type: 'creditCard', minimum: { percent: 1, plusInterest: true, floor: 2500 } }),
    )
    .map(([{ balance, dueDay, ...rate }, ...terms]) => ({
        balance,
        dueDay,
        ...rate,
        payment: Math.round(balance * 0.04),
        startDate: dayIn(JANUARY - 1, dueDay),
        ...Object.assign({}, ...terms),
    }));

const plans = fc
    .tuple(
        fc.record({ strategy: fc.constantFrom('avalanche', 'avalanche', 'snowball', 'minimum') }),
        fc.oneof(
            fc.record({ extraMonthly: fc.constantFrom(0, 5000, 40_000) }),
            fc.record({ monthlyTotal: fc.integer({ min: 100_000, max: 500_000 }) }),
        ),
        sometimes({ budgetChanges: [{ id: 'c', month: '2027-06', holds: 'extra', amount: 9000 }] }),
        sometimes({ oneOffs: [{ id: 'o', month: '2027-01', amount: 50_000, yearly: true }] }),
        sometimes({ skips: ['2027-01'] }),
        sometimes({ order: ['d1', 'd0'] }),
    )
    .map((parts) => Object.assign({}, ...parts));

const texts = (arbitrary) => arbitrary.map(String);

const offers = fc.oneof(
    fc.record({ apr: texts(fc.nat(20)), months: texts(fc.integer({ min: 6, max: 120 })) }),
    fc.record({
        kind: fc.constant('transfer'),
        introMonths: texts(fc.integer({ min: 3, max: 24 })),
        aprAfter: texts(fc.nat(30)),
        formula: fc.constantFrom('plusInterest', 'fixed'),
    }),
);

const stories = fc.record({
    owed: fc.array(debts, { minLength: 2, maxLength: 4 }),
    plan: plans,
    roundUpTen: fc.boolean(),
    day: fc.integer({ min: 1, max: 31 }),
    paid: fc.array(fc.constantFrom('no', 'part', 'listed'), { minLength: 4, maxLength: 4 }),
    moved: fc.array(fc.constantFrom('no', 'part', 'all', 'all'), { minLength: 4, maxLength: 4 }),
    offer: offers,
    feePercent: fc.constantFrom('', '3'),
    feePaid: fc.constantFrom('added', 'deducted', 'cash'),
    way: fc.constantFrom('take', 'payLess'),
});

/** A borrower part of the way through paying January, and the offer that they type. */
const partPaid = async ({ owed, plan, roundUpTen, day, paid, moved, offer, ...fields }) => {
    const data = { debts: owed.map((debt, i) => ({ id: `d${i}`, ...debt })), plan };
    const user = await borrower({ ...data, settings: { roundUpTen } }, dayIn(JANUARY, day));
    const parts = {};
    const picked = [];
    for (const [i, { id }] of data.debts.entries()) {
        if (paid[i] === 'listed' && user.row(id).left > 0) await user.mark(user.row(id));
        if (paid[i] === 'part') await user.payment(id, { amount: '20' }).save();
        const { balance } = user.debt(id).ledger;
        if (moved[i] !== 'no' && balance > 1) picked.push(id);
        if (moved[i] === 'part') parts[`amount_${id}`] = amountText(Math.floor(balance / 2));
    }
    fc.pre(picked.length > 0);
    return { user, reading: offerOf(user, picked, { ...offer, ...fields, ...parts }) };
};

const unmoved = (user) => ({
    repaid: user.select(selectTotals).repaid,
    badges: user.select(selectUnlocks),
    lastPayment: user.select(selectLastPayment)?.entry,
});

const paidInAll = (trail) => sumOf([...trail.own, ...trail.spare.filter(Boolean)], Number);

/** The debt-free date and all still to be paid, on the debts that an offer's columns count. */
const outlookOf = (user, { sides, texts: { way }, offer }) => {
    const { date, trails } = user.select(selectProjection);
    if (!offer.saved.leftOut) return { date, toPay: sumOf([...trails.values()], paidInAll) };
    const apart = sides[way].household.debts.map(({ id }) => projectDebt(user.debt(id)));
    return {
        date: apart.map((run) => run.date).sort()[apart.length - 1],
        toPay: sumOf(apart, ({ schedule }) => paidInAll(schedule)),
    };
};

test('taking an offer gives the chosen column’s figures, and undoing it gives back the old ones', () =>
    check(
        fc.asyncProperty(stories, async (story) => {
            const { user, reading } = await partPaid(story);
            expect(reading.errors).toEqual({});
            const {
                sides,
                columns,
                texts: { way },
                offer,
            } = reading;
            fc.pre(columns[way].date !== null);
            const [data, before] = [user.data(), unmoved(user)];
            const owed = sumOf(sides.stay.household.debts, ({ ledger }) => ledger.balance);

            await user.must(reading.action);
            const { date, toPay } = outlookOf(user, reading);
            expect(date).toBe(columns[way].date);
            expect(toPay + offer.saved.fromOffer.cashFee).toBe(owed + columns[way].cost);
            expect(unmoved(user)).toEqual(before);
            expect(
                (await launchStore(user.backend.values, { today: user.debt('New').today })).data(),
            ).toEqual(user.data());

            await putBack(user);
            expect(user.data()).toEqual(data);
        }),
        RUNS,
    ));

test('Stay never spends less than Take, and Take keeps the money of the month of the move', () =>
    check(
        fc.asyncProperty(stories, async (story) => {
            const { reading } = await partPaid({ ...story, feePaid: 'added' });
            const { stay, take } = reading.columns;
            const paid = ({ trails }, month) => monthTotals(trails.values(), month).paid;
            for (let month = 1; month < stay.monthsRun; month++) {
                expect(paid(stay, month)).toBeGreaterThanOrEqual(paid(take, month));
            }
            if (take.startMonth === JANUARY && !reading.offer.saved.leftOut) {
                expect(stay.outlays[1].raise).toBe(0);
            }
        }),
        RUNS,
    ));

const takeOffer = (user) => offerOf(user, ['Visa', 'Store'], { apr: '13.5', months: '36' }).action;

const undoOffer = async (user) => {
    await user.must(takeOffer(user));
    return offerPutBack(user.debt('New'), user.select(selectDebts), user.data().plan);
};

test.each([
    ['taking', takeOffer],
    ['undoing', undoOffer],
])('a stop at any write leaves all of %s an offer, or none', async (_, actionOf) => {
    const user = await borrower(TWO_CARDS_AND_A_VAN);
    const action = await actionOf(user);
    const before = user.data();
    const disks = [];
    user.backend.afterWrite = () => disks.push({ ...user.backend.values });
    await user.must(action);

    const found = [];
    for (const disk of disks) found.push((await launchStore(disk)).data());
    for (const data of found) expect([before, user.data()]).toContainEqual(data);
    expect(found.length).toBeGreaterThan(2);
    expect([found[0], found.at(-1)]).toEqual([before, user.data()]);
});
