import { acceptance } from '../journeys/acceptance';
import { app } from '../support/phoneApp';

test.each(Object.entries(acceptance))('%s', (_, journey) => journey(app));
