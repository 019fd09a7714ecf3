import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useRef } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useSave } from '../../components/messages/useSave';
import { monthKey, paymentsForRow } from '../../engine';
import { besidesId } from '../../forms/payment/draft';
import { paymentsDeleted } from '../../forms/payment/oneOffs';
import { billsMarked, entriesSaved } from '../../store/actions';
import { selectMarkedWithAll, selectUndoableMark } from '../../store/marks';
import { selectDebt, selectDebts, selectMonthList, selectPlan } from '../../store/selectors';
import { marksMade } from '../../store/session';
import { newId } from '../../utils/newId';

const Marking = createContext(null);

export const useMarking = () => useContext(Marking);

/** Ticks, opens and undoes the lines of the month's list. `onChange` comes before each write. */
export const MarkingProvider = ({ onChange, children }) => {
    const navigation = useNavigation();
    const store = useStore();
    const save = useSave();
    // Debts with a write under way: a second tap on one would log it twice.
    const writing = useRef(new Set());

    const listNow = () => selectMonthList(store.getState());
    const remember = (marks) => {
        const { month } = listNow();
        store.dispatch(marksMade(marks.map((mark) => ({ ...mark, month }))));
    };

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
            remember(
                logged.map((entries) => ({
                    ...how,
                    byTick: true,
                    ids: entries.map(({ id }) => id),
                })),
            );
            return entriesSaved(
                logged.flat(),
                free.map(({ debt }) => debt),
            );
        });

    const undo = (lines) =>
        write(lines, (free) => {
            const state = store.getState();
            const ids = free.flatMap(({ debt }) => selectUndoableMark(state, debt).ids);
            return paymentsDeleted(ids, selectDebts(state), selectPlan(state));
        });

    const onTick = useLatestCallback((debtId, slot) => {
        const row = listNow().rows.find(({ debt }) => debt.id === debtId);
        tick([slot === 'next' ? row.next : row], { slot });
    });
    const onUndo = useLatestCallback((debtId, slot) => {
        const debt = selectDebt(store.getState(), debtId);
        if (selectUndoableMark(store.getState(), debt)?.slot === slot) undo([{ debt }]);
        else
            write([{ debt }], () =>
                billsMarked({ debtId, bills: [monthKey(listNow().month)], missed: false }),
            );
    });
    const onOpen = useLatestCallback((debtId, slot, { canTick, entryId, paidOffOn }) => {
        if (paidOffOn) return navigation.navigate('LogPayment', { debtId, paidOffOn });
        if (!canTick)
            return navigation.navigate(entryId ? 'LogPayment' : 'DebtDetail', { debtId, entryId });
        const draftId = newId();
        remember([{ slot, ids: [draftId, besidesId(draftId)] }]);
        return navigation.navigate('LogPayment', {
            debtId,
            draftId,
            fromList: slot === 'next' ? slot : true,
        });
    });

    const onMarkAll = useLatestCallback(() =>
        tick(
            listNow().rows.filter(({ left }) => left > 0),
            { slot: 'month', withAll: true },
        ),
    );
    const onUndoAll = useLatestCallback(() => undo(selectMarkedWithAll(store.getState())));

    return <Marking value={{ onTick, onUndo, onOpen, onMarkAll, onUndoAll }}>{children}</Marking>;
};
