import { borrower } from '../../../test/support/borrower';
import { LOAN } from '../../../test/support/storedData';
import { balanceSchema } from '../balance/draft';
import { needsOf } from './needs';
import { debtSchema } from './schema';

const TODAY = '2027-01-10';
const TWELVE = { originalBalance: '10000', apr: '12', term: '12' };
const SHOP = { originalBalance: '5000', apr: null, term: '24', payment: '230' };
const OFFER = { ...TWELVE, addChange: { kind: 'offer', apr: '12' } };
const RESET = { addChange: { kind: 'fixedRate' }, new1Date: '2027-06-30', new1Apr: '15' };
const HOME = { type: 'mortgage', originalBalance: '300000', apr: '6.5', payment: '2350' };

const draft = async (fields) => (await borrower({}, TODAY)).editor('Debt', fields);

test.each([
    ['Enter the day the offer ends', OFFER, []],
    ['Enter the APR after', { ...OFFER, new1Date: '2027-06-30', new1Apr: '' }, []],
    ['Check the day the offer ends', { ...OFFER, new1Date: '2020-06-30' }, ['new1Payment']],
    ['Enter the day the terms change', { ...TWELVE, addChange: { kind: 'change' } }, []],
    ['Enter the day interest only ends', { ...TWELVE, addChange: { kind: 'interestOnly' } }, []],
    ['Enter the months left', { originalBalance: '16000', payment: '299', balloon: '11000' }, []],
    [
        'Enter the months left',
        { originalBalance: '16000', payment: '299', ...RESET },
        ['new1Payment'],
    ],
    ['Check the balloon', { ...TWELVE, balloon: '20000' }, ['payment']],
    ['Enter the next payment’s date', { ...TWELVE, nextPayment: '' }, ['payment']],
    ['Check the next payment’s date', { ...TWELVE, nextPayment: '2027-08-31' }, ['payment']],
    ['Check the next payment’s date', { ...SHOP, nextPayment: '2027-08-31' }, ['apr']],
    ['Check the start date', { ...TWELVE, startDate: '2027-08-01' }, ['payment']],
    ['Say which day the balance is from', { ...TWELVE, startDate: '2019-03-01' }, []],
    ['Say whether the payment includes escrow', HOME, []],
    ['Say whether the payment includes escrow', { ...SHOP, escrow: '10' }, ['apr']],
    ['Say whether the payment includes escrow', { ...HOME, apr: null, term: '360' }, ['apr']],
    ['Check the payment and months left', { ...SHOP, payment: '200' }, ['apr']],
    [null, { ...TWELVE, name: '', creditLimit: 'x' }, []],
    [null, { ...TWELVE, ...RESET }, []],
])('a draft asks: %s', async (request, fields, withheld) => {
    expect(needsOf(await draft(fields), debtSchema)).toMatchObject({ request, withheld });
});

test('every field that can be in question has words to ask for it', async () => {
    const form = await draft(OFFER);
    const { fields } = debtSchema.resolve({ context: form });
    const refusing = {
        validateSync: () => {
            throw Object.assign(new Error('Refused'), { name: 'ValidationError' });
        },
    };
    const requests = Object.keys(fields).map(
        (name) => needsOf(form, { resolve: () => ({ fields: { [name]: refusing } }) }).request,
    );
    expect(requests.filter((request) => request?.includes('undefined'))).toEqual([]);
    expect(requests.filter((request) => !request)).toHaveLength(2);
});

test('a new balance asks for its date and its answers', async () => {
    const user = await borrower({ debts: [LOAN] }, '2027-01-16');
    const requestFor = (typed) =>
        needsOf(user.balance('Loan', { balance: '9000', ...typed }), balanceSchema).request;
    expect([{ date: '2027-02-01' }, {}, { includesBill: true }].map(requestFor)).toEqual([
        'Check the balance’s date',
        'Say whether the balance includes the bill',
        null,
    ]);
});
