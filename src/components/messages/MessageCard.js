import { styled } from 'styled-components/native';
import { space } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Card } from '../frame/layout';
import { Body, Heading } from '../display/text';

const Centred = styled(Card)`
    align-items: center;
    padding-vertical: ${space.lg}px;
`;

/** Stands in for content that is not there, and says what to do next. */
export const MessageCard = ({ icon, title, message, children }) => (
    <Centred>
        <Icon name={icon} size={40} />
        <Heading $centred>{title}</Heading>
        <Body $tone="muted" $centred>
            {message}
        </Body>
        {children}
    </Centred>
);
