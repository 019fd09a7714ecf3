import { engineCases } from './support/engineCases';

const failed = engineCases.filter(
    ({ run, expected }) => JSON.stringify(run()) !== JSON.stringify(expected),
);
failed.forEach(({ name, run }) => print(`${name} gave ${JSON.stringify(run())}`));
print(`hermes: ${engineCases.length - failed.length} passed, ${failed.length} failed`);
if (failed.length > 0) throw new Error('The engine gives other figures on Hermes');
