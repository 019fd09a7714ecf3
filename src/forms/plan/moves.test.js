import { moveFor } from './moves';

/** The list after taps on one spot, at these times. */
const afterTaps = (place, way, times) => {
    let ids = [...'ABCD'];
    let last = null;
    for (const at of times) {
        last = moveFor(ids, last, { place, way, at });
        ids = ids.filter((id) => id !== last.id);
        ids.splice(last.to, 0, last.id);
    }
    return ids.join('');
};

test.each([
    ['two quick taps up', 3, 'up', [0, 200], 'ADBC'],
    ['three quick taps down', 0, 'down', [0, 400, 800], 'BCDA'],
    ['a quick tap past the end', 1, 'up', [0, 200], 'BACD'],
    ['two quick taps on "first"', 3, 'first', [0, 200], 'DABC'],
    ['two slow taps, each on the debt in view', 3, 'up', [0, 1000], 'ABCD'],
])('%s', (_, place, way, times, expected) => expect(afterTaps(place, way, times)).toBe(expected));
