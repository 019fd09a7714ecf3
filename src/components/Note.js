import { Icon } from './Icon';
import { Row } from './layout';
import { Caption } from './text';

/** A short line behind an icon, so that its colour never speaks alone. */
export const Note = ({ icon, tone = 'muted', children, ...rest }) => (
    <Row {...rest}>
        <Icon name={icon} size={16} tone={tone} />
        <Caption $tone={tone}>{children}</Caption>
    </Row>
);
