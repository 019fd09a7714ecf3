import { FlatList } from 'react-native';
import { Eyebrow } from '../../components/display/text';
import { space } from '../../constants/theme';
import { byId } from '../../engine';
import { useListPadding } from '../../hooks/useListPadding';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLadder, selectMonth } from '../../store/ladderSelectors';
import { selectMoney, selectUnlocks } from '../../store/selectors';
import { EarlierBills } from './EarlierBills';
import { LadderHeader } from './LadderHeader';
import { NothingToPlan } from './NothingToPlan';
import { Rung } from './Rung';
import { useHeld } from './stillness';
import { useMarking } from './useMarking';

const hasPlan = (rungs) => rungs.some(({ rank }) => rank);

/** The header over one list of rungs. `onTick` holds it still, and `onAsk` lets it settle. */
export const Ladder = ({ onTick, onAsk }) => {
    const rungs = useVisibleSelector(selectLadder);
    const month = useVisibleSelector(selectMonth);
    const money = useVisibleSelector(selectMoney);
    const marking = useMarking(month, onTick);
    // A rung that a tick pays off keeps its place for now, and a new badge waits for room.
    const placed = useHeld(rungs);
    const unlocks = useHeld(useVisibleSelector(selectUnlocks));
    const current = byId(rungs);
    return (
        <FlatList
            data={placed.flatMap(({ id }) => current.get(id) ?? [])}
            renderItem={({ item }) => (
                <Rung
                    rung={item}
                    month={month.month}
                    unlocks={unlocks}
                    money={money}
                    marking={marking}
                />
            )}
            initialNumToRender={6}
            windowSize={5}
            contentContainerStyle={useListPadding({ overTabs: true })}
            ListHeaderComponent={
                <>
                    <LadderHeader
                        hasDebts={rungs.length > 0}
                        month={month}
                        money={money}
                        onAsk={onAsk}
                        onMarkAll={marking.markAll}
                        onUndoAll={marking.undoAll}
                    />
                    <EarlierBills money={money} onAsk={onAsk} />
                    {hasPlan(placed) ? (
                        <Eyebrow
                            role="heading"
                            aria-level={2}
                            $tone="muted"
                            style={{ marginTop: space.md, marginBottom: space.xs }}
                        >
                            Payoff order
                        </Eyebrow>
                    ) : (
                        !hasPlan(rungs) && <NothingToPlan onAsk={onAsk} />
                    )}
                </>
            }
            ListFooterComponent={
                hasPlan(placed) && !hasPlan(rungs) ? <NothingToPlan onAsk={onAsk} /> : null
            }
        />
    );
};
