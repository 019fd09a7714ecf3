import equal from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius } from '../../constants/theme';
import { isMissed, isPaidOff } from '../../engine';
import { useInViewFirst } from '../../hooks/useInView';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLadder } from '../../store/ladderSelectors';
import { selectUndoableMark } from '../../store/marks';
import { selectMoney, selectUnlocks } from '../../store/selectors';
import { balloonPhrase, offerRiskPhrase } from '../../utils/termsWording';
import { BillLine } from './BillLine';
import { aheadWords, backInterestWords, monthWords } from './billWording';
import { RungDebt } from './RungDebt';
import { KeepsHeight, Still, useHeld } from './stillness';

const styles = StyleSheet.create({
    frame: {
        marginTop: 12,
        borderWidth: 1,
        borderRadius: radius.card,
        backgroundColor: color.surface,
    },
    open: { borderColor: color.hairline },
    target: { borderColor: color.accent },
    overdue: { borderColor: color.cost },
    paidOff: { borderColor: color.raised },
});

// A payoff toward another month's bill leaves no row in this one, but can still be undone.
const PAID_OFF = { look: 'paid', status: 'Paid off' };

const edgeOf = ({ debt, row, isTarget }) => {
    if (row?.state === 'overdue') return 'overdue';
    if (isPaidOff(debt)) return 'paidOff';
    return isTarget ? 'target' : 'open';
};

/** The props of the lines under a debt: this month's bill, and the next where it is near or paid. */
const linesOf = ({ debt, month, row }, latest, money) => {
    const { name } = debt.saved;
    const ahead = aheadWords(debt, row?.next, month, money);
    const isListed = row && !(ahead && row.state === 'unbilled');
    const isUndoable = latest?.slot === 'month';
    const current = isListed
        ? monthWords(row, month, money, isUndoable && latest.byTick)
        : isUndoable && PAID_OFF;
    const backInterest = backInterestWords(debt, money);
    return [
        current && {
            ...current,
            slot: 'month',
            name,
            canUndo: isUndoable || isMissed(debt.saved, month),
        },
        backInterest && { ...backInterest, slot: 'offer', name },
        ahead && {
            ...ahead,
            slot: 'next',
            name: `${name}’s next bill`,
            canUndo: latest?.slot === 'next',
        },
    ].filter(Boolean);
};

const RungCard = memo(function RungCard({ rung, latest, unlocks, money }) {
    const { debt, mark, payoff, offer, balloon } = rung;
    return (
        <KeepsHeight testID="whole rung" style={[styles.frame, styles[edgeOf(rung)]]}>
            <RungDebt
                debt={debt}
                number={mark.number}
                bandColor={mark.color}
                isTarget={rung.isTarget}
                outcome={payoff?.outcome}
                date={payoff?.date}
                offerEndsOn={offer?.endsOn}
                offerLine={offer && offerRiskPhrase(offer, money)}
                balloonLine={balloon && balloonPhrase(balloon, money)}
                movedTo={rung.movedTo}
                unlocks={unlocks}
                money={money}
            />
            {linesOf(rung, latest, money).map((line) => (
                <BillLine
                    key={line.slot}
                    {...line}
                    debtId={debt.id}
                    entryCount={debt.entries.length}
                />
            ))}
        </KeepsHeight>
    );
});

const selectCard = (state, debtId) => {
    const rung = selectLadder(state).get(debtId);
    return (
        rung && {
            rung,
            latest: selectUndoableMark(state, rung.debt),
            unlocks: selectUnlocks(state).filter((unlock) => unlock.debtId === debtId),
            money: selectMoney(state),
        }
    );
};

/** One debt on the Ladder, over its bills. */
export const Rung = ({ debtId }) => {
    // Every row of the month is made afresh after a tick, but few of them differ.
    const now = useVisibleSelector((state) => selectCard(state, debtId), equal);
    const card = useInViewFirst(debtId, now);
    // One that has not changed has nothing to hold, so a first tick does not redraw it.
    const isStill = useHeld(card) !== card;
    return <Still value={isStill}>{card && <RungCard {...card} />}</Still>;
};
