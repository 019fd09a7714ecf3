import { household } from '../support/households';
import { A_AND_B, FAMILY, LOAN, storedPlan, STUCK } from '../support/storedData';
import {
    B_PAID_OFF,
    FIVE,
    FOUR,
    openStrategies,
    SOFA_AND_VISA,
    WITH_EXTRA,
    withPlan,
} from './planSteps';
import { addDebt } from './steps';

const [A, B] = A_AND_B;

const goalOf = async (app, month, yearsEarlier = 0) => {
    await app.press('Debt-free by a date');
    for (let year = 0; year < yearsEarlier; year++) await app.press('A year earlier');
    await app.press(month);
};

/** Leaving the screen stores what was typed. */
const reopen = async (app) => {
    await app.press('Tips');
    await app.sees('Interest');
    await app.relaunch();
    await app.press('Strategies');
};

export const strategies = {
    'with no debts it leads to the editor': async (app) => {
        await openStrategies(app, {});
        await app.press('Add your first debt');
        await app.sees('New debt');
    },

    'the date, the order and the Ladder follow the chosen strategy': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.shows(
            'plan verdict',
            'Saves $227.24 in interest and ends 17 months sooner than minimum-only',
        );
        await app.holds('Monthly total', '175');
        await app.shows('order', 'A, then B');
        await app.press('Snowball');
        await app.shows('plan verdict', 'Saves $185.18');
        await app.shows('order', 'B, then A');
        await app.shows(
            'trade-off',
            'Snowball costs $42.06 more than avalanche, but clears a first debt 3 months sooner.',
        );
        await app.press('Ladder');
        await app.shows('rung', 'May 2027', 'Oct 2027');
    },

    'the slider sets the extra in round steps, and it is kept': async (app) => {
        await openStrategies(app, { debts: A_AND_B });
        await app.slideTo(10);
        await app.holds('Monthly extra', '20');
        await app.holds('Monthly total', '95');
        await app.shows('Avalanche', '19 months Interest $222.04');
        await reopen(app);
        await app.holds('Monthly extra', '20');
    },

    'a typed total shows its extra, and holds when a debt is added': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.type('Monthly total', '250');
        await app.holds('Monthly extra', '175');
        await app.shows('total held', 'Your plan keeps this');
        await app.shows('extra held');
        await app.sees('Left after the bills');
        await app.press('Ladder');
        await addDebt(app, { Name: 'C', 'Original balance': '900', APR: '9', Payment: '40' });
        await app.press('Strategies');
        await app.holds('Monthly total', '250');
        await app.holds('Monthly extra', '135');
        await app.type('Monthly extra', '10');
        await app.holds('Monthly total', '125');
        await reopen(app);
        await app.stores('plan', storedPlan({ extraMonthly: 1000 }));
    },

    'the slider moves a held total, and leaves it held': async (app) => {
        await openStrategies(app, { ...B_PAID_OFF, plan: { monthlyTotal: 6000 } });
        await app.slideTo(10);
        await app.holds('Monthly extra', '20');
        await reopen(app);
        await app.stores('plan', storedPlan({ monthlyTotal: 9500 }));
    },

    'a total below the bills says from when, and by how much': async (app) => {
        const changes = [{ kind: 'change', date: '2027-06-01', payment: 9000 }];
        await openStrategies(app, { debts: [{ ...A, changes }, B] });
        await app.type('Monthly total', '100');
        await app.shows('shortfall', 'From Jun 2027, your bills come to $15.00 more than');
        await app.type('Monthly total', '60');
        await app.shows('shortfall', 'From Jan 2027, your bills come to $15.00 more than');
        await app.holds('Monthly extra', '');
        await app.type('Monthly total', '115');
        await app.shows('shortfall');
    },

    'a cleared total changes nothing, and comes back': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.type('Monthly total', '');
        await app.shows('Avalanche', '$103.03');
        await app.leave('Monthly total');
        await app.holds('Monthly total', '175');
        await reopen(app);
        await app.stores('plan', storedPlan(WITH_EXTRA.plan));
    },

    ...Object.fromEntries(
        [
            ['Monthly extra', '1k', 'This is not a number. The figures use $300.00.'],
            ['Monthly extra', '1.000', 'more than two decimals. The figures use $300.00.'],
            ['Monthly total', '1k', 'This is not a number. The figures use $1,400.00.'],
        ].map(([field, text, error]) => [
            `${text} in ${field} is an error, and the extra stays`,
            async (app) => {
                await openStrategies(app, FIVE);
                for (let keys = 0; keys <= text.length; keys++)
                    await app.type(field, text.slice(0, keys));
                await app.sees(error);
                await app.holds(field, text);
                await reopen(app);
                await app.stores('plan', storedPlan(FIVE.plan));
            },
        ]),
    ),

    'a slip goes back only as far as the last finished amount': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.type('Monthly extra', '');
        await app.shows('Avalanche', '$325.62 Cheapest');
        await app.shows('Snowball', '$325.62 Cheapest');
        await app.type('Monthly extra', '20');
        await app.leave('Monthly extra');
        await app.type('Monthly extra', '20k');
        await app.sees('The figures use $20.00.');
    },

    'minimum-only neither asks for more extra nor counts rollover': async (app) => {
        const plan = { strategy: 'minimum', extraMonthly: 10000 };
        await openStrategies(app, { ...B_PAID_OFF, debts: [STUCK, A, B], plan });
        await app.shows('trade-off', 'Switch to avalanche to finish in');
        await app.shows('made up of', 'Minimum-only ignores both, and pays $200.00 of bills.');
        await app.lacks('Raise the extra');
        await app.shows('rollover', 'Minimum-only rolls nothing over');
    },

    'one debt is told why two columns are the same': async (app) => {
        await openStrategies(app, { debts: [LOAN] });
        await app.shows('trade-off', 'One debt leaves no order to choose');
        for (const row of ['order', 'rollover', 'debts in the plan']) await app.shows(row);
    },

    '"never" names the debt, the cause and the amount that clears it': async (app) => {
        const why =
            'Stuck never clears: interest adds $200.00 a month. Paying it $326.02 a month clears it in 4 years.';
        await openStrategies(app, { debts: [B, STUCK] });
        await app.shows('Debt-free date', 'Never');
        await app.shows('plan verdict', why);
        await app.lacks('Cheapest');
        await app.type('Monthly extra', '200');
        await app.shows('Avalanche', 'Cheapest');
        await app.shows('Minimum-only', 'Never');
        await app.shows('plan verdict', 'Your plan clears Stuck, which minimum-only does not');
        await app.shows('trade-off', `Under minimum-only, ${why}`);
    },

    'with cents hidden, a saving is the difference between the columns': async (app) => {
        await openStrategies(app, {
            debts: A_AND_B,
            plan: { extraMonthly: 2000 },
            settings: { hideCents: true },
        });
        await app.shows('Avalanche', '$222');
        await app.shows('Minimum-only', '$330');
        await app.shows('plan verdict', 'Saves $108 in');
    },

    'a goal month gives an extra that one tap applies': async (app) => {
        await openStrategies(app, { debts: A_AND_B });
        await goalOf(app, 'Dec');
        await app.shows('Avalanche goal', 'by Dec 2029 No extra needed');
        for (let year = 0; year < 2; year++) await app.press('A year earlier');
        await app.press('Oct');
        await app.shows('Avalanche goal', 'by Oct 2027 $87.00 extra');
        await app.press('Use: Snowball with $91.00 extra');
        await app.holds('Monthly extra', '91');
        await app.isChosen('Snowball');
        await app.shows('Debt-free date', 'Oct 2027');
        await app.type('Monthly extra', '90');
        await app.shows('Debt-free date', 'Nov 2027');
    },

    'a goal sets the total where that is held': async (app) => {
        await openStrategies(app, { debts: A_AND_B, plan: { monthlyTotal: 20000 } });
        await goalOf(app, 'Oct');
        await app.press('Use: Avalanche with $162.00 total');
        await app.holds('Monthly extra', '87');
        await app.stores('plan', storedPlan({ monthlyTotal: 16200 }));
    },

    'a goal takes away the error of what was typed before': async (app) => {
        await openStrategies(app, { debts: A_AND_B, plan: { extraMonthly: 9100 } });
        await app.type('Monthly extra', '9x');
        await app.sees('This is not a number');
        await goalOf(app, 'Oct');
        await app.press('Use: Snowball with $91.00 extra');
        await app.holds('Monthly extra', '91');
        await app.lacks('This is not a number');
    },

    'a goal counts a rolled-over payment until that is switched off': async (app) => {
        await openStrategies(app, B_PAID_OFF);
        await goalOf(app, 'Jun', 1);
        await app.shows('Avalanche goal', 'by Jun 2027 $105.00 extra');
        await app.press('Close');
        await app.press('Rollover');
        await app.press('Roll over B');
        await app.press('Back');
        await goalOf(app, 'Jun', 2);
        await app.shows('Avalanche goal', 'by Jun 2027 $130.00 extra');
    },

    'a goal counts one-offs': async (app) => {
        const oneOffs = [{ id: 'refund', month: '2027-03', amount: 30000, yearly: false }];
        await openStrategies(app, { debts: A_AND_B, plan: { oneOffs } });
        await goalOf(app, 'Oct', 1);
        await app.shows('Avalanche goal', 'by Oct 2027 $56.00 extra');
    },

    'a goal before the first payment is out of reach': async (app) => {
        await openStrategies(app, { debts: [{ ...LOAN, startDate: '2027-01-02', dueDay: 2 }] });
        await goalOf(app, 'Jan', 1);
        await app.shows('Snowball goal', 'by Jan 2027 No extra is enough');
    },

    'a debt that is over half of the total can be left out, and the date says so': async (app) => {
        await openStrategies(app, FAMILY);
        await app.open('scope', 'Date without Home: May 2029');
        await app.sees('Over half of what you owe');
        await app.press('Include Home');
        await app.shows('plan result', 'Debt-free May 2029');
        await app.press('Back');
        await app.shows('Debt-free date', 'May 2029');
        await app.shows('scope', 'Leaves out Home');
        await app.holds('Monthly extra', '300');
        await app.holds('Monthly total', '1182.56');
    },

    'the date beside "Leave it out" is the date once it is left out': async (app) => {
        await openStrategies(app, FOUR);
        await app.shows('scope', 'Date without Car: Mar 2028');
        await app.type('Monthly total', '3000');
        await app.open('scope', 'Date without Car: Jun 2027');
        await app.press('Include Car');
        await app.shows('plan result', 'Debt-free Jun 2027');
    },

    'leaving a debt out moves a typed total by its payment': async (app) => {
        await openStrategies(app, withPlan(WITH_EXTRA, { monthlyTotal: 20000 }));
        await app.type('Monthly total', '210');
        await app.press('Debts in the plan');
        await app.press('Include A');
        await app.shows('plan result', 'Monthly total $160.00');
        await app.press('Back');
        await app.holds('Monthly total', '160');
        await app.holds('Monthly extra', '135');
    },

    'when only left-out debts remain, they can be brought in': async (app) => {
        await openStrategies(app, { ...B_PAID_OFF, debts: [{ ...A, leftOut: true }, B] });
        await app.sees('You left out A');
        await app.lacks('You are debt-free');
        await app.press('Bring it into the plan');
        await app.shows('Debt-free date', 'Apr 2028');
    },

    'an offer that the plan leaves unpaid is warned of, and leads to its debt': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows('missed offer', 'Offer ends Dec 31, 2027 with $1,200.00 unpaid');
        await app.press('Your plan misses Sofa’s offer');
        await app.sees('Log payment');
        await app.shows('offer warning', 'Another order saves $493.12, and clears this in time');
        await app.press('See the cheapest order');
        await app.sees('Cheapest order found');
        await app.press('Back');
        await app.press('Back');
        await app.type('Monthly extra', '1000');
        await app.shows('missed offer');
    },

    'escrow is not the plan’s money': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, debts: [{ ...A, escrow: 4000 }, B] });
        await app.holds('Monthly total', '175');
        await app.shows('made up of', 'Escrow of $40.00 is paid besides');
    },

    'figures are marked while a bill from an earlier month is open': async (app) => {
        const since = { startDate: '2026-11-15', enteredOn: '2026-11-15' };
        await openStrategies(app, { debts: [{ ...A, ...since }, B] });
        await app.shows('out of date', 'Out of date', 'Out of date');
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
        await app.shows('made up of', 'on top of $50.00 of bills and $25.00 of rollover');
        await app.holds('Monthly total', '175');
        await app.shows('Minimum-only', '27 months');
        await app.open('rollover', 'On for every debt · $25.00 a month now');
        await app.press('Roll over B');
        await app.shows('plan result', 'Monthly total $150.00');
        await app.press('Back');
        await app.holds('Monthly total', '150');
        await app.shows('rollover', 'Off for B');
    },
};
