import { configureStore, Tuple } from '@reduxjs/toolkit';
import { createStorage } from '../services/storage';
import { createTabs } from '../services/tabs';
import { emptyData } from './data';
import { persister } from './persister';
import { dataStored, sessionReducer } from './session';

const storedData = (data = emptyData(), action) =>
    dataStored.match(action) ? action.payload : data;

/** `backend` has AsyncStorage's getItem, setItem and removeItem. */
export const createStore = (backend, tabs = createTabs()) =>
    configureStore({
        reducer: { data: storedData, session: sessionReducer },
        middleware: () => new Tuple(persister(createStorage(backend, tabs, emptyData), tabs)),
        devTools: false,
    });
