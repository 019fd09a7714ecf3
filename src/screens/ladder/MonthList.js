import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/controls/Button';
import { Card, Spread } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { ShortList } from '../../components/controls/ShortList';
import { Stat } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectMonthList } from '../../store/selectors';
import { formatDay, monthName } from '../../utils/dates';
import { inSentence } from '../../utils/wording';
import { MonthRow } from './MonthRow';
import { wordingOf } from './monthRowWording';
import { useMarking } from './useMarking';
import { useSteady } from './useSteady';

// Every bill of an ordinary household stays in view.
const SHOWN_WHOLE = 20;

const isListed = ({ state }) => !['unbilled', 'closed', 'automatic'].includes(state);

const finishedLine = ({ month, rows: all, next }, money) => {
    const rows = all.filter(isListed);
    const name = monthName(month);
    const allPaid = rows.length > 0 && rows.every(({ state }) => state === 'paid');
    const done = allPaid ? `${name} is paid.` : `Nothing is left to pay in ${name}.`;
    return next
        ? `${done} Next: ${money.due(next.amount)} to ${inSentence(next.debt.saved.name)} on ${formatDay(next.due)}.`
        : done;
};

/** Why "Left to pay" can be less than "Due this month" with nothing paid. */
const unbilledLine = (debts) => {
    const names = debts.map(({ saved }) => inSentence(saved.name));
    return `No bill in this month for ${names.length > 3 ? `${names.length} other debts` : names.join(', ')}.`;
};

export const MonthList = ({ money }) => {
    const list = useVisibleSelector(selectMonthList);
    const { canUndo, mark, undo } = useMarking();
    const { leftToPay, next } = list;
    const rows = list.rows.filter(isListed);
    const unbilled = list.rows.filter((row) => !isListed(row)).map(({ debt }) => debt);
    const open = rows.filter(({ left }) => left > 0);
    const undoable = rows.filter(canUndo);
    const steady = useSteady(leftToPay === 0);
    const rowsOf = (id) => rows.filter(({ debt }) => debt.id === id);
    const markOne = useLatestCallback((id) => mark(rowsOf(id)));
    const undoOne = useLatestCallback((id) => undo(rowsOf(id)));
    if (rows.length === 0 && !next) return null;
    return (
        <Card testID="month list" style={{ gap: 4 }}>
            <Spread style={{ alignItems: 'flex-start', flexWrap: 'nowrap' }}>
                <Stat
                    label="Left to pay"
                    value={money.due(leftToPay)}
                    tone={leftToPay === 0 ? 'gain' : 'text'}
                />
                <Caption>{monthName(list.month)}</Caption>
            </Spread>
            <View>
                <ShortList items={rows} noun="bills" whole={SHOWN_WHOLE}>
                    {(row) => (
                        <MonthRow
                            key={row.debt.id}
                            debtId={row.debt.id}
                            {...wordingOf(row, money)}
                            onMark={markOne}
                            onUndo={canUndo(row) && undoOne}
                        />
                    )}
                </ShortList>
            </View>
            {rows.length > 0 && unbilled.length > 0 && <Caption>{unbilledLine(unbilled)}</Caption>}
            {leftToPay > 0 && rows.length > 1 && (
                <Button
                    icon="checkmark-done"
                    label="Mark all paid"
                    disabled={!steady}
                    onPress={() => mark(open)}
                />
            )}
            {leftToPay === 0 && (
                <IconCaption
                    testID="month finished"
                    icon="checkmark-circle"
                    tone="gain"
                    style={{ minHeight: 44 }}
                >
                    {finishedLine(list, money)}
                </IconCaption>
            )}
            {leftToPay === 0 && undoable.length > 1 && (
                <Button
                    kind="quiet"
                    label="Undo all"
                    disabled={!steady}
                    onPress={() => undo(undoable)}
                />
            )}
        </Card>
    );
};
