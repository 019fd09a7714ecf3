// Long enough for every write of one save to arrive.
const QUIET_MS = 100;

/** Calls back when another browser tab has saved, so that this one never overwrites its work. */
export const onOutsideChange = (callback) => {
    let timer;
    const listener = () => {
        clearTimeout(timer);
        timer = setTimeout(callback, QUIET_MS);
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
};
