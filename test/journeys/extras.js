import { LOAN } from '../support/storedData';

const choose = async (app, currency) => {
    await app.press('Settings');
    await app.press('Currency');
    await app.press(currency);
    await app.press('Ladder');
};

export const extras = {
    'topics narrow the tips, then the search': async (app) => {
        await app.launch({});
        await app.press('Tips');
        await app.type('Search tips', 'biweekley');
        await app.shows('tip', 'Biweekly payments');
        await app.press('Lenders');
        await app.sees('No tips match');
        await app.type('Search tips', 'hospital  bill ');
        await app.shows('tip', 'Check a medical bill');
    },

    'the currency changes the symbol and survives a relaunch': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.press('Settings');
        await app.press('Currency');
        await app.press('Euro');
        await app.sees('EUR (€)');
        await app.relaunch();
        await app.shows('Total balance', '€10,000.00');
    },

    'Settings and the currency list show the symbol that amounts use': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.press('Settings');
        await app.press('Currency');
        await app.sees('AUD (A$)');
        await app.press('Canadian dollar');
        await app.sees('CAD (CA$)');
        await app.press('Ladder');
        await app.sees('CA$10,000.00');
    },

    'choosing the yen hides cents, and leaving it brings them back': async (app) => {
        await app.launch({ debts: [LOAN] });
        await choose(app, 'Japanese yen');
        await app.sees('¥10,000');
        await app.lacks('¥10,000.00');
        await choose(app, 'Euro');
        await app.sees('€10,000.00');
    },

    'the user’s own Hide cents outlives any currency': async (app) => {
        await app.launch({ debts: [LOAN], settings: { hideCents: true } });
        await choose(app, 'Japanese yen');
        await choose(app, 'Euro');
        await app.sees('€10,000');
        await app.lacks('€10,000.00');
    },

    'turning ambient motion off stills the background': async (app) => {
        await app.launch({});
        await app.press('Settings');
        await app.shows('motion', '');
        await app.press('Ambient motion');
        await app.shows('motion');
    },

    'About makes its three statements': async (app) => {
        await app.launch({});
        await app.press('Settings');
        await app.press('About');
        await app.sees('not financial advice');
        await app.sees('No data leaves this device');
        await app.sees('There is no backup');
    },

    'erasing goes back to the first launch': async (app) => {
        await app.launch({ debts: [LOAN], settings: { hideCents: true } });
        await app.press('Settings');
        await app.press('Erase all data');
        await app.press('Erase everything');
        await app.sees('Got it');
        await app.stores('debts', undefined);
        await app.relaunch();
        await app.press('Got it');
        await app.shows('Total balance', '$0.00');
    },
};
