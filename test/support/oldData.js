import { selectDebts } from '../../src/store/selectors';
import { TODAY } from './storedData';
import { launchStore } from './stores';

export const inFormat = (format, data) => JSON.stringify({ format, data });

export const oldValues = (format, debt, entries) => ({
    debts: inFormat(format, [debt]),
    payments: inFormat(format, entries),
});

/** 10,000 at 12% in format 1, entered on its start date, with the next bill that it showed. */
export const formatOneDebt = ({ startDate = '2026-09-15', entered = startDate, ...rest }) => ({
    id: 'Loan',
    name: 'Loan',
    type: 'personal',
    originalBalance: 1000000,
    aprPercent: 12,
    termMonths: 24,
    termStartsOn: '2026-10-15',
    payment: 50000,
    paymentIsManual: true,
    startDate,
    dueDay: 15,
    createdAt: new Date(`${entered}T12:00`).toISOString(),
    ...rest,
});

export const formatOnePayment = (date, amount = 50000, contractual = 50000) => ({
    id: `${date} ${amount}`,
    debtId: 'Loan',
    date,
    amount,
    contractual,
    note: null,
});

export const formatTwoDebt = (terms) =>
    formatOneDebt({
        enteredOn: '2026-09-15',
        clearsInTerm: false,
        rateBasis: 'nominal',
        byMonth: false,
        escrow: 0,
        minimum: null,
        rollsOver: true,
        changes: [],
        pauses: [],
        missedBills: [],
        billsFrom: null,
        ...terms,
    });

export const formatTwoPayment = (date, amount, bill, more) => {
    const { contractual, ...payment } = formatOnePayment(date, amount);
    return { ...payment, bill, ...more };
};

/** The one debt of some old values, as the real store opens it. */
export const openedDebt = async (values, today = TODAY) =>
    (await launchStore(values, { today })).select(selectDebts)[0];
