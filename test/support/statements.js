// One statement of each type, read on 10 January 2027. `steps` enter only what it shows: a field's
// label, name and text, or a control's name and what it sets. The `bill`, and the month in which the
// debt `ends`, were worked out apart from the engine.

const field = (label, name) => (value) => ({ label, name, value });
const original = field('Original balance', 'originalBalance');
const balance = field('Current balance', 'currentBalance');
const apr = field('APR', 'apr');
const term = field('Months left', 'term');
const payment = field('Payment', 'payment');
const date = (label, name, value) => ({ label, name, value, isDate: true });
const due = (day) => date('Next payment', 'nextPayment', day);
const tap = (label, name, value) => ({ label, name, value, isTap: true });

export const STATEMENTS = [
    {
        type: 'mortgage',
        steps: [
            ...[balance('177,915.31'), apr('6.5'), payment('1,714.14'), due('2027-02-01')],
            tap('By the month', 'byMonth', true),
            field('Escrow and fees', 'escrow')('450'),
            tap('Yes, it includes escrow', 'includesEscrow', true),
        ],
        bill: 171414,
        ends: '2049-03',
    },
    {
        type: 'auto',
        steps: [
            ...[balance('16,400'), apr('8.9'), term('37'), due('2027-02-15')],
            tap('Balloon…', 'balloon', ''),
            field('Balloon', 'balloon')('7,200'),
        ],
        bill: 34682,
        ends: '2030-02',
    },
    {
        type: 'student',
        steps: [original('28,000'), apr('5.5'), term('120'), due('2027-07-10')],
        bill: 31084,
        ends: '2037-06',
    },
    {
        type: 'creditCard',
        steps: [
            ...[balance('4,200'), apr('24.99'), payment('400'), due('2027-01-25')],
            field('New charges a month', 'spending')('150'),
        ],
        bill: 40000,
        ends: '2028-09',
    },
    {
        type: 'personal',
        steps: [
            ...[original('5,000'), tap('Work out the rate', 'apr', null)],
            ...[term('24'), payment('230'), due('2027-02-03')],
        ],
        bill: 23000,
        ends: '2029-01',
    },
    {
        type: 'medical',
        steps: [balance('1,850'), payment('50'), due('2027-01-20')],
        bill: 5000,
        ends: '2030-01',
    },
    {
        type: 'homeEquity',
        steps: [
            ...[balance('50,000'), apr('8.4'), term('144'), due('2027-02-10')],
            tap('Interest only until…', 'addChange', { kind: 'interestOnly' }),
            date('Interest only until', 'new1Date', '2029-01-31'),
        ],
        bill: 35000,
        ends: '2039-01',
    },
    {
        type: 'storeCard',
        steps: [
            ...[balance('1,200'), apr('31.99'), payment('200'), due('2027-02-05')],
            tap('0% until…', 'addChange', { kind: 'offer', apr: '31.99' }),
            date('Offer ends', 'new1Date', '2027-08-31'),
        ],
        bill: 20000,
        ends: '2027-07',
    },
    {
        type: 'payday',
        steps: [original('500'), payment('575'), due('2027-02-14')],
        bill: 57500,
        ends: '2027-02',
    },
    {
        type: 'family',
        steps: [original('6,000'), balance('4,500'), payment('150')],
        bill: 15000,
        ends: '2029-07',
    },
];

/** A statement as the editor's typed fields. */
export const typedFrom = ({ type, steps }) => ({
    type,
    ...Object.fromEntries(steps.map(({ name, value }) => [name, value])),
});
