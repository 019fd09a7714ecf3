import { LOAN, storedPayments } from '../support/storedData';
import { editDebt, logPayment } from './steps';

const openLoan = async (app, more) => {
    await app.launch({ debts: [LOAN], ...more });
    await app.open('rung', 'Loan');
};

export const ledger = {
    'the schedule lists each month, and its date agrees with minimum-only': async (app) => {
        await openLoan(app);
        await app.scrollsToRow(
            'Month 1, Jan 15, 2027, Payment $888.49, Interest $100.00, Principal $788.49, Balance $9,211.51',
        );
        await app.shows('Payoff date', 'Dec 2027');
        await app.press('Back');
        await app.press('Strategies');
        await app.shows('Minimum-only', 'Dec 2027');
    },

    'a cent over the payoff is refused, and a small payment covers interest only': async (app) => {
        await openLoan(app);
        await app.press('Log payment');
        await app.press('Pay in full');
        await app.holds('Amount', '10072.28');
        await app.type('Amount', '10072.29');
        await app.press('Save');
        await app.sees('Exceeds payoff amount');
        await app.type('Amount', '20');
        await app.sees('This payment covers interest only');
        await app.pickDate('Date', '2027-01-07');
        await app.sees('This can’t be in the future');
    },

    'back-dating, editing and deleting each replay the ledger': async (app) => {
        await openLoan(app);
        await logPayment(app, '1000');
        await app.press('Log payment');
        await app.type('Amount', '5000');
        await app.pickDate('Date', '2026-12-15');
        await app.press('Save');
        await app.shows('ledger row', 'Principal $963.86 Interest $36.14', 'Interest $0.00');
        await app.open('ledger row', 'Dec 15');
        await app.type('Amount', '9500');
        await app.press('Save');
        await app.sees('the $1,000.00 payment of Jan 6, 2027 over its payoff amount of $503.61');
        await app.press('Delete payment');
        await app.press('Delete');
        await app.shows('ledger row', 'Principal $927.72 Interest $72.28');
        await app.shows('Balance', '$9,072.28');
    },

    'paying the last debt says so, and deleting that payment reopens it': async (app) => {
        await openLoan(app);
        await logPayment(app);
        await app.press('Edit');
        await app.type('Name', 'Done');
        await app.press('Save');
        await app.sees('You are debt-free');
        await app.press('Strategies');
        await app.sees('You are debt-free');
        await app.press('Ladder');
        await editDebt(app, 'Done');
        await app.type('APR', '6');
        await app.press('Wrong from the start');
        await app.press('Save');
        await app.sees(
            'the $10,072.28 payment of Jan 6, 2027 over its payoff amount of $10,036.14',
        );
        await app.press('Back');
        await app.press('Discard');
        await app.open('ledger row', 'Jan 6');
        await app.press('Delete payment');
        await app.press('Delete');
        await app.shows('Balance', '$10,000.00');
        await app.press('Back');
        await app.shows('rung', '1 Done');
        await app.press('Milestones');
        await app.shows('All debts retired', 'Unlocked');
    },

    'a statement’s balance is an entry that can be deleted': async (app) => {
        await openLoan(app);
        await logPayment(app, '1000');
        await app.press('Edit');
        await app.holds('Current balance', '9072.28');
        await app.type('APR', '6');
        await app.isChosen('Changed on a date');
        await app.holds('Current balance', '9072.28');
        await app.press('Wrong from the start');
        await app.sees('The balance goes from $9,072.28 to $9,036.14');
        await app.type('Current balance', '9500');
        await app.press('Save');
        await app.shows('Total balance', '$9,500.00');
        await app.shows('Last payment', '$963.86 principal $36.14 interest');
        await app.open('rung', 'Loan');
        await app.open('ledger row', 'Balance updated');
        await app.press('Delete');
        await app.shows('Balance', '$9,036.14');
    },

    'a payment dated before a stated balance is not offered in full': async (app) => {
        const stated = {
            id: 'stated',
            debtId: 'Loan',
            date: '2027-01-06',
            setBalance: 900000,
            opening: false,
        };
        await openLoan(app, { payments: [stated] });
        await app.press('Log payment');
        await app.press('Pay in full');
        await app.holds('Amount', '9000.00');
        await app.pickDate('Date', '2027-01-05');
        await app.holds('Amount', '888.49');
        await app.sees('The balance you gave for Jan 6, 2027 already includes this payment');
    },

    'a lender’s payoff a little above ours clears the debt': async (app) => {
        await openLoan(app);
        await app.press('Log payment');
        await app.type('Amount', '10072.33');
        await app.press('This is my lender’s payoff');
        await app.shows('Split', 'Interest $72.33');
        await app.press('Save');
        await app.shows('Paid off', 'Jan 6, 2027');
    },

    '"Update balance" may pass the original, and reopens a paid-off debt': async (app) => {
        await openLoan(app);
        await logPayment(app);
        await app.press('Update balance');
        await app.type('New balance', '12,000');
        await app.press('Save');
        await app.shows('Balance', '$12,000.00');
        await app.sees('0% of $10,000.00 repaid');
    },

    'an entry that cannot stand is left out of its own debt, and can be deleted': async (app) => {
        await app.launch({
            debts: [LOAN],
            payments: storedPayments(1, ['Loan'], { amount: 2000000 }),
        });
        await app.open('rung', 'Part of its ledger is not counted');
        await app.open('ledger row', 'above the payoff amount of $10,000.00');
        await app.press('Delete payment');
        await app.press('Delete');
        await app.shows('ledger row');
    },

    'a payment on the day of a balance asks whether that balance includes it': async (app) => {
        const stated = {
            id: 'stated',
            debtId: 'Loan',
            date: '2027-01-06',
            setBalance: 900000,
            opening: false,
        };
        await openLoan(app, { payments: [stated] });
        await app.press('Log payment');
        await app.press('Save');
        await app.sees('Choose one');
        await app.press('Yes, it is included');
        await app.press('Save');
        await app.shows('Balance', '$9,000.00');
        await app.open('ledger row', '$888.49');
        await app.press('No, take it off');
        await app.press('Save');
        await app.shows('Balance', '$8,111.51');
    },

    'a payment covers other open bills only when the user says so': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.returnOn('2027-02-16');
        await app.open('rung', 'Loan');
        await app.press('Log payment');
        await app.type('Amount', '1776.98');
        await app.shows('Split', 'The Feb 15 bill is then paid. $888.49 is extra.');
        await app.press('It also pays the Jan 15 bill');
        await app.press('Save');
        await app.shows('ledger row', 'Feb 15 bill, Jan 15 bill');
    },

    'bill choices carry their year where two are possible': async (app) => {
        await app.launch({ debts: [{ ...LOAN, payment: 20000 }] });
        await app.returnOn('2028-01-20');
        await app.open('month row', 'overdue since Jan 15, 2027');
        await app.isChosen('Jan 15, 2027 bill');
        await app.press('Jan 15, 2028 bill');
    },

    'the ledger shows deferred interest joining the balance, and estimated charges': async (
        app,
    ) => {
        const offer = {
            kind: 'offer',
            date: '2027-01-01',
            aprPercent: 24,
            deferredInterest: 30000,
            deferredFrom: '2027-01',
        };
        await app.launch({
            debts: [
                { ...LOAN, type: 'creditCard', aprPercent: 0, spending: 10000, changes: [offer] },
            ],
        });
        await app.open('rung', 'Loan');
        await app.press('Log payment');
        await app.shows('Split', 'An estimated $72.28 of new charges joins the balance.');
        await app.press('Save');
        await app.shows(
            'ledger row',
            'New charges of about $72.28 added',
            'Jan 1, 2027 + $411.70 Deferred interest joined the balance',
        );
    },

    'the interest of months with no bill builds in view, and then joins the balance': async (
        app,
    ) => {
        await app.launch({
            debts: [{ ...LOAN, byMonth: true, pauses: [{ from: '2027-01', until: '2027-04' }] }],
        });
        await app.returnOn('2027-02-20');
        await app.shows('rung', 'Plus $200.00 of unpaid interest No bill until Apr 15, 2027');
        await app.returnOn('2027-03-20');
        await app.open('rung', '$10,300.00');
        await app.shows(
            'ledger row',
            'Mar 15, 2027 + $300.00 Interest from the months with no bill',
        );
    },

    'a long ledger opens in full, newest first': async (app) => {
        await openLoan(app, { payments: storedPayments(7, ['Loan']) });
        await app.shows('ledger row', 'Dec 27', 'Dec 25', 'Dec 23', 'Dec 21', 'Dec 19');
        await app.press('Show all 7 entries');
        await app.sees('Ledger of Loan');
        await app.shows('ledger row', ...[27, 25, 23, 21, 19, 17, 15].map((day) => `Dec ${day}`));
    },

    'a statement’s date for an automatic payment corrects it, and a second one is asked about':
        async (app) => {
            await app.launch({ debts: [{ ...LOAN, autopayFrom: '2027-01' }] });
            await app.returnOn('2027-01-30');
            await app.open('rung', 'Loan');
            const logOn = async (day) => {
                await app.press('Log payment');
                await app.pickDate('Date', day);
                await app.type('Amount', '888.49');
                await app.press('Save');
                await app.sees('Choose one');
            };
            await logOn('2027-01-13');
            await app.press('Yes, the same one');
            await app.press('Save');
            await app.shows('ledger row', 'Jan 13, 2027 $888.49');
            await app.shows('ledger row', 'Jan 15 bill · automatic');
            await logOn('2027-01-14');
            await app.press('No, another payment');
            await app.press('Save');
            await app.shows('ledger row', 'Extra', 'automatic');
        },

    'an amount near the payoff is not saved with escrow taken until the user says': async (app) => {
        await openLoan(app, { debts: [{ ...LOAN, escrow: 45000 }] });
        await app.press('Log payment');
        await app.press('Pay in full');
        await app.type('Amount', '10072.20');
        await app.shows('Split');
        await app.press('Save');
        await app.sees('Choose one');
        await app.press('No, part of it is escrow');
        await app.shows('Split', 'You then owe $450.08');
        await app.press('This is my lender’s payoff');
        await app.press('Save');
        await app.shows('ledger row', 'Balance after $0.00');
    },

    'editing a payment from before a move says what becomes of the move': async (app) => {
        const payments = [
            { id: 'paid', debtId: 'Loan', date: '2026-12-20', amount: 100000, bill: null },
            {
                kind: 'transfer',
                id: 'move',
                debtId: 'Loan',
                date: '2027-01-02',
                amount: 900000,
                toDebtId: 'New',
                whole: true,
            },
        ];
        await openLoan(app, { debts: [{ ...LOAN, aprPercent: 0 }], payments });
        await app.open('ledger row', 'Dec 20');
        await app.type('Amount', '1300');
        await app.shows(
            'Split',
            'The $9,000.00 that moved to another debt on Jan 2, 2027 stays as it is.',
        );
        await app.lacks('then paid off');
        await app.press('Save');
        await app.shows(
            'ledger row',
            'It closed a balance of $8,700.00. The $300.00 above that counts as interest.',
            '$1,300.00',
        );
    },
};
