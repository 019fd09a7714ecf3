import { useState } from 'react';
import { Chart } from '../../components/chart/Chart';
import { ChartKey } from '../../components/chart/ChartKey';
import { MonthCursor } from '../../components/chart/MonthCursor';
import { Chips } from '../../components/controls/Chips';
import { Caption, Heading } from '../../components/display/text';
import { Card, CARD_INSET } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { owedPicture, readingsOf, seriesOf } from './owedPicture';
import { namesOf } from './verdictWording';

// A plan that ends this soon after the near view is simply shown whole.
const MONTHS_SPARED = 12;

const summaryOf = ({ nameOf, owed, now }, money) =>
    `Chart of the total owed, from ${money(owed(0))} in ${nameOf(1)} to ${money(owed(now))} today, and of the plan from here. The buttons below read each month.`;

export const OwedChart = ({ progress, money }) => {
    const width = useTextRoom().width - CARD_INSET;
    const [picked, setPicked] = useState(null);
    const [reach, setReach] = useState('near');
    const series = seriesOf(progress);
    const { now, near, end, nameOf } = series;
    // Beside a mortgage's decades, the months so far would be too thin to see.
    const isLong = end > near + MONTHS_SPARED;
    const months = isLong && reach === 'near' ? near : end;
    const month = Math.min(picked ?? now, months);
    const picture = owedPicture(series, months, width);
    const leftOut = progress.household.leftOut.map(({ saved }) => saved.name);
    return (
        <Card style={{ gap: space.sm }}>
            <Heading>Total owed</Heading>
            <Chart
                picture={picture}
                summary={summaryOf(series, money)}
                month={month}
                onMonth={setPicked}
            />
            <ChartKey picture={picture} />
            {leftOut.length > 0 && <Caption>{`The total includes ${namesOf(leftOut)}.`}</Caption>}
            {isLong && (
                <Chips
                    label="How far the chart goes"
                    options={[
                        { value: 'near', label: `To ${nameOf(near)}` },
                        { value: 'end', label: 'To the end' },
                    ]}
                    value={reach}
                    onChange={setReach}
                />
            )}
            <MonthCursor
                title={nameOf(month)}
                caption={month === now ? 'This month' : 'At month’s end'}
                readings={readingsOf(series, month, money)}
                month={month}
                months={months}
                onMonth={setPicked}
            />
        </Card>
    );
};
