import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { afterClick } from '../browser/clicks';
import { useAskBeforeUnload } from '../browser/history';
import { errorsOf } from './rules';

const NOTHING_TYPED = {};

const setField = (typed, name, value) => ({ ...typed, [name]: value });

/**
 * A formik form whose Save is a saved action. It stays open until that is stored, and asks
 * before edits are dropped.
 *
 * Its values are only what the user typed. `read(typed)` gives the reading: every field's text in
 * `texts`, the `action` to save, and whatever else the screen shows. So an untouched field follows
 * the others, the store and the calendar. `schema` checks the reading, and `edit(typed, name,
 * value, was)` is for a field whose change touches another. `was` is the text before a key.
 */
export const useSavingForm = ({ read, schema, edit = setField, onSaved }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const [saveError, setSaveError] = useState(null);
    const [heldBack, setHeldBack] = useState(null);
    const [refusals, setRefusals] = useState(0);
    // The reading at Save stays on show, as the store then moves on under the closing form.
    const [saving, setSaving] = useState(null);

    const { values, touched, dirty, setValues, setTouched, setFieldTouched } = useFormik({
        initialValues: NOTHING_TYPED,
        validateOnChange: false,
        validateOnBlur: false,
    });
    const reading = saving?.reading ?? read(values);
    const left = Object.keys(touched).filter((name) => touched[name]);
    const errors = errorsOf(schema, reading, left);

    const save = async (action) => {
        setSaving((first) => first ?? { reading });
        const result = await dispatch(action);
        setSaveError(result.error ?? null);
        // Only the first result counts, so a double tap closes one screen.
        setSaving((first) => (first?.result ? first : result.error ? null : { reading, result }));
    };
    const check = () => {
        const invalid = Object.keys(errorsOf(schema, reading));
        if (invalid.length === 0) return true;
        setTouched(Object.fromEntries(invalid.map((name) => [name, true])));
        setRefusals(refusals + 1);
        return false;
    };
    const submit = () => check() && save(reading.action);

    const saved = saving?.result;
    const unsaved = dirty && !saved;
    useAskBeforeUnload(unsaved);
    usePreventRemove(unsaved, ({ data }) => {
        if (!saving) setHeldBack(data.action);
    });

    const finish = useEffectEvent(onSaved);
    useEffect(() => {
        if (saved) finish(saved, saving.reading);
    }, [saved, saving]);

    // These hold nothing that a key changes, so a key redraws only the fields whose text it moves.
    const onChange = (value, name, was) => {
        setSaveError(null);
        setValues((typed) => edit(typed, name, value, was));
    };
    // A field is checked when it is left. Keystrokes are checked only to clear an error on show.
    const onType = (value, name, { complete = false, faulted = false, was } = {}) => {
        onChange(value, name, was);
        if (!faulted) setFieldTouched(name, complete);
    };
    // An error that showed during the click would move its target from under the pointer.
    const onBlur = (name) => afterClick(() => setFieldTouched(name));

    return {
        reading,
        onChange,
        save,
        saveError,
        submit,
        /** Whether every field is sound. It shows the errors of those that are not. */
        check,
        busy: saving !== null,
        /** Counts up each time that Save is turned down for a field's error. */
        refusals,
        field: (name) => ({
            name,
            value: reading.texts[name],
            error: errors[name],
            onChange: onType,
            onBlur,
        }),
        leaving: heldBack && {
            onConfirm: () => navigation.dispatch(heldBack),
            onCancel: () => setHeldBack(null),
        },
    };
};
