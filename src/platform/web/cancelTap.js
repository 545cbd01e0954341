let isCancelled = false;

function handleTouchEnd(event) {
  if (isCancelled && event.cancelable) {
    event.preventDefault();
  }
}

function handleTouchStart({target}) {
  isCancelled = false;
  // The document gets no touchend once a scan has removed the touched row.
  target.addEventListener('touchend', handleTouchEnd, {once: true});
}

document.addEventListener('touchstart', handleTouchStart, {
  capture: true,
  passive: true,
});

/**
 * Keeps a finger that is on the screen from clicking when it lifts. The browser would click whatever
 * is under it by then, which after a scan can be the button of another record.
 */
export default function cancelTap() {
  isCancelled = true;
}
