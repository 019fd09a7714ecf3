import { offers } from '../journeys/offers';
import { app } from '../support/phoneApp';

test.each(Object.entries(offers))('%s', (_, journey) => journey(app));
