import { borrower } from '../../../test/support/borrower';

const FIELDS = [
    ['balloon', { type: 'auto', originalBalance: '16400', term: '37' }],
    ['spending', { type: 'creditCard', currentBalance: '5000' }],
    ['creditLimit', { type: 'creditCard', currentBalance: '500' }],
];

const READ = [
    ...['1200.50', ' 1200.5 ', '1,200.50', '1.200,50', '1200,5', '$1,200.50', '1 200,50 €'].map(
        (text) => [text, 120050],
    ),
    ...['1,200', '1\u00a0200', '1200.', '01200', '1200\n', '１２００', '١٢٠٠'].map((text) => [
        text,
        120000,
    ]),
];

const REFUSED = [
    ['-1200', 'This can’t be negative'],
    ['1.200', 'This has more than two decimals'],
    ['1,2,00', 'This is not a number'],
    ['100000001', 'This can’t be above 100,000,000'],
    ...['1.2k', '1e3', '30%', '100-200', '12OO', 'none', '.'].map((text) => [
        text,
        'This is not a number',
    ]),
];

describe.each(FIELDS)('untidy typing in %s', (name, debt) => {
    const outcomes = async (texts) => {
        const user = await borrower();
        return texts.map((text) => {
            const { errors, action } = user.editor('Debt', { ...debt, [name]: text });
            return [text, errors[name] ?? action.payload.debt[name]];
        });
    };

    test.each([
        ['gives the amount that was meant', READ],
        ['is refused by its cause', REFUSED],
        ['is none when blank', ['', '  '].map((text) => [text, name === 'creditLimit' ? null : 0])],
    ])('%s', async (_, table) => {
        expect(await outcomes(table.map(([text]) => text))).toEqual(table);
    });
});
