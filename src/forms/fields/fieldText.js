import { createContext } from 'react';

/** Carries a field's text past its frame to the input, so that a key redraws only the input. */
export const FieldText = createContext('');
