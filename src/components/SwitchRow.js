import { styled } from 'styled-components/native';
import { color, radius } from '../constants/theme';
import { Fill, Row } from './layout';
import { Caption, Strong } from './text';
import { Touchable } from './Touchable';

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
export const SwitchRow = ({ label, hint, value, onChange }) => (
    <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        onPress={() => onChange(!value)}
    >
        <Row>
            <Fill>
                <Strong>{label}</Strong>
                <Caption>{hint}</Caption>
            </Fill>
            <Track $on={value}>
                <Knob />
            </Track>
        </Row>
    </Touchable>
);
