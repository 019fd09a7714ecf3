import formatOne from '../../../test/fixtures/format-1.json';
import formatTwo from '../../../test/fixtures/format-2.json';
import { diskFailure, memoryBackend, sizeOf } from '../../../test/support/memoryBackend';
import {
    formatOneDebt,
    formatOnePayment,
    formatTwoDebt,
    formatTwoPayment,
    inFormat,
    oldValues,
} from '../../../test/support/oldData';
import { launchOn, launchStore, valuesOf } from '../../../test/support/stores';
import { addDays } from '../../engine';
import { debtDeleted, entriesDeleted, entriesSaved, settingsChanged } from '../../store/actions';
import { selectDebts, selectStatus } from '../../store/selectors';
import { FORMAT } from '../format';

const formatsIn = (values) => new Set(Object.values(values).map((text) => JSON.parse(text).format));

describe.each([
    {
        format: 1,
        fixture: formatOne,
        oldDebt: formatOneDebt,
        oldPayment: (date) => formatOnePayment(date, 100),
        noteLength: 91,
    },
    {
        format: 2,
        fixture: formatTwo,
        oldDebt: formatTwoDebt,
        oldPayment: (date) => formatTwoPayment(date, 100, null),
        noteLength: 94,
    },
])('format $format', ({ format, fixture, oldDebt, oldPayment, noteLength }) => {
    const FIXTURE = valuesOf(fixture);

    test('is stored in today’s format, under the same keys, and reads back the same', async () => {
        const { backend, data } = await launchStore(FIXTURE);
        expect(Object.keys(backend.values)).toEqual(Object.keys(FIXTURE));
        expect(formatsIn(backend.values)).toEqual(new Set([FORMAT]));
        expect((await launchStore(backend.values, { today: '2028-01-01' })).data()).toEqual(data());
    });

    describe.each([
        ['at rest', FIXTURE],
        ['left with a save staged', { ...FIXTURE, 'debts.next': inFormat(format, []) }],
        [
            'left mid-commit',
            {
                ...FIXTURE,
                payments: inFormat(format, []),
                'payments.next': FIXTURE.payments,
                'badges.next': FIXTURE.badges,
                commit: inFormat(format, { keys: ['payments', 'badges'], erase: false }),
            },
        ],
    ])('%s', (_, values) => {
        const expectWhole = async (app) => {
            const expected = (await launchStore(FIXTURE)).data();
            expect([app.select(selectStatus), app.shown()]).toEqual(['ready', expected]);
        };

        test.each(['beforeWrite', 'afterWrite'])(
            'opens whole if stopped or failed at any %s',
            async (hook) => {
                const disks = [];
                const clean = memoryBackend(values);
                clean.afterWrite = () => disks.push({ ...clean.values });
                await expectWhole(await launchOn(clean));
                expect(disks.length).toBeGreaterThan(15);

                for (const [failing, disk] of disks.entries()) {
                    await expectWhole(await launchStore(disk));
                    for (const staysBroken of [false, true]) {
                        const backend = memoryBackend(values);
                        let write = 0;
                        backend[hook] = () =>
                            (staysBroken ? write++ >= failing : write++ === failing) &&
                            diskFailure();
                        const app = await launchOn(backend);
                        await expectWhole(app);
                        await expectWhole(await launchStore(backend.values));
                        backend[hook] = null;
                        await app.dispatch(settingsChanged({ hideCents: false }));
                        expect(formatsIn(backend.values)).toEqual(new Set([FORMAT]));
                        expect((await launchStore(backend.values)).data()).toEqual(app.data());
                    }
                }
            },
        );
    });

    test('left mid-erase, it is an empty app', async () => {
        const commit = inFormat(format, { keys: Object.keys(FIXTURE), erase: true });
        const app = await launchStore({ ...FIXTURE, commit });
        await app.dispatch(settingsChanged({ hideCents: true }));
        expect([app.data().debts, Object.keys(app.backend.values)]).toEqual([[], ['settings']]);
    });

    test('with any amount of room, it opens whole and a debt can be deleted', async () => {
        const expected = (await launchStore(FIXTURE)).data();
        const formats = new Set();
        for (let room = 0; room < 12000; room += 200) {
            const backend = Object.assign(memoryBackend(FIXTURE), {
                quota: sizeOf(FIXTURE) + room,
            });
            const app = await launchOn(backend);
            expect(app.shown()).toEqual(expected);
            formats.add([...formatsIn(backend.values)].join());
            await app.dispatch(debtDeleted(expected.plan.order[0]));
            expect(app.data().debts).toHaveLength(expected.debts.length - 1);
            expect((await launchStore(backend.values)).shown()).toEqual(app.shown());
        }
        expect([...formats]).toEqual([format, FORMAT].map(String));
    });

    test('a full ledger that grows by migrating opens whole, in values that Android can read', async () => {
        const bytes = (text) => new TextEncoder().encode(text).length;
        const entries = Array.from({ length: 5000 }, (_, i) => ({
            ...oldPayment(addDays('2013-01-15', i)),
            note: '€'.repeat(noteLength),
        }));
        const values = oldValues(format, oldDebt({ startDate: '2013-01-15' }), entries);
        expect(bytes(values.payments)).toBeGreaterThan(1_850_000);
        expect(bytes(values.payments)).toBeLessThan(1_900_000);
        const backend = memoryBackend(values);
        let largest = 0;
        backend.afterWrite = (key) =>
            (largest = Math.max(largest, bytes(backend.values[key] ?? '')));
        const app = await launchOn(backend);
        expect(app.data().payments).toHaveLength(5000);
        expect(formatsIn(backend.values)).toEqual(new Set([FORMAT]));
        expect(backend.values).toHaveProperty(['payments.more']);

        const [first] = app.data().payments;
        const longer = await app.dispatch(entriesSaved([{ ...first, note: '€'.repeat(200) }]));
        expect(longer.error).toContain('1.9 MB');
        for (const change of [
            settingsChanged({ hideCents: true }),
            entriesSaved([{ ...first, note: null }]),
            entriesDeleted(entries.slice(4000).map(({ id }) => id)),
        ]) {
            expect((await app.dispatch(change)).error).toBeUndefined();
            expect((await launchStore(backend.values)).data()).toEqual(app.data());
        }
        expect(largest).toBeLessThanOrEqual(1_900_000);
    });
});

// Later releases read storage again before each save, and stop at a newer format.
test.each(Object.keys(formatOne))(
    '%s, saved by a format 1 tab since, migrates again',
    async (key) => {
        const figures = ({ select, data }) => [
            select(selectDebts).map(({ ledger }) => ledger.balance),
            data().payments,
            data().plan,
        ];
        const values = valuesOf(formatOne);
        const app = await launchStore(values);
        const mixed = await launchStore({ ...app.backend.values, [key]: values[key] });
        expect(figures(mixed)).toEqual(figures(app));
        expect(formatsIn(mixed.backend.values)).toEqual(new Set([FORMAT]));
    },
);
