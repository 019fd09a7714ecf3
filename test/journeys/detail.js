import { A_AND_B, FAMILY, LOAN, storedPlan, STUCK } from '../support/storedData';
import { FIVE } from './planSteps';
import { fill } from './steps';

const opened = async (app, data, name) => {
    await app.launch(data);
    await app.open('rung', name);
};

const B = '$500.00';
const WITH_EXTRA = { debts: A_AND_B, plan: { extraMonthly: 10000 } };
const VISA = { id: 'Visa', type: 'creditCard', balance: 500000, aprPercent: 24, payment: 20000 };
const FREE = { id: 'Free', balance: 120000, aprPercent: 0, payment: 10000, termMonths: 12 };

const sofa = (terms) => ({
    ...{ id: 'Sofa', balance: 240000, aprPercent: 0, payment: 6000 },
    changes: [{ kind: 'offer', date: '2027-08-16', ...terms }],
});

export const detail = {
    'a debt shows the plan’s payoff first, and names the other': async (app) => {
        await opened(app, { debts: [STUCK], plan: { extraMonthly: 20000 } }, 'Stuck');
        await app.shows('Clears with your plan', 'Jul 2030');
        await app.shows('bills only', 'Paying only its bills: Never');
        await app.sees('never clears the balance; only your plan does');
    },

    'a what-if that costs the plan more in place of its extra says so, and can be undone': async (
        app,
    ) => {
        await opened(app, WITH_EXTRA, B);
        await app.type('Extra each month', '100');
        await app.shows(
            'in its place',
            'in place of your $100.00, with this debt first: costs $42.06 more than your plan today',
        );
        await app.shows('Payoff date', 'May 2027');
        await app.press('Apply as my extra');
        await app.shows('plan effect', 'sends its extra of $100.00 to this debt first');
        await app.shows('Clears with your plan', 'May 2027');
        await app.press('Undo');
        await app.shows('Clears with your plan', 'Oct 2027');
    },

    'paying more is on top of the plan’s extra, and one tap adds it once': async (app) => {
        await opened(app, FIVE, 'Student');
        await app.press('Half the bill every two weeks');
        await app.shows('plan effect', 'Saves $');
        await app.shows(
            'plan effect',
            'On top of your $300.00 extra, which goes to Visa first. Debt-free in Jun 2030.',
        );
        await app.shows('in its place', 'costs $5,375.49 more');
        await app.press('Add to my extra');
        await app.shows(
            'plan effect',
            'sends its extra of $320.83 to Visa first Debt-free in Jun 2030.',
        );
        await app.stores('plan', storedPlan({ extraMonthly: 32083 }));
        await app.press('Undo');
        await app.stores('plan', storedPlan(FIVE.plan));
    },

    'with no extra in use, a what-if has one answer': async (app) => {
        await opened(app, { ...FIVE, plan: { ...FIVE.plan, strategy: 'minimum' } }, 'Visa');
        await app.type('Extra each month', '50');
        await app.shows('plan effect', 'with this debt first');
        await app.shows('in its place');
        await app.press('Apply as my extra');
        await app.shows('plan effect', 'sends its extra of $50.00 to this debt first');
    },

    'applying an extra moves a typed total, which goes on holding': async (app) => {
        await opened(app, { debts: A_AND_B, plan: { monthlyTotal: 17500 } }, B);
        await app.type('Extra each month', '150');
        await app.shows('plan effect', 'Your monthly total goes from $175.00 to $325.00');
        await app.shows('in its place', 'Your monthly total goes from $175.00 to $225.00');
        await app.press('Apply as my extra');
        await app.shows('plan effect', 'sends its extra of $150.00');
        await app.stores('plan', storedPlan({ monthlyTotal: 22500, order: ['B'] }));
    },

    'a lump sum becomes one one-off, as previewed, and the extra stays': async (app) => {
        await opened(app, { debts: [FREE], plan: { extraMonthly: 10000 } }, 'Free');
        await app.type('Lump sum', '200');
        await app.shows('plan effect', 'Debt-free in May 2027');
        await app.press('Apply as a one-off');
        await app.shows('Clears with your plan', 'May 2027');
        await fill(app, { 'Extra each month': '200', 'Lump sum': '300' });
        await app.shows('in its place', 'ends 2 months sooner');
        await app.sees('a lump sum of $300.00 in month 1');
        await app.type('Lump sum', 'abc');
        await app.sees('The figures use $300.00.');
        await app.type('Lump sum', '300');
        await app.press('Apply as my extra');
        await app.shows('plan effect', 'extra of $200.00 and a one-off of $300.00 in Jan 2027');
        await app.shows('Clears with your plan', 'Mar 2027');
    },

    'half every two weeks is a twelfth of the payment, without its escrow': async (app) => {
        const home = { id: 'Home', balance: 30000000, aprPercent: 6.5, termMonths: 360 };
        await opened(app, { debts: [{ ...home, payment: 189620, escrow: 45000 }] }, 'Home');
        await app.press('Half the bill every two weeks');
        await app.holds('Extra each month', '158.02');
        await app.shows('biweekly', 'A thirteenth payment of $1,896.20 a year');
        await app.shows('Interest saved', '$87,259.03');
    },

    'a debt that is most of the total can be left out, and brought back': async (app) => {
        await opened(app, FAMILY, 'Store card');
        await app.sees('Compare an offer');
        await app.lacks('Leave out of the plan');
        await app.press('Back');
        await app.open('rung', 'Home');
        await app.press('Leave out of the plan');
        await app.sees('Left out of your plan');
        await app.type('Extra each month', '100');
        await app.sees('this money would come on top');
        await app.shows('plan effect');
        await app.lacks('Apply as my extra');
        await app.press('Leave out of the plan');
        await app.shows('plan effect', 'On top of your $300.00 extra');
    },

    'an offer’s warning proposes a payment only where the plan then costs less': async (app) => {
        const plan = { extraMonthly: 24000 };
        const visa = { ...VISA, aprPercent: 29 };
        const deferred = { aprPercent: 31.99, deferredInterest: 25000, deferredFrom: '2027-01' };
        const debts = [visa, sofa({ ...deferred, builtUpEstimated: true })];
        await opened(app, { debts, plan }, 'Sofa');
        await app.shows('offer warning', 'in interest, of which about $');
        await app.shows('offer warning', '$300.00 a month would clear it in time. It saves');
        await app.press('Change its payment');
        await app.holds('Name', 'Sofa');
    },

    'an offer that is cheaper to miss says so': async (app) => {
        const debts = [VISA, sofa({ aprPercent: 9 })];
        await opened(app, { debts, plan: { extraMonthly: 24000 } }, 'Sofa');
        await app.shows('offer warning', 'Clearing it in time would save nothing');
    },

    'a balloon stands in the terms, with what the plan leaves of it': async (app) => {
        const debts = [{ ...FREE, balance: 210000, balloon: 100000 }];
        await opened(app, { debts, plan: { extraMonthly: 2000 } }, 'Free');
        await app.shows(
            'term',
            'Balloon of $1,000.00 on Dec 15, 2027 Your plan leaves $780.00 to pay then.',
        );
    },

    'a card in use shows what stopping would gain, and asks for a statement': async (app) => {
        const card = { ...FREE, type: 'creditCard', spending: 5000, creditLimit: 200000 };
        await opened(app, { debts: [card] }, 'Free');
        await app.shows(
            'term',
            'About $50.00 of new charges a month Stopping them ends 12 months sooner',
            'Credit limit of $2,000.00 60% of it is used.',
        );
        await app.lacks('latest statement');
        await app.returnOn('2027-03-16');
        await app.open('rung', 'Free');
        await app.sees('latest statement');
    },

    'a proposed payment is the one that the plan’s balance will bring': async (app) => {
        const change = { kind: 'fixedRate', date: '2027-07-01', aprPercent: 12, payment: 10353 };
        const debts = [{ ...FREE, changes: [{ ...change, proposed: true }] }];
        await opened(app, { debts, plan: { extraMonthly: 5000 } }, 'Free');
        // 300 is left, over six months at 12%.
        await app.shows('term', 'Then: 12% APR, $51.76 a month.');
    },

    'an estimated minimum reads "about", and autopay is named': async (app) => {
        const minimum = { percent: 1, plusInterest: true, floor: 2500 };
        const debts = [{ ...VISA, payment: 15000, minimum, autopayFrom: '2027-01' }];
        await opened(app, { debts }, 'Visa');
        await app.shows('Minimum', 'about $157.00');
        await app.sees('Autopay: logged for you');
        await app.shows('term', 'sooner than paying only the minimum');
    },

    'interest shows as it builds before the first bill': async (app) => {
        await app.launch({
            debts: [{ ...LOAN, byMonth: true, pauses: [{ from: '2027-01', until: '2027-07' }] }],
        });
        await app.returnOn('2027-03-16');
        await app.open('rung', 'Loan');
        await app.sees('Plus $300.00 of unpaid interest');
    },

    'a debt that moved says where to': async (app) => {
        const moved = { id: 'm', kind: 'transfer', debtId: 'Free', toDebtId: 'Loan', whole: true };
        const payments = [{ ...moved, date: '2027-01-05', amount: 120000 }];
        await opened(app, { debts: [FREE, LOAN], payments }, 'Free');
        await app.shows('moved', 'Moved to Loan on Jan 5, 2027');
    },
};
