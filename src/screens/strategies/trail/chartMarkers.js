const DISC = 20;
const GAP = 3;
// Wide enough for the longest label, "99–100".
const SLOT = 56;

const markerOf = (first, last, x) => {
    const single = first === last;
    const label = single ? `${first.number}` : `${first.number}–${last.number}`;
    const width = single ? DISC : 10 + 7 * label.length;
    return { label, width, at: x(last.clearedIn), color: single ? first.color : null };
};

/** Each marker moves aside just enough to clear its neighbour and the chart's edge. */
const spreadOut = (retired, x, chartWidth) => {
    let taken = 0;
    return retired.map((band, i) => {
        const marker = markerOf(band, band, x);
        const roomForRest = chartWidth + GAP - (retired.length - i) * (DISC + GAP);
        const left = Math.min(Math.max(marker.at - DISC / 2, taken), roomForRest);
        taken = left + DISC + GAP;
        return { ...marker, left };
    });
};

/** The width is cut into slots, and the debts retired within one share a marker, such as "3–5". */
const grouped = (retired, x, chartWidth) => {
    const slot = chartWidth / Math.floor(chartWidth / SLOT);
    const slotOf = (band) => band && Math.floor(x(band.clearedIn) / slot);
    const markers = [];
    let first = 0;
    retired.forEach((band, i) => {
        if (slotOf(retired[i + 1]) === slotOf(band)) return;
        const marker = markerOf(retired[first], band, x);
        markers.push({ ...marker, left: (slotOf(band) + 0.5) * slot - marker.width / 2 });
        first = i + 1;
    });
    return markers;
};

/** Numbered markers for the retired debts. Each stands at `left` and points to its month, `at`. */
export const markersOf = (bands, months, x, chartWidth) => {
    const retired = bands.filter(({ clearedIn }) => clearedIn !== null && clearedIn <= months);
    const allFit = retired.length * (DISC + GAP) <= chartWidth;
    return (allFit ? spreadOut : grouped)(retired, x, chartWidth);
};
