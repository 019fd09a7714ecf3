const DISC = 20;
const GAP = 3;
// Wide enough for the longest label, "100 debts".
const SLOT = 72;

const markerOf = (bands, x) => {
    const last = bands.at(-1);
    const single = bands.length === 1;
    const label = single ? `${last.number}` : `${bands.length} debts`;
    const width = single ? DISC : 8 + 7 * label.length;
    return { label, width, at: x(last.clearedIn), color: single ? last.color : null };
};

/** Each marker moves aside just enough to clear its neighbour and the chart's edge. */
const spreadOut = (retired, x, chartWidth) => {
    let taken = 0;
    return retired.map((band, i) => {
        const marker = markerOf([band], x);
        const roomForRest = chartWidth + GAP - (retired.length - i) * (DISC + GAP);
        const left = Math.min(Math.max(marker.at - DISC / 2, taken), roomForRest);
        taken = left + DISC + GAP;
        return { ...marker, left };
    });
};

/** The width is cut into slots, and the debts retired within one share a marker. */
const grouped = (retired, x, chartWidth) => {
    const slot = chartWidth / Math.floor(chartWidth / SLOT);
    const slotOf = (band) => band && Math.floor(x(band.clearedIn) / slot);
    const markers = [];
    let first = 0;
    retired.forEach((band, i) => {
        if (slotOf(retired[i + 1]) === slotOf(band)) return;
        const marker = markerOf(retired.slice(first, i + 1), x);
        markers.push({ ...marker, left: (slotOf(band) + 0.5) * slot - marker.width / 2 });
        first = i + 1;
    });
    return markers;
};

/** Numbered markers for the retired debts. Each stands at `left` and points to its month, `at`. */
export const markersOf = (bands, { months, x, width: chartWidth }) => {
    const retired = bands.filter(({ clearedIn }) => clearedIn !== null && clearedIn <= months);
    const allFit = retired.length * (DISC + GAP) <= chartWidth;
    return (allFit ? spreadOut : grouped)(retired, x, chartWidth);
};
