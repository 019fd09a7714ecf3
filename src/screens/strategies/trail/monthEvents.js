import { sumOf } from '../../../engine';
import { CHANGE_LABELS } from '../../../utils/termsWording';
import { counted } from '../../../utils/wording';
import { shortName } from '../shortName';

const inMonth = (items, month) => items.filter((item) => item.month === month);

/** What sets a month of the trail apart, each as a short `text` and its `tone`. */
export const monthEvents = (trail, month, money) => {
    const retired = trail.shown.filter(({ clearedIn }) => clearedIn === month);
    const who = retired.length === 1 ? shortName(retired[0].debt) : counted(retired.length, 'debt');
    const frees = sumOf(retired, 'frees');
    const oneOff = sumOf(inMonth(trail.oneOffs, month), 'amount');
    return [
        month === 1 &&
            trail.alreadyPaid > 0 && {
                tone: 'muted',
                text: `Besides ${money(trail.alreadyPaid)} already paid`,
            },
        ...inMonth(trail.changes, month).map(({ debt, change }) => ({
            tone: 'cost',
            text: `${shortName(debt)}: ${CHANGE_LABELS[change.kind].toLowerCase()}`,
        })),
        retired.length > 0 && {
            tone: 'gain',
            text: `${who} paid off${frees > 0 ? `, frees ${money.due(frees)}` : ''}`,
        },
        oneOff > 0 && { tone: 'highlight', text: `${money.due(oneOff)} one-off` },
    ].filter(Boolean);
};
