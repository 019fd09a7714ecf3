import { IconButton } from './Button';
import { Fill, Row } from '../frame/layout';

/** A value between two arrows. `back` and `forward` are each an IconButton's props. */
export const Stepper = ({ back, forward, ...middle }) => (
    <Row>
        <IconButton icon="chevron-back" {...back} />
        <Fill style={{ alignItems: 'center' }} {...middle} />
        <IconButton icon="chevron-forward" {...forward} />
    </Row>
);
