import { strategies } from '../journeys/strategies';
import { app } from '../support/phoneApp';

test.each(Object.entries(strategies))('%s', (_, journey) => journey(app));
