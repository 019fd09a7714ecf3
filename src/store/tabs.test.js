import { memoryBackend } from '../../test/support/memoryBackend';
import { A_AND_B, storedData } from '../../test/support/storedData';
import { launchOn, launchStore } from '../../test/support/stores';
import { debtDeleted, debtSaved, entriesSaved, settingsChanged } from './actions';
import { selectStatus } from './selectors';

// e2e/storage.spec.js tries the browser's own lock.
const twoTabs = async () => {
    const backend = memoryBackend(storedData({ debts: A_AND_B }));
    let turn = Promise.resolve();
    const tabs = {
        shareStorage: true,
        exclusively: (job) => (turn = turn.then(job)),
        noteWrite: () => {},
    };
    return [await launchOn(backend, { tabs }), await launchOn(backend, { tabs })];
};

const pay = (id, debtId) =>
    entriesSaved([
        { kind: 'payment', id, debtId, date: '2027-01-02', amount: 100, bill: null, note: null },
    ]);

const edit = (tab, fields) => {
    const [before] = tab.data().debts;
    return debtSaved({ debt: { ...before, ...fields }, before });
};

test('changes made at once in two tabs are all kept', async () => {
    const [one, other] = await twoTabs();
    await Promise.all([
        one.dispatch(pay('first', 'A')),
        other.dispatch(pay('second', 'B')),
        one.dispatch(settingsChanged({ hideCents: true })),
        other.dispatch(settingsChanged({ roundUpTen: true })),
    ]);
    expect((await launchStore(one.backend.values)).data()).toMatchObject({
        payments: [{ id: 'first' }, { id: 'second' }],
        settings: { hideCents: true, roundUpTen: true },
        badges: [{ badgeId: 'firstPayment' }],
    });
});

test('an edit of a debt that the other tab has changed is refused, and shows that change', async () => {
    const [one, other] = await twoTabs();
    await one.dispatch(edit(one, { aprPercent: 9 }));
    expect((await other.dispatch(edit(other, { name: 'Visa' }))).error).toContain(
        'changed elsewhere',
    );
    expect(other.data().debts[0]).toMatchObject({ name: 'A', aprPercent: 9 });
});

test.each([
    ['a payment', () => pay('late', 'A')],
    ['an edit', (tab) => edit(tab, { name: 'Visa' })],
])('%s just after the other tab deletes its debt is refused', async (_, change) => {
    const [one, other] = await twoTabs();
    const [, result] = await Promise.all([
        one.dispatch(debtDeleted('A')),
        other.dispatch(change(other)),
    ]);
    expect(result).toEqual({ error: 'This debt has been deleted.' });
    const app = await launchStore(one.backend.values);
    expect(app.select(selectStatus)).toBe('ready');
    expect(app.data()).toMatchObject({ debts: [{ id: 'B' }], payments: [] });
});
