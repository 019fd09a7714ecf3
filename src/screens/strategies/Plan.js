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
import { outlookOf } from './outlook';
import { Overview } from './Overview';
import { PlanRows } from './PlanRows';
import { monthTable } from './trail/monthTable';
import { TableTitle } from './trail/TableTitle';
import { Trail } from './trail/Trail';
import { chartedTrail } from './trail/trailModel';

/** Everything on Strategies, in the order that a borrower would ask for it. */
export const Plan = ({ household }) => {
    const plan = useVisibleSelector(selectPlan);
    const money = useVisibleSelector(selectMoney);
    // What is below the Overview follows the stored plan, and gives way to any input.
    const settled = useDeferredValue(outlookOf(household, plan));
    const [view, setView] = useState(null);
    const [jumped, setJumped] = useState(false);
    const list = useRef(null);
    const chart = useRef(null);
    const cursor = useRef(null);
    useScrollToTop(list);

    const showChart = () => list.current.showPart(chart.current);
    const trail = chartedTrail(settled, view);
    const table = monthTable(trail, money);
    const showInTable = (month) => {
        list.current.showRow(table.rowOf(month));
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
                    <Overview household={household} money={money} />
                    <OfferNotice outlook={settled} money={money} />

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
                    <TableTitle trail={trail} />
                </Stack>
            </TableList>
        </Screen>
    );
};
