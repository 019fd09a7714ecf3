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
