import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * `choose({ title, text, choices: [{ value, label, kind }], cancel })` gives the chosen value, or null.
 * `confirm({ title, text, action, cancel })` gives a boolean. `tell({ title, text })` ends when it is closed,
 * and so does `tellFailure(error)`, which also logs it.
 */
export const useDialogs = () => useContext(DialogContext);
