import { divideHalfUp, PER_MONTH, toRate } from './interest';
import { MAX_APR } from './limits';
import { leastEnough } from './sums';

// A balloon is the whole of the term's last payment, so the level ones end a month before it.

const levelCount = ({ termMonths, balloon }) => (balloon ? termMonths - 1 : termMonths);

/** What a cent a month, and the balloon, are worth today at a rate above 0. */
const worthAt = (rate, terms) => {
    const growth = Math.log1p(rate / PER_MONTH);
    return {
        perCent: (-Math.expm1(-levelCount(terms) * growth) * PER_MONTH) / rate,
        ofBalloon: (terms.balloon ?? 0) * Math.exp(-terms.termMonths * growth),
    };
};

const exactInstalment = (rate, terms) => {
    const [balance, balloon, count, scale] = [
        terms.balance,
        terms.balloon ?? 0,
        levelCount(terms),
        PER_MONTH,
    ].map(BigInt);
    const growth = scale + BigInt(rate);
    const [grown, level] = [growth ** count, scale ** count];
    const spread = balance * grown * growth - balloon * level * scale;
    return divideHalfUp(spread * BigInt(rate), scale * growth * (grown - level));
};

// A thousand times the error that floating point makes here, as a share of the amounts.
const DOUBT = 1e-12;

/** P·r / (1 − (1+r)^−n), rounded once and exactly. It is 0 where a balloon leaves nothing to spread. */
export const instalment = (terms) => {
    const { balance, balloon = 0 } = terms;
    const rate = toRate(terms.aprPercent);
    const count = levelCount(terms);
    if (count === 0) return 0;
    if (rate === 0) return Math.max(0, Math.round((balance - balloon) / count));
    const { perCent, ofBalloon } = worthAt(rate, terms);
    const near = (balance - ofBalloon) / perCent;
    if (near <= 0) return 0;
    // Big integers are slow on phones, so they decide only what lies close to half a cent.
    const isClose = Math.abs((near % 1) - 0.5) <= (DOUBT * balance) / perCent;
    return isClose ? exactInstalment(rate, terms) : Math.round(near);
};

/** The nominal APR, to four decimals, at which the payments are worth the balance; else null. */
export const impliedRate = (terms) => {
    const { balance, payment, balloon = 0 } = terms;
    if (payment * levelCount(terms) + balloon < balance) return null;
    // Half a step up, so that the first rate that passes is the nearest.
    const isHighEnough = (rate) => {
        const { perCent, ofBalloon } = worthAt(rate + 0.5, terms);
        return payment * perCent + ofBalloon < balance;
    };
    const most = toRate(MAX_APR);
    return isHighEnough(most) ? leastEnough(-1, most, isHighEnough) / 10_000 : null;
};
