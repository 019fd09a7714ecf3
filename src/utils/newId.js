import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Not randomUUID, which browsers withhold from a page served over plain http.
export const newId = () => v4({ random: getRandomBytes(16) });
