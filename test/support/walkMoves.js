import { DEBT_TYPES } from '../../src/constants/catalog';
import * as engine from '../../src/engine';
import { keyOf } from '../../src/forms/debt/changeRows';
import * as actions from '../../src/store/actions';
import {
    selectDebts,
    selectHousehold,
    selectPlan,
    selectRoundUpTen,
    selectToday,
} from '../../src/store/selectors';

const text = (cents) => (cents / 100).toFixed(2);
const hasErrors = (form) => Object.keys(form.errors).length > 0;

/** Anything that can be typed in the editor, one thing at a time. */
const editsFor = ({ whole, pick, chance, near }) => {
    const money = () =>
        text(pick([whole(1, 500), whole(5000, 90000), whole(1e5, 1e6), whole(1e6, 4e7)]));
    const apr = () => pick(['0', '4.5', '6.875', '12', '19.99', '24.99', chance(20) ? '400' : '9']);
    const change = (debt, kind = pick(engine.CHANGE_KINDS)) => ({
        addChange: { kind, apr: debt ? String(engine.termsToday(debt).aprPercent) : '0' },
        new1Date: near(-20, 300),
        ...(kind !== 'interestOnly' && { new1Apr: apr() }),
        ...(chance(25) && { new1Payment: text(whole(2000, 90000)) }),
        ...(kind === 'offer' && { new1Defers: chance(60), new1BuiltUp: text(whole(0, 30000)) }),
    });
    return [
        () => ({ originalBalance: money() }),
        () => ({ type: pick([...DEBT_TYPES.keys()]) }),
        () => ({ currentBalance: chance(10) ? '0' : money() }),
        () => ({ currentBalance: money(), balanceAsOf: near(-70, 0) }),
        () => ({ apr: apr(), rateWas: pick(['changed', 'wrong']), rateDate: near(-60, 0) }),
        () => ({ term: String(pick([1, 2, 3, 6, 12, 60, 360])) }),
        () => ({ payment: chance(20) ? null : text(whole(1, 150000)) }),
        () => ({ dueDay: String(whole(1, 28)) }),
        () => ({ startDate: near(-200, 0), balanceWas: pick(['then', 'today']) }),
        () => ({ nextPayment: near(-10, 200) }),
        () => ({ escrow: text(chance(20) ? 0 : whole(100, 40000)) }),
        () => ({ byMonth: chance(70) }),
        () => ({ rateBasis: pick(engine.RATE_BASES) }),
        () => ({ formula: pick(['fixed', 'plusInterest', 'share']) }),
        () => ({ rollsOver: chance(40) }),
        () => ({ autopay: chance(80) }),
        () => ({ leftOut: chance(50) }),
        () => ({ balloon: chance(20) ? '' : money() }),
        () => ({ spending: text(chance(20) ? 0 : whole(100, 40000)) }),
        (debt) => change(debt),
        (debt) => debt?.saved.changes[0] && { removeChange: keyOf(pick(debt.saved.changes)) },
    ];
};

/** What a user can do to a debt, each as often as it is listed. A move reports its own `fault`s. */
export const walkMoves = (user, whole, fault) => {
    const pick = (items) => items[whole(0, items.length - 1)];
    const chance = (percent) => whole(1, 100) <= percent;
    const near = (from, to) => engine.addDays(user.select(selectToday), whole(from, to));
    const edits = editsFor({ whole, pick, chance, near });
    const answers = () => ({
        includesBill: chance(50),
        includesExtra: chance(50),
        includesPayment: chance(50),
        includesEscrow: false,
    });
    const someEdits = (count, debt) =>
        Object.assign(answers(), ...Array.from({ length: count }, () => pick(edits)(debt)));

    const send = async (action) => {
        const { error } = await user.dispatch(action);
        if (error?.startsWith("Couldn't")) fault('a malformed save');
        return !error;
    };
    const edit = async (id, fields) => {
        const form = user.editor(id, fields);
        if (hasErrors(form)) return;
        if (!form.complete) fault('an editor with a figure missing and no error');
        const saved = await send(form.action);
        // Autopay takes a bill that is due today as soon as it is switched on.
        const stands = saved && user.debt(id).entries.length === form.debt.entries.length;
        if (stands && form.debt.ledger.balance !== user.debt(id).ledger.balance) {
            fault('a preview of another balance');
        }
    };
    const add = () =>
        edit(user.newId(), { ...edits[0](), ...edits[1](), ...someEdits(whole(0, 4)) });

    const pay = async (debt) => {
        const old = chance(25) && pick(debt.entries.filter(engine.isPayment));
        if (!old && engine.isPaidOff(debt)) return;
        const options = { id: old?.id, fromList: !old && chance(20) };
        const amount = text(whole(1, pick([20000, 1 + debt.ledger.balance / 3])));
        const fields = {
            ...(chance(40) && { date: near(-45, 0) }),
            ...pick([{}, { fill: 'plan' }, chance(40) ? { fill: 'full' } : {}, { amount }]),
            ...{ inBalance: chance(50), coversOthers: chance(30), isPayoff: chance(30) },
            ...(chance(10) && { interest: text(whole(0, 9000)) }),
        };
        const bills = user
            .payment(debt.id, fields, options)
            .bills.map(({ month }) => engine.monthKey(month));
        const form = user.payment(
            debt.id,
            chance(40) ? { ...fields, bill: pick(['extra', ...bills]) } : fields,
            options,
        );
        if (hasErrors(form)) return;
        if (!(await send(form.action))) fault('a payment with no errors refused');
        const inFull = fields.fill === 'full' && !form.includedIn;
        if (inFull && form.row.balanceAfter > 0) fault('"Pay in full" leaves a balance');
    };

    const tick = async () => {
        const row = pick(user.list().rows.filter(({ left }) => left > 0));
        if (!row) return;
        const entries = engine.paymentsForRow(row, user.newId);
        if (row.earlier.length === 0 && engine.sumOf(entries, 'amount') !== row.left)
            fault('a tick logs another amount');
        // A bill logged on its due day can push a later payment over its payoff.
        const isLatest = entries[0].date >= row.debt.ledger.since;
        if (!(await send(actions.entriesSaved(entries))) && isLatest) fault('a tick refused');
        if (row.tick[0].payoff && engine.isActive(user.debt(row.debt.id)))
            fault('a listed payoff does not clear');
    };

    const catchUp = async (debt) => {
        const saved = await send(actions.entriesSaved(engine.catchUpPayments(debt, user.newId)));
        const hadRoom = user.debt(debt.id).ledger.balance > 1;
        if (saved && hadRoom && engine.isOutOfDate(user.debt(debt.id)))
            fault('catching up leaves a bill open');
    };

    const follow = async () => {
        const [household, plan] = [selectHousehold, selectPlan].map((each) => user.select(each));
        await send(
            actions.entriesSaved(engine.followedPlanPayments(household, plan, user.newId) ?? []),
        );
    };

    const miss = (debt) => {
        const open = engine.earlierBills(debt).map(({ month }) => engine.monthKey(month));
        const missed = open.length > 0;
        return send(
            actions.billsMarked({
                debtId: debt.id,
                bills: missed ? open : debt.saved.missedBills,
                missed,
            }),
        );
    };

    const restate = (debt) => {
        const balance = text(chance(15) ? 0 : whole(1, 1 + debt.saved.originalBalance * 1.2));
        const form = user.balance(debt.id, {
            ...answers(),
            balance,
            ...(chance(40) && { date: near(-60, 0) }),
        });
        return hasErrors(form) || send(form.action);
    };

    const replan = ({ id }) =>
        send(
            actions.planChanged({
                extraMonthly: pick([0, 10000, 75000]),
                strategy: pick(engine.STRATEGIES),
                monthlyTotal: pick([null, null, 0, 150000]),
                skips: chance(20) ? [near(0, 40).slice(0, 7)] : [],
                order: chance(25) ? [id] : [],
            }),
        );

    const moves = [
        [6, () => user.select(selectDebts).length < 4 && add()],
        [12, (debt) => edit(debt.id, someEdits(whole(1, 2), debt))],
        [14, pay],
        [22, tick],
        [8, catchUp],
        [3, follow],
        [4, miss],
        [4, restate],
        [3, (debt) => send(actions.entriesDeleted([pick(debt.entries)?.id]))],
        [2, () => send(actions.settingsChanged({ roundUpTen: !user.select(selectRoundUpTen) }))],
        [5, replan],
        [18, () => user.goTo(near(1, pick([5, 20, 35, 70])))],
    ].flatMap(([weight, move]) => Array(weight).fill(move));

    return () => {
        const debt = pick(user.select(selectDebts));
        return debt ? pick(moves)(debt) : add();
    };
};
