import equal from 'fast-deep-equal';
import { memo } from 'react';
import { color, radius } from '../../constants/theme';
import { isMissed, isPaidOff } from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLadder } from '../../store/ladderSelectors';
import { selectMoney, selectUnlocks } from '../../store/selectors';
import { balloonPhrase, offerRiskPhrase } from '../../utils/termsWording';
import { BillLine } from './BillLine';
import { aheadWords, backInterestWords, monthWords } from './billWording';
import { useMarking } from './marking';
import { RungDebt } from './RungDebt';
import { KeepsHeight, useHeld } from './stillness';

const FRAME = {
    marginTop: 12,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: color.surface,
};

// A payoff toward another month's bill leaves no row in this one, but can still be undone.
const PAID_OFF = { look: 'paid', status: 'Paid off' };

const edgeOf = ({ debt, row, isTarget }) => {
    if (row?.state === 'overdue') return color.cost;
    if (isPaidOff(debt)) return color.raised;
    return isTarget ? color.accent : color.hairline;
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

/** Every row of the month is made afresh after a tick, but few of them read any differently. */
const RungCard = memo(function RungCard({ edge, lines, onTick, onUndo, onOpen, ...upper }) {
    const { id, entries } = upper.debt;
    return (
        <KeepsHeight testID="whole rung" style={[FRAME, { borderColor: edge }]}>
            <RungDebt {...upper} />
            {lines.map((line) => (
                <BillLine
                    key={line.slot}
                    {...line}
                    debtId={id}
                    entryCount={entries.length}
                    onTick={onTick}
                    onUndo={onUndo}
                    onOpen={onOpen}
                />
            ))}
        </KeepsHeight>
    );
}, equal);

/** One debt on the Ladder, over its bills. */
export const Rung = ({ debtId }) => {
    const rung = useVisibleSelector((state) => selectLadder(state).get(debtId));
    const money = useVisibleSelector(selectMoney);
    // A new badge takes room, so it waits.
    const unlocks = useHeld(useVisibleSelector(selectUnlocks));
    const { latestOn, onTick, onUndo, onOpen } = useMarking();
    if (!rung) return null;
    const { debt, mark, payoff, offer, balloon } = rung;
    return (
        <RungCard
            debt={debt}
            edge={edgeOf(rung)}
            number={mark.number}
            bandColor={mark.color}
            isTarget={rung.isTarget}
            outcome={payoff?.outcome}
            date={payoff?.date}
            offerEndsOn={offer?.endsOn}
            offerLine={offer && offerRiskPhrase(offer, money)}
            balloonLine={balloon && balloonPhrase(balloon, money)}
            movedTo={rung.movedTo}
            lines={linesOf(rung, latestOn(debt), money)}
            unlocks={unlocks}
            money={money}
            onTick={onTick}
            onUndo={onUndo}
            onOpen={onOpen}
        />
    );
};
