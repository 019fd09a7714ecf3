import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/LinkRow';
import { ShortList } from '../../components/controls/ShortList';
import { Caption } from '../../components/display/text';
import { Dialog } from '../../components/frame/Dialog';
import { Divider, Lines } from '../../components/frame/layout';
import { sumOf } from '../../engine';
import { autopayAsks, waysToLog } from '../../store/catchUp';
import { selectData } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { newId } from '../../utils/newId';
import { counted, inSentence } from '../../utils/wording';

const datesOf = (bills) =>
    bills.length === 1
        ? `1 bill, due ${formatDay(bills[0].due)}`
        : `${bills.length} bills, due ${formatDay(bills[0].due)} to ${formatDay(bills.at(-1).due)}`;

const titleOf = (debts) => {
    if (debts.every(autopayAsks)) return 'Did autopay make these payments?';
    return debts.length === 1
        ? `What happened with ${inSentence(debts[0].saved.name)}?`
        : 'Were they all paid?';
};

const limitPhrase = ({ debt, payment, clears }, money) =>
    `Your ${money(payment.amount)} payment of ${formatDay(payment.date)} leaves room for no more on ${inSentence(debt.saved.name)}${clears ? ', and then pays it off' : ''}.`;

const Way = ({ children, ...button }) => (
    <Lines>
        <Button {...button} />
        <Caption $centred>{children}</Caption>
    </Lines>
);

const Ways = ({ behind, isEveryDebt, catchUp, money, onPick, onClose }) => {
    const data = useSelector(selectData);
    const session = useSelector((state) => state.session);
    const debts = behind.map(({ debt }) => debt);
    const alone = behind.length === 1 && behind[0];
    const { bills, limits, followed } = waysToLog({ data, session }, debts, { isEveryDebt, newId });
    const logs = (entries) =>
        `Logs ${counted(entries.length, 'payment')}, ${money(sumOf(entries, 'amount'))} in all`;
    const choose = (way, subject) => () => {
        onClose();
        way(subject);
    };
    return (
        <Dialog title={titleOf(debts)} onClose={onClose}>
            {alone && (
                <Caption $tone="text">{`${inSentence(alone.debt.saved.name)}: ${datesOf(alone.bills)}`}</Caption>
            )}
            {bills && (
                <Way
                    kind="primary"
                    label={alone ? 'Log as paid' : 'Log all as paid'}
                    onPress={choose(catchUp.log, bills)}
                >
                    {[
                        `${logs(bills)}${limits.length > 0 ? ', on the due days' : ': each bill on its due day, with no extra'}.`,
                        ...limits.map((limit) => limitPhrase(limit, money)),
                    ].join(' ')}
                </Way>
            )}
            {followed && (
                <Way label="I followed the plan" onPress={choose(catchUp.log, followed)}>
                    {`${logs(followed)}: each earlier month’s bills and extra.`}
                </Way>
            )}
            {alone ? (
                <>
                    <Way label="Update balance" onPress={choose(catchUp.restate, alone.debt)}>
                        If you paid other amounts, take it from a statement.
                    </Way>
                    <Way
                        label="Close as missed"
                        onPress={choose(catchUp.closeAsMissed, alone.debt)}
                    >
                        If you did not pay. The interest is still owed.
                    </Way>
                </>
            ) : (
                <>
                    <Divider />
                    <Caption>If you paid other amounts or missed a bill, pick the debt.</Caption>
                    <ShortList items={behind} noun="debts">
                        {({ debt, bills: open }) => (
                            <LinkRow
                                key={debt.id}
                                testID="debt behind"
                                label={debt.saved.name}
                                hint={datesOf(open)}
                                onPress={() => onPick(debt.id)}
                            />
                        )}
                    </ShortList>
                </>
            )}
            <Button kind="quiet" label="Cancel" onPress={onClose} />
        </Dialog>
    );
};

/** The question after a gap: first for all the debts that are `behind`, then for any one of them. */
export const WaysOut = ({ behind, ...rest }) => {
    const [pickedId, setPickedId] = useState(null);
    const picked = behind.filter(({ debt }) => debt.id === pickedId);
    const isEveryDebt = picked.length === 0;
    return (
        <Ways
            key={pickedId}
            {...rest}
            behind={isEveryDebt ? behind : picked}
            isEveryDebt={isEveryDebt}
            onPick={setPickedId}
        />
    );
};
