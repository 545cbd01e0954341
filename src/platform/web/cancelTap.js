let isCancelled = false;

document.addEventListener('touchstart', () => (isCancelled = false), {
  capture: true,
  passive: true,
});
document.addEventListener(
  'touchend',
  event => isCancelled && event.cancelable && event.preventDefault(),
  true,
);

/**
 * Keeps a finger that is on the screen from clicking when it lifts. The browser would click whatever
 * is under it by then, which after a scan can be the button of another record.
 */
export default function cancelTap() {
  isCancelled = true;
}
