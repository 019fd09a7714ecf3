import { catchUp } from '../test/journeys/catchUp';
import { test } from './browserApp';

for (const [name, journey] of Object.entries(catchUp)) test(name, ({ app }) => journey(app));
