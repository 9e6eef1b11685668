import { createContext } from 'react';

/** False inside a screen that another one covers. */
export const ActiveScreen = createContext(true);
