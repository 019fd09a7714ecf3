import { progress } from '../test/journeys/progress';
import { test } from './browserApp';

for (const [name, journey] of Object.entries(progress)) test(name, ({ app }) => journey(app));
