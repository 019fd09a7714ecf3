import { formatCount } from '../../utils/money';

const FIELDS = {
    extraMonthly: 'The monthly extra',
    monthlyTotal: 'The monthly total',
    budgetChanges: 'One or more changes to the extra or total',
    skips: 'One or more skipped months',
    startingPlan: 'The starting plan that progress is measured against',
    strategy: 'The chosen strategy',
    order: 'Which debts go first',
    oneOffs: 'One or more one-offs',
    currencyCode: 'The currency',
    currencySymbol: 'The currency symbol',
    hideCents: 'The setting that hides cents',
    roundUpTen: 'The setting that rounds payments up',
    motionEnabled: 'The motion setting',
    disclaimerAccepted: 'That you have read the opening notice',
};

const PARTS = {
    debts: 'Part or all of the list of debts',
    payments: 'Part or all of the ledger, so check each balance',
    plan: 'Part of the plan',
    settings: 'Part of the settings',
    badges: 'Part or all of the list of badges',
    commit: 'The record of your last change, so check that it is there',
};

const some = (count, one, many) => (count === 1 ? one : `${formatCount(count)} ${many}`);

const lineFor = ({ key, field, name, broken, orphan }, count) => {
    const entries = some(count, 'A ledger entry', 'ledger entries');
    if (field) return FIELDS[field] ?? PARTS[key];
    if (orphan) return `${entries} whose debt is missing`;
    if (key === 'debts' && name) return `The debt “${name}”`;
    if (key === 'payments' && name) return `${entries} of “${name}”, so check its balance`;
    if (broken || key === 'commit') return PARTS[key];
    if (key === 'payments') return `${entries}, so check each balance`;
    return key === 'debts' ? some(count, 'A debt', 'debts') : some(count, 'A badge', 'badges');
};

/** Names what could not be read, with things of one kind counted together. */
export const damageLines = (damage) => {
    const kinds = new Map();
    for (const each of damage) {
        const kind = lineFor(each, 1);
        kinds.set(kind, { each, count: (kinds.get(kind)?.count ?? 0) + 1 });
    }
    return [...kinds.values()].map(({ each, count }) => lineFor(each, count));
};
