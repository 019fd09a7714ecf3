import { createStore } from '../../src/store/createStore';
import { loadRequested, sessionChanged } from '../../src/store/session';
import { memoryBackend } from './memoryBackend';
import { TODAY } from './storedData';

/** The real store, launched on a copy of some stored values. */
export const launchStore = async (values) => {
    const backend = memoryBackend(values);
    const store = createStore(backend);
    store.dispatch(sessionChanged({ today: TODAY }));
    await store.dispatch(loadRequested());
    return {
        backend,
        dispatch: store.dispatch,
        select: (selector, ...rest) => selector(store.getState(), ...rest),
        data: () => store.getState().data,
    };
};
