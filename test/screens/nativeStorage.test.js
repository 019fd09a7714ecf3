import { render } from '@testing-library/react-native';
import App from '../../App';
import { localNoon } from '../../src/utils/dates';
import { app, settle } from '../support/phoneApp';
import { LOAN, storedData, TODAY } from '../support/storedData';

// AsyncStorage's own JavaScript runs here, over a stand-in for its native module.
jest.unmock('@react-native-async-storage/async-storage');
jest.mock(
    '@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage',
    () => require('../support/nativeStorage').nativeStorage,
);
const { nativeStorage: native } = require('../support/nativeStorage');

const launch = async (faults) => {
    jest.useFakeTimers({ now: localNoon(TODAY) });
    Object.assign(
        native,
        { values: storedData({ debts: [LOAN] }), read: null, write: null },
        faults,
    );
    render(<App />);
    await settle();
};

// Android answers with one error, and iOS with a list of them.
describe.each([
    ['a database that will not open', { message: 'Database Error' }],
    ['a file that cannot be used', [{ message: 'Failed to read storage file.', key: 'debts' }]],
])('%s', (_, error) => {
    test('is never taken for an empty app, and opens on a retry', async () => {
        await launch({ read: error });
        await app.sees('Couldn’t read your data');
        expect(native.values).toEqual(storedData({ debts: [LOAN] }));
        native.read = null;
        await app.press('Try again');
        await app.sees('Loan');
    });

    test('refuses a change, and takes it on a retry', async () => {
        await launch();
        await app.press('Settings');
        native.write = error;
        await app.press('Hide cents');
        await app.sees("Couldn't save; try again");
        native.write = null;
        await app.press('Hide cents');
        await app.relaunch();
        await app.press('Settings');
        await app.isChosen('Hide cents');
    });
});
