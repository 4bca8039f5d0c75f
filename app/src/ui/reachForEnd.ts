import { createContext } from 'react';

/** Tells a list's rows that the owner has gone for its very end, so that one read in pages must now know its length. */
export const ReachedForEndContext = createContext(false);
