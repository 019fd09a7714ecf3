import { useRef, useState } from 'react';
import { paymentsForRow } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { entriesDeleted, entriesSaved } from '../../store/actions';
import { newId } from '../../utils/newId';

/** Marks rows of the month's list as paid, and undoes the marks made since it was opened. */
export const useMarking = () => {
    const save = useSave();
    const [marked, setMarked] = useState([]);
    // Debts with a write under way: a second tap on one would log it twice.
    const writing = useRef(new Set());

    const write = async (rows, changeFor) => {
        const free = rows.filter(({ debt }) => !writing.current.has(debt.id));
        if (free.length === 0) return;
        free.forEach(({ debt }) => writing.current.add(debt.id));
        await save(changeFor(free));
        free.forEach(({ debt }) => writing.current.delete(debt.id));
    };

    /** The entries of a row's latest mark that are still in its ledger. */
    const marksOn = ({ debt }) =>
        (marked.findLast(([entry]) => entry?.debtId === debt.id) ?? [])
            .map(({ id }) => id)
            .filter((id) => debt.entries.some((entry) => entry.id === id));

    return {
        canUndo: (row) => row.left === 0 && marksOn(row).length > 0,
        undo: (rows) => write(rows, (free) => entriesDeleted(free.flatMap(marksOn))),
        mark: (rows) =>
            write(rows, (free) => {
                const marks = free.map((row) => paymentsForRow(row, newId));
                setMarked((earlier) => [...earlier, ...marks]);
                return entriesSaved(marks.flat());
            }),
    };
};
