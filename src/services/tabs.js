/** On a phone, nothing else uses the app's storage. */
export const createTabs = () => ({
    shareStorage: false,
    exclusively: (job) => job(),
    noteWrite: () => {},
});
