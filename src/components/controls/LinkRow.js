import { Icon } from '../display/Icon';
import { Fill, Row } from '../frame/layout';
import { Caption, Strong } from '../display/text';
import { Touchable } from './Touchable';

/** A label and hint that can be tapped. It may start with a `mark`, and ends in an icon or its children. */
export const LinkRow = ({
    label,
    hint,
    tone,
    mark,
    icon = 'chevron-forward',
    children,
    ...rest
}) => (
    <Touchable aria-label={label} accessibilityHint={hint} {...rest}>
        <Row>
            {mark}
            <Fill>
                <Strong>{label}</Strong>
                <Caption $tone={tone}>{hint}</Caption>
            </Fill>
            {children ?? (icon && <Icon name={icon} />)}
        </Row>
    </Touchable>
);
