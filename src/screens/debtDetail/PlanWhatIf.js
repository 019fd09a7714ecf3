import equal from 'fast-deep-equal';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { guardWindow } from '../../components/controls/tapGuard';
import { Caption, Strong } from '../../components/display/text';
import { useSave } from '../../components/messages/useSave';
import { whatIfApplied } from '../../forms/whatIf/actions';
import { useLive } from '../../hooks/useLive';
import { usePlanPreview } from '../../hooks/usePreview';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { planChanged } from '../../store/actions';
import { selectHousehold, selectPlan, selectProjection } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { appliedVerdict, whatIfVerdict } from './planVerdict';

/** A what-if as the whole plan would take it: the `action` that applies it, and the `verdict`. */
export const usePlanWhatIf = (debt, extra, lumpSum, money) => {
    const [oneOffId] = useState(newId);
    const household = useVisibleSelector(selectHousehold);
    const plan = useVisibleSelector(selectPlan);
    const projection = useVisibleSelector(selectProjection);
    const amounts = { debtId: debt.id, extra, lumpSum, oneOffId };
    const isAsked = (extra > 0 || lumpSum > 0) && !debt.saved.leftOut;
    const action = isAsked ? whatIfApplied(household, plan, amounts) : null;
    const after = usePlanPreview(action);
    if (!after) return { plan };

    const isApplied = equal(after.plan, plan);
    return {
        plan,
        action: after.error ? null : action,
        planAfter: after.plan,
        isApplied,
        isOnlyLumpSum: extra === 0,
        verdict: isApplied
            ? appliedVerdict(after, amounts, money)
            : whatIfVerdict({ household, plan, projection }, after, lumpSum, money),
    };
};

export const PlanVerdict = ({ text, tone, detail }) => (
    <View accessible testID="plan effect" {...useLive(text)}>
        <Strong $tone={tone}>{text}</Strong>
        {detail ? <Caption>{detail}</Caption> : null}
    </View>
);

/** Applies a `usePlanWhatIf`. Undo stays for as long as the plan is as that left it. */
export const ApplyWhatIf = ({ whatIf, unreadable }) => {
    const { plan, action, planAfter, isApplied, isOnlyLumpSum } = whatIf;
    const save = useSave();
    const [applied, setApplied] = useState(null);
    const canUndo = isApplied && equal(applied?.after, plan);
    const press = async () => {
        // The button turns into its opposite, which a double tap must not reach.
        guardWindow();
        if (canUndo) await save(planChanged(applied.before));
        else if (await save(action)) setApplied({ before: plan, after: planAfter });
    };
    const applyLabel = isOnlyLumpSum ? 'Apply as a one-off' : 'Apply as my extra';
    return (
        <Button
            label={canUndo ? 'Undo' : applyLabel}
            disabled={!canUndo && (!action || isApplied || unreadable)}
            onPress={press}
        />
    );
};
