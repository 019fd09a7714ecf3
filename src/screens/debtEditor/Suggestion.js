import { memo } from 'react';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/text';
import { Fill, Row } from '../../components/frame/layout';

/** A line of advice beside the button that gives the field `name` this `value`. */
export const Suggestion = memo(function Suggestion(props) {
    const { children, label, kind, name, value, onChange } = props;
    return (
        <Row>
            <Fill>
                <Caption>{children}</Caption>
            </Fill>
            <Button kind={kind} label={label} onPress={() => onChange(value, name)} />
        </Row>
    );
});
