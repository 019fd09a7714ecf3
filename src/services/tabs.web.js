const LOCK = 'debt-ladder-storage';
// A write reaches another tab's localStorage a little after the lock could.
const HANDOVER_MS = 150;
// No turn takes this long, so the tab that has the lock has been frozen.
const PATIENCE_MS = 3000;

/** Resolves to the function that gives the lock back. */
const takeLock = (options, onStolen) =>
    new Promise((granted, refused) => {
        navigator.locks
            .request(LOCK, options, () => new Promise(granted))
            .catch((error) => {
                onStolen();
                refused(error);
            });
    });

/** Lets one browser tab at a time read and write. A tab's own jobs must not overlap. */
export const createTabs = () => {
    let release = null;
    let handover = null;
    let isBusy = false;

    const dropLock = () => {
        release = null;
    };
    const releaseIfIdle = () => {
        if (isBusy || handover !== null) return;
        release?.();
        dropLock();
    };

    return {
        shareStorage: true,
        exclusively: async (job) => {
            // A page served over plain HTTP has no locks.
            if (!navigator.locks) return job();
            isBusy = true;
            try {
                release ??= await takeLock(
                    { signal: AbortSignal.timeout(PATIENCE_MS) },
                    dropLock,
                ).catch(() => takeLock({ steal: true }, dropLock));
                return await job();
            } finally {
                isBusy = false;
                releaseIfIdle();
            }
        },
        noteWrite: () => {
            clearTimeout(handover);
            handover = setTimeout(() => {
                handover = null;
                releaseIfIdle();
            }, HANDOVER_MS);
        },
    };
};
