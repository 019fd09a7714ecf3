import { journeysIn } from '../journeys';
import { app } from '../support/phoneApp';

test.each(journeysIn('planning'))('%s', (_, journey) => journey(app));
