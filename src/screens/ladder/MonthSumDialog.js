import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Figure } from '../../components/display/Figure';
import { Body, Caption } from '../../components/display/text';
import { Dialog } from '../../components/frame/Dialog';
import { Divider, Lines, Spread } from '../../components/frame/layout';
import { useSave } from '../../components/messages/useSave';
import { monthKey } from '../../engine';
import { skipSet } from '../../store/actions';
import { selectMonth, selectSkipEffect } from '../../store/ladderSelectors';
import { monthName } from '../../utils/dates';
import { payoffLabel } from '../../utils/wording';
import { signed, sumNotes, termLabel } from './monthWording';

const Term = ({ label, tone = 'text', children }) => (
    <Spread accessible testID="month term">
        <Body $tone="muted" style={{ flexGrow: 1, flexBasis: 110 }}>
            {label}
        </Body>
        <Figure tone={tone}>{children}</Figure>
    </Spread>
);

const Skip = ({ month: { month, isSkipped }, money, onClose }) => {
    const save = useSave();
    const effect = useSelector(selectSkipEffect);
    const toggle = () => {
        onClose();
        save(skipSet({ month: monthKey(month), skipped: !isSkipped }));
    };
    return (
        <Lines>
            <Button
                label={isSkipped ? 'Bring the extra back' : 'Skip this month’s extra'}
                onPress={toggle}
            />
            <Caption testID="skip effect" $centred>
                {`That leaves ${money(effect.left)} to pay. Debt-free: ${payoffLabel(effect.projection)}.`}
            </Caption>
        </Lines>
    );
};

/** The month's sum, line by line, and the way to skip its extra. */
export const MonthSumDialog = ({ money, onClose }) => {
    const month = useSelector(selectMonth);
    const { sum, rows, isSkipped } = month;
    const canSkip = rows.some(({ extra, rollover }) => extra + rollover > 0);
    return (
        <Dialog title={`How ${monthName(month.month)} adds up`} onClose={onClose}>
            <Lines>
                <Term label="Due this month">{money(sum.due)}</Term>
                {sum.terms.map((term) => (
                    <Term key={term.name} label={termLabel(term, month)}>
                        {signed(term.amount, money)}
                    </Term>
                ))}
                <Divider />
                <Term label="Left to pay" tone="highlight">
                    {money(sum.left)}
                </Term>
            </Lines>
            <Caption>{sumNotes(month, money)}</Caption>
            {(canSkip || isSkipped) && <Skip month={month} money={money} onClose={onClose} />}
            <Button kind="quiet" label="Close" onPress={onClose} />
        </Dialog>
    );
};
