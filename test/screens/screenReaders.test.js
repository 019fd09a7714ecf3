import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { ExtraSlider } from '../../src/components/controls/ExtraSlider';
import { useLive } from '../../src/hooks/useLive';
import { app, control } from '../support/phoneApp';

const onIos = Platform.OS === 'ios';

test('the slider says its value, and a swipe moves it within its ends', () => {
    const Extra = () => {
        const [value, setValue] = useState(0);
        return <ExtraSlider value={value} most={25} valueText={`$${value}`} onChange={setValue} />;
    };
    render(<Extra />);
    const slider = screen.getByRole('adjustable', { name: 'Extra payment' });
    const swipe = (actionName, times) => {
        expect(slider.props.accessibilityActions).toContainEqual({ name: actionName });
        for (let done = 0; done < times; done++) {
            fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
        }
    };
    swipe('decrement', 1);
    swipe('increment', 2);
    expect(slider).toHaveAccessibilityValue({ min: 0, max: 25, now: 6, text: '$6' });
    swipe('increment', 10);
    expect(slider).toHaveAccessibilityValue({ text: '$25' });
});

test('a tab has a role that the platform knows, and says when it is selected', async () => {
    await app.launch({});
    await app.press('Tips');
    expect(control('Tips')).toHaveProp('role', onIos ? 'button' : 'tab');
    expect(control('Tips')).toBeSelected();
});

test('a live value is read out once it rests: by Android itself, and on request on iOS', () => {
    jest.useFakeTimers();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    const Live = ({ text }) => <View testID="live" {...useLive(text)} />;
    render(<Live text="January" />);
    for (const [text, pause] of [
        ['January', 1000],
        ['February', 100],
        ['March', 1000],
    ]) {
        screen.rerender(<Live text={text} />);
        act(() => jest.advanceTimersByTime(pause));
    }
    expect(screen.getByTestId('live')).toHaveProp('aria-live', 'polite');
    expect(announce.mock.calls.map(([text]) => text)).toEqual(onIos ? ['March'] : []);
});
