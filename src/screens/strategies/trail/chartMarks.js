import { PLOT } from '../../../components/chart/plot';
import { color } from '../../../constants/theme';

/** What stands under the baseline for each kind of event. A `shape` hangs from its top point. */
const MARKS = {
    oneOff: { label: 'One-off', shape: 'l4,9h-8Z', color: color.highlight },
    budget: { label: 'Extra or total changes', shape: 'h4v8h-8v-8Z', color: color.teal },
    skip: { label: 'Skipped', shape: 'h4l-4,9l-4,-9Z', color: color.muted },
    terms: { label: 'Offer ends or terms change', shape: 'l5,5l-5,5l-5,-5Z', color: color.cost },
    balloon: { label: 'Balloon', shape: 'a4.5,4.5 0 1 0 0.01,0Z', color: color.text },
};

// Marks of one month stand side by side.
const NUDGE = 6;

/** One path for each kind of mark that a plot's months have. */
export const marksOf = (events, { months, x }) => {
    const taken = [];
    return Object.entries(MARKS).flatMap(([kind, mark]) => {
        const marked = events.filter((event) => event.kind === kind && event.month <= months);
        const path = [...new Set(marked.map(({ month }) => month))]
            .map((month) => {
                taken[month] = (taken[month] ?? -1) + 1;
                const left = Math.round(x(month)) + NUDGE * taken[month];
                return `M${left},${PLOT.bottom + 2}${mark.shape}`;
            })
            .join('');
        return path ? { ...mark, path } : [];
    });
};
