import { month } from '../journeys/month';
import { app } from '../support/phoneApp';

test.each(Object.entries(month))('%s', (_, journey) => journey(app));
