import { statements } from '../test/journeys/statements';
import { test } from './browserApp';

for (const viewport of [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
]) {
    test.describe(`${viewport.width}x${viewport.height}`, () => {
        test.use({ viewport });
        for (const [name, journey] of Object.entries(statements))
            test(name, ({ app }) => journey(app));
    });
}
