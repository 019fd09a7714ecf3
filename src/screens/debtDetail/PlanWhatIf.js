import equal from 'fast-deep-equal';
import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/controls/Button';
import { guardWindow } from '../../components/controls/tapGuard';
import { Caption, Strong } from '../../components/display/text';
import { useSave } from '../../components/messages/useSave';
import { extraInUse, whatIfAdded, whatIfApplied } from '../../forms/whatIf/actions';
import { useLive } from '../../hooks/useLive';
import { usePlanPreview } from '../../hooks/usePreview';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { planChanged } from '../../store/actions';
import { selectHousehold, selectPlan, selectProjection } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { appliedVerdict, insteadLine, whatIfVerdict } from './planVerdict';

/**
 * A what-if as the whole plan would take it, which is `onTop` of any extra that it has: the
 * `verdict`, and the `action` to `apply`. There is an `undo` while the plan is as that left it.
 */
export const usePlanWhatIf = (debt, extra, lumpSum, money) => {
    const save = useSave();
    const [oneOffId] = useState(newId);
    const [last, setLast] = useState(null);
    const household = useVisibleSelector(selectHousehold);
    const plan = useVisibleSelector(selectPlan);
    const projection = useVisibleSelector(selectProjection);
    const now = { household, plan, projection };
    const amounts = { debtId: debt.id, extra, lumpSum, oneOffId };
    const isAsked = (extra > 0 || lumpSum > 0) && !debt.saved.leftOut;
    const isApplied = isAsked && equal(last?.amounts, amounts) && equal(last.after, plan);
    const onTop = extra > 0 && extraInUse(household, plan) > 0;
    const action =
        isAsked && !isApplied
            ? (onTop ? whatIfAdded : whatIfApplied)(household, plan, amounts)
            : null;
    const after = usePlanPreview(action);

    // The button turns into its opposite, which a double tap must not reach.
    const saveGuarded = (chosen) => {
        guardWindow();
        return save(chosen);
    };
    const apply = async (chosen, preview) => {
        setLast({ amounts, before: plan, after: preview.plan });
        await saveGuarded(chosen);
    };
    if (isApplied) {
        const undo = () => saveGuarded(planChanged(last.before));
        return { verdict: appliedVerdict(now, amounts, money), undo };
    }
    if (!after) return {};
    const verdict = whatIfVerdict(now, after, { ...amounts, onTop }, money);
    return { verdict, now, amounts, onTop, action, after, apply };
};

export const PlanVerdict = ({ text, tone, detail }) => (
    <View accessible testID="plan effect" {...useLive(text)}>
        <Strong $tone={tone}>{text}</Strong>
        {detail ? <Caption>{detail}</Caption> : null}
    </View>
);

const changesPlan = (after, now) => Boolean(after) && !after.error && !equal(after.plan, now.plan);

/** The what-if in place of the plan's extra. */
const Instead = ({ now, amounts, apply, unreadable, money }) => {
    const action = whatIfApplied(now.household, now.plan, amounts);
    const after = usePlanPreview(action);
    const onPress = useLatestCallback(() => apply(action, after));
    return (
        <View style={{ alignItems: 'flex-start' }}>
            <Caption testID="in its place">{insteadLine(now, after, money)}</Caption>
            <Button
                kind="quiet"
                icon="swap-horizontal"
                label="Apply as my extra"
                disabled={!changesPlan(after, now) || unreadable}
                onPress={onPress}
            />
        </View>
    );
};

const labelOf = ({ undo, onTop, amounts }) => {
    if (undo) return 'Undo';
    if (onTop) return 'Add to my extra';
    return amounts?.extra === 0 ? 'Apply as a one-off' : 'Apply as my extra';
};

/** Applies a `usePlanWhatIf`, or takes it back. */
export const ApplyWhatIf = ({ whatIf, unreadable, money }) => {
    const { now, amounts, action, after, apply, undo, onTop } = whatIf;
    const onPress = useLatestCallback(() => (undo ? undo() : apply(action, after)));
    return (
        <>
            <Button
                label={labelOf(whatIf)}
                disabled={!undo && (!changesPlan(after, now) || unreadable)}
                onPress={onPress}
            />
            {onTop && (
                <Instead
                    now={now}
                    amounts={amounts}
                    apply={apply}
                    unreadable={unreadable}
                    money={money}
                />
            )}
        </>
    );
};
