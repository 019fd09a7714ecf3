// Null unless the mouse button is down.
let waiting = null;

addEventListener('mousedown', ({ button }) => (waiting ??= button === 0 ? [] : null), true);

const release = () => {
    waiting?.forEach((action) => action());
    waiting = null;
};
// A drag or a menu can take the mouseup, and a key shows that the click is over.
for (const type of ['mouseup', 'dragend', 'keydown']) addEventListener(type, release, true);

/** Runs `action` now, or once the click under way has found its target. */
export const afterClick = (action) => (waiting ? waiting.push(action) : action());
