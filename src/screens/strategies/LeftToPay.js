import { useNavigation } from '@react-navigation/native';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/frame/layout';
import { LinkRow } from '../../components/controls/LinkRow';
import { space } from '../../constants/theme';
import { monthList } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { monthName } from '../../utils/dates';

/** The way to the month's list, which is on the Ladder. */
export const LeftToPay = ({ outlook: { household, plan, active }, money }) => {
    const navigation = useNavigation();
    const { month, rows, leftToPay } = monthList(household, plan, active);
    const amount = money.due(leftToPay);
    const { cramped } = useTextRoom();
    const withEscrow = rows.some(({ escrow }) => escrow > 0);
    return (
        <Card style={{ paddingVertical: space.sm }}>
            <LinkRow
                testID="month link"
                label="Left to pay"
                aria-label={`Left to pay: ${amount}`}
                accessibilityHint={`Opens the list for ${monthName(month)} on the Ladder`}
                hint={`${cramped ? `${amount} in ` : ''}${monthName(month)}${withEscrow ? ', with escrow' : ''}`}
                onPress={() => navigation.navigate('Ladder')}
            >
                {!cramped && <Figure size={17}>{amount}</Figure>}
                <Icon name="chevron-forward" />
            </LinkRow>
        </Card>
    );
};
