import { detail } from '../journeys/detail';
import { app } from '../support/phoneApp';

test.each(Object.entries(detail))('%s', (_, journey) => journey(app));
