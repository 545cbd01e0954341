export function saveOnShortcut(event, form) {
  const {key, ctrlKey, metaKey, altKey, repeat} = event.nativeEvent;
  if (key?.toLowerCase() === 's' && (ctrlKey || metaKey) && !altKey) {
    event.preventDefault();
    if (!repeat) {
      form.requestSubmit();
    }
  }
}
