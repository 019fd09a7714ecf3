import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAskBeforeUnload } from '../browser/history';

/**
 * A formik form whose Save is a stored change. It stays open until the change is stored, and asks
 * before edits are dropped. `firstDraft(context)` gives the first values, and
 * `editDraft(values, name, value, context)` those after one field changes.
 */
export const useSavingForm = ({
    context,
    firstDraft,
    editDraft,
    validationSchema,
    toChange,
    onSaved,
}) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const [initialValues] = useState(() => firstDraft(context));
    const [saveError, setSaveError] = useState(null);
    const [saved, setSaved] = useState(null);
    const [heldBack, setHeldBack] = useState(null);

    const save = async (change) => {
        const result = await dispatch(change);
        setSaveError(result.error ?? null);
        // Only the first result counts, so a double tap closes one screen.
        if (!result.error) setSaved((first) => first ?? result);
    };

    const formik = useFormik({
        initialValues,
        validationSchema,
        onSubmit: (values) => save(toChange(values)),
    });
    const { values, errors, touched, setValues, setFieldTouched, isSubmitting } = formik;

    const unsaved = formik.dirty && !saved;
    useAskBeforeUnload(unsaved);
    usePreventRemove(unsaved, ({ data }) => {
        if (!isSubmitting) setHeldBack(data.action);
    });

    const finish = useEffectEvent(onSaved);
    useEffect(() => {
        if (saved) finish(saved);
    }, [saved]);

    // A field is checked when it is left. Keystrokes are checked only to clear an error on show.
    const showsError = useRef(false);
    useEffect(() => {
        showsError.current = Object.keys(errors).some((name) => touched[name]);
    });
    const onChange = useCallback(
        (value, name, { complete = false } = {}) => {
            setSaveError(null);
            setValues(
                (current) => editDraft(current, name, value, context),
                complete || showsError.current,
            );
        },
        [context, editDraft, setValues],
    );
    const onBlur = useCallback((name) => setFieldTouched(name), [setFieldTouched]);

    return {
        values,
        onChange,
        save,
        saveError,
        submit: formik.submitForm,
        busy: isSubmitting || saved !== null,
        /** Counts up each time that Save is turned down for a field's error. */
        refusals: isSubmitting || formik.isValid ? 0 : formik.submitCount,
        field: (name) => ({
            name,
            value: values[name],
            error: touched[name] ? errors[name] : undefined,
            onChange,
            onBlur,
        }),
        leaving: heldBack && {
            onConfirm: () => navigation.dispatch(heldBack),
            onCancel: () => setHeldBack(null),
        },
    };
};
