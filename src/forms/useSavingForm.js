import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useAskBeforeUnload } from '../browser/history';
import { errorsOf } from './rules';

const NOTHING_TYPED = {};

// The same props give the same object, so a key redraws only the fields that it changes.
const fieldProps = weakMapMemoize((onChange, onBlur, name, value, error) => ({
    name,
    value,
    error,
    onChange,
    onBlur,
}));

const setField = (typed, name, value) => ({ ...typed, [name]: value });

/**
 * A formik form whose Save is a stored change. It stays open until the change is stored, and asks
 * before edits are dropped.
 *
 * Its values are only what the user typed. `read(typed)` gives the reading: every field's text in
 * `texts`, the `change` to save, and whatever else the screen shows. So an untouched field follows
 * the others, the store and the calendar. `schema` checks the reading, and `edit(typed, name,
 * value)` is for a field whose change touches another.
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

    // Typing is drawn a moment later, and a quick Save must not miss the last key.
    const latest = useRef(NOTHING_TYPED);

    const store = async (change, shown) => {
        setSaving((first) => first ?? { reading: shown });
        const result = await dispatch(change);
        setSaveError(result.error ?? null);
        // Only the first result counts, so a double tap closes one screen.
        setSaving((first) =>
            first?.result ? first : result.error ? null : { reading: shown, result },
        );
    };
    const submit = () => {
        const current = read(latest.current);
        const invalid = Object.keys(errorsOf(schema, current));
        if (invalid.length === 0) return store(current.change, current);
        setTouched(Object.fromEntries(invalid.map((name) => [name, true])));
        return setRefusals(refusals + 1);
    };

    const saved = saving?.result;
    const unsaved = dirty && !saved;
    useAskBeforeUnload(unsaved);
    usePreventRemove(unsaved, ({ data }) => {
        if (!saving) setHeldBack(data.action);
    });

    const finish = useEffectEvent(onSaved);
    useEffect(() => {
        if (saved) finish(saved);
    }, [saved]);

    const onChange = (value, name) => {
        setSaveError(null);
        latest.current = edit(latest.current, name, value);
        setValues(latest.current);
    };
    // A field is checked when it is left. Keystrokes are checked only to clear an error on show.
    const onType = useLatestCallback((value, name, { complete = false } = {}) => {
        onChange(value, name);
        if (complete || touched[name]) setFieldTouched(name, complete);
    });
    const onBlur = (name) => setFieldTouched(name);

    return {
        reading,
        onChange,
        save: (change) => store(change, reading),
        saveError,
        submit,
        busy: saving !== null,
        /** Counts up each time that Save is turned down for a field's error. */
        refusals,
        field: (name) => {
            const error = errors[name];
            return fieldProps(error ? onChange : onType, onBlur, name, reading.texts[name], error);
        },
        leaving: heldBack && {
            onConfirm: () => navigation.dispatch(heldBack),
            onCancel: () => setHeldBack(null),
        },
    };
};
