import { LinearGradient } from 'expo-linear-gradient';
import { styled } from 'styled-components/native';
import { color } from '../constants/theme';
import { Lines, Spread } from './layout';
import { Caption } from './text';

const Track = styled.View`
    flex-direction: row;
    height: 6px;
    overflow: hidden;
    border-radius: 3px;
    background-color: ${color.hairline};
`;

const Segment = ({ colors, percent }) => (
    <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ width: `${percent}%` }}
    />
);

export const ProgressBar = ({ percent }) => (
    <Track aria-hidden>
        <Segment colors={[color.accent, color.highlight]} percent={percent} />
    </Track>
);

/** How one payment divides between principal and interest. */
export const SplitBar = ({ row: { principalPart, interestPart }, money }) => {
    const percent = Math.round((100 * principalPart) / (principalPart + interestPart));
    const [principal, interest] = money.parts([principalPart, interestPart]);
    return (
        <Lines>
            <Track aria-hidden>
                <Segment colors={[color.teal, color.gain]} percent={percent} />
                <Segment colors={[color.highlight, color.cost]} percent={100 - percent} />
            </Track>
            <Spread>
                <Caption $tone="gain">{`Principal ${principal} (${percent}%)`}</Caption>
                <Caption $tone="cost">{`Interest ${interest} (${100 - percent}%)`}</Caption>
            </Spread>
        </Lines>
    );
};
