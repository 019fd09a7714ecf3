import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Caption, Strong } from '../../../components/display/text';
import { Fill, Row } from '../../../components/frame/layout';
import { color, space } from '../../../constants/theme';
import { payoffLabel } from '../../../utils/wording';
import { useCheaperOrder } from './useCheaperOrder';

const Strip = styled(Touchable)`
    min-height: 54px;
    padding: 6px ${space.md}px;
    border-top-width: 1px;
    border-top-color: ${color.outline};
`;

/** An order that beats every column is the cheapest only once the search has found no better. */
const CheapestMark = ({ outlook }) => useCheaperOrder(outlook) === null && ' · Cheapest';

/** Under the columns: the user's own order, lit in their place, or the way back to one just ended. */
export const OwnOrderStrip = ({ outlook, money, onUndo }) => {
    const { active, cheapest, hasOwnOrder } = outlook;
    const navigation = useNavigation();
    if (!hasOwnOrder) {
        return (
            <Strip key="undo" aria-label="Undo: bring back your order" onPress={onUndo}>
                <Row>
                    <Fill>
                        <Caption role="status">Your own order has ended.</Caption>
                    </Fill>
                    <Strong $tone="highlight">Undo</Strong>
                </Row>
            </Strip>
        );
    }
    const cost = active.date ? ` · ${money(active.totalInterest)} interest` : '';
    return (
        <Strip
            testID="own order"
            style={{ backgroundColor: color.accent }}
            onPress={() => navigation.navigate('Order')}
        >
            <Row>
                <Fill>
                    <Strong $tone="ground">
                        Your own order
                        {cheapest.includes('own') && <CheapestMark outlook={outlook} />}
                    </Strong>
                    <Caption $tone="ground">{payoffLabel(active) + cost}</Caption>
                </Fill>
                <Icon name="chevron-forward" tone="ground" />
            </Row>
        </Strip>
    );
};
