import equal from 'fast-deep-equal';
import {
    addDays,
    dueThisMonth,
    isActive,
    isPayment,
    projectDebt,
    whyNever,
} from '../../src/engine';
import { selectDebts, selectOffersAtRisk, selectProjection } from '../../src/store/selectors';
import { borrower } from './borrower';
import { draws } from './households';
import { walkMoves } from './walkMoves';

const amountsOf = (debt) => {
    const { balance, unpaidInterest, rows } = debt.ledger;
    const splits = rows
        .filter(({ entry }) => isPayment(entry))
        .flatMap((row) => [row.interestPart, row.principalPart, row.escrowPart, row.extraPart]);
    if (!isActive(debt)) return splits;
    const own = projectDebt(debt);
    const proposed = own.outcome === 'never' ? whyNever(debt, own).payment : 0;
    return [
        balance,
        unpaidInterest,
        dueThisMonth(debt),
        proposed,
        ...splits,
        ...own.schedule.balances,
    ];
};

/** What must hold whatever has been done. */
const checkAll = (user, fault) => {
    const debts = user.select(selectDebts);
    for (const { id, saved, ledger } of debts) {
        if (ledger.refused.length > 0) fault('a stored entry that cannot stand');
        if (ledger.balance === 0 && ledger.unpaidInterest > 0)
            fault('paid off with interest unpaid');
        const { errors, action } = user.editor(id, {});
        if (!equal([errors, action.payload.debt, action.payload.entry], [{}, saved, null])) {
            fault('an untouched editor is refused, or changes something');
        }
    }
    const { due, notAsked, payoffs, overdue, extra, oneOff, rollover, paid, automatic, left } =
        user.list().summary;
    const asked = due - notAsked + payoffs + overdue + extra + oneOff + rollover;
    if (asked - paid - automatic !== left) fault('a month that does not add up');
    const amounts = [
        ...[due, notAsked, overdue, extra, oneOff, rollover, paid, automatic, left],
        ...debts.flatMap(amountsOf),
        ...[...user.select(selectProjection).trails.values()].flatMap(({ balances }) => balances),
        ...user
            .list()
            .rows.flatMap((row) => [row.own, row.escrow, row.extra, row.rollover, row.paid]),
        ...user.select(selectOffersAtRisk).flatMap(({ deferred, balance }) => [deferred, balance]),
    ];
    if (!amounts.every((cents) => Number.isInteger(cents) && cents >= 0))
        fault('an amount that is not cents');
};

/** Takes seeded random steps through the real forms and store, and gives the first faults it meets. */
export const randomWalk = async (seed, steps) => {
    const { whole } = draws(seed);
    const user = await borrower({}, addDays('2027-01-01', whole(0, 58)));
    const faults = [];
    let step = 0;
    const fault = (what) => faults.push({ step, what });
    const move = walkMoves(user, whole, fault);
    for (; step < steps && faults.length === 0; step++) {
        await move();
        checkAll(user, fault);
    }
    return faults;
};
