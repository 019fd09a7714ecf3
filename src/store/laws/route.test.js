import { borrowerWith } from '../../../test/support/borrower';
import { everyTerm, figuresOf, seeds, shuffled } from '../../../test/support/everyTerm';
import {
    addDays,
    catchUpPayments,
    dayIn,
    followedPlanPayments,
    monthOf,
    paymentsForRow,
} from '../../engine';
import { entriesSaved } from '../actions';
import { selectHousehold, selectPlan } from '../selectors';

// Route: two ways of saying the same thing give the same figures.

const SEEDS = seeds(12, 300);

const twins = async (seed, plan) => {
    const home = everyTerm(seed);
    const typed = { ...home, plan: plan ?? home.plan };
    return [await borrowerWith(typed), await borrowerWith(typed), typed];
};

const balancesOf = (user) => figuresOf(user).debts;

test.each(SEEDS)('the tick and the row’s sheet, on any day (%i)', async (seed) => {
    const [ticks, types, { today, random }] = await twins(seed);
    let day = today;
    for (let visit = 0; visit < 6; visit++) {
        day = addDays(day, random.whole(3, 45));
        await Promise.all([ticks.goTo(day), types.goTo(day)]);
        for (const { debt } of shuffled(ticks.list().rows, random).slice(1)) {
            const row = ticks.row(debt.id);
            const fromList = row.left > 0 || 'next';
            const ticked = row.left > 0 ? row : row.next;
            if (!(ticked?.tick.length > 0)) continue;
            await ticks.mark(ticked);
            await types.payment(debt.id, {}, { fromList }).save();
        }
        expect(figuresOf(types)).toEqual(figuresOf(ticks));
    }
});

test.each(SEEDS)('all the rows at once, and one by one in any order (%i)', async (seed) => {
    const [atOnce, inTurn, { today, random }] = await twins(seed);
    for (let nth = 0; nth < 6; nth++) {
        const day = nth === 0 ? today : dayIn(monthOf(today) + nth, random.whole(1, 28));
        await Promise.all([atOnce.goTo(day), inTurn.goTo(day)]);
        const { rows } = atOnce.list();
        await atOnce.must(entriesSaved(rows.flatMap((row) => paymentsForRow(row, atOnce.newId))));
        for (const { debt } of shuffled(rows, random)) await inTurn.mark(inTurn.row(debt.id));
        expect(figuresOf(inTurn)).toEqual(figuresOf(atOnce));
    }
});

test.each(SEEDS)(
    'saying that the plan was followed, and ticking each due day (%i)',
    async (seed) => {
        const [ticks, returns] = await twins(seed);
        const month = ticks.list().month + 4;
        while (ticks.list().month < month) await ticks.payMonth();
        await returns.goTo(dayIn(month, 1));
        const [household, plan] = [selectHousehold, selectPlan].map((each) => returns.select(each));
        await returns.must(entriesSaved(followedPlanPayments(household, plan, returns.newId)));
        expect(balancesOf(returns)).toEqual(balancesOf(ticks));
    },
);

test.each(SEEDS)(
    'autopay, catching up, and ticking each bill on its due day (%i)',
    async (seed) => {
        const [ticks, returns, home] = await twins(seed, { strategy: 'minimum' });
        const automatic = await borrowerWith(home, { autopay: true });
        const month = ticks.list().month + 6;
        while (ticks.list().month < month) {
            await ticks.payMonth();
            await automatic.goTo(dayIn(ticks.list().month, 1));
        }
        await returns.goTo(dayIn(month, 1));
        for (const [id] of home.debts) {
            await returns.must(entriesSaved(catchUpPayments(returns.debt(id), returns.newId)));
        }
        expect(balancesOf(returns)).toEqual(balancesOf(ticks));

        // Autopay has also taken any bill that is due on this very day.
        for (const row of ticks.list().rows)
            if (row.bill?.due === dayIn(month, 1)) await ticks.mark(row);
        expect(balancesOf(automatic)).toEqual(balancesOf(ticks));
    },
);
