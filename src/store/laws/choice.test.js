import { borrowerWith } from '../../../test/support/borrower';
import { everyTerm, seeds, shuffled, typedAmount } from '../../../test/support/everyTerm';
import { firstMonthMoney, isActive, sumOf } from '../../engine';
import { debtDeleted, planChanged } from '../actions';
import { selectHousehold, selectPlan, selectRungs, selectToday } from '../selectors';

// Choice: what the user chose or logged changes only when they change it.

const TOTAL = 400000;

/** What life does to a household. Each is given an open debt's id. */
const eventsFor = (user, { whole }) => {
    const attempt = (form) => Object.keys(form.errors).length === 0 && form.save();
    const amount = (least, most) => typedAmount(whole(least, most));
    return [
        (id) => attempt(user.editor(id, { apr: String(whole(0, 30)) })),
        (id) => attempt(user.editor(id, { payment: amount(20000, 60000), includesEscrow: false })),
        (id) => attempt(user.editor(id, { name: `Debt ${whole(1, 99)}` })),
        (id) =>
            attempt(
                user.balance(id, {
                    balance: amount(50000, 900000),
                    includesBill: false,
                    includesExtra: false,
                    keepsPayment: true,
                }),
            ),
        (id) => attempt(user.payment(id, { fill: 'full' })),
        (id) => attempt(user.payment(id, { amount: amount(100, 9000), bill: 'extra' })),
        (id) => user.must(debtDeleted(id)),
        () => {
            const [[, fields]] = everyTerm(whole(1, 9999), user.select(selectToday)).debts;
            return user.editor(user.newId(), fields).save();
        },
    ];
};

/** What the month's list comes to, and what the total leaves it once the screen's reasons are taken. */
const monthsMoney = (user) => {
    const money = firstMonthMoney(user.select(selectHousehold), user.select(selectPlan));
    const { summary, rows } = user.list();
    const inPlan = rows.filter(({ debt }) => !debt.saved.leftOut);
    const listed = sumOf(
        inPlan,
        (row) => row.own + row.spare + row.paid - (row.bill?.escrowPaid ?? 0),
    );
    const isExplained =
        inPlan.every(({ debt, clears }) => clears || !isActive(debt)) ||
        inPlan.every(({ spare }) => spare === 0) ||
        summary.notAsked > 0;
    return {
        listed: listed + summary.setAside - summary.over,
        total: TOTAL - money.waiting - money.charges,
        isExplained,
    };
};

test.each(seeds(8, 200))(
    'a total, an order and the ledger outlast two years (%i)',
    async (seed) => {
        const home = everyTerm(seed);
        const { random } = home;
        const user = await borrowerWith({ ...home, plan: { monthlyTotal: TOTAL } });
        let order = shuffled(home.debts, random).map(([id]) => id);
        await user.must(planChanged({ order }));
        const events = eventsFor(user, random);
        let compared = 0;

        for (let nth = 0; nth < 24; nth++) {
            const logged = user.data().payments;
            const [debt] = shuffled(user.select(selectHousehold).debts, random);
            const event =
                debt && nth % 4 > 0 ? events[random.whole(0, events.length - 1)] : events.at(-1);
            await event(debt?.id);

            const ids = user.data().debts.map(({ id }) => id);
            order = [...new Set([...order.filter((id) => ids.includes(id)), ...ids])];
            const ranked = user
                .select(selectRungs)
                .flatMap((rung) => (rung.rank ? rung.debt.id : []));
            expect([nth, user.select(selectPlan).monthlyTotal, ranked]).toEqual([
                nth,
                TOTAL,
                order.filter((id) => ranked.includes(id)),
            ]);
            const kept = logged.filter(({ debtId }) => ids.includes(debtId));
            expect(user.data().payments.slice(0, kept.length)).toEqual(kept);

            const { listed, total, isExplained } = monthsMoney(user);
            if (!isExplained) expect([nth, listed]).toEqual([nth, total]);
            compared += Number(!isExplained);
            await user.payMonth();
        }
        expect(compared).toBeGreaterThan(0);
    },
);
