import { createNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

// The browser's history holds one entry for each step that Back can take, and an entry holds only
// its depth. React Navigation's linking is not used: its Forward reopens the screens of deleted
// debts, and its Back passes under an open dialog.

const navigation = createNavigationContainerRef();
const openDialogs = [];
/** The depth that the browser has been sent to, until it arrives. */
let destination = null;

const stepsBack = (state) =>
    state
        ? (state.history ? state.history.length - 1 : state.index) +
          state.routes.reduce((steps, route) => steps + stepsBack(route.state), 0)
        : 0;

// A dialog shares its screen's entry, and needs its own only where Back would leave the app.
const appDepth = () =>
    Math.max(
        navigation.isReady() ? stepsBack(navigation.getRootState()) : 0,
        Math.min(openDialogs.length, 1),
    );

const browserDepth = () => history.state?.depth ?? 0;

const travelTo = (depth) => {
    if (depth === browserDepth()) return;
    destination = depth;
    history.go(depth - browserDepth());
};

const followApp = () => {
    if (destination !== null) return;
    const depth = appDepth();
    while (browserDepth() < depth) history.pushState({ depth: browserDepth() + 1 }, '');
    travelTo(depth);
};

addEventListener('popstate', () => {
    const expected = destination === browserDepth();
    destination = null;
    if (expected) return followApp();

    const steps = appDepth() - browserDepth();
    if (steps > 0 && openDialogs.length > 0) openDialogs.at(-1)();
    else for (let step = 0; step < steps; step++) navigation.goBack();
    // Where the app stayed put, the browser returns to the entry it left. Pushing a new one with no
    // tap behind it would make Chrome's Back skip the whole app.
    travelTo(appDepth());
});

/** For the NavigationContainer. */
export const historyProps = { ref: navigation, onReady: followApp, onStateChange: followApp };

export const useClosedByBack = (onClose) => {
    const close = useEffectEvent(onClose);
    useEffect(() => {
        const dialog = () => close();
        openDialogs.push(dialog);
        followApp();
        return () => {
            openDialogs.splice(openDialogs.indexOf(dialog), 1);
            followApp();
        };
    }, []);
};

export const useAskBeforeUnload = (unsaved) =>
    useEffect(() => {
        if (!unsaved) return;
        const ask = (event) => event.preventDefault();
        addEventListener('beforeunload', ask);
        return () => removeEventListener('beforeunload', ask);
    }, [unsaved]);
