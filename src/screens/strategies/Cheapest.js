import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { Row } from '../../components/frame/layout';
import { space } from '../../constants/theme';

export const Cheapest = ({ tone = 'gain' }) => (
    <Row testID="cheapest" style={{ gap: space.xs }}>
        <Icon name="checkmark-circle" size={14} tone={tone} />
        <Caption $tone={tone}>Cheapest</Caption>
    </Row>
);
