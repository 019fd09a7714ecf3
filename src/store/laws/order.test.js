import { borrowerWith } from '../../../test/support/borrower';
import {
    everyTerm,
    figuresOf,
    seeds,
    shuffled,
    typedAmount,
} from '../../../test/support/everyTerm';
import { addDays, askedByBill, billIn, isOpenBill, monthKey } from '../../engine';

// Order: the same facts give the same figures, in whatever order they are entered.

const MONTHS = 5;

/** What someone sends for a bill: all of it, two parts, something on top, or nothing. */
const amountsFor = (asked, autopay, { whole }) => {
    const extra = [whole(100, 3000)];
    if (autopay) return [[], extra][whole(0, 1)];
    const half = Math.ceil(asked / 2);
    return [[asked], [asked], [half, asked - half], [asked, ...extra], []][whole(0, 4)];
};

/** Payments up to 13 days around each due day. Each has its own day, and none is a payoff. */
const factsFor = (user, { debts, today, random }, autopay) =>
    debts.flatMap(([id]) => {
        const debt = user.debt(id);
        const facts = new Map();
        let room = debt.ledger.balance * 0.6;
        for (let month = debt.ledger.firstMonth; month < debt.ledger.firstMonth + MONTHS; month++) {
            const bill = billIn(debt, month);
            if (!isOpenBill(debt, bill)) continue;
            const asked = askedByBill(debt, bill);
            const amounts = amountsFor(asked, autopay, random);
            room -= asked + 3000;
            for (const amount of room > 0 ? amounts : []) {
                const date = addDays(bill.due, random.whole(-13, 13));
                if (date > today) facts.set(date, { id, date, amount, month, amounts });
            }
        }
        return [...facts.values()];
    });

const log = (user, { id, date, amount }) =>
    user.payment(id, { date, amount: typedAmount(amount) }).save();

const byDate = (a, b) => a.date.localeCompare(b.date);

test.each(seeds(12, 300))(
    'payments logged live, newest first or shuffled agree (%i)',
    async (seed) => {
        const home = everyTerm(seed);
        const autopay = seed % 4 === 0;
        const live = await borrowerWith(home, { autopay });
        const facts = factsFor(live, home, autopay).sort(byDate);
        const end = addDays(home.today, 300);
        // Autopay asks first after a long absence, so each of them looks in every four weeks.
        const visits = Array.from({ length: 10 }, (_, i) => ({
            date: addDays(home.today, 28 * (i + 1)),
        }));
        const liveThrough = async (user, events) => {
            for (const event of [...events, { date: end }]) {
                await user.goTo(event.date);
                if (event.id) await log(user, event);
            }
        };
        await liveThrough(live, [...facts, ...visits].sort(byDate));

        for (const order of [[...facts].reverse(), shuffled(facts, home.random)]) {
            const debts = shuffled(home.debts, home.random);
            const late = await borrowerWith(seed % 2 ? home : { ...home, debts }, { autopay });
            await liveThrough(late, visits);
            for (const fact of order) await log(late, fact);
            expect(figuresOf(late)).toEqual(figuresOf(live));
        }
    },
);

test('a bill’s own amount within 13 days finds its bill, in any order and with gaps', async () => {
    const found = [];
    for (const seed of seeds(12, 300)) {
        const home = everyTerm(seed);
        const user = await borrowerWith(home);
        const isFixed = ({ id }) => !user.debt(id).saved.minimum && !user.debt(id).saved.changes[0];
        const facts = factsFor(user, home).filter(
            (fact) => fact.amounts.length === 1 && isFixed(fact),
        );
        await user.goTo(addDays(home.today, 300));
        for (const fact of shuffled(facts, home.random)) await log(user, fact);
        for (const { id, date, month } of facts) {
            const row = user.debt(id).ledger.rows.find(({ entry }) => entry.date === date);
            found.push([monthKey(row.bills[0]?.month ?? 0), monthKey(month), seed, id]);
        }
    }
    expect(found.length).toBeGreaterThan(20);
    expect(found.filter(([got, meant]) => got !== meant)).toEqual([]);
});
