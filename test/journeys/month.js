import { A_AND_B, LOAN, STUCK } from '../support/storedData';
import { addDebt, fill } from './steps';

const WITH_EXTRA = { debts: A_AND_B, plan: { extraMonthly: 10000 } };

const awayUntilApril = async (app, data = { debts: [{ ...LOAN, clearsInTerm: true }] }) => {
    await app.launch(data);
    await app.returnOn('2027-04-06');
};

export const month = {
    'a card due on the 18th is in this month’s list': async (app) => {
        await app.launch({});
        await addDebt(app, { Name: 'Visa', 'Original balance': '1200', APR: '0', 'Due day': '18' });
        await app.shows('month row', 'Visa $25.00 Due Jan 18');
        await app.shows('Left to pay', '$25.00');
    },

    'one tap marks a bill paid, and Undo takes it back': async (app) => {
        await app.launch(WITH_EXTRA);
        await app.shows(
            'month row',
            'A $150.00 Due Jan 15 $50.00 payment + $100.00 extra',
            'B $25.00',
        );
        await app.press('Mark A paid');
        await app.shows('month row', 'A $150.00 Paid', 'B $25.00 Due Jan 15');
        await app.shows('Left to pay', '$25.00');
        await app.shows('Repaid', '$134.94 repaid in all (8%)');
        await app.press('Undo A');
        await app.shows('Left to pay', '$175.00');
        await app.stores('payments', []);
    },

    '"Mark all paid" finishes the month, and the next one starts afresh': async (app) => {
        await app.launch(WITH_EXTRA);
        await app.press('Mark all paid');
        await app.shows('month finished', 'Jan 2027 is paid. Next: $150.00 to A on Feb 15, 2027.');
        await app.press('Undo all');
        await app.press('Mark all paid');
        await app.shows('Left to pay', '$0.00');
        await app.returnOn('2027-02-16');
        await app.shows('month row', 'A $150.00 Overdue since Feb 15', 'B $25.00 Overdue');
        await app.shows('Debt-free', 'Oct 2027');
    },

    'a row opens Log Payment with the plan’s amount, and parts add up': async (app) => {
        await app.launch(WITH_EXTRA);
        await app.open('month row', '$150.00');
        await app.holds('Amount', '150.00');
        await app.isChosen('Jan 15 bill');
        await app.type('Amount', '20');
        await app.shows('Split', '$30.00 of the Jan 15 bill is then left');
        await app.press('Save');
        await app.shows('month row', 'A $130.00 Part paid · due Jan 15', 'B');
        await app.open('month row', '$130.00');
        await app.type('Amount', '30');
        await app.press('Save');
        await app.shows('month row', 'A $100.00 Bill paid · extra to send', 'B');
    },

    'a payment can be counted as extra instead': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.open('rung', 'Loan');
        await app.press('Log payment');
        await app.press('Extra');
        await app.press('Save');
        await app.shows('Next due', 'Jan 15, 2027');
        await app.shows('ledger row', 'Extra');
    },

    'a paid-off debt’s payment is in the Ladder’s list and date': async (app) => {
        await app.launch({ debts: A_AND_B, plan: { strategy: 'snowball', extraMonthly: 50000 } });
        await app.shows('month row', 'A $73.49', 'B $501.51 Due Jan 15 Pays it off');
        await app.press('Mark B paid');
        await app.shows('month row', 'A $73.49', 'B $501.51 Paid off');
        await app.press('Mark A paid');
        await app.returnOn('2027-02-01');
        await app.shows('month row', '$50.00 payment + $500.00 extra + $25.00 rolled over');
        await app.shows('Debt-free', 'Mar 2027');
    },

    'with cents hidden, an amount to pay rounds up': async (app) => {
        await app.launch({ debts: [{ ...LOAN, payment: 47931 }], settings: { hideCents: true } });
        await app.shows('month row', 'Loan $480 Due');
        await app.shows('Due this month', '$480');
    },

    'after a gap, the open bills can be logged as paid': async (app) => {
        await awayUntilApril(app);
        await app.sees('3 bills from earlier months are open');
        await app.shows('out of date', 'Out of date');
        await app.open('earlier bill', 'Jan 15, 2027 to Mar 15, 2027');
        await app.sees('3 payments, $2,665.47 in all');
        await app.press('Log as paid');
        await app.shows('out of date');
        await app.shows('Total balance', '$7,607.67');
        await app.shows('Debt-free', 'Dec 2027');
    },

    'after a gap, every debt can be logged as paid at once': async (app) => {
        await awayUntilApril(app, WITH_EXTRA);
        await app.press('Log all as paid');
        await app.sees('6 payments, $225.00 in all');
        await app.press('Log as paid');
        await app.shows('earlier bills');
    },

    'after a gap, a statement’s balance closes the open bills': async (app) => {
        await awayUntilApril(app);
        await app.open('earlier bill', 'Loan');
        await app.press('Update balance');
        await app.type('New balance', '7,600');
        await app.shows(
            'balance outcome',
            'from $10,000.00 to $7,600.00. This closes 3 open bills.',
        );
        await app.press('Save');
        await app.shows('earlier bills');
        await app.shows('month row', 'Due Apr 15');
    },

    'after a gap, the bills can be closed as missed, and opened again': async (app) => {
        await awayUntilApril(app);
        await app.open('earlier bill', 'Loan');
        await app.press('Close as missed');
        await app.shows('earlier bills');
        await app.open('rung', 'Loan');
        await app.shows('ledger row', 'Mar 15, 2027 Missed', 'Feb 15', 'Jan 15');
        await app.open('ledger row', 'Mar 15');
        await app.press('Open it');
        await app.shows('Next due', 'Mar 15, 2027');
    },

    'this month’s overdue bill can be closed as missed': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.returnOn('2027-01-20');
        await app.open('month row', 'Overdue');
        await app.press('Close as missed');
        await app.press('Close bill');
        await app.shows('month row', 'Missed Jan 15');
        await app.shows('month finished', 'Nothing is left to pay in Jan 2027');
    },

    'a debt that only the plan clears says so once, with a payment that would work': async (
        app,
    ) => {
        await app.launch({ debts: [STUCK], plan: { extraMonthly: 20000 } });
        await app.shows(
            'rung',
            'Clears Jul 2030 This payment never clears the balance; only your plan’s spare money does. A month’s interest is $200.00, and $326.02 a month would clear it in 4 years.',
        );
        await app.open('rung', 'Stuck');
        await app.shows('With your plan', 'Jul 2030');
        await app.shows('On its own', 'Never');
    },

    '"Apply as my extra" first says what the whole plan would lose': async (app) => {
        await app.launch(WITH_EXTRA);
        await app.open('rung', '$500.00');
        await app.type('Extra each month', '100');
        await app.shows('plan effect', 'would end in Oct 2027, as now, with $42.06 more interest');
        await fill(app, { 'Extra each month': '', 'Lump sum': '477.08' });
        await app.shows('Payoff date', 'Jan 2027');
    },
};
