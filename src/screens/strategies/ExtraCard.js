import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from '../../components/controls/Button';
import { ExtraSlider } from '../../components/controls/ExtraSlider';
import { Figure } from '../../components/display/Figure';
import { Card, CARD_INSET } from '../../components/frame/layout';
import { Caption } from '../../components/display/text';
import { hasSpareMoney, minimumPayments, standingMoney, UNIT } from '../../engine';
import { Pair } from '../../forms/fields/Pair';
import { useTextRoom } from '../../hooks/useTextRoom';
import { ExtraField } from './ExtraField';
import { roundStep } from './roundStep';

const NOTCHES = 100;

const Frame = styled(Card)`
    gap: 0px;
    padding-vertical: 12px;
`;

const madeUpOf = ({ payments, rollover: freed, escrow }, strategy, money) => {
    const parts =
        strategy === 'minimum'
            ? 'Minimum-only ignores the extra.'
            : `On top of ${money.due(payments)} in payments${freed > 0 ? ` and ${money.due(freed)} freed` : ''}.`;
    return escrow > 0 ? `${parts} The total leaves out ${money.due(escrow)} of escrow.` : parts;
};

const Total = ({ value }) => {
    const { room, cramped } = useTextRoom();
    const share = cramped ? 1 : 0.45;
    return (
        <View
            accessible
            testID="Monthly total"
            style={{ width: `${100 * share}%`, alignItems: 'flex-end', gap: 14 }}
        >
            <Caption>Monthly total</Caption>
            <Figure size={20} room={(room - CARD_INSET) * share}>
                {value}
            </Figure>
        </View>
    );
};

/** The extra, typed or slid, and the monthly total that it makes. `extra` is a useExtra. */
export const ExtraCard = ({ extra, fieldKey, outlook: { household, plan }, money }) => {
    const { value, onSlider, saveError, set, retry } = extra;
    const standing = standingMoney(household, plan);
    // A drag gives round amounts, up to at least half as much again as the payments.
    const notch = roundStep(Math.max(2 * UNIT, standing.payments / 2 / NOTCHES));
    return (
        <Frame>
            <Pair>
                <ExtraField key={fieldKey} {...{ value, saveError, money }} onChange={set} />
                <Total
                    value={money.due(
                        hasSpareMoney(plan) ? standing.total : minimumPayments(household),
                    )}
                />
            </Pair>
            {saveError && <Button kind="quiet" label="Try again" onPress={retry} />}
            <ExtraSlider
                value={Math.min(NOTCHES, Math.round(onSlider / notch))}
                most={NOTCHES}
                valueText={money(onSlider)}
                onChange={(notches) => set(notches * notch, true)}
            />
            <Caption>{madeUpOf(standing, plan.strategy, money)}</Caption>
        </Frame>
    );
};
