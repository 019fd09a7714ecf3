import { journeysIn } from '../journeys';
import { app } from '../support/phoneApp';

test.each(journeysIn('paying'))('%s', (_, journey) => journey(app));
