import { randomWalk } from '../../test/support/randomWalk';

test('no sequence of edits, payments and passing days breaks a rule', async () => {
    const faults = [];
    for (let seed = 1; seed <= Number(process.env.WALKS ?? 60); seed++) {
        faults.push(...(await randomWalk(seed, 45)).map((fault) => ({ seed, ...fault })));
    }
    expect(faults).toEqual([]);
});
