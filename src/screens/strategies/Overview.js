import { memo } from 'react';
import { Body } from '../../components/text';
import { ExtraField } from './ExtraField';
import { Hero } from './Hero';
import { StrategyColumns } from './StrategyColumns';
import { ThisMonth } from './ThisMonth';
import { tradeOff } from './tradeOff';

/** What is in view while the extra is typed. */
export const Overview = memo(function Overview({ debts, plan, comparison, money, saveExtra }) {
    const target = debts.find(({ id }) => id === plan.targetId);
    const hint =
        plan.freed > 0
            ? `Plus ${money(plan.freed)} freed by debts you have paid off.`
            : 'On top of your payments. Minimum-only ignores it.';
    return (
        <>
            <Hero comparison={comparison} target={target} money={money} />
            <ExtraField saveExtra={saveExtra} money={money} hint={hint} />
            <StrategyColumns comparison={comparison} strategy={plan.strategy} money={money} />
            <Body testID="trade-off">{tradeOff(comparison, plan, money)}</Body>
            <ThisMonth {...{ debts, plan, comparison, money }} />
        </>
    );
});
