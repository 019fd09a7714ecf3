import { FlatList } from 'react-native';
import { Eyebrow } from '../../components/display/text';
import { space } from '../../constants/theme';
import { InView, useKeysInView } from '../../hooks/useInView';
import { useListStyle } from '../../hooks/useListStyle';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLadderOrder } from '../../store/ladderSelectors';
import { selectHousehold, selectMoney } from '../../store/selectors';
import { EarlierBills } from './EarlierBills';
import { LadderHeader } from './LadderHeader';
import { NothingToPlan } from './NothingToPlan';
import { Rung } from './Rung';
import { useHeld } from './stillness';
import { useShortScreen } from './useShortScreen';

const HEADING = { marginTop: space.md, marginBottom: space.xs };
const TIGHT_HEADING = { marginTop: 6 };

const selectHasPlan = (state) => selectHousehold(state).debts.length > 0;
const keyOf = (id) => id;
const renderRung = ({ item }) => <Rung debtId={item} />;

/** The header over one list. Each part reads the store itself, so a tick does not redraw the list. */
export const Ladder = ({ onAsk }) => {
    const money = useVisibleSelector(selectMoney);
    const hasPlan = useVisibleSelector(selectHasPlan);
    // A rung that a tick pays off keeps its place for now.
    const order = useHeld(useVisibleSelector(selectLadderOrder));
    const isShort = useShortScreen();
    const hadPlan = useHeld(hasPlan);
    const nothingToPlan = hasPlan ? null : <NothingToPlan onAsk={onAsk} />;
    const [inView, onViewable] = useKeysInView();
    return (
        <InView value={inView}>
            <FlatList
                data={order}
                keyExtractor={keyOf}
                renderItem={renderRung}
                initialNumToRender={6}
                windowSize={5}
                onViewableItemsChanged={onViewable}
                contentContainerStyle={useListStyle({ overTabs: true })}
                ListHeaderComponent={
                    <>
                        <LadderHeader
                            hasDebts={order.length > 0}
                            hasPlan={hasPlan}
                            money={money}
                            onAsk={onAsk}
                        />
                        <EarlierBills money={money} onAsk={onAsk} />
                        {hadPlan ? (
                            <Eyebrow
                                role="heading"
                                aria-level={2}
                                $tone="muted"
                                style={isShort ? TIGHT_HEADING : HEADING}
                            >
                                Payoff order
                            </Eyebrow>
                        ) : (
                            nothingToPlan
                        )}
                    </>
                }
                ListFooterComponent={hadPlan ? nothingToPlan : null}
            />
        </InView>
    );
};
