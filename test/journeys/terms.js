import { fill, LOAN_FIELDS } from './steps';

const begin = async (app, type, fields) => {
    await app.press('Add a debt');
    await app.press(type);
    await fill(app, fields);
};

export const terms = {
    'a deferred-interest offer is priced in time, and ends by itself': async (app) => {
        await app.launch({});
        const sofa = { Name: 'Sofa', 'Original balance': '2400', APR: '31.99', Payment: '100' };
        await begin(app, 'Store card', { ...sofa, 'Due day': '15' });
        await app.press('0% until…');
        await app.holds('APR', '0');
        await app.holds('APR after', '31.99');
        await app.sees('Enter the day the offer ends to see the payoff');
        await app.lacks('Total interest');
        await app.press('Save');
        await app.sees('Choose a date');
        await app.pickDate('Offer ends', '2027-03-31');
        await app.press('Deferred interest');
        await app.type('Interest built up', '250');
        await app.press('Save');
        await app.shows('offer warning', 'Offer ends Mar 31, 2027 with $2,100.00 unpaid');
        await app.open('rung', 'Sofa');
        // 250, and 31.99% a year on 2,400, 2,300 and 2,200.
        await app.shows('offer warning', '$433.94');
        await app.shows('offer warning', '$800.00 a month would clear it in time');
        for (const day of ['2027-01-15', '2027-02-15', '2027-03-15']) {
            await app.returnOn(day);
            await app.press('Mark Sofa paid');
            await app.shows('Left to pay', '$0.00');
        }
        await app.returnOn('2027-04-01');
        await app.shows('offer warning');
        // 2,100, the 433.94, and 31.27 for the 17 days since the last bill.
        await app.shows('Total balance', '$2,565.21');
        await app.shows('rung', '31.99% APR');
        await app.open('rung', 'Sofa');
        await app.shows('term', 'Offer ended Mar 31, 2027');
    },

    'a card on its minimum, and what holding that payment would save': async (app) => {
        await app.launch({});
        await begin(app, 'Credit card', { Name: 'Visa', 'Original balance': '5000', APR: '18' });
        await app.press('Percent + interest');
        await app.type('At least', '0');
        await app.press('Save');
        await app.sees('This must be above 0');
        await app.type('At least', '15');
        await app.sees('About $130.00 at first · Clears Oct 2049 on the minimum alone');
        await app.shows('plan payoff', 'In your plan it clears in Mar 2032');
        await app.shows('Total interest', '$6,923.14');
        await app.press('Save');
        await app.press('Strategies');
        await app.shows('Minimum-only', '273 months');
        await app.press('Ladder');
        await app.open('rung', 'Visa');
        await app.shows(
            'term',
            'Holding today’s $130.00 saves $4,405.50 and ends 17 years 11 months sooner',
        );
    },

    'a mortgage’s escrow is asked about, billed, and repays nothing': async (app) => {
        await app.launch({});
        const home = { Name: 'Home', 'Original balance': '300,000', 'Due day': '15' };
        await begin(app, 'Mortgage', { ...home, Payment: '2,350' });
        await app.press('Yes, it includes escrow');
        await app.sees('Type the escrow on your statement, or the months left.');
        await app.press('Save');
        await app.sees('Enter the escrow, or the months left');
        await fill(app, { APR: '6.50', 'Months left': '300' });
        await app.holds('Escrow and fees', '324.38');
        await app.type('Months left', '360');
        await app.sees('$1,896.20 repays the debt');
        await app.holds('Escrow and fees', '453.80');
        await app.sees('For most US mortgages, choose “By the month”.');
        await app.press('By the month');
        await app.press('Save');
        await app.shows('Due this month', '$2,350.00');
        await app.shows('month row', '$1,896.20 payment + $453.80 escrow');
        await app.press('Mark Home paid');
        await app.shows('Total balance', '$299,728.80');
        await app.shows('Debt-free', 'Dec 2056');
        await app.open('rung', 'Home');
        await app.shows('ledger row', 'Principal $271.20 Interest $1,625.00 Escrow $453.80');
    },

    'a balloon shows no figure until the term is known': async (app) => {
        await app.launch({});
        await begin(app, 'Auto loan', { 'Original balance': '16,400', APR: '8.9', Payment: '299' });
        await app.press('Balloon…');
        await app.type('Balloon', '11,000');
        await app.sees('Enter the months left to see the payoff');
        await app.lacks('Final payment');
        await app.lacks('Computed:');
        await app.type('Months left', '28');
        await app.shows('Payoff date', 'May 2029');
    },

    'a computed payment waits for a date that is in question': async (app) => {
        await app.launch({});
        await begin(app, 'Personal loan', LOAN_FIELDS);
        await app.pickDate('Next payment', '2027-08-31');
        await app.holds('Payment', '');
        await app.sees('Check the next payment’s date');
        await app.pickDate('Next payment', '2027-02-15');
        await app.holds('Payment', '888.49');
    },

    'a new card says which day its balance is from, and it can be today': async (app) => {
        await app.launch({});
        await begin(app, 'Credit card', { Name: 'Visa', 'Current balance': '6,000' });
        await app.pickDate('Next payment', '2027-01-25');
        await app.sees('The balance above is as of Dec 25, 2026');
        await app.press('It’s today’s');
        await app.sees('As of today');
        await app.press('It’s from earlier');
        await app.sees('As of Dec 25, 2026');
        await app.press('It’s today’s');
        await app.press('Save');
        await app.open('rung', 'Visa');
        await app.press('Log payment');
        await app.press('Pay in full');
        await app.holds('Amount', '6000.00');
    },

    'a payday loan is cleared by its real repayment, and rescues no card': async (app) => {
        await app.launch({
            debts: [{ id: 'Card', balance: 450000, aprPercent: 29.99, payment: 11000 }],
        });
        await begin(app, 'Payday loan', {
            Name: 'Payday',
            'Original balance': '500',
            Payment: '575',
            'Due day': '20',
        });
        await app.shows('Total interest', '$75.00');
        await app.press('Save');
        await app.shows('Debt-free', 'Never');
        await app.press('Mark Payday paid');
        await app.shows('month row', '$575.00 paid it off', '$110.00 due');
    },

    'a student loan in its grace period has nothing due': async (app) => {
        await app.launch({});
        await begin(app, 'Student loan', { Name: 'Study', 'Original balance': '28,000' });
        await app.pickDate('Next payment', '2027-07-06');
        await app.sees('5 months of interest first');
        await app.holds('Payment', '310.84');
        await app.press('Save');
        await app.shows('Due this month', '$0.00');
        await app.shows('month row', 'Next $310.84 on Jul 6, 2027');
        await app.shows('rung', 'No bill until Jul 6, 2027');
    },

    'a UK loan’s rate is shown as quoted': async (app) => {
        await app.launch({});
        await begin(app, 'Personal loan', {
            Name: 'Loan',
            'Original balance': '2000',
            APR: '99.9',
            'Months left': '24',
        });
        await app.holds('Payment', '195.13');
        await app.press('More terms');
        await app.press('Effective');
        await app.holds('Payment', '158.50');
        await app.press('Save');
        await app.shows('rung', '99.9% APR, effective');
    },

    'a fixed rate that ends is given a new payment, and can be removed': async (app) => {
        await app.launch({});
        await begin(app, 'Mortgage', {
            Name: 'Home',
            'Original balance': '200000',
            APR: '1.9',
            'Months left': '300',
        });
        await app.press('Fixed rate ends…');
        await app.pickDate('Fixed rate ends', '2029-01-31');
        await app.type('APR after', '5.2');
        await app.holds('Payment after', '1164.51');
        await app.press('Save');
        await app.open('rung', 'Home');
        await app.shows('term', 'Then: 5.2% APR, $1,164.51 a month');
        await app.press('Edit');
        await app.press('Remove fixed rate');
        await app.press('Save');
        await app.lacks('Fixed rate ends');
    },
};
