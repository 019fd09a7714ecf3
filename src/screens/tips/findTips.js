import Fuse from 'fuse.js';
import tips from '../../constants/tips.json';

export const TOPICS = [...new Set(tips.map(({ topic }) => topic))];

const KEYS = [{ name: 'title', weight: 2 }, { name: 'topic' }, { name: 'body' }];
const SEARCH = { keys: KEYS, ignoreLocation: true, threshold: 0.2 };

// The words of a question, which its answer need not hold.
const FILLER = new Set(
    `a about an and are can debt debts do does for how i if in is it me my of on or should the
    tip tips to versus vs what when which why with`.split(/\s+/),
);

/** The tips of a topic (null: all) that hold every telling word typed, allowing for a slip. */
export const findTips = (topic, query) => {
    const inTopic = tips.filter((tip) => topic === null || tip.topic === topic);
    const words = query
        .toLowerCase()
        .split(/[\s?!"“”]+|[.,](?!\d)/)
        .filter((word) => word && !FILLER.has(word));
    if (words.length === 0) return inTopic;
    const everyWord = words.map((word) => ({ $or: KEYS.map(({ name }) => ({ [name]: word })) }));
    return new Fuse(inTopic, SEARCH).search({ $and: everyWord }).map(({ item }) => item);
};
