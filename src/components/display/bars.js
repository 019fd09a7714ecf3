import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { color } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { Lines } from '../frame/layout';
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

const ABREAST = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' };

const Part = ({ label, tone, end, children }) => (
    <View style={end && { alignItems: 'flex-end' }}>
        <Caption $tone={tone}>{label}</Caption>
        <Caption $tone={tone}>{children}</Caption>
    </View>
);

/** How one payment divides between principal and interest. Its height is the same for any. */
export const SplitBar = ({ row: { principalPart, interestPart, escrowPart }, money }) => {
    const { cramped } = useTextRoom();
    const total = principalPart + interestPart;
    const percent = total && Math.round((100 * principalPart) / total);
    const rest = total && 100 - percent;
    const [principal, interest] = money.parts([principalPart, interestPart, escrowPart]);
    return (
        <Lines>
            <Track aria-hidden>
                <Segment colors={[color.teal, color.gain]} percent={percent} />
                <Segment colors={[color.highlight, color.cost]} percent={rest} />
            </Track>
            <View style={!cramped && ABREAST}>
                <Part label="Principal" tone={total ? 'gain' : 'muted'}>
                    {total ? `${principal} (${percent}%)` : '–'}
                </Part>
                <Part label="Interest" tone={total ? 'cost' : 'muted'} end={!cramped}>
                    {total ? `${interest} (${rest}%)` : '–'}
                </Part>
            </View>
        </Lines>
    );
};
