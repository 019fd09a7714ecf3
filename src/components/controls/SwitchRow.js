import { styled } from 'styled-components/native';
import { color, radius } from '../../constants/theme';
import { LinkRow } from './LinkRow';

const Track = styled.View`
    width: 46px;
    padding: 2px;
    border-radius: ${radius.pill}px;
    background-color: ${({ $on }) => ($on ? color.accent : color.raised)};
    border: 1px solid ${color.outline};
    align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
`;

const Knob = styled.View`
    width: 22px;
    height: 22px;
    border-radius: 11px;
    background-color: ${color.text};
`;

/** The whole row is the switch, which makes a larger target than the system's. */
export const SwitchRow = ({ value, onChange, ...words }) => (
    <LinkRow {...words} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
        <Track $on={value}>
            <Knob />
        </Track>
    </LinkRow>
);
