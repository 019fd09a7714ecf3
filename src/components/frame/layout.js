import { styled } from 'styled-components/native';
import { color, radius, space } from '../../constants/theme';

export const Stack = styled.View`
    gap: ${space.md}px;
`;

export const Lines = styled.View`
    gap: ${space.xs}px;
`;

export const Row = styled.View`
    flex-direction: row;
    align-items: center;
    gap: ${space.sm}px;
`;

export const Wrap = styled(Row)`
    flex-wrap: wrap;
`;

/** Two ends of a line. The second drops below when they do not fit. */
export const Spread = styled(Wrap)`
    justify-content: space-between;
    row-gap: 0px;
`;

export const Fill = styled.View`
    flex: 1;
    min-width: 0px;
`;

export const Card = styled.View`
    gap: 12px;
    padding: ${space.md}px;
    border: 1px solid ${color.hairline};
    border-radius: ${radius.card}px;
    background-color: ${color.surface};
`;

/** What a card's border and padding take from the width. */
export const CARD_INSET = 2 * (space.md + 1);

export const Divider = styled.View`
    height: 1px;
    background-color: ${color.hairline};
`;
