import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useSave } from '../../components/messages/useSave';
import { byId, isBalanceEntry } from '../../engine';
import { entriesSaved } from '../../store/actions';
import { catchUpUndone, closedAsMissed } from '../../store/catchUp';
import { selectDebts } from '../../store/selectors';
import { counted, inSentence } from '../../utils/wording';

/** The ways of catching up on `debts`. What was last `done` is its `words` and how to `undo` it. */
export const useCatchUp = (debts) => {
    const navigation = useNavigation();
    const store = useStore();
    const save = useSave();
    const [done, setDone] = useState(null);
    // The debt as it was when its balance sheet opened.
    const [restating, setRestating] = useState(null);

    const now = restating && debts.find(({ id }) => id === restating.id);
    const added = now?.entries[restating.entries.length];
    if (added) {
        setRestating(null);
        if (isBalanceEntry(added)) {
            setDone({
                words: `Updated the balance of ${inSentence(now.saved.name)}`,
                undo: catchUpUndone([restating], debts, isBalanceEntry),
            });
        }
    }

    const run = async (action, touched, words, isOwn) => {
        setRestating(null);
        if (!(await save(action))) return;
        setDone({ words, undo: catchUpUndone(touched, selectDebts(store.getState()), isOwn) });
    };

    return {
        done,
        log: (entries) => {
            const own = byId(entries);
            const touched = debts.filter(({ id }) => entries.some(({ debtId }) => debtId === id));
            const words = `Logged ${counted(entries.length, 'payment')}`;
            run(entriesSaved(entries, touched), touched, words, ({ id }) => own.has(id));
        },
        closeAsMissed: (debt) => {
            const action = closedAsMissed(debt);
            const words = `Closed ${counted(action.payload.bills.length, 'bill')} as missed`;
            run(action, [debt], words, () => false);
        },
        restate: (debt) => {
            setRestating(debt);
            navigation.navigate('UpdateBalance', { debtId: debt.id });
        },
        undo: async () => {
            if (await save(done.undo)) setDone(null);
        },
        dismiss: () => setDone(null),
    };
};
