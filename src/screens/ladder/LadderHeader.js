import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Stat } from '../../components/display/Stat';
import { Caption, Eyebrow } from '../../components/display/text';
import { Card, CARD_INSET, Divider, Row } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold, selectProjection, selectTotals } from '../../store/selectors';
import { payoffLabel } from '../../utils/wording';
import { LastPayment } from './LastPayment';
import { MonthSummary } from './MonthSummary';
import { namesOf } from './monthWording';
import { KeepsHeight } from './stillness';
import { useShortScreen } from './useShortScreen';

const DATE_ROOM = 92;

// The line is as tall as a thumb needs, but takes no more room than its words.
const REPAID = { marginTop: -9, marginBottom: -7 };

const selectBalance = (state) => selectTotals(state).balance;
const selectLeftOutNames = (state) => {
    const { leftOut } = selectHousehold(state);
    return leftOut.length > 0 && namesOf(leftOut);
};
const selectDate = (state) => payoffLabel(selectProjection(state));
const selectDateTone = (state) => {
    if (selectHousehold(state).outOfDate) return 'muted';
    return selectProjection(state).date ? 'gain' : 'cost';
};

const Balance = ({ money, ...fit }) => (
    <Figure {...fit}>{money(useVisibleSelector(selectBalance))}</Figure>
);

const DebtFree = ({ style }) => (
    <Stat
        label="Debt-free"
        value={useVisibleSelector(selectDate)}
        tone={useVisibleSelector(selectDateTone)}
        style={style}
    />
);

const Headline = ({ hasDate, isShort, money }) => {
    const leftOut = useVisibleSelector(selectLeftOutNames);
    const { room, cramped } = useTextRoom();
    const Line = cramped ? View : Row;
    const beside = hasDate && !cramped ? DATE_ROOM + space.sm : 0;
    return (
        <KeepsHeight>
            <Line style={!cramped && { alignItems: 'flex-start', justifyContent: 'space-between' }}>
                <View accessible testID="Total balance">
                    <Eyebrow>Total balance</Eyebrow>
                    <Balance
                        size={isShort ? 24 : 34}
                        room={room - CARD_INSET - beside}
                        money={money}
                    />
                </View>
                {hasDate && (
                    <DebtFree
                        style={
                            !cramped && {
                                alignItems: 'flex-end',
                                gap: isShort ? 5 : 13,
                                flexShrink: 1,
                            }
                        }
                    />
                )}
            </Line>
            {hasDate && leftOut && (
                <IconCaption testID="left out" icon="exit-outline">
                    {`The date leaves out ${leftOut}`}
                </IconCaption>
            )}
        </KeepsHeight>
    );
};

const RepaidInAll = ({ money }) => {
    const { amount, percent } = useVisibleSelector(selectTotals).repaid;
    return (
        <Caption testID="Repaid" $tone={amount > 0 ? 'text' : 'muted'}>
            {`${money(amount)} repaid in all (${percent}%)`}
        </Caption>
    );
};

const Repaid = ({ money }) => {
    const navigation = useNavigation();
    return (
        <KeepsHeight style={REPAID}>
            <Touchable
                testID="progress link"
                accessibilityHint="Opens your progress"
                style={{ gap: 2, paddingVertical: 13 }}
                onPress={() => navigation.navigate('Progress')}
            >
                <Row style={{ justifyContent: 'space-between' }}>
                    <RepaidInAll money={money} />
                    <Icon name="chevron-forward" size={16} />
                </Row>
                <LastPayment money={money} />
            </Touchable>
        </KeepsHeight>
    );
};

/**
 * Where the borrower stands, and then the month. Each figure reads the store itself, so a tick
 * redraws none of the views around it.
 */
export const LadderHeader = ({ hasDebts, hasPlan, money, onAsk }) => {
    const isShort = useShortScreen();
    const inset = isShort ? space.sm : 12;
    return (
        <Card
            testID="ladder header"
            style={{ gap: 0, paddingTop: inset + space.xs, paddingBottom: isShort ? 0 : space.xs }}
        >
            <Headline hasDate={hasPlan} isShort={isShort} money={money} />
            {hasDebts && <Repaid money={money} />}
            <Divider style={{ marginTop: hasDebts ? 4 : 12, marginBottom: inset }} />
            <MonthSummary money={money} onAsk={onAsk} />
        </Card>
    );
};
