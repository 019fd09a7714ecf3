import { A_AND_B, LOAN, storedPayments, storedPlan } from '../support/storedData';
import { addDebt, editDebt, fill, LOAN_FIELDS, logPayment } from './steps';

export const acceptance = {
    '1. Empty start': async (app) => {
        await app.launch();
        await app.sees('a planning tool, not financial advice');
        await app.press('Got it');
        await app.sees('Add your first debt');
        await app.shows('Total balance', '$0.00');
        await app.shows('Due this month', '$0.00');
        await app.relaunch();
        await app.sees('Add your first debt');
        await app.lacks('Got it');
    },

    '2. Computed instalment': async (app) => {
        await app.launch({});
        await app.press('Add your first debt');
        await fill(app, LOAN_FIELDS);
        await app.holds('Payment', '888.49');
        await app.shows('Payoff date', 'Jan 2028');
        await app.shows('Total interest', '$661.86');
        await app.shows('Final payment', '$888.47');
        await app.press('Save');
        await app.shows('rung', 'Loan');
        await app.relaunch();
        await app.shows('rung', '1 Loan 12% APR $10,000.00 0% repaid Clears Jan 2028');
    },

    '3. Type prefill': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await app.press('Credit card');
        await app.holds('APR', '22');
        await app.holds('Months left', '36');
        await app.type('APR', '19.9');
        await app.press('Mortgage');
        await app.holds('APR', '19.9');
        await app.holds('Months left', '360');
        await app.holds('Escrow and fees', '');
    },

    '4. Zero-rate instalment': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await fill(app, { 'Original balance': '1200', APR: '0', 'Months left': '24' });
        await app.holds('Payment', '50.00');
    },

    '5. Strategy comparison': async (app) => {
        await app.launch({});
        await addDebt(app, { Name: 'A', 'Original balance': '1000', APR: '25', Payment: '50' });
        await addDebt(app, { Name: 'B', 'Original balance': '500', APR: '5', Payment: '25' });
        await app.press('Strategies');
        await app.type('Monthly extra', '100');
        await app.shows('Avalanche', 'Nov 2027 10 months Interest $103.03 Cheapest');
        await app.shows('Snowball', 'Nov 2027 10 months Interest $145.09');
        await app.shows('Minimum-only', 'Apr 2029 27 months Interest $330.27');
        await app.holds('Monthly total', '175');
        await app.stores('plan', storedPlan({ extraMonthly: 10000 }));
        await app.relaunch();
        await app.press('Strategies');
        await app.holds('Monthly extra', '100');
        await app.shows('Debt-free date', 'Nov 2027');
    },

    '6. Rollover': async (app) => {
        await app.launch({ debts: A_AND_B, plan: { extraMonthly: 10000 } });
        await app.press('Strategies');
        await app.press('Snowball');
        await app.isChosen('Snowball');
        for (let month = 1; month < 5; month++) await app.press('Month after');
        await app.shows('month events', 'B paid off, frees $25.00');
        await app.press('Month after');
        await app.shows(
            'legend row',
            'B Paid off',
            'Gets $175.00: $50.00 payment + $100.00 extra + $25.00 rollover',
        );
        await app.press('Show month 6 in the table');
        await app.showsRow('Jun 2027, A gets $175.00, To pay $175.00, Still owed $568.41');
    },

    '7. What-if slider': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.open('rung', 'Loan');
        await app.shows('Payoff date', 'Dec 2027');
        await app.slideTo(200);
        await app.shows('Payoff date', 'Oct 2027');
        await app.shows('Months saved', '2');
        await app.shows('Interest saved', '$118.74');
        await app.holds('Extra each month', '200');
    },

    '8. Log and split': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.open('rung', 'Loan');
        await app.press('Log payment');
        await app.holds('Amount', '888.49');
        await app.shows('Split', 'Interest for 22 days, since Dec 15, 2026');
        await app.press('Save');
        await app.shows('toast', 'Badge unlocked First payment');
        await app.shows('ledger row', 'Jan 6, 2027 $888.49 Principal $816.21 Interest $72.28');
        await app.shows('Balance', '$9,183.79');
        await app.press('Back');
        await app.shows('Last payment', '$816.21 principal $72.28 interest');
        await app.shows('rung', 'First payment');
    },

    '9. Full payoff': async (app) => {
        await app.launch({ debts: A_AND_B });
        await app.open('rung', 'A');
        await logPayment(app);
        await app.shows(
            'toast',
            '4 badges unlocked First payment, First debt retired, 25% repaid, 50% repaid',
        );
        await app.press('Back');
        await app.shows('rung', '1 B', '$0.00 100% repaid Paid off Jan 6, 2027');
        await app.shows('Due this month', '$25.00');
        await app.press('Milestones');
        await app.shows('First debt retired', 'Unlocked Jan 6, 2027');
        await app.shows('All debts retired', 'Locked');
    },

    '10. Rounding and cents': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.press('Settings');
        await app.press('Round payments up');
        await app.press('Hide cents');
        await app.press('Ladder');
        await app.sees(/^\$890$/);
        await app.shows('Due this month', '$890');
        await app.press('Strategies');
        await app.shows('Minimum-only', 'Interest $661');
        await app.press('Ladder');
        await app.open('rung', 'Loan');
        await app.press('Log payment');
        await app.holds('Amount', '890.00');
        await app.shows('Split', 'Interest $72.28');
    },

    '11. Airplane mode': async (app) => {
        await app.launch({});
        await app.sees('Add your first debt');
        await app.goOffline();
        await addDebt(app, LOAN_FIELDS);
        await app.open('rung', 'Loan');
        await logPayment(app, '500');
        await app.shows('Balance', '$9,500.00');
        await app.press('Back');
        await app.press('Tips');
        await app.open('tip', 'What a month of interest costs');
        await app.sees('Multiply the balance by the APR');
    },

    '12. Delete': async (app) => {
        await app.launch({ debts: [LOAN, A_AND_B[1]], payments: storedPayments(3, ['Loan']) });
        await editDebt(app, 'Loan');
        await app.press('Delete debt');
        await app.press('Cancel');
        await app.press('Delete debt');
        await app.press('Delete');
        await app.shows('rung', 'B');
        await app.shows('Total balance', '$500.00');
        await app.shows('Last payment');
        await app.relaunch();
        await app.shows('rung', 'B');
        await app.stores('payments', []);
    },
};
