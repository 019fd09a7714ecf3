import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';
import { Provider } from 'react-redux';
import { AmountField } from '../../src/forms/fields/AmountField';
import { TextField } from '../../src/forms/fields/TextField';

const hidden = { includeHiddenElements: true };
const layUnitOut = (width) =>
    fireEvent(screen.getByTestId('unit', hidden), 'layout', { nativeEvent: { layout: { width } } });

test('a unit is drawn clear of the typed text, and is in neither its value nor its name', () => {
    render(<TextField label="APR" unit="%" value="12" />);
    layUnitOut(30);
    const input = screen.getByLabelText('APR');
    expect(input).toHaveDisplayValue('12');
    expect(input).toHaveStyle({ paddingLeft: 12, paddingRight: 46 });
    expect(screen.getByText('%', hidden)).toBeOnTheScreen();
    expect(screen.queryByText('%')).toBeNull();
});

test('an amount has the decimal keypad and the symbol that amounts use', () => {
    const settings = { currencyCode: 'CAD', currencySymbol: '$' };
    render(
        <Provider store={configureStore({ reducer: () => ({ data: { settings } }) })}>
            <AmountField label="Balance" value="" />
        </Provider>,
    );
    layUnitOut(30);
    expect(screen.getByTestId('unit', hidden)).toHaveTextContent('CA$');
    expect(screen.getByLabelText('Balance')).toHaveStyle({ paddingLeft: 46, paddingRight: 12 });
    expect(screen.getByLabelText('Balance')).toHaveProp('inputMode', 'decimal');
});

test.each([true, false])('a tap selects the text only if it was filled in (%s)', (replaces) => {
    render(<TextField label="Months" value="12" replaces={replaces} />);
    const input = screen.getByLabelText('Months');
    // The preset's TextInput lacks this method of the real one.
    const setSelection = (input.parent.instance.setSelection = jest.fn());
    fireEvent(input, 'focus');
    expect(input).toHaveProp('selectTextOnFocus', replaces);
    expect(setSelection.mock.calls).toEqual(replaces && Platform.OS === 'ios' ? [[0, 2]] : []);
});

test('selected text shows through the selection on Android, and the cursor stays solid', () => {
    render(<TextField label="Months" value="12" />);
    const { selectionColor, cursorColor } = screen.getByLabelText('Months').props;
    const isSolid = (paint) => processColor(paint) >>> 24 === 255;
    expect(isSolid(selectionColor)).toBe(Platform.OS === 'ios');
    expect(isSolid(cursorColor)).toBe(true);
});
