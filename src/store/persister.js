import { freeze } from '@reduxjs/toolkit';
import { UnreadableData } from '../services/format';
import { ValueTooLarge } from '../services/storage';
import { applyChange } from './applyChange';
import { isChange } from './changes';
import { emptyData } from './data';
import { dataStored, eraseRequested, loadRequested, sessionChanged } from './session';

const SAVE_FAILED = "Couldn't save; try again";
const TOO_LARGE = 'The ledger has reached its limit of 1.9 MB. Shorten or delete some notes first.';

/**
 * Subscribes to every change and stores it before the state shows it, one at a time, so that the
 * screens only ever show what a relaunch would.
 */
export const persister = (storage) => (store) => (next) => {
    const load = async () => {
        try {
            const data = freeze({ ...emptyData(), ...(await storage.load()) }, true);
            next(dataStored(data));
            return {};
        } catch (error) {
            next(
                sessionChanged({ status: error instanceof UnreadableData ? error.kind : 'unread' }),
            );
            return { failed: true };
        }
    };

    const erase = async () => {
        await storage.erase();
        next(dataStored(emptyData()));
        return {};
    };

    const save = async (action) => {
        const { data: before, session } = store.getState();
        if (session.status !== 'ready') return { error: SAVE_FAILED };
        const { data, unlocked, error } = applyChange(before, action, {
            today: session.today,
            now: new Date().toISOString(),
        });
        if (error) return { error };
        await storage.save(before, data);
        next(dataStored(data));
        return { unlocked };
    };

    let queue = Promise.resolve();
    const inTurn = (job) => {
        queue = queue.then(job).catch((error) => ({
            error: error instanceof ValueTooLarge ? TOO_LARGE : SAVE_FAILED,
        }));
        return queue;
    };

    return (action) => {
        if (loadRequested.match(action)) return inTurn(load);
        if (eraseRequested.match(action)) return inTurn(erase);
        return isChange(action) ? inTurn(() => save(action)) : next(action);
    };
};
