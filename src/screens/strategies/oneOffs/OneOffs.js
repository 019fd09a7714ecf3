import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/display/Icon';
import { Card, Fill, Row } from '../../../components/frame/layout';
import { ShortList } from '../../../components/controls/ShortList';
import { Caption, Strong } from '../../../components/display/text';
import { Touchable } from '../../../components/controls/Touchable';
import { isPastOneOff } from '../../../engine';
import { CardTitle } from '../CardTitle';
import { oneOffTitle, oneOffVerdict } from './oneOffWording';

const OneOff = ({ oneOff, outlook, money }) => {
    const navigation = useNavigation();
    const { tone, text } = oneOffVerdict(oneOff, outlook, money);
    return (
        <Touchable
            testID="one-off"
            onPress={() => navigation.navigate('OneOff', { id: oneOff.id })}
        >
            <Row>
                <Fill>
                    <Strong>{oneOffTitle(oneOff, money)}</Strong>
                    <Caption $tone={tone}>{text}</Caption>
                </Fill>
                <Icon name="chevron-forward" />
            </Row>
        </Touchable>
    );
};

/** Soonest first, and the past ones last. */
const inOrder = (oneOffs, household) =>
    [...oneOffs].sort(
        (a, b) =>
            isPastOneOff(a, household) - isPastOneOff(b, household) ||
            a.month.localeCompare(b.month),
    );

export const OneOffs = ({ outlook, money }) => {
    const navigation = useNavigation();
    const oneOffs = inOrder(outlook.plan.oneOffs, outlook.household);
    return (
        <Card>
            <CardTitle
                title="One-off extras"
                icon="add"
                label="Add"
                name="Add a one-off extra"
                onPress={() => navigation.navigate('OneOff')}
            />
            {oneOffs.length === 0 && (
                <Caption>A tax refund or a bonus, once or every year.</Caption>
            )}
            <ShortList items={oneOffs} noun="one-offs">
                {(oneOff) => <OneOff key={oneOff.id} {...{ oneOff, outlook, money }} />}
            </ShortList>
        </Card>
    );
};
