import { createContext, useContext } from 'react';

/**
 * Carries what changes with every key, by name, past the views around it. Their props then stay the
 * same, so a key renders only the Slots.
 */
export const Slots = createContext({});

/** Draws one entry of the nearest Slots. Outer ones are out of its reach. */
export const Slot = ({ name }) => useContext(Slots)[name];
