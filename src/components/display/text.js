import { styled } from 'styled-components/native';
import { color, font } from '../../constants/theme';

const type = (family, size, lineHeight, tone, more = '') => styled.Text`
    font-family: ${family};
    font-size: ${size}px;
    line-height: ${lineHeight}px;
    color: ${({ $tone = tone }) => color[$tone]};
    flex-shrink: 1;
    ${({ $centred }) => ($centred ? 'text-align: center;' : '')}
    ${more}
`;

// `$tone` names a colour of the theme.
export const Title = type(font.bold, 22, 28, 'text');
export const Subtitle = type(font.bold, 17, 24, 'text');
export const Body = type(font.regular, 15, 22, 'text');
export const Strong = type(font.medium, 15, 22, 'text');
export const Caption = type(font.regular, 13, 18, 'muted');
export const Eyebrow = type(
    font.medium,
    11,
    16,
    'accent',
    'letter-spacing: 1px; text-transform: uppercase;',
);

export const Heading = (props) => <Subtitle role="heading" aria-level={2} {...props} />;
