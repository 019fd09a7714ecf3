import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { localDay } from '../utils/dates';

export const loadRequested = createAction('storage/loadRequested');
/** Opens what can be read of damaged data, and keeps the rest aside. */
export const damageAccepted = createAction('storage/damageAccepted');
export const eraseRequested = createAction('storage/eraseRequested');
/** The data that storage is known to hold. */
export const dataStored = createAction('storage/dataStored');

const slice = createSlice({
    name: 'session',
    // `status` is 'loading', 'ready', or why the data is unusable: 'unread', 'damaged' or 'newer'.
    // While it is 'damaged', `damage` lists what could not be read.
    initialState: () => ({
        status: 'loading',
        damage: [],
        today: localDay(new Date()),
        reduceMotion: true,
        marks: [],
    }),
    reducers: {
        sessionChanged: (draft, { payload }) => Object.assign(draft, payload),
        marksMade: (draft, { payload }) => {
            draft.marks = [...original(draft).marks, ...payload];
        },
    },
    extraReducers: (on) =>
        on.addCase(dataStored, (draft) => {
            draft.status = 'ready';
        }),
});

export const { marksMade, sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;

export const selectDamage = ({ session }) => session.damage;
