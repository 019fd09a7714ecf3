import { Lines } from '../../../components/layout';
import { ShortList } from '../../../components/ShortList';
import { Caption } from '../../../components/text';
import { monthTotals } from '../../../engine';
import { payoffPhrase } from '../../../utils/wording';
import { LegendRow } from './LegendRow';

export const Legend = ({ bands, month, aloneId, onAlone, money }) => (
    <Lines>
        <ShortList items={bands} noun="debts">
            {({ debt, trail, payoff, number, color }) => {
                const { paid, balance } = monthTotals([trail], month);
                const frees = payoff.date ? ` · frees ${money(debt.payment)}` : '';
                return (
                    <LegendRow
                        key={debt.id}
                        id={debt.id}
                        name={debt.name}
                        number={number}
                        swatch={color}
                        owes={balance === 0 ? 'Paid off' : money(balance)}
                        receives={paid === 0 ? 'Needs nothing more' : `Receives ${money(paid)}`}
                        retirement={payoffPhrase(payoff) + frees}
                        alone={debt.id === aloneId}
                        onAlone={onAlone}
                    />
                );
            }}
        </ShortList>
        {bands.length > 1 && (
            <Caption $centred>
                {aloneId ? 'Tap it again to chart every debt.' : 'Tap a debt to chart it alone.'}
            </Caption>
        )}
    </Lines>
);
