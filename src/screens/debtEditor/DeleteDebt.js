import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Body } from '../../components/display/text';
import { ConfirmDialog, Dialog } from '../../components/frame/Dialog';
import { isActive, isTransfer, rollsOver } from '../../engine';
import { offerPutBack, sourcesOf } from '../../forms/offer/putBack';
import { debtDeleted } from '../../store/actions';
import { usePreview } from '../../hooks/usePreview';
import { selectDebts, selectExactMoney, selectMonthList, selectPlan } from '../../store/selectors';
import { namesOf } from '../../utils/debtNames';
import { inSentence } from '../../utils/wording';
import { monthWillAsk } from '../offer/monthWording';

const REMOVED = 'The debt and all its logged payments are removed';

const lossOf = (debt) => {
    if (isActive(debt) && !debt.saved.leftOut)
        return `${REMOVED}, and its payment leaves your plan.`;
    return rollsOver(debt) ? `${REMOVED}, and its rollover ends.` : `${REMOVED}.`;
};

/** Its transfers go with it, and they are what a balance is put back by. */
const movedAway = (debt, debts) => {
    const isTarget = ({ id }) =>
        debt.entries.some((entry) => isTransfer(entry) && entry.toDebtId === id);
    const targets = debts.filter(isTarget);
    return (
        targets.length > 0 &&
        `What moved to ${namesOf(targets)} stays there, and can then not be put back.`
    );
};

/** What an action does to the month, or why it would be refused. */
const useOutcome = (action) => {
    const preview = usePreview(action);
    const now = useSelector(selectMonthList);
    const money = useSelector(selectExactMoney);
    if (preview.error) return preview.error;
    const outcome = monthWillAsk(preview, now, money);
    return preview.household.outOfDate
        ? `${outcome} Bills from earlier months will be open.`
        : outcome;
};

const PlainQuestion = ({ debt, debts, onChoose, ...dialog }) => {
    const deleted = debtDeleted(debt.id);
    const lines = [lossOf(debt), movedAway(debt, debts), useOutcome(deleted)].filter(Boolean);
    return (
        <ConfirmDialog
            {...dialog}
            message={`${lines.join(' ')} This can’t be undone.`}
            action="Delete"
            onConfirm={() => onChoose(deleted)}
        />
    );
};

const Way = ({ label, does, action, onChoose }) => (
    <>
        <Body $tone="muted">{`${does} ${useOutcome(action)}`}</Body>
        <Button kind="danger" label={label} onPress={() => onChoose(action)} />
    </>
);

const OfferQuestion = ({ debt, debts, title, onChoose, onCancel }) => {
    const plan = useSelector(selectPlan);
    const names = namesOf(sourcesOf(debt, debts));
    return (
        <Dialog title={title} onClose={onCancel}>
            <Body>{`${REMOVED}. This can’t be undone.`}</Body>
            <Way
                label="Delete and put back"
                does={`Put the balances back on ${names}, as if you had never taken the offer?`}
                action={offerPutBack(debt, debts, plan)}
                onChoose={onChoose}
            />
            <Way
                label="Delete"
                does="Or only delete it, and what moved is gone with it."
                action={debtDeleted(debt.id)}
                onChoose={onChoose}
            />
            <Button label="Cancel" onPress={onCancel} />
        </Dialog>
    );
};

/** The editor's delete button and its question. `form.save` stores the answer and closes. */
export const DeleteDebt = ({ debt, form }) => {
    const [asking, setAsking] = useState(false);
    const debts = useSelector(selectDebts);
    const canPutBack = debt.saved.fromOffer && sourcesOf(debt, debts).length > 0;
    const Question = canPutBack ? OfferQuestion : PlainQuestion;
    return (
        <>
            <Button
                kind="danger"
                icon="trash-outline"
                label="Delete debt"
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Question
                    title={`Delete ${inSentence(debt.saved.name)}?`}
                    debt={debt}
                    debts={debts}
                    onCancel={() => setAsking(false)}
                    onChoose={(action) => {
                        setAsking(false);
                        form.save(action);
                    }}
                />
            )}
        </>
    );
};
