import { household } from '../support/households';
import { A_AND_B, LOAN, storedPlan } from '../support/storedData';
import {
    B_PAID_OFF,
    FIVE,
    FIVE_AND_SOFA,
    openStrategies,
    SOFA_AND_VISA,
    WITH_EXTRA,
    withPlan,
} from './planSteps';

const openOrder = async (app, data) => {
    await openStrategies(app, data);
    await app.press('Change the order');
};

const UNDO = 'Undo: bring back your order';

export const order = {
    'a move shows its cost at once, and leaves the columns pure': async (app) => {
        await openOrder(app, WITH_EXTRA);
        await app.shows('order verdict', 'Following avalanche');
        await app.press('Move B up');
        await app.shows('order row', '1 B 5% APR · Clears May 2027', '2 A');
        await app.shows('order verdict', 'B is 1 of 2 Costs $42.06 more than avalanche');
        await app.press('Back');
        await app.shows('own order', 'Your own order Oct 2027 · $145.09 interest');
        await app.shows('order', 'B, then A');
        await app.shows('plan verdict', 'Saves $185.18');
        await app.shows('Avalanche', '$103.03 Cheapest');
    },

    'choosing a column ends an order, with Undo': async (app) => {
        const data = withPlan(WITH_EXTRA, { order: ['B', 'A'] });
        await openStrategies(app, data);
        await app.press('Avalanche');
        await app.isChosen('Avalanche');
        await app.shows('plan verdict', 'Saves $227.24');
        await app.shows('own order');
        await app.press('Minimum-only');
        await app.press(UNDO);
        await app.shows('own order', '$145.09');
        await app.press('Change the order');
        await app.stores('plan', storedPlan(data.plan));
    },

    'an order stays until the way back is taken, which has Undo': async (app) => {
        await openOrder(app, WITH_EXTRA);
        await app.press('Move A down');
        await app.press('Move A down');
        await app.shows('order row', '1 B', '2 A');
        await app.press('Move A up');
        await app.shows('order verdict', 'Costs the same as avalanche');
        await app.press('Back to avalanche');
        await app.shows('order verdict', 'Following avalanche');
        await app.press(UNDO);
        await app.press('Back');
        await app.shows('own order', 'Cheapest');
        await app.stores('plan', storedPlan({ ...WITH_EXTRA.plan, order: ['A', 'B'] }));
    },

    'a new balance does not reshuffle an arranged list': async (app) => {
        await openOrder(app, withPlan(FIVE, { strategy: 'snowball' }));
        await app.press('Move Visa up');
        await app.press('Move Visa up');
        await app.press('Back');
        await app.press('Ladder');
        await app.open('rung', 'Store');
        await app.press('Update balance');
        await app.type('New balance', '3,200');
        await app.press('Save');
        await app.press('Back');
        await app.press('Strategies');
        await app.press('Change the order');
        await app.shows('order row', 'Visa', 'Store', 'Medical', 'Car', 'Student');
    },

    'an order turns minimum-only into avalanche': async (app) => {
        await openOrder(app, { debts: A_AND_B, plan: { strategy: 'minimum' } });
        await app.press('Move B up');
        await app.press('Back');
        await app.shows('own order', 'Your own order');
        await app.stores('plan', storedPlan({ order: ['B', 'A'] }));
    },

    'a paid-off debt keeps its place': async (app) => {
        await openOrder(app, { ...B_PAID_OFF, debts: [...A_AND_B, LOAN], plan: { order: ['B'] } });
        await app.press('Move Loan up');
        await app.shows('order row', '1 Loan', '2 A');
        await app.press('Back');
        await app.stores('plan', storedPlan({ order: ['B', 'Loan', 'A'] }));
    },

    'in a long list a debt goes first in one move': async (app) => {
        await openOrder(app, { debts: household(8, 1) });
        await app.press('Put debt-0 first');
        await app.shows('order verdict', 'debt-0 is 1 of 8');
    },

    'a debt that is put last stays last when its offer ends': async (app) => {
        await openOrder(app, FIVE_AND_SOFA);
        await app.shows('order row', 'Visa', 'Store', 'Car', 'Student', 'Medical', 'Sofa');
        await app.press('Move Store up');
        await app.shows('order verdict', '$10,500.28 interest');
    },

    'a cheaper order is measured against the plan being followed': async (app) => {
        await openStrategies(app, withPlan(FIVE_AND_SOFA, { strategy: 'snowball' }));
        await app.open('order', 'Another order saves $1,531.83');
        await app.shows('cheapest order', 'Saves $1,531.83');
        await app.press('Apply the cheapest order');
        await app.shows('order verdict', 'Saves $1,531.83');
        await app.shows('cheapest order');
    },

    'the cheapest order says why, and one tap applies it': async (app) => {
        await openOrder(app, SOFA_AND_VISA);
        await app.shows('cheapest order', 'than avalanche Sofa first, before its offer ends');
        await app.press('Apply the cheapest order');
        await app.shows('order verdict', 'Saves $493.12');
        await app.press('Back');
        await app.shows('Debt-free date', 'Jun 2028');
        await app.shows('own order', 'Your own order · Cheapest Jun 2028 · $497.65');
        await app.shows('Avalanche', '$990.77');
        await app.shows('missed offer');
    },

    'an order is not called the cheapest while another beats it': async (app) => {
        await openOrder(app, FIVE_AND_SOFA);
        await app.press('Apply the cheapest order');
        await app.press('Back');
        await app.shows('own order', 'Cheapest');
        await app.type('Monthly extra', '730');
        await app.shows('order', 'Another order saves $525.26');
        await app.lacks('· Cheapest');
    },

    'a goal keeps the order, and is solved for it': async (app) => {
        await openOrder(app, FIVE_AND_SOFA);
        await app.press('Apply the cheapest order');
        await app.press('Back');
        await app.press('Debt-free by a date');
        await app.press('A year earlier');
        await app.press('Dec');
        await app.shows('Avalanche goal');
        await app.press('Use: Your order with $543.00 extra');
        await app.shows('Debt-free date', 'Dec 2029');
        await app.shows('own order', 'Cheapest');
        await app.shows('missed offer');
    },

    'a cheaper order is withdrawn when the extra makes it no cheaper': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows('order', 'Another order saves $493.12');
        await app.type('Monthly extra', '1000');
        await app.shows('Avalanche', '$54.58');
        await app.shows('order', 'Visa, then Sofa');
        await app.type('Monthly extra', '120');
        await app.shows('order', 'Another order saves $493.12');
    },
};
