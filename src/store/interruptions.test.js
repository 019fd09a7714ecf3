import * as fc from 'fast-check';
import { diskFailure } from '../../test/support/memoryBackend';
import { check } from '../../test/support/properties';
import { seedCount } from '../../test/support/seedCount';
import { storedDebt } from '../../test/support/storedData';
import { launchStore } from '../../test/support/stores';
import { payoffOn } from '../engine';
import {
    debtDeleted,
    debtSaved,
    entriesDeleted,
    entriesSaved,
    debtPutFirst,
    settingsChanged,
    together,
} from './actions';
import { selectDebts, selectStatus } from './selectors';
import { eraseRequested } from './session';

const HISTORIES = seedCount(20, 1000);
jest.setTimeout(Math.max(120, HISTORIES) * 1000);

const debtChange = (id, n, entryId) =>
    debtSaved({
        debt: storedDebt({ id, balance: 100000, aprPercent: n % 30, payment: 5000 }),
        entry:
            n % 3
                ? {
                      kind: 'balance',
                      id: entryId,
                      debtId: id,
                      date: '2026-12-20',
                      setBalance: 500 + n,
                      opening: false,
                  }
                : null,
    });

const pay = (debt, id, n, amount = 100 + n) =>
    entriesSaved([
        {
            kind: 'payment',
            id,
            debtId: debt.id,
            date: `2026-12-${20 + (n % 10)}`,
            amount,
            bill: n % 2 ? '2027-01' : null,
            note: null,
        },
    ]);

const STEPS = {
    add: ({ id, n }) => debtChange(id, n, `${id}-entry`),
    edit: ({ debt, id, n }) => debtChange(debt.id, n, id),
    pay: ({ debt, id, n }) => pay(debt, id, n),
    payOff: ({ debt, id }) => pay(debt, id, 9, payoffOn(debt, '2026-12-29') || 1),
    deleteEntry: ({ debt, n }) => entriesDeleted([debt.entries[n % debt.entries.length]?.id]),
    deleteDebt: ({ debt }) => debtDeleted(debt.id),
    aim: ({ debt }) => debtPutFirst(debt.id),
    replace: ({ debt, id, n }) =>
        together([debtChange(id, n, `${id}-entry`), debtDeleted(debt.id), debtPutFirst(id)]),
    erase: () => eraseRequested(),
};

const sequences = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'pay', 'edit'), fc.nat(400)),
    {
        minLength: 2,
        maxLength: 5,
    },
);

const figures = (app) => JSON.stringify([app.select(selectStatus), app.shown()]);

// Most interruptions leave a disk that has been seen already.
const launches = new Map();
const relaunched = async (values) => {
    const disk = JSON.stringify(values);
    if (!launches.has(disk)) launches.set(disk, figures(await launchStore(values)));
    return launches.get(disk);
};

/** Runs a change on a copy of the disk, and gives the disk as it stood after every write. */
const disksDuring = async (values, change, breakage) => {
    const app = await launchStore(values);
    const disks = [];
    let write = 0;
    const failsNow = (hook) => breakage?.hook === hook && write === breakage.write;
    app.backend.beforeWrite = () => {
        write++;
        return failsNow('before') && diskFailure();
    };
    app.backend.afterWrite = () => {
        disks.push({ ...app.backend.values });
        return failsNow('after') && diskFailure();
    };
    const { error } = await app.dispatch(change);
    app.backend.beforeWrite = app.backend.afterWrite = null;
    return { app, disks, error };
};

test('a stop or failure at any write leaves the figures from before or after the change', async () => {
    // A retry must unlock its badges at the same moment.
    jest.spyOn(Date.prototype, 'toISOString').mockReturnValue('2027-01-06T12:00:00.000Z');
    const faults = [];
    let interruptions = 0;
    const expectOneOf = (actual, allowed, what) => allowed.includes(actual) || faults.push(what);

    const property = fc.asyncProperty(sequences, async (steps) => {
        launches.clear();
        let values = {};
        for (const [index, [kind, n]] of steps.entries()) {
            const start = await launchStore(values);
            const debts = start.select(selectDebts);
            const debt = debts[n % debts.length];
            const change = STEPS[debt ? kind : 'add']({ debt, n, id: `id-${index}` });
            const clean = await disksDuring(values, change);
            const [before, after] = [figures(start), figures(clean.app)];
            expectOneOf(await relaunched(clean.app.backend.values), [after], 'lost');

            for (const [write, disk] of clean.disks.entries()) {
                interruptions++;
                expectOneOf(await relaunched(disk), [before, after], 'mixed after a stop');
                if (write < clean.disks.length - 1) {
                    const resumed = await launchStore(disk);
                    await resumed.dispatch(settingsChanged({ hideCents: true }));
                    expectOneOf(
                        await relaunched(resumed.backend.values),
                        [figures(resumed)],
                        'lost after a stop',
                    );
                }

                const hook = (n + write) % 2 ? 'before' : 'after';
                const { app, error } = await disksDuring(values, change, {
                    write: write + 1,
                    hook,
                });
                const shown = error ? before : after;
                expectOneOf(figures(app), [shown], 'shown wrongly after a failure');
                expectOneOf(await relaunched(app.backend.values), [shown], 'mixed after a failure');
                if (error) await app.dispatch(change);
                expectOneOf(
                    await relaunched(app.backend.values),
                    [after],
                    'lost or doubled by a retry',
                );
            }
            values = clean.app.backend.values;
        }
        expect(faults).toEqual([]);
    });
    await check(property, HISTORIES);
    expect(interruptions).toBeGreaterThan(10 * HISTORIES);
});
