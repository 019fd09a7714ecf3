import { act, fireEvent, screen } from '@testing-library/react-native';
import { openStrategies } from '../journeys/planSteps';
import { app } from '../support/phoneApp';
import { A_AND_B } from '../support/storedData';

// Unlike the driver's step, this lets no time pass.
const type = (label, text) =>
    act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));

test('a key in the editor changes the figures at once', async () => {
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Months left', '12');
    await app.type('Original balance', '1000');
    await type('Original balance', '10000');
    await app.holds('Payment', '888.49');
    await app.sees('$888.49 a month');
    await app.shows('Total interest', '$661.86');
});

test('a key in the extra changes the figures at once', async () => {
    await openStrategies(app, { debts: A_AND_B });
    await type('Monthly extra', '10');
    await type('Monthly extra', '100');
    await app.shows('Avalanche', '$103.03');
    await app.holds('Monthly total', '175');
});
