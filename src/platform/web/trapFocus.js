const FOCUSABLE_SELECTOR =
  ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

const openDialogs = [];

// A dialog's autofocused field has the focus before trapFocus can see where it came from.
let previousFocus = null;
document.addEventListener('focusin', event => {
  previousFocus = event.relatedTarget;
});

function wrapTabKey(event, dialog) {
  const elements = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) {
    elements.reverse();
  }
  if (!elements.slice(0, -1).includes(event.target)) {
    event.preventDefault();
    elements[0].focus();
  }
}

/**
 * Moves the keyboard focus into the `dialog` element, keeps Tab inside it and calls `onEscape` for
 * Escape. The returned function ends this and moves the focus back.
 */
export default function trapFocus(dialog, onEscape) {
  if (!dialog.contains(document.activeElement)) {
    // Not a button, which the Enter that ends a scan could press.
    dialog.tabIndex = -1;
    dialog.focus();
  }
  const opener = previousFocus;

  function handleKeyDown(event) {
    // The calendar is a modal of its own, which handles these keys.
    const modal = event.target.closest('[role=dialog]');
    const isInCalendar = modal && !openDialogs.includes(modal);
    if (dialog !== openDialogs.at(-1) || isInCalendar || event.isComposing) {
      return;
    }
    if (event.key === 'Escape') {
      onEscape();
    } else if (event.key === 'Tab') {
      wrapTabKey(event, dialog);
    }
  }

  openDialogs.push(dialog);
  // On the body, so that WedgeInput has already consumed a Tab that ends a scan.
  document.body.addEventListener('keydown', handleKeyDown, true);
  return () => {
    document.body.removeEventListener('keydown', handleKeyDown, true);
    openDialogs.splice(openDialogs.indexOf(dialog), 1);
    if (dialog.contains(document.activeElement)) {
      opener?.focus({preventScroll: true});
    }
  };
}
