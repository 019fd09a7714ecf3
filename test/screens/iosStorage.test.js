import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { editDebt } from '../journeys/steps';
import { localNoon } from '../../src/utils/dates';
import { iosDisk, iosStorage } from '../support/iosStorage';
import { app, settle } from '../support/phoneApp';
import { LOAN, storedData, storedPayments, TODAY } from '../support/storedData';

// AsyncStorage's own JavaScript runs here, over a model of its iOS module.
let mockStorage;
jest.unmock('@react-native-async-storage/async-storage');
jest.mock('@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage', () => ({
    multiGet: (...call) => mockStorage.multiGet(...call),
    multiSet: (...call) => mockStorage.multiSet(...call),
    multiRemove: (...call) => mockStorage.multiRemove(...call),
}));

const launchOn = async (disk, faults) => {
    jest.useFakeTimers({ now: localNoon(TODAY) });
    mockStorage = Object.assign(iosStorage(disk), faults);
    render(<App />);
    await settle();
};

const relaunchOn = (disk) => {
    screen.unmount();
    return launchOn(disk);
};

test('a file that cannot be read once is all there on a retry, and after the next save', async () => {
    const payments = storedPayments(20, ['Loan'], { note: 'By cheque' });
    await launchOn(iosDisk(storedData({ debts: [LOAN], payments })), { filesAreUnreadable: true });
    await app.sees('Couldn’t read your data');
    mockStorage.filesAreUnreadable = false;
    await app.press('Try again');
    await app.press('Settings');
    await app.press('Hide cents');
    await relaunchOn(mockStorage.disk);
    await app.open('rung', 'Loan');
    await app.sees('By cheque');
});

test('an unreadable manifest is not taken for a new app, nor written over', async () => {
    const disk = iosDisk(storedData({ debts: [LOAN] }));
    await launchOn({ ...disk, manifest: disk.manifest.slice(0, -1) });
    await app.sees('Couldn’t read your data');
    await app.press('Try again');
    await app.sees('Couldn’t read your data');
    expect(mockStorage.history).toEqual([]);
});

describe('while the debts shrink from a file into the manifest', () => {
    const OTHERS = ['Boat', 'Sofa', 'Piano'];
    const hasFiles = ({ files }) => Object.keys(files).length > 0;

    /** Gives each state that the disk passed through. */
    const deleteOthers = async () => {
        const debts = [LOAN, ...OTHERS.map((id) => ({ ...LOAN, id }))];
        await launchOn(iosDisk(storedData({ debts })));
        expect(hasFiles(mockStorage.disk)).toBe(true);
        for (const name of OTHERS) {
            await editDebt(app, name);
            await app.press('Delete debt');
            await app.press('Delete');
        }
        expect(mockStorage.disk.files).toEqual({});
        return mockStorage.history;
    };

    test('a stop at any write keeps the debt that was not deleted', async () => {
        for (const disk of await deleteOthers()) {
            await relaunchOn(disk);
            await app.sees(/^Loan$/);
        }
    });

    test('a file that a stop left behind goes with Erase all data', async () => {
        await relaunchOn((await deleteOthers()).findLast(hasFiles));
        await app.press('Settings');
        await app.press('Erase all data');
        await app.press('Erase everything');
        await app.sees('Got it');
        expect(mockStorage.disk.files).toEqual({});
    });
});
