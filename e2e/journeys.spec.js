import { JOURNEYS, journeysIn } from '../test/journeys';
import { statements } from '../test/journeys/statements';
import { FULL_RUN } from '../test/support/seedCount';
import { test } from './browserApp';

// Jest runs every journey. By default the browser repeats the acceptance checks and this share.
const ONE_IN = 6;
const isRun = (place) => FULL_RUN || place % ONE_IN === 0;

for (const area of Object.keys(JOURNEYS)) {
    for (const [name, journey, place] of journeysIn(area)) {
        if (area === 'acceptance' || isRun(place)) test(name, ({ app }) => journey(app));
    }
}

test.describe('at 320x568', () => {
    test.use({ viewport: { width: 320, height: 568 } });
    for (const [place, [name, journey]] of Object.entries(statements).entries()) {
        if (isRun(place)) test(name, ({ app }) => journey(app));
    }
});
