import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/controls/Button';
import { Footer } from '../../../components/frame/Footer';
import { Screen } from '../../../components/frame/Screen';
import { Caption, Strong } from '../../../components/display/text';
import { space } from '../../../constants/theme';
import { keepingPaidOff, movedTo, targetOrder, termsToday } from '../../../engine';
import { useLive } from '../../../hooks/useLive';
import { useSave } from '../../../components/messages/useSave';
import { planChanged } from '../../../store/actions';
import { selectHousehold, selectMoney, selectPlan } from '../../../store/selectors';
import { formatApr } from '../../../utils/money';
import { inSentence, payoffLabel, payoffPhrase } from '../../../utils/wording';
import { outlookOf } from '../outlook';
import { OrderRow } from './OrderRow';
import { orderVerdict, strategyInSentence } from './orderWording';

const Intro = ({ strategy }) => (
    <Caption style={{ marginBottom: space.sm }}>
        {strategy === 'minimum'
            ? 'Minimum-only has no spare money to send down a list. A move switches to avalanche.'
            : 'Every debt gets its own payment. Spare money goes to the top one, then down the list.'}
    </Caption>
);

const Verdict = ({ outlook, lastMove, money }) => {
    const { tone, text } = orderVerdict(outlook, money);
    const { active } = outlook;
    const totals = active.date
        ? `Debt-free ${payoffLabel(active)} · ${money(active.totalInterest)} interest`
        : `Debt-free: ${payoffLabel(active)}`;
    const spoken = [lastMove, text].filter(Boolean).join('. ');
    return (
        <View accessible testID="order verdict" {...useLive(spoken)}>
            {lastMove && <Caption numberOfLines={1}>{lastMove}</Caption>}
            <Strong $tone={tone}>{text}</Strong>
            <Caption>{totals}</Caption>
        </View>
    );
};

const Order = ({ household }) => {
    const stored = useSelector(selectPlan);
    const money = useSelector(selectMoney);
    const save = useSave();
    // A move shows ahead of its write, so that the next one builds on it.
    const [unsaved, setUnsaved] = useState(null);
    const [movedId, setMovedId] = useState(null);
    const plan = { ...stored, ...unsaved };
    const outlook = outlookOf(household, plan);
    const { debts, loans } = household;
    const ids = targetOrder(loans, plan);

    const change = async (ordering, id) => {
        setUnsaved(ordering);
        setMovedId(id);
        await save(planChanged(ordering));
        setUnsaved((latest) => (latest === ordering ? null : latest));
    };
    const move = useLatestCallback((id, to) => change(movedTo(household, plan, id, to), id));
    const renderItem = ({ item: id, index: place }) => {
        const index = debts.findIndex((debt) => debt.id === id);
        const rate = formatApr(termsToday(debts[index]).aprPercent);
        return (
            <OrderRow
                id={id}
                name={inSentence(debts[index].saved.name)}
                detail={`${rate} · ${payoffPhrase(outlook.active.payoffs.get(id))}`}
                place={place}
                count={ids.length}
                onMove={move}
            />
        );
    };
    const moved = debts.find(({ id }) => id === movedId);
    const lastMove =
        moved && `${inSentence(moved.saved.name)} is ${ids.indexOf(movedId) + 1} of ${ids.length}`;
    return (
        <>
            <FlatList
                data={ids}
                keyExtractor={String}
                renderItem={renderItem}
                ListHeaderComponent={<Intro strategy={plan.strategy} />}
                windowSize={3}
                contentContainerStyle={{ paddingHorizontal: space.md }}
            />
            <Footer>
                <Verdict outlook={outlook} lastMove={lastMove} money={money} />
                <Button
                    label={`Back to ${strategyInSentence(plan.strategy)}`}
                    disabled={!outlook.hasOwnOrder}
                    onPress={() => change({ order: keepingPaidOff(household, plan, []) }, null)}
                />
            </Footer>
        </>
    );
};

const OrderScreen = () => {
    const household = useSelector(selectHousehold);
    return (
        <Screen back title="Your order">
            {household.debts.length > 0 && <Order household={household} />}
        </Screen>
    );
};

export default OrderScreen;
