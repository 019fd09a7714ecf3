import { Button } from '../../components/controls/Button';
import { Spread } from '../../components/frame/layout';
import { Heading } from '../../components/display/text';
import { space } from '../../constants/theme';

/** A card's heading, with its one action. The other props are that button's. */
export const CardTitle = ({ title, ...action }) => (
    <Spread style={{ marginVertical: -space.sm }}>
        <Heading>{title}</Heading>
        <Button kind="quiet" {...action} />
    </Spread>
);
