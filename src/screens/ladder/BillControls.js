import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { color, radius, size } from '../../constants/theme';
import { useHeld } from './stillness';
import { useSteady } from './useSteady';

const styles = StyleSheet.create({
    tick: {
        alignItems: 'center',
        borderWidth: 1,
        borderColor: color.accent,
        borderRadius: radius.pill,
    },
    // Where one tick follows another, Undo comes under it. Beside it, the words would wrap anew.
    stacked: {
        alignSelf: 'flex-start',
        flexDirection: 'column-reverse',
        justifyContent: 'flex-end',
        minHeight: 2 * size.touch,
        marginTop: 6,
    },
});

/** A bill's tick and its Undo, whichever it has. */
export const BillControls = ({ name, entryCount, ticksAgain, onTick, onUndo }) => {
    const isStacked = useHeld(ticksAgain);
    const steady = useSteady(`${entryCount} ${Boolean(onTick)}`);
    // With one key, a tick turns into Undo, and keeps the focus.
    const controls = [
        onUndo && (
            <Touchable
                key={onTick ? 'other' : 'main'}
                aria-label={`Undo ${name}`}
                busy={!steady}
                onPress={onUndo}
            >
                <Caption $tone="highlight" $centred maxFontSizeMultiplier={1.3}>
                    Undo
                </Caption>
            </Touchable>
        ),
        onTick && (
            <Touchable
                key="main"
                aria-label={`Mark ${name} paid`}
                style={styles.tick}
                busy={!steady}
                onPress={onTick}
            >
                <Icon name="checkmark" size={22} />
            </Touchable>
        ),
    ];
    return isStacked ? <View style={styles.stacked}>{controls}</View> : controls;
};
