import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`, which
 * resolves with the user's answer as a boolean.
 */
export default function useConfirm() {
  return useContext(ConfirmContext).requestConfirmation;
}

/** Returns a function that answers the open question, if any, with false. */
export function useCancelQuestion() {
  return useContext(ConfirmContext).cancelQuestion;
}
