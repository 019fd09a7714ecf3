import { A_AND_B, LOAN } from '../support/storedData';
import { addDebt, editDebt, fill, LOAN_FIELDS, logPayment } from './steps';

export const editor = {
    'a typed payment stays until "Use computed" hands it back': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await fill(app, { ...LOAN_FIELDS, Payment: '100' });
        await app.sees('This payment never clears the balance');
        await app.type('Months left', '24');
        await app.holds('Payment', '100');
        await app.press('Use computed');
        await app.holds('Payment', '470.73');
        await app.type('Current balance', '5000');
        await app.holds('Payment', '235.37');
    },

    'typing in Payment, once undone, leaves it following the APR': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await fill(app, LOAN_FIELDS);
        await app.type('Payment', '888.4');
        await app.sees('Computed: $888.49');
        await app.type('Payment', '888.49');
        await app.type('APR', '0');
        await app.holds('Payment', '833.33');
    },

    'a payment and term that imply another rate say which': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await fill(app, { 'Original balance': '5000', 'Months left': '24', Payment: '230' });
        await app.sees('This payment and term imply 9.6857% APR.');
        await app.press('Use that rate');
        await app.holds('APR', '9.6857');
        await app.type('Months left', '25');
        await app.sees('The rate is worked out');
        await app.shows('Payoff date', 'Feb 2029');
    },

    'a loan that has grown is one tap from being saved': async (app) => {
        await app.launch({});
        await addDebt(app, {
            Name: 'Study',
            'Original balance': '20000',
            'Current balance': '23100',
        });
        await app.sees('This can’t be above the original balance');
        await app.press('It has grown: start from the current balance');
        await app.press('Save');
        await app.shows('Total balance', '$23,100.00');
    },

    'the editor names its own payoff, and gives the Ladder’s date beside it': async (app) => {
        await app.launch({ plan: { extraMonthly: 100000 } });
        await app.press('Add a debt');
        await fill(app, LOAN_FIELDS);
        await app.sees('Clears Jan 2028 on this payment alone');
        await app.shows('plan payoff', 'In your plan it clears in Jul 2027');
        await app.press('Save');
        await app.shows('Debt-free', 'Jul 2027');
    },

    'a new balance asks about the bill and the extra that it may hold': async (app) => {
        await app.launch({ debts: [LOAN], plan: { extraMonthly: 30000 } });
        await app.returnOn('2027-01-16');
        await app.open('rung', 'Loan');
        await app.press('Update balance');
        await app.type('New balance', '8,911.51');
        await app.press('Save');
        await app.sees('Choose one');
        await app.press('Bill is included');
        await app.press('Extra is included');
        await app.shows('balance outcome', 'This closes the bill of Jan 15, 2027.');
        await app.press('Save');
        await app.press('Back');
        await app.shows('Left to pay', '$0.00');
    },

    'bad input names its cause, blocks Save and keeps the form': async (app) => {
        await app.launch({});
        await addDebt(app, {
            'Original balance': '1000',
            'Current balance': '2000',
            APR: '1000',
            'Months left': '12.5',
            Payment: '888.495',
            'Due day': '31',
        });
        for (const message of [
            'Enter a name',
            'This can’t be above the original balance',
            'This can’t be above 999',
            'Use a whole number',
            'This has more than two decimals',
            'Use 1 to 28',
        ]) {
            await app.sees(message);
        }
        await app.holds('Payment', '888.495');
        await app.stores('debts', []);
        await app.type('APR', '9');
        await app.lacks('This can’t be above 999');
    },

    'leaving asks before typed text is dropped': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await app.type('Name', 'Car');
        await app.press('Back');
        await app.press('Keep editing');
        await app.holds('Name', 'Car');
        await app.press('Back');
        await app.press('Discard');
        await app.sees('Add your first debt');
    },

    'a mortgage in its eighth year starts from its opening balance': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await app.press('Mortgage');
        await fill(app, {
            Name: 'Home',
            'Original balance': '200,000',
            'Current balance': '150,000',
            Payment: '1,264.14',
            'Due day': '1',
        });
        await app.pickDate('Start date', '2019-03-01');
        await app.press('Save');
        await app.shows('rung', '$150,000.00 25% repaid');
        await app.open('rung', 'Home');
        await app.shows('ledger row', 'Jan 1, 2027 $150,000.00 Opening balance');
        await app.press('Edit');
        await app.pickDate('Balance as of', '2026-12-01');
        await app.press('Save');
        await app.open('rung', 'Home');
        await app.press('Log payment');
        await app.pickDate('Date', '2026-11-30');
        await app.sees('Already included in the balance as of Dec 1, 2026');
        await app.pickDate('Date', '2027-01-01');
        await app.press('Save');
        await app.shows('ledger row', 'Principal $436.62 Interest $827.52', 'Dec 1, 2026');
    },

    'a field is not faulted while it is still being typed': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await app.type('Original balance', '0');
        await app.holds('Current balance', '0');
        await app.lacks('This must be above 0');
        await app.leave('Original balance');
        await app.sees('This must be above 0');
    },

    'leaving a valid balance shows no error from before it was typed': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await app.type('Name', 'Car');
        await app.leave('Name');
        await app.type('Original balance', '500');
        await app.leave('Original balance');
        await app.lacks('Enter the balance');
        await app.type('Original balance', '');
        await app.leave('Original balance');
        await app.sees('Enter the balance');
    },

    'an old start date asks whether the balance is from then or today': async (app) => {
        await app.launch({});
        await app.press('Add a debt');
        await fill(app, LOAN_FIELDS);
        await app.pickDate('Start date', '2019-03-01');
        await app.press('Save');
        await app.sees('Choose one');
        await app.press('Balance today');
        await app.press('Save');
        await app.shows('rung', 'Clears Jan 2028');
        await app.shows('earlier bills');
    },

    'with rounding up on, the preview is rounded and the saved payment is not': async (app) => {
        await app.launch({ settings: { roundUpTen: true } });
        await app.press('Add a debt');
        await fill(app, LOAN_FIELDS);
        await app.shows('Total interest', '$660.81');
        await app.press('Save');
        await editDebt(app, 'Loan');
        await app.holds('Payment', '888.49');
    },

    'a saved payment follows the instalment only once the terms change': async (app) => {
        await app.launch({ debts: [{ ...LOAN, payment: 90000, paymentIsManual: false }] });
        await editDebt(app, 'Loan');
        await app.type('Name', 'Renamed');
        await app.holds('Payment', '900.00');
        await app.type('Months left', '24');
        await app.holds('Payment', '470.73');
        await app.type('Months left', '12');
        await app.holds('Payment', '900.00');
    },

    'raising the payment does not make a paid month due again': async (app) => {
        await app.launch({ debts: [LOAN] });
        await app.open('rung', 'Loan');
        await logPayment(app, '888.49');
        await app.press('Edit');
        await app.type('Payment', '900');
        await app.press('Save');
        await app.open('rung', 'Loan');
        await app.shows('Next due', 'Feb 15, 2027');
        await app.shows('Payoff date', 'Dec 2027');
    },

    'correcting a paid-off debt’s rate keeps its payment': async (app) => {
        await app.launch({ debts: [{ ...LOAN, paymentIsManual: false }, A_AND_B[0]] });
        await app.open('rung', '$10,000.00');
        await logPayment(app);
        await app.press('Edit');
        await app.type('APR', '12.5');
        await app.press('Wrong from the start');
        await app.holds('Current balance', '3.01');
        await app.holds('Payment', '888.49');
    },

    'a term that has run out does not turn the whole balance into the payment': async (app) => {
        await app.launch({
            debts: [{ ...LOAN, paymentIsManual: false, termStartsOn: '2025-01-15' }],
        });
        await editDebt(app, 'Loan');
        await app.holds('Months left', '1');
        await app.type('Current balance', '4200');
        await app.holds('Payment', '888.49');
        await app.type('Months left', '12');
        await app.holds('Payment', '373.16');
    },

    'a mistyped opening balance is corrected in place': async (app) => {
        const opening = {
            id: 'opening',
            debtId: 'Loan',
            date: '2026-12-15',
            setBalance: 90000,
            opening: true,
        };
        await app.launch({ debts: [{ ...LOAN, startDate: '2025-01-15' }], payments: [opening] });
        await editDebt(app, 'Loan');
        await app.type('Current balance', '9000');
        await app.press('Save');
        await app.shows('Total balance', '$9,000.00');
        await app.stores('payments', [{ kind: 'balance', ...opening, setBalance: 900000 }]);
    },

    'a debt that moved is not called paid off': async (app) => {
        const moved = {
            kind: 'transfer',
            id: 'moved',
            debtId: 'Loan',
            toDebtId: 'Bank',
            date: '2026-12-15',
            amount: 1000000,
            whole: true,
        };
        await app.launch({ debts: [LOAN, { ...LOAN, id: 'Bank' }], payments: [moved] });
        await editDebt(app, 'Moved to');
        await app.sees('This debt moved to Bank');
    },

    'names and notes come back as typed': async (app) => {
        const name = '🏠 "Mum’s" <b>&amp;</b> ${x} قرض';
        await app.launch({});
        await addDebt(app, { ...LOAN_FIELDS, Name: name });
        await app.open('rung', name);
        await app.press('Log payment');
        await app.type('Note', '💸'.repeat(201));
        await app.press('Save');
        await app.sees('Use at most 200 characters');
        await app.type('Note', `שלום <script>'\\ ${name}`);
        await app.press('Save');
        await app.shows('ledger row', name);
        await app.relaunch();
        await app.open('rung', name);
        await app.open('ledger row', name);
        await app.holds('Note', `שלום <script>'\\ ${name}`);
    },
};
