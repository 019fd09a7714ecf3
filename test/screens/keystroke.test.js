import { act, fireEvent, screen } from '@testing-library/react-native';
import { openStrategies } from '../journeys/planSteps';
import { app } from '../support/phoneApp';
import { A_AND_B } from '../support/storedData';

const FRAMES = ['View', 'Text', 'RCTScrollView'];

const type = (label, text) =>
    act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));

/** The kinds of the views and texts that are given new props when `text` is typed. */
const renderedBy = async (label, text) => {
    const frames = () => screen.UNSAFE_root.findAll((node) => FRAMES.includes(node.type));
    const before = new Set(frames().map(({ props }) => props));
    await type(label, text);
    return frames()
        .filter(({ props }) => !before.has(props))
        .map((node) => node.type);
};

test('a key in the editor changes the figures, and renders nothing around them', async () => {
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Months left', '12');
    await app.type('Original balance', '1000');
    expect(await renderedBy('Original balance', '10000')).toEqual([]);
    await app.holds('Payment', '888.49');
    await app.sees('$888.49 a month');
    await app.shows('Total interest', '$661.86');
});

test('a key in the extra changes the figures, and renders nothing around them', async () => {
    await openStrategies(app, { debts: A_AND_B });
    await type('Monthly extra', '10');
    expect(await renderedBy('Monthly extra', '100')).toEqual([]);
    await app.shows('Avalanche', '$103.03');
    await app.shows('Monthly total', '$175.00');
});
