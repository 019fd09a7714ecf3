import { DEBT_TYPES } from '../../constants/catalog';
import { findTips, TOPICS } from './findTips';

const found = (query) => findTips(null, query).map(({ id }) => id);

test.each(TOPICS)('typing "%s" finds the whole topic', (topic) => {
    const ids = findTips(topic, '').map(({ id }) => id);
    expect(found(topic.toLowerCase())).toEqual(expect.arrayContaining(ids));
});

test.each([...DEBT_TYPES.values()])('typing "$label" finds a tip', ({ label }) => {
    expect(found(label)).not.toEqual([]);
});

test.each([
    ['mortgage', 'biweekly'],
    ['how to refinance', 'break-even'],
    ['Should I consolidate?', 'consolidation'],
    ['avalanche vs snowball', 'avalanche'],
    ['6,180', 'balance-transfer'],
])('"%s" finds %s', (query, id) => {
    expect(found(query)).toContain(id);
});

test.each(['when is it worth refinancing', 'Is it worth it to refinance?'])(
    '"%s" finds the break-even tip first',
    (query) => expect(found(query)[0]).toBe('break-even'),
);

test('filler words neither widen nor narrow a search', () => {
    expect(found('what is a payday fee?')).toEqual(found('payday fee'));
    expect(found('how to juggle')).toEqual([]);
});
