import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { color } from '../constants/theme';
import { formatDay, localDay, localNoon } from '../utils/dates';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { Spread } from '../components/layout';
import { Strong } from '../components/text';
import { Touchable } from '../components/Touchable';

export const DateInput = ({ label, value, latest, look, onChange, onDone }) => {
    const [open, setOpen] = useState(false);
    const close = () => {
        setOpen(false);
        onDone();
    };
    // Android's picker is a dialog of its own, and closes on a choice.
    const ownDialog = Platform.OS === 'android';
    const picker = open && (
        <DateTimePicker
            mode="date"
            display={ownDialog ? 'default' : 'spinner'}
            themeVariant="dark"
            accentColor={color.accent}
            style={{ alignSelf: 'center' }}
            value={localNoon(value)}
            maximumDate={localNoon(latest)}
            onDismiss={close}
            onValueChange={(_, date) => {
                if (ownDialog) close();
                onChange(localDay(date));
            }}
        />
    );
    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={formatDay(value)}
                style={look}
                onPress={() => {
                    Keyboard.dismiss();
                    setOpen(true);
                }}
            >
                <Spread>
                    <Strong>{formatDay(value)}</Strong>
                    <Icon name="calendar-outline" size={18} />
                </Spread>
            </Touchable>
            {ownDialog || !open ? (
                picker
            ) : (
                <Dialog title={label} onClose={close}>
                    {picker}
                    <Button kind="primary" label="Done" onPress={close} />
                </Dialog>
            )}
        </>
    );
};
