import { createContext } from 'react';
import { styled } from 'styled-components/native';
import { Row, Stack } from '../../components/frame/layout';
import { useTextRoom } from '../../hooks/useTextRoom';

// What two `wide` fields need: a date, or a balance in the millions.
const ROOM_FOR_WIDE = 330;

const Abreast = styled(Row)`
    align-items: flex-start;
`;

export const SharesLine = createContext(false);

/** Whether a Pair has no room to stand side by side. */
export const useStacked = (wide) => {
    const { room, cramped } = useTextRoom();
    return cramped || (wide && room < ROOM_FOR_WIDE);
};

/** Two fields side by side, where they fit. A missing one leaves the line to the other. */
export const Pair = ({ wide, children }) => {
    const stacked = useStacked(wide);
    const Line = stacked ? Stack : Abreast;
    return (
        <SharesLine value={!stacked}>
            <Line>{children}</Line>
        </SharesLine>
    );
};
