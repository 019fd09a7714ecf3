import { FAMILY } from '../test/support/storedData';

/** Goes through every screen and dialog, and awaits `inspect(name)` on each. */
export const visitEveryScreen = async (app, inspect, data = FAMILY) => {
    const show = async (name, ...presses) => {
        for (const press of presses) await app.press(press);
        await inspect(name);
    };
    await app.launch();
    await app.sees('Got it');
    await show('welcome');
    await show('empty ladder', 'Got it');
    await show('editor with errors', 'Add a debt', 'Save');

    await app.launch(data);
    await app.sees('Payoff order');
    await app.goOffline();
    await show('ladder');
    await show('strategies', 'Strategies');
    await show('own order', 'Change the order');
    await show('one-off with an error', 'Back', 'Add a one-off extra', 'Save');
    await app.type('Amount', '2000');
    await show('one-off', 'Every year');
    await show('strategies with a one-off', 'Save');
    await show('goal', 'Pick a month');
    await show('month table', 'Show month 1 in the table');
    await show('tips', 'Tips');
    await app.open('tip', 'Biweekly');
    await show('tip');
    await show('settings', 'Back', 'Settings');
    await show('erase dialog', 'Erase all data');
    await show('currency', 'Cancel', 'Currency');
    await show('about', 'Back', 'About');
    await app.press('Back');
    await app.press('Ladder');
    await app.open('rung', 'Target');
    await app.type('Extra each month', '150');
    await show('debt detail');
    await show('log payment', 'Log payment');
    await show('badge toast', 'Save');
    await show('update balance', 'Update balance');
    await show('editor', 'Close', 'Edit');
    await show('editor with every term', 'More terms', '0% until…', 'Deferred interest', 'Save');
    await show('milestones', 'Back', 'Discard', 'Back', 'Milestones');
    await show('month paid', 'Back', 'Mark all paid');

    await app.goOnline();
    await app.returnOn('2027-04-20');
    await app.sees('from earlier months are open');
    await show('after a gap');
    await app.open('earlier bill', 'Visa');
    await show('ways out');
};
