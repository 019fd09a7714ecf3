import { useDeferredValue, useImperativeHandle, useState } from 'react';
import { Chart } from '../../../components/chart/Chart';
import { ChartKey } from '../../../components/chart/ChartKey';
import { Button } from '../../../components/controls/Button';
import { Chips } from '../../../components/controls/Chips';
import { Caption, Heading } from '../../../components/display/text';
import { Card, CARD_INSET, Spread } from '../../../components/frame/layout';
import { space } from '../../../constants/theme';
import { totalBalance } from '../../../engine';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { counted, payoffPhrase } from '../../../utils/wording';
import { Legend } from './Legend';
import { MonthReadout } from './MonthReadout';
import { trailPicture } from './trailPicture';

const summaryOf = (bands, money) => {
    const total = totalBalance(bands.map(({ debt }) => debt));
    const ends = [...new Set([bands[0], bands.at(-1)])].map(
        ({ name, payoff }) => `${name}: ${payoffPhrase(payoff)}.`,
    );
    return `Chart of ${counted(bands.length, 'debt')}, from ${money(total)} today. ${ends.join(' ')}`;
};

const chartOf = (trail, width, money) => ({
    picture: trailPicture(trail, width),
    summary: summaryOf(trail.shown, money),
});

/** The chart of a `chartedTrail`, and its debts in the month under the cursor, which `ref` can move. */
export const Trail = ({ ref, trail, money, onView, onShowMonth }) => {
    const width = useTextRoom().width - CARD_INSET;
    const [picked, setPicked] = useState(1);
    useImperativeHandle(ref, () => ({ moveTo: setPicked }), []);
    const { picture, summary } = chartOf(trail, width, money);
    const month = Math.min(picked, trail.months);
    // The figures under the chart are mostly off the screen when the plan changes, so they follow.
    const settled = useDeferredValue(trail);
    const { views } = settled;
    const read = Math.min(picked, settled.months);
    return (
        <Card style={{ gap: 6, paddingTop: space.xs, paddingBottom: space.sm }}>
            <Spread>
                <Heading>Balance trail</Heading>
                <Button
                    kind="quiet"
                    icon="arrow-down"
                    label="Table"
                    name={`Show month ${month} in the table`}
                    onPress={() => onShowMonth(month)}
                />
            </Spread>
            <Chart picture={picture} summary={summary} month={month} onMonth={setPicked} />
            <ChartKey picture={picture} />
            {picture.plot.months < trail.months && (
                <Caption $tone="cost">
                    {`The chart stops in ${picture.dates.end}. The balance keeps growing.`}
                </Caption>
            )}
            {views.length > 1 && (
                <Chips
                    label="Debts on the chart"
                    options={views}
                    value={trail.view.value}
                    onChange={onView}
                />
            )}
            <MonthReadout trail={settled} month={read} onMonth={setPicked} money={money} />
            <Legend trail={settled} month={read} onAlone={onView} money={money} />
        </Card>
    );
};
