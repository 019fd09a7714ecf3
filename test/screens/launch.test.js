import { screen } from '@testing-library/react-native';
import { app, disk, settle } from '../support/phoneApp';
import { LOAN } from '../support/storedData';

let mockBroken = null;

/** The real component, except that it throws while it is the broken one. */
function mockBreakable(name, Real) {
    return function Breakable(props) {
        if (mockBroken === name) throw new Error('A fault in drawing');
        return <Real {...props} />;
    };
}

jest.mock('../../src/screens/settings/AboutScreen', () =>
    mockBreakable('About', jest.requireActual('../../src/screens/settings/AboutScreen').default),
);
jest.mock('../../src/screens/settings/SettingsScreen', () =>
    mockBreakable(
        'Settings',
        jest.requireActual('../../src/screens/settings/SettingsScreen').default,
    ),
);
jest.mock('../../src/navigation/TabBar', () => ({
    TabBar: mockBreakable('TabBar', jest.requireActual('../../src/navigation/TabBar').TabBar),
}));

const CRASHED = 'This screen couldn’t be shown';

/** Breaks a component until the function it returns is called. The fault must leave a trace. */
const breakDown = (name) => {
    mockBroken = name;
    console.error.mockImplementation(() => {});
    return () => {
        mockBroken = null;
        expect(console.error.mock.calls.join()).toContain('A fault in drawing');
        console.error.mockClear();
    };
};

test('the mark shows until the data has been read', async () => {
    await app.launch({ debts: [LOAN] });
    let release;
    const held = new Promise((resolve) => (release = resolve));
    disk.beforeRead = () => held;
    await app.relaunch();
    expect(screen.getByLabelText('Opening Debt Ladder')).toBeOnTheScreen();
    release();
    await settle();
    await app.shows('rung', 'Loan');
    expect(screen.queryByLabelText('Opening Debt Ladder')).toBeNull();
});

test('the first launch says where the data lives, and that it has no backup', async () => {
    await app.launch();
    await app.sees('On this device alone, with no backup');
    await app.sees('If you remove the app, erase its data or lose this device');
});

test('a screen that throws says so, and can be left', async () => {
    await app.launch({});
    const mend = breakDown('About');
    await app.press('Settings');
    await app.press('About');
    await app.press('Try again');
    await app.sees(CRASHED);
    await app.press('Go back');
    await app.sees('Hide cents');
    mend();
});

test('a tab that throws leaves the others working, and can be tried again', async () => {
    await app.launch({ debts: [LOAN] });
    const mend = breakDown('Settings');
    await app.press('Settings');
    await app.sees(CRASHED);
    await app.press('Ladder');
    await app.shows('rung', 'Loan');
    mend();
    await app.press('Settings');
    await app.press('Try again');
    await app.sees('Hide cents');
});

test('a fault outside every screen gives the message too', async () => {
    const mend = breakDown('TabBar');
    await app.launch({ debts: [LOAN] });
    await app.sees(CRASHED);
    mend();
    await app.press('Try again');
    await app.shows('rung', 'Loan');
});
