import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Figure } from '../../../components/display/Figure';
import { Card, Fill, Lines, Row } from '../../../components/frame/layout';
import { Body, Caption } from '../../../components/display/text';
import { cheaperOrder, keepingPaidOff, targetOrder } from '../../../engine';
import { useLive } from '../../../hooks/useLive';
import { useSave } from '../../../components/messages/useSave';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { planChanged } from '../../../store/actions';
import { CardTitle } from '../CardTitle';
import { shortName } from '../shortName';
import { cheaperWording, orderVerdict } from './orderWording';
import { useCheapestOrder } from './useCheapestOrder';

const NAMED = 3;

const Sequence = ({ outlook, money }) => {
    const { household, plan, hasOwnOrder } = outlook;
    const { debts, loans } = household;
    const names = targetOrder(loans, plan)
        .slice(0, NAMED)
        .map((id) => shortName(debts.find((debt) => debt.id === id)));
    const rest = debts.length > NAMED ? `, and ${debts.length - NAMED} more` : '';
    const verdict = hasOwnOrder && orderVerdict(outlook, money);
    return (
        <View accessible testID="order">
            <Body numberOfLines={3}>
                {plan.strategy === 'minimum'
                    ? 'Under minimum-only, each debt gets its own payment and none goes first.'
                    : `Spare money goes to ${names.join(', then ')}${rest}.`}
            </Body>
            {verdict && <Caption $tone={verdict.tone}>{verdict.text}</Caption>}
        </View>
    );
};

const Cheaper = ({ saving, why, found, household, plan }) => {
    const save = useSave();
    const apply = () =>
        save(
            planChanged({
                strategy: found.strategy,
                order: keepingPaidOff(household, plan, found.order),
            }),
        );
    return (
        <Lines testID="cheapest order">
            <Row>
                <Fill accessible>
                    <Caption $tone="gain">Cheapest order found</Caption>
                    <Figure size={15} tone="gain">
                        {saving}
                    </Figure>
                </Fill>
                <Button
                    kind="primary"
                    label="Apply"
                    name="Apply the cheapest order"
                    onPress={apply}
                />
            </Row>
            <Caption $tone="text">{why}</Caption>
        </Lines>
    );
};

/** Who gets the spare money. A cheaper order takes the same space, so finding one moves nothing. */
export const OrderCard = ({ outlook, settled, money }) => {
    const navigation = useNavigation();
    const { room, fontScale, cramped } = useTextRoom();
    const { household, plan } = outlook;
    const found = useCheapestOrder(household, plan, settled);
    const cheaper = found && cheaperOrder(household, outlook, found);
    const words = cheaper && cheaperWording(cheaper, money);
    const height = (cramped ? 160 : room < 340 ? 102 : 84) * fontScale;
    return (
        <Card>
            <CardTitle
                title="Your order"
                label="Change"
                name="Change the order"
                onPress={() => navigation.navigate('Order')}
            />
            <View style={{ minHeight: height }}>
                <View {...useLive(words ? `${words.saving}. ${words.why}` : '')}>
                    {words && <Cheaper {...words} {...{ found, household, plan }} />}
                </View>
                {!words && <Sequence outlook={outlook} money={money} />}
            </View>
        </Card>
    );
};
