import { useDeferredValue } from 'react';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/text';
import { aimedAt, debtsGoingFirst, projectPlan, savings } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { amountSet, debtPutFirst, together } from '../../store/actions';
import { selectHousehold, selectPlan, selectProjection } from '../../store/selectors';
import { duration, payoffLabel } from '../../utils/wording';

const effectOf = (applied, current, money) => {
    if (!applied.date) {
        const loses = current.date ? `, where now it ends in ${payoffLabel(current)}` : '';
        return { tone: 'cost', text: `Your whole plan would not finish${loses}.` };
    }
    const ends = `Your whole plan would end in ${payoffLabel(applied)}`;
    if (!current.date) return { tone: 'gain', text: `${ends}, where now it does not finish.` };
    const { months, interest } = savings(applied, current);
    const when =
        months === 0
            ? 'as now'
            : `${duration(Math.abs(months))} ${months > 0 ? 'sooner' : 'later'}`;
    const cost =
        interest === 0
            ? 'the same interest'
            : `${money(Math.abs(interest))} ${interest > 0 ? 'less' : 'more'} interest`;
    return {
        tone: interest < 0 || months < 0 ? 'cost' : 'gain',
        text: `${ends}, ${when}, with ${cost}.`,
    };
};

const Effect = ({ debtId, extra, money }) => {
    const household = useVisibleSelector(selectHousehold);
    const plan = useVisibleSelector(selectPlan);
    const current = useVisibleSelector(selectProjection);
    const applied = projectPlan(household, aimedAt({ ...plan, extraMonthly: extra }, debtId));
    const { tone, text } = effectOf(applied, current, money);
    const replaces =
        plan.extraMonthly > 0 && plan.extraMonthly !== extra
            ? `This replaces your extra of ${money(plan.extraMonthly)}. `
            : '';
    return (
        <Caption testID="plan effect" $tone={tone}>
            {replaces + text}
        </Caption>
    );
};

/** "Apply as my extra", under what that would do to the whole plan. */
export const ApplyExtra = ({ debt, extra, money }) => {
    const save = useSave();
    const plan = useVisibleSelector(selectPlan);
    const household = useVisibleSelector(selectHousehold);
    const [first] = debtsGoingFirst(household, plan);
    const held = { holds: 'extra', amount: extra, month: household.startMonth };
    // The whole plan is the slowest figure here, so it follows the others.
    const shown = useDeferredValue(extra);
    if (first?.id === debt.id && plan.extraMonthly === extra && extra > 0) {
        return (
            <Caption role="status" $tone="gain">
                {`Your plan sends its extra of ${money(extra)} to this debt first.`}
            </Caption>
        );
    }
    return (
        <>
            {shown > 0 && <Effect debtId={debt.id} extra={shown} money={money} />}
            <Button
                label="Apply as my extra"
                disabled={extra === 0}
                onPress={() => save(together([amountSet(held), debtPutFirst(debt.id)]))}
            />
        </>
    );
};
