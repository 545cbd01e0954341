/** Calls `listener` for Ctrl or Cmd with the letter `key`, unless a dialog is open. Returns the unsubscribe function. */
export default function subscribeToShortcut(key, listener) {
  function handleKeyDown(event) {
    const {ctrlKey, metaKey, altKey, shiftKey} = event;
    if (
      (ctrlKey || metaKey) &&
      !altKey &&
      !shiftKey &&
      event.key.toLowerCase() === key
    ) {
      event.preventDefault();
      if (!document.querySelector('[role=dialog]')) {
        listener();
      }
    }
  }

  // On the window, because WedgeInput stops the key events of its input at the document.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}
