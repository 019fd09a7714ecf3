import { randomWalk } from '../../test/support/randomWalk';
import { seedCount } from '../../test/support/seedCount';

test('no sequence of edits, payments and passing days breaks a rule', async () => {
    const faults = [];
    for (let seed = 1; seed <= seedCount(30, 600); seed++) {
        faults.push(...(await randomWalk(seed, 45)).map((fault) => ({ seed, ...fault })));
    }
    expect(faults).toEqual([]);
});
