import { A_AND_B, LOAN } from '../support/storedData';

const WITH_EXTRA = { debts: A_AND_B, plan: { extraMonthly: 10000 } };

const awayUntilApril = async (app, data = { debts: [{ ...LOAN, clearsInTerm: true }] }) => {
    await app.launch(data);
    await app.returnOn('2027-04-06');
    await app.open('earlier bill', 'Out of date');
};

const undoneTo = async (app, notice) => {
    await app.shows('earlier bills');
    await app.press('Undo catching up');
    await app.shows('earlier bills', notice);
    await app.stores('payments', []);
};

export const catchUp = {
    'last month’s unpaid bill is overdue, in "Left to pay", and the tick pays it first': async (
        app,
    ) => {
        await app.launch({ debts: [{ ...LOAN, dueDay: 28, startDate: '2026-12-28' }] });
        await app.returnOn('2027-02-02');
        await app.shows('month row', '$888.49 overdue since Jan 28 Then $888.49 for Feb 28');
        await app.shows('month sum', 'Left to pay $1,776.98 Plus $888.49 overdue');
        await app.press('Mark Loan paid');
        await app.shows('month row', '$888.49 due Feb 28');
    },

    'the open bills can be logged as paid': async (app) => {
        await awayUntilApril(app);
        await app.sees('Jan 15, 2027 to Mar 15, 2027');
        await app.sees('3 payments, $2,665.47 in all');
        await app.lacks('I followed the plan');
        await app.press('Log as paid');
        await app.shows('Total balance', '$7,607.67');
        await app.shows('Debt-free', 'Dec 2027');
        await undoneTo(app, '3 bills from earlier months are open');
    },

    '"Log as paid" stops short of what a later payment has paid already': async (app) => {
        const large = {
            id: 'large',
            debtId: 'Loan',
            date: '2027-04-02',
            amount: 900000,
            bill: null,
        };
        await app.launch({ debts: [{ ...LOAN, aprPercent: 0 }], payments: [large] });
        await app.returnOn('2027-04-06');
        await app.open('earlier bill', 'Out of date');
        await app.sees('2 payments, $1,000.00 in all');
        await app.press('Log as paid');
        await app.sees('You are debt-free');
    },

    'every debt can be logged as paid at once': async (app) => {
        await awayUntilApril(app, WITH_EXTRA);
        await app.sees('6 payments, $225.00 in all');
        await app.press('Log all as paid');
        await app.shows('caught up', 'Logged 6 payments');
        await undoneTo(app, '6 bills');
    },

    '"I followed the plan" logs the extra too': async (app) => {
        await awayUntilApril(app, WITH_EXTRA);
        await app.sees('6 payments, $525.00 in all');
        await app.press('I followed the plan');
        await app.shows('Debt-free', 'Oct 2027');
        await undoneTo(app, '6 bills');
    },

    'a statement’s balance closes the open bills': async (app) => {
        await awayUntilApril(app);
        await app.press('Update balance');
        await app.type('New balance', '7,600');
        await app.press('Bill is included');
        await app.press('Save');
        await app.shows('month row', 'due Apr 15');
        await app.shows('Total balance', '$7,600.00');
        await undoneTo(app, '3 bills');
    },

    'one debt’s bills can be closed as missed, and opened again': async (app) => {
        await awayUntilApril(app, { debts: [A_AND_B[0], LOAN] });
        await app.open('debt behind', 'Loan');
        await app.press('Close as missed');
        await app.shows('earlier bills', '3 bills');
        await app.press('Undo catching up');
        await app.open('earlier bill', '6 bills');
        await app.open('debt behind', 'Loan');
        await app.press('Close as missed');
        await app.open('rung', 'Loan');
        await app.shows('ledger row', 'Mar 15, 2027 Missed', 'Feb 15', 'Jan 15');
        await app.open('ledger row', 'Mar 15');
        await app.press('Open it');
        await app.press('Back');
        await app.shows('month row', 'overdue since Jan 15', '$888.49 overdue since Mar 15');
    },

    'after a long absence autopay asks first, and Undo brings the question back': async (app) => {
        await app.launch({ debts: [{ ...LOAN, autopayFrom: '2027-01' }] });
        await app.returnOn('2027-03-20');
        await app.open('earlier bill', 'whether autopay paid Loan');
        await app.sees('Did autopay make these payments?');
        await app.sees('3 payments, $2,665.47 in all');
        await app.press('Log as paid');
        await app.shows('month row', '$888.49 paid Mar 15 Automatic');
        await undoneTo(app, 'whether autopay paid Loan');
    },

    'only the old bill is called overdue, and the rung says what else its tick logs': async (
        app,
    ) => {
        await app.launch({ debts: [LOAN], plan: { extraMonthly: 90000 } });
        await app.returnOn('2027-02-03');
        await app.shows(
            'month row',
            '$888.49 overdue since Jan 15 The tick also logs Feb’s $900.00 extra, dated today · Then $888.49 for Feb 15',
        );
        await app.press('Mark Loan paid');
        await app.open('rung', 'Loan');
        await app.shows('ledger row', 'Feb 3, 2027 $900.00', 'Jan 15, 2027 $888.49');
    },

    'a later payment that limits catching up is named, and no refused way is offered': async (
        app,
    ) => {
        const debt = {
            ...LOAN,
            balance: 100000,
            payment: 10000,
            dueDay: 20,
            startDate: '2026-12-20',
        };
        const large = {
            id: 'large',
            debtId: 'Loan',
            date: '2027-04-05',
            amount: 90000,
            bill: null,
        };
        await app.launch({ debts: [debt], payments: [large], plan: { extraMonthly: 5000 } });
        await app.returnOn('2027-04-05');
        await app.open('earlier bill', 'Out of date');
        await app.sees('2 payments, $132.27 in all');
        await app.sees(
            'Your $900.00 payment of Apr 5, 2027 leaves room for no more on Loan, and then pays it off.',
        );
        await app.lacks('I followed the plan');
        await app.press('Log as paid');
        await app.sees('You are debt-free');
        await app.lacks('for paying off before the due day');
    },

    'the notice asks about autopay only where every open bill was on it': async (app) => {
        await awayUntilApril(app, { debts: [A_AND_B[0], { ...LOAN, autopayFrom: '2027-01' }] });
        await app.press('Cancel');
        await app.shows('earlier bill', 'what happened with A and Loan');
    },
};
