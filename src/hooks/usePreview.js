import { useSelector } from 'react-redux';
import { previewOf } from '../store/preview';

/** The `previewOf` an action, which follows the store. */
export const usePreview = (action) => {
    const data = useSelector((state) => state.data);
    const session = useSelector((state) => state.session);
    return previewOf({ data, session }, action);
};
