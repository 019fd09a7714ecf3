import { memo, useContext, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ExtraSlider } from '../../components/controls/ExtraSlider';
import { Caption } from '../../components/display/text';
import { Lines, Spread } from '../../components/frame/layout';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { IconCaption } from '../../components/messages/IconCaption';
import { standingMoney, UNIT } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { Pair, SharesLine } from '../../forms/fields/Pair';
import { extraText } from '../../forms/readers';
import { roundStep } from '../../utils/roundStep';
import { madeUpOf, shortfallLine } from './planWording';

const NOTCHES = 100;
const WORKED_OUT = { extra: 'Left after the bills', total: 'Bills plus the extra' };

/** One of the two fields. The one that the plan holds has a lock under it. */
const HeldField = memo(function HeldField({ isHeld, ...field }) {
    const hint = isHeld ? 'Your plan keeps this' : WORKED_OUT[field.name];
    return (
        <Lines style={useContext(SharesLine) && { flex: 1, minWidth: 0 }}>
            <SharesLine value={false}>
                <AmountField {...field} accessibilityHint={field.error ?? hint} />
            </SharesLine>
            {!field.error &&
                (isHeld ? (
                    <IconCaption testID={`${field.name} held`} icon="lock-closed" tone="highlight">
                        {hint}
                    </IconCaption>
                ) : (
                    <Caption>{hint}</Caption>
                ))}
        </Lines>
    );
});

const Notches = memo(function Notches({ extra, notch, money, onSlide }) {
    return (
        <ExtraSlider
            value={Math.min(NOTCHES, Math.round(extra / notch))}
            most={NOTCHES}
            valueText={money(extra)}
            onChange={(notches) => onSlide(notches * notch)}
        />
    );
});

/** The extra and the total, of which the plan holds one. `amounts` is a useAmounts. */
export const Amounts = ({ amounts, outlook, money }) => {
    const { typing, saveError, type, leave, slide, retry } = amounts;
    const standing = standingMoney(outlook.household, outlook.plan);
    // A drag gives round amounts, up to at least half as much again as the payments.
    const notch = roundStep(Math.max(2 * UNIT, standing.payments / 2 / NOTCHES));
    // While an amount is typed, the figures are drawn first and the slider follows.
    const followed = useDeferredValue(standing.extra);
    const shortfall = shortfallLine(outlook.active, money);
    const field = (name) => {
        const typed = typing?.field === name ? typing : null;
        return {
            name,
            value: typed?.text ?? extraText(standing[name]),
            placeholder: extraText(standing[name]) || '0',
            isHeld: standing.holds === name,
            error: typed?.error && `${typed.error}. The figures use ${money(standing[name])}.`,
            onChange: type,
            onBlur: leave,
        };
    };
    return (
        <View>
            <Pair>
                <HeldField label="Monthly extra" {...field('extra')} />
                <HeldField label="Monthly total" {...field('total')} />
            </Pair>
            {saveError && (
                <Spread>
                    <ErrorLine>{saveError}</ErrorLine>
                    <Button kind="quiet" label="Try again" onPress={retry} />
                </Spread>
            )}
            <Notches
                extra={typing ? followed : standing.extra}
                notch={notch}
                money={money}
                onSlide={slide}
            />
            {shortfall && (
                <Caption testID="shortfall" role="status" $tone="cost">
                    {shortfall}
                </Caption>
            )}
            <Caption testID="made up of">{madeUpOf(outlook, standing, money)}</Caption>
        </View>
    );
};
