import { borrowerWith } from '../../../test/support/borrower';
import {
    everyTerm,
    figuresOf,
    seeds,
    shuffled,
    typedAmount,
} from '../../../test/support/everyTerm';
import { addDays, dayIn, isPaidOff, monthKey, monthOf, sumOf } from '../../engine';
import { amountSet, debtAmended, debtDeleted, entriesDeleted, skipSet } from '../actions';
import { previewOf } from '../preview';
import { selectProjection } from '../selectors';

// Promise: a figure shown before an action is the figure after it, and a listed payoff pays off.

const SEEDS = seeds(12, 300);

test('every payoff listed as a month begins clears its debt on its due day', async () => {
    const listed = [];
    for (const seed of seeds(20, 400)) {
        const user = await borrowerWith(everyTerm(seed), { autopay: seed % 3 === 0 });
        for (let nth = 0; nth < 10; nth++) {
            const ids = user.list().rows.flatMap(({ debt, clears }) => (clears ? debt.id : []));
            await user.payMonth();
            listed.push(...ids.map((id) => ({ seed, nth, id, cleared: isPaidOff(user.debt(id)) })));
        }
    }
    expect(listed.length).toBeGreaterThan(20);
    expect(listed.filter(({ cleared }) => !cleared)).toEqual([]);
});

const askedOf = (user, except) =>
    user.list().rows.flatMap(({ debt, left }) => (debt.id === except ? [] : [[debt.id, left]]));

test.each(SEEDS)(
    'a tick pays what it showed, moves no other row, and can be undone (%i)',
    async (seed) => {
        const home = everyTerm(seed);
        const user = await borrowerWith(home, { autopay: seed % 4 === 0 });
        for (let nth = 0; nth < 8; nth++) {
            if (nth > 0)
                await user.goTo(dayIn(monthOf(home.today) + nth, home.random.whole(1, 28)));
            for (const { debt } of shuffled(user.list().rows, home.random)) {
                const row = user.row(debt.id);
                if (row.left === 0) continue;
                const [before, others] = [figuresOf(user), askedOf(user, debt.id)];
                await user.mark(row);
                const logged = user.debt(debt.id).entries.slice(row.debt.entries.length);
                expect([nth, debt.id, sumOf(logged, 'amount'), user.row(debt.id).left]).toEqual([
                    nth,
                    debt.id,
                    row.left,
                    0,
                ]);
                // Money sent ahead of autopay's last payment saves interest, which the next debt gets.
                const savesInterest = row.clears && row.automatic > 0;
                if (!savesInterest)
                    expect([nth, debt.id, askedOf(user, debt.id)]).toEqual([nth, debt.id, others]);
                await user.must(entriesDeleted(logged.map(({ id }) => id)));
                expect(figuresOf(user)).toEqual(before);
                await user.mark(row);
            }
        }
    },
);

test.each(SEEDS)('Log Payment’s preview is the ledger after it (%i)', async (seed) => {
    const home = everyTerm(seed);
    const { whole } = home.random;
    const user = await borrowerWith(home);
    await user.goTo(addDays(home.today, 120));
    let saved = 0;
    for (const [id] of [...home.debts, ...home.debts, ...home.debts]) {
        const fill = [{}, { fill: 'plan' }, { amount: typedAmount(whole(100, 9000)) }][whole(0, 2)];
        const form = user.payment(id, { date: addDays(home.today, whole(1, 120)), ...fill });
        if (Object.keys(form.errors).length > 0) continue;
        await form.save();
        saved++;
        expect(user.debt(id).ledger).toEqual(form.after.ledger);
    }
    expect(saved).toBeGreaterThan(0);
});

test.each(SEEDS)('the preview of a change to the plan is the plan after it (%i)', async (seed) => {
    const home = everyTerm(seed);
    const user = await borrowerWith(home);
    await user.payMonth();
    const { month } = user.list();
    const [[first], [second]] = home.debts;
    for (const action of [
        skipSet({ month: monthKey(month), skipped: true }),
        amountSet({ holds: 'total', amount: 300000, month }),
        debtAmended({ debtId: first, leftOut: true }),
        debtDeleted(second),
    ]) {
        const { list, projection } = user.select(previewOf, action);
        await user.must(action);
        const { date } = user.select(selectProjection);
        expect([user.list().summary, date]).toEqual([list.summary, projection.date]);
    }
});
