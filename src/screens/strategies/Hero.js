import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { Stat } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { Lines, Spread } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { font, space } from '../../constants/theme';
import { dwarfingDebt } from '../../engine';
import { leftOutSet } from '../../forms/plan/leftOut';
import { useLive } from '../../hooks/useLive';
import { usePreview } from '../../hooks/usePreview';
import { useTextRoom } from '../../hooks/useTextRoom';
import { planPreviewOf } from '../../store/preview';
import { payoffLabel } from '../../utils/wording';
import { planVerdict } from './planWording';
import { shortName, shortNames } from './shortName';

const LINE_HEIGHT = 20;
// With less room, the longest saving takes three lines.
const ROOM_FOR_TWO_LINES = 350;

const Verdict = styled(Caption)`
    font-family: ${font.medium};
    font-size: 14px;
    line-height: ${LINE_HEIGHT}px;
`;

const Scope = ({ text, link }) => {
    const navigation = useNavigation();
    const { room } = useTextRoom();
    return (
        <Touchable
            testID="scope"
            style={room >= ROOM_FOR_TWO_LINES && { marginVertical: -space.sm }}
            onPress={() => navigation.navigate('PlanDebts')}
        >
            <Spread>
                <Caption $tone="text">{text}</Caption>
                <Caption $tone="highlight">{`${link} ›`}</Caption>
            </Spread>
        </Touchable>
    );
};

/** The offer to leave out a debt that dwarfs the others. `plan` may be ahead of the stored one. */
const LeaveOut = ({ debt, plan }) => {
    const { projection } = usePreview(leftOutSet(debt, true), (state, action) =>
        planPreviewOf({ ...state, data: { ...state.data, plan } }, action),
    );
    const text = projection && `Date without ${shortName(debt)}: ${payoffLabel(projection)}`;
    return text && <Scope text={text} link="Leave it out" />;
};

/** The debt-free date, and what it gains or why there is none. */
export const Hero = ({ outlook, money }) => {
    const { household, plan, active, columns } = outlook;
    const { debts, leftOut } = household;
    const { room, fontScale, cramped } = useTextRoom();
    const date = payoffLabel(active);
    const live = useLive(`Debt-free date: ${date}`);
    const { tone, text } = planVerdict(outlook, money);
    const largest = leftOut.length === 0 && dwarfingDebt(debts);
    // The height never follows the extra, or the slider below would move under the finger.
    const lines =
        (cramped ? 6 : room < ROOM_FOR_TWO_LINES ? 3 : 2) + (columns.minimum.date ? 0 : 1);
    return (
        <Lines>
            <Stat hero label="Debt-free date" value={date} {...live} />
            <Verdict
                testID="plan verdict"
                $tone={tone}
                style={{ minHeight: lines * LINE_HEIGHT * fontScale }}
            >
                {text}
            </Verdict>
            {leftOut.length > 0 && (
                <Scope text={`Leaves out ${shortNames(leftOut)}`} link="Change" />
            )}
            {largest && <LeaveOut debt={largest} plan={plan} />}
            {household.outOfDate && <OutOfDate />}
        </Lines>
    );
};
