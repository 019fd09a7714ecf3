import { offers } from '../test/journeys/offers';
import { test } from './browserApp';

for (const [name, journey] of Object.entries(offers)) test(name, ({ app }) => journey(app));
