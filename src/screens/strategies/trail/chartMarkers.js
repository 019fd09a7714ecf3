const DISC = 20;
const GAP = 3;

const markerOf = (first, last, x, chartWidth) => {
    const single = first === last;
    const label = single ? `${first.number}` : `${first.number}–${last.number}`;
    const width = single ? DISC : 10 + 7 * label.length;
    const at = x(last.clearedIn);
    const left = Math.min(chartWidth - width, at - width / 2);
    return { first, label, width, at, left, color: single ? first.color : null };
};

const rightEdge = ({ left, width }) => left + width + GAP;

/** Each marker moves aside just enough to clear its neighbour and the chart's edge. */
const spreadOut = (retired, x, chartWidth) => {
    let taken = 0;
    return retired.map((band, i) => {
        const marker = markerOf(band, band, x, chartWidth);
        const roomForRest = chartWidth + GAP - (retired.length - i) * (DISC + GAP);
        marker.left = Math.min(Math.max(marker.left, taken), roomForRest);
        taken = rightEdge(marker);
        return marker;
    });
};

/** Markers that would touch become one, such as "3–5". */
const merged = (retired, x, chartWidth) => {
    const markers = [];
    for (const band of retired) {
        let marker = markerOf(band, band, x, chartWidth);
        while (markers.length > 0 && rightEdge(markers.at(-1)) > marker.left) {
            marker = markerOf(markers.pop().first, band, x, chartWidth);
        }
        markers.push(marker);
    }
    return markers;
};

/** Numbered markers for the retired debts. Each stands at `left` and points to its month, `at`. */
export const markersOf = (bands, x, chartWidth) => {
    const retired = bands.filter(({ clearedIn }) => clearedIn !== null);
    const allFit = retired.length * (DISC + GAP) <= chartWidth;
    return (allFit ? spreadOut : merged)(retired, x, chartWidth);
};
