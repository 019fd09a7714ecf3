import { journeysIn } from '../journeys';
import { app } from '../support/phoneApp';

test.each(journeysIn('acceptance'))('%s', (_, journey) => journey(app));
