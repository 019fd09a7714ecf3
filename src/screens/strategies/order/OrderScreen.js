import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/controls/Button';
import { guardWindow } from '../../../components/controls/tapGuard';
import { Caption, Strong } from '../../../components/display/text';
import { Footer } from '../../../components/frame/Footer';
import { Screen } from '../../../components/frame/Screen';
import { space } from '../../../constants/theme';
import { byId, hasSpareMoney, movedTo, targetOrder, termsToday } from '../../../engine';
import { moveFor } from '../../../forms/plan/moves';
import { LIST_FLOW } from '../../../hooks/useListStyle';
import { useLive } from '../../../hooks/useLive';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { selectHousehold, selectMoney, selectPlan } from '../../../store/selectors';
import { debtMarks } from '../../../utils/debtMarks';
import { formatApr } from '../../../utils/money';
import { inSentence, payoffPhrase } from '../../../utils/wording';
import { outlookOf } from '../outlook';
import { projectionLine, strategyInSentence } from '../planWording';
import { CheaperOrder } from './CheaperOrder';
import { OrderRow } from './OrderRow';
import { orderVerdict } from './orderWording';
import { useOrdering } from './useOrdering';

const Intro = ({ plan }) => (
    <Caption style={{ marginBottom: space.sm }}>
        {hasSpareMoney(plan)
            ? 'Each debt gets its bill. Your extra, rollover and one-offs go to the top one first. Move a debt, and the list stays as you leave it.'
            : 'Minimum-only has no extra to send down a list. A move starts using your extra.'}
    </Caption>
);

const Verdict = ({ outlook, lastMove, money }) => {
    const { tone, text } = orderVerdict(outlook, money);
    const spoken = [lastMove, text].filter(Boolean).join('. ');
    return (
        <View accessible testID="order verdict" {...useLive(spoken)}>
            {lastMove && <Caption>{lastMove}</Caption>}
            <Strong $tone={tone}>{text}</Strong>
            <Caption>{projectionLine(outlook.active, money)}</Caption>
        </View>
    );
};

const Order = ({ household }) => {
    const money = useSelector(selectMoney);
    const { plan, reorder, undo } = useOrdering(household, useSelector(selectPlan));
    const [movedId, setMovedId] = useState(null);
    const { cramped } = useTextRoom();
    const lastTap = useRef(null);
    const outlook = outlookOf(household, plan);
    const debts = byId(household.debts);
    const marks = debtMarks(household, plan);
    const ids = targetOrder(household.loans, plan);

    const move = useLatestCallback((place, way) => {
        lastTap.current = moveFor(ids, lastTap.current, { place, way, at: performance.now() });
        const { id, to } = lastTap.current;
        if (ids[to] === id) return false;
        setMovedId(id);
        reorder(movedTo(household, plan, id, to));
        return ids[place] === id;
    });
    const replace = (ordering) => {
        setMovedId(null);
        reorder(ordering);
    };
    const renderItem = ({ item: id, index: place }) => (
        <OrderRow
            name={inSentence(debts.get(id).saved.name)}
            detail={`${formatApr(termsToday(debts.get(id)).aprPercent)} · ${payoffPhrase(outlook.active.payoffs.get(id))}`}
            color={marks.get(id).color}
            place={place}
            count={ids.length}
            onMove={move}
        />
    );
    // It stands below the list, so that finding one moves no arrow.
    const cheaper = <CheaperOrder outlook={outlook} money={money} onApply={replace} />;
    const moved = debts.get(movedId);
    const lastMove =
        moved && `${inSentence(moved.saved.name)} is ${ids.indexOf(movedId) + 1} of ${ids.length}`;
    return (
        <>
            <FlatList
                data={ids}
                keyExtractor={String}
                renderItem={renderItem}
                ListHeaderComponent={<Intro plan={plan} />}
                ListFooterComponent={cramped ? cheaper : null}
                windowSize={3}
                contentContainerStyle={[LIST_FLOW, { paddingHorizontal: space.md }]}
            />
            <Footer>
                {!cramped && cheaper}
                <Verdict outlook={outlook} lastMove={lastMove} money={money} />
                {undo && !outlook.hasOwnOrder ? (
                    <Button label="Undo" name="Undo: bring back your order" onPress={undo} />
                ) : (
                    <Button
                        label={`Back to ${strategyInSentence(plan.strategy)}`}
                        disabled={!outlook.hasOwnOrder}
                        onPress={() => {
                            // Undo takes this button's place.
                            guardWindow();
                            replace({ strategy: plan.strategy, order: [] });
                        }}
                    />
                )}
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
