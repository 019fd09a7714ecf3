import { AUTO_AND_HOME, VISA_AMEX_AND_CAR } from '../support/offerData';
import { A_AND_B, LOAN, STUCK, TWO_CARDS_AND_A_VAN } from '../support/storedData';
import { editDebt, fill } from './steps';

const openFrom = async (app, name, data = TWO_CARDS_AND_A_VAN) => {
    await app.launch(data);
    await app.open('rung', name);
    await app.press('Compare an offer');
};

const compareCards = async (app, months) => {
    await openFrom(app, 'Visa');
    await app.open('debt to move', 'Store');
    await fill(app, { APR: '13.5', Months: months });
};

const record = async (app) => {
    await app.press('Take this offer');
    await app.press('Record it');
    await app.sees('Offer recorded');
};

const HOME = {
    id: 'Home',
    type: 'mortgage',
    balance: 31000000,
    aprPercent: 7.25,
    termMonths: 324,
    payment: 218300,
};

export const offers = {
    'two cards are compared with a loan from Strategies, in six taps': async (app) => {
        await app.launch(TWO_CARDS_AND_A_VAN);
        await app.press('Strategies');
        await app.press('Compare an offer');
        await app.open('debt to move', 'Visa');
        await app.open('debt to move', 'Store');
        await fill(app, { APR: '13.5', Months: '60', 'Percent fee': '3' });
        await app.holds('Payment', '223.88');
        await app.shows('offer summary', 'sooner Payment $223.88 · $1,085.55 a month in all');
        await app.shows('verdict', 'Saves $756.72 and ends 1 month sooner');
        await app.shows('Stay', 'Jun 2029 A month $1,085.55 Cost $4,242.01');
        await app.shows('Take', 'May 2029 A month $1,085.55 Cost $3,485.29 Cheapest');
        await app.shows('Pay less', 'Aug 2029 A month $1,003.49 Cost $3,896.25');
        await app.shows('Break-even', 'Apr 2027');
        await app.shows('APR with fees', '14.83%');
        await app.shows('offer note', 'The lower payment costs $410.96 more in the end');
        await app.press('A new loan can restart the clock');
        await app.press('Back');
        await app.holds('Months', '60');
    },

    'nothing is stored before "Record it", and Undo comes back to the comparison': async (app) => {
        await compareCards(app, '60');
        await app.press('Take this offer');
        await app.press('Pay less');
        await app.shows(
            'offer change',
            'Monthly total $996.97 Today: $1,085.55',
            'Monthly extra $300.00',
            'Left to pay in Jan 2027 $779.61 Today: $1,085.55',
            'Debt-free Aug 2029 If you stay: Jun 2029',
        );
        await app.press('Cancel');
        await app.stores('payments', []);
        await record(app);
        await app.press('Undo');
        await app.stores('payments', []);
        await app.holds('APR', '13.5');
        await app.shows('Pay less', 'Aug 2029');
    },

    'a loan that is taken repays nothing, and deleting it puts the balances back': async (app) => {
        await compareCards(app, '36');
        await app.type('Name', 'Credit union');
        await record(app);
        await app.press('Done');
        await app.sees('$0.00 repaid in all');
        await app.sees('for Credit union: first billed next month');
        await app.lacks('unlocked');
        await app.relaunch();
        await editDebt(app, 'Credit union');
        await app.press('Delete debt');
        await app.sees('Put the balances back on Visa and Store');
        await app.press('Delete and put back');
        await app.shows('rung', 'Store', 'Visa', 'Van');
        await app.sees('$27,700.00');
        await app.stores('payments', []);
    },

    'part of a card goes to 0%, and what the offer leaves is said': async (app) => {
        await openFrom(app, 'Visa');
        await app.press('Balance transfer');
        await fill(app, { 'From Visa': '4000', Months: '18', 'APR after': '26.99' });
        await app.sees('$3,200.00 stays');
        await app.sees('First minimum: $40.00');
        await app.sees('is left when the offer ends on Jul 6, 2028, and is then charged 26.99%');
        await record(app);
        await app.press('Done');
        await app.shows('rung', 'Store', '$3,200.00', 'Van', 'Transfer card');
    },

    'Stay is given a refinance’s higher payment and its cash fee': async (app) => {
        await openFrom(app, 'Home', { debts: [HOME] });
        await fill(app, { APR: '5.75', Months: '180', 'Flat fee': '6200' });
        await app.press('Paid in cash');
        await app.shows(
            'offer note',
            'a month more than you pay now. Stay is given the same',
            'Stay puts the $6,200.00 that you would pay in cash toward your debts',
        );
        await app.type('Payment', '2700');
        await app.shows('Stay', 'A month $2,700.00');
        await app.press('Use computed');
        await app.lacks('Use computed');
    },

    'a loan on its own terms is about the same, and a payment that implies another rate is asked about':
        async (app) => {
            await openFrom(app, 'Car', VISA_AMEX_AND_CAR);
            await fill(app, { APR: '9', Months: '48' });
            await app.shows('verdict', 'About the same as staying');
            await app.lacks('Cheapest');
            await fill(app, { APR: '7', Payment: '400' });
            await app.shows('APR with fees', '7%');
            await app.press('Use that rate');
            await app.sees('in 48 months');
            await app.lacks('Use that rate');
        },

    'a balloon that staying needs is said first, and escrow is in the month': async (app) => {
        await openFrom(app, 'Auto', AUTO_AND_HOME);
        await fill(app, { APR: '6.9', Months: '60' });
        await app.shows('verdict', 'for a balloon on Jan 15, 2030. Against staying Costs');
        await app.lacks('Same money');
        await app.shows('Take', 'A month $2,564.60');
        await app.sees('Each month includes $500.00 of escrow');
    },

    'a card’s balance is not taken for its payoff, and its new charges count': async (app) => {
        const [visa, ...others] = VISA_AMEX_AND_CAR.debts;
        await openFrom(app, 'Visa', { debts: [{ ...visa, spending: 6000 }, ...others] });
        await fill(app, { 'From Visa': '6000', APR: '24', Months: '47', Payment: '210' });
        await app.press('Take this offer');
        await app.sees('A part must be below the balance of $6,000.00');
        await app.press('Move it all');
        await app.sees('Each column’s month includes $60.00 of new charges on Visa');
        await app.press('Take this offer');
        await app.shows('chosen verdict', 'staying at $743.28 a month');
        await app.sees('A month in all');
        await app.press('Record it');
        await app.press('Done');
        await app.open('rung', 'Moved to');
        await app.press('Edit');
        await app.press('Delete debt');
        await app.sees('What moved to New loan stays there, and can then not be put back');
    },

    'a payment that is rounded up says so': async (app) => {
        const settings = { hideCents: true, roundUpTen: true };
        await openFrom(app, 'Visa', { ...VISA_AMEX_AND_CAR, settings });
        await fill(app, { APR: '10', Months: '36' });
        await app.shows('offer summary', 'Payment $195.77, rounded up to $200');
        await app.sees('Rounded up to $200.00, it repays');
        await app.press('Take this offer');
        await app.sees('The lender asks $195.77, and you round payments up');
    },

    'an offer is refused at the limit of debts': async (app) => {
        const debts = Array.from({ length: 100 }, (_, i) => ({ ...LOAN, id: `d${i}` }));
        await openFrom(app, 'd0', { debts });
        await fill(app, { APR: '5', Months: '12' });
        await app.press('Take this offer');
        await app.sees('The limit is 100 debts');
        await app.lacks('Record it');
    },

    'bills that would pass a typed total are named': async (app) => {
        await openFrom(app, 'A', { debts: A_AND_B, plan: { monthlyTotal: 8000 } });
        await fill(app, { APR: '5', Months: '6' });
        await app.sees('From Feb 2027 the bills would pass your monthly total by');
    },

    'an offer can end a debt that never clears, and bad input loses nothing': async (app) => {
        await openFrom(app, 'Stuck', { debts: [STUCK] });
        await app.press('Take this offer');
        await app.sees('Enter the rate, or 0');
        await app.sees('Enter the months');
        await fill(app, { APR: '11', Months: '120', Payment: '50' });
        await app.sees('This payment never clears the balance');
        await app.type('Payment', '');
        await app.shows('verdict', 'and staying never does');
        await app.open('debt to move', 'Stuck');
        await app.press('Take this offer');
        await app.sees('Pick at least one debt to move');
        await app.holds('Months', '120');
    },

    'deleting a debt that was paid off this month says what the month will ask': async (app) => {
        const payoff = { id: 'p', debtId: 'B', date: '2027-01-06', amount: 50151, payoff: 'ours' };
        await app.launch({ debts: A_AND_B, payments: [payoff], plan: { extraMonthly: 40000 } });
        await app.open('rung', 'B');
        await app.press('Edit');
        await app.press('Delete debt');
        await app.sees('Left to pay in Jan 2027 goes from $50.00 to $450.00');
        await app.press('Delete');
        await app.shows('Left to pay', '$450.00');
    },
};
