import { Lines } from '../../../components/frame/layout';
import { ShortList } from '../../../components/controls/ShortList';
import { Caption } from '../../../components/display/text';
import { monthTotals, receivedIn } from '../../../engine';
import { payoffPhrase } from '../../../utils/wording';
import { LegendRow } from './LegendRow';

const receives = ({ total, own, spare }, money) => {
    if (total === 0) return 'Nothing to pay';
    const whole = `Receives ${money.due(total)}`;
    if (spare === 0) return whole;
    if (own === 0) return `${whole} of spare money`;
    return `${whole}: ${money.dueParts([own, spare]).join(' + ')} spare`;
};

export const Legend = ({ bands, month, viewed, onAlone, money }) => (
    <Lines>
        <ShortList items={bands} noun="debts">
            {({ debt, trail, payoff, clearedIn, frees, number, color }) => {
                const received = receivedIn(trail, month);
                const { balance } = monthTotals([trail], month);
                return (
                    <LegendRow
                        key={debt.id}
                        id={debt.id}
                        name={debt.saved.name}
                        number={number}
                        swatch={color}
                        owes={balance === 0 ? 'Paid off' : money(balance)}
                        receives={month <= (clearedIn ?? month) && receives(received, money)}
                        boosted={received.spare > 0}
                        retirement={
                            payoffPhrase(payoff) + (frees > 0 ? ` · frees ${money.due(frees)}` : '')
                        }
                        alone={debt.id === viewed}
                        onAlone={onAlone}
                    />
                );
            }}
        </ShortList>
        {bands.length > 1 && <Caption $centred>Tap a debt to see it alone.</Caption>}
    </Lines>
);
