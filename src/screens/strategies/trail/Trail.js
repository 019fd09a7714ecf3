import { useImperativeHandle, useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { Chips } from '../../../components/controls/Chips';
import { Card, CARD_INSET } from '../../../components/frame/layout';
import { Caption, Heading } from '../../../components/display/text';
import { totalBalance } from '../../../engine';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { monthName } from '../../../utils/dates';
import { counted, inSentence, payoffPhrase } from '../../../utils/wording';
import { chartGeometry } from './chartGeometry';
import { ChartKey } from './ChartKey';
import { Legend } from './Legend';
import { MonthReadout } from './MonthReadout';
import { TrailChart } from './TrailChart';

const summaryOf = (bands, money) => {
    const total = totalBalance(bands.map(({ debt }) => debt));
    const ends = [...new Set([bands[0], bands.at(-1)])].map(
        ({ debt, payoff }) => `${inSentence(debt.saved.name)}: ${payoffPhrase(payoff)}.`,
    );
    return `Chart of ${counted(bands.length, 'debt')}, from ${money(total)} today. ${ends.join(' ')}`;
};

const chartOf = (trail, width, money) => {
    const geometry = chartGeometry(trail, width);
    const nameOf = (month) => monthName(trail.startMonth + month - 1);
    const hasMiddle = geometry.months >= 8 && width > 200;
    return {
        geometry,
        width,
        summary: summaryOf(trail.shown, money),
        endLabel: nameOf(geometry.months),
        middleLabel: hasMiddle && nameOf(Math.floor(geometry.months / 2)),
    };
};

/** The chart of a `chartedTrail`, and its debts in the month under the cursor, which `ref` can move. */
export const Trail = ({ ref, trail, money, onView, onShowMonth }) => {
    const { views, view, bands } = trail;
    const width = useTextRoom().width - CARD_INSET;
    const [picked, setPicked] = useState(1);
    useImperativeHandle(ref, () => ({ moveTo: setPicked }), []);
    const chart = chartOf(trail, width, money);
    const month = Math.min(picked, trail.months);
    return (
        <Card>
            <Heading>Balance trail</Heading>
            {views.length > 1 && (
                <Chips
                    label="Debts on the chart"
                    options={views}
                    value={view.value}
                    onChange={onView}
                />
            )}
            <TrailChart {...chart} month={month} onMonth={setPicked} />
            <ChartKey marks={chart.geometry.marks} minimumLine={chart.geometry.minimumLine} />
            {chart.geometry.months < trail.months && (
                <Caption $tone="cost">
                    {`The chart stops in ${chart.endLabel}. The balance keeps growing.`}
                </Caption>
            )}
            <MonthReadout trail={trail} month={month} onMonth={setPicked} money={money} />
            <Legend
                bands={bands}
                month={month}
                viewed={view.value}
                onAlone={onView}
                money={money}
            />
            <Button label={`Show month ${month} in the table`} onPress={() => onShowMonth(month)} />
        </Card>
    );
};
