import { ledger } from '../journeys/ledger';
import { app } from '../support/phoneApp';

test.each(Object.entries(ledger))('%s', (_, journey) => journey(app));
