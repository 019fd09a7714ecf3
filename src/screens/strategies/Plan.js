import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Stack } from '../../components/frame/layout';
import { Screen } from '../../components/frame/Screen';
import { TableList } from '../../components/table/TableList';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectMoney, selectPlan } from '../../store/selectors';
import { OfferNotice } from './OfferNotice';
import { useOrdering } from './order/useOrdering';
import { outlookOf } from './outlook';
import { Overview } from './Overview';
import { PlanRows } from './PlanRows';
import { monthTable } from './trail/monthTable';
import { TableTitle } from './trail/TableTitle';
import { Trail } from './trail/Trail';
import { chartedTrail } from './trail/trailModel';

/** Everything on Strategies, in the order that a borrower would ask for it. */
const PlanPage = ({ outlook, money, onChoose, onUndo }) => {
    const [view, setView] = useState(null);
    const [jumped, setJumped] = useState(false);
    const list = useRef(null);
    const chart = useRef(null);
    const title = useRef(null);
    const cursor = useRef(null);
    useScrollToTop(list);

    const showChart = () => list.current.showPart(chart.current);
    const trail = chartedTrail(outlook, view);
    // What is below the chart gives way to any input.
    const settled = useDeferredValue(outlook);
    const settledTrail = useDeferredValue(trail);
    const table = monthTable(settledTrail, money);
    const showInTable = (month) => {
        const row = table.rowOf(month);
        if (row === 0) list.current.showPart(title.current);
        else list.current.showRow(row);
        setJumped(true);
    };
    const showOnChart = ({ month }) => {
        cursor.current.moveTo(month);
        showChart();
    };

    const back = jumped && (
        <Button
            kind="quiet"
            icon="arrow-up"
            label="Chart"
            name="Back to the chart"
            onPress={showChart}
        />
    );
    return (
        <Screen title="Strategies" actions={back}>
            <TableList
                ref={list}
                table={table}
                overTabs
                onContentInView={() => setJumped(false)}
                onRowPress={showOnChart}
            >
                <Stack>
                    <Overview
                        household={outlook.household}
                        plan={outlook.plan}
                        money={money}
                        onChoose={onChoose}
                        onUndo={onUndo}
                    />
                    <OfferNotice outlook={outlook} money={money} />

                    <View ref={chart} collapsable={false}>
                        <Trail
                            ref={cursor}
                            trail={trail}
                            money={money}
                            onView={setView}
                            onShowMonth={showInTable}
                        />
                    </View>
                    <PlanRows outlook={settled} money={money} />
                    <View ref={title} collapsable={false}>
                        <TableTitle trail={settledTrail} />
                    </View>
                </Stack>
            </TableList>
        </Screen>
    );
};

export const Plan = ({ household }) => {
    const { plan, reorder, undo } = useOrdering(household, useVisibleSelector(selectPlan));
    const money = useVisibleSelector(selectMoney);
    return (
        <PlanPage
            outlook={outlookOf(household, plan)}
            money={money}
            onChoose={reorder}
            onUndo={undo}
        />
    );
};
