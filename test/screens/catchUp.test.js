import { catchUp } from '../journeys/catchUp';
import { app } from '../support/phoneApp';

test.each(Object.entries(catchUp))('%s', (_, journey) => journey(app));
