import { memo } from 'react';
import { styled } from 'styled-components/native';
import { color, radius } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Wrap } from '../frame/layout';
import { Caption } from '../display/text';
import { Touchable } from './Touchable';

const Chip = styled(Touchable)`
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

/** One choice among `options`, each `{ value, label, icon, disabled }`. */
export const Chips = memo(function Chips({ label, options, value, onChange, chipStyle }) {
    return (
        <Wrap role="radiogroup" aria-label={label}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Chip
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={chosen}
                        disabled={option.disabled}
                        $chosen={chosen}
                        style={chipStyle}
                        onPress={() => onChange(option.value)}
                    >
                        {option.icon && (
                            <Icon
                                name={option.icon}
                                size={16}
                                tone={chosen ? 'ground' : 'accent'}
                            />
                        )}
                        <Caption $tone={chosen ? 'ground' : 'text'}>{option.label}</Caption>
                    </Chip>
                );
            })}
        </Wrap>
    );
});
