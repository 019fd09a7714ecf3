import { household } from '../support/households';
import { storedPlan, A_AND_B, LOAN } from '../support/storedData';
import { B_PAID_OFF, openStrategies, SOFA_AND_VISA, WITH_EXTRA } from './planSteps';

const openOrder = async (app, data) => {
    await openStrategies(app, data);
    await app.press('Change the order');
};

export const order = {
    'a move shows its cost at once, and leaves the columns pure': async (app) => {
        await openOrder(app, WITH_EXTRA);
        await app.shows('order verdict', 'The cheapest of the three');
        await app.press('Move B up');
        await app.shows('order row', '1 B 5% APR · Clears May 2027', '2 A');
        await app.shows('order verdict', 'B is 1 of 2 Costs $42.06 more than avalanche');
        await app.press('Back');
        await app.sees('With your own order');
        await app.shows('order', 'goes to B, then A. Costs $42.06 more than avalanche');
        await app.shows('Interest saved', '$185.18');
        await app.shows('Avalanche', '$103.03 Cheapest');
        await app.press('Avalanche');
        await app.shows('Interest saved', '$227.24');
        await app.lacks('With your own order');
    },

    'a move undone, or the way back, leaves the pure strategy': async (app) => {
        await openOrder(app, WITH_EXTRA);
        await app.press('Move A down');
        await app.press('Move A down');
        await app.shows('order row', '1 B', '2 A');
        await app.press('Move A up');
        await app.shows('order row', '1 A', '2 B');
        await app.stores('plan', storedPlan(WITH_EXTRA.plan));
        await app.press('Move B up');
        await app.press('Back to avalanche');
        await app.shows('order row', '1 A', '2 B');
        await app.stores('plan', storedPlan(WITH_EXTRA.plan));
    },

    'an order turns minimum-only into avalanche': async (app) => {
        await openOrder(app, { debts: A_AND_B, plan: { strategy: 'minimum' } });
        await app.press('Move B up');
        await app.press('Back');
        await app.isChosen('Avalanche');
    },

    'a paid-off debt keeps its place': async (app) => {
        await openOrder(app, { ...B_PAID_OFF, debts: [...A_AND_B, LOAN], plan: { order: ['B'] } });
        await app.press('Move Loan up');
        await app.shows('order row', '1 Loan', '2 A');
        await app.stores('plan', storedPlan({ order: ['B', 'Loan'] }));
    },

    'in a long list a debt goes first in one move': async (app) => {
        await openOrder(app, { debts: household(8, 1) });
        await app.press('Put debt-0 first');
        await app.shows('order verdict', 'debt-0 is 1 of 8');
        await app.stores('plan', storedPlan({ order: ['debt-0'] }));
    },

    'a cheaper order says how much and why, and one tap applies it': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows('cheapest order', 'Saves $493.12 Apply Sofa first, before its offer ends');
        await app.press('Apply the cheapest order');
        await app.shows('order', 'Sofa, then Visa. Saves $493.12 against avalanche');
        await app.shows('Debt-free date', 'Jun 2028');
        await app.shows('Avalanche', '$990.77');
        await app.shows('offer warning');
        await app.shows('cheapest order');
    },

    'a cheaper order is withdrawn when the extra makes it no cheaper': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows('cheapest order', 'Saves $493.12');
        await app.type('Monthly extra', '1000');
        await app.shows('Avalanche', '$54.58');
        await app.shows('cheapest order');
        await app.type('Monthly extra', '120');
        await app.shows('cheapest order', 'Saves $493.12');
    },
};
