import { household } from '../support/households';
import { A_AND_B, FAMILY, LOAN, STUCK } from '../support/storedData';
import { logPayment } from './steps';

const WITH_EXTRA = { debts: A_AND_B, plan: { extraMonthly: 10000 } };

const openStrategies = async (app, data) => {
    await app.launch(data);
    await app.press('Strategies');
};

export const strategies = {
    'with no debts it leads to the editor': async (app) => {
        await openStrategies(app, {});
        await app.press('Add your first debt');
        await app.sees('New debt');
    },

    'this month, the trade-off and the Ladder follow the chosen strategy': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.shows('month payment', 'A $150.00 $50.00 payment + $100.00 extra', 'B $25.00');
        await app.shows('month total', '$175.00');
        await app.press('Snowball');
        await app.shows('month payment', 'B $125.00', 'A $50.00');
        await app.shows(
            'trade-off',
            'Snowball finishes 17 months sooner than minimum-only and saves $185.18 in interest. Snowball costs $42.06 more than avalanche, but clears a first debt 3 months sooner.',
        );
        await app.press('Ladder');
        await app.shows(
            'rung',
            'goes here 1 B 5% APR $500.00 0% repaid Clears May 2027',
            'Clears Oct 2027',
        );
    },

    'an unreadable extra says why, and the last figures stay': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.type('Monthly extra', '10k');
        await app.sees('This is not a number. The figures use $100.00.');
        await app.shows('Avalanche', '$103.03');
        await app.type('Monthly extra', '');
        await app.shows('Avalanche', '$325.62 Cheapest');
        await app.shows('Snowball', '$325.62 Cheapest');
    },

    '"never" is judged for each result': async (app) => {
        await openStrategies(app, { debts: [STUCK] });
        await app.shows('Debt-free date', 'Never');
        await app.lacks('Cheapest');
        await app.type('Monthly extra', '200');
        await app.shows('Avalanche', '43 months Interest $4,976.11 Cheapest');
        await app.shows('Minimum-only', 'Never');
        await app.lacks('saved');
        await app.press('Ladder');
        await app.shows('rung', 'Clears Jul 2030 This payment never clears the balance');
    },

    'a goal month gives an extra that one tap applies': async (app) => {
        await openStrategies(app, { debts: A_AND_B });
        await app.press('Pick a month');
        await app.shows('Avalanche goal', 'by Jan 2030 No extra needed');
        for (let year = 0; year < 3; year++) await app.press('A year earlier');
        await app.press('Oct');
        await app.shows('Avalanche goal', 'by Oct 2027 $87.00 extra');
        await app.press('Use: Snowball with $91.00 extra');
        await app.holds('Monthly extra', '91');
        await app.isChosen('Snowball');
        await app.shows('Debt-free date', 'Oct 2027');
        await app.type('Monthly extra', '90');
        await app.shows('Debt-free date', 'Nov 2027');
    },

    'a goal before the first payment is out of reach': async (app) => {
        await openStrategies(app, { debts: [{ ...LOAN, dueDay: 2 }] });
        await app.press('Pick a month');
        for (let year = 0; year < 3; year++) await app.press('A year earlier');
        await app.shows('Snowball goal', 'by Jan 2027 No extra is enough');
    },

    'touching the chart shows that month': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.touchChart(1);
        await app.shows('chart month', 'Oct 2027 Month 10 of 10');
        await app.shows('Paid that month', '$28.03');
        await app.shows('legend row', 'Clears Aug 2027 · frees $50.00', 'Receives $28.03');
        await app.touchChart(0);
        await app.shows('Still owed', '$1,347.91');
    },

    'small debts can be charted without the mortgage, or alone': async (app) => {
        await openStrategies(app, FAMILY);
        await app.shows('chart month', 'of 140');
        await app.press('Without Home');
        await app.shows('chart month', 'of 29');
        await app.open('legend row', 'Store card');
        await app.shows('Paid that month', '$68.05');
        await app.press('All debts');
        await app.shows('Paid that month', '$2,756.77');
    },

    'a hundred debts are listed on request, and one more is refused': async (app) => {
        await openStrategies(app, { debts: household(100, 1) });
        await app.shows('month payment', ...Array(5).fill('Due Jan 15, 2027'));
        await app.press('Show all 100 payments');
        await app.shows('month payment', ...Array(100).fill('Due Jan 15, 2027'));
        await app.press('Ladder');
        await app.press('Add a debt');
        await app.type('Name', 'One more');
        await app.type('Original balance', '5');
        await app.press('Save');
        await app.sees('The limit is 100 debts');
        await app.holds('Name', 'One more');
    },

    'a paid-off debt’s payment rolls over until it is switched off': async (app) => {
        await app.launch(WITH_EXTRA);
        await app.open('rung', '$500.00');
        await logPayment(app);
        await app.press('Back');
        await app.press('Strategies');
        await app.shows(
            'month payment',
            'A $175.00 $50.00 payment + $100.00 extra + $25.00 rolled over',
        );
        await app.sees('Plus $25.00 freed');
        await app.shows('Minimum-only', '27 months');
        await app.press('Roll over B');
        await app.shows('month payment', 'A $150.00');
    },

    '"Apply as my extra" aims the plan and leaves the columns pure': async (app) => {
        await app.launch({ debts: A_AND_B, plan: { strategy: 'minimum' } });
        await app.open('rung', '$500.00');
        await app.type('Extra each month', '100');
        await app.press('Apply as my extra');
        await app.sees('Your plan sends its extra of $100.00 to this debt first');
        await app.press('Back');
        await app.shows('rung', '1 B', '2 A');
        await app.press('Strategies');
        await app.isChosen('Avalanche');
        await app.shows('Avalanche', '$103.03');
        await app.shows('Target', '$145.09 interest');
        await app.press('Clear target');
        await app.shows('month payment', 'A $150.00', 'B $25.00');
    },
};
