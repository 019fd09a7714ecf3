import { addDays, daysBetween, isDay, lastDueDate, monthDueAfter, monthKey } from '..';

test.each([
    ['2027-01-14', 15, '2026-12-15', '2027-01'],
    ['2027-01-15', 15, '2027-01-15', '2027-02'],
    ['2027-01-31', 28, '2027-01-28', '2027-02'],
    ['2028-02-29', 28, '2028-02-28', '2028-03'],
    ['2027-12-31', 1, '2027-12-01', '2028-01'],
])('on %s, due day %i last fell on %s and next falls in %s', (day, dueDay, last, next) => {
    expect([lastDueDate(day, dueDay), monthKey(monthDueAfter(day, dueDay))]).toEqual([last, next]);
});

test('a leap day counts, and exists only in a leap year', () => {
    expect(daysBetween('2028-01-31', '2028-03-01')).toBe(30);
    expect([addDays('2028-03-01', -1), addDays('2027-12-31', 1)]).toEqual([
        '2028-02-29',
        '2028-01-01',
    ]);
    expect(['2028-02-29', '2027-02-29', '2027-13-01', '0027-01-01', ''].filter(isDay)).toEqual([
        '2028-02-29',
    ]);
});
