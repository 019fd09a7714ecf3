import { useDispatch } from 'react-redux';
import { showBadgeToast, showErrorToast } from './toasts';

/** Saves a change that has no form to show an error in. Resolves to whether it was stored. */
export const useSave = () => {
    const dispatch = useDispatch();
    return async (change) => {
        const { error, unlocked = [] } = await dispatch(change);
        if (error) showErrorToast(error);
        else showBadgeToast(unlocked);
        return !error;
    };
};
