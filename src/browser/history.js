// Phones have no browser history. React Navigation and Modal answer Android's Back themselves.
export const historyProps = {};
export const useClosedByBack = () => {};
export const useAskBeforeUnload = () => {};
