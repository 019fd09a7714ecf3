import { Icon } from '../display/Icon';
import { Row } from '../frame/layout';
import { Caption } from '../display/text';

/** A short line behind an icon, so that its colour never speaks alone. */
export const IconCaption = ({ icon, tone = 'muted', children, ...rest }) => (
    <Row {...rest}>
        <Icon name={icon} size={16} tone={tone} />
        <Caption $tone={tone}>{children}</Caption>
    </Row>
);
