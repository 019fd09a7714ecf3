import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import App from '../../App';
import { localNoon } from '../../src/utils/dates';
import { storedData, TODAY } from './storedData';

export const disk = AsyncStorage;

export const settle = async () => {
    // In steps, as what follows a save, such as closing or a search, starts once it has rendered.
    for (const ms of [50, 550, 250]) await act(() => jest.advanceTimersByTimeAsync(ms));
};

export const setWindow = (window) =>
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1, ...window } });

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(' '));
const flatText = (node) =>
    textIn(node)
        .replace(/[\ue000-\uf8ff]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

export const control = (name) => {
    const found = screen.queryAllByRole(/button|tab|radio|switch/, { name });
    if (found.length === 0) throw new Error(`No control is named "${name}"`);
    return found.at(-1);
};

/** The text that stands directly in a View. A browser draws it, but a phone refuses it. */
const looseText = (node) =>
    (node?.children ?? []).flatMap((child) => {
        if (typeof child !== 'string') return looseText(child);
        return node.type === 'View' ? [child] : [];
    });

const settleWhole = async () => {
    await settle();
    expect(looseText({ children: [screen.toJSON() ?? []].flat() })).toEqual([]);
};

const fire = async (element, ...event) => {
    // The handler's own promise is not awaited: a save may be held up on purpose.
    await act(async () => void fireEvent(element, ...event));
    await settleWhole();
};

const start = async () => {
    render(<App />);
    await settleWhole();
};

const loosely = (words) => (typeof words === 'string' ? [words, { exact: false }] : [words]);

/** The journeys' driver, over the whole app with only the device's own modules replaced. */
export const app = {
    launch: async (data, values = data ? storedData(data) : {}) => {
        jest.useFakeTimers({ now: localNoon(TODAY) });
        Object.assign(disk, { values, beforeRead: null, beforeWrite: null });
        await start();
    },
    relaunch: async () => {
        screen.unmount();
        await start();
    },
    /** Opens the app again at noon on another day. */
    returnOn: async (day) => {
        jest.setSystemTime(localNoon(day));
        await app.relaunch();
    },
    stores: async (key, data) => expect(JSON.parse(disk.values[key] ?? '{}').data).toEqual(data),
    press: (name) => fire(control(name), 'press'),
    open: (id, words) =>
        fire(
            screen.getAllByTestId(id).find((node) => flatText(node).includes(words)),
            'press',
        ),
    type: (label, text) => fire(screen.getByLabelText(label), 'changeText', text),
    leave: (label) => fire(screen.getByLabelText(label), 'blur'),
    pickDate: async (label, day) => {
        await app.press(label);
        await fire(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, localNoon(day));
        if (Platform.OS === 'ios') await app.press('Done');
    },
    slideTo: (units) => fire(screen.getByTestId('slider'), 'valueChange', units),
    touchChart: (share) =>
        fire(screen.getByTestId('chart'), 'responderGrant', {
            nativeEvent: { locationX: 324 * share },
        }),
    goOffline: async () => {
        global.fetch =
            global.XMLHttpRequest =
            global.WebSocket =
                () => {
                    throw new Error('The network is off');
                };
    },
    sees: async (words) => expect(screen.getAllByText(...loosely(words))[0]).toBeOnTheScreen(),
    lacks: async (words) =>
        expect(screen.queryAllByText(...loosely(words)).map(flatText)).toEqual([]),
    holds: async (label, value) => expect(screen.getByLabelText(label)).toHaveDisplayValue(value),
    shows: async (id, ...parts) =>
        expect(screen.queryAllByTestId(id).map(flatText)).toEqual(
            parts.map((part) => expect.stringContaining(part)),
        ),
    /** Jest has no layout, so this scrolls the table as a phone would, until the row is there. */
    showsRow: async (label) => {
        const table = screen.getByTestId('table');
        const layoutMeasurement = { width: 390, height: 844 };
        const contentSize = { width: 390, height: 1e6 };
        await fire(table, 'layout', { nativeEvent: { layout: layoutMeasurement } });
        await fire(table, 'contentSizeChange', contentSize.width, contentSize.height);
        for (let y = 0; y < 8000 && !screen.queryByLabelText(label); y += 800) {
            await fire(table, 'scroll', {
                nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement },
            });
        }
        expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
    scrollsToRow: (label) => app.showsRow(label),
    isChosen: async (name) => expect(control(name)).toBeChecked(),
};

beforeEach(() => {
    setWindow();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});
