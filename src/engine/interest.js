// A rate is the APR in ten-thousandths of a percent, so it is always a whole number.
const PER_MONTH = 12_000_000;
const HALF_PER_MONTH = PER_MONTH / 2;
const PER_DAY = PER_MONTH * 30.4375;
const LARGEST_EXACT_PRODUCT = Number.MAX_SAFE_INTEGER - HALF_PER_MONTH;
const { floor } = Math;

export const toRate = (aprPercent) => Math.round(aprPercent * 10_000);

/** The quotient of two BigInts as a Number. Half a cent rounds up. */
const divideHalfUp = (dividend, divisor) => Number((2n * dividend + divisor) / (2n * divisor));

/** A month's interest, half a cent up. It avoids BigInt, which is slow on phones. */
export const monthInterest = (balance, rate) => {
    const product = balance * rate;
    if (product <= LARGEST_EXACT_PRODUCT) return floor((product + HALF_PER_MONTH) / PER_MONTH);
    // Whole multiples of the divisor earn whole cents, so only the rest needs rounding.
    const rest = balance % PER_MONTH;
    return ((balance - rest) / PER_MONTH) * rate + monthInterest(rest, rate);
};

export const daysInterest = (balance, rate, days) =>
    divideHalfUp(BigInt(balance) * BigInt(rate * days), BigInt(PER_DAY));

/** P·r / (1 − (1+r)^−n) as an exact fraction, rounded once. */
export const instalment = ({ balance, aprPercent, termMonths }) => {
    const principal = BigInt(balance);
    const months = BigInt(termMonths);
    const rate = BigInt(toRate(aprPercent));
    if (rate === 0n) return divideHalfUp(principal, months);
    const scale = BigInt(PER_MONTH);
    const grown = (scale + rate) ** months;
    return divideHalfUp(principal * rate * grown, scale * (grown - scale ** months));
};

export const neverClears = ({ balance, aprPercent, payment }) =>
    payment <= monthInterest(balance, toRate(aprPercent));
