import { useDispatch } from 'react-redux';
import { showErrorToast } from '../components/toasts';

/** Saves a change that has no form to show an error in. Resolves to whether it was stored. */
export const useSave = () => {
    const dispatch = useDispatch();
    return async (change) => {
        const { error } = await dispatch(change);
        if (error) showErrorToast(error);
        return !error;
    };
};
