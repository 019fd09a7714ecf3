import { InteractionManager } from 'react-native';

const SLICE_MS = 16;

/** With no deadline, a long list waits for idle time to draw its rows, and a busy browser has none. */
export const keepListsDrawing = () => InteractionManager.setDeadline(SLICE_MS);
