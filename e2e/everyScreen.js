import { fill } from '../test/journeys/steps';
import { FAMILY, storedPayments } from '../test/support/storedData';

const CHANGES = 'Changes and one-offs';

const start = async (app, data, day) => {
    await app.launch(data);
    if (day) await app.returnOn(day);
    await app.sees('Payoff order');
    await app.goOffline();
};

/** Between them the tours reach every screen, sheet and dialog. `show` presses, then inspects. */
const TOURS = {
    'the first run': async (app, show) => {
        await app.launch();
        await app.sees('Got it');
        await show('welcome');
        await show('empty ladder', 'Got it');
        await show('editor with errors', 'Add a debt', 'Save');
    },

    'the Ladder, Tips and Settings': async (app, show, data) => {
        await start(app, data);
        await show('ladder');
        await app.open('month sum', 'Due this month');
        await show('the month’s sum');
        await show('month paid', 'Close', 'Mark all paid');
        await show('milestones', 'Milestones');
        await show('tips', 'Back', 'Tips');
        await app.open('tip', 'Biweekly');
        await show('tip');
        await show('settings', 'Back', 'Settings');
        await show('erase dialog', 'Erase all data');
        await show('currency', 'Cancel', 'Currency');
        await show('about', 'Back', 'About');
    },

    Strategies: async (app, show, data) => {
        await start(app, data);
        await show('strategies', 'Strategies');
        await show('own order', 'Change the order');
        await show('rollover', 'Back', 'Rollover');
        await show('debts in the plan', 'Back', 'Debts in the plan');
        await show('goal', 'Back', 'Debt-free by a date');
        await show('month table', 'Close', 'Show month 1 in the table');
    },

    'changes and one-offs': async (app, show, data) => {
        await start(app, data);
        await show('one-off with an error', 'Strategies', CHANGES, 'Add a one-off', 'Save');
        await app.type('Amount', '2000');
        await show('one-off', 'Every year');
        await app.press('Save');
        await app.press('Change the amount');
        await app.type('New amount', '450');
        await show('a new amount');
        await show('month to skip', 'Save', 'Skip a month');
        await show('changes', 'Save');
        await app.open('plan item', 'every');
        await show('saved one-off');
        await show('deleting a one-off', 'Delete one-off');
        await show('strategies with changes', 'Cancel', 'Close', 'Back');
    },

    'a debt': async (app, show, data) => {
        await start(app, data);
        await app.open('rung', 'Target');
        await app.type('Extra each month', '150');
        await show('debt detail');
        await show('log payment', 'Log payment');
        await show('badge toast', 'Save');
        await app.press('Update balance');
        await app.type('New balance', '5000');
        await show('update balance');
        await show('discarding', 'Close');
        await show('editor', 'Discard', 'Edit');
        await show('deleting a debt', 'Delete debt');
        for (const name of ['Cancel', 'More terms', '0% until…']) await app.press(name);
        await show('editor with every term', 'Deferred interest', 'Save');
    },

    'an offer': async (app, show, data) => {
        await start(app, data);
        await show('offer with errors', 'Strategies', 'Compare an offer', 'Take this offer');
        await app.open('debt to move', 'Visa');
        await app.press('Balance transfer');
        await fill(app, { Months: '18', 'APR after': '27' });
        await show('transfer');
        await app.press('Loan or refinance');
        await fill(app, { APR: '13', Months: '60', Name: 'Credit union' });
        await show('loan');
        await show('taking an offer', 'Take this offer');
        await show('offer recorded', 'Record it');
        await show('ladder after an offer', 'Done');
        await app.open('rung', /^(?!.*Moved to).*Credit union/);
        await show('putting balances back', 'Edit', 'Delete debt');
    },

    'months later': async (app, show, data) => {
        // Without its opening balance, the mortgage is years behind.
        await start(app, { ...data, payments: storedPayments(30, ['Car']) }, '2027-04-20');
        await show('after a gap');
        await app.open('earlier bill', 'Out of date');
        await show('ways out');
        await app.open('debt behind', 'Visa');
        await show('one debt’s ways out');
        await app.press('Log as paid');
        await app.open('earlier bill', 'Out of date');
        await show('caught up', 'Log all as paid');
        await app.open('progress link', 'repaid');
        await show('progress');
        await app.press('By debt');
        await app.open('account', 'Home');
        await show('progress by debt');
        await show('starting afresh', 'Start afresh');
        for (const name of ['Cancel', 'Back']) await app.press(name);
        await app.open('rung', /7[.,]5\s?% APR/);
        await show('full ledger', /^Show all \d+ entries$/);
    },
};

/** Each tour as [name, run], where `run` awaits `inspect(screen)` at every stop. */
export const EVERY_SCREEN = Object.entries(TOURS).map(([name, tour]) => [
    name,
    (app, inspect, data = FAMILY) => {
        const show = async (screen, ...presses) => {
            for (const press of presses) await app.press(press);
            await app.settle();
            await inspect(screen);
        };
        return tour(app, show, data);
    },
]);
