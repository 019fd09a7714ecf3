import * as fc from 'fast-check';
import formatOne from '../../test/fixtures/format-1.json';
import formatTwo from '../../test/fixtures/format-2.json';
import formatThree from '../../test/fixtures/format-3.json';
import { sizeOf } from '../../test/support/memoryBackend';
import { check } from '../../test/support/properties';
import { FAMILY, LOAN, storedData, storedPayments, STUCK } from '../../test/support/storedData';
import { launchStore, valuesOf } from '../../test/support/stores';
import { FIRST_PLAN, monthKey } from '../engine';
import { damageLines } from '../screens/launch/damageLines';
import { encode } from '../services/format';
import { debtDeleted, settingsChanged } from './actions';
import { selectDebt, selectDebts, selectMonthList, selectStatus } from './selectors';
import { damageAccepted, eraseRequested, selectDamage } from './session';

const FAMILY_VALUES = storedData(FAMILY);
const swap = (key, from, to) => ({ [key]: FAMILY_VALUES[key].replace(from, to) });

const continued = async (values) => {
    const app = await launchStore(values);
    await app.dispatch(damageAccepted());
    return app;
};

const badge = (badgeId) => ({ badgeId, debtId: null, unlockedAt: '2027-01-01T12:00:00.000Z' });

test.each([
    [
        'an unknown badge',
        { badges: encode([badge('firstPayment'), badge('gone')]) },
        ['A badge'],
        { badges: [badge('firstPayment')] },
    ],
    [
        'a missing setting',
        swap('settings', '"hideCents":false,', ''),
        ['The setting that hides cents'],
        { settings: { hideCents: false, disclaimerAccepted: true } },
    ],
    [
        'a bad strategy',
        swap('plan', 'avalanche', 'fastest'),
        ['The chosen strategy'],
        { plan: { extraMonthly: 30000 } },
    ],
    [
        'a plan that is cut off',
        swap('plan', /"startingPlan.*/, ''),
        ['The starting plan that progress is measured against', 'Part of the plan'],
        { plan: { extraMonthly: 30000 } },
    ],
    [
        'an impossible date',
        swap('payments', '2026-12-30', '2026-02-30'),
        ['A ledger entry of “Visa”, so check its balance'],
        { payments: [{ id: 'opening' }] },
    ],
    [
        'a ledger that is cut off',
        swap('payments', /21000.*/, ''),
        [
            'A ledger entry of “Visa”, so check its balance',
            'Part or all of the ledger, so check each balance',
        ],
        { payments: [{ id: 'opening' }] },
    ],
    [
        'a bad debt',
        swap('debts', '24.99', '"24.99"'),
        ['The debt “Visa”', 'A ledger entry whose debt is missing'],
        { debts: { length: 4 }, payments: [{ id: 'opening' }] },
    ],
    [
        'a repeated id',
        swap('debts', '"id":"Car"', '"id":"Home"'),
        ['The debt “Car”'],
        { debts: { length: 4 } },
    ],
    [
        'a list with no format',
        swap('debts', '"format":3,', ''),
        ['Part or all of the list of debts'],
        { debts: { length: 5 } },
    ],
    [
        'a value of null',
        { debts: 'null' },
        ['Part or all of the list of debts', '2 ledger entries whose debt is missing'],
        { debts: [], plan: { extraMonthly: 30000 } },
    ],
    [
        'a commit with nothing staged',
        { commit: encode({ keys: ['debts'], erase: false }) },
        ['The record of your last change, so check that it is there'],
        { debts: { length: 5 } },
    ],
    [
        'a commit that is cut off',
        { commit: '{"form', 'payments.next': encode([]) },
        ['The record of your last change, so check that it is there'],
        { debts: { length: 5 }, payments: [] },
    ],
])('%s is named, and costs nothing else', async (_, fault, lines, kept) => {
    const values = { ...FAMILY_VALUES, ...fault };
    const app = await launchStore(values);
    expect(damageLines(app.select(selectDamage))).toEqual(lines);
    await app.dispatch(settingsChanged({ hideCents: true }));
    expect([app.select(selectStatus), app.backend.values]).toEqual(['damaged', values]);

    await app.dispatch(damageAccepted());
    expect(app.data()).toMatchObject(kept);
    expect(app.backend.values['unreadable.1']).toBe(Object.values(fault)[0]);
    expect((await launchStore(app.backend.values)).data()).toEqual(app.data());
});

describe('a plan that is no longer JSON', () => {
    const { plan } = valuesOf(formatThree);
    const opened = async (text) => {
        const app = await launchStore({ ...valuesOf(formatThree), plan: text });
        const lines = damageLines(app.select(selectDamage));
        await app.dispatch(damageAccepted());
        return [lines, app.data().plan];
    };

    test.each([
        ['extraMonthly', 'The monthly extra'],
        ['monthlyTotal', 'The monthly total'],
        ['budgetChanges', 'One or more changes to the extra or total'],
        ['skips', 'One or more skipped months'],
        ['oneOffs', 'One or more one-offs'],
    ])('loses only its garbled %s', async (field, line) => {
        expect(await opened(plan.replace(`"${field}":`, `"${field}":?`))).toEqual([
            [line, 'Part of the plan'],
            { ...formatThree.plan.data, [field]: FIRST_PLAN[field] },
        ]);
    });

    test('does not take a number that is cut short', async () => {
        const [, { extraMonthly }] = await opened(plan.replace(/("extraMonthly":\d\d).*/, '$1'));
        expect(extraMonthly).toBe(0);
    });
});

test('a debt with years of former bills outlives a list that is cut off after it', async () => {
    const formerBills = Array.from({ length: 200 }, (_, i) => ({
        from: monthKey(24000 + i),
        until: monthKey(24001 + i),
        payment: 9000 - i,
        escrow: 0,
    }));
    const values = storedData({ debts: [{ ...LOAN, formerBills }, STUCK] });
    const app = await continued({ ...values, debts: values.debts.slice(0, -40) });
    expect(app.data().debts).toMatchObject([{ id: 'Loan', formerBills }]);
});

test('a ledger that cannot be replayed affects that debt alone', async () => {
    const app = await launchStore({ ...FAMILY_VALUES, ...swap('payments', '21000', '99000000') });
    expect(app.select(selectDebts).map(({ ledger }) => ledger.refused.length)).toEqual([
        0, 0, 1, 0, 0,
    ]);
    expect((await app.dispatch(settingsChanged({ hideCents: true }))).error).toBeUndefined();
});

test('later damage is kept beside the earlier, until all is erased', async () => {
    const first = await continued({ ...FAMILY_VALUES, badges: 'first' });
    const app = await continued({ ...first.backend.values, badges: 'second' });
    expect(app.backend.values).toMatchObject({ 'unreadable.1': 'first', 'unreadable.2': 'second' });
    await app.dispatch(eraseRequested());
    expect(app.backend.values).toEqual({});
});

test('of a large ledger, only the unreadable entry is kept aside', async () => {
    const payments = storedPayments(2000, ['Loan']);
    payments[700].amount = 'lost';
    const app = await continued(storedData({ debts: [LOAN], payments }));
    expect(app.data().payments).toHaveLength(1999);
    expect(JSON.parse(app.backend.values['unreadable.1'])).toEqual(payments[700]);
});

test('with no room to keep it aside, the rest opens and the text stays where it is', async () => {
    const values = { ...FAMILY_VALUES, badges: 'unreadable' };
    const app = await launchStore(values);
    app.backend.quota = sizeOf(values);
    await app.dispatch(damageAccepted());
    expect([app.data().debts.length, app.backend.values]).toEqual([5, values]);
    await app.dispatch(debtDeleted('Car'));
    expect(app.backend.values['unreadable.1']).toBe('unreadable');
    expect((await launchStore(app.backend.values)).data().debts).toHaveLength(4);
});

test('a repair that is stopped at any write loses nothing', async () => {
    const values = { ...FAMILY_VALUES, ...swap('debts', '24.99', 'null') };
    const app = await launchStore(values);
    const disks = [];
    app.backend.afterWrite = () => disks.push({ ...app.backend.values });
    await app.dispatch(damageAccepted());
    expect(disks.length).toBeGreaterThan(5);
    for (const disk of disks) {
        const resumed = await continued(disk);
        expect(resumed.data()).toEqual(app.data());
        expect(resumed.backend.values).toMatchObject({
            'unreadable.1': values.debts,
            'unreadable.2': values.payments,
        });
    }
});

describe.each([
    [1, formatOne],
    [2, formatTwo],
    [3, formatThree],
])('in format %i', (_, fixture) => {
    const WAYS = {
        wrongField: (record, n) => {
            const fields = Object.keys(record);
            return JSON.stringify({ ...record, [fields[n % fields.length]]: -1.5 });
        },
        garbled: (record, n) => {
            const text = JSON.stringify(record);
            const at = 1 + (n % (text.length - 2));
            return `${text.slice(0, at)}\u0000"${text.slice(at)}`;
        },
        replaced: () => 'null',
    };

    /** The damaged text of a key, and the ids of the debts that it touches. */
    const damaged = (key, way, place, n) => {
        const { data } = fixture[key];
        const text = JSON.stringify(fixture[key]);
        const records = Array.isArray(data) ? data : [data];
        const owner = (record) => ({ debts: record.id, payments: record.debtId })[key];
        if (way === 'cutOff') {
            const rest = text.slice(0, 1 + (n % (text.length - 1)));
            const isWhole = (record) =>
                [',{', ']'].some((end) => rest.includes(JSON.stringify(record) + end));
            return [rest, records.filter((record) => !isWhole(record)).map(owner)];
        }
        const record = records[place % records.length];
        return [text.replace(JSON.stringify(record), WAYS[way](record, n)), [owner(record)]];
    };

    test('damage to any one record or key leaves every other debt as it was', async () => {
        const sound = (await launchStore(valuesOf(fixture))).select(selectDebts);
        const figures = ({ saved, ledger }) => [saved.name, ledger.balance, ledger.rows];
        const property = fc.asyncProperty(
            fc.constantFrom(...Object.keys(fixture), 'debts', 'payments'),
            fc.constantFrom(...Object.keys(WAYS), 'cutOff'),
            fc.nat(),
            fc.noBias(fc.nat()),
            async (key, way, place, n) => {
                const [text, touched] = damaged(key, way, place, n);
                const first = await launchStore({ ...valuesOf(fixture), [key]: text });
                expect(first.select(selectStatus)).toBe('damaged');
                await first.dispatch(damageAccepted());
                await first.dispatch(settingsChanged({ motionEnabled: true }));

                const app = await launchStore(first.backend.values);
                expect(app.select(selectStatus)).toBe('ready');
                expect(Object.values(app.backend.values)).toContain(text);
                expect(app.select(selectMonthList).rows).toBeDefined();
                for (const debt of sound.filter(({ id }) => !touched.includes(id))) {
                    expect(figures(app.select(selectDebt, debt.id))).toEqual(figures(debt));
                }
            },
        );
        await check(property);
    });
});
