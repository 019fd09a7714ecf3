import { Note } from './Note';

/** Marks figures that wait on bills from earlier months. */
export const OutOfDate = () => (
    <Note testID="out of date" icon="time-outline" tone="highlight">
        Out of date: bills from earlier months are still open.
    </Note>
);
