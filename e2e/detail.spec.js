import { detail } from '../test/journeys/detail';
import { test } from './browserApp';

for (const [name, journey] of Object.entries(detail)) test(name, ({ app }) => journey(app));
