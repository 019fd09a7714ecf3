import { trail } from '../journeys/trail';
import { app } from '../support/phoneApp';

test.each(Object.entries(trail))('%s', (_, journey) => journey(app));
