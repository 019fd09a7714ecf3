import { impliedRate } from '../basics/annuity';
import { nominalApr, toRate } from '../basics/interest';
import { MAX_APR } from '../basics/limits';
import { leastEnough } from '../basics/sums';
import { projectDebt } from '../plan/projection';

/** The APR, as a loan quotes it, at which the payments that it asks are worth `received`; or null. */
export const aprOnReceived = (debt, received) => {
    const { months, schedule } = projectDebt({ ...debt, roundUpTen: false });
    if (months === null) return null;
    const { payment, rateBasis } = debt.saved;
    const balloon = schedule.own[months];
    const nominal = impliedRate({ balance: received, payment, termMonths: months, balloon });
    const isEnough = (rate) => nominalApr(rate / 10_000, rateBasis) >= nominal;
    const most = toRate(MAX_APR);
    return nominal !== null && isEnough(most) ? leastEnough(-1, most, isEnough) / 10_000 : null;
};
