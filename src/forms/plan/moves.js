// Long enough for a quick second tap, and too short to have read the list again.
const REPEAT_MS = 700;

const placeAfter = (way, from, count) =>
    ({ first: 0, up: Math.max(0, from - 1), down: Math.min(count - 1, from + 1) })[way];

/**
 * What a tap on an arrow means: the `id` that moves, and where `to`. A move puts the neighbour's
 * arrow under the finger, so a quick tap on the same spot is for the debt of the `last` one.
 */
export const moveFor = (ids, last, { place, way, at }) => {
    const isRepeat = last?.place === place && last.way === way && at - last.at < REPEAT_MS;
    const id = isRepeat && ids.includes(last.id) ? last.id : ids[place];
    return { place, way, at, id, to: placeAfter(way, ids.indexOf(id), ids.length) };
};
