import { memo } from 'react';
import { styled } from 'styled-components/native';
import { color, radius } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Wrap } from '../frame/layout';
import { Caption } from '../display/text';
import { Touchable } from './Touchable';

const Frame = styled(Touchable)`
    flex-direction: row;
    flex-grow: 1;
    align-items: center;
    gap: 6px;
    max-width: 100%;
    padding-horizontal: 10px;
    border: 1px solid ${color.hairline};
    border-radius: ${radius.control}px;
    background-color: ${({ $chosen }) => ($chosen ? color.accent : color.surface)};
`;

/** One thing to choose: a `role` of radio, or of checkbox where several can be. */
export const Chip = ({ label, icon, chosen, ...rest }) => (
    <Frame {...rest} aria-label={label} aria-checked={chosen} $chosen={chosen}>
        {icon && <Icon name={icon} size={16} tone={chosen ? 'ground' : 'accent'} />}
        <Caption $tone={chosen ? 'ground' : 'text'}>{label}</Caption>
    </Frame>
);

/** One choice among `options`, each `{ value, label, icon, disabled }`. */
export const Chips = memo(function Chips({ label, options, value, onChange, chipStyle }) {
    return (
        <Wrap role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    chosen={option.value === value}
                    disabled={option.disabled}
                    style={chipStyle}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Wrap>
    );
});
