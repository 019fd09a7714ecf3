import { diskFailure, memoryBackend } from '../../test/support/memoryBackend';
import {
    A_AND_B,
    LOAN,
    storedData,
    storedDebt,
    storedPayments,
    TODAY,
} from '../../test/support/storedData';
import { emptyData } from '../store/data';
import { DiskFailure } from './disk';
import { InvalidData } from './format';
import { createStorage } from './storage';
import { createTabs } from './tabs';

const VALUES = storedData({
    debts: A_AND_B,
    payments: storedPayments(4, ['A', 'B']),
    plan: { order: ['B', 'A'] },
});

const opened = async (values) => {
    const backend = memoryBackend(values);
    const storage = createStorage(backend, createTabs(), emptyData);
    const { data, damage } = await storage.read({ today: TODAY });
    expect(damage).toEqual([]);
    return { backend, storage, data };
};

const loan = storedDebt(LOAN);
const loanPayment = { ...storedPayments(1, ['Loan'])[0], id: 'new' };

describe.each([
    ['puts a debt ahead of two others', ({ debts }) => ({ debts: [loan, ...debts] })],
    ['swaps two debts', ({ debts: [a, b] }) => ({ debts: [b, a] })],
    [
        'adds one debt, edits another and removes a third, with their entries and the plan',
        ({ debts: [, b], payments, plan }) => ({
            debts: [loan, { ...b, name: 'Renamed' }],
            payments: [...payments.filter(({ debtId }) => debtId === 'B'), loanPayment],
            plan: { ...plan, order: ['B', 'Loan'], extraMonthly: 2500 },
        }),
    ],
    [
        'removes two debts',
        ({ plan }) => ({ debts: [], payments: [], plan: { ...plan, order: [] } }),
    ],
])('a change that %s', (_, change) => {
    const changed = (data) => ({ ...data, ...change(data) });

    /** The disk as it stands after each of the change's writes. */
    const disksDuring = async () => {
        const { backend, storage, data } = await opened(VALUES);
        const disks = [];
        backend.afterWrite = () => disks.push({ ...backend.values });
        await storage.save(changed(data));
        return { disks, before: data, after: changed(data) };
    };

    test('is stored whole, and a stop at any write leaves all of it or none', async () => {
        const { disks, before, after } = await disksDuring();
        expect((await opened(disks.at(-1))).data).toEqual(after);
        for (const disk of disks) expect([before, after]).toContainEqual((await opened(disk)).data);
    });

    test('counts only if it says so, whichever write fails', async () => {
        const { disks, before, after } = await disksDuring();
        for (const failing of disks.keys()) {
            const { backend, storage, data } = await opened(VALUES);
            let write = 0;
            backend.afterWrite = () => write++ === failing && diskFailure();
            const error = await storage.save(changed(data)).catch((failure) => failure);
            expect((await opened(backend.values)).data).toEqual(
                error instanceof DiskFailure ? before : after,
            );
        }
    });
});

test.each([
    ['removes a debt and leaves its entries', ({ debts: [a] }) => [a]],
    ['gives two debts one id', ({ debts: [a, b] }) => [a, b, { ...a, name: 'Twin' }]],
])('a change that %s is refused before any write', async (_, debtsFrom) => {
    const { backend, storage, data } = await opened(VALUES);
    await expect(storage.save({ ...data, debts: debtsFrom(data) })).rejects.toThrow(InvalidData);
    expect(backend.values).toEqual(VALUES);
});
