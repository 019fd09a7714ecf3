import { isDay } from '../engine';
import { shape } from './shapes';

export const startingPlan = shape({ on: isDay });
