import {
    balloonOf,
    changesToCome,
    hasSpareMoney,
    oneOffsByMonth,
    monthOf,
    planMonthOf,
    sumOf,
    trailMonths,
} from '../../../engine';
import { CHANGE_LABELS } from '../../../utils/termsWording';
import { counted, inSentence } from '../../../utils/wording';

// An event sets a `month` of the trail apart. It has a `kind`, a `tone`, and `words(money)`.

const event = (kind, tone) => (month, words) => ({ kind, tone, month, words });
const besides = event('besides', 'muted');
const termsChange = event('terms', 'cost');
const balloon = event('balloon', 'cost');
const budgetChange = event('budget', 'teal');
const skip = event('skip', 'muted');
const oneOff = event('oneOff', 'highlight');
const retirement = event('retired', 'gain');

const MOST_NAMED = 3;

/** What the first month holds that its figures do not. */
const besidesOf = (shown, listed) =>
    Object.entries({ paid: 'already paid', overdue: 'from earlier months' })
        .map(([part, words]) => [sumOf(shown, ({ debt }) => listed.get(debt.id)[part]), words])
        .filter(([amount]) => amount > 0)
        .map(([amount, words]) => besides(1, (money) => `Besides ${money.due(amount)} ${words}`));

/** Each change of terms that a debt lives to see, in the month whose bill it first affects. */
const termsChangesOf = ({ debt, name, trail }, startMonth) =>
    changesToCome(debt)
        .map((change) =>
            termsChange(
                planMonthOf(debt.saved, change, startMonth),
                () => `${name}: ${CHANGE_LABELS[change.kind].toLowerCase()}`,
            ),
        )
        .filter(({ month }) => month <= trailMonths(trail));

/** It is what the plan has left of the debt by then. */
const balloonsOf = ({ debt, name }, projection, listed) => {
    const coming = balloonOf(debt, projection);
    if (!coming?.left) return [];
    const month = monthOf(coming.date) - projection.startMonth + 1;
    const left = month === 1 ? listed.get(debt.id).own : coming.left;
    return balloon(month, (money) => `${name}: ${money.due(left)} balloon`);
};

/** A one-off belongs to a view in the months that its debts get more than their bills. */
const oneOffsOf = ({ household, plan }, shown) =>
    oneOffsByMonth(household, plan.oneOffs)
        .filter(({ month }) => shown.some(({ trail }) => trail.spare[month] > 0))
        .map(({ id, month, amount }) =>
            oneOff(month, (money) => {
                const { name } = plan.oneOffs.find((saved) => saved.id === id);
                return `${money.due(amount)} one-off${name ? `: ${inSentence(name)}` : ''}`;
            }),
        );

const planEventsOf = (outlook, shown) => {
    const { household, plan } = outlook;
    const nth = (month) => monthOf(month) - household.startMonth + 1;
    return [
        ...plan.budgetChanges
            .filter(({ month }) => nth(month) > 1)
            .map(({ month, holds, amount }) =>
                budgetChange(
                    nth(month),
                    (money) => `Monthly ${holds} becomes ${money.due(amount)}`,
                ),
            ),
        ...plan.skips.map((month) => skip(nth(month), () => 'Skipped: no extra or rollover')),
        ...oneOffsOf(outlook, shown),
    ];
};

const retirementsOf = (shown) =>
    [...new Set(shown.map(({ clearedIn }) => clearedIn))].flatMap((month) => {
        const bands = shown.filter(({ clearedIn }) => clearedIn === month);
        const together = { name: counted(bands.length, 'debt'), frees: sumOf(bands, 'frees') };
        return (bands.length > MOST_NAMED ? [together] : bands).map(({ name, frees }) =>
            retirement(
                month,
                (money) => `${name} paid off${frees > 0 ? `, frees ${money.due(frees)}` : ''}`,
            ),
        );
    });

/** The events of the `shown` bands' `months`. `listed` has their receipts in the first. */
export const eventsOf = (outlook, { shown, months, listed }) => {
    const { startMonth } = outlook.household;
    return [
        ...besidesOf(shown, listed),
        ...(hasSpareMoney(outlook.plan) ? planEventsOf(outlook, shown) : []),
        ...shown.flatMap((band) => termsChangesOf(band, startMonth)),
        ...shown.flatMap((band) => balloonsOf(band, outlook.active, listed)),
        ...retirementsOf(shown),
    ].filter(({ month }) => month >= 1 && month <= months);
};
