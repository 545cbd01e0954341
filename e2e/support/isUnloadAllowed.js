/** Runs in the page. It is true once the drafts are stored. */
export function isUnloadAllowed() {
  return window.dispatchEvent(new Event('beforeunload', {cancelable: true}));
}
