import { acceptance } from '../test/journeys/acceptance';
import { editor } from '../test/journeys/editor';
import { extras } from '../test/journeys/extras';
import { ledger } from '../test/journeys/ledger';
import { oneOffs } from '../test/journeys/oneOffs';
import { order } from '../test/journeys/order';
import { month } from '../test/journeys/month';
import { terms } from '../test/journeys/terms';
import { strategies } from '../test/journeys/strategies';
import { test } from './browserApp';

for (const [group, journeys] of Object.entries({
    acceptance,
    editor,
    strategies,
    oneOffs,
    order,
    ledger,
    month,
    terms,
    extras,
})) {
    test.describe(group, () => {
        for (const [name, journey] of Object.entries(journeys))
            test(name, ({ app }) => journey(app));
    });
}
