import { progress } from '../journeys/progress';
import { app } from '../support/phoneApp';

test.each(Object.entries(progress))('%s', (_, journey) => journey(app));
