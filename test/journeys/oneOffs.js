import { A_AND_B, storedPlan } from '../support/storedData';
import { FIVE, FOUR, openStrategies, WITH_EXTRA, withPlan } from './planSteps';

const REFUND = { id: 'refund', month: '2027-03', amount: 30000, yearly: false };

const withOneOffs = (oneOffs, plan) => ({
    debts: A_AND_B,
    plan: { ...WITH_EXTRA.plan, oneOffs, ...plan },
});

const openChanges = async (app, data) => {
    await openStrategies(app, data);
    await app.press('Changes and one-offs');
};

/** April's refund went to the Visa in January. */
const refundSentEarly = (yearly) => ({
    ...withPlan(FIVE, {
        oneOffs: [{ id: 'refund', name: 'refund', month: '2027-04', amount: 200000, yearly }],
    }),
    payments: [{ id: 'sent', debtId: 'Visa', date: '2027-01-05', amount: 200000, bill: null }],
});

export const oneOffs = {
    'a one-off says what it saves, and counts in the columns': async (app) => {
        const saves = 'Saves $26.47 in interest and ends 2 months sooner';
        await openChanges(app, WITH_EXTRA);
        await app.press('Add a one-off');
        await app.type('Amount', '300');
        await app.type('Name', ' Bonus ');
        await app.press('Mar');
        await app.shows('item saving', saves);
        await app.press('Save');
        await app.shows('plan item', `Bonus: $300.00 in Mar 2027 ${saves}`);
        await app.press('Back');
        await app.shows('changes', 'Bonus: $300.00 in Mar 2027');
        await app.shows('Avalanche', '8 months Interest $76.56');
        await app.shows('Snowball', '8 months Interest $108.56');
        await app.shows('Minimum-only', '27 months Interest $330.27');
        await app.holds('Monthly total', '175');
    },

    'a one-off is edited, and deleted after a question': async (app) => {
        await openChanges(app, withOneOffs([REFUND]));
        await app.open('plan item', '$300.00');
        await app.holds('Amount', '300');
        await app.isChosen('Mar');
        await app.type('Amount', '500');
        await app.press('Save');
        await app.shows(
            'plan item',
            '$500.00 in Mar 2027 Saves $36.34 in interest and ends 3 months',
        );
        await app.open('plan item', '$500.00');
        await app.press('Delete one-off');
        await app.press('Delete');
        await app.press('Back');
        await app.shows('Avalanche', '$103.03');
    },

    'a yearly one comes round again': async (app) => {
        await openChanges(app, withOneOffs([{ ...REFUND, amount: 20000 }], { extraMonthly: 0 }));
        await app.sees('$224.66 interest');
        await app.open('plan item', '$200.00');
        await app.press('Every year');
        await app.press('Save');
        await app.shows(
            'plan item',
            'every Mar from 2027 Saves $116.20 in interest and ends 7 months',
        );
        await app.press('Back');
        await app.shows('Avalanche', '18 months Interest $209.42');
    },

    'one from before the first bills says that it waits for them': async (app) => {
        await openStrategies(app, FOUR);
        await app.open('changes', 'every Jan from 2027 (first asked for in Feb 2027)');
        await app.shows('plan item', 'The first waits for your first bills, in Feb 2027', 'Jun');
        await app.open('plan item', '$500.00');
        await app.press('Every year');
        await app.shows('item saving', 'It waits for your first bills, in Feb 2027');
        await app.press('Feb');
        await app.press('Save');
        await app.shows('plan item', '$500.00 in Feb 2027', 'Jun');
        await app.lacks('first bills');
    },

    'one that saves nothing says why': async (app) => {
        const past = { ...REFUND, id: 'past', month: '2026-11' };
        await openChanges(app, withOneOffs([past, { ...REFUND, month: '2027-11' }]));
        await app.shows('plan item', 'Comes after you are debt-free', 'Past, so no longer');
        await app.press('Back');
        await app.shows('Avalanche', '$103.03');
        await app.press('Minimum-only');
        await app.press('Changes and one-offs');
        await app.shows('plan item', 'Minimum-only ignores it', 'Past, so no longer');
    },

    'a refund that was sent early is marked, and is then counted once': async (app) => {
        await openChanges(app, refundSentEarly(false));
        await app.open('plan item', 'refund');
        await app.press('Already sent');
        await app.press('Save');
        await app.shows('plan item', 'Sent in Jan 2027');
        await app.press('Back');
        await app.shows('Avalanche', 'Apr 2030 40 months Interest $5,686.99');
        await app.press('Changes and one-offs');
        await app.open('plan item', 'refund');
        await app.press('Already sent');
        await app.press('Save');
        await app.shows('plan item', 'Saves $');
    },

    'a yearly one is marked as sent for that year alone': async (app) => {
        await openChanges(app, refundSentEarly(true));
        await app.open('plan item', 'refund');
        await app.press('Already sent');
        await app.press('Save');
        await app.shows('plan item', 'sooner. The one for 2027 is sent');
        await app.returnOn('2027-05-02');
        await app.press('Strategies');
        await app.press('Changes and one-offs');
        await app.shows('plan item', 'Saves $');
        await app.lacks('is sent');
    },

    'changes, skipped months and one-offs are one list, each with its cost': async (app) => {
        await openChanges(app, withOneOffs([REFUND]));
        await app.press('Change the amount');
        await app.press('Save');
        await app.sees('Enter the amount, or 0');
        await app.type('New amount', '20');
        await app.press('May');
        await app.shows('item saving', 'Costs $5.11 more in interest and ends 3 months later');
        await app.press('Save');
        await app.shows(
            'plan item',
            '$300.00',
            'From May 2027, $20.00 extra Costs $5.11 more in interest and ends 3 months later',
        );
        await app.press('Skip a month');
        await app.press('Feb');
        await app.shows('item saving', 'Costs $13.98 more in interest and ends 1 month later');
        await app.press('Save');
        await app.shows(
            'plan item',
            'Skip Feb 2027 Costs $13.98 more in interest and ends 1 month later',
            '$300.00',
            'From May',
        );
        await app.press('Back');
        await app.shows('changes', 'Skip Feb 2027, and 2 more');
        await app.shows('made up of', 'The amount changes in May 2027');
    },

    'a change or a skip is moved, and taken away': async (app) => {
        const budgetChanges = [
            { id: 'less', month: '2027-03', holds: 'extra', amount: 0 },
            { id: 'more', month: '2027-06', holds: 'extra', amount: 20000 },
        ];
        await openChanges(app, withPlan(WITH_EXTRA, { budgetChanges, skips: ['2027-02'] }));
        await app.open('plan item', 'Skip Feb');
        await app.press('Apr');
        await app.press('Save');
        await app.open('plan item', 'From Mar');
        await app.holds('New amount', '0');
        await app.press('Monthly total');
        await app.type('New amount', '70');
        await app.press('Jun');
        await app.sees('This replaces “From Jun 2027, $200.00 extra”');
        await app.shows('item saving', 'From Jun 2027, your bills come to $5.00 more than');
        await app.press('Save');
        await app.shows('plan item', 'Skip Apr 2027', 'From Jun 2027, $70.00 total');
        await app.open('plan item', 'Skip Apr');
        await app.press('Don’t skip it');
        await app.open('plan item', 'From Jun');
        await app.press('Delete change');
        await app.press('Delete');
        await app.press('Back');
        await app.shows('Avalanche', '$103.03');
        await app.stores('plan', storedPlan(WITH_EXTRA.plan));
    },

    'a change that has begun is the amount on show, until another is typed': async (app) => {
        const budgetChanges = [{ id: 'begun', month: '2027-01', holds: 'total', amount: 17500 }];
        await openStrategies(app, { debts: A_AND_B, plan: { budgetChanges } });
        await app.holds('Monthly extra', '100');
        await app.type('Monthly extra', '20');
        await app.shows('Avalanche', '$222.04');
        await app.press('Changes and one-offs');
        await app.sees('Add a one-off');
        await app.shows('plan item');
    },

    'a bad amount is named, and what was typed is not dropped unasked': async (app) => {
        await openChanges(app, WITH_EXTRA);
        await app.press('Add a one-off');
        await app.press('Save');
        await app.sees('Enter the amount');
        await app.type('Amount', '0');
        await app.sees('This must be above 0');
        await app.press('Close');
        await app.press('Discard');
        await app.press('Back');
        await app.shows('Avalanche', '$103.03');
    },

    'the fifty-first is refused, and the limit named': async (app) => {
        const fifty = Array.from({ length: 50 }, (_, i) => ({
            ...REFUND,
            id: `${i}`,
            amount: 100,
        }));
        await openChanges(app, withOneOffs(fifty));
        await app.press('Add a one-off');
        await app.type('Amount', '5');
        await app.press('Save');
        await app.sees('The limit is 50 one-off');
        await app.holds('Amount', '5');
    },
};
