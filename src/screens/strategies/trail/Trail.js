import { memo, useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Card, CARD_INSET } from '../../../components/layout';
import { Caption, Heading } from '../../../components/text';
import { sumOf } from '../../../engine';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { counted, inSentence, payoffPhrase } from '../../../utils/wording';
import { chartGeometry } from './chartGeometry';
import { Legend } from './Legend';
import { MonthReadout } from './MonthReadout';
import { TrailChart } from './TrailChart';
import { dwarfingDebt, monthNames } from './trailModel';

// The chart shows every debt (null), all but the largest, or the one debt with a given id.
const ALL_BUT_LARGEST = 'all but the largest';

const summaryOf = (bands, money) => {
    const total = sumOf(
        bands.map(({ debt }) => debt),
        'balance',
    );
    const ends = [...new Set([bands[0], bands.at(-1)])].map(
        ({ debt, payoff }) => `${debt.name}: ${payoffPhrase(payoff)}.`,
    );
    return `Chart of ${counted(bands.length, 'debt')}, from ${money(total)} today. ${ends.join(' ')}`;
};

export const Trail = memo(function Trail({ debts, bands, comparison, money, onShowMonth }) {
    const { active, columns } = comparison;
    const width = useTextRoom().width - CARD_INSET;
    const [picked, setPicked] = useState(1);
    const [view, setView] = useState(null);

    const alone = debts.find(({ id }) => id === view);
    const largest = useMemo(() => dwarfingDebt(debts), [debts]);
    const views = useMemo(() => {
        const options = [{ value: null, label: 'All debts' }];
        if (largest)
            options.push({ value: ALL_BUT_LARGEST, label: `Without ${inSentence(largest.name)}` });
        if (alone) options.push({ value: alone.id, label: `Only ${inSentence(alone.name)}` });
        return options;
    }, [largest, alone]);
    const chosen = views.some(({ value }) => value === view) ? view : null;

    const { shown, geometry, labels } = useMemo(() => {
        const drawn = bands.filter(({ debt }) =>
            chosen === ALL_BUT_LARGEST ? debt !== largest : chosen === null || debt.id === chosen,
        );
        const shape = chartGeometry(
            drawn,
            drawn.map(({ index }) => columns.minimum.trails[index]),
            width,
        );
        const hasMiddle = shape.months >= 8 && width > 200;
        return {
            shown: drawn,
            geometry: shape,
            labels: {
                summary: summaryOf(drawn, money),
                endLabel: monthNames(drawn, shape.months).at(-1),
                middleLabel: hasMiddle && monthNames(drawn, Math.floor(shape.months / 2)).at(-1),
            },
        };
    }, [bands, chosen, largest, columns, width, money]);
    const month = Math.min(picked, geometry.months);
    const showMinimum = active !== columns.minimum;

    return (
        <Card>
            <Heading>Balance trail</Heading>
            {views.length > 1 && (
                <Chips
                    label="Debts on the chart"
                    options={views}
                    value={chosen}
                    onChange={setView}
                />
            )}
            <TrailChart
                {...{ geometry, width, month, showMinimum }}
                {...labels}
                onMonth={setPicked}
            />
            {showMinimum && <Caption $tone="cost">Dashed: owed under minimum-only</Caption>}
            <MonthReadout
                bands={shown}
                month={month}
                months={geometry.months}
                onMonth={setPicked}
                money={money}
            />
            <Legend
                bands={bands}
                month={month}
                aloneId={alone?.id}
                onAlone={setView}
                money={money}
            />
            <Button label={`Show month ${month} in the table`} onPress={() => onShowMonth(month)} />
        </Card>
    );
});
