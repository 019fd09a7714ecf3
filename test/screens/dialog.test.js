import { act, screen } from '@testing-library/react-native';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editDebt } from '../journeys/steps';
import { app, control, settle } from '../support/phoneApp';
import { LOAN } from '../support/storedData';

const QUESTION = 'Discard your changes?';

const ancestorsOf = (node) => (node.parent ? [node.parent, ...ancestorsOf(node.parent)] : []);

/** iOS offers VoiceOver's escape to each native parent in turn. A collapsable view may be none. */
const escapeFrom = async (name) => {
    const { props } = ancestorsOf(control(name)).find(
        ({ type, props }) =>
            type === 'View' && props.onAccessibilityEscape && props.collapsable === false,
    );
    await act(async () => props.onAccessibilityEscape());
    await settle();
};

const askToDelete = async () => {
    await app.launch({ debts: [LOAN] });
    await editDebt(app, 'Loan');
    await app.press('Delete debt');
};

test('no list around a dialog spends its first tap on closing the keyboard', async () => {
    await askToDelete();
    const lists = ancestorsOf(control('Cancel')).filter(({ type }) => type === ScrollView);
    expect(lists.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
        'handled',
        'handled',
    ]);
});

test('a tall dialog stays clear of the notch and the home bar', async () => {
    await useSafeAreaInsets.withImplementation(
        () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
        askToDelete,
    );
    const list = screen.UNSAFE_getByType(Modal).findByType(ScrollView);
    expect(StyleSheet.flatten(list.props.contentContainerStyle)).toMatchObject({
        paddingTop: 75,
        paddingBottom: 50,
    });
});

test('VoiceOver’s escape closes a dialog, a sheet and a screen in turn, and asks first', async () => {
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    await app.press('Log payment');
    await app.type('Note', 'Half written');
    await escapeFrom('Save');
    await app.sees(QUESTION);
    await escapeFrom('Discard');
    await app.lacks(QUESTION);
    await app.holds('Note', 'Half written');

    await app.press('Close');
    await app.press('Discard');
    await escapeFrom('Log payment');
    await app.lacks('Log payment');
    await escapeFrom('Add a debt');
    await app.shows('rung', 'Loan');
});
