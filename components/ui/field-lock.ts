import { createContext } from 'react';

/** True inside a form that is being saved, where a change would miss the request and be lost. */
export const FieldLockContext = createContext(false);
