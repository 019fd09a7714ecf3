import { styled } from 'styled-components/native';
import { radius } from '../../constants/theme';
import { Figure } from './Figure';

const Disc = styled.View`
    min-width: 24px;
    min-height: 24px;
    padding-horizontal: 2px;
    align-items: center;
    justify-content: center;
    border-radius: ${radius.pill}px;
`;

/** A debt's number on its colour, from `debtMarks`. */
export const DebtMark = ({ number, color }) => (
    <Disc style={{ backgroundColor: color }}>
        <Figure size={12} tone="ground">
            {String(number)}
        </Figure>
    </Disc>
);
