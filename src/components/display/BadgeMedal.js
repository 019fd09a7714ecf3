import { useSelector } from 'react-redux';
import { styled } from 'styled-components/native';
import { color } from '../../constants/theme';
import { selectMotion } from '../../store/selectors';
import { Icon } from './Icon';
import { Pulse } from './Pulse';

const Disc = styled.View`
    width: 48px;
    height: 48px;
    align-items: center;
    justify-content: center;
    border-radius: 24px;
    background-color: ${({ $locked }) => ($locked ? color.raised : color.accent)};
`;

export const BadgeMedal = ({ icon, locked }) => {
    const motion = useSelector(selectMotion);
    const disc = (
        <Disc $locked={locked}>
            <Icon
                name={locked ? 'lock-closed' : icon}
                size={24}
                tone={locked ? 'muted' : 'ground'}
            />
        </Disc>
    );
    return motion && !locked ? <Pulse seconds={3}>{disc}</Pulse> : disc;
};
