import { memo } from 'react';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/text';
import { Fill, Lines, Row } from '../../components/frame/layout';
import { useTextRoom } from '../../hooks/useTextRoom';

/** A line of advice beside the button that gives the field `name` this `value`. */
export const Suggestion = memo(function Suggestion(props) {
    const { children, label, kind, name, value, onChange } = props;
    const { cramped } = useTextRoom();
    const advice = <Caption>{children}</Caption>;
    const button = <Button kind={kind} label={label} onPress={() => onChange(value, name)} />;
    return cramped ? (
        <Lines>
            {advice}
            {button}
        </Lines>
    ) : (
        <Row>
            <Fill>{advice}</Fill>
            {button}
        </Row>
    );
});
