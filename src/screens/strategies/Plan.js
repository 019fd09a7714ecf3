import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { TableList } from '../../components/TableList';
import { Caption, Heading } from '../../components/text';
import { space } from '../../constants/theme';
import { compareStrategies } from '../../engine';
import { useListPadding } from '../../hooks/useListPadding';
import { useTrailing } from '../../hooks/useTrailing';
import { Goal } from './Goal';
import { Overview } from './Overview';
import { Rollovers } from './Rollovers';
import { monthTable } from './trail/monthTable';
import { Trail } from './trail/Trail';
import { bandsOf } from './trail/trailModel';

const Floating = styled.View`
    position: absolute;
    align-self: center;
`;

const TABLE_TITLE = (
    <View>
        <Heading>Month by month</Heading>
        <Caption>Gold marks a debt that gets more than its own payment.</Caption>
    </View>
);

/** Everything on Strategies, in the order that a borrower would ask for it. */
export const Plan = memo(function Plan({
    debts,
    money,
    saveExtra,
    strategy,
    extra,
    freed,
    targetId,
}) {
    const results = useMemo(() => {
        const plan = { strategy, extra, freed, targetId };
        return { debts, plan, comparison: compareStrategies(debts, plan) };
    }, [debts, strategy, extra, freed, targetId]);

    // The chart and the table are further down, so they are drawn after the figures in view.
    const drawn = useTrailing(results);
    const bands = useMemo(() => bandsOf(drawn.debts, drawn.comparison.active), [drawn]);
    const table = useMemo(() => monthTable(bands, money), [bands, money]);

    const list = useRef(null);
    const chart = useRef(null);
    const [jumped, setJumped] = useState(false);
    const { paddingBottom } = useListPadding({ overTabs: true });
    useScrollToTop(list);
    const showMonth = useCallback(
        (month) => {
            list.current.showRow(table.rowOf(month));
            setJumped(true);
        },
        [table],
    );

    return (
        <>
            <TableList ref={list} table={table} overTabs onContentInView={() => setJumped(false)}>
                <Stack>
                    <Overview {...results} money={money} saveExtra={saveExtra} />
                    <Rollovers money={money} />
                    <Goal debts={debts} freed={freed} money={money} />
                    <View ref={chart} collapsable={false}>
                        <Trail
                            debts={drawn.debts}
                            comparison={drawn.comparison}
                            bands={bands}
                            money={money}
                            onShowMonth={showMonth}
                        />
                    </View>
                    {TABLE_TITLE}
                </Stack>
            </TableList>
            {jumped && (
                <Floating style={{ bottom: paddingBottom - space.md }}>
                    <Button
                        kind="primary"
                        icon="arrow-up"
                        label="Back to the chart"
                        onPress={() => list.current.showPart(chart.current)}
                    />
                </Floating>
            )}
        </>
    );
});
