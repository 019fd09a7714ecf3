import { Icon } from './Icon';
import { Row } from './layout';
import { Caption } from './text';

/** Marks figures that wait on bills from earlier months. */
export const OutOfDate = () => (
    <Row testID="out of date">
        <Icon name="time-outline" size={16} tone="highlight" />
        <Caption $tone="highlight">Out of date: bills from earlier months are still open.</Caption>
    </Row>
);
