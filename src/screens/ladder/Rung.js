import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ProgressBar } from '../../components/display/bars';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Card, CARD_INSET, Row, Spread, Wrap } from '../../components/frame/layout';
import { NeverClears } from '../../components/messages/NeverClears';
import { IconCaption } from '../../components/messages/IconCaption';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { Caption, Eyebrow, Strong } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import { DEBT_TYPES } from '../../constants/catalog';
import { color, radius, space } from '../../constants/theme';
import { changesToCome, laterFirstBill, paidOffOn, projectDebt, repaidOf } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { badgesOf } from '../../store/badges';
import { formatDay } from '../../utils/dates';
import { changeHeadline, ratePhrase, unpaidPhrase } from '../../utils/termsWording';
import { payoffPhrase } from '../../utils/wording';

const Step = styled(Card)`
    gap: ${space.sm}px;
    margin-bottom: ${space.sm}px;
    padding-vertical: 12px;
`;

const RANK = 32;

const Rank = styled.View`
    min-width: ${RANK}px;
    min-height: ${RANK}px;
    align-items: center;
    justify-content: center;
    border-radius: ${radius.pill}px;
`;

const LOOKS = {
    target: { text: 'text', mark: 'accent', rank: 'ground', disc: 'accent', edge: 'accent' },
    waiting: { text: 'text', mark: 'accent', rank: 'highlight', disc: 'raised', edge: 'hairline' },
    paidOff: { text: 'muted', mark: 'muted', rank: 'muted', disc: 'raised', edge: 'raised' },
};

/** What is next to happen to a debt's terms, and what stands in its way. */
const Outlook = ({ debt, payoff, money }) => {
    const [change] = changesToCome(debt);
    const firstBill = laterFirstBill(debt);
    const unpaid = unpaidPhrase(debt, money);
    return (
        <>
            {unpaid && (
                <IconCaption icon="add-circle-outline" tone="cost">
                    {unpaid}
                </IconCaption>
            )}
            {firstBill && (
                <IconCaption icon="pause-circle-outline">{`No bill until ${formatDay(firstBill.due)}`}</IconCaption>
            )}
            {change && (
                <IconCaption icon="hourglass-outline" tone="highlight">
                    {changeHeadline(change)}
                </IconCaption>
            )}
            <NeverClears
                debt={debt}
                own={projectDebt(debt)}
                payoff={payoff}
                money={money}
                standing
            />
        </>
    );
};

/** One debt on the Ladder. A paid-off debt has no `rank`, nor a payoff's `outcome` and `date`. */
export const Rung = memo(function Rung({ debt, rank, isTarget, outcome, date, unlocks, money }) {
    const payoff = outcome && { outcome, date };
    const navigation = useNavigation();
    const { room } = useTextRoom();
    const look = LOOKS[payoff ? (isTarget ? 'target' : 'waiting') : 'paidOff'];
    const { percent } = repaidOf([debt]);
    const badges = badgesOf(debt, unlocks);
    return (
        <Touchable
            testID="rung"
            onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
        >
            <Step style={{ borderColor: color[look.edge] }}>
                {isTarget && <Eyebrow $tone="highlight">Target · spare money goes here</Eyebrow>}
                <Row>
                    <Rank style={{ backgroundColor: color[look.disc] }}>
                        {payoff ? (
                            <Figure size={14} tone={look.rank}>
                                {String(rank)}
                            </Figure>
                        ) : (
                            <Icon name="checkmark" size={18} tone={look.rank} />
                        )}
                    </Rank>
                    <Spread style={{ flex: 1 }}>
                        <View style={{ flexShrink: 1 }}>
                            <Strong $tone={look.text}>{debt.saved.name}</Strong>
                            <Row>
                                <Icon
                                    name={DEBT_TYPES.get(debt.saved.type).icon}
                                    size={14}
                                    tone={look.mark}
                                />
                                <Caption>{ratePhrase(debt)}</Caption>
                            </Row>
                        </View>
                        <Figure
                            size={17}
                            room={room - CARD_INSET - RANK - space.sm}
                            tone={look.text}
                        >
                            {money(debt.ledger.balance)}
                        </Figure>
                    </Spread>
                </Row>
                {payoff && <ProgressBar percent={percent} />}
                <Spread>
                    <Caption>{`${percent}% repaid`}</Caption>
                    {payoff ? (
                        <Caption $tone={payoff.date ? 'gain' : 'cost'}>
                            {payoffPhrase(payoff)}
                        </Caption>
                    ) : (
                        <Caption>{`Paid off ${formatDay(paidOffOn(debt))}`}</Caption>
                    )}
                </Spread>
                {payoff && <Outlook debt={debt} payoff={payoff} money={money} />}
                {debt.ledger.refused.length > 0 && (
                    <ErrorLine standing>
                        Part of its ledger is not counted. Tap to mend it.
                    </ErrorLine>
                )}
                {badges.length > 0 && (
                    <Wrap>
                        {badges.map(({ id, icon, title }) => (
                            <Row key={id} style={{ gap: space.xs, maxWidth: '100%' }}>
                                <Icon name={icon} size={14} tone={look.mark} />
                                <Caption>{title}</Caption>
                            </Row>
                        ))}
                    </Wrap>
                )}
            </Step>
        </Touchable>
    );
});
