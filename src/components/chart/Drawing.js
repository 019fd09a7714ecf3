import { memo } from 'react';
import Svg, { Line, Path, Rect, Text } from 'react-native-svg';
import { color, font } from '../../constants/theme';
import { formatRough } from '../../utils/money';
import { PLOT } from './plot';

/**
 * All that a chart draws. A part with a `label` is named in the key.
 *
 * @typedef {object} Picture
 * @property {object} plot From `plotOf`.
 * @property {{ path, color, label? }[]} areas
 * @property {{ path, color, label }[]} lines Dashed, over the areas.
 * @property {{ path, color, label, shape }[]} marks Under the baseline.
 * @property {{ label, left, width, at, color }[]} markers Above the plot, each pointing to `at`.
 * @property {{ start, middle?, end }} dates
 */

const AXIS_TEXT = { fontFamily: font.regular, fontSize: 11, fill: color.muted };

// In less, the first date starts under the axis, to stay clear of the last.
const ROOM_FOR_DATES = 160;

const Gridline = memo(function Gridline({ cents, y, width }) {
    return (
        <>
            <Line x1={PLOT.left} x2={width - PLOT.right} y1={y} y2={y} stroke={color.hairline} />
            <Text {...AXIS_TEXT} x={PLOT.left - 6} y={y + 4} textAnchor="end">
                {formatRough(cents)}
            </Text>
        </>
    );
});

const DateLabel = ({ x, anchor, children }) => (
    <Text {...AXIS_TEXT} x={x} y={PLOT.height - 4} textAnchor={anchor}>
        {children}
    </Text>
);

const Marker = ({ label, left, width, color: fill }) => (
    <>
        <Rect x={left} width={width} height={20} rx={10} fill={fill ?? color.text} />
        <Text
            x={left + width / 2}
            y={14}
            textAnchor="middle"
            fontFamily={font.bold}
            fontSize={11}
            fill={color.ground}
        >
            {label}
        </Text>
    </>
);

const leader = ({ left, width, at }) => `M${left + width / 2},20L${at},${PLOT.top}V${PLOT.bottom}`;

export const Drawing = ({ picture: { plot, areas, lines, marks, markers, dates } }) => (
    <Svg width={plot.width} height={PLOT.height} pointerEvents="none">
        {plot.ticks.map((tick) => (
            <Gridline key={tick.cents} {...tick} width={plot.width} />
        ))}
        {areas.map((area) => (
            <Path key={area.color} d={area.path} fill={area.color} />
        ))}
        {lines.map((line) => (
            <Path
                key={line.label}
                d={line.path}
                fill="none"
                stroke={line.color}
                strokeWidth={2}
                strokeDasharray="6 4"
            />
        ))}
        <Path
            d={markers.map(leader).join('')}
            fill="none"
            stroke={color.text}
            strokeOpacity={0.4}
            strokeDasharray="2 3"
        />
        {marks.map((mark) => (
            <Path key={mark.label} d={mark.path} fill={mark.color} />
        ))}
        {markers.map((marker, i) => (
            <Marker key={i} {...marker} />
        ))}
        <DateLabel x={plot.width < ROOM_FOR_DATES ? 0 : PLOT.left} anchor="start">
            {dates.start}
        </DateLabel>
        {dates.middle && (
            <DateLabel x={plot.x(Math.floor(plot.months / 2))} anchor="middle">
                {dates.middle}
            </DateLabel>
        )}
        <DateLabel x={plot.width} anchor="end">
            {dates.end}
        </DateLabel>
    </Svg>
);
