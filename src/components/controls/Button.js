import { memo } from 'react';
import { styled } from 'styled-components/native';
import { color, radius, space } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Strong } from '../display/text';
import { Touchable } from './Touchable';

const KINDS = {
    primary: { tone: 'ground', backgroundColor: color.accent, borderColor: color.accent },
    secondary: { tone: 'highlight', borderColor: color.outline },
    danger: { tone: 'cost', borderColor: color.cost },
    quiet: { tone: 'highlight', borderColor: 'transparent', paddingHorizontal: space.xs },
};

const Frame = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: ${space.sm}px;
    max-width: 100%;
    padding-vertical: ${space.sm}px;
    padding-horizontal: ${space.md}px;
    border-width: 1px;
    border-radius: ${radius.control}px;
`;

/** `name` is the accessible name, where the label alone does not say enough. */
export const Button = memo(function Button({ label, name, icon, kind = 'secondary', ...rest }) {
    const { tone, ...look } = KINDS[kind];
    return (
        <Frame {...rest} aria-label={name ?? label} style={look}>
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <Strong $tone={tone}>{label}</Strong>
        </Frame>
    );
});

const Round = styled(Touchable)`
    align-items: center;
    border-radius: ${radius.pill}px;
`;

export const IconButton = memo(function IconButton({ label, icon, filled, ...rest }) {
    return (
        <Round {...rest} aria-label={label} style={filled && { backgroundColor: color.accent }}>
            <Icon name={icon} size={24} tone={filled ? 'ground' : 'accent'} />
        </Round>
    );
});
