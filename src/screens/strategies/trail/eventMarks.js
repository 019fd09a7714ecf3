import { color } from '../../../constants/theme';

/** What stands under the chart's baseline. A `shape` is a path that hangs from its top point. */
export const MARKS = {
    oneOffs: { label: 'One-off', shape: 'l4,9h-8Z', fill: color.highlight },
    changes: { label: 'Offer ends or terms change', shape: 'l5,5l-5,5l-5,-5Z', fill: color.cost },
};

/** One path for each kind of mark that the first `months` of a trail have. */
export const marksOf = (trail, months, x, y) =>
    Object.entries(MARKS).flatMap(([kind, { shape, fill }]) => {
        const places = trail[kind].filter(({ month }) => month <= months);
        const path = places.map(({ month }) => `M${Math.round(x(month))},${y}${shape}`).join('');
        return path ? { kind, fill, path } : [];
    });
