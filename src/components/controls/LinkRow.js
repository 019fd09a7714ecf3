import { Icon } from '../display/Icon';
import { Fill, Row } from '../frame/layout';
import { Caption, Strong } from '../display/text';
import { Touchable } from './Touchable';

/** A label and hint that can be tapped. It ends in an icon, or in its children. */
export const LinkRow = ({ label, hint, icon = 'chevron-forward', children, ...rest }) => (
    <Touchable aria-label={label} accessibilityHint={hint} {...rest}>
        <Row>
            <Fill>
                <Strong>{label}</Strong>
                <Caption>{hint}</Caption>
            </Fill>
            {children ?? (icon && <Icon name={icon} />)}
        </Row>
    </Touchable>
);
