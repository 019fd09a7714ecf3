const dueOn = (day) => ({
    dueDay: day,
    startDate: `2026-12-${day}`,
    termStartsOn: `2027-01-${day}`,
});

/** Two dear cards beside a loan, each with a due day of its own. */
export const VISA_AMEX_AND_CAR = {
    debts: [
        {
            id: 'Visa',
            type: 'creditCard',
            balance: 600000,
            aprPercent: 24,
            payment: 20000,
            ...dueOn(20),
        },
        {
            id: 'Amex',
            type: 'creditCard',
            balance: 300000,
            aprPercent: 19,
            payment: 10000,
            ...dueOn(15),
        },
        { id: 'Car', type: 'auto', balance: 1500000, aprPercent: 9, payment: 37328, ...dueOn(25) },
    ],
};

/** A loan that ends in a balloon of 9,000, beside a mortgage. */
export const AUTO_AND_HOME = {
    debts: [
        {
            id: 'Auto',
            type: 'auto',
            balance: 2200000,
            aprPercent: 6.9,
            termMonths: 37,
            balloon: 900000,
            payment: 45385,
        },
        {
            id: 'Home',
            type: 'mortgage',
            balance: 25000000,
            aprPercent: 6,
            termMonths: 300,
            payment: 161075,
            escrow: 50000,
        },
    ],
};
