import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { ProgressBar } from '../../components/display/bars';
import { DebtMark } from '../../components/display/DebtMark';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Caption, Eyebrow, Strong } from '../../components/display/text';
import { CARD_INSET, Row } from '../../components/frame/layout';
import { DEBT_TYPES } from '../../constants/catalog';
import { color, radius, space } from '../../constants/theme';
import { movedToId, paidOffOn, repaidOf } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { formatDay } from '../../utils/dates';
import { ratePhrase } from '../../utils/termsWording';
import { inSentence, payoffPhrase } from '../../utils/wording';
import { Badges, LedgerFault, Outlook } from './RungNotes';
import { useKeptHeight } from './stillness';

const MARK = 24;
const MARK_GAP = 10;

const styles = StyleSheet.create({
    padded: {
        justifyContent: 'flex-start',
        gap: 6,
        paddingVertical: 12,
        paddingHorizontal: space.md,
    },
    naming: { flexDirection: 'row', alignItems: 'center', gap: MARK_GAP },
    fill: { flex: 1 },
    progress: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
    },
    bar: { flexGrow: 1, flexBasis: 20 },
});

// It sits on the rung's edge, so the target can pass to another rung without moving any.
const Tag = styled.View`
    position: absolute;
    top: -9px;
    left: ${space.md}px;
    padding-horizontal: ${space.sm}px;
    border-radius: ${radius.pill}px;
    background-color: ${color.accent};
`;

const endOf = (debt, movedTo) =>
    movedToId(debt)
        ? `Moved to ${movedTo ? inSentence(movedTo) : 'another debt'} on ${formatDay(paidOffOn(debt))}`
        : `Paid off ${formatDay(paidOffOn(debt))}`;

const Mark = memo(function Mark({ hasMoved, isOpen, number, bandColor }) {
    if (number) return <DebtMark number={number} color={bandColor} />;
    const closed = hasMoved ? 'arrow-redo-circle' : 'checkmark-circle';
    return <Icon name={isOpen ? 'remove-circle-outline' : closed} size={MARK} tone="muted" />;
});

const NameAndRate = memo(function NameAndRate({ name, type, rate, tone, iconTone, fills }) {
    return (
        <View style={fills && styles.fill}>
            <Strong $tone={tone}>{name}</Strong>
            <Row style={{ gap: 6 }}>
                <Icon name={DEBT_TYPES.get(type).icon} size={14} tone={iconTone} />
                <Caption>{rate}</Caption>
            </Row>
        </View>
    );
});

/** How much is repaid, and when the debt ends. One that has moved has no `percent`. */
const Progress = memo(function Progress({ percent, isOpen, end, tone }) {
    return (
        <View style={styles.progress}>
            {percent !== null && <Caption>{`${percent}% repaid`}</Caption>}
            {isOpen && <ProgressBar percent={percent} style={styles.bar} />}
            <Caption $tone={tone}>{end}</Caption>
        </View>
    );
});

/** The upper part of a rung, which opens the debt. A paid-off debt has no `outcome` or `date`. */
export const RungDebt = (props) => {
    const {
        debt,
        number,
        bandColor,
        isTarget,
        outcome,
        date,
        movedTo,
        unlocks,
        money,
        ...outlook
    } = props;
    const navigation = useNavigation();
    const { room, cramped } = useTextRoom();
    const payoff = outcome && { outcome, date };
    const [tone, iconTone] = payoff ? ['text', 'accent'] : ['muted', 'muted'];
    const { percent } = repaidOf([debt]);
    const kept = useKeptHeight();
    const nameAndBalance = (
        <>
            <NameAndRate
                name={debt.saved.name}
                type={debt.saved.type}
                rate={ratePhrase(debt)}
                tone={tone}
                iconTone={iconTone}
                fills={!cramped}
            />
            <Figure
                size={17}
                room={(room - CARD_INSET - MARK - MARK_GAP) * (cramped ? 1 : 0.6)}
                tone={tone}
            >
                {money(debt.ledger.balance)}
            </Figure>
        </>
    );
    return (
        <Touchable
            testID="rung"
            style={[styles.padded, kept.style]}
            onLayout={kept.onLayout}
            onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
        >
            {isTarget && (
                <Tag>
                    <Eyebrow $tone="ground" maxFontSizeMultiplier={1.2}>
                        {cramped ? 'Target' : 'Target · extra goes here'}
                    </Eyebrow>
                </Tag>
            )}
            <View style={styles.naming}>
                <Mark
                    hasMoved={Boolean(movedToId(debt))}
                    isOpen={Boolean(payoff)}
                    number={number}
                    bandColor={bandColor}
                />
                {cramped ? <View style={styles.fill}>{nameAndBalance}</View> : nameAndBalance}
            </View>
            <Progress
                percent={movedToId(debt) ? null : percent}
                isOpen={Boolean(payoff)}
                end={payoff ? payoffPhrase(payoff) : endOf(debt, movedTo)}
                tone={!payoff ? 'muted' : date ? 'gain' : 'cost'}
            />
            {payoff && <Outlook debt={debt} payoff={payoff} money={money} {...outlook} />}
            <LedgerFault debt={debt} />
            <Badges debt={debt} unlocks={unlocks} tone={iconTone} />
        </Touchable>
    );
};
