import { borrower } from '../../../test/support/borrower';
import { LOAN } from '../../../test/support/storedData';
import { isPaidOff, nextBill } from '../../engine';

// LOAN is 10,000 at 12% from 15 December, so on 6 January it has earned 72.28.

const split = ({ row }) => [row.interestPart, row.principalPart, row.escrowPart, row.extraPart];

test('the amount is the contractual one, and from the list the plan’s', async () => {
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 10000 } });
    const amounts = [
        user.payment('Loan'),
        user.payment('Loan', { fill: 'plan' }),
        user.payment('Loan', {}, { fromList: true }),
        user.payment('Loan', { fill: 'full' }),
    ].map(({ texts }) => texts.amount);
    expect(amounts).toEqual(['888.49', '988.49', '988.49', '10072.28']);
});

test('a lender’s payoff that is 5 cents above ours can be the payoff', async () => {
    const user = await borrower({ debts: [LOAN] });
    const refused = user.payment('Loan', { amount: '10072.33' });
    expect([refused.errors.amount, refused.mayBePayoff]).toEqual([
        'Exceeds payoff amount of $10,072.28',
        true,
    ]);
    expect(user.payment('Loan', { amount: '100723.3' }).mayBePayoff).toBe(false);
    await user.payment('Loan', { amount: '10072.33', isPayoff: true }).save();
    expect(user.debt('Loan').ledger.rows).toMatchObject([{ interestPart: 7233, balanceAfter: 0 }]);
});

test.each(['2027-01-04', '2027-01-06'])(
    'a payoff moved to %s is still the payoff',
    async (date) => {
        const user = await borrower({ debts: [LOAN] });
        const first = user.payment('Loan', { date: '2027-01-05', fill: 'full' });
        await first.save();
        await user.payment('Loan', { date }, { id: first.context.id }).save();
        expect(user.debt('Loan').ledger.rows).toMatchObject([
            { entry: { date, amount: 1006899 }, balanceAfter: 0 },
        ]);
    },
);

test('stated interest replaces ours, and can be taken off again', async () => {
    const user = await borrower({ debts: [LOAN] });
    const stated = user.payment('Loan', { interest: '100' });
    await stated.save();
    const cleared = user.payment('Loan', { interest: '' }, { id: stated.context.id });
    expect([split(stated), split(cleared)]).toEqual([
        [10000, 78849, 0, 0],
        [7228, 81621, 0, 0],
    ]);
});

test('a payment on the day of an opening balance is included, unless the debt was entered then', async () => {
    const fields = { originalBalance: '10000', currentBalance: '9000', dueDay: '1' };
    const errorOf = async (enteredOn) => {
        const user = await borrower({}, enteredOn);
        await user.editor('Loan', fields).save();
        user.goTo('2027-01-06');
        return user.payment('Loan', { date: '2027-01-01' }).errors.date;
    };
    expect(await errorOf('2027-01-06')).toBe('Already included in the balance as of Jan 1, 2027');
    expect(await errorOf('2027-01-01')).toBeUndefined();
});

test('a payment logged after a later balance still counts toward its own bill', async () => {
    const user = await borrower({ debts: [LOAN] }, '2027-01-20');
    await user.balance('Loan', { balance: '9200', date: '2027-01-20', includesBill: true }).save();
    expect(user.payment('Loan', { date: '2027-01-15' }).texts.bill).toBe('2027-01');
});

describe('with 400 of escrow', () => {
    const home = () => borrower({ debts: [{ ...LOAN, escrow: 40000 }] });

    test.each([
        ['1288.49', [7228, 81621, 40000, 0]],
        ['1000', [7228, 81621, 11151, 0]],
        ['1388.49', [7228, 91621, 40000, 10000]],
    ])('%s covers interest, principal, escrow and only then extra', async (amount, parts) => {
        expect(split((await home()).payment('Loan', { amount }))).toEqual(parts);
    });

    test('the bill is open until its escrow is paid, and an extra pays none', async () => {
        const user = await home();
        await user.payment('Loan', { amount: '888.49' }).save();
        expect([user.row('Loan').left, nextBill(user.debt('Loan')).due]).toEqual([
            40000,
            '2027-01-15',
        ]);
        expect(user.payment('Loan', { bill: 'extra' })).toMatchObject({
            row: { escrowPart: 0, principalPart: 88849 },
        });
    });

    test('a payoff holds no escrow', async () => {
        const { texts, after } = (await home()).payment('Loan', { fill: 'full' });
        expect([texts.amount, isPaidOff(after)]).toEqual(['10072.28', true]);
    });

    test('a new escrow leaves logged payments as they were', async () => {
        const user = await home();
        await user.payment('Loan').save();
        await user.editor('Loan', { escrow: '300' }).save();
        expect([user.debt('Loan').ledger.balance, user.row('Loan').state]).toEqual([
            918379,
            'paid',
        ]);
    });
});

test.each(['2027-01', 'extra'])(
    'by the month, a payoff toward %s owes every overdue month, and the days since',
    async (bill) => {
        const user = await borrower({ debts: [{ ...LOAN, byMonth: true }] }, '2027-04-20');
        expect(user.payment('Loan', { fill: 'full', bill }).texts.amount).toBe('10416.43');
    },
);

test('a lender’s payoff over two bills with escrow holds none of it', async () => {
    const loan = { ...LOAN, balance: 100000, payment: 101000, escrow: 30000 };
    const user = await borrower({ debts: [loan] }, '2027-03-10');
    // 85 days earn 27.93, and the lender asks for 5 more.
    const { row } = user.payment('Loan', { amount: '1032.93', isPayoff: true });
    expect([row.interestPart, row.escrowPart, row.balanceAfter]).toEqual([3293, 0, 0]);
});
