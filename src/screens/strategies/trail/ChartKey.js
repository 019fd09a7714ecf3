import Svg, { Path } from 'react-native-svg';
import { Row, Wrap } from '../../../components/frame/layout';
import { Caption } from '../../../components/display/text';
import { color, space } from '../../../constants/theme';
import { MARKS } from './eventMarks';

const Entry = ({ label, ...drawing }) => (
    <Row style={{ gap: space.xs }}>
        <Svg width={16} height={12} aria-hidden>
            <Path {...drawing} />
        </Svg>
        <Caption>{label}</Caption>
    </Row>
);

/** Names what is drawn over the balances. */
export const ChartKey = ({ marks, minimumLine }) => (
    <Wrap testID="chart key" style={{ columnGap: space.md, rowGap: 0 }}>
        {minimumLine !== '' && (
            <Entry label="Minimum-only" d="M0,6h6m4,0h6" stroke={color.cost} strokeWidth={2} />
        )}
        {marks.map(({ kind }) => {
            const { label, shape, fill } = MARKS[kind];
            return <Entry key={kind} label={label} d={`M8,1${shape}`} fill={fill} />;
        })}
    </Wrap>
);
