import { outlookFor } from '../../../test/support/outlooks';
import { STUCK } from '../../../test/support/storedData';
import { itemEffect } from '..';

test('a one-off that rescues a plan has no saving to name', () => {
    const oneOff = { id: 'gift', month: '2027-02', amount: 500000, yearly: false };
    const { household, plan, active } = outlookFor({ debts: [STUCK], plan: { oneOffs: [oneOff] } });
    expect(active.date).not.toBeNull();
    expect(itemEffect(household, plan, active, oneOff)).toEqual({
        saved: null,
        finishesWithout: false,
    });
});
