import { IconCaption } from './IconCaption';

/** Marks figures that wait on bills from earlier months. */
export const OutOfDate = () => (
    <IconCaption testID="out of date" icon="time-outline" tone="highlight">
        Out of date: bills from earlier months are still open.
    </IconCaption>
);
