import { household } from '../support/households';
import { A_AND_B, FAMILY, LOAN, STUCK } from '../support/storedData';
import { B_PAID_OFF, openStrategies, SOFA_AND_VISA, WITH_EXTRA } from './planSteps';

const [A, B] = A_AND_B;

const goalOf = async (app, month) => {
    await app.press('Pick a month');
    for (let year = 0; year < 3; year++) await app.press('A year earlier');
    await app.press(month);
};

export const strategies = {
    'with no debts it leads to the editor': async (app) => {
        await openStrategies(app, {});
        await app.press('Add your first debt');
        await app.sees('New debt');
    },

    'the hero, the order and the Ladder follow the chosen strategy': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.shows('Interest saved', '$227.24');
        await app.shows('sooner', '17 months sooner');
        await app.shows('Monthly total', '$175.00');
        await app.shows('order', 'Spare money goes to A, then B.');
        await app.press('Snowball');
        await app.shows('Interest saved', '$185.18');
        await app.shows('order', 'Spare money goes to B, then A.');
        await app.shows(
            'trade-off',
            'Snowball costs $42.06 more than avalanche, but clears a first debt 3 months sooner.',
        );
        await app.press('Left to pay: $175.00');
        await app.shows('rung', 'Clears May 2027', 'Clears Oct 2027');
    },

    'the slider sets the extra in round steps, and it is kept': async (app) => {
        await openStrategies(app, { debts: A_AND_B });
        await app.slideTo(10);
        await app.holds('Monthly extra', '20');
        await app.shows('Monthly total', '$95.00');
        await app.shows('Avalanche', '19 months Interest $222.04');
        await app.relaunch();
        await app.press('Strategies');
        await app.holds('Monthly extra', '20');
    },

    'minimum-only neither asks for more extra nor counts freed money': async (app) => {
        const plan = { strategy: 'minimum', extraMonthly: 10000 };
        await openStrategies(app, { ...B_PAID_OFF, debts: [STUCK, A, B], plan });
        await app.sees('Raise a payment, or choose another strategy, to finish.');
        await app.shows('Monthly total', '$200.00');
        await app.lacks('Raise the extra');
        await app.lacks('$25.00 freed');
        await app.lacks('frees $');
    },

    'one debt is told why two columns are the same': async (app) => {
        await openStrategies(app, { debts: [LOAN] });
        await app.shows('trade-off', 'One debt leaves no order to choose');
        await app.lacks('Your order');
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
        await app.sees('The balance keeps growing');
        await app.type('Monthly extra', '200');
        await app.shows('Avalanche', '43 months Interest $4,976.11 Cheapest');
        await app.shows('Minimum-only', 'Never');
        await app.lacks('saved');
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

    '"Use" takes away the error of what was typed before': async (app) => {
        await openStrategies(app, { debts: A_AND_B, plan: { extraMonthly: 9100 } });
        await app.type('Monthly extra', '9x');
        await app.sees('This is not a number');
        await goalOf(app, 'Oct');
        await app.press('Use: Snowball with $91.00 extra');
        await app.holds('Monthly extra', '91');
        await app.lacks('This is not a number');
    },

    'a goal counts a freed payment until that is switched off': async (app) => {
        await openStrategies(app, B_PAID_OFF);
        await goalOf(app, 'Jun');
        await app.shows('Avalanche goal', 'by Jun 2027 $105.00 extra');
        await app.press('Roll over B');
        await app.shows('Avalanche goal', 'by Jun 2027 $130.00 extra');
    },

    'a goal counts one-offs': async (app) => {
        const oneOffs = [{ id: 'refund', month: '2027-03', amount: 30000, yearly: false }];
        await openStrategies(app, { debts: A_AND_B, plan: { oneOffs } });
        await goalOf(app, 'Oct');
        await app.shows('Avalanche goal', 'by Oct 2027 $56.00 extra');
    },

    'a goal before the first payment is out of reach': async (app) => {
        await openStrategies(app, { debts: [{ ...LOAN, startDate: '2027-01-02', dueDay: 2 }] });
        await app.press('Pick a month');
        for (let year = 0; year < 3; year++) await app.press('A year earlier');
        await app.shows('Snowball goal', 'by Jan 2027 No extra is enough');
    },

    'touching the chart shows that month': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.touchChart(1);
        await app.shows('chart month', 'Oct 2027 Month 10 of 10');
        await app.shows('To pay', '$28.03');
        await app.shows('legend row', 'Clears Aug 2027 · frees $50.00', 'Receives $28.03');
        await app.touchChart(0);
        await app.shows('Still owed', '$1,347.91');
    },

    'small debts can be charted without the mortgage, or alone': async (app) => {
        await openStrategies(app, FAMILY);
        await app.shows('all but the largest', 'All but Home: May 2029');
        await app.press('Without Home');
        await app.shows('chart month', 'of 29');
        await app.open('legend row', 'Store card');
        await app.shows('To pay', '$68.05');
        await app.shows('table title', 'Only Store card');
        await app.press('All debts');
        await app.shows('To pay', '$2,546.77');
        await app.shows('month events', 'Besides $210.00 already paid');
    },

    'a row of the table is a calendar month, and opens on the chart': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.press('Show month 1 in the table');
        await app.showsRow('Feb 2027, A gets $150.00, To pay $175.00, Still owed $1,193.04');
        const august = 'Aug 2027, A paid off, frees $50.00, To pay $175.00, Still owed $202.07';
        await app.showsRow(august);
        await app.press(august);
        await app.shows('chart month', 'Aug 2027 Month 8 of 10');
        await app.shows(
            'legend row',
            'Receives $38.10',
            'Receives $136.90: $25.00 + $111.90 spare',
        );
    },

    'long names that differ only at the end can be told apart in the table': async (app) => {
        const debts = A_AND_B.map((debt) => ({
            ...debt,
            name: `Barclays Platinum Rewards card ${debt.id}`,
        }));
        await openStrategies(app, { ...WITH_EXTRA, debts });
        await app.press('Show month 1 in the table');
        await app.showsRow(
            'Jan 2027, Barclays P…s card A gets $150.00, To pay $175.00, Still owed $1,347.91',
        );
        await app.showsRow(
            'Sep 2027, Barclays P…s card B gets $175.00, To pay $175.00, Still owed $27.91',
        );
    },

    'an offer that the plan leaves unpaid is warned of, and marked': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows(
            'offer warning',
            'offer ends Dec 31, 2027 Your plan leaves $1,200.00 on it',
        );
        await app.shows('chart key', 'Offer ends or terms change');
        for (let month = 1; month < 13; month++) await app.press('Month after');
        await app.shows('month events', 'Sofa: offer ends');
        await app.press('Show month 13 in the table');
        await app.showsRow('Jan 2028, Sofa: offer ends, To pay $280.00, Still owed $1,602.09');
        await app.type('Monthly extra', '1000');
        await app.shows('offer warning');
        await app.lacks('Offer ends or terms change');
    },

    'escrow is left to pay, but is not the plan’s money': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, debts: [{ ...A, escrow: 4000 }, B] });
        await app.shows('Monthly total', '$175.00');
        await app.sees('The total leaves out $40.00 of escrow');
        await app.shows('month link', 'with escrow $215.00');
        await app.shows('table title', 'leaving out escrow');
    },

    'figures are marked while a bill from an earlier month is open': async (app) => {
        const since = { startDate: '2026-11-15', enteredOn: '2026-11-15' };
        await openStrategies(app, { debts: [{ ...A, ...since }, B] });
        await app.shows('out of date', 'Out of date', 'Out of date');
    },

    'a hundred debts are listed on request': async (app) => {
        await openStrategies(app, { debts: household(100, 1) });
        await app.shows('legend row', ...Array(5).fill('Clears'));
        await app.press('Show all 100 debts');
        await app.shows('legend row', ...Array(100).fill('Clears'));
    },

    'the hundred and first debt is refused': async (app) => {
        await app.launch({ debts: household(100, 1) });
        await app.press('Add a debt');
        await app.type('Name', 'One more');
        await app.type('Original balance', '5');
        await app.press('Save');
        await app.sees('The limit is 100 debts');
        await app.holds('Name', 'One more');
    },

    'a paid-off debt’s payment rolls over until it is switched off': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, ...B_PAID_OFF });
        await app.sees('On top of $50.00 in payments and $25.00 freed');
        await app.shows('Monthly total', '$175.00');
        await app.shows('legend row', 'Receives $175.00: $50.00 + $125.00 spare');
        await app.shows('Minimum-only', '27 months');
        await app.press('Roll over B');
        await app.shows('Monthly total', '$150.00');
        await app.shows('month link', '$150.00');
    },
};
