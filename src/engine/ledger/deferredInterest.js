import { monthOf } from '../basics/calendar';
import { monthInterest } from '../basics/interest';
import { firstMonthUnder, rateOn } from './terms';

/** An offer's deferred interest, as built up by the months before `until`. */
export const builtUpInterest = ({ saved, ledger }, change, until) => {
    const rate = rateOn(saved, change.date);
    const end = Math.min(until, firstMonthUnder(saved, change));
    let interest = change.deferredInterest;
    for (let at = Math.max(monthOf(change.deferredFrom), ledger.firstMonth); at < end; at++) {
        const before = ledger.rows.findLast(({ month }) => month < at);
        interest += monthInterest(before ? before.balanceAfter : saved.originalBalance, rate);
    }
    return interest;
};
