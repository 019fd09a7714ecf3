import { mixed } from 'yup';
import { isDay } from '../engine';

/** A yup rule from a function that gives a field's error, if any, from its text and the reading. */
export const rule = (errorOf) =>
    mixed()
        .nullable()
        .test((text, { options, createError }) => {
            const error = errorOf(text, options.context);
            // As a function, so that yup does not read "${…}" in the message as a template.
            return !error || createError({ message: () => error });
        });

export const readable = (read) => rule((text) => read(text).error);

/** Each field's error in a reading, by name. With `names`, only those fields are checked. */
export const errorsOf = (schema, reading, names) => {
    const options = { context: reading, strict: true, disableStackTrace: true };
    const { fields } = schema.resolve(options);
    const errors = {};
    for (const name of names ?? Object.keys(fields)) {
        try {
            fields[name]?.validateSync(reading.texts[name], options);
        } catch (error) {
            if (error.name !== 'ValidationError') throw error;
            errors[name] = error.message;
        }
    }
    return errors;
};

/** A year outside these is a slip of the finger, and would mean thousands of bills. */
const isLikelyDay = (day) => isDay(day) && day >= '1950' && day < '2200';

/** A typed day where it can be used, and otherwise the `usual` one. */
export const likelyDay = (day, usual) => (isLikelyDay(day) ? day : usual);

export const dayError = (day) => {
    if (!isDay(day)) return 'Choose a date';
    return isLikelyDay(day) ? undefined : 'Check the year';
};

export const pastDayError = (day, today) =>
    dayError(day) ?? (day > today ? 'This can’t be in the future' : undefined);
