import { previewOf } from '../store/preview';
import { selectToday } from '../store/selectors';
import { useVisibleSelector } from './useVisibleSelector';

const selectData = ({ data }) => data;

/** The store's `previewOf` an action, as things stand; null with no action. */
export const usePreview = (action) => {
    const data = useVisibleSelector(selectData);
    const today = useVisibleSelector(selectToday);
    return action ? previewOf({ data, session: { today } }, action) : null;
};
