import { inSentence } from './direction';

/** "Visa", "Visa and Store", "Visa, Store and Van", or "Visa and 4 others". */
export const namesOf = (debts) => {
    const names = debts.map(({ saved }) => inSentence(saved.name));
    if (names.length > 3) return `${names[0]} and ${names.length - 1} others`;
    return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
};
