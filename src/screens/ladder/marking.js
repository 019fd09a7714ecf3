import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useSave } from '../../components/messages/useSave';
import { monthKey, paymentsForRow } from '../../engine';
import { besidesId } from '../../forms/payment/draft';
import { paymentsDeleted } from '../../forms/payment/oneOffs';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { billsMarked, entriesSaved } from '../../store/actions';
import { selectDebt, selectDebts, selectMonthList, selectPlan } from '../../store/selectors';
import { newId } from '../../utils/newId';

/**
 * What one of the Ladder's controls logged on a debt.
 *
 * @typedef {object} Mark
 * @property {string[]} ids Its entries.
 * @property {number} month The list's, when it was made.
 * @property {'month' | 'next'} slot The line that it was made on.
 * @property {boolean} [byTick] Otherwise it came through the line's sheet.
 * @property {boolean} [withAll] It was part of "Mark all paid".
 */

const Marking = createContext(null);

export const useMarking = () => useContext(Marking);

const selectListedMonth = (state) => selectMonthList(state).month;

/** Ticks, opens and undoes the lines of the month's list. `onChange` comes before each write. */
export const MarkingProvider = ({ onChange, children }) => {
    const month = useVisibleSelector(selectListedMonth);
    const navigation = useNavigation();
    const store = useStore();
    const save = useSave();
    const [marks, setMarks] = useState([]);
    // Debts with a write under way: a second tap on one would log it twice.
    const writing = useRef(new Set());

    /** A mark can be undone only while it is the last thing logged on its debt, and in its month. */
    const latestOn = ({ entries }) =>
        marks.findLast((mark) => mark.month === month && mark.ids.includes(entries.at(-1)?.id));

    const rowsNow = () => selectMonthList(store.getState()).rows;

    const write = async (items, actionFor) => {
        const free = items.filter(({ debt }) => !writing.current.has(debt.id));
        if (free.length === 0) return;
        free.forEach(({ debt }) => writing.current.add(debt.id));
        onChange();
        await save(actionFor(free));
        free.forEach(({ debt }) => writing.current.delete(debt.id));
    };

    const tick = (lines, how) =>
        write(lines, (free) => {
            const logged = free.map((line) => paymentsForRow(line, newId));
            const made = logged.map((entries) => ({
                ...how,
                month,
                byTick: true,
                ids: entries.map(({ id }) => id),
            }));
            setMarks((earlier) => [...earlier, ...made]);
            return entriesSaved(
                logged.flat(),
                free.map(({ debt }) => debt),
            );
        });

    const undo = (lines) =>
        write(lines, (free) => {
            const state = store.getState();
            const ids = free.flatMap(({ debt }) => latestOn(debt).ids);
            return paymentsDeleted(ids, selectDebts(state), selectPlan(state));
        });

    const onTick = useLatestCallback((debtId, slot) => {
        const row = rowsNow().find(({ debt }) => debt.id === debtId);
        tick([slot === 'next' ? row.next : row], { slot });
    });
    const onUndo = useLatestCallback((debtId, slot) => {
        const debt = selectDebt(store.getState(), debtId);
        if (latestOn(debt)?.slot === slot) undo([{ debt }]);
        else
            write([{ debt }], () =>
                billsMarked({ debtId, bills: [monthKey(month)], missed: false }),
            );
    });
    const onOpen = useLatestCallback((debtId, slot, { canTick, entryId, paidOffOn }) => {
        if (paidOffOn) return navigation.navigate('LogPayment', { debtId, paidOffOn });
        if (!canTick)
            return navigation.navigate(entryId ? 'LogPayment' : 'DebtDetail', { debtId, entryId });
        const draftId = newId();
        setMarks((earlier) => [...earlier, { month, slot, ids: [draftId, besidesId(draftId)] }]);
        return navigation.navigate('LogPayment', {
            debtId,
            draftId,
            fromList: slot === 'next' ? slot : true,
        });
    });

    const isMarkedWithAll = ({ debt }) => latestOn(debt)?.withAll;
    const onMarkAll = useLatestCallback(() =>
        tick(
            rowsNow().filter(({ left }) => left > 0),
            { slot: 'month', withAll: true },
        ),
    );
    const onUndoAll = useLatestCallback(() => undo(rowsNow().filter(isMarkedWithAll)));

    const marking = { latestOn, isMarkedWithAll, onTick, onUndo, onOpen, onMarkAll, onUndoAll };
    return <Marking value={marking}>{children}</Marking>;
};
