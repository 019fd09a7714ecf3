// A phone app's data stays until the app is removed.
export const placeToInstall = () => null;
