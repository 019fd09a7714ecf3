import { useTextRoom } from '../../hooks/useTextRoom';
import { Icon } from '../display/Icon';
import { Caption, Strong } from '../display/text';
import { Fill, Row } from '../frame/layout';
import { Touchable } from './Touchable';

/**
 * A label and hint that can be tapped. It may start with a `mark`, and ends in an icon or its
 * children. Under large text the mark goes, and the hint has the whole width.
 */
export const LinkRow = (props) => {
    const { label, hint, tone, mark, icon = 'chevron-forward', children, ...rest } = props;
    const { cramped } = useTextRoom();
    const caption = <Caption $tone={tone}>{hint}</Caption>;
    return (
        <Touchable aria-label={label} accessibilityHint={hint} {...rest}>
            <Row style={mark && { gap: 12 }}>
                {!cramped && mark}
                <Fill>
                    <Strong>{label}</Strong>
                    {!cramped && caption}
                </Fill>
                {children ?? (icon && <Icon name={icon} />)}
            </Row>
            {cramped && caption}
        </Touchable>
    );
};
