import Fuse from 'fuse.js';
import tips from '../../constants/tips.json';

export const TOPICS = [...new Set(tips.map(({ topic }) => topic))];

const SEARCH = {
    keys: [{ name: 'title', weight: 2 }, 'body'],
    ignoreLocation: true,
    threshold: 0.2,
};

/** The tips of a topic (null: all) that hold every word typed, allowing for a slip. */
export const findTips = (topic, query) => {
    const inTopic = tips.filter((tip) => topic === null || tip.topic === topic);
    const words = query.split(/\s+/).filter(Boolean);
    if (words.length === 0) return inTopic;
    const everyWord = words.map((word) => ({ $or: [{ title: word }, { body: word }] }));
    return new Fuse(inTopic, SEARCH).search({ $and: everyWord }).map(({ item }) => item);
};
