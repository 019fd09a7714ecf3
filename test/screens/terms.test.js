import { terms } from '../journeys/terms';
import { app } from '../support/phoneApp';

test.each(Object.entries(terms))('%s', (_, journey) => journey(app));
