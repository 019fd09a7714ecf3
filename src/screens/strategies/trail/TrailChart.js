import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { color, font } from '../../../constants/theme';
import { formatRough } from '../../../utils/money';
import { PLOT } from './chartGeometry';

const AXIS_TEXT = { fontFamily: font.regular, fontSize: 11, fill: color.muted };

const Gridline = ({ cents, y, width }) => (
    <>
        <Line x1={PLOT.left} x2={width - PLOT.right} y1={y} y2={y} stroke={color.hairline} />
        <Text {...AXIS_TEXT} x={PLOT.left - 6} y={y + 4} textAnchor="end">
            {formatRough(cents)}
        </Text>
    </>
);

const Marker = ({ label, left, width, color: fill }) => (
    <G>
        <Rect x={left} y={2} width={width} height={20} rx={10} fill={fill ?? color.text} />
        <Text
            x={left + width / 2}
            y={16}
            textAnchor="middle"
            fontFamily={font.bold}
            fontSize={11}
            fill={color.ground}
        >
            {label}
        </Text>
    </G>
);

const leader = ({ left, width, at }) =>
    `M${left + width / 2},22L${at},${PLOT.top - 2}V${PLOT.bottom}`;

const Drawing = ({ geometry, width, endLabel, middleLabel }) => {
    const { ticks, areas, markers, marks, minimumLine, months, x } = geometry;
    const dateLine = { ...AXIS_TEXT, y: PLOT.height - 5 };
    return (
        <Svg width={width} height={PLOT.height} pointerEvents="none">
            {ticks.map((tick) => (
                <Gridline key={tick.cents} {...tick} width={width} />
            ))}
            {areas.map((area) => (
                <Path key={area.color} d={area.path} fill={area.color} />
            ))}
            {minimumLine !== '' && (
                <Path
                    d={minimumLine}
                    fill="none"
                    stroke={color.cost}
                    strokeWidth={2}
                    strokeDasharray="6 4"
                />
            )}
            <Path
                d={markers.map(leader).join('')}
                fill="none"
                stroke={color.text}
                strokeOpacity={0.4}
                strokeDasharray="2 3"
            />
            {marks.map(({ kind, path, fill }) => (
                <Path key={kind} d={path} fill={fill} />
            ))}
            {markers.map((marker, i) => (
                <Marker key={i} {...marker} />
            ))}
            <Text {...dateLine} x={PLOT.left}>
                Now
            </Text>
            {middleLabel && (
                <Text {...dateLine} x={x(Math.floor(months / 2))} textAnchor="middle">
                    {middleLabel}
                </Text>
            )}
            <Text {...dateLine} x={width} textAnchor="end">
                {endLabel}
            </Text>
        </Svg>
    );
};

const CURSOR = {
    position: 'absolute',
    top: PLOT.top - 4,
    height: PLOT.bottom - PLOT.top + 8,
    width: 2,
    backgroundColor: color.text,
    pointerEvents: 'none',
};

/** The stacked balances. A touch or a sideways drag picks a month; a vertical one still scrolls. */
export const TrailChart = ({ summary, month, onMonth, geometry, width, endLabel, middleLabel }) => {
    const pick = ({ nativeEvent }) => onMonth(geometry.monthAt(nativeEvent.locationX));
    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            testID="chart"
            style={{ touchAction: 'pan-y', userSelect: 'none' }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={pick}
            onResponderMove={pick}
        >
            <Drawing {...{ geometry, width, endLabel, middleLabel }} />
            {month <= geometry.months && (
                <View style={[CURSOR, { transform: [{ translateX: geometry.x(month) - 1 }] }]} />
            )}
        </View>
    );
};
