import { A_AND_B } from '../support/storedData';

export const WITH_EXTRA = { debts: A_AND_B, plan: { extraMonthly: 10000 } };

/** B was cleared last month, so its 25.00 is free from January on. */
export const B_PAID_OFF = {
    debts: A_AND_B,
    payments: [{ id: 'cleared', debtId: 'B', date: '2026-12-20', setBalance: 0, opening: false }],
};

/** Both strategies pay the Visa first, and so run into the sofa's deferred interest. */
export const SOFA_AND_VISA = {
    debts: [
        {
            id: 'Sofa',
            balance: 240000,
            aprPercent: 0,
            payment: 10000,
            changes: [
                {
                    kind: 'offer',
                    date: '2028-01-01',
                    aprPercent: 29.99,
                    deferredInterest: 0,
                    deferredFrom: '2027-01',
                },
            ],
        },
        { id: 'Visa', balance: 200000, aprPercent: 22, payment: 6000 },
    ],
    plan: { extraMonthly: 12000 },
};

export const openStrategies = async (app, data) => {
    await app.launch(data);
    await app.press('Strategies');
};

const debt = (id, balance, aprPercent, payment) => ({
    id,
    balance,
    aprPercent,
    payment,
    termMonths: 360,
});

export const FIVE = {
    debts: [
        debt('Visa', 720000, 24.99, 21000),
        debt('Store', 135000, 19, 6000),
        debt('Car', 1840000, 7.5, 48000),
        debt('Student', 2200000, 5.25, 25000),
        debt('Medical', 300000, 0, 10000),
    ],
    plan: { extraMonthly: 30000 },
};

export const FIVE_AND_SOFA = {
    ...FIVE,
    debts: [...FIVE.debts, { ...SOFA_AND_VISA.debts[0], ...debt('Sofa', 300000, 0, 6000) }],
};

export const withPlan = (data, plan) => ({ ...data, plan: { ...data.plan, ...plan } });

const fromFebruary = (id, balance, aprPercent, payment, termMonths) => ({
    ...{ id, balance, aprPercent, payment, termMonths },
    ...{ startDate: '2027-01-06', enteredOn: '2027-01-06', dueDay: 6 },
});

/** Four debts whose first bills are next month, under a total that rises, with a yearly one-off. */
export const FOUR = {
    debts: [
        fromFebruary('Car', 1200000, 6.5, 28458, 48),
        fromFebruary('Visa', 600000, 24, 23540, 36),
        fromFebruary('Loan', 400000, 12, 13286, 36),
        fromFebruary('Dentist', 150000, 0, 10000, 15),
    ],
    plan: {
        monthlyTotal: 100000,
        budgetChanges: [{ id: 'rise', month: '2027-06', holds: 'total', amount: 120000 }],
        oneOffs: [{ id: 'bonus', month: '2027-01', amount: 50000, yearly: true }],
    },
};
