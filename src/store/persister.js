import { freeze } from '@reduxjs/toolkit';
import { DiskFailure } from '../services/disk';
import { ValueTooLarge } from '../services/encoding';
import { checkRecords, InvalidData, NewerData } from '../services/format';
import { applyAction } from './applyAction';
import { debtDeleted, isSavedAction, upkeepDue } from './actions';
import { dataReducer, emptyData } from './data';
import {
    damageAccepted,
    dataStored,
    eraseRequested,
    loadRequested,
    sessionChanged,
} from './session';
import { upkeepOf } from './upkeep';

const SAVE_FAILED = "Couldn't save; try again";
const TOO_LARGE = 'The ledger has reached its limit of 1.9 MB. Shorten or delete some notes first.';

const EXPECTED_ERRORS = [DiskFailure, NewerData, ValueTooLarge];

/** A programming error is always logged. Outside a release it is thrown too, unless it is a refusal. */
const surface = (error) => {
    if (EXPECTED_ERRORS.some((kind) => error instanceof kind)) return;
    console.error(error);
    if (process.env.NODE_ENV !== 'production' && !(error instanceof InvalidData)) throw error;
};

/**
 * Subscribes to every saved action and stores it before the state shows it, one at a time across all
 * tabs, so that the screens only ever show what a relaunch would.
 */
export const persister = (storage, tabs) => (store) => (next) => {
    const session = () => store.getState().session;

    const show = (data) => {
        const isShown = data === store.getState().data && session().status === 'ready';
        if (!isShown) next(dataStored(freeze(data, true)));
    };

    const write = async (before, action) => {
        // The engine must not be given a malformed record either.
        checkRecords(before, dataReducer(before, action));
        const now = new Date().toISOString();
        const result = applyAction(before, action, { today: session().today, now });
        if (result.error) return result;
        await (debtDeleted.match(action)
            ? storage.deleteDebt(action.payload, result.data)
            : storage.save(result.data));
        return result;
    };

    /** What cannot be stored now stays due, and is tried again with the next action. */
    const keptUp = async (data) => {
        const action = upkeepOf(data, session().today);
        const result = action && (await write(data, action).catch(surface));
        return result?.data ?? data;
    };

    const load = async ({ despiteDamage }) => {
        const { data, damage } = await storage.read({ today: session().today, afresh: true });
        if (damage.length > 0 && !despiteDamage) {
            next(sessionChanged({ status: 'damaged', damage }));
            return { failed: true };
        }
        await storage.accept();
        show(await keptUp(data));
        return {};
    };

    const loadFailed = (error) => {
        next(sessionChanged({ status: error instanceof NewerData ? 'newer' : 'unread' }));
        surface(error);
        return { failed: true };
    };

    const erase = async () => {
        await storage.erase();
        show(emptyData());
        return {};
    };

    const save = async (action) => {
        const { status, today } = session();
        if (status !== 'ready') return { error: SAVE_FAILED };
        // Another tab may have saved since this one last looked.
        const { data: stored, damage } = await storage.read({ today });
        if (damage.length > 0) {
            next(sessionChanged({ status: 'damaged', damage }));
            return { error: SAVE_FAILED };
        }
        const before = await keptUp(stored);
        show(before);
        if (upkeepDue.match(action)) return { unlocked: [] };
        const { data, unlocked, error } = await write(before, action);
        if (error) return { error };
        show(await keptUp(data));
        return { unlocked };
    };

    const saveFailed = (error) => {
        surface(error);
        return { error: error instanceof ValueTooLarge ? TOO_LARGE : SAVE_FAILED };
    };

    let queue = Promise.resolve();
    const inTurn = (job, onFailure) => {
        const turn = queue.then(() => tabs.exclusively(job));
        queue = turn.catch(() => {});
        return turn.catch(onFailure);
    };

    return (action) => {
        if (loadRequested.match(action) || damageAccepted.match(action)) {
            return inTurn(() => load({ despiteDamage: damageAccepted.match(action) }), loadFailed);
        }
        if (eraseRequested.match(action)) return inTurn(erase, saveFailed);
        if (isSavedAction(action)) return inTurn(() => save(action), saveFailed);
        const { today } = session();
        const result = next(action);
        const isNewDay = session().today !== today && session().status === 'ready';
        const isDue = isNewDay && upkeepOf(store.getState().data, session().today);
        return isDue ? store.dispatch(upkeepDue()) : result;
    };
};
