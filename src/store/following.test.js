import { borrower } from '../../test/support/borrower';
import { draws, household } from '../../test/support/households';
import { seedCount } from '../../test/support/seedCount';
import {
    addDays,
    amountToFinishBy,
    standingMoney,
    isPaidOff,
    monthOf,
    nextBill,
    paidIn,
    projectDebt,
} from '../engine';
import { amountSet, planChanged } from './actions';
import { selectHousehold, selectPlan, selectProjection } from './selectors';

// Living with a plan: every payment goes through the editor's and the list's own rules and the store.

const seeds = (count) => Array.from({ length: count }, (_, i) => i + 1);
const anyDay = ({ whole }) => addDays('2027-01-01', whole(0, 364));
const shareOf = (results, holds) => results.filter(holds).length / results.length;

const plainFields = ({ type, balance, aprPercent, termMonths }, { whole }) => ({
    type,
    originalBalance: (balance / 100).toFixed(2),
    apr: String(aprPercent),
    term: String(termMonths),
    dueDay: String(whole(1, 28)),
});

const ending = (kind, { apr }, { whole }, today) => ({
    addChange: { kind, apr },
    new1Date: addDays(today, whole(90, 500)),
});
const oneOf = (choices, { whole }) => choices[whole(0, choices.length - 1)];

const withTerms = (fields, random, today) => {
    const offer = ending('offer', fields, random, today);
    const falling = { formula: 'plusInterest' };
    const choices = {
        mortgage: [{ escrow: '412.50' }],
        creditCard: [falling, offer, { ...falling, ...offer }],
    };
    return { ...fields, ...oneOf(choices[fields.type] ?? [{}, { escrow: '12' }], random) };
};

const withDeferrals = (fields, random, today) => {
    const terms = withTerms(fields, random, today);
    return terms.addChange ? { ...terms, new1Defers: random.whole(0, 1) === 1 } : terms;
};

const byMonthWithResets = (fields, random, today) => ({
    ...withTerms(fields, random, today),
    ...(fields.type !== 'creditCard' && {
        ...ending('fixedRate', fields, random, today),
        new1Apr: '9.9',
    }),
    byMonth: true,
});

const enter = async (seed, shape = (fields) => fields, mortgage = seed % 3 === 0) => {
    const random = draws(seed);
    const today = anyDay(random);
    const user = await borrower({}, today);
    for (const loan of household(random.whole(3, 6), seed).slice(mortgage ? 0 : 1)) {
        await user.editor(loan.id, shape(plainFields(loan, random), random, today)).save();
    }
    const strategy = seed % 2 ? 'avalanche' : 'snowball';
    await user.must(planChanged({ strategy, extraMonthly: 5000 * random.whole(0, 16) }));
    return user;
};

const holdTheTotal = (user) => {
    const household = user.select(selectHousehold);
    const { total } = standingMoney(household, user.select(selectPlan));
    return user.must(amountSet({ holds: 'total', amount: total, month: household.startMonth }));
};

test.each([
    ['plain debts', undefined, false],
    ['offers, minimums and escrow', withDeferrals, false],
    ['plain debts under a total', undefined, true],
    ['offers, minimums and escrow under a total', withDeferrals, true],
])('following the list for 14 months holds the debt-free month: %s', async (_, shape, total) => {
    const moves = [];
    const payoffs = [];
    for (const seed of seeds(seedCount(20, 300))) {
        const user = await enter(seed, shape);
        if (total) await holdTheTotal(user);
        const first = monthOf(user.debtFree());
        let moved = 0;
        for (let month = 0; month < 14; month++) {
            await user.payMonth(({ debt, clears }) => {
                if (clears) payoffs.push(isPaidOff(user.debt(debt.id)));
                const now = user.debtFree();
                if (now) moved = Math.max(moved, Math.abs(monthOf(now) - first));
            });
        }
        moves.push(moved);
    }
    expect(shareOf(moves, (moved) => moved === 0)).toBeGreaterThanOrEqual(0.95);
    expect(Math.max(...moves)).toBeLessThanOrEqual(1);
    expect(payoffs.length).toBeGreaterThan(moves.length / 6);
    expect(payoffs).not.toContain(false);
});

test('a loan paid up to 5 days early or late for two years keeps its payoff month', async () => {
    const kept = [];
    for (const seed of seeds(seedCount(15, 200))) {
        const random = draws(seed);
        const today = anyDay(random);
        const user = await borrower({}, today);
        await user.editor('Loan', plainFields(household(2, seed)[seed % 4 ? 1 : 0], random)).save();
        const dates = new Set([projectDebt(user.debt('Loan')).date]);
        for (let month = 0; month < 24; month++) {
            const day = addDays(nextBill(user.debt('Loan')).due, random.whole(-5, 5));
            user.goTo(day < today ? today : day);
            await user.payment('Loan').save();
            dates.add(projectDebt(user.debt('Loan')).date);
        }
        kept.push(dates.size === 1);
    }
    expect(shareOf(kept, Boolean)).toBeGreaterThanOrEqual(0.97);
});

test.each(['extra', 'total'])('a plan made for a date meets it, holding the %s', async (holds) => {
    const met = [];
    for (const seed of seeds(seedCount(12, 100))) {
        const user = await enter(seed, undefined, false);
        if (holds === 'total') await holdTheTotal(user);
        const goal = user.list().month + draws(seed).whole(6, 30);
        const needed = amountToFinishBy(
            user.select(selectHousehold),
            user.select(selectPlan),
            goal,
        );
        await user.must(amountSet({ ...needed, month: user.list().month }));
        while (user.list().month <= goal) await user.payMonth();
        met.push(user.select(selectHousehold).debts.length === 0);
    }
    expect(shareOf(met, Boolean)).toBeGreaterThanOrEqual(0.98);
});

test.each(seeds(seedCount(4, 12)))(
    'charged by the month, following the list gives the first projection to the cent (%i)',
    async (seed) => {
        const user = await enter(seed, byMonthWithResets, seed === seedCount(0, 1));
        const { trails, months } = user.select(selectProjection);
        const lived = [];
        const projected = [];
        for (let month = 1; month <= months; month++) {
            const paid = {};
            await user.payMonth(({ debt, left, escrow }) => (paid[debt.id] = left - escrow));
            for (const trail of trails.values()) {
                lived.push([paid[trail.id] ?? 0, user.debt(trail.id).ledger.balance]);
                projected.push([paidIn(trail, month), trail.balances[month] ?? 0]);
            }
        }
        expect(lived).toEqual(projected);
    },
);
