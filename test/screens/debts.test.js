import { journeysIn } from '../journeys';
import { app } from '../support/phoneApp';

test.each(journeysIn('debts'))('%s', (_, journey) => journey(app));
