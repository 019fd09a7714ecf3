import { errorsOf } from '../rules';

// A field that is missing or in question is read with a stand-in, so that the rest can go on being
// typed. No figure that rests on a stand-in may show.

// What the line above Save calls each field that decides a figure.
const WORDS = {
    originalBalance: 'the original balance',
    currentBalance: 'the current balance',
    balance: 'the balance',
    balanceAsOf: 'the balance’s date',
    date: 'the balance’s date',
    apr: 'the APR',
    rateDate: 'the day the rate changed',
    term: 'the months left',
    payment: 'the payment',
    nextPayment: 'the next payment’s date',
    dueDay: 'the due day',
    startDate: 'the start date',
    escrow: 'the escrow',
    balloon: 'the balloon',
    spending: 'the new charges',
    share: 'the share of the balance',
    floor: 'the least payment',
};

const QUESTIONS = {
    balanceWas: 'which day the balance is from',
    includesBill: 'whether the balance includes the bill',
    includesExtra: 'whether the balance includes the extra',
    includesEscrow: 'whether the payment includes escrow',
};

const ROW_WORDS = {
    Apr: 'the APR after',
    Payment: 'the payment after',
    Spending: 'the new charges after',
    BuiltUp: 'the interest built up',
    Began: 'the day the offer began',
};

const ROW_DATES = {
    offer: 'the day the offer ends',
    fixedRate: 'the day the fixed rate ends',
    interestOnly: 'the day interest only ends',
    change: 'the day the terms change',
};

const rowOf = (name, { rows }) =>
    rows.find(({ key }) => name.replace(/[A-Z][A-Za-z]+$/, '') === key);

const wordsFor = (name, reading) => {
    const row = rowOf(name, reading);
    if (!row) return WORDS[name];
    return ROW_WORDS[name.slice(row.key.length)] ?? ROW_DATES[row.kind];
};

const requestFor = (name, reading) => {
    if (QUESTIONS[name]) return `Say ${QUESTIONS[name]}`;
    if (name === 'apr' && reading.rate.isWorkedOut) return 'Check the payment and months left';
    const isGuessed = name === 'term' && reading.schedule.isTypical;
    const isGiven = reading.texts[name]?.trim() && !isGuessed;
    return `${isGiven ? 'Check' : 'Enter'} ${wordsFor(name, reading)}`;
};

const DECIDE_NOTHING = ['name', 'creditLimit'];

// Today's instalment is worked out without these.
const BESIDE_INSTALMENT = ['payment', 'escrow', 'includesEscrow', 'balanceWas', 'includesExtra'];

/** The fields whose text the editor works out, and that rest on one of those `needed`. */
const restingOn = (needed, reading) => {
    const { payment, rate, escrow, rows } = reading;
    const terms = needed.filter((name) => !rowOf(name, reading));
    const lacksInstalment = terms.some((name) => !BESIDE_INSTALMENT.includes(name));
    const proposed = rows.filter(({ change }) => change?.proposed);
    return {
        lacksInstalment,
        withheld: [
            lacksInstalment && payment.follows && 'payment',
            lacksInstalment && escrow.isWorkedOut && 'escrow',
            terms.length > 0 && rate.isWorkedOut && 'apr',
            ...proposed.map(({ key }) => needed.length > 0 && `${key}Payment`),
        ].filter(Boolean),
    };
};

/**
 * What a reading still needs before its figures can be believed, which is whatever would make
 * `schema` turn Save down. `request` asks for the first of it, and is null where there is none.
 * The fields `withheld` are shown empty until then.
 */
export const needsOf = (reading, schema) => {
    const needed = Object.keys(errorsOf(schema, reading))
        .filter((name) => !DECIDE_NOTHING.includes(name))
        .sort((a, b) => Boolean(rowOf(a, reading)) - Boolean(rowOf(b, reading)));
    return {
        request: needed.length > 0 ? requestFor(needed[0], reading) : null,
        ...restingOn(needed, reading),
    };
};
