import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useSave } from '../../components/messages/useSave';
import { monthKey, paymentsForRow } from '../../engine';
import { besidesId } from '../../forms/payment/draft';
import { paymentsDeleted } from '../../forms/payment/oneOffs';
import { billsMarked, entriesSaved } from '../../store/actions';
import { selectDebt, selectDebts, selectPlan } from '../../store/selectors';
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

/** Ticks, opens and undoes the lines of the month's `list`. `onChange` comes before each write. */
export const useMarking = ({ rows, month }, onChange) => {
    const navigation = useNavigation();
    const store = useStore();
    const save = useSave();
    const [marks, setMarks] = useState([]);
    // Debts with a write under way: a second tap on one would log it twice.
    const writing = useRef(new Set());

    /** A mark can be undone only while it is the last thing logged on its debt, and in its month. */
    const latestOn = ({ entries }) =>
        marks.findLast((mark) => mark.month === month && mark.ids.includes(entries.at(-1)?.id));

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
        const row = rows.find(({ debt }) => debt.id === debtId);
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
    const onOpen = useLatestCallback((debtId, slot, { canTick, entryId }) => {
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

    const markedWithAll = rows.filter(({ debt }) => latestOn(debt)?.withAll);
    return {
        latestOn,
        handlers: { onTick, onUndo, onOpen },
        markAll: () =>
            tick(
                rows.filter(({ left }) => left > 0),
                { slot: 'month', withAll: true },
            ),
        undoAll: markedWithAll.length > 0 ? () => undo(markedWithAll) : null,
    };
};
