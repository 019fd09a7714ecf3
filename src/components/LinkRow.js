import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Caption, Strong } from './text';
import { Touchable } from './Touchable';

export const LinkRow = ({ label, hint, icon = 'chevron-forward', ...rest }) => (
    <Touchable aria-label={label} accessibilityHint={hint} {...rest}>
        <Row>
            <Fill>
                <Strong>{label}</Strong>
                <Caption>{hint}</Caption>
            </Fill>
            {icon && <Icon name={icon} />}
        </Row>
    </Touchable>
);
