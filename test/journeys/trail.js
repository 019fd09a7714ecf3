import { household } from '../support/households';
import { A_AND_B, FAMILY, STUCK } from '../support/storedData';
import { B_PAID_OFF, openStrategies, SOFA_AND_VISA, WITH_EXTRA } from './planSteps';

const [A, B] = A_AND_B;

const stepTo = async (app, month) => {
    for (let at = 1; at < month; at++) await app.press('Month after');
};

export const trail = {
    'touching the chart shows that month': async (app) => {
        await openStrategies(app, WITH_EXTRA);
        await app.touchChart(1);
        await app.shows('chart month', 'Oct 2027 Month 10 of 10');
        await app.shows('To pay', '$28.03');
        await app.shows('legend row', 'Clears Aug 2027 · frees $50.00', 'Gets $28.03');
        await app.touchChart(0);
        await app.shows('Still owed', '$1,347.91');
    },

    'the month after a payoff names the bill, the extra and the rollover': async (app) => {
        const plan = { extraMonthly: 10000, strategy: 'snowball' };
        await openStrategies(app, { debts: A_AND_B, plan });
        await stepTo(app, 6);
        await app.shows(
            'legend row',
            '1 B Paid off',
            'Gets $175.00: $50.00 payment + $100.00 extra + $25.00 rollover',
        );
    },

    'a real payoff rolls over from the first month': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, ...B_PAID_OFF });
        await app.shows(
            'legend row',
            'Gets $175.00: $50.00 payment + $100.00 extra + $25.00 rollover',
        );
    },

    'a debt keeps its place in the plan as its number, whenever it clears': async (app) => {
        await openStrategies(app, FAMILY);
        await app.shows('legend row', '1 Visa', '2 Store card', '3 Car', '4 Home', '5 Family loan');
    },

    'a paid bill says so': async (app) => {
        const payments = [{ id: 'paid', debtId: 'B', date: '2027-01-05', amount: 2500 }];
        await openStrategies(app, { ...WITH_EXTRA, payments });
        await app.shows('legend row', 'Gets $150.00', 'Already paid');
        await app.shows('month events', 'Besides $25.00 already paid');
    },

    'small debts can be charted without the mortgage, or alone': async (app) => {
        await openStrategies(app, FAMILY);
        await app.press('Without Home');
        await app.shows('chart month', 'of 29');
        await app.open('legend row', 'Store card');
        await app.shows('To pay', '$68.05');
        await app.shows('table title', 'Only Store card');
        await app.press('All debts');
        await app.shows('To pay', '$2,546.77');
        await app.shows('month events', 'Besides $210.00 already paid');
    },

    'a debt that is left out of the plan is not charted': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, debts: [A, { ...B, leftOut: true }] });
        await app.shows('legend row', '1 A');
        await app.shows('To pay', '$150.00');
        await app.shows('table title', 'The debts in the plan');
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
            'Gets $38.10',
            'Gets $136.90: $25.00 payment + $100.00 extra + $11.90 rollover',
        );
    },

    'long names stand whole in the table': async (app) => {
        const name = 'Barclays Platinum Rewards card';
        const debts = A_AND_B.map((debt) => ({ ...debt, name: `${name} ${debt.id}` }));
        await openStrategies(app, { ...WITH_EXTRA, debts });
        await app.press('Show month 1 in the table');
        await app.showsRow(
            `Jan 2027, ${name} A gets $150.00, To pay $175.00, Still owed $1,347.91`,
        );
        await app.showsRow(`Sep 2027, ${name} B gets $175.00, To pay $175.00, Still owed $27.91`);
    },

    'changes, skipped months and one-offs are marked, and none hides another': async (app) => {
        const plan = {
            extraMonthly: 10000,
            skips: ['2027-02'],
            budgetChanges: [{ id: 'more', month: '2027-02', holds: 'extra', amount: 20000 }],
            oneOffs: [
                { id: 'tax', month: '2027-02', amount: 30000, yearly: false, name: 'Tax refund' },
            ],
        };
        await openStrategies(app, { debts: A_AND_B, plan });
        await app.shows('chart key', 'One-off Extra or total changes Skipped');
        await stepTo(app, 2);
        await app.shows(
            'legend row',
            'Gets $350.00: $50.00 payment + $300.00 one-off',
            'Gets $25.00',
        );
        await app.press('Show month 2 in the table');
        await app.showsRow(
            'Feb 2027, Monthly extra becomes $200.00, Skipped: no extra or rollover, $300.00 one-off: Tax refund, To pay $375.00, Still owed $993.04',
        );
    },

    'the end of an offer is marked while the debt lives to see it': async (app) => {
        await openStrategies(app, SOFA_AND_VISA);
        await app.shows('chart key', 'Offer ends or terms change');
        await stepTo(app, 13);
        await app.shows('month events', 'Sofa: offer ends');
        await app.press('Show month 13 in the table');
        await app.showsRow('Jan 2028, Sofa: offer ends, To pay $280.00, Still owed $1,602.09');
        await app.type('Monthly extra', '1000');
        await app.lacks('Offer ends or terms change');
    },

    'a balloon is marked with what the plan will have left of it': async (app) => {
        const terms = { aprPercent: 0, payment: 10000, termMonths: 4, balloon: 500000 };
        const debts = [{ id: 'Car', balance: 530000, ...terms }];
        await openStrategies(app, { debts, plan: { extraMonthly: 20000 } });
        await app.shows('chart key', 'Balloon');
        await app.touchChart(1);
        await app.shows('month events', 'Car: $4,400.00 balloon Car paid off');
    },

    'a balance that keeps growing is not charted to the end': async (app) => {
        await openStrategies(app, { debts: [STUCK] });
        await app.sees('The chart stops in Aug 2031. The balance keeps growing.');
    },

    'the table says that it leaves out escrow': async (app) => {
        await openStrategies(app, { ...WITH_EXTRA, debts: [{ ...A, escrow: 4000 }, B] });
        await app.shows('To pay', '$175.00');
        await app.shows('table title', 'leaving out escrow');
    },

    'a hundred debts are listed on request': async (app) => {
        await openStrategies(app, { debts: household(100, 1) });
        await app.shows('legend row', ...Array(5).fill('Clears'));
        await app.press('Show all 100 debts');
        await app.shows('legend row', ...Array(100).fill('Clears'));
    },
};
