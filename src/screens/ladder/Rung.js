import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ProgressBar } from '../../components/bars';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Card, CARD_INSET, Row, Spread, Wrap } from '../../components/layout';
import { Problem } from '../../components/Problem';
import { Caption, Eyebrow, Strong } from '../../components/text';
import { Touchable } from '../../components/Touchable';
import { BADGES, DEBT_TYPES } from '../../constants/catalog';
import { NEVER_CLEARS } from '../../constants/statements';
import { color, radius, space } from '../../constants/theme';
import { neverClears, percentRepaid } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { formatDay } from '../../utils/dates';
import { formatApr } from '../../utils/money';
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

/** One debt on the Ladder. A paid-off debt has no rank or payoff. */
export const Rung = memo(function Rung({ debt, rank, isTarget, payoff, unlocks, money }) {
    const navigation = useNavigation();
    const { room } = useTextRoom();
    const look = LOOKS[payoff ? (isTarget ? 'target' : 'waiting') : 'paidOff'];
    const percent = percentRepaid(debt);
    const badges = unlocks.filter(({ debtId }) => debtId === debt.id);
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
                            <Strong $tone={look.text}>{debt.name}</Strong>
                            <Row>
                                <Icon
                                    name={DEBT_TYPES.get(debt.type).icon}
                                    size={14}
                                    tone={look.mark}
                                />
                                <Caption>{formatApr(debt.aprPercent)}</Caption>
                            </Row>
                        </View>
                        <Figure
                            size={17}
                            room={room - CARD_INSET - RANK - space.sm}
                            tone={look.text}
                        >
                            {money(debt.balance)}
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
                        <Caption>{`Paid off ${formatDay(debt.paidOffAt)}`}</Caption>
                    )}
                </Spread>
                {payoff && neverClears(debt) && <Problem standing>{NEVER_CLEARS}</Problem>}
                {badges.length > 0 && (
                    <Wrap>
                        {badges.map(({ badgeId }) => (
                            <Row key={badgeId} style={{ gap: space.xs, maxWidth: '100%' }}>
                                <Icon name={BADGES.get(badgeId).icon} size={14} tone={look.mark} />
                                <Caption>{BADGES.get(badgeId).title}</Caption>
                            </Row>
                        ))}
                    </Wrap>
                )}
            </Step>
        </Touchable>
    );
});
