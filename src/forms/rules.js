import { string } from 'yup';
import { isDay } from '../engine';

/** A yup rule from a function that gives a field's error, if any, from its text and the form. */
export const rule = (errorOf) =>
    string().test((text = '', { parent, createError }) => {
        const error = errorOf(text, parent);
        // As a function, so that yup does not read "${…}" in the message as a template.
        return !error || createError({ message: () => error });
    });

export const readable = (read) => rule((text) => read(text).error);

export const pastDayError = (day, today) => {
    if (!isDay(day)) return 'Choose a date';
    return day > today ? 'This can’t be in the future' : undefined;
};
