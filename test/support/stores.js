import { createStore } from '../../src/store/createStore';
import { loadRequested, sessionChanged } from '../../src/store/session';
import { startingPlanBy } from '../../src/store/upkeep';
import { memoryBackend } from './memoryBackend';
import { TODAY } from './storedData';

/** The real store, launched on a backend that the test has set up or shares. */
export const launchOn = async (backend, { today = TODAY, tabs } = {}) => {
    const store = createStore(backend, tabs);
    store.dispatch(sessionChanged({ today }));
    await store.dispatch(loadRequested());
    return {
        backend,
        dispatch: store.dispatch,
        select: (selector, ...rest) => selector(store.getState(), ...rest),
        data: () => store.getState().data,
        /** The same as the screens have it, with any starting plan that could not be stored yet. */
        shown: () => {
            const { data, session } = store.getState();
            const startingPlan = startingPlanBy(data, session.today);
            return { ...data, plan: { ...data.plan, startingPlan } };
        },
    };
};

/** The real store, launched on a copy of some stored values. */
export const launchStore = (values, options) => launchOn(memoryBackend(values), options);

/** The stored values of a format's fixture. */
export const valuesOf = (fixture) =>
    Object.fromEntries(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));
