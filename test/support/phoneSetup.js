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

// The preset ends every animation after one frame, so a slow loop would start again on each.
const FRAME_MS = 16;
const { NativeAnimatedModule } = require('react-native').NativeModules;
NativeAnimatedModule.startAnimatingNode.mockImplementation((id, node, { frames = [] }, onEnd) => {
    const isAmbient = frames.length * FRAME_MS > 1000;
    setTimeout(() => onEnd({ finished: true }), FRAME_MS * (isAmbient ? frames.length : 1));
});

// A mock keeps the arguments of every call, and through them each test's whole app.
afterEach(() => jest.clearAllMocks());
