import { color, radius } from '../../constants/theme';
import { isMissed, isPaidOff } from '../../engine';
import { balloonPhrase, offerRiskPhrase } from '../../utils/termsWording';
import { BillLine } from './BillLine';
import { aheadWords, monthWords } from './billWording';
import { RungDebt } from './RungDebt';
import { KeepsHeight } from './stillness';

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

/** One debt on the Ladder: an item of `selectLadder`, over this month's bill and any that is near. */
export const Rung = ({ rung, month, unlocks, money, marking }) => {
    const { debt, row, mark, payoff, offer, balloon } = rung;
    const { name } = debt.saved;
    const latest = marking.latestOn(debt);
    const ahead = aheadWords(debt, row?.next, month, money);
    const isListed = row && !(ahead && row.state === 'unbilled');
    const current = isListed
        ? monthWords(row, month, money, latest?.byTick)
        : latest?.slot === 'month' && PAID_OFF;
    const line = { debtId: debt.id, entryCount: debt.entries.length, ...marking.handlers };
    return (
        <KeepsHeight testID="whole rung" style={[FRAME, { borderColor: edgeOf(rung) }]}>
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
            {current && (
                <BillLine
                    {...line}
                    {...current}
                    slot="month"
                    name={name}
                    canUndo={latest?.slot === 'month' || isMissed(debt.saved, month)}
                />
            )}
            {ahead && (
                <BillLine
                    {...line}
                    {...ahead}
                    slot="next"
                    name={`${name}’s next bill`}
                    canUndo={latest?.slot === 'next'}
                />
            )}
        </KeepsHeight>
    );
};
