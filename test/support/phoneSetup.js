jest.mock('@react-native-async-storage/async-storage', () =>
    require('./memoryBackend').memoryBackend(),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// A warning from React or a library is a fault.
let complaints;
beforeEach(() => {
    complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});
afterEach(() => {
    const said = complaints.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)));
    complaints.forEach((spy) => spy.mockRestore());
    expect(said).toEqual([]);
});
