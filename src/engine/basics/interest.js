import { roundUpToTen } from './sums';

// A rate is the APR in ten-thousandths of a percent, so it is always a whole number.
export const PER_MONTH = 12_000_000;

export const DAYS_PER_MONTH = 30.4375;
// Sixteenths make that month's length a whole number.
const PER_SIXTEENTH = PER_MONTH * DAYS_PER_MONTH * 16;

export const toRate = (aprPercent) => Math.round(aprPercent * 10_000);

const TIMES_COMPOUNDED = { effective: 1, halfYearly: 2 };
export const RATE_BASES = ['nominal', ...Object.keys(TIMES_COMPOUNDED)];

/** The nominal APR, to four decimals, that grows a balance as a quoted rate does. */
export const nominalApr = (quotedPercent, basis) => {
    const times = TIMES_COMPOUNDED[basis];
    if (!times) return quotedPercent;
    return toRate(1200 * ((1 + quotedPercent / 100 / times) ** (times / 12) - 1)) / 10_000;
};

/** The quotient of two BigInts as a Number. Half a cent rounds up. */
export const divideHalfUp = (dividend, divisor) =>
    Number((2n * dividend + divisor) / (2n * divisor));

/** The interest for `rateDays`, the sum of each day's rate, rounded once. */
export const daysInterest = (balance, rateDays) => {
    if (rateDays < 0) return 0 - daysInterest(balance, -rateDays);
    const dividend = balance * rateDays * 16 + PER_SIXTEENTH / 2;
    if (dividend <= Number.MAX_SAFE_INTEGER) return Math.floor(dividend / PER_SIXTEENTH);
    return divideHalfUp(BigInt(balance) * BigInt(rateDays * 16), BigInt(PER_SIXTEENTH));
};

export const monthInterest = (balance, rate) => daysInterest(balance, rate * DAYS_PER_MONTH);

/** A falling minimum, ready for `minimumPayment`. A percent a month is twelve times that a year. */
export const minimumRule = ({ percent, plusInterest, floor, roundUp = false }) => ({
    rate: 12 * toRate(percent),
    plusInterest,
    floor,
    roundUp,
});

export const minimumPayment = (rule, balance, interest) => {
    const share = monthInterest(balance, rule.rate) + (rule.plusInterest ? interest : 0);
    const payment = share > rule.floor ? share : rule.floor;
    return rule.roundUp ? roundUpToTen(payment) : payment;
};
