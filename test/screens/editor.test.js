import { editor } from '../journeys/editor';
import { app } from '../support/phoneApp';

test.each(Object.entries(editor))('%s', (_, journey) => journey(app));
