import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { space } from '../../constants/theme';
import { Caption } from '../display/text';
import { Row, Wrap } from '../frame/layout';

const Entry = memo(function Entry({ label, shape, color }) {
    return (
        <Row style={{ gap: space.xs, maxWidth: '100%' }}>
            <Svg width={16} height={12} aria-hidden>
                <Path d={`M8,1${shape}`} fill={color} />
            </Svg>
            <Caption>{label}</Caption>
        </Row>
    );
});

const BLOCK = 'h6v10h-12v-10Z';
const DASHES = 'm-8,4h6v2h-6Zm10,0h6v2h-6Z';

/** Names the labelled parts of a Picture. */
export const ChartKey = ({ picture: { areas, lines, marks } }) => {
    const entries = [
        ...areas.map((area) => ({ ...area, shape: BLOCK })),
        ...lines.map((line) => ({ ...line, shape: DASHES })),
        ...marks,
    ].filter(({ label }) => label);
    return (
        entries.length > 0 && (
            <Wrap testID="chart key" style={{ columnGap: space.md, rowGap: 0 }}>
                {entries.map(({ label, shape, color }) => (
                    <Entry key={label} label={label} shape={shape} color={color} />
                ))}
            </Wrap>
        )
    );
};
