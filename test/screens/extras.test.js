import { extras } from '../journeys/extras';
import { app } from '../support/phoneApp';

test.each(Object.entries(extras))('%s', (_, journey) => journey(app));
