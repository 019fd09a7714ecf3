import { Fill, Row, Stack } from '../components/layout';
import { useTextRoom } from '../hooks/useTextRoom';

// What two `wide` fields need: a date, or a balance in the millions.
const ROOM_FOR_WIDE = 330;

/** Two fields side by side, where they fit. A missing one leaves the line to the other. */
export const Pair = ({ wide, children: [first, second] }) => {
    const { room, cramped } = useTextRoom();
    const stacked = cramped || (wide && room < ROOM_FOR_WIDE);
    const [Line, Place] = stacked ? [Stack, Stack] : [Row, Fill];
    return (
        <Line style={!stacked && { alignItems: 'flex-start' }}>
            {first && <Place>{first}</Place>}
            {second && <Place>{second}</Place>}
        </Line>
    );
};
