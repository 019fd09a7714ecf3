import { A_AND_B } from '../support/storedData';
import { openStrategies, WITH_EXTRA } from './planSteps';

const REFUND = { id: 'refund', month: '2027-03', amount: 30000, yearly: false };

const withOneOffs = (oneOffs, plan) => ({
    debts: A_AND_B,
    plan: { ...WITH_EXTRA.plan, oneOffs, ...plan },
});

export const oneOffs = {
    'a one-off says what it saves, and counts in the columns, chart and table': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.press('Add a one-off extra');
        await app.type('Amount', '300');
        await app.press('Mar');
        await app.shows('one-off saving', 'Saves $26.47 in interest and 2 months');
        await app.press('Save');
        await app.shows('one-off', '$300.00 in Mar 2027 Saves $26.47 in interest and 2 months');
        await app.shows('Avalanche', '8 months Interest $76.56');
        await app.shows('Snowball', '8 months Interest $108.56');
        await app.shows('Minimum-only', '27 months Interest $330.27');
        await app.shows('Monthly total', '$175.00');
        await app.shows('chart key', 'One-off');
        await app.press('Show month 1 in the table');
        await app.showsRow('Mar 2027, $300.00 one-off, To pay $475.00, Still owed $735.33');
        await app.lacks('rolled over');
    },

    'a one-off is edited, and deleted after a question': async (app) => {
        await openStrategies(app, withOneOffs([REFUND]));
        await app.open('one-off', '$300.00');
        await app.holds('Amount', '300');
        await app.isChosen('Mar');
        await app.type('Amount', '500');
        await app.press('Save');
        await app.shows('one-off', '$500.00 in Mar 2027 Saves $36.34 in interest and 3 months');
        await app.open('one-off', '$500.00');
        await app.press('Delete one-off');
        await app.press('Delete');
        await app.shows('Avalanche', '$103.03');
        await app.shows('one-off');
    },

    'a yearly one comes round again': async (app) => {
        await openStrategies(app, withOneOffs([{ ...REFUND, amount: 20000 }], { extraMonthly: 0 }));
        await app.shows('Avalanche', '21 months Interest $224.66');
        await app.open('one-off', '$200.00');
        await app.press('Every year');
        await app.press('Save');
        await app.shows('one-off', 'every Mar from 2027 Saves $116.20 in interest and 7 months');
        await app.shows('Avalanche', '18 months Interest $209.42');
    },

    'one that saves nothing says why': async (app) => {
        const past = { ...REFUND, id: 'past', month: '2026-11' };
        await openStrategies(app, withOneOffs([past, { ...REFUND, month: '2027-11' }]));
        await app.shows('one-off', 'Comes after you are debt-free', 'Past, so no longer');
        await app.shows('Avalanche', '$103.03');
        await app.press('Minimum-only');
        await app.shows('one-off', 'Minimum-only ignores it', 'Past, so no longer');
    },

    'a bad amount is named, and what was typed is not dropped unasked': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.press('Add a one-off extra');
        await app.press('Save');
        await app.sees('Enter the amount');
        await app.type('Amount', '0');
        await app.sees('This must be above 0');
        await app.press('Close');
        await app.press('Discard');
        await app.shows('Avalanche', '$103.03');
        await app.shows('one-off');
    },

    'the fifty-first is refused, and the limit named': async (app) => {
        const fifty = Array.from({ length: 50 }, (_, i) => ({
            ...REFUND,
            id: `${i}`,
            amount: 100,
        }));
        await openStrategies(app, withOneOffs(fifty));
        await app.press('Add a one-off extra');
        await app.type('Amount', '5');
        await app.press('Save');
        await app.sees('The limit is 50 one-off extras');
        await app.holds('Amount', '5');
    },
};
