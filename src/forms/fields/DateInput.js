import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { color } from '../../constants/theme';
import { formatDay, localDay, localNoon } from '../../utils/dates';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/frame/Dialog';
import { Icon } from '../../components/display/Icon';
import { Spread } from '../../components/frame/layout';
import { Strong } from '../../components/display/text';
import { useGuardedLayer } from '../../components/controls/tapGuard';
import { Touchable } from '../../components/controls/Touchable';

const within = (day, earliest, latest) => {
    if (earliest && day < earliest) return earliest;
    return latest && day > latest ? latest : day;
};

/** The picker is a layer over the form, also where Android draws it as a dialog of its own. */
const GuardedPicker = (props) => {
    useGuardedLayer();
    return <DateTimePicker {...props} />;
};

export const DateInput = ({ label, value, earliest, latest, look, onChange, onDone }) => {
    // The day that the open picker shows. Neither picker can show none, or one out of bounds.
    const [shown, setShown] = useState(null);
    const open = shown !== null;
    const text = value ? formatDay(value) : 'Choose a date';
    const close = () => {
        setShown(null);
        onDone();
    };
    // Wheels that were never turned send no event, yet Done means the day that they show.
    const accept = () => {
        close();
        if (shown !== value) onChange(shown);
    };
    // Android's picker is a dialog of its own, and closes on a choice.
    const ownDialog = Platform.OS === 'android';
    const picker = open && (
        <GuardedPicker
            mode="date"
            display={ownDialog ? 'default' : 'spinner'}
            themeVariant="dark"
            accentColor={color.accent}
            style={{ alignSelf: 'center' }}
            value={localNoon(shown)}
            minimumDate={earliest ? localNoon(earliest) : undefined}
            maximumDate={latest ? localNoon(latest) : undefined}
            onDismiss={close}
            onValueChange={(_, date) => {
                const day = localDay(date);
                if (ownDialog) close();
                else setShown(day);
                onChange(day);
            }}
        />
    );
    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={text}
                style={look}
                onPress={() => {
                    Keyboard.dismiss();
                    setShown(within(value || localDay(new Date()), earliest, latest));
                }}
            >
                <Spread>
                    <Strong $tone={value ? 'text' : 'muted'}>{text}</Strong>
                    <Icon name="calendar-outline" size={18} />
                </Spread>
            </Touchable>
            {ownDialog || !open ? (
                picker
            ) : (
                <Dialog title={label} onClose={close}>
                    {picker}
                    <Button kind="primary" label="Done" onPress={accept} />
                </Dialog>
            )}
        </>
    );
};
