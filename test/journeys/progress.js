import { A_AND_B } from '../support/storedData';

const [A, B] = A_AND_B;
const paid = (debtId, date, amount) => ({ id: debtId + date, debtId, date, amount });
const JANUARY = [paid('A', '2027-01-05', 15000), paid('B', '2027-01-05', 2500)];
const BEGUN = { debts: A_AND_B, payments: JANUARY, plan: { extraMonthly: 10000 } };

const openProgress = (app) => app.open('progress link', 'repaid');

const openOn = async (app, data, day) => {
    await app.launch(data);
    if (day) await app.returnOn(day);
    await openProgress(app);
};

export const progress = {
    'with no payment it says what will appear': async (app) => {
        await openOn(app, { debts: A_AND_B });
        await app.sees('No payment logged yet');
        await app.lacks('Paid so far');
    },

    'in the first month there is a history, and nothing to be measured against yet': async (
        app,
    ) => {
        await openOn(app, BEGUN);
        await app.shows(
            'verdict',
            'Your plan as it stands on Jan 31, 2027 becomes your starting plan',
        );
        await app.shows('paid in all', 'Principal $159.19 Interest $15.81');
        await app.shows(
            'balance lines',
            'Owed at the start $1,500.00 Principal paid − $159.19 Owed today $1,340.81',
        );
        await app.lacks('Start afresh');
    },

    'the chart reads each month: what was owed, and both plans': async (app) => {
        await openOn(app, BEGUN, '2027-02-03');
        await app.shows('verdict', 'On track for Oct 2027');
        await app.shows('chart month', 'Feb 2027');
        await app.shows('Owed today', '$1,340.81');
        await app.press('Month before');
        await app.shows('Owed', '$1,340.81');
        await app.shows('Starting plan', '$1,340.81');
        await app.touchChart(1);
        await app.shows('chart month', 'Oct 2027');
        await app.shows('Today’s plan', '$0.00');
    },

    'being behind comes with what would catch up, and starting afresh asks first': async (app) => {
        await app.launch(BEGUN);
        await app.returnOn('2027-02-03');
        await app.press('Strategies');
        await app.type('Monthly extra', '20');
        await app.press('Ladder');
        await openProgress(app);
        await app.shows('verdict', '7 months later than planned');
        await app.sees('would bring it back to Oct 2027');
        await app.press('Start afresh');
        await app.press('Cancel');
        await app.shows('verdict', '7 months later than planned');
        await app.press('Start afresh');
        await app.press('Measure from today');
        await app.shows('verdict', 'On track for May 2028');
        await app.relaunch();
        await openProgress(app);
        await app.shows('verdict', 'Your starting plan of Feb 3, 2027');
    },

    'each year and each debt opens on how its balance moved': async (app) => {
        const update = {
            id: 'update',
            debtId: 'B',
            date: '2027-01-06',
            setBalance: 60000,
            opening: false,
        };
        const payments = [{ ...paid('A', '2026-12-28', 10000), bill: '2027-01' }, update];
        await openOn(app, { debts: [{ ...A, escrow: 1000 }, B], payments });
        await app.shows(
            'account',
            '2027 Principal $0.00',
            '2026 Principal $81.10 Interest $8.90 Escrow $10.00',
        );
        await app.press('By debt');
        await app.open('account', 'Interest $0.00');
        await app.shows(
            'balance lines',
            'Principal paid − $81.10 Balance updates + $100.00 Owed today $1,518.90',
            'Owed at the start $500.00 Balance updates + $100.00 Owed today $600.00',
        );
    },

    'the Ladder’s "repaid in all" is here, with how it follows': async (app) => {
        const update = {
            id: 'up',
            debtId: 'B',
            date: '2027-01-06',
            setBalance: 60000,
            opening: false,
        };
        await app.launch({ debts: A_AND_B, payments: [JANUARY[0], update] });
        await app.open('progress link', '$35.63 repaid in all');
        await app.shows(
            'repaid in all',
            '$35.63 repaid in all That is $135.63 of principal paid, less $100.00 from balance updates.',
        );
    },

    'what was repaid before the first payment is shown too': async (app) => {
        const opening = {
            id: 'o',
            debtId: 'B',
            date: '2027-01-05',
            setBalance: 20000,
            opening: true,
        };
        await openOn(app, { debts: A_AND_B, payments: [opening] });
        await app.shows('repaid in all', 'That is $300.00 repaid before you began here.');
    },

    'with cents hidden the lines still add up': async (app) => {
        const debts = [{ ...A, balance: 100020, aprPercent: 0 }];
        const payments = [paid('A', '2027-01-05', 5060)];
        await openOn(app, { debts, payments, settings: { hideCents: true } });
        await app.shows('balance lines', '$1,000 Principal paid − $50 Owed today $950');
        await app.shows('paid in all', 'Principal $50');
    },

    'cards with a limit show how much of it is used, and when that is low': async (app) => {
        await openOn(app, {
            ...BEGUN,
            debts: [{ ...A, type: 'creditCard', creditLimit: 120000 }, B],
        });
        await app.shows(
            'credit use',
            '$864.37 of $1,200.00, on A Your plan brings it under 30% in May 2027.',
        );
    },
};
