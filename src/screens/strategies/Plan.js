import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { useListPadding } from '../../components/Screen';
import { TableList } from '../../components/TableList';
import { Body, Caption, Heading } from '../../components/text';
import { compareStrategies } from '../../engine';
import { ExtraField } from './ExtraField';
import { Goal } from './Goal';
import { Hero } from './Hero';
import { Rollovers } from './Rollovers';
import { StrategyColumns } from './StrategyColumns';
import { ThisMonth } from './ThisMonth';
import { tradeOff } from './tradeOff';
import { monthTable } from './trail/monthTable';
import { Trail } from './trail/Trail';
import { bandsOf } from './trail/trailModel';

const Floating = styled.View`
    position: absolute;
    align-self: center;
`;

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
    const { plan, comparison, bands, table } = useMemo(() => {
        const options = { strategy, extra, freed, targetId };
        const compared = compareStrategies(debts, options);
        const retiring = bandsOf(debts, compared.active);
        return {
            plan: options,
            comparison: compared,
            bands: retiring,
            table: monthTable(retiring, compared.active.monthsRun, money),
        };
    }, [debts, money, strategy, extra, freed, targetId]);

    const list = useRef(null);
    const chartTop = useRef(0);
    const [jumped, setJumped] = useState(false);
    const { paddingBottom } = useListPadding({ overTabs: true });
    useScrollToTop(list);

    return (
        <>
            <TableList ref={list} table={table} overTabs onHeaderInView={() => setJumped(false)}>
                <Stack>
                    <Hero
                        comparison={comparison}
                        target={debts.find(({ id }) => id === targetId)}
                        money={money}
                    />
                    <ExtraField
                        saveExtra={saveExtra}
                        money={money}
                        hint={
                            freed > 0
                                ? `Plus ${money(freed)} freed by debts you have paid off.`
                                : 'On top of your payments. Minimum-only ignores it.'
                        }
                    />
                    <StrategyColumns comparison={comparison} strategy={strategy} money={money} />
                    <Body testID="trade-off">{tradeOff(comparison, plan, money)}</Body>
                    <ThisMonth {...{ debts, plan, comparison, money }} />
                    <Rollovers money={money} />
                    <Goal debts={debts} freed={freed} money={money} />
                    <View onLayout={({ nativeEvent }) => (chartTop.current = nativeEvent.layout.y)}>
                        <Trail
                            {...{ debts, bands, comparison, money }}
                            onShowMonth={(month) => {
                                list.current.showRow(table.rowOf(month));
                                setJumped(true);
                            }}
                        />
                    </View>
                    <View>
                        <Heading>Month by month</Heading>
                        <Caption>Gold marks a debt that gets more than its own payment.</Caption>
                    </View>
                </Stack>
            </TableList>
            {jumped && (
                <Floating style={{ bottom: paddingBottom - 16 }}>
                    <Button
                        kind="primary"
                        icon="arrow-up"
                        label="Back to the chart"
                        onPress={() => list.current.scrollTo(chartTop.current)}
                    />
                </Floating>
            )}
        </>
    );
});
