import { useState } from 'react';
import { Body } from '../../components/display/text';
import { FieldGroup } from '../../forms/fields/FieldGroup';
import { ExtraCard } from './ExtraCard';
import { Goal } from './Goal';
import { Hero } from './Hero';
import { OrderCard } from './order/OrderCard';
import { outlookOf } from './outlook';
import { StrategyColumns } from './StrategyColumns';
import { tradeOff } from './tradeOff';
import { useExtra } from './useExtra';

/** What follows the extra as it is typed, then `children`, then the goal that can replace it. */
export const Overview = ({ household, plan, stored, money, children }) => {
    const extra = useExtra(plan.extraMonthly);
    const { drop } = extra;
    const outlook = outlookOf(household, { ...plan, extraMonthly: extra.value });
    // A goal's extra starts the field afresh, even where it is the amount already stored.
    const [goalsUsed, setGoalsUsed] = useState(0);
    const takeGoal = () => {
        drop();
        setGoalsUsed((count) => count + 1);
    };
    return (
        <>
            <Hero outlook={outlook} money={money} />
            <FieldGroup>
                <ExtraCard extra={extra} fieldKey={goalsUsed} outlook={outlook} money={money} />
                <StrategyColumns outlook={outlook} money={money} />
            </FieldGroup>
            <Body testID="trade-off">{tradeOff(outlook, money)}</Body>
            {household.debts.length > 1 && (
                <OrderCard
                    outlook={stored}
                    settled={extra.value === plan.extraMonthly}
                    money={money}
                />
            )}
            {children}
            <Goal household={household} plan={plan} money={money} onUse={takeGoal} />
        </>
    );
};
