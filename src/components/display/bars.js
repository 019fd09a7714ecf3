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

export const ProgressBar = ({ percent, style }) => (
    <Track aria-hidden style={style}>
        <View style={{ width: `${percent}%`, backgroundColor: color.accent }} />
    </Track>
);

const ABREAST = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' };

const Part = ({ label, tone, end, children }) => (
    <View style={end && { alignItems: 'flex-end' }}>
        <Caption $tone={tone}>{label}</Caption>
        <Caption $tone={tone}>{children}</Caption>
    </View>
);

/** The whole percents of a payment that are principal and interest. One that is neither has none. */
const sharesOf = ({ principalPart, interestPart }) => {
    const total = principalPart + interestPart;
    // A lender's payoff below the balance has negative interest.
    const principal = total && Math.min(100, Math.round((100 * principalPart) / total));
    return [principal, total && 100 - principal];
};

export const SplitTrack = ({ row, height }) => {
    const [principal, interest] = sharesOf(row);
    return (
        <Track aria-hidden style={height && { height }}>
            <Segment colors={[color.teal, color.gain]} percent={principal} />
            <Segment colors={[color.highlight, color.cost]} percent={interest} />
        </Track>
    );
};

/** How one payment divides between principal and interest. */
export const SplitBar = ({ row, money }) => {
    const { cramped } = useTextRoom();
    const shares = sharesOf(row);
    const amounts = money.parts([row.principalPart, row.interestPart, row.escrowPart]);
    return (
        <Lines>
            <SplitTrack row={row} />
            <View style={!cramped && ABREAST}>
                <Part label="Principal" tone="gain">{`${amounts[0]} (${shares[0]}%)`}</Part>
                <Part
                    label="Interest"
                    tone="cost"
                    end={!cramped}
                >{`${amounts[1]} (${shares[1]}%)`}</Part>
            </View>
        </Lines>
    );
};
