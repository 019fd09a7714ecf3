import { engineCases } from '../../test/support/engineCases';

test.each(engineCases.map((each) => [each.name, each]))('%s', (_, { run, expected }) => {
    expect(run()).toEqual(expected);
});
