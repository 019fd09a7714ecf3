import { daysBetween, firstDueDate, isDay, lastDueBefore, monthsLeft, paymentDate } from '.';

const debt = { dueDay: 15, startDate: '2026-06-01', payment: 10000 };
const paid = (date, amount = 10000) => [{ date, amount }];

test.each([
    ['today is the due day', debt, [], '2027-01-15', '2027-01-15'],
    ['the due day has passed', debt, [], '2027-01-16', '2027-02-15'],
    ['it is 31 January', { ...debt, dueDay: 28 }, [], '2027-01-31', '2027-02-28'],
    ['it is 29 February', { ...debt, dueDay: 28 }, [], '2028-02-29', '2028-03-28'],
    [
        'the debt began 14 days before',
        { ...debt, startDate: '2027-01-01' },
        [],
        '2027-01-06',
        '2027-02-15',
    ],
    [
        'the debt began 15 days before',
        { ...debt, startDate: '2026-12-31' },
        [],
        '2027-01-06',
        '2027-01-15',
    ],
    ['the month was paid early', debt, paid('2027-01-10'), '2027-01-10', '2027-02-15'],
    ['the month was paid late', debt, paid('2027-01-20'), '2027-01-20', '2027-02-15'],
    ['only part was paid', debt, paid('2027-01-10', 9999), '2027-01-10', '2027-01-15'],
    [
        'only the balance was stated',
        debt,
        [{ date: '2027-01-10', setBalance: 50000 }],
        '2027-01-10',
        '2027-01-15',
    ],
])('the first due date when %s', (_, terms, entries, today, expected) => {
    expect(firstDueDate(terms, entries, today)).toBe(expected);
});

test('the months left count down to 1', () => {
    const term = { termMonths: 12, termStartsOn: '2027-01-15' };
    const left = ['2027-01-15', '2027-04-15', '2027-12-15', '2030-01-15'].map((day) =>
        monthsLeft(term, day),
    );
    expect(left).toEqual([12, 9, 1, 1]);
});

test('due dates cross a year’s end in both directions', () => {
    expect(paymentDate('2027-11-28', 4)).toBe('2028-02-28');
    expect(lastDueBefore('2027-01-06', 6)).toBe('2026-12-06');
    expect(lastDueBefore('2027-01-07', 6)).toBe('2027-01-06');
});

test('a leap day counts, and exists only in a leap year', () => {
    expect(daysBetween('2028-01-31', '2028-03-01')).toBe(30);
    expect(['2028-02-29', '2027-02-29', '2027-13-01', '0027-01-01', ''].filter(isDay)).toEqual([
        '2028-02-29',
    ]);
});
