import { View } from 'react-native';
import { SplitTrack } from '../../components/display/bars';
import { Caption } from '../../components/display/text';
import { CARD_INSET } from '../../components/frame/layout';
import { useTextRoom } from '../../hooks/useTextRoom';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLastPayment } from '../../store/selectors';
import { useHeld } from './stillness';
import { sizeToFit } from './captionFit';
import { useShortScreen } from './useShortScreen';

const ROOM_FOR_ONE_LINE = 320;
const LEAST_SIZE = 11;

/** The newest payment's split, over its bar. The first one waits until nothing is under a finger. */
export const LastPayment = ({ money }) => {
    const last = useVisibleSelector(selectLastPayment);
    const wasThere = useHeld(last !== null);
    const { room, cramped } = useTextRoom();
    const isRoomy = room >= ROOM_FOR_ONE_LINE;
    const isSqueezed = useShortScreen() && !isRoomy && !cramped;
    if (!last || !wasThere) return null;

    const amounts = money.parts([last.principalPart, last.interestPart, last.escrowPart]);
    const [label, principal, interest] = [
        isSqueezed ? 'Last' : 'Last payment',
        `${amounts[0]} principal`,
        `${amounts[1]} interest`,
    ];
    const fit = (isRoomy || isSqueezed) && {
        fontSize: Math.max(
            LEAST_SIZE,
            sizeToFit(`${label} ${principal} ${interest}`, room - CARD_INSET),
        ),
    };
    const abreast = !cramped && {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
    };
    return (
        <View testID="Last payment" style={{ gap: 2 }}>
            <View style={abreast}>
                <Caption style={fit || { width: '100%' }}>{label}</Caption>
                <Caption $tone="gain" style={fit}>
                    {principal}
                </Caption>
                <Caption $tone="cost" style={fit}>
                    {interest}
                </Caption>
            </View>
            <SplitTrack row={last} height={4} />
        </View>
    );
};
