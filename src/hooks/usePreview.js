import { planPreviewOf, previewOf } from '../store/preview';
import { selectData, selectToday } from '../store/selectors';
import { useVisibleSelector } from './useVisibleSelector';

/** The store's `previewOf` an action, as things stand; null with no action. */
export const usePreview = (action, preview = previewOf) => {
    const data = useVisibleSelector(selectData);
    const today = useVisibleSelector(selectToday);
    return action ? preview({ data, session: { today } }, action) : null;
};

/** The same without the month's list, which is half of the work. */
export const usePlanPreview = (action) => usePreview(action, planPreviewOf);
